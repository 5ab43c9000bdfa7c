import { isDeepStrictEqual } from 'node:util';
import { Refusal } from '@muster/domain/refusal';
import { t } from '@muster/domain/words';
import { getAuth } from 'firebase-admin/auth';
import { fetchMember } from './members.js';
import { companyRef, database, fetchRow, inTransaction, serverTime } from '../platform/database.js';

export const accountRef = (uid) => database().collection('accounts').doc(uid);

/** Leads from a contact that was proved with a code to its account. */
export const contactRef = (value) =>
  database().collection('contacts').doc(encodeURIComponent(value));

export const newAccount = (fields) => ({
  email: '',
  phone: '',
  companyId: null,
  memberId: null,
  claims: null,
  createdAt: serverTime(),
  ...fields,
});

/** A token can outlive its account by an hour. */
export async function fetchAccount(uid, transaction) {
  const account = await fetchRow(accountRef(uid), transaction);
  if (account) return account;
  throw new Refusal(t('This account no longer exists. Sign out, and sign in again.'));
}

export const findOrCreateAccount = (contact) =>
  inTransaction(async (transaction) => {
    const known = await fetchRow(contactRef(contact.value), transaction);
    if (known) return known.uid;

    const account = database().collection('accounts').doc();
    transaction.create(account, newAccount({ [contact.kind]: contact.value }));
    transaction.create(contactRef(contact.value), { uid: account.id });
    return account.id;
  });

async function fetchDueClaims({ id, companyId, memberId }) {
  if (!companyId) return null;
  const member = await fetchMember(companyRef(companyId), memberId);
  return member?.active && member.userId === id ? { companyId, memberId, role: member.role } : null;
}

/** Auth has no user before a first sign-in or once an operator deletes it, and refuses calls about it. */
async function ensureUser({ id: uid, claims }) {
  try {
    await getAuth().getUser(uid);
  } catch (error) {
    if (error.code !== 'auth/user-not-found') throw error;
    await getAuth().createUser({ uid });
    if (claims) await getAuth().setCustomUserClaims(uid, claims);
  }
}

/**
 * Brings an account's token claims in line with its member document. The app watches the copy on
 * the account, which is written last, and renews its token when that changes.
 */
export async function syncClaims(uid) {
  const account = await fetchRow(accountRef(uid));
  if (!account) return;
  const [claims] = await Promise.all([fetchDueClaims(account), ensureUser(account)]);
  if (isDeepStrictEqual(claims, account.claims)) return;

  await getAuth().setCustomUserClaims(uid, claims);
  await accountRef(uid).update({ claims });
  // The member may have changed again meanwhile.
  await syncClaims(uid);
}

/** Frees the account of a former member for another company, and signs it out everywhere. */
export async function detachAccount({ id: memberId, userId: uid }) {
  const account = await inTransaction(async (transaction) => {
    const found = await fetchRow(accountRef(uid), transaction);
    if (found?.memberId === memberId) {
      transaction.update(accountRef(uid), { companyId: null, memberId: null });
    }
    return found;
  });
  if (account?.claims?.memberId !== memberId) return;

  await ensureUser(account);
  await getAuth().revokeRefreshTokens(uid);
  await syncClaims(uid);
}
