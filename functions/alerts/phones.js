// An alert carries chat text, which an admin must not reach by editing someone's number.
import { formatPhone } from '@muster/domain/auth/contact';
import { indexById } from '@muster/domain/lists';
import { accountRef } from '../auth/accounts.js';
import { notifyNow } from '../notifications/notifyNow.js';
import { database, fetchRow, fetchRowsById } from '../platform/database.js';

/** The members, each with the `phone` to dial: the one they have proved, else that on their record. */
export async function withPhonesToDial(members) {
  const uids = members.map(({ userId }) => userId).filter(Boolean);
  const accounts = await fetchRowsById(database().collection('accounts'), uids);
  const byUid = indexById(accounts.filter(Boolean));
  return members.map((member) => ({
    ...member,
    phone: byUid.get(member.userId)?.phone || member.phone,
  }));
}

/** Tells a signed-in member that their record's number has changed, unless to the one they proved. */
export async function tellOfNewPhone(company, { id, userId, phone, updatedAt }) {
  const account = userId && (await fetchRow(accountRef(userId)));
  if (!account || (phone && phone === account.phone)) return;
  await notifyNow({
    companyId: company.id,
    key: `phone/${id}/${phone}/${updatedAt}`,
    memberIds: [id],
    kind: 'announcements',
    title: phone
      ? `An admin changed your phone number to ${formatPhone(phone)}`
      : 'An admin removed your phone number',
    body: account.phone
      ? `Urgent alerts still go to ${formatPhone(account.phone)}.`
      : 'Add your own number, so that urgent alerts go only to you.',
    path: '/me/account',
  });
}
