import { CONTACT_KINDS } from '@muster/domain/directory/contact';
import { ERASED_NAME } from '@muster/domain/directory/names';
import { noInput } from '@muster/domain/schema';
import { getAuth } from 'firebase-admin/auth';
import { endMembership } from '../directory/removal.js';
import { writeMember } from '../directory/members.js';
import { action } from '../platform/callable.js';
import { companyRef, database, fetchRow, fetchRows, inBatch } from '../platform/database.js';
import { accountRef, contactRef } from '../directory/accounts.js';
import { dropJoinRequest } from './joinRequests.js';
import { invitationsOf } from './sendInvitations.js';

const ERASED = {
  name: ERASED_NAME,
  title: '',
  email: '',
  phone: '',
  trustedContacts: [],
  history: { past: [], trusted: [] },
  avatarUrl: null,
  userId: null,
};

async function leaveAnyCompany(uid) {
  const account = await fetchRow(accountRef(uid));
  if (account?.companyId) await endMembership(companyRef(account.companyId), account.memberId);
  return account;
}

export const leaveCompany = action({ who: 'account', schema: noInput }, async ({ uid }) => {
  await leaveAnyCompany(uid);
});

/** Also erases the person from their record in every company that they were ever in. */
export const deleteAccount = action({ who: 'account', schema: noInput }, async ({ uid }) => {
  const account = await leaveAnyCompany(uid);
  const records = await fetchRows(database().collectionGroup('members').where('userId', '==', uid));

  await inBatch((batch) => {
    for (const { id, companyId } of records) {
      writeMember(batch, companyRef(companyId), id, ERASED);
      batch.delete(invitationsOf(companyRef(companyId)).doc(id));
    }
    for (const kind of CONTACT_KINDS) if (account?.[kind]) batch.delete(contactRef(account[kind]));
    if (account) dropJoinRequest(batch, account);
    batch.delete(accountRef(uid));
  });

  try {
    await getAuth().deleteUser(uid);
  } catch (error) {
    if (error.code !== 'auth/user-not-found') throw error;
  }
});
