import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

export const formatClock = (time) => format(time, 'HH:mm');

/** Screens get these from `useDates`. */
export function datesSeenFrom(now) {
  function describeDay(time, { today, weekday, date }) {
    const daysAgo = differenceInCalendarDays(now, time);
    if (daysAgo === 0) return today;
    if (daysAgo === 1) return 'Yesterday';
    if (daysAgo === -1) return 'Tomorrow';
    if (daysAgo > 0 && daysAgo < 7) return format(time, weekday);
    return format(time, isSameYear(now, time) ? date : `${date} yyyy`);
  }

  return {
    /** "Today", "Monday" or "4 March". */
    formatDay: (time) => describeDay(time, { today: 'Today', weekday: 'EEEE', date: 'd MMMM' }),

    /** For the corner of a row: "10:42", "Mon" or "4 Mar". */
    formatRecent: (time) =>
      describeDay(time, { today: formatClock(time), weekday: 'EEE', date: 'd MMM' }),

    /** "Today, 10:42". */
    formatMoment: (time) =>
      `${describeDay(time, { today: 'Today', weekday: 'EEE', date: 'd MMM' })}, ${formatClock(time)}`,
  };
}
