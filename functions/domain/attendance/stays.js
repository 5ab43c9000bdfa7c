// A stay is the time from a clock-in, its `start`, to the clock-out right after it, its `end`.
import { MINUTE } from '../time.js';
import { longestStayFrom } from './punches.js';

export const minutesBetween = (startAt, endAt) =>
  Math.max(Math.floor(endAt / MINUTE) - Math.floor(startAt / MINUTE), 0);

function doubtAbout({ start, end }, { isFirst, isLast }) {
  if (!start) return isFirst ? 'noClockIn' : 'twoClockOuts';
  if (!end) return isLast ? 'noClockOut' : 'twoClockIns';
  // An approver has seen how long a day gets with a corrected clock-out.
  return end.at - start.at >= longestStayFrom(start) && !end.isCorrection ? 'tooLong' : null;
}

/**
 * Pairs a day's punches, of which `open` may be the last. Each stay has its `minutes` or, if nobody
 * can tell how long it was, none and a `doubt`.
 */
export function staysOf(punches, open) {
  const stays = [];
  for (const punch of punches) {
    const last = stays.at(-1);
    if (punch.kind === 'in') stays.push({ start: punch, end: null });
    else if (last && !last.end) last.end = punch;
    else stays.push({ start: null, end: punch });
  }

  return stays.map((stay, index) => {
    const { start, end } = stay;
    if (open && start === open) return { start, end, doubt: null, minutes: 0 };
    const doubt = doubtAbout(stay, { isFirst: index === 0, isLast: index === stays.length - 1 });
    return { start, end, doubt, minutes: doubt ? 0 : minutesBetween(start.at, end.at) };
  });
}
