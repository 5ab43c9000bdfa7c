import { HOUR, MINUTE } from '../time.js';
import { distanceBetween } from './geo.js';
import { officeOf } from '../directory/workplaces.js';

/** After this, a clock-in with no clock-out was forgotten, and a track is stopped. */
export const LONGEST_SHIFT = 16 * HOUR;

const OVERRUN = 4 * HOUR;
const LONGEST_BREAK = 3 * HOUR;

/** No clock-in stays open longer, even in a shift around the clock as the clocks go back. */
export const LONGEST_STAY = 25 * HOUR + OVERRUN;

/** How long a clock-in stays open. It is more than usual only for a shift that is itself very long. */
export const longestStayFrom = ({ shift }) =>
  Math.max(LONGEST_SHIFT, shift.endAt - shift.startAt + OVERRUN);

/** Lateness counts in whole minutes: 09:00:59 is still 09:00. */
export const isLateFor = (startAt, at) => at >= startAt + MINUTE;

export function isInRange(position, workplace) {
  const office = officeOf(workplace);
  return office === null || distanceBetween(position, office) <= office.radiusM;
}

/** The last of one member's punches in order, if it is a clock-in that is still open at `now`. */
export function openPunchOf(punches, now) {
  const last = punches.at(-1);
  return last?.kind === 'in' && now - last.at < longestStayFrom(last) ? last : null;
}

/** A break begins with a clock-out that `isBreak`, and ends with the next clock-in. */
export function openBreakOf(punches, now) {
  const last = punches.at(-1);
  return last?.isBreak && now - last.at < LONGEST_BREAK ? last : null;
}

export const endsWork = ({ kind, isBreak }) => kind === 'out' && !isBreak;

export const inOrder = (punches) => [...punches].sort((a, b) => a.at - b.at);

export const isDoubleTap = ({ kind, at }, punches) => {
  const last = inOrder(punches).findLast((punch) => punch.at < at + MINUTE);
  return last?.kind === kind && at - last.at < MINUTE;
};

/** True for a punch that was made offline, or by a slow clock: only the device vouches for its time. */
export const wasDelayed = ({ at, receivedAt }) => receivedAt - at > MINUTE;
