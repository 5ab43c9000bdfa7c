import { formatPhone } from '@muster/domain/directory/contact';
import { msg } from '@muster/domain/words';
import { accountRef } from '../directory/accounts.js';
import { notifyNow } from '../notifications/notifyNow.js';
import { fetchRow } from '../platform/database.js';

const FORMATS = { phone: formatPhone, email: String };

function adviceOn(kind, member, account) {
  if (account[kind])
    return msg(
      '{kind, select, phone {Urgent alerts still go to {contact}.} other {Mails from Muster still go to {contact}.}}',
      { kind, contact: FORMATS[kind](account[kind]) },
    );
  if (!member[kind])
    return msg(
      '{kind, select, phone {Urgent alerts cannot reach you until you add your own phone number.} other {Mails from Muster cannot reach you until you add your own email address.}}',
      { kind },
    );
  if (member.trustedContacts?.includes(member[kind]))
    return msg(
      '{kind, select, phone {Urgent alerts go there again.} other {Mails from Muster go there again.}}',
      { kind },
    );
  return msg(
    '{kind, select, phone {Urgent alerts go there without their text, until you confirm it or add your own phone number.} other {Mails from Muster go there without their text, until you confirm it or add your own email address.}}',
    { kind },
  );
}

/** Tells a signed-in member that a contact on their record has changed, unless to the one they proved. */
export async function tellOfNewContact(company, member, kind) {
  const { id, userId, updatedAt, [kind]: contact } = member;
  const account = userId && (await fetchRow(accountRef(userId)));
  if (!account || (contact && contact === account[kind])) return;

  await notifyNow({
    companyId: company.id,
    key: `${kind}/${id}/${contact}/${updatedAt}`,
    memberIds: [id],
    kind: 'account',
    title: contact
      ? msg(
          '{kind, select, phone {An admin changed your phone number to {contact}} other {An admin changed your email address to {contact}}}',
          { kind, contact: FORMATS[kind](contact) },
        )
      : msg(
          '{kind, select, phone {An admin removed your phone number} other {An admin removed your email address}}',
          { kind },
        ),
    body: adviceOn(kind, member, account),
    path: '/me/account',
  });
}
