import { LIMITS } from '../limits.js';
import { DAY, MINUTE } from '../time.js';
import { distanceBetween } from './geo.js';

const POINT_EVERY = { time: MINUTE, meters: 50 };
const GAP = 10 * MINUTE;

export const TRACKS_KEPT_FOR = LIMITS.trackDays * DAY;

/** The fixes to keep: one every 60 s or 50 m, whichever comes first, after the `last` one kept. */
export function sampleTrack(fixes, last = null) {
  const kept = [];
  for (const fix of fixes) {
    const before = kept.at(-1) ?? last;
    const isDue =
      !before ||
      fix.at - before.at >= POINT_EVERY.time ||
      (fix.at > before.at && distanceBetween(before, fix) >= POINT_EVERY.meters);
    if (isDue) kept.push(fix);
  }
  return kept;
}

/** A track, split wherever recording paused: nobody knows what way was taken then. */
export function segmentsOf(points) {
  const segments = [];
  points.forEach((point, index) => {
    if (index === 0 || point.at - points[index - 1].at > GAP) segments.push([]);
    segments.at(-1).push(point);
  });
  return segments;
}

export const trackDistance = (points) =>
  segmentsOf(points)
    .flatMap((segment) =>
      segment.slice(1).map((point, index) => distanceBetween(segment[index], point)),
    )
    .reduce((sum, meters) => sum + meters, 0);
