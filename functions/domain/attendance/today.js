import { datesBetween } from '../calendar.js';
import { lacksLocation, workplaceOf } from '../directory/workplaces.js';
import { halvesOn } from '../spans.js';
import { accountOn, isLate } from './account.js';
import { applyCorrections } from './corrections.js';
import { workplaceAt } from './pastWorkplaces.js';
import { isInRange, openBreakOf, openPunchOf } from './punches.js';
import { isPlanned, placedBy, shiftAround, shiftsOn } from './schedule.js';
import {
  datesAround,
  datesNear,
  hoursOf,
  joinAdjoining,
  middleOf,
  nearestShift,
  shiftAt,
  shiftOn,
} from './shifts.js';

/** In order, the dates that anyone's current day can have, at workplaces with these hours. */
export function currentDates(now, workplaces) {
  const dates = workplaces.flatMap((hours) => [
    ...datesAround(shiftAt({ at: now }, hours).date),
    ...datesNear(now, hours.timeZone),
  ]);
  return [...new Set(dates)].sort();
}

const isUnderWay = ({ startAt, endAt }, now) => startAt <= now && now < endAt;

/** By the plan alone: the absence that covers this half of the day, or else 'working' or 'off'. */
function availabilityIn({ date, workplace, shifts, absences }, now) {
  const half =
    now < middleOf(shifts.length > 0 ? shifts : [shiftOn(date, workplace)]) ? 'am' : 'pm';
  const isOnShift = shifts.some((shift) => isUnderWay(shift, now));
  const absence = absences.find((span) => halvesOn(date, span).includes(half));
  return absence ?? { kind: isOnShift ? 'working' : 'off' };
}

function standingIn({ open, openBreak, late, punches, duties }, { kind }, duty) {
  if (open || openBreak) return late ? 'late' : 'here';
  if (kind === 'leave' || kind === 'trip') return 'away';
  const hasCome = punches.some((punch) => !duty || nearestShift(punch, duties) === duty);
  if (kind === 'working' && !hasCome) return 'missing';
  return punches.length > 0 ? 'left' : 'off';
}

/**
 * The account of the day that a member is in at `facts.now`: that of an open clock-in or break, or else
 * of the nearest shift. It adds the `duty` that is under way or next, their `availability` and their
 * `standing`, which is 'here', 'late', 'left', 'missing', 'away' or 'off'.
 */
export function currentAccount(facts) {
  const { member, company, now } = facts;
  const workplace = workplaceOf(member, company);
  const { standing } = applyCorrections(facts);
  const open = openPunchOf(standing, now) ?? openBreakOf(standing, now);
  const date =
    open && currentDates(now, [workplace]).includes(open.shiftDate)
      ? open.shiftDate
      : shiftAround({ at: now }, facts, workplace).date;
  const account = accountOn(date, facts);
  const duty = account.duties.find(({ endAt }) => now < endAt) ?? null;
  const availability = availabilityIn(account, now);
  return { ...account, duty, availability, standing: standingIn(account, availability, duty) };
}

/** The times in a span of dates at which a member is due at work, and which have yet to end. */
export const dutiesLeftIn = ({ startDate, endDate }, facts) =>
  datesBetween(startDate, endDate)
    .flatMap((date) => accountOn(date, facts).duties)
    .filter(({ endAt }) => endAt > facts.now);

/** A punch that waited offline is judged as of its own time, unless there was no location to go by. */
function workplaceAsOf(at, member, company) {
  const workplace = workplaceAt(at, member, company);
  return lacksLocation(workplace) ? workplaceOf(member, company) : workplace;
}

/** A punch that ends a stay or a break belongs to the same date as the one that began it. */
function shiftFor(punch, facts) {
  const home = workplaceAsOf(punch.at, facts.member, facts.company);
  const earlier = applyCorrections(facts).standing.filter(({ at }) => at <= punch.at);
  const begun = (punch.kind === 'out' ? openPunchOf : openBreakOf)(earlier, punch.at);
  if (!begun) return shiftAround(punch, facts, home);
  const planned = shiftsOn(begun.shiftDate, facts).filter(isPlanned);
  return planned.length > 0 ? nearestShift(begun, planned) : shiftOn(begun.shiftDate, home);
}

/** Where a punch `{ at, kind }` is to be made. */
export const workplaceFor = (punch, facts) =>
  workplaceAsOf(punch.at, placedBy(shiftFor(punch, facts), facts.member), facts.company);

/** A new punch as it is recorded. It keeps its shift's hours, which may change later. */
export function recordPunch(punch, facts) {
  const workplace = workplaceFor(punch, facts);
  const own = shiftFor(punch, facts);
  const runs = joinAdjoining(shiftsOn(own.date, facts));
  const shift = hoursOf(isPlanned(own) ? nearestShift({ at: own.startAt }, runs) : own);
  const record = {
    ...punch,
    inRange: isInRange(punch, workplace),
    workplaceId: workplace.id,
    shiftDate: shift.date,
    shift,
  };
  return { ...record, late: isLate(record, { ...facts, punches: [...facts.punches, record] }) };
}
