import {
  formatPeriod,
  periodStartOf,
  REPORT_TYPES,
  shiftPeriod,
} from '@muster/domain/reports/periods';
import { useToday } from '../../hooks/useNow';
import { optionsOf } from '../../utils/options';
import Segmented from '../common/Segmented';
import Stack from '../common/Stack';
import Stepper from '../common/Stepper';

export default function PeriodPicker({ period, onChange }) {
  const today = useToday();
  return (
    <Stack>
      <Segmented
        options={optionsOf(REPORT_TYPES)}
        value={period.type}
        onChange={(type) => onChange({ type, periodStart: periodStartOf(type, today) })}
      />
      <Stepper
        label={formatPeriod(period)}
        isLatest={shiftPeriod(period, 1) > today}
        onStep={(count) => onChange({ ...period, periodStart: shiftPeriod(period, count) })}
      />
    </Stack>
  );
}
