import { dateAt, datesBetween, endOfMonth } from '../calendar.js';
import { remembered } from '../remembered.js';
import { accountOn } from './account.js';
import { workplaceAt } from './pastWorkplaces.js';

/** The figures of a day, which a month adds up. */
export const FIGURES = {
  scheduled: { label: 'Scheduled', isMinutes: true },
  worked: { label: 'Worked', isMinutes: true },
  late: { label: 'Late' },
  early: { label: 'Left early' },
  absent: { label: 'Absent' },
  leave: { label: 'Leave' },
  trip: { label: 'Trips' },
  flagged: { label: 'To check' },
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

export function formatMinutes(minutes) {
  const [hours, rest] = [Math.floor(minutes / 60), minutes % 60];
  return [(hours > 0 || rest === 0) && `${hours} h`, rest > 0 && `${rest} min`]
    .filter(Boolean)
    .join(' ');
}
