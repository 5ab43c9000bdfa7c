import { t } from '@muster/domain/words';
import { clockLength } from '../attendance/dayLook';

const TO_CHECK = { label: t('calendar|Check'), tone: 'red' };
const MARKS = {
  noClockIn: { label: t('cell|No in'), tone: 'red' },
  noClockOut: { label: t('cell|No out'), tone: 'red' },
  open: { label: t('cell|Here'), tone: 'green' },
  absent: { label: t('calendar|Absent'), tone: 'red' },
  late: { label: t('calendar|Late'), tone: 'amber' },
  leave: { label: t('calendar|Leave'), tone: 'violet' },
  trip: { label: t('calendar|Trip'), tone: 'indigo' },
};

/** A day of a timesheet's line: its `hours`, if any, and the `mark` that it has. */
export const dayLook = ([worked, overtime, mark]) => ({
  hours: worked > 0 ? clockLength(worked) : '',
  hasOvertime: overtime > 0,
  mark: mark && (MARKS[mark] ?? TO_CHECK),
});

/** Null where there are no pay periods and nothing is to check. */
export function lineStatus({ signedBy, flagged }, { cycle }) {
  if (signedBy) return { label: t('Signed off'), tone: 'green' };
  if (flagged > 0) return { label: t('To check'), tone: 'red' };
  return cycle && { label: t('To sign off'), tone: 'slate' };
}

export const FILTERS = {
  all: { label: t('Everyone'), holds: () => true },
  flagged: { label: t('To check'), holds: ({ flagged }) => flagged > 0 },
  overtime: { label: t('Overtime'), holds: ({ overtime }) => overtime > 0 },
  unsigned: { label: t('Not signed off'), holds: ({ signedBy }) => !signedBy },
};

export const describeTotals = ({ regular, overtime }) =>
  overtime > 0
    ? t('{regular} h and {overtime} h overtime', {
        regular: clockLength(regular),
        overtime: clockLength(overtime),
      })
    : t('figure|{hours} h', { hours: clockLength(regular) });
