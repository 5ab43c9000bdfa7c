import { seenAfter } from '@muster/domain/edits';
import { isFormatRefusal } from '@muster/domain/format';
import { Refusal } from '@muster/domain/refusal';
import { backoff, SECOND } from '@muster/domain/time';
import { t } from '@muster/domain/words';
import { logError, logWarning } from '../../utils/log';
import { isStoredIn } from './pendingRows';

const RETRIES = 5;
const BACKOFF = { first: SECOND / 2, longest: 15 * SECOND };
const SHOWN_AFTER_SENT = 10 * SECOND;
// Items are queued a millisecond apart. So this tells a rewritten one from its old self, in the same place.
const NUDGE = 0.001;

const madeAt = ({ firstQueuedAt, queuedAt }) => firstQueuedAt ?? queuedAt;

const overwrites = (item, other) =>
  madeAt(other) < madeAt(item) &&
  other.path === item.path &&
  other.call?.name === item.call?.name &&
  Object.keys(other.fields).every((name) => name in item.fields);

/**
 * Keeps each item on `shelf` until it is stored on the server or discarded. An item is 'sending',
 * 'failed' with a `reason`, or 'sent' and waiting for the server's row to take its place on screen,
 * which cannot come while `areListsBehind()`. Tries made while `isConnected()` is false use up no retries.
 * Nothing is given up unless `isSameFormat()` resolves to true: it waits for the update instead.
 */
export function createOutbox({
  shelf,
  deliver,
  isConnected,
  isSameFormat,
  areListsBehind,
  onChange,
}) {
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
      if (!busy.has(item.id) && !busy.has(item.amends) && !timers.has(item.id)) attempt(item);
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

  function forget(id) {
    items.delete(id);
    stopTimer(id);
  }

  function drop(id) {
    forget(id);
    shelf.remove(id).catch(logError);
  }

  function dropOnceListed(id) {
    const mayBeListed = () => isConnected() && !areListsBehind();
    startTimer(id, SHOWN_AFTER_SENT, () => (mayBeListed() ? drop(id) : dropOnceListed(id)));
  }

  // Resending a failed change would undo the stored one that came after it.
  const dropOverwritten = (item) =>
    dropEarlier(item, (other) => other.status === 'failed' && overwrites(item, other));

  /** Tabs share the shelf, so it has the last word: another may have sent, discarded or resent an item. */
  function followShelf(id, saved) {
    const known = items.get(id);
    if (known?.status === 'sent') return;
    if (!saved) forget(id);
    else if (saved.queuedAt !== known?.queuedAt || saved.status === 'failed') items.set(id, saved);
    lastQueuedAt = Math.max(lastQueuedAt, saved?.queuedAt ?? 0);
  }

  function markSent(item) {
    items.set(item.id, { ...item, status: 'sent' });
    shelf.remove(item.id).catch(logError);
    dropOverwritten(item);
    dropOnceListed(item.id);
  }

  function markFailed(item, reason) {
    const failed = { ...item, status: 'failed', reason };
    items.set(item.id, failed);
    shelf.write(item.id, failed).catch(logError);
  }

  // The rules give no reason, so an app that is too old hears the same "no" as a wrong write.
  const isFinal = async (error) =>
    error instanceof Refusal && (await isSameFormat().catch(logWarning)) && !isFormatRefusal(error);

  function handleFailure(item, error, { isRefused, wasConnected }) {
    logWarning(error);
    if (isRefused && item.quiet) return drop(item.id);
    if (isRefused) return markFailed({ ...item, seen: seenAfter(error, item.seen) }, error.message);

    const tries = item.tries + 1;
    const wasUnanswered = wasConnected && isConnected() && !(error instanceof Refusal);
    const retriesUsed = item.retriesUsed + (wasUnanswered ? 1 : 0);
    if (retriesUsed > RETRIES && !item.quiet)
      return markFailed(item, error.summary ?? t('This device could not send it.'));
    items.set(item.id, { ...item, tries, retriesUsed });
    startTimer(item.id, backoff(tries, BACKOFF));
  }

  async function attempt(item) {
    const { id, queuedAt } = item;
    const wasConnected = isConnected();
    const isKept = () => !isClosed && items.get(id)?.queuedAt === queuedAt;
    const isWanted = () => isKept() && items.get(id).status === 'sending';

    // This ends the delivery, so that what was discarded is never sent.
    function stopUnlessWanted() {
      if (!isWanted()) throw new Refusal(t('It was cancelled.'));
    }

    async function consultShelf() {
      const saved = await shelf.read(id);
      if (isKept()) followShelf(id, saved);
    }
    const checkWanted = () => consultShelf().then(stopUnlessWanted);

    function onProgress(progress) {
      stopUnlessWanted();
      items.set(id, { ...item, progress });
      sync();
    }

    busy.add(id);
    try {
      await checkWanted();
      await deliver(item, onProgress, checkWanted);
      if (isKept()) markSent(item);
    } catch (error) {
      const isRefused = isWanted() && (await isFinal(error));
      await consultShelf().catch(logError);
      if (isWanted()) handleFailure(item, error, { isRefused, wasConnected });
    }
    busy.delete(id);
    sync();
  }

  /** Shows the item at once, and resolves when it is safe on disk. */
  async function add(description) {
    if (isClosed) throw new Refusal(t('You are signed out.'));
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

  /**
   * Adds a `change` to the document that the item `id` creates. If that is still unsent, it is rewritten
   * instead or, where the change `cancels` it, dropped. The change then follows just in case.
   */
  async function amend(id, { cancels, ...change }) {
    const isUnsent = () => items.has(id) && items.get(id).status !== 'sent';
    if (!isUnsent()) return add(change);

    const inCase = { amends: id, lane: items.get(id).lane, slot: `amends/${id}`, quiet: true };
    await add({ ...change, ...inCase, seen: change.seen && {} });
    if (isUnsent() && cancels) drop(id);
    else if (isUnsent()) {
      const { fields, queuedAt, ...item } = items.get(id);
      const rewritten = { fields: { ...fields, ...change.fields }, queuedAt: queuedAt + NUDGE };
      await shelf.write(id, { ...item, ...rewritten });
      followShelf(id, await shelf.read(id));
    }
    sync();
  }

  return {
    add,
    amend,

    /** Takes up what is on disk, also from another tab, and retries without further waiting. */
    async resume() {
      const atRest = new Map([...items].filter(([id]) => !busy.has(id)));
      const saved = new Map(await shelf.readAll());
      for (const id of new Set([...atRest.keys(), ...saved.keys()])) {
        // What changed here during the read is newer than what was read.
        if (items.get(id) === atRest.get(id) && !busy.has(id)) followShelf(id, saved.get(id));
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
        dropOverwritten(item);
        drop(item.id);
      }
      if (landed.length > 0) sync();
    },

    async resend(id) {
      const item = items.get(id);
      if (item?.status === 'failed') await add({ ...item, firstQueuedAt: madeAt(item) });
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
