import { newClientId, outboxItem } from './items';

/** An outbox item that calls an action about one record. `change` shows on that record until then. */
export function callItem(name, path, ids, change, item) {
  const id = newClientId();
  return outboxItem({
    id,
    path,
    fields: change,
    call: { name, input: { ...change, ...ids, writeId: id } },
    ...item,
  });
}

/** Creates a record through an action, from its `origin` and `content`, or stores an `edit` of it. */
export function savedItem(name, path, ids, origin, { content, edit, companyId, memberId }) {
  const { mediaUrls = [] } = edit?.changes ?? content;
  const urls = mediaUrls.filter((url) => !edit?.seen.mediaUrls?.includes(url));
  const media = { companyId, memberId, urls };
  if (edit) return callItem(name, path, ids, edit.changes, { media, merge: true, seen: edit.seen });
  return callItem(name, path, ids, content, {
    media,
    fields: { ...origin, ...content },
  });
}
