import { Refusal } from '@muster/domain/refusal';
import { backoff, SECOND } from '@muster/domain/time';
import { logError, logWarning } from '../../utils/log';
import { isStoredIn } from './pendingRows';

const RETRIES = 5;
const BACKOFF = { first: SECOND / 2, longest: 15 * SECOND };
const SHOWN_AFTER_SENT = 10 * SECOND;

/**
 * Keeps each item on `shelf` until it is stored on the server or discarded. An item is 'sending',
 * 'failed' with a `reason`, or 'sent' and waiting for the server's row to take its place on screen.
 * Tries made while `isConnected()` is false use up no retries.
 */
export function createOutbox({ shelf, deliver, isConnected, onChange }) {
  const items = new Map();
  const busy = new Set();
  const timers = new Map();
  let lastQueuedAt = 0;
  let isClosed = false;

  const inOrder = () => [...items.values()].sort((a, b) => a.queuedAt - b.queuedAt);

  function sync() {
    if (isClosed) return;
    const all = inOrder();
    onChange(all);

    const lanesTaken = new Set();
    for (const item of all) {
      if (item.status !== 'sending' || lanesTaken.has(item.lane)) continue;
      lanesTaken.add(item.lane);
      if (!busy.has(item.id) && !timers.has(item.id)) attempt(item);
    }
  }

  function stopTimer(id) {
    clearTimeout(timers.get(id));
    timers.delete(id);
  }

  function startTimer(id, delay, then) {
    const fire = () => {
      timers.delete(id);
      then?.();
      sync();
    };
    timers.set(id, setTimeout(fire, delay));
  }

  function drop(id) {
    items.delete(id);
    stopTimer(id);
    shelf.remove(id).catch(logError);
  }

  function dropOnceListed(id) {
    startTimer(id, SHOWN_AFTER_SENT, () => (isConnected() ? drop(id) : dropOnceListed(id)));
  }

  function markSent(item) {
    items.set(item.id, { ...item, status: 'sent' });
    shelf.remove(item.id).catch(logError);
    dropOnceListed(item.id);
  }

  function markFailed(item, reason) {
    const failed = { ...item, status: 'failed', reason };
    items.set(item.id, failed);
    shelf.write(item.id, failed).catch(logError);
  }

  function handleFailure(item, error, wasConnected) {
    logWarning(error);
    if (error instanceof Refusal)
      return item.quiet ? drop(item.id) : markFailed(item, error.message);

    const tries = item.tries + 1;
    const retriesUsed = item.retriesUsed + (wasConnected && isConnected() ? 1 : 0);
    if (retriesUsed > RETRIES && !item.quiet) return markFailed(item, 'The server did not answer.');
    items.set(item.id, { ...item, tries, retriesUsed });
    startTimer(item.id, backoff(tries, BACKOFF));
  }

  async function attempt(item) {
    const wasConnected = isConnected();
    const isStillWanted = () => !isClosed && items.has(item.id);

    function onProgress(progress) {
      // This ends the upload, so that what was discarded is never sent.
      if (!isStillWanted()) throw new Refusal('It was cancelled.');
      items.set(item.id, { ...item, progress });
      sync();
    }

    busy.add(item.id);
    try {
      await deliver(item, onProgress);
      if (isStillWanted()) markSent(item);
    } catch (error) {
      if (isStillWanted()) handleFailure(item, error, wasConnected);
    }
    busy.delete(item.id);
    sync();
  }

  /** Shows the item at once, and resolves when it is safe on disk. */
  async function add(description) {
    // Always later than the item before, even if the clock is set back.
    lastQueuedAt = Math.max(Date.now(), lastQueuedAt + 1);
    const fresh = { status: 'sending', reason: null, tries: 0, retriesUsed: 0 };
    const item = { ...description, ...fresh, queuedAt: lastQueuedAt };
    const before = items.get(item.id);

    items.set(item.id, item);
    busy.add(item.id);
    sync();
    try {
      await shelf.write(item.id, item);
      if (item.slot) dropEarlier(item, (other) => other.slot === item.slot && !busy.has(other.id));
    } catch (error) {
      if (before) items.set(item.id, before);
      else items.delete(item.id);
      throw error;
    } finally {
      busy.delete(item.id);
      sync();
    }
  }

  function dropEarlier(item, isOutdated) {
    for (const other of inOrder()) {
      if (other.queuedAt < item.queuedAt && isOutdated(other)) drop(other.id);
    }
  }

  return {
    add,

    /** Takes up what is on disk, also from another tab, and retries without further waiting. */
    async resume() {
      for (const [id, item] of await shelf.readAll()) {
        if (!items.has(id)) items.set(id, item);
        lastQueuedAt = Math.max(lastQueuedAt, item.queuedAt);
      }
      for (const item of items.values()) {
        if (item.status !== 'sending') continue;
        stopTimer(item.id);
        items.set(item.id, { ...item, tries: 0 });
      }
      sync();
    },

    /** Settles the items that the server's rows show as stored, failed ones too: a write can land late. */
    confirm(rows) {
      const landed = inOrder().filter((item) => rows.some((row) => isStoredIn(row, item)));
      for (const item of landed) {
        dropEarlier(item, (other) => other.path === item.path && other.status === 'sent');
        drop(item.id);
      }
      if (landed.length > 0) sync();
    },

    async resend(id) {
      if (items.get(id)?.status === 'failed') await add(items.get(id));
    },

    discard(id) {
      drop(id);
      sync();
    },

    close() {
      isClosed = true;
      [...timers.keys()].forEach(stopTimer);
    },
  };
}
