import { formatPhone } from '@muster/domain/directory/contact';
import { accountRef } from '../directory/accounts.js';
import { notifyNow } from '../notifications/notifyNow.js';
import { fetchRow } from '../platform/database.js';

const WORDS = {
  phone: { noun: 'phone number', sent: 'Urgent alerts', format: formatPhone },
  email: { noun: 'email address', sent: 'Mails from Muster', format: String },
};

function adviceOn(kind, member, account) {
  const { noun, sent, format } = WORDS[kind];
  if (account[kind]) return `${sent} still go to ${format(account[kind])}.`;
  if (!member[kind]) return `${sent} cannot reach you until you add your own ${noun}.`;
  if (member.trustedContacts?.includes(member[kind])) return `${sent} go there again.`;
  return `${sent} go there without their text, until you confirm it or add your own ${noun}.`;
}

/** Tells a signed-in member that a contact on their record has changed, unless to the one they proved. */
export async function tellOfNewContact(company, member, kind) {
  const { id, userId, updatedAt, [kind]: contact } = member;
  const account = userId && (await fetchRow(accountRef(userId)));
  if (!account || (contact && contact === account[kind])) return;

  const { noun, format } = WORDS[kind];
  await notifyNow({
    companyId: company.id,
    key: `${kind}/${id}/${contact}/${updatedAt}`,
    memberIds: [id],
    kind: 'account',
    title: contact
      ? `An admin changed your ${noun} to ${format(contact)}`
      : `An admin removed your ${noun}`,
    body: adviceOn(kind, member, account),
    path: '/me/account',
  });
}
