// A repeat is `{ every, weekdays, day }`. It names dates, and each workplace has them in its own time zone.
import {
  addDays,
  dateAt,
  dayOfMonth,
  endOfMonth,
  formatDate,
  formatDateTitle,
  instantOf,
  isWorkingDay,
  weekdayOf,
} from './calendar.js';
import { formatList } from './text.js';
import { msg, say, t } from './words.js';

export const REPEATS = {
  day: { label: msg('Every day') },
  workday: { label: msg('Every working day') },
  week: { label: msg('Every week') },
  month: { label: msg('Every month') },
};

export const LAST_DAY = 31;

/** A month that is too short for the `day` has it on its last. */
export function fallsOn(date, { every, weekdays, day }, workplace) {
  if (every === 'workday') return isWorkingDay(date, workplace);
  if (every === 'week') return weekdays.includes(weekdayOf(date));
  return every === 'day' || dayOfMonth(date) === Math.min(day, dayOfMonth(endOfMonth(date)));
}

/** The next time after `now` that any of these clock times strikes in any of these zones. */
export const nextStrike = (now, clocks, timeZones) =>
  Math.min(
    ...timeZones
      .flatMap((zone) => [0, 1].map((days) => [addDays(dateAt(now, zone), days), zone]))
      .flatMap(([date, zone]) => clocks.map((clock) => instantOf(date, clock, zone)))
      .filter((time) => time > now),
  );

/** An hour earlier, but on the same date. */
export function hourBefore(clock) {
  const [hours, minutes] = clock.split(':');
  return hours === '00' ? '00:00' : `${String(hours - 1).padStart(2, '0')}:${minutes}`;
}

// 1 January 2024 was a Monday.
const dateOn = (weekday) => `2024-01-0${weekday}`;

/** A weekday's short name, as a label. */
export const weekdayName = (weekday) => formatDateTitle(dateOn(weekday), 'E');

export function formatRepeat({ every, weekdays, day }) {
  if (every === 'week')
    return t('Every {days}', {
      days: formatList([...weekdays].sort().map((each) => formatDate(dateOn(each), 'EEEE'))),
    });
  if (every !== 'month') return say(REPEATS[every].label);
  return day === LAST_DAY
    ? t('On the last day of each month')
    : t('On day {day} of each month', { day });
}
