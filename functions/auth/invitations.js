// A contact that an admin typed opens nothing by itself. It only lets whoever proves it see an offer.
import { CONTACT_KINDS, maskContact } from '@muster/domain/directory/contact';
import { invitationSchema } from '@muster/domain/auth/schemas';
import { noInput } from '@muster/domain/schema';
import { addresseesOf, isAddressee } from '@muster/domain/directory/contactChanges';
import { contactsOf } from '@muster/domain/directory/records';
import { Refusal } from '@muster/domain/refusal';
import { msg, t } from '@muster/domain/words';
import { audit } from '../directory/audit.js';
import { fetchMember, fetchRecordsWith, writeMember } from '../directory/members.js';
import { action } from '../platform/callable.js';
import { companyRef, fetchRow, inTransaction } from '../platform/database.js';
import { accountRef, fetchAccount } from '../directory/accounts.js';
import { admit } from './membership.js';

const provedKinds = (account) => CONTACT_KINDS.filter((kind) => account[kind]);

async function fetchRecordsFor(account) {
  const found = await Promise.all(
    provedKinds(account).map((kind) => fetchRecordsWith(kind, account[kind])),
  );
  const byPath = new Map(
    found.flat().map((record) => [`${record.companyId}/${record.id}`, record]),
  );
  return [...byPath.values()].filter(({ declined, userId }) => !declined && userId !== account.id);
}

async function describeOffer(record, account) {
  const { id: memberId, companyId, name, title, userId } = record;
  const company = await fetchRow(companyRef(companyId));
  if (company.closedAt) return [];
  const holder = userId && (await fetchRow(accountRef(userId)));
  const takenWith = holder ? maskContact(holder.email || holder.phone) : null;
  const contacts = contactsOf(record).map(maskContact);
  const [addressee] = isAddressee(account, record) ? [] : addresseesOf(record);
  const sentTo = addressee ? maskContact(addressee) : null;
  return {
    companyId,
    memberId,
    companyName: company.name,
    name,
    title,
    contacts,
    takenWith,
    sentTo,
  };
}

/**
 * `takenWith` hints at the contact that already signs in to a record, which must be proved too.
 * `sentTo` hints at the one that alone opens what was sent to it so far.
 */
export const listInvitations = action({ who: 'account', schema: noInput }, async ({ uid }) => {
  const account = await fetchAccount(uid);
  const records = await fetchRecordsFor(account);
  return (await Promise.all(records.map((record) => describeOffer(record, account)))).flat();
});

async function fetchOfferedRecord({ companyId, memberId }, account, transaction) {
  const company = companyRef(companyId);
  const record = await fetchMember(company, memberId, transaction);
  const isOffered =
    record?.active &&
    !record.userId &&
    provedKinds(account).some((kind) => record[kind] === account[kind]) &&
    !(await fetchRow(company, transaction)).closedAt;
  if (isOffered) return record;
  throw new Refusal(t('This invitation is no longer open.'), { code: 'not-found' });
}

export const acceptInvitation = action(
  { who: 'account', schema: invitationSchema },
  ({ input, uid }) => {
    const company = companyRef(input.companyId);
    const announce = (transaction, member) =>
      audit(transaction, company, member, msg('Accepted the invitation'));

    return admit({ uid, company, announce }, async (transaction, account) => {
      const record = await fetchOfferedRecord(input, account, transaction);
      // The invitation showed these contacts, which joining by invite code does not.
      return { record, trustedContacts: contactsOf(record), history: { trusted: [] } };
    });
  },
);

export const declineInvitation = action(
  { who: 'account', schema: invitationSchema },
  ({ input, uid }) =>
    inTransaction(async (transaction) => {
      const company = companyRef(input.companyId);
      const account = await fetchAccount(uid, transaction);
      const record = await fetchOfferedRecord(input, account, transaction);
      if (record.declined) return;
      writeMember(transaction, company, record.id, { declined: true });
      audit(transaction, company, record, msg('Declined the invitation'));
    }),
);
