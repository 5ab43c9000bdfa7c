import { editableFields } from '@muster/domain/directory/memberChanges';
import { createCompanySchema } from '@muster/domain/auth/schemas';
import { isAddressee } from '@muster/domain/directory/contactChanges';
import { newCompany, newMember } from '@muster/domain/directory/records';
import { Refusal } from '@muster/domain/refusal';
import { msg, t } from '@muster/domain/words';
import { audit } from '../directory/audit.js';
import { fetchWithHistory } from '../directory/contactHistory.js';
import { followMovesNow } from '../directory/placements.js';
import { reissue } from '../directory/reissue.js';
import { prepareNewManager } from '../directory/reportingLines.js';
import { checkNoImportRuns } from '../directory/importState.js';
import { writeMember } from '../directory/members.js';
import { askAreas } from '../platform/areas.js';
import { action } from '../platform/callable.js';
import { companyRef, fetchRow, inTransaction, serverTime } from '../platform/database.js';
import { accountRef, fetchAccount, syncClaims } from '../directory/accounts.js';
import { checkMayCreateCompany } from './founders.js';
import { prepareInviteCode } from '../directory/inviteCodes.js';
import { dropJoinRequest } from './joinRequests.js';

/** Resolves to the id that the account gets: a new one, if what the record holds was sent to others. */
async function claimRecord(context, record, account) {
  if (isAddressee(account, record)) return record.id;
  await checkNoImportRuns(context.company, context.transaction);
  const line = await prepareNewManager(context, [record], record.managerId);
  const before = await fetchWithHistory(context.company, record, context.transaction);
  return reissue(context, before, { after: editableFields(record), ...line });
}

/**
 * Makes an account a member. `findPlace(transaction, account)` resolves to `{ record }`, one that an
 * admin made for this person, with any fields to change, or to the `{ name, role }` of a new one.
 * `announce(transaction, member)` writes the audit log's entry, and any notice.
 */
export async function admit({ uid, company, announce }, findPlace) {
  await inTransaction(async (transaction) => {
    const account = await fetchAccount(uid, transaction);
    const { companyId, email, phone, signOut } = account;
    if (companyId === company.id) return;
    if (companyId) throw new Refusal(t('You are already in a company. Leave it first.'));

    const { record, ...fresh } = await findPlace(transaction, account);
    const member = record
      ? { ...record, id: await claimRecord({ company, transaction }, record, account) }
      : { id: company.collection('members').doc().id, ...fresh };
    const fields = record
      ? { declined: false, laterContacts: [], ...fresh }
      : newMember({ companyId: company.id, email, phone, ...fresh });
    writeMember(transaction, company, member.id, {
      ...fields,
      ...(signOut && { signOut }),
      userId: uid,
    });
    transaction.update(accountRef(uid), {
      companyId: company.id,
      memberId: member.id,
      joinRequest: null,
    });
    dropJoinRequest(transaction, account);
    announce(transaction, member);
  });
  await followMovesNow(company);
  await syncClaims(uid);
  return { companyId: company.id };
}

export const createCompany = action(
  { who: 'account', schema: createCompanySchema },
  ({ input, uid }) => {
    const { companyId, companyName, personName, companyCode, ...region } = input;
    const company = companyRef(companyId);
    const announce = (transaction, member) =>
      audit(transaction, company, member, msg('Created the company'));

    return admit({ uid, company, announce }, async (transaction, account) => {
      checkMayCreateCompany(account);
      if (await fetchRow(company, transaction)) {
        throw new Refusal(t('That company already exists.'), { code: 'already-exists' });
      }
      const invite = { companyId, target: 'company', code: companyCode };
      const reserveCode = await prepareInviteCode(transaction, invite);
      const firstWrites = await askAreas('prepareCompany', transaction, company, account);
      reserveCode();
      for (const write of firstWrites) write();
      transaction.create(
        company,
        newCompany({ name: companyName, ...region, isSettingUp: true, createdAt: serverTime() }),
      );
      return { name: personName, role: 'admin' };
    });
  },
);
