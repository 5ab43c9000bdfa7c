import { dateAt, datesBetween, endOfMonth } from '../calendar.js';
import { remembered } from '../remembered.js';
import { msg, t } from '../words.js';
import { accountOn } from './account.js';
import { workplaceAt, workplaceOn } from './pastWorkplaces.js';

/** The figures of a day, which a month adds up. */
export const FIGURES = {
  scheduled: { label: msg('Scheduled'), isMinutes: true },
  worked: { label: msg('Worked'), isMinutes: true },
  late: { label: msg('Late') },
  early: { label: msg('Left early') },
  absent: { label: msg('Absent') },
  leave: { label: msg('Leave') },
  trip: { label: msg('Trips') },
  flagged: { label: msg('To check') },
};

const datesOf = remembered((month) => datesBetween(month, endOfMonth(month)));

/** The accounts of a member's `days` in a month, from joining to leaving, and their `totals`. */
export function describeMonth(month, facts) {
  const { member, company } = facts;
  const dateOf = (time) => dateAt(time, workplaceAt(time, member, company).timeZone);
  const [joined, left] = [dateOf(member.joinedAt), member.leftAt && dateOf(member.leftAt)];
  const days = datesOf(month)
    .map((date) => accountOn(date, facts))
    .filter(
      ({ date, shifts, punches }) =>
        shifts.length + punches.length > 0 || (date >= joined && (!left || date <= left)),
    );

  const total = (figure) => [figure, days.reduce((sum, day) => sum + day[figure], 0)];
  return { days, totals: Object.fromEntries(Object.keys(FIGURES).map(total)) };
}

/** Where a member is paid for some `days`: at their own workplace on the last, wherever its shift was. */
export function payingWorkplaceOf(days, { member, company }) {
  const { id, officeName } = workplaceOn(days.at(-1).date, member, company);
  return { id, officeName };
}

export function formatMinutes(minutes) {
  const [hours, rest] = [Math.floor(minutes / 60), minutes % 60];
  if (rest === 0) return t('{hours} h', { hours });
  return hours > 0
    ? t('{hours} h {minutes} min', { hours, minutes: rest })
    : t('{minutes} min', { minutes: rest });
}
