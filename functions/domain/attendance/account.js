// The account of a member's day. Every screen, roll-call and export shows what it says, and works out
// nothing itself. Its `facts` are `{ member, company, punches, corrections, absences, now }`, where an
// absence is approved leave or a trip: its `kind` with its span.
import { halvesOn } from '../spans.js';
import { msg } from '../words.js';
import { applyCorrections, isSamePunch } from './corrections.js';
import { workplaceOn } from './pastWorkplaces.js';
import { inOrder, isLateFor, openPunchOf, wasDelayed } from './punches.js';
import { shiftsOn } from './schedule.js';
import { middleOf, nearestShift } from './shifts.js';
import { minutesBetween, staysOf } from './stays.js';

/** What makes a day "To check". */
export const DOUBTS = {
  noClockIn: msg('A clock-in is missing'),
  noClockOut: msg('A clock-out is missing'),
  twoClockIns: msg('Clocked in twice in a row'),
  twoClockOuts: msg('Clocked out twice in a row'),
  tooLong: msg('Too long between clock-in and clock-out'),
  workedOnLeave: msg('Worked during approved leave'),
  outOfRange: msg('A punch was out of range'),
  delayed: msg('A punch was timed by the device alone'),
};

const sum = (items, valueOf) => items.reduce((total, item) => total + valueOf(item), 0);

const lengthOf = ({ startAt, endAt }) => minutesBetween(startAt, endAt);

/** A shift that has a punch keeps the hours that it had then. */
function shiftsAsWorked(planned, made) {
  return planned.map(
    (shift) => made.find((punch) => nearestShift(punch, planned) === shift)?.shift ?? shift,
  );
}

/** The parts of a day's shifts that lie in these `halves` of it. */
function partsIn(halves, shifts) {
  if (shifts.length === 0 || halves.length === 2) return shifts;
  const middleAt = middleOf(shifts);
  return shifts
    .map(({ startAt, endAt }) => ({
      startAt: halves.includes('am') ? startAt : Math.max(startAt, middleAt),
      endAt: halves.includes('pm') ? endAt : Math.min(endAt, middleAt),
    }))
    .filter(({ startAt, endAt }) => startAt < endAt);
}

const otherHalves = (halves) => ['am', 'pm'].filter((half) => !halves.includes(half));

/** For each time that the member was due at work: their `arrival`, if it `isLate`, and if they `leftEarly`. */
const judgeDuties = (duties, punches, now) =>
  duties.map((duty) => {
    const own = punches.filter((punch) => nearestShift(punch, duties) === duty);
    const first = own.find(({ kind, at }) => kind === 'in' || at > duty.startAt);
    const last = own.at(-1);
    const arrival = first?.kind === 'in' ? first : null;
    return {
      arrival,
      isLate: arrival !== null && isLateFor(duty.startAt, arrival.at),
      leftEarly: now >= duty.endAt && last?.kind === 'out' && last.at < duty.endAt,
    };
  });

/** People come in somewhat before a half day of leave ends, so only working most of it counts. */
function workedOnLeave(halves, shifts, stays) {
  const parts = partsIn(halves, shifts);
  if (parts.length === 0 || stays.length === 0) return false;
  const counted = stays.filter(({ minutes }) => minutes > 0);
  const minutesIn = ({ startAt, endAt }) =>
    sum(counted, ({ start, end }) =>
      minutesBetween(Math.max(start.at, startAt), Math.min(end.at, endAt)),
    );
  return halves.length === 2 || sum(parts, minutesIn) > sum(parts, lengthOf) / 2;
}

/** What was planned for a day: its `shifts`, its `absences`, and the halves that these take. */
function planOf(date, made, { member, company, absences: all }) {
  const absences = all.filter(({ startDate, endDate }) => startDate <= date && date <= endDate);
  const halvesOf = (kind) => [
    ...new Set(absences.flatMap((span) => (span.kind === kind ? halvesOn(date, span) : []))),
  ];
  const shifts = shiftsAsWorked(shiftsOn(date, member, company), made);
  const [leave, trip] = [halvesOf('leave'), halvesOf('trip')];
  return { shifts, absences, leave, trip, due: otherHalves([...leave, ...trip]) };
}

/**
 * One day: the figures that a month adds up, and what lies behind them. `duties` are the parts of its
 * `shifts` that no absence excuses. `punches` are those that count, and only one that `isArrival` can
 * be `late`. `open` is a clock-in that still awaits its clock-out, and `workedSoFar` counts it up to
 * now. `hasWorkBegun` once there is a punch, or a shift has started that is not taken by leave.
 */
export function accountOn(date, facts) {
  const { member, company, now } = facts;
  const onDate = (rows) => rows.filter(({ shiftDate }) => shiftDate === date);
  const made = inOrder(onDate(facts.punches));
  const { standing, struck } = applyCorrections({
    punches: made,
    corrections: onDate(facts.corrections),
  });
  const { shifts, absences, leave, trip, due } = planOf(date, made, facts);
  const duties = partsIn(due, shifts);
  const verdicts = judgeDuties(duties, standing, now);
  const open = openPunchOf(standing, now);
  const stays = staysOf(standing, open);
  const worked = sum(stays, ({ minutes }) => minutes);
  const doubts = [
    ...new Set(stays.map(({ doubt }) => doubt)),
    workedOnLeave(leave, shifts, stays) && 'workedOnLeave',
    standing.some(({ inRange }) => inRange === false) && 'outOfRange',
    standing.some(wasDelayed) && 'delayed',
  ].filter(Boolean);

  const isMissed = standing.length === 0 && duties.length > 0 && now >= duties.at(-1).endAt;
  // Nobody is held to a shift in the course of which they joined or left.
  const isExcused =
    isMissed &&
    (member.joinedAt > duties[0].startAt || (member.leftAt ?? Infinity) < duties.at(-1).endAt);
  const daysOf = (halves) => (shifts.length > 0 ? halves.length / 2 : 0);

  return {
    date,
    workplace: workplaceOn(date, member, company),
    shifts,
    duties,
    absences,
    punches: standing.map((punch) => {
      const verdict = verdicts.find(({ arrival }) => arrival === punch);
      return { ...punch, isArrival: Boolean(verdict), late: verdict?.isLate ?? false };
    }),
    struck,
    open,
    doubts,
    workedSoFar: worked + (open ? minutesBetween(open.at, now) : 0),
    hasWorkBegun:
      standing.length > 0 ||
      partsIn(otherHalves(leave), shifts).some(({ startAt }) => startAt <= now),

    scheduled: isExcused ? 0 : sum(shifts, lengthOf),
    worked,
    late: Number(verdicts.some((verdict) => verdict.isLate)),
    early: Number(verdicts.some(({ leftEarly }) => leftEarly)),
    absent: isMissed && !isExcused ? daysOf(due) : 0,
    leave: daysOf(leave),
    trip: daysOf(trip),
    flagged: Number(doubts.length > 0),
  };
}

/** Whether one of the facts' punches is a late arrival. */
export const isLate = (punch, facts) =>
  accountOn(punch.shiftDate, facts).punches.some((each) => each.late && isSamePunch(each, punch));

/** A day in brief, `before` and `after` a correction, whether or not that is among the facts already. */
export function compareAccounts(correction, facts) {
  function briefWith(corrections) {
    const account = accountOn(correction.shiftDate, { ...facts, corrections });
    const { workplace, worked, late, early, absent, doubts } = account;
    const punches = account.punches.map(({ kind, at }) => ({ kind, at }));
    return { timeZone: workplace.timeZone, punches, worked, late, early, absent, doubts };
  }
  const others = facts.corrections.filter(({ id }) => id !== correction.id);
  return {
    date: correction.shiftDate,
    before: briefWith(others),
    after: briefWith([...others, correction]),
  };
}
