// The recorder works on disk alone, as it also runs with no screen. It keeps the `recording` under way,
// and the writes that are `waiting` to enter the outbox.
import { WORST_ACCURACY_M } from '@muster/domain/attendance/geo';
import { LONGEST_SHIFT } from '@muster/domain/attendance/punches';
import {
  sampleTrack,
  settleTrack,
  trackDistance,
  TRACKS_KEPT_FOR,
} from '@muster/domain/attendance/track';
import { MINUTE } from '@muster/domain/time';
import pLimit from 'p-limit';
import { logError } from '../../utils/log';
import { newClientId } from '../outbox/items';
import { deviceShelf, memberShelf } from '../storage/shelf';
import { watchClockOut } from './attendance';
import { startFixes, stopFixes } from './fixes';

// A device may never be heard from again, so the stored route keeps near its points.
const SAVE_ROUTE_AFTER = { time: 5 * MINUTE, growth: 1.1 };

const watchers = new Set();
const oneAtATime = pLimit(1);
let stopAwaitingClockOut = null;

const advancedBy = (points, recording) => ({
  ...recording,
  last: points.at(-1) ?? recording.last,
  distanceM: recording.distanceM + trackDistance([recording.last, ...points].filter(Boolean)),
});

/** A recording as it is shown: with its `newest` points, which later fixes may still disprove. */
function asShown(recording) {
  const newest = sampleTrack(recording.undecided, recording.last);
  return { ...advancedBy(newest, recording), newest };
}

async function readTrack(shelf) {
  const { recording = null, ...waiting } = Object.fromEntries(await shelf.readAll());
  return {
    recording: recording && asShown(recording),
    waiting: Object.keys(waiting)
      .sort()
      .map((key) => ({ key, ...waiting[key] })),
  };
}

/** Runs `step(shelf, recording, identity)` after all earlier steps. One that changed nothing returns false. */
function inTurn(step) {
  async function run() {
    const identity = await deviceShelf.read('identity');
    const shelf = memberShelf(identity?.memberId, 'track');
    const hasChanged = (await step(shelf, await shelf.read('recording'), identity)) !== false;
    if (!hasChanged || watchers.size === 0) return;
    const track = await readTrack(shelf);
    watchers.forEach((watcher) => watcher(track));
  }
  return oneAtATime(run);
}

function saveRoute(shelf, { sessionId, startedAt, distanceM }, endedAt) {
  const fields = { startedAt, endedAt, distanceM, expiresAt: startedAt + TRACKS_KEPT_FOR };
  return shelf.write(`${endedAt}-route`, { collection: 'routes', id: sessionId, fields });
}

async function savePoints(shelf, { sessionId }, points) {
  for (const { at, lat, lng } of points) {
    await shelf.write(`${at}-point`, {
      collection: 'trackPoints',
      id: `${sessionId}_${at}`,
      fields: { at, lat, lng, sessionId, expiresAt: at + TRACKS_KEPT_FOR },
    });
  }
}

/** Stops listening, and leaves the recording on disk. */
export async function suspendTracking() {
  stopAwaitingClockOut?.();
  stopAwaitingClockOut = null;
  await stopFixes();
}

/** Nothing from after `until` leaves the device. What has left already, the server takes back. */
async function finish(shelf, recording, until = Infinity) {
  await suspendTracking();
  if (!recording) return;
  const { sessionId, startedAt, undecided, last } = recording;
  const points = sampleTrack(undecided, last).filter(({ at }) => at <= until);
  const finished = advancedBy(points, recording);
  const stoppedAt = Math.min(Date.now(), until, startedAt + LONGEST_SHIFT);
  const endedAt = Math.max(stoppedAt, finished.last?.at ?? 0);

  await savePoints(shelf, recording, points);
  for (const { key, fields } of (await readTrack(shelf)).waiting) {
    if (fields.at > until) await shelf.remove(key);
  }
  await saveRoute(shelf, finished, endedAt);
  await shelf.write(`${endedAt}-route-end`, {
    collection: 'routes',
    id: sessionId,
    fields: {},
    merge: true,
    call: { name: 'attendance.endRoute', input: { sessionId } },
  });
  await shelf.remove('recording');
}

export const stopTracking = () => inTurn((shelf, recording) => finish(shelf, recording));

/** Clock Out ends a track, on whatever device it is pressed. */
function awaitClockOut({ sessionId, startedAt }, identity) {
  const stopAt = (at) =>
    inTurn(
      (shelf, recording) => recording?.sessionId === sessionId && finish(shelf, recording, at),
    );
  stopAwaitingClockOut ??= watchClockOut({ ...identity, after: startedAt }, (at) =>
    stopAt(at).catch(logError),
  );
}

const isOver = (recording) => !recording || Date.now() - recording.startedAt >= LONGEST_SHIFT;

const isRouteDue = ({ last, distanceM, savedAt, savedM }) =>
  last.at - savedAt >= SAVE_ROUTE_AFTER.time || distanceM > savedM * SAVE_ROUTE_AFTER.growth;

export const recordFixes = (fixes) =>
  inTurn(async (shelf, recording, identity) => {
    if (isOver(recording)) return finish(shelf, recording);
    awaitClockOut(recording, identity);

    const usable = fixes.filter(
      ({ at, accuracyM }) => at >= recording.startedAt && accuracyM <= WORST_ACCURACY_M,
    );
    if (usable.length === 0) return false;

    const { points, undecided } = settleTrack([...recording.undecided, ...usable], recording.last);
    const advanced = { ...advancedBy(points, recording), undecided };
    await savePoints(shelf, recording, points);
    if (points.length > 0 && isRouteDue(advanced)) {
      await saveRoute(shelf, advanced, advanced.last.at);
      Object.assign(advanced, { savedAt: advanced.last.at, savedM: advanced.distanceM });
    }
    await shelf.write('recording', advanced);
  }).catch(logError);

async function listen(recording, identity) {
  await startFixes(recordFixes);
  awaitClockOut(recording, identity);
}

const newRecording = () => ({
  sessionId: newClientId(),
  startedAt: Date.now(),
  savedAt: 0,
  savedM: 0,
  last: null,
  undecided: [],
  distanceM: 0,
});

export const startTracking = () =>
  inTurn(async (shelf, underWay, identity) => {
    const recording = underWay ?? newRecording();
    await listen(recording, identity);
    await shelf.write('recording', recording);
  });

/** After a restart: goes on with a recording, or ends one that has run too long. */
export const resumeTracking = () =>
  inTurn(
    (shelf, recording, identity) =>
      recording && (isOver(recording) ? finish(shelf, recording) : listen(recording, identity)),
  );

/** Reports `{ recording, waiting }` now and after each change. */
export function watchTrack(watcher) {
  watchers.add(watcher);
  inTurn(() => true).catch(logError);
  return () => watchers.delete(watcher);
}

/** Passes the oldest waiting writes to `take`, and lets go of each once it is taken. */
export const handOverWaiting = (most, take) =>
  inTurn(async (shelf) => {
    for (const { key, ...write } of (await readTrack(shelf)).waiting.slice(0, most)) {
      await take(write);
      await shelf.remove(key);
    }
  });
