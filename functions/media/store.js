import { describeMedia } from '@muster/domain/media/reference';
import { Refusal } from '@muster/domain/refusal';
import { t } from '@muster/domain/words';
import { database, fetchRow, fetchRows, fetchRowsById } from '../platform/database.js';

/**
 * Resolves to `{ bytes, mimeType }`. Anyone can write any URL into a document of their own, so the
 * item must really have been uploaded for `parentRef`.
 */
export async function fetchMedia(company, url, parentRef) {
  const { id, size, mimeType } = describeMedia(url);
  const ref = company.collection('media').doc(id);
  const header = await fetchRow(ref);
  const belongs = header?.url === url && `${company.path}/${header.parent}` === parentRef.path;
  const chunks = belongs ? await fetchRows(ref.collection('chunks')) : [];

  const bytes = Buffer.concat(chunks.sort((a, b) => a.id - b.id).map((chunk) => chunk.bytes));
  if (bytes.length !== size)
    throw new Refusal(t('That attachment is no longer available.'), { code: 'not-found' });
  return { bytes, mimeType };
}

/** Reads, and resolves to a function that gives the items of the document `from` to another. */
export async function prepareMediaMove(transaction, company, urls, from) {
  const media = company.collection('media');
  const placeOf = (ref) => ref.path.replace(`${company.path}/`, '');
  const ids = urls.map((url) => describeMedia(url).id);
  const headers = await fetchRowsById(media, ids, transaction);
  const own = headers.filter((header) => header?.parent === placeOf(from));
  return (to) =>
    own.forEach(({ id }) => transaction.update(media.doc(id), { parent: placeOf(to) }));
}

const holds = (value, url) =>
  value === url ||
  (value instanceof Object && Object.values(value).some((part) => holds(part, url)));

/** Deletes an item unless its parent names it, at any depth. Resolves to the parent's reference if it does. */
export async function dropMediaUnlessUsed(company, url) {
  const ref = company.collection('media').doc(describeMedia(url).id);
  const header = await fetchRow(ref);
  if (!header) return null;

  const parentRef = database().doc(`${company.path}/${header.parent}`);
  if (holds(await fetchRow(parentRef), header.url)) return parentRef;

  // The header goes last: while it stands, nobody else can claim the id and with it the chunks.
  await database().recursiveDelete(ref.collection('chunks'));
  await ref.delete();
  return null;
}
