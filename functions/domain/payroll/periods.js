// A company's `payCycles` are versions `{ since, cycle }`. A period is `{ startDate, endDate, cycle }`.
// Where no cycle holds it is a calendar month, which is not signed off or closed.
import { versionOn } from '../attendance/hourRules.js';
import { addDays, shiftDate, startOfMonth } from '../calendar.js';
import { DAY } from '../time.js';
import { msg } from '../words.js';

const everyDays = (days) => (date, since) => {
  const start = addDays(date, -(((Date.parse(date) - Date.parse(since)) / DAY) % days));
  return [start, addDays(start, days)];
};

function halfMonthOn(date) {
  const month = startOfMonth(date);
  const middle = addDays(month, 15);
  return date < middle ? [month, middle] : [middle, shiftDate(month, { months: 1 })];
}

function monthOn(date, since) {
  const inThisMonth = date.slice(0, 8) + since.slice(8);
  const start = inThisMonth <= date ? inThisMonth : shiftDate(inThisMonth, { months: -1 });
  return [start, shiftDate(start, { months: 1 })];
}

/** `boundsOn(date, since)` gives the first day of a date's period, and of the next. */
export const PAY_CYCLES = {
  weekly: { label: msg('pay|Weekly'), boundsOn: everyDays(7) },
  fortnightly: { label: msg('pay|Fortnightly'), boundsOn: everyDays(14) },
  halfMonthly: { label: msg('pay|Half-monthly'), boundsOn: halfMonthOn },
  monthly: { label: msg('pay|Monthly'), boundsOn: monthOn },
};

export const hasPayPeriods = (company) => Boolean(company.payCycles?.at(-1).cycle);

/** A change of cycle cuts the periods on either side short, so each date is in exactly one. */
export function periodOn(date, { payCycles = [] }) {
  const { since = '', cycle = null } = versionOn(date, payCycles) ?? {};
  const [start, next] = cycle
    ? PAY_CYCLES[cycle].boundsOn(date, since)
    : monthOn(date, startOfMonth(date));
  const change = payCycles.find((version) => version.since > date)?.since;
  return {
    startDate: start < since ? since : start,
    endDate: addDays(change < next ? change : next, -1),
    cycle,
  };
}

/** The period that people have to deal with: the last one while it is next to be closed, or else today's. */
export function periodAtHand(today, company) {
  const current = periodOn(today, company);
  const last = periodOn(addDays(current.startDate, -1), company);
  return last.cycle && company.closedUntil === addDays(last.startDate, -1) ? last : current;
}
