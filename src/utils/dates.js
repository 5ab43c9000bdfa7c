import { formatDateTitle, formatTime } from '@muster/domain/calendar';
import { t } from '@muster/domain/words';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';
import { lightFormat } from 'date-fns/lightFormat';

export const formatClock = (time) => formatTime(lightFormat(time, 'HH:mm'));

/** Screens get these from `useDates`. Like "Today", each starts with a capital in every language. */
export function datesSeenFrom(now) {
  function describeDay(time, { today, weekday, style }) {
    const daysAgo = differenceInCalendarDays(now, time);
    if (daysAgo === 0) return today;
    if (daysAgo === 1) return t('Yesterday');
    if (daysAgo === -1) return t('Tomorrow');
    const date = lightFormat(time, 'yyyy-MM-dd');
    if (daysAgo > 0 && daysAgo < 7) return formatDateTitle(date, weekday);
    return formatDateTitle(date, isSameYear(now, time) ? style : `y${style}`);
  }

  return {
    /** "Today", "Monday" or "4 March". */
    formatDay: (time) => describeDay(time, { today: t('Today'), weekday: 'EEEE', style: 'MMMMd' }),

    /** For the corner of a row: "10:42", "Mon" or "4 Mar". */
    formatRecent: (time) =>
      describeDay(time, { today: formatClock(time), weekday: 'E', style: 'MMMd' }),

    /** "Today, 10:42". */
    formatMoment: (time) =>
      t('{day}, {time}', {
        day: describeDay(time, { today: t('Today'), weekday: 'E', style: 'MMMd' }),
        time: formatClock(time),
      }),
  };
}
