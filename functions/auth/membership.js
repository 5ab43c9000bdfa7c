import { createCompanySchema, joinCompanySchema } from '@muster/domain/auth/schemas';
import { newCompany, newMember } from '@muster/domain/directory/records';
import { LIMITS } from '@muster/domain/limits';
import { Refusal } from '@muster/domain/refusal';
import { formatCount } from '@muster/domain/text';
import { action } from '../platform/callable.js';
import { companyRef, fetchRow, inTransaction, serverTime } from '../platform/database.js';
import { accountRef, syncClaims } from './accounts.js';
import { lookUpInviteCode, prepareInviteCode } from './inviteCodes.js';

/** Gives the account a new member record. `beforeAdmitting` runs in the same transaction. */
async function admit({ uid, company, name, role }, beforeAdmitting) {
  await inTransaction(async (transaction) => {
    const { companyId, email, phone } = await fetchRow(accountRef(uid), transaction);
    if (companyId === company.id) return;
    if (companyId) throw new Refusal('You are already in a company. Leave it first.');

    await beforeAdmitting(transaction);
    const member = company.collection('members').doc();
    const fields = { companyId: company.id, userId: uid, name, role, email, phone };
    transaction.create(member, newMember({ ...fields, updatedAt: serverTime() }));
    transaction.update(accountRef(uid), { companyId: company.id, memberId: member.id });
  });
  await syncClaims(uid);
  return { companyId: company.id };
}

export const createCompany = action(
  { who: 'account', schema: createCompanySchema },
  ({ input, uid }) => {
    const { companyId, companyName, personName, companyCode, ...region } = input;
    const company = companyRef(companyId);

    return admit({ uid, company, name: personName, role: 'admin' }, async (transaction) => {
      if (await fetchRow(company, transaction)) {
        throw new Refusal('That company already exists.', { code: 'already-exists' });
      }
      const invite = { companyId, target: 'company', code: companyCode };
      const reserveCode = await prepareInviteCode(transaction, invite);
      reserveCode();
      transaction.create(
        company,
        newCompany({ name: companyName, ...region, createdAt: serverTime() }),
      );
    });
  },
);

export const joinCompany = action(
  { who: 'account', schema: joinCompanySchema },
  async ({ input, uid, address }) => {
    const guess = { code: input.inviteCode, uid, address };
    const invite = await lookUpInviteCode(guess, ({ target }) => target === 'company');
    const company = companyRef(invite.companyId);

    return admit({ uid, company, name: input.personName, role: 'employee' }, async () => {
      const members = await company.collection('members').where('active', '==', true).count().get();
      if (members.data().count >= LIMITS.companyMembers) {
        throw new Refusal(
          `This company has reached ${formatCount(LIMITS.companyMembers)} members.`,
        );
      }
    });
  },
);
