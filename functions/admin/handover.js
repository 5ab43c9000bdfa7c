import { HANDOVER_KINDS } from '@muster/domain/admin/handover';
import { memberIdSchema } from '@muster/domain/admin/schemas';
import { fetchDefaultHeir } from '../directory/heirs.js';
import { directReportsOf, fetchActiveMembers } from '../directory/members.js';
import { action } from '../platform/callable.js';
import { fetchCount } from '../platform/database.js';
import { returnUnreadReports } from '../reports/handover.js';
import { handOverRequests, pendingRequestsOf } from '../requests/reroute.js';
import { handOverSales } from '../sales/handover.js';
import { ownedBy } from '../sales/summaries.js';
import { fetchOpenTaskIds, handOverTasks } from '../tasks/handover.js';
import { leaveEveryGroup } from '../teams/roster.js';

/** Only counts, since an admin may not read other people's tasks or chats. */
export const previewHandover = action(
  { who: 'admin', schema: memberIdSchema },
  async ({ input: { memberId }, company }) => {
    const [member] = await fetchActiveMembers(company, [memberId]);
    const queries = Object.entries({
      directReports: directReportsOf(company, memberId),
      approvals: pendingRequestsOf(company).where('approverId', '==', memberId),
      teams: company.collection('conversations').where('creatorId', '==', memberId),
      leads: ownedBy(company, 'leads', memberId),
      customers: ownedBy(company, 'customers', memberId),
      orders: ownedBy(company, 'orders', memberId),
    });
    const [heir, taskIds, ...counts] = await Promise.all([
      fetchDefaultHeir(company, member),
      fetchOpenTaskIds(company, memberId),
      ...queries.map(async ([kind, query]) => [kind, await fetchCount(query)]),
    ]);
    return {
      counts: { ...Object.fromEntries(counts), tasks: taskIds.length },
      defaultHeirId: heir?.id ?? null,
    };
  },
);

/** Refuses an heir who has left. Resolves to the choices in words: "leads to Ann Lee, …". */
export async function checkHeirs(company, heirIds, transaction) {
  const chosen = Object.keys(HANDOVER_KINDS).filter((kind) => heirIds[kind]);
  const phrases = chosen.map(async (field) => {
    const [heir] = await fetchActiveMembers(company, [heirIds[field]], { field, transaction });
    return `${HANDOVER_KINDS[field].label.toLowerCase()} to ${heir.name}`;
  });
  return (await Promise.all(phrases)).join(', ');
}

/** Passes on what a former member still holds. Each step does only what is still undone. */
export async function handOver(company, member) {
  await leaveEveryGroup(company, member);
  await handOverTasks(company, member);
  await handOverSales(company, member);
  await handOverRequests(company, member);
  await returnUnreadReports(company, member);
}
