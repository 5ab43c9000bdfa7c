import { obstacleToEditing } from '@muster/domain/admin/peopleDuty';
import { memberIdSchema, removalSchema } from '@muster/domain/admin/schemas';
import { hasRole } from '@muster/domain/roles';
import { t } from '@muster/domain/words';
import { fetchDefaultHeir } from '../directory/heirs.js';
import {
  fetchActiveMembers,
  fetchDirectReports,
  fetchManagersAbove,
} from '../directory/members.js';
import { endMembership } from '../directory/removal.js';
import { declared } from '../platform/areas.js';
import { action, denied } from '../platform/callable.js';
import { checkChainStays, checkMayChange } from './peopleDuty.js';

async function countHoldings(company, memberId) {
  const counts = (await declared('handover')).map(({ count }) => count?.(company, memberId));
  return Object.assign({}, ...(await Promise.all(counts)));
}

/** Only counts, since an admin may not read all that a member holds. */
export const previewHandover = action(
  { who: 'people', schema: memberIdSchema },
  async ({ input: { memberId }, company }) => {
    const [member] = await fetchActiveMembers(company, [memberId]);
    const [heir, counts] = await Promise.all([
      fetchDefaultHeir(company, member),
      countHoldings(company, memberId),
    ]);
    return { counts, defaultHeirId: heir?.id ?? null };
  },
);

/** Work that is given to nobody falls to the leaver's manager. Their reports are in that chain already. */
async function checkNothingFallsTo({ caller, company, transaction }, member, heirIds) {
  if ((await fetchDefaultHeir(company, member, transaction))?.id !== caller.id) return;
  const { directReports, ...counts } = await countHoldings(company, member.id);
  const field = Object.keys(counts).find((kind) => counts[kind] > 0 && !heirIds[kind]);
  if (field) throw denied(t('Choose who takes this over. It cannot be left to you.'), field);
}

async function checkRemovalByDuty(context, member, heirIds) {
  const { caller, company, transaction } = context;
  const obstacle = obstacleToEditing(caller, member);
  if (obstacle) throw denied(obstacle);
  const field = Object.keys(heirIds).find((kind) => heirIds[kind] === caller.id);
  if (field) throw denied(t('Only an admin can hand someone’s work over to you.'), field);
  await checkNothingFallsTo(context, member, heirIds);

  const managerId = heirIds.directReports;
  if (!managerId) return;
  const reports = await fetchDirectReports(company, member.id, transaction);
  for (const report of reports) checkMayChange(context, report, { managerId });
  await checkChainStays(
    context,
    reports,
    await fetchManagersAbove(company, { managerId }, transaction),
  );
}

export const removeMember = action(
  { who: 'people', schema: removalSchema },
  ({ input: { memberId, ...heirIds }, caller, company }) =>
    endMembership(company, memberId, {
      remover: caller,
      heirIds,
      check: (member, transaction) =>
        hasRole(caller, 'admin') ||
        checkRemovalByDuty({ caller, company, transaction }, member, heirIds),
    }),
);
