// A leave ledger's entries are `{ leaveType, year, kind, days }`, and are only ever added to.
import { workingDaysIn } from '../attendance/schedule.js';
import { dateAt, datesBetween, endOfMonth, monthsBetween } from '../calendar.js';
import { groupBy } from '../groupBy.js';
import { sumOf } from '../lists.js';
import { DAY } from '../time.js';
import { msg } from '../words.js';
import { leaveTypesOf, policyIn } from './leaveTypes.js';

export const ENTRY_KINDS = {
  allowance: { label: msg('Yearly allowance') },
  opening: { label: msg('Opening balance'), isByHand: true },
  adjustment: { label: msg('Adjustment'), isByHand: true },
  taken: { label: msg('Leave taken'), reversed: msg('Leave given back') },
  carriedIn: { label: msg('Carried over from the year before') },
  carriedOut: { label: msg('Carried over to the next year') },
  lapsed: { label: msg('Carried days that lapsed') },
};

// Whoever is added while a company moves in has worked there for longer.
const MOVING_IN = 30 * DAY;

export const yearOf = (date) => Number(date.slice(0, 4));

const rounded = (days) => Math.round(days * 100) / 100 + 0;

export const totalDays = (entries) => rounded(sumOf(entries, ({ days }) => days));

/** A year's allowance for the whole months that the member is employed, up to the next half day. */
export function allowanceIn(year, { allowance }, { member, company }) {
  const dateOf = (time) => dateAt(time, company.timeZone);
  const isNewcomer = member.joinedAt > company.createdAt + MOVING_IN;
  const first = member.startDate || (isNewcomer ? dateOf(member.joinedAt) : '');
  const last = member.leftAt ? dateOf(member.leftAt) : '9999';
  const { length: months } = monthsBetween(`${year}-01-01`, `${year}-12-31`).filter(
    (month) => first <= month && endOfMonth(month) <= last,
  );
  return months === 12 ? allowance : Math.ceil(rounded((allowance * months) / 6)) / 2;
}

/** The working days of some leave, as `{ date, days }`. */
export const daysTakenBy = (span, schedule) =>
  datesBetween(span.startDate, span.endDate)
    .map((date) => ({ date, days: workingDaysIn(span, schedule, [date]) }))
    .filter(({ days }) => days > 0);

export const daysByYear = (taken) =>
  [...groupBy(taken, ({ date }) => yearOf(date))].map(([year, own]) => ({
    year,
    days: totalDays(own),
  }));

export const entriesIn = (year, leaveType, entries) =>
  entries.filter((entry) => entry.year === year && entry.leaveType === leaveType);

/** What is left of a type in a year. A year that the ledger has not reached has its whole allowance. */
export function balanceIn(year, type, entries, whose) {
  const own = entriesIn(year, type.id, entries);
  return own.length > 0 ? totalDays(own) : allowanceIn(year, policyIn(year, type), whose);
}

/** Carried days are used first: by leave, and by what an opening balance or an adjustment takes away. */
function daysUsedBy(lastDate, taken, entries, { timeZone }) {
  const byHand = entries.filter(
    ({ kind, at }) => ENTRY_KINDS[kind].isByHand && dateAt(at, timeZone) <= lastDate,
  );
  return totalDays(taken.filter(({ date }) => date <= lastDate)) - Math.min(totalDays(byHand), 0);
}

function settleYear(ledger, type, year, facts) {
  const policy = policyIn(year, type);
  const own = (inYear = year) => entriesIn(inYear, type.id, ledger.entries);
  const postedAs = (kind, requestId, inYear) =>
    totalDays(own(inYear).filter((entry) => entry.kind === kind && entry.requestId === requestId));
  function post(kind, wanted, about) {
    const days = rounded(wanted - postedAs(kind, about?.requestId));
    if (days !== 0)
      ledger.entries.push({ leaveType: type.id, year, kind, days, at: facts.now, ...about });
  }

  post('allowance', allowanceIn(year, policy, facts));
  const carriedIn = -postedAs('carriedOut', undefined, year - 1);
  post('carriedIn', carriedIn);

  const taken = facts.leave
    .filter(({ leaveType }) => leaveType === type.id)
    .flatMap(({ id, taken: days }) => days.map((day) => ({ ...day, requestId: id })))
    .filter(({ date }) => yearOf(date) === year);
  for (const requestId of new Set([...own(), ...taken].flatMap((one) => one.requestId ?? []))) {
    const days = taken.filter((day) => day.requestId === requestId);
    const span = days.length > 0 && { startDate: days[0].date, endDate: days.at(-1).date };
    post('taken', -totalDays(days), { requestId, ...span });
  }

  const today = dateAt(facts.now, facts.company.timeZone);
  const lastDate = policy.lapsesOn ? `${year}-${policy.lapsesOn}` : null;
  const unused = lastDate && carriedIn - daysUsedBy(lastDate, taken, own(), facts.company);
  const days = Math.max(rounded(unused), 0);
  post('lapsed', today > lastDate ? -days : 0);
  if (days > 0 && today <= lastDate)
    ledger.lapsing.push({ leaveType: type.id, year, days, lastDate });

  if (year >= yearOf(today)) return;
  const left = totalDays(own()) - postedAs('carriedOut');
  post('carriedOut', -Math.min(left, policy.carryOver));
}

/**
 * A ledger with whatever entries it takes to agree with the facts, and the carried days that are still
 * `lapsing`. The facts are `{ member, company, now, firstYear, leave }`, where `leave` is all that counts
 * from `firstYear` on, each as `{ id, leaveType, taken }`.
 */
export function settledLedger(entries, facts) {
  const ledger = { entries: [...entries], lapsing: [] };
  const thisYear = yearOf(dateAt(facts.now, facts.company.timeZone));
  const years = new Set([
    ...[thisYear - 1, thisYear, thisYear + 1],
    ...entries.map(({ year }) => year),
    ...facts.leave.flatMap(({ taken }) => taken.map(({ date }) => yearOf(date))),
  ]);
  for (const type of leaveTypesOf(facts.company)) {
    for (const year of [...years].sort())
      if (year >= facts.firstYear && policyIn(year, type)) settleYear(ledger, type, year, facts);
  }
  return ledger;
}

/** `{ year, days }` if one more `request` would leave a year short, or null. */
export function shortfallOf(request, entries, facts) {
  const [before, after] = [facts.leave, [...facts.leave, request]].map((leave) =>
    settledLedger(entries, { ...facts, leave }),
  );
  const usableIn = (year, { entries: all, lapsing }) =>
    totalDays(entriesIn(year, request.leaveType, all).filter(({ kind }) => kind !== 'carriedOut')) -
    totalDays(entriesIn(year, request.leaveType, lapsing));

  const year = [...new Set(after.entries.map((entry) => entry.year))]
    .sort()
    .find((each) => usableIn(each, after) < Math.min(usableIn(each, before), 0));
  return year ? { year, days: rounded(-usableIn(year, after)) } : null;
}
