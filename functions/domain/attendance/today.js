import { halvesOn } from '../spans.js';
import { accountOn, isLate } from './account.js';
import { applyCorrections } from './corrections.js';
import { workplaceAt } from './pastWorkplaces.js';
import { judgePunch, openPunchOf } from './punches.js';
import { datesAround, middleOf, shiftAt, shiftOn } from './shifts.js';
import { lacksLocation, workplaceOf } from '../directory/workplaces.js';

/** In order, the dates that anyone's current day can have, at workplaces with these hours. */
export function currentDates(now, workplaces) {
  const dates = workplaces.flatMap((hours) => datesAround(shiftAt({ at: now }, hours).date));
  return [...new Set(dates)].sort();
}

/** By the plan alone: the absence that covers this half of the day, or else 'working' or 'off'. */
function availabilityIn({ date, workplace, shifts, absences }, now) {
  const half =
    now < middleOf(shifts.length > 0 ? shifts : [shiftOn(date, workplace)]) ? 'am' : 'pm';
  const isOnShift = shifts.some(({ startAt, endAt }) => startAt <= now && now < endAt);
  const absence = absences.find((span) => halvesOn(date, span).includes(half));
  return absence ?? { kind: isOnShift ? 'working' : 'off' };
}

function standingIn({ open, late, punches }, { kind }) {
  if (open) return late ? 'late' : 'here';
  if (kind === 'leave' || kind === 'trip') return 'away';
  if (punches.length > 0) return 'left';
  return kind === 'working' ? 'missing' : 'off';
}

/**
 * The account of the day that a member is in at `facts.now`: that of an open clock-in, or else of the
 * nearest shift. It adds their `availability` and their `standing`, which is 'here', 'late', 'left',
 * 'missing', 'away' or 'off'.
 */
export function currentAccount(facts) {
  const { member, company, now } = facts;
  const open = openPunchOf(applyCorrections(facts).standing, now);
  const nearest = shiftAt({ at: now }, workplaceOf(member, company)).date;
  const date = datesAround(nearest).includes(open?.shiftDate) ? open.shiftDate : nearest;
  const account = accountOn(date, facts);
  const availability = availabilityIn(account, now);
  return { ...account, availability, standing: standingIn(account, availability) };
}

/** A punch that waited offline is judged as of its own time, unless there was no location to go by. */
export function workplaceFor({ at }, { member, company }) {
  const workplace = workplaceAt(at, member, company);
  return lacksLocation(workplace) ? workplaceOf(member, company) : workplace;
}

/** A new punch as it is recorded. It keeps its shift's hours, which may change later. */
export function recordPunch(punch, facts) {
  const workplace = workplaceFor(punch, facts);
  const verdict = judgePunch(punch, workplace);
  const earlier = applyCorrections(facts).standing.filter(({ at }) => at <= punch.at);
  const { shiftDate } = (punch.kind === 'out' && openPunchOf(earlier, punch.at)) || verdict;
  const record = {
    ...punch,
    inRange: verdict.inRange,
    workplaceId: workplace.id,
    shiftDate,
    shift: shiftOn(shiftDate, workplace),
  };
  return { ...record, late: isLate(record, { ...facts, punches: [...facts.punches, record] }) };
}
