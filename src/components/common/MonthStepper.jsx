import { formatDateTitle, shiftDate } from '@muster/domain/calendar';
import Stepper from './Stepper';

/** A month is named by its first day. */
export default function MonthStepper({ month, latest, onChange }) {
  return (
    <Stepper
      label={formatDateTitle(month, 'yMMMM')}
      isLatest={month >= latest}
      onStep={(months) => onChange(shiftDate(month, { months }))}
    />
  );
}
