import { canRunCompany } from '@muster/domain/directory/records';
import { Refusal } from '@muster/domain/refusal';
import { msg, t } from '@muster/domain/words';
import { detachAccount } from './accounts.js';
import { prepareFreshCode } from './inviteCodes.js';
import { chainRef } from './chains.js';
import { activeMembersOf, fetchAdmins, fetchMember, writeMember } from './members.js';
import { companyRef, fetchRows, inTransaction, serverTime } from '../platform/database.js';
import { scheduleJob } from '../platform/jobs.js';
import { audit } from './audit.js';
import { checkHeirs, handOver } from './handover.js';
import { followMovesNow } from './placements.js';
import { prepareSuccession } from './reportingLines.js';
import { checkNoImportRuns } from './importState.js';

export async function isLastAdmin(company, member, transaction) {
  if (!canRunCompany(member)) return false;
  const admins = await fetchAdmins(company, transaction);
  return admins.filter(canRunCompany).length === 1;
}

export const lastAdminRefusal = (field) =>
  new Refusal(t('A company needs an admin. First make someone who has signed in an admin.'), {
    field,
  });

async function isOnlyOneSignedIn(company, transaction) {
  const signedIn = activeMembersOf(company).where('userId', '>', '').limit(2);
  return (await fetchRows(signedIn, transaction)).length === 1;
}

/** Ends a member's access at once, and leaves a job that finishes the rest whatever happens. */
export function retire(writer, company, memberId, fields) {
  writeMember(writer, company, memberId, { ...fields, active: false, leftAt: serverTime() });
  writer.delete(chainRef(company, memberId));
  scheduleJob(writer, {
    companyId: company.id,
    kind: 'finishRemoval',
    key: memberId,
    dueAt: Date.now(),
    data: { memberId },
  });
}

/** The slower steps of a removal. */
export async function finishRemoval({ companyId, memberId }) {
  const company = companyRef(companyId);
  const member = await fetchMember(company, memberId);
  if (member.userId) await detachAccount(member);
  await handOver(company, member);
  await followMovesNow(company);
}

/**
 * Takes someone out of the company: `remover` does, or without one they leave by themselves.
 * `check(member, transaction)` may still refuse.
 */
export async function endMembership(company, memberId, { remover, heirIds = {}, check } = {}) {
  await inTransaction(async (transaction) => {
    const member = await fetchMember(company, memberId, transaction);
    if (!member) throw new Refusal(t('That person is not in the company.'), { code: 'not-found' });
    if (!member.active) return;

    await check?.(member, transaction);
    await checkNoImportRuns(company, transaction);
    const isClosing = await isLastAdmin(company, member, transaction);
    if (isClosing && (remover || !(await isOnlyOneSignedIn(company, transaction)))) {
      throw lastAdminRefusal();
    }
    const heirs = await checkHeirs(company, heirIds, transaction);
    const managerId = heirIds.directReports ?? member.managerId;
    const passReports = await prepareSuccession({ company, transaction }, member, managerId);
    const replaceCode = await prepareFreshCode(transaction, company.id, 'company');

    replaceCode();
    passReports();
    retire(transaction, company, memberId, { heirIds });
    if (isClosing) transaction.update(company, { closedAt: serverTime() });
    const { name } = member;
    const removal =
      heirs.length > 0
        ? msg('Removed {name} ({heirs})', { name, heirs })
        : msg('Removed {name}', { name });
    const summary = remover ? removal : msg('Left the company');
    audit(transaction, company, remover ?? member, summary);
  });
  await finishRemoval({ companyId: company.id, memberId });
}
