// The recorder works on disk alone, as it also runs with no screen. It keeps the `recording` under way,
// and the documents that are `waiting` to enter the outbox.
import { WORST_ACCURACY_M } from '@muster/domain/attendance/geo';
import { LONGEST_SHIFT } from '@muster/domain/attendance/punches';
import { sampleTrack, trackDistance, TRACKS_KEPT_FOR } from '@muster/domain/attendance/track';
import { MINUTE } from '@muster/domain/time';
import { logError } from '../../utils/log';
import { newClientId } from '../outbox/items';
import { deviceShelf, memberShelf } from '../storage/shelf';
import { startFixes, stopFixes } from './fixes';

const SAVE_ROUTE_EVERY = 5 * MINUTE;

const watchers = new Set();
let turn = Promise.resolve();

async function readTrack(shelf) {
  const { recording = null, ...waiting } = Object.fromEntries(await shelf.readAll());
  return {
    recording,
    waiting: Object.keys(waiting)
      .sort()
      .map((key) => ({ key, ...waiting[key] })),
  };
}

/** Runs `step(shelf, recording)` after all earlier steps. One that changed nothing returns false. */
function inTurn(step) {
  async function run() {
    const identity = await deviceShelf.read('identity');
    const shelf = memberShelf(identity?.memberId, 'track');
    const hasChanged = (await step(shelf, await shelf.read('recording'))) !== false;
    if (!hasChanged || watchers.size === 0) return;
    const track = await readTrack(shelf);
    watchers.forEach((watcher) => watcher(track));
  }
  turn = turn.then(run, run);
  return turn;
}

function saveRoute(shelf, { sessionId, startedAt, distanceM }, endedAt) {
  const fields = { startedAt, endedAt, distanceM, expiresAt: startedAt + TRACKS_KEPT_FOR };
  return shelf.write(`${endedAt}-route`, { collection: 'routes', id: sessionId, fields });
}

function savePoint(shelf, { sessionId }, point) {
  const fields = { ...point, sessionId, expiresAt: point.at + TRACKS_KEPT_FOR };
  return shelf.write(`${point.at}-point`, {
    collection: 'trackPoints',
    id: `${sessionId}_${point.at}`,
    fields,
  });
}

async function finish(shelf, recording) {
  await stopFixes();
  if (!recording) return;
  await shelf.remove('recording');
  await saveRoute(shelf, recording, Math.min(Date.now(), recording.startedAt + LONGEST_SHIFT));
}

const isOver = (recording) => !recording || Date.now() - recording.startedAt >= LONGEST_SHIFT;

export const recordFixes = (fixes) =>
  inTurn(async (shelf, recording) => {
    if (isOver(recording)) return finish(shelf, recording);

    const usable = fixes.filter(
      ({ at, accuracyM }) => at >= recording.startedAt && accuracyM <= WORST_ACCURACY_M,
    );
    const points = sampleTrack(usable, recording.last).map(({ at, lat, lng }) => ({
      at,
      lat,
      lng,
    }));
    if (points.length === 0) return false;

    const last = points.at(-1);
    const distanceM =
      recording.distanceM + trackDistance([recording.last, ...points].filter(Boolean));
    const isRouteDue = last.at - recording.savedAt >= SAVE_ROUTE_EVERY;
    const advanced = {
      ...recording,
      last,
      distanceM,
      savedAt: isRouteDue ? last.at : recording.savedAt,
    };
    for (const point of points) await savePoint(shelf, recording, point);
    if (isRouteDue) await saveRoute(shelf, advanced, last.at);
    await shelf.write('recording', advanced);
  }).catch(logError);

export const startTracking = () =>
  inTurn(async (shelf, recording) => {
    const fresh = {
      sessionId: newClientId(),
      startedAt: Date.now(),
      savedAt: 0,
      last: null,
      distanceM: 0,
    };
    await startFixes(recordFixes);
    await shelf.write('recording', recording ?? fresh);
  });

export const stopTracking = () => inTurn(finish);

/** After a restart: goes on with a recording, or ends one that has run too long. */
export const resumeTracking = () =>
  inTurn(
    (shelf, recording) =>
      recording && (isOver(recording) ? finish(shelf, recording) : startFixes(recordFixes)),
  );

/** Reports `{ recording, waiting }` now and after each change. */
export function watchTrack(watcher) {
  watchers.add(watcher);
  inTurn(() => true).catch(logError);
  return () => watchers.delete(watcher);
}

/** Passes the oldest waiting documents to `take`, and lets go of each once it is taken. */
export const handOverWaiting = (most, take) =>
  inTurn(async (shelf) => {
    for (const { key, ...write } of (await readTrack(shelf)).waiting.slice(0, most)) {
      await take(write);
      await shelf.remove(key);
    }
  });
