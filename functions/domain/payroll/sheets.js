// A sheet is one person's pay period. It is plain data that names everything, so a closed one reads the
// same whatever is renamed or changed later.
import { accountOn } from '../attendance/account.js';
import { FIGURES, payingWorkplaceOf } from '../attendance/days.js';
import { hourRulesOn } from '../attendance/hourRules.js';
import { splitHours } from '../attendance/overtime.js';
import { addDays, datesBetween } from '../calendar.js';
import { indexById, sumOf } from '../lists.js';
import { remembered } from '../remembered.js';
import { halvesOn } from '../spans.js';

const datesIn = remembered(datesBetween);

/** The dates whose facts a sheet needs: its first week may have begun in the period before. */
export const spanBehind = ({ startDate, endDate }) => ({
  startDate: addDays(startDate, -6),
  endDate,
});

/** A company's own type goes by the name that the request keeps. */
const leaveByTypeOn = ({ date, absences, leave }) =>
  absences
    .filter(({ kind }) => kind === 'leave' && leave > 0)
    .map((absence) => ({
      type: absence.leaveName ?? absence.leaveType,
      days: halvesOn(date, absence).length / 2,
    }));

/** Null for someone who had no part in the period. */
export function sheetOf(period, facts) {
  const { member, company } = facts;
  const { id, name, email, staffNumber } = member;
  const { startDate, endDate } = spanBehind(period);
  const accounts = datesIn(startDate, endDate).map((date) => accountOn(date, facts));
  const hours = splitHours(
    accounts.map(({ date, worked }) => ({
      date,
      minutes: worked,
      rules: hourRulesOn(date, company),
    })),
  );
  const days = accounts
    .map((account, at) => ({
      ...hours[at],
      ...Object.fromEntries(Object.keys(FIGURES).map((key) => [key, account[key]])),
      workplace: {
        officeName: account.workplace.officeName,
        timeZone: account.workplace.timeZone,
      },
      punches: account.punches.map(({ kind, at: time }) => ({ kind, at: time })),
      deducted: account.deducted,
      leaveByType: leaveByTypeOn(account),
      doubts: account.doubts,
      isOpen: Boolean(account.open ?? account.openBreak),
    }))
    .filter(
      ({ date, scheduled, punches }) => date >= period.startDate && scheduled + punches.length > 0,
    );
  if (days.length === 0) return null;
  return { id, name, email, staffNumber, workplace: payingWorkplaceOf(days, facts), days };
}

export const totalOf = ({ days }, figure) => sumOf(days, (day) => day[figure]);

/** An absence counts too: someone who forgot to punch at all would go unpaid. */
export const daysToCheckOf = ({ days }) =>
  days.filter(({ flagged, absent }) => flagged + absent > 0);

const NO_DAY = { regular: 0, overtime: 0, absent: 0, trip: 0, leaveByType: [], punches: [] };

const figuresOn = ({ regular, overtime, absent, trip, leaveByType, punches } = NO_DAY) =>
  JSON.stringify([regular, overtime, absent, trip, leaveByType, punches]);

/** What a signature vouches for. Shifts that are still to come are no part of it. */
export const signedFiguresOf = ({ days }) =>
  days.flatMap((day) => (figuresOn(day) === figuresOn() ? [] : [day.date, figuresOn(day)]));

/** The days that read otherwise now than when their period was closed. */
export function changesSince(closedSheets, sheets) {
  const [closed, current] = [closedSheets, sheets].map(indexById);
  const brief = ({ regular, overtime, leaveByType, punches } = NO_DAY) => ({
    regular,
    overtime,
    leave: sumOf(leaveByType, ({ days }) => days),
    punchCount: punches.length,
  });
  return [...new Set([...closed.keys(), ...current.keys()])].flatMap((memberId) => {
    const [before, after] = [closed, current].map(
      (byId) => new Map(byId.get(memberId)?.days.map((day) => [day.date, day])),
    );
    return [...new Set([...before.keys(), ...after.keys()])]
      .filter((date) => figuresOn(before.get(date)) !== figuresOn(after.get(date)))
      .map((date) => ({
        memberId,
        date,
        before: brief(before.get(date)),
        after: brief(after.get(date)),
      }));
  });
}
