// Reading one member for a push takes four documents. So a larger chat keeps what it read of them all,
// and each message reads again only those who have changed since.
import { chunk, indexById } from '@muster/domain/lists';
import { DAY, MINUTE } from '@muster/domain/time';
import { fetchBelowMembers, onlyActive } from '../notifications/memberRows.js';
import { fetchChangedIds, fetchRecipients } from '../notifications/recipients.js';
import { fetchRows, inBatch, stored } from '../platform/database.js';
import { logFailure } from '../platform/log.js';
import { chatRef } from './store.js';

const MOST_READ_AFRESH = 10;
const MEMBERS_PER_PAGE = 200;
// A change is stored a moment after the time that it bears, and by another clock.
const OVERLAP = MINUTE;
const KEPT_FOR = 30 * DAY;

async function fetchAfresh(company, conversationId, memberIds) {
  const [recipients, activeIds, states] = await Promise.all([
    fetchRecipients(company, memberIds),
    onlyActive(company, memberIds).then((ids) => new Set(ids)),
    fetchBelowMembers(company, memberIds, `chatStates/${conversationId}`),
  ]);
  return recipients.map((recipient, index) =>
    activeIds.has(recipient.id)
      ? { ...recipient, active: true, muted: states[index]?.muted === true }
      : { id: recipient.id, active: false },
  );
}

/** Each page says when it was true, so runs that overwrite each other's do no harm. */
const savePages = (collection, oldPages, rows, now) =>
  inBatch((batch) => {
    const pages = chunk(rows, MEMBERS_PER_PAGE);
    const times = stored({ checkedAt: now - OVERLAP, expiresAt: now + KEPT_FOR });
    pages.forEach((page, index) =>
      batch.set(collection.doc(String(index)), { ...times, json: JSON.stringify(page) }),
    );
    for (const { id } of oldPages) if (Number(id) >= pages.length) batch.delete(collection.doc(id));
  });

async function fetchKept(company, { id: conversationId, memberIds }, now) {
  const collection = chatRef(company, conversationId).collection('pushList');
  const pages = await fetchRows(collection);
  const checkedAt = Math.min(...pages.map((page) => page.checkedAt));
  const changedIds =
    pages.length > 0 ? await fetchChangedIds(company, checkedAt, memberIds.length) : null;
  const kept = indexById(changedIds ? pages.flatMap(({ json }) => JSON.parse(json)) : []);

  const staleIds = memberIds.filter((id) => !kept.has(id) || changedIds.has(id));
  for (const row of await fetchAfresh(company, conversationId, staleIds)) kept.set(row.id, row);
  const rows = memberIds.map((id) => kept.get(id));
  if (staleIds.length > 0 || changedIds.size > 0 || kept.size > rows.length) {
    await savePages(collection, pages, rows, now).catch((error) =>
      logFailure('A push list was not saved', { error, companyId: company.id, conversationId }),
    );
  }
  return rows;
}

/** Those of these members of a chat who are active, as recipients that also say if they `muted` it. */
export async function fetchPushList(company, conversation, memberIds, now) {
  const wanted = new Set(memberIds);
  const rows =
    memberIds.length > MOST_READ_AFRESH
      ? await fetchKept(company, conversation, now)
      : await fetchAfresh(company, conversation.id, memberIds);
  return rows.filter(({ id, active }) => active && wanted.has(id));
}
