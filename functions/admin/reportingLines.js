import { groupBy } from '@muster/domain/groupBy';
import { Refusal } from '@muster/domain/refusal';
import { addToChains, fetchIdsUnder, removeFromChains } from '../directory/chains.js';
import { fetchActiveMembers, fetchManagersAbove } from '../directory/members.js';

/**
 * Checks that `members` can report to `managerId`. Resolves to their new `managers`, nearest first,
 * and `updateChains`, to call after the transaction's last read.
 */
export async function prepareNewManager({ company, transaction }, members, managerId) {
  const field = 'managerId';
  if (managerId) await fetchActiveMembers(company, [managerId], { field, transaction });
  const managers = await fetchManagersAbove(company, { managerId }, transaction);
  const looping = members.find((member) => managers.some(({ id }) => id === member.id));
  if (looping) {
    throw new Refusal(
      `${looping.name} cannot report to ${managers[0].name}: the managers would form a loop.`,
      { field },
    );
  }

  const moving = members.filter((member) => member.managerId !== managerId);
  const moves = await Promise.all(
    [...groupBy(moving, (member) => member.managerId).values()].map(async (peers) => {
      const ids = peers.map(({ id }) => id);
      return {
        from: await fetchManagersAbove(company, peers[0], transaction),
        ids: [...ids, ...(await fetchIdsUnder(company, ids, transaction))],
      };
    }),
  );

  function updateChains() {
    for (const { from, ids } of moves) removeFromChains(transaction, company, from, ids);
    const movedIds = moves.flatMap(({ ids }) => ids);
    addToChains(transaction, company, managers, movedIds);
  }
  return { managers, updateChains };
}
