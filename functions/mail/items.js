import { indexById } from '@muster/domain/lists';
import { judgeMail } from '@muster/domain/mail/items';
import { excerpt } from '@muster/domain/text';
import { fetchMember } from '../directory/members.js';
import { stored } from '../platform/database.js';
import { digest } from '../platform/digest.js';
import { fetchRecentMail } from './imap.js';

// A line of a header may have 998 characters.
const LONGEST_SUBJECT = 1000;

function toItem({ uid, envelope, flags, internalDate }, managerEmail) {
  const { name, address = '' } = envelope.from?.[0] ?? {};
  const subject = excerpt(envelope.subject ?? '', LONGEST_SUBJECT);
  const isFlaggedOnServer = flags.has('\\Flagged');
  return {
    // Not the UID: a server may renumber a mailbox, and its mail must not then count as new.
    id: digest(envelope.messageId || internalDate, address, excerpt(subject, 200)),
    messageUid: String(uid),
    from: excerpt(address, 320),
    fromName: excerpt(name ?? '', 120),
    subject,
    isSeen: flags.has('\\Seen'),
    receivedAt: internalDate.getTime(),
    ...judgeMail({ isFlaggedOnServer, fromAddress: address }, managerEmail),
  };
}

/** What a member's list should hold now. */
export async function fetchItems(company, member, account, password) {
  const manager = member.managerId && (await fetchMember(company, member.managerId));
  const managerEmail = manager?.active ? manager.email : null;
  const mails = await fetchRecentMail(account, password, managerEmail);

  // Of two copies of one mail, an important one stands for both.
  const items = mails.map((mail) => toItem(mail, managerEmail));
  return [...indexById(items.sort((a, b) => a.important - b.important)).values()];
}

/**
 * Writes only the items that differ from `before`, and returns the summary to pass as that next time.
 * The account keeps it, so that a poll reads no item.
 */
export function storeItems(transaction, accountRef, items, before = {}) {
  const collection = accountRef.collection('mailItems');
  const listed = {};
  for (const { id, ...item } of items) {
    listed[id] = { version: digest(item).slice(0, 12), important: item.important };
    if (listed[id].version === before[id]?.version) continue;
    transaction.set(collection.doc(id), stored({ ...item, memberId: accountRef.id }));
  }
  for (const id of Object.keys(before)) if (!listed[id]) transaction.delete(collection.doc(id));
  return listed;
}
