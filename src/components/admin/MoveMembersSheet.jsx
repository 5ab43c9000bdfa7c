import { Refusal } from '@muster/domain/refusal';
import { t } from '@muster/domain/words';
import { departmentOptions, useDepartments } from '../../hooks/directory/useDepartments';
import { useActiveMembers } from '../../hooks/directory/usePeople';
import { useWorkplaceOptions } from '../../hooks/directory/useWorkplace';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { moveMembers } from '../../services/admin/organisation';
import { tellDone } from '../../utils/feedback';
import Form from '../common/form/Form';
import PeopleField from '../common/form/PeopleField';
import SelectField from '../common/form/SelectField';
import ScrollSheet from '../common/ScrollSheet';

// Null is a choice: no department, the main workplace, or no manager.
const UNCHOSEN = '';

/** Gives several people one department, workplace or manager, as `field` says. */
export default function MoveMembersSheet({ field, label, memberIds, onMoved, onClose }) {
  const members = useActiveMembers();
  const options = {
    departmentId: departmentOptions(useDepartments().rows),
    workplaceId: useWorkplaceOptions(null),
  };
  const form = useSchemaForm({
    defaults: { [field]: UNCHOSEN },
    async onSubmit(change) {
      if (change[field] === UNCHOSEN) throw new Refusal(t('Choose where they move to.'), { field });
      await moveMembers({ memberIds, ...change });
      onMoved();
      tellDone(
        t('{count, plural, one {# person} other {# people}} moved.', { count: memberIds.length }),
      );
    },
  });

  return (
    <ScrollSheet
      title={t('Move {count, plural, one {# person} other {# people}}', {
        count: memberIds.length,
      })}
      onClose={onClose}
    >
      <Form form={form} submitLabel={t('Move')}>
        {field === 'managerId' ? (
          <PeopleField
            form={form}
            name={field}
            label={label}
            noneLabel={t('No manager')}
            people={members}
          />
        ) : (
          <SelectField form={form} name={field} label={label} options={options[field]} />
        )}
      </Form>
    </ScrollSheet>
  );
}
