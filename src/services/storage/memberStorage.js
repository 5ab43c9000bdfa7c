import { Refusal } from '@muster/domain/refusal';
import { logWarning } from '../../utils/log';
import { createCache } from './cache';
import { memberShelf } from './shelf';

export function refuseAsFull(error) {
  logWarning(error);
  throw new Refusal('This device is out of storage. Free some space, then try again.');
}

/** A member's three kinds of storage. What they wrote themselves outranks the cache. */
export function openMemberStorage(memberId) {
  const cache = createCache(memberShelf(memberId, 'cache'));

  function preciousShelf(name) {
    const shelf = memberShelf(memberId, name);
    const write = (key, value) =>
      shelf
        .write(key, value)
        .catch(() => cache.clear().then(() => shelf.write(key, value)))
        .catch(refuseAsFull);
    return { ...shelf, write };
  }

  return { cache, outboxShelf: preciousShelf('outbox'), draftShelf: preciousShelf('drafts') };
}
