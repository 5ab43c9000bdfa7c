import { instantOf } from '@muster/domain/calendar';
import { clockField, dateField } from '@muster/domain/fields';
import { formatList } from '@muster/domain/text';
import { t } from '@muster/domain/words';
import { useWatch } from 'react-hook-form';
import { deviceRegion } from '../../services/device/region';
import { useAvailability } from '../attendance/useAvailability';
import { useMembersById } from '../directory/usePeople';

/** For the task form: names the assignees who are on leave when it is due, or is null. */
export function useLeaveWarning({ control }) {
  const membersById = useMembersById();
  const [ids, date, clock] = useWatch({ control, name: ['assigneeIds', 'dueDate', 'dueTime'] });
  const isComplete = !dateField.validate(date).error && !clockField.validate(clock).error;
  const availabilityOf = useAvailability(
    isComplete ? instantOf(date, clock, deviceRegion().timeZone) : null,
  );

  const away = ids
    .map((id) => membersById.get(id))
    .filter((member) => availabilityOf(member)?.kind === 'leave');
  return isComplete && away.length > 0
    ? t('{names} will be on leave when this is due.', {
        names: formatList(away.map(({ name }) => name)),
        count: away.length,
      })
    : null;
}
