import { formatTime } from '@muster/domain/calendar';
import { formatCount } from '@muster/domain/text';
import { t } from '@muster/domain/words';

/** 450 minutes are 7:30. */
export const clockLength = (minutes) =>
  `${formatCount(Math.floor(minutes / 60))}:${String(minutes % 60).padStart(2, '0')}`;

/** The one word for a day, or null if nothing was expected and nothing happened. */
export function dayStatus(day) {
  if (day.flagged) return { label: t('calendar|Check'), tone: 'red' };
  if (day.absent) return { label: t('calendar|Absent'), tone: 'red' };
  if (day.late) return { label: t('calendar|Late'), tone: 'amber' };
  if (day.early) return { label: t('calendar|Early'), tone: 'amber' };
  if (day.leave) return { label: t('calendar|Leave'), tone: 'violet' };
  if (day.trip) return { label: t('calendar|Trip'), tone: 'indigo' };
  if (day.punches.length === 0) return null;
  return {
    label: day.shifts.length > 0 ? t('calendar|On time') : t('calendar|Worked'),
    tone: 'green',
  };
}

export const formatHours = ({ workStart, workEnd }) =>
  t('{start} to {end}', { start: formatTime(workStart), end: formatTime(workEnd) });
