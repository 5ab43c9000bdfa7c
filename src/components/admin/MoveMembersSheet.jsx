import { Refusal } from '@muster/domain/refusal';
import { t } from '@muster/domain/words';
import { departmentOptions, useDepartments } from '../../hooks/directory/useDepartments';
import { useActiveMembers } from '../../hooks/directory/usePeople';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { moveMembers } from '../../services/admin/organisation';
import { tellDone } from '../../utils/feedback';
import Form from '../common/form/Form';
import PeopleField from '../common/form/PeopleField';
import SelectField from '../common/form/SelectField';
import ScrollSheet from '../common/ScrollSheet';

// Null is a choice: no department, or no manager.
const UNCHOSEN = '';

/** Gives several people one department or one manager, as `field` says. */
export default function MoveMembersSheet({ field, memberIds, onMoved, onClose }) {
  const members = useActiveMembers();
  const departments = useDepartments();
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
            label={t('Manager')}
            noneLabel={t('No manager')}
            people={members}
          />
        ) : (
          <SelectField
            form={form}
            name={field}
            label={t('Department')}
            options={departmentOptions(departments.rows)}
          />
        )}
      </Form>
    </ScrollSheet>
  );
}
