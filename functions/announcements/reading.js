// Each reader has documents of their own, so thousands can read and confirm at once.
import { mayManage } from '@muster/domain/announcements/announcement';
import {
  announcementIdSchema,
  confirmSchema,
  findSchema,
} from '@muster/domain/announcements/schemas';
import { isInAudience } from '@muster/domain/directory/audience';
import { toRow } from '@muster/domain/storedTimes';
import { t } from '@muster/domain/words';
import { placementsOf } from '../directory/placements.js';
import { action, denied } from '../platform/callable.js';
import { fetchRow, inTransaction, stored } from '../platform/database.js';
import { announcementsOf, fetchAnnouncement, markRef, readersOf } from './records.js';

export async function fetchMayRead({ caller, company }) {
  const { keys } = await fetchRow(placementsOf(company).doc(caller.id));
  return (announcement) =>
    isInAudience(announcement.audience, keys) || mayManage(announcement, caller);
}

/** With a `version`, the caller also confirms that one: the one on their screen, which may be older by now. */
async function noteReading(call) {
  const {
    input: { version },
    caller,
    company,
  } = call;
  const [announcement, mayRead] = await Promise.all([fetchAnnouncement(call), fetchMayRead(call)]);
  if (!mayRead(announcement) || version > announcement.version)
    throw denied(t('This announcement has ended, or is not for you.'));

  const ref = readersOf(company, announcement).doc(caller.id);
  await inTransaction(async (transaction) => {
    const now = Date.now();
    const {
      readAt = now,
      confirmedAt: earlier = {},
      byLink = {},
    } = (await fetchRow(ref, transaction)) ?? {};
    const confirmedAt = version ? { [version]: now, ...earlier } : earlier;
    const confirmedVersion = Math.max(0, ...Object.keys(confirmedAt));
    if (call.byLink && !earlier[version]) byLink[version] = call.byLink;
    transaction.set(
      ref,
      stored({ readBy: [caller.id], readAt, confirmedAt, confirmedVersion, byLink }),
    );
    transaction.set(
      markRef(company, caller.id, announcement),
      stored({ publishedAt: announcement.publishedAt, confirmedVersion }),
    );
  });
}

export const markRead = action({ schema: announcementIdSchema }, noteReading);

export const confirm = action({ schema: confirmSchema }, noteReading);

/** A query can look in only one list, so a device cannot ask for a term within its audiences. */
export const find = action({ schema: findSchema }, async (call) => {
  const { term, limit } = call.input;
  const mayRead = await fetchMayRead(call);
  const having = announcementsOf(call.company)
    .where('terms', 'array-contains', term)
    .orderBy('publishedAt', 'desc')
    .limit(limit);
  const found = [];
  let docs = [];
  do {
    ({ docs } = await (docs.length > 0 ? having.startAfter(docs.at(-1)) : having).get());
    found.push(...docs.map(toRow).filter(mayRead));
  } while (docs.length === limit && found.length < limit);
  return found.map(({ terms, ...announcement }) => announcement);
});
