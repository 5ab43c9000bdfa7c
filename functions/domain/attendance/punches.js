import { isWorkingDay } from '../calendar.js';
import { HOUR, MINUTE } from '../time.js';
import { distanceBetween } from './geo.js';
import { shiftAt, shiftOn } from './shifts.js';
import { officeOf } from './workplaces.js';

/** After this, a clock-in with no clock-out was forgotten, and a track is stopped. */
export const LONGEST_SHIFT = 16 * HOUR;

/** Lateness counts in whole minutes: 09:00:59 is still 09:00. */
export const isLateFor = (startAt, at) => at >= startAt + MINUTE;

export function isInRange(position, workplace) {
  const office = officeOf(workplace);
  return office === null || distanceBetween(position, office) <= office.radiusM;
}

/** The verdict on a shift's first punch of its kind. */
export function judgePunch(punch, workplace) {
  const { date, startAt } = shiftAt(punch, workplace);
  const late = punch.kind === 'in' && isWorkingDay(date, workplace) && isLateFor(startAt, punch.at);
  return { shiftDate: date, inRange: isInRange(punch, workplace), late };
}

/** The clock-in that is still open at a time, among one member's punches in order. */
export function openPunchAt(at, punches) {
  const last = punches.findLast((punch) => punch.at <= at);
  return last?.kind === 'in' && at - last.at < LONGEST_SHIFT ? last : null;
}

export const isDoubleTap = ({ kind, at }, punches) => {
  const last = punches.findLast((punch) => punch.at < at + MINUTE);
  return last?.kind === kind && at - last.at < MINUTE;
};

/** A punch as it is recorded, given the member's others. It keeps its shift's hours, which may change later. */
export function recordPunch(punch, others, workplace) {
  const verdict = judgePunch(punch, workplace);
  const shiftDate =
    (punch.kind === 'out' && openPunchAt(punch.at, others)?.shiftDate) || verdict.shiftDate;
  const isFirst = !others.some(
    (other) => other.kind === 'in' && other.shiftDate === shiftDate && other.at < punch.at,
  );
  return {
    ...punch,
    ...verdict,
    shiftDate,
    late: verdict.late && isFirst,
    shift: shiftOn(shiftDate, workplace),
  };
}

/** True for a punch that was made offline, or by a slow clock: only the device vouches for its time. */
export const wasDelayed = ({ at, receivedAt }) => receivedAt - at > MINUTE;

/** The shift that a member is in or nearest to. A device's clock may be a little behind the server's. */
export const currentShiftDate = (now, punches, workplace) =>
  openPunchAt(now + MINUTE, punches)?.shiftDate ?? shiftAt({ at: now }, workplace).date;
