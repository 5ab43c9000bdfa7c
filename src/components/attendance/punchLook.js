import { wasDelayed } from '@muster/domain/attendance/punches';
import { clockAt, dateAt, formatDate, formatTime } from '@muster/domain/calendar';
import { t } from '@muster/domain/words';

export function punchTitle({ kind, at, isBreak }, { timeZone }) {
  const time = formatTime(clockAt(at, timeZone));
  return isBreak
    ? t('Break at {time}', { time })
    : t('{kind, select, in {Clocked in at {time}} other {Clocked out at {time}}}', { kind, time });
}

export const punchRemarks = (punch, { timeZone }) =>
  [
    punch.inRange === false && t('Out of range: {note}', { note: punch.note }),
    punch.isMocked && t('The phone reported a mocked position'),
    wasDelayed(punch) &&
      t('Made offline or on a slow clock, arrived {date} at {time}', {
        date: formatDate(dateAt(punch.receivedAt, timeZone), 'MMMd'),
        time: formatTime(clockAt(punch.receivedAt, timeZone)),
      }),
  ].filter(Boolean);

export const STANDINGS = {
  here: { label: t('Here'), tone: 'green' },
  late: { label: t('Late'), tone: 'amber' },
  missing: { label: t('Missing'), tone: 'red' },
  left: { label: t('Left'), tone: 'blue' },
  away: { label: t('Away'), tone: 'violet' },
  off: { label: t('Off shift'), tone: 'slate' },
};
