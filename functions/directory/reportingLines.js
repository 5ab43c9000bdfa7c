import { groupBy } from '@muster/domain/groupBy';
import { Refusal } from '@muster/domain/refusal';
import { t } from '@muster/domain/words';
import { addToChains, fetchIdsUnder, removeFromChains } from './chains.js';
import {
  fetchActiveMembers,
  fetchDirectReports,
  fetchManagersAbove,
  fetchMember,
  writeMember,
} from './members.js';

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
      t('{name} cannot report to {manager}: the managers would form a loop.', {
        name: looping.name,
        manager: managers[0].name,
      }),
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

/** Like `prepareNewManager`, for an heir among `idsUnder` the leaver, who rises to the leaver's place. */
async function preparePromotion({ company, transaction }, leaver, heirId, idsUnder) {
  const heir = await fetchMember(company, heirId, transaction);
  const above = await fetchManagersAbove(company, heir, transaction);
  const overtaken = above.filter(({ id }) => idsUnder.includes(id));
  const risingIds = [heirId, ...(await fetchIdsUnder(company, [heirId], transaction))];

  function updateChains() {
    removeFromChains(transaction, company, overtaken, risingIds);
    addToChains(
      transaction,
      company,
      [heir],
      idsUnder.filter((id) => id !== heirId),
    );
    writeMember(transaction, company, heirId, { managerId: leaver.managerId });
  }
  return { updateChains };
}

/**
 * Resolves to a function, to call after the transaction's last read, that takes `leaver` out of the
 * reporting lines and has their direct reports report to `managerId`.
 */
export async function prepareSuccession(context, leaver, managerId) {
  const { company, transaction } = context;
  const [reports, managers, idsUnder] = await Promise.all([
    fetchDirectReports(company, leaver.id, transaction),
    fetchManagersAbove(company, leaver, transaction),
    fetchIdsUnder(company, [leaver.id], transaction),
  ]);
  const moving = reports.filter(({ id }) => id !== managerId);
  const { updateChains } = idsUnder.includes(managerId)
    ? await preparePromotion(context, leaver, managerId, idsUnder)
    : await prepareNewManager(context, moving, managerId);

  return () => {
    updateChains();
    removeFromChains(transaction, company, managers, [leaver.id]);
    for (const { id } of moving) writeMember(transaction, company, id, { managerId });
  };
}
