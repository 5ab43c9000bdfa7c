// The account of a member's day. Every screen, roll-call and export shows what it says, and works out
// nothing itself. Its `facts` are the member's schedule with `{ punches, corrections, absences, now }`,
// where an absence is approved leave or a trip: its `kind` with its span.
import { sumOf } from '../lists.js';
import { halvesOn } from '../spans.js';
import { MINUTE } from '../time.js';
import { msg } from '../words.js';
import { lengthOf, paidLengthOf, unpunchedBreak } from './breaks.js';
import { applyCorrections, isSamePunch } from './corrections.js';
import { hourRulesOn } from './hourRules.js';
import { workplaceOn } from './pastWorkplaces.js';
import { inOrder, isLateFor, openBreakOf, openPunchOf, wasDelayed } from './punches.js';
import { isPlanned, placedBy, shiftsOn } from './schedule.js';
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
  mocked: msg('The phone reported a mocked position'),
  missedShift: msg('One of the day’s shifts has no punch'),
  endlessBreak: msg('A break was never ended'),
};

/** Usual hours stay as they were at the day's first punch. A planner who changes a shift means to. */
const shiftsAsWorked = (shifts, [first]) =>
  shifts.map((shift) => (first && !isPlanned(shift) ? first.shift : shift));

/** The parts of a day's shifts that lie in these `halves` of it. */
function partsIn(halves, shifts) {
  if (shifts.length === 0 || halves.length === 2) return shifts;
  const middleAt = middleOf(shifts);
  return shifts
    .map(({ startAt, endAt, ...shift }) => ({
      ...shift,
      startAt: halves.includes('am') ? startAt : Math.max(startAt, middleAt),
      endAt: halves.includes('pm') ? endAt : Math.min(endAt, middleAt),
    }))
    .filter(({ startAt, endAt }) => startAt < endAt);
}

const otherHalves = (halves) => ['am', 'pm'].filter((half) => !halves.includes(half));

/** For each time that the member was due at work: their `arrival`, if it `isLate`, and if they `leftEarly`. */
const judgeDuties = (duties, punches, now, { graceMinutes }) =>
  duties.map((duty) => {
    const own = punches.filter((punch) => nearestShift(punch, duties) === duty);
    const first = own.find(({ kind, at }) => kind === 'in' || at > duty.startAt);
    const last = own.at(-1);
    const arrival = first?.kind === 'in' ? first : null;
    return {
      arrival,
      isMissed: own.length === 0 && now >= duty.endAt,
      isLate: arrival !== null && isLateFor(duty.startAt + graceMinutes * MINUTE, arrival.at),
      leftEarly: now >= duty.endAt && last?.kind === 'out' && last.at < duty.endAt,
    };
  });

/** People come in somewhat before a half day of leave ends, so only working most of it counts. */
function workedOnLeave(halves, shifts, stays) {
  const parts = partsIn(halves, shifts);
  if (parts.length === 0 || stays.length === 0) return false;
  const counted = stays.filter(({ minutes }) => minutes > 0);
  const minutesIn = ({ startAt, endAt }) =>
    sumOf(counted, ({ start, end }) =>
      minutesBetween(Math.max(start.at, startAt), Math.min(end.at, endAt)),
    );
  return halves.length === 2 || sumOf(parts, minutesIn) > sumOf(parts, lengthOf) / 2;
}

/** What leave leaves of a day's shifts. Half a shift has no break of its own. */
const shiftsBeside = (leave, shifts) =>
  partsIn(otherHalves(leave), shifts).map((part) =>
    shifts.some(({ startAt, endAt }) => startAt === part.startAt && endAt === part.endAt)
      ? part
      : { ...part, breakMinutes: 0 },
  );

/** What was planned for a day: its `shifts`, its `absences`, and the halves that these take. */
function planOf(date, made, facts) {
  const absences = facts.absences.filter(
    ({ startDate, endDate }) => startDate <= date && date <= endDate,
  );
  const halvesOf = (kind) => [
    ...new Set(absences.flatMap((span) => (span.kind === kind ? halvesOn(date, span) : []))),
  ];
  const shifts = shiftsAsWorked(shiftsOn(date, facts), made);
  const [leave, trip] = [halvesOf('leave'), halvesOf('trip')];
  return { shifts, absences, leave, trip, due: otherHalves([...leave, ...trip]) };
}

/**
 * One day: the figures that a month adds up, and what lies behind them. `duties` are the parts of its
 * `shifts` that no absence excuses. `punches` are those that count, and only one that `isArrival` can
 * be `late`. `open` is a clock-in that still awaits its clock-out, and `workedSoFar` counts it up to
 * now. `openBreak` began a break that still lasts, and `deducted` is unpaid break that was not punched.
 * `entered` are managers' own corrections. `hasWorkBegun` once there is a punch, or a shift has started that is not taken by leave.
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
  const rules = hourRulesOn(date, company);
  const verdicts = judgeDuties(duties, standing, now, rules);
  const [open, openBreak] = [openPunchOf(standing, now), openBreakOf(standing, now)];
  const stays = staysOf(standing, open);
  const isLeaveWorked = workedOnLeave(leave, shifts, stays);
  const toWork = shiftsBeside(leave, shifts);
  const deducted = unpunchedBreak(stays, isLeaveWorked ? shifts : toWork, rules);
  const worked = sumOf(stays, ({ minutes }) => minutes) - deducted;
  const doubts = [
    ...new Set(stays.map(({ doubt }) => doubt)),
    isLeaveWorked && 'workedOnLeave',
    standing.some(({ inRange }) => inRange === false) && 'outOfRange',
    standing.some(wasDelayed) && 'delayed',
    standing.some(({ isMocked }) => isMocked) && 'mocked',
    standing.at(-1)?.isBreak && !openBreak && 'endlessBreak',
    standing.length > 0 && !open && verdicts.some((verdict) => verdict.isMissed) && 'missedShift',
  ].filter(Boolean);

  const isMissed = standing.length === 0 && duties.length > 0 && now >= duties.at(-1).endAt;
  // Nobody is held to a shift in the course of which they joined or left.
  const isExcused =
    isMissed &&
    (member.joinedAt > duties[0].startAt || (member.leftAt ?? Infinity) < duties.at(-1).endAt);
  const daysOf = (halves) => (shifts.length > 0 ? halves.length / 2 : 0);

  return {
    date,
    workplace: workplaceOn(date, placedBy(shifts[0], member), company),
    shifts,
    duties,
    absences,
    punches: standing.map((punch) => {
      const verdict = verdicts.find(({ arrival }) => arrival === punch);
      return { ...punch, isArrival: Boolean(verdict), late: verdict?.isLate ?? false };
    }),
    struck,
    entered: onDate(facts.corrections).filter(({ enteredBy }) => enteredBy),
    open,
    openBreak,
    deducted,
    doubts,
    workedSoFar: worked + (open ? minutesBetween(open.at, now) : 0),
    hasWorkBegun: standing.length > 0 || toWork.some(({ startAt }) => startAt <= now),

    scheduled: isExcused ? 0 : sumOf(shifts, (shift) => paidLengthOf(shift, rules)),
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
