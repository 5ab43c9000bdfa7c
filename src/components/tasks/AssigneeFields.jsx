import { TASK_MODES } from '@muster/domain/tasks/task';
import { t } from '@muster/domain/words';
import { useWatch } from 'react-hook-form';
import { useAudience } from '../../hooks/directory/useAudience';
import { useSubordinates } from '../../hooks/directory/useSubordinates';
import { optionsOf } from '../../utils/options';
import AudienceField from '../common/form/AudienceField';
import ChoiceField from '../common/form/ChoiceField';
import PeopleField from '../common/form/PeopleField';

/** One task goes to people. One that `repeats` goes to an audience, which follows them as they come and go. */
export default function AssigneeFields({ form, repeats }) {
  const subordinates = useSubordinates();
  const [assigneeIds, audience] = useWatch({
    control: form.control,
    name: ['assigneeIds', 'audience'],
  });
  const named = new Set(useAudience(audience).members);
  const count = repeats
    ? subordinates.filter((member) => named.has(member)).length
    : assigneeIds.length;
  const hint = t('Anyone who reports to you, directly or through others.');

  return (
    <>
      {repeats ? (
        <AudienceField
          form={form}
          label={t('Assignees')}
          hint={
            audience.length > 0
              ? t('{count, plural, one {# of them reports} other {# of them report}} to you.', {
                  count,
                })
              : hint
          }
        />
      ) : (
        <PeopleField
          form={form}
          name="assigneeIds"
          label={t('Assignees')}
          hint={hint}
          people={subordinates}
          emptyMessage={t('Nobody reports to you yet. An admin sets managers.')}
        />
      )}
      {count > 1 && (
        <ChoiceField
          form={form}
          name="mode"
          label={t('Who does it')}
          options={optionsOf(TASK_MODES)}
        />
      )}
    </>
  );
}
