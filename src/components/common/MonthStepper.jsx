import { formatDate, shiftDate } from '@muster/domain/calendar';
import Stepper from './Stepper';

/** A month is named by its first day. */
export default function MonthStepper({ month, latest, onChange }) {
  return (
    <Stepper
      label={formatDate(month, 'yMMMM')}
      isLatest={month >= latest}
      onStep={(months) => onChange(shiftDate(month, { months }))}
    />
  );
}
