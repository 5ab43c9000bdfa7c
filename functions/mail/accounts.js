import { randomUUID } from 'node:crypto';
import { fetchRow, inTransaction, stored } from '../platform/database.js';
import { fetchItems, storeItems } from './items.js';
import { remindOfNew, settleStop, withdrawReminders } from './notices.js';
import { seal, secretRefOf } from './secrets.js';

export const mailAccountRef = (company, memberId) =>
  company.collection('mailAccounts').doc(memberId);

export const syncedAt = (time) => ({
  syncState: 'ok',
  problem: null,
  lastSyncAt: time,
  lastTryAt: time,
});

/**
 * Saves a login only once it has worked. What a new mailbox already holds is listed, and not pushed.
 * A mended login goes on from the last sync.
 */
export async function linkMailboxOf(company, member, { imapHost, address, login = '', password }) {
  const account = { memberId: member.id, imapHost, address, login, secretRef: randomUUID() };
  const startedAt = Date.now();
  const items = await fetchItems(company, member, account, password);

  const ref = mailAccountRef(company, member.id);
  const isSameMailbox = (other) => other?.address.toLowerCase() === address.toLowerCase();
  const replaced = await inTransaction(async (transaction) => {
    const before = await fetchRow(ref, transaction);
    if (before) transaction.delete(secretRefOf(before));
    transaction.create(secretRefOf(account), { companyId: company.id, ...seal(password, account) });
    if (isSameMailbox(before)) remindOfNew(transaction, company, before, items);
    const listed = storeItems(transaction, ref, items, before?.listed);
    const { dismissedIds = [] } = isSameMailbox(before) ? before : {};
    transaction.set(ref, stored({ ...account, ...syncedAt(startedAt), listed, dismissedIds }));
    return before;
  });
  await (isSameMailbox(replaced)
    ? settleStop(company, replaced)
    : withdrawReminders(company, member.id));
}

export async function unlinkMailboxOf(company, memberId) {
  await inTransaction(async (transaction) => {
    const ref = mailAccountRef(company, memberId);
    const account = await fetchRow(ref, transaction);
    if (!account) return;
    storeItems(transaction, ref, [], account.listed);
    transaction.delete(secretRefOf(account)).delete(ref);
  });
  await withdrawReminders(company, memberId);
}
