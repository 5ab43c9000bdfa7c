import { Refusal } from '@muster/domain/refusal';
import { t } from '@muster/domain/words';
import { logWarning } from '../../utils/log';
import { createCache } from './cache';
import { memberShelf } from './shelf';

export function refuseAsFull(error) {
  logWarning(error);
  throw new Refusal(t('This device is out of storage. Free some space, then try again.'));
}

/** A member's three kinds of storage. What they wrote themselves outranks the cache. */
export function openMemberStorage(memberId) {
  const cache = createCache(memberId);

  function preciousShelf(name) {
    const shelf = memberShelf(memberId, name);
    const newestWrites = new Map();

    function write(key, value) {
      const isNewest = () => newestWrites.get(key) === writing;
      // The second try must not undo a write or a removal that came meanwhile.
      const writing = shelf
        .write(key, value)
        .catch(() => cache.giveWay().then(() => isNewest() && shelf.write(key, value)))
        .catch(refuseAsFull)
        .finally(() => isNewest() && newestWrites.delete(key));
      newestWrites.set(key, writing);
      return writing;
    }

    function remove(key) {
      newestWrites.delete(key);
      return shelf.remove(key);
    }
    return { ...shelf, write, remove };
  }

  return { cache, outboxShelf: preciousShelf('outbox'), draftShelf: preciousShelf('drafts') };
}
