// An account has at most one email and one phone. A newly proved one takes the place of the old.
import { CONTACT_KINDS, parseContact } from '@muster/domain/directory/contact';
import { signInSchema, verifyCodeSchema } from '@muster/domain/auth/schemas';
import { withContactsChanged } from '@muster/domain/directory/contactChanges';
import { Refusal } from '@muster/domain/refusal';
import { t } from '@muster/domain/words';
import { getAuth } from 'firebase-admin/auth';
import { fetchWithHistory } from '../directory/contactHistory.js';
import { fetchContactHolders, writeMember } from '../directory/members.js';
import { action } from '../platform/callable.js';
import { fetchRow, inTransaction } from '../platform/database.js';
import { accountRef, contactRef, fetchAccount } from '../directory/accounts.js';
import { redeemCode } from './codes.js';
import { startSignIn } from './devices.js';
import { dropJoinRequest } from './joinRequests.js';

async function prove(input) {
  const contact = parseContact(input.contact, input.country);
  await redeemCode(contact, input.code);
  return contact;
}

async function fetchOwner({ value }, transaction) {
  const known = await fetchRow(contactRef(value), transaction);
  return known && fetchAccount(known.uid, transaction);
}

function attach(transaction, account, { kind, value }) {
  if (account[kind] && account[kind] !== value) transaction.delete(contactRef(account[kind]));
  transaction.set(contactRef(value), { uid: account.id });
  transaction.update(accountRef(account.id), { [kind]: value });
}

/** An account that nothing leads to any more is deleted. */
function release(transaction, account, { kind }) {
  const hasAnother = CONTACT_KINDS.some((other) => other !== kind && account[other]);
  if (hasAnother) transaction.update(accountRef(account.id), { [kind]: '' });
  else transaction.delete(accountRef(account.id));
}

/** A member proves a further contact, which then signs them in and shows in the directory. */
export const addContact = action(
  { schema: verifyCodeSchema },
  async ({ input, uid, caller, company }) => {
    const contact = await prove(input);
    const field = { [contact.kind]: contact.value };

    await inTransaction(async (transaction) => {
      const account = await fetchAccount(uid, transaction);
      const owner = await fetchOwner(contact, transaction);
      const isAnothers = owner && owner.id !== uid;
      if (isAnothers && owner.companyId) {
        throw new Refusal(
          t(
            '{kind, select, email {That email signs in to another account.} other {That phone signs in to another account.}} Sign in with it and leave its company first.',
            { kind: contact.kind },
          ),
        );
      }
      const holders = await fetchContactHolders(company, field, transaction);
      if (holders.some(({ id }) => id !== caller.id)) {
        throw new Refusal(
          t(
            '{kind, select, email {That email is on a colleague’s record.} other {That phone is on a colleague’s record.}} Ask an admin to correct it.',
            { kind: contact.kind },
          ),
        );
      }
      const before = await fetchWithHistory(company, caller, transaction);

      if (isAnothers) release(transaction, owner, contact);
      attach(transaction, account, contact);
      writeMember(transaction, company, caller.id, {
        ...field,
        ...withContactsChanged(before, { ...before, ...field }),
      });
    });
  },
);

/**
 * Someone who signed in with the second contact on their record proves the first one too. Their
 * new, empty account is folded into the old one, whose token they get.
 */
export const linkAccount = action(
  { who: 'account', schema: signInSchema },
  async ({ input, uid }) => {
    const contact = await prove(input);

    const keptUid = await inTransaction(async (transaction) => {
      const fresh = await fetchAccount(uid, transaction);
      const kept = await fetchOwner(contact, transaction);
      if (fresh.companyId) throw new Refusal(t('You are already in a company. Leave it first.'));
      if (!kept?.companyId) {
        throw new Refusal(
          t(
            '{kind, select, email {That is not the email that you joined your company with.} other {That is not the phone that you joined your company with.}}',
            { kind: contact.kind },
          ),
        );
      }
      for (const kind of CONTACT_KINDS.filter((each) => fresh[each])) {
        attach(transaction, kept, { kind, value: fresh[kind] });
      }
      dropJoinRequest(transaction, fresh);
      transaction.delete(accountRef(uid));
      return kept.id;
    });
    await getAuth().deleteUser(uid);
    return startSignIn(keptUid, input.device);
  },
);
