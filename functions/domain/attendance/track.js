import { LIMITS } from '../limits.js';
import { DAY, MINUTE, SECOND } from '../time.js';
import { distanceBetween } from './geo.js';

const POINT_EVERY = { time: MINUTE, meters: 50 };
const GAP = 10 * MINUTE;

// In metres a second.
const WALKING_PACE = 1.5;
const TOWN_PACE = 8;
const FASTER_THAN_ANY_TRAIN = 150;
const LEAP_ALLOWED_M = 1000;
const SUDDEN = 4;
const LONGEST_HOP = 5 * MINUTE;
const CONFIRMED_WITHIN = 20 * SECOND;

/** A fix is believed or not by up to this many after it. */
const WITNESSES = 3;

export const TRACKS_KEPT_FOR = LIMITS.trackDays * DAY;

const secondsBetween = (a, b) => (b.at - a.at) / SECOND;

const paceOf = (a, b) => distanceBetween(a, b) / Math.abs(secondsBetween(a, b));

/**
 * Two fixes whose circles of accuracy touch may well be the same place. Over hours in one place the
 * error wanders further than that, so it takes twice as much to leave a point that `isStill`.
 */
const areApart = (point, fix) =>
  distanceBetween(point, fix) >
  ((point.accuracyM ?? 0) + (fix.accuracyM ?? 0)) * (point.isStill ? 2 : 1);

const comesBack = (start, away, next) =>
  distanceBetween(start, next) < distanceBetween(start, away) / 2;

/** A stray leaps away far faster than the journey around it, which then goes on from where it was. */
function isStray(fix, before, following) {
  return following.slice(0, WITNESSES).some((next, index) => {
    const onward = following[index + 1];
    const pace = Math.max(WALKING_PACE, paceOf(before, next), onward ? paceOf(next, onward) : 0);
    return comesBack(before, fix, next) && paceOf(before, fix) > SUDDEN * pace;
  });
}

/** Whether the step between the first two fixes is far too fast for the step beside it. */
const startsWithLeap = ([first, next, onward]) =>
  Boolean(onward) && paceOf(first, next) > SUDDEN * Math.max(TOWN_PACE, paceOf(next, onward));

const leapsIn = (fixes, last) =>
  fixes.flatMap((to, index) => {
    const from = fixes[index - 1] ?? last;
    return from && startsWithLeap([from, to, fixes[index + 1]]) ? { from, to } : [];
  });

/** Indoors, a position hops to that of another Wi-Fi or mast, stays there a while, and leaps back. */
function withoutHops(fixes, last) {
  const hops = [];
  let away = null;
  for (const leap of leapsIn(fixes, last)) {
    const isBack =
      away && leap.to.at - away.to.at <= LONGEST_HOP && comesBack(away.from, away.to, leap.to);
    if (isBack) hops.push([away.to.at, leap.to.at]);
    away = isBack ? null : leap;
  }
  return fixes.filter(({ at }) => !hops.some(([start, end]) => start <= at && at < end));
}

function withoutStrays(fixes, last) {
  const believed = [];
  fixes.forEach((fix, index) => {
    const before = believed.at(-1) ?? last;
    const following = fixes.slice(index + 1, index + WITNESSES + 2);
    if (!before || (fix.at > before.at && !isStray(fix, before, following))) believed.push(fix);
  });
  if (!last && startsWithLeap(believed)) believed.shift();
  if (startsWithLeap(believed.slice(-3).reverse())) believed.pop();
  return believed;
}

/** A move is real if the next fix, and any others that come soon, are away from the old place too. */
const hasMoved = (before, [fix, ...following]) =>
  [
    fix,
    ...following.filter(({ at }, index) => index === 0 || at - fix.at <= CONFIRMED_WITHIN),
  ].every((witness) => areApart(before, witness));

/**
 * The points to keep: one every 60 s or 50 m, whichever comes first, after the `last` one kept.
 * Stray fixes are left out, and scatter within the fixes' `accuracyM` stays in one place.
 */
export function sampleTrack(fixes, last = null) {
  const kept = [];
  withoutStrays(withoutHops(fixes, last), last).forEach((fix, index, believed) => {
    const before = kept.at(-1) ?? last;
    if (!before) return kept.push(fix);

    const isTime = fix.at - before.at >= POINT_EVERY.time;
    if (!isTime && distanceBetween(before, fix) < POINT_EVERY.meters) return;
    if (hasMoved(before, believed.slice(index, index + WITNESSES + 1))) kept.push(fix);
    else if (isTime) kept.push({ ...before, at: fix.at, isStill: true });
  });
  return kept;
}

/** While recording: the `points` that no later fix can change, and the fixes that are still `undecided`. */
export function settleTrack(fixes, last) {
  const mayBeHop = leapsIn(fixes, last).find(({ to }) => fixes.at(-2).at - to.at <= LONGEST_HOP);
  const witnessedUntil = fixes.at(-WITNESSES - 2)?.at ?? -Infinity;
  const decidedUntil = Math.min(witnessedUntil, mayBeHop?.from.at ?? Infinity);
  const points = sampleTrack(fixes, last).filter(({ at }) => at <= decidedUntil);
  const since = (points.at(-1) ?? last)?.at ?? -Infinity;
  return { points, undecided: fixes.filter(({ at }) => at > since) };
}

const isBreak = (a, b) =>
  b.at - a.at > GAP ||
  distanceBetween(a, b) > LEAP_ALLOWED_M + FASTER_THAN_ANY_TRAIN * secondsBetween(a, b);

/** A track, split wherever recording paused or the position leapt: nobody knows what way was taken. */
export function segmentsOf(points) {
  const segments = [];
  points.forEach((point, index) => {
    if (index === 0 || isBreak(points[index - 1], point)) segments.push([]);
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
