import { wasDelayed } from '@muster/domain/attendance/punches';
import { clockAt, dateAt, formatDate } from '@muster/domain/calendar';

export const punchTitle = ({ kind, at }, { timeZone }) =>
  `Clocked ${kind} at ${clockAt(at, timeZone)}`;

export const punchRemarks = (punch, { timeZone }) =>
  [
    punch.inRange === false && `Out of range: ${punch.note}`,
    wasDelayed(punch) &&
      `Made offline or on a slow clock, arrived ${formatDate(dateAt(punch.receivedAt, timeZone), 'd MMM')} at ${clockAt(punch.receivedAt, timeZone)}`,
  ].filter(Boolean);

export const STANDINGS = {
  here: { label: 'Here', tone: 'green' },
  late: { label: 'Late', tone: 'amber' },
  missing: { label: 'Missing', tone: 'red' },
  left: { label: 'Left', tone: 'blue' },
  away: { label: 'Away', tone: 'violet' },
  off: { label: 'Off shift', tone: 'slate' },
};
