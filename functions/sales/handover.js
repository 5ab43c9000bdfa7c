import { msg } from '@muster/domain/words';
import { FieldValue } from 'firebase-admin/firestore';
import { fetchHeir } from '../directory/heirs.js';
import { notify } from '../notifications/notify.js';
import { fetchCount, fetchRow, inTransaction } from '../platform/database.js';
import { changeRecord, ownedBy } from './records.js';
import { rebuildSummary, summaryRef } from './summaries.js';

const RECORDS_PER_COMMIT = 400;

export async function countSales(company, memberId) {
  const count = async (name) => [name, await fetchCount(ownedBy(company, name, memberId))];
  return Object.fromEntries(await Promise.all(['leads', 'customers', 'orders'].map(count)));
}

/** Resolves to whether more may be left. */
const passPage = (company, member, kind, query) =>
  inTransaction(async (transaction) => {
    const { docs } = await transaction.get(query.select().limit(RECORDS_PER_COMMIT));
    const heir = docs.length > 0 && (await fetchHeir(company, member, kind, transaction));
    if (!heir) return false;

    for (const { id, ref } of docs) {
      const collection = ref.parent.id;
      const unshared = collection === 'customers' && { sharedIds: FieldValue.arrayRemove(heir.id) };
      changeRecord(transaction, company, { collection, id }, { ownerId: heir.id, ...unshared });
    }
    transaction.set(summaryRef(company, member.id), { ownerId: member.id });
    notify(transaction, {
      companyId: company.id,
      key: `handover-${kind}-${member.id}-${heir.id}`,
      memberIds: [heir.id],
      kind: 'sales',
      title:
        kind === 'leads'
          ? msg('{name}’s leads were passed to you', { name: member.name })
          : msg('{name}’s customers were passed to you', { name: member.name }),
      path: `/${kind}`,
    });
    return docs.length === RECORDS_PER_COMMIT;
  });

/**
 * Triggers ignore a change of owner, since each would add up a whole month again. The heirs' summaries
 * are rebuilt once instead, and the leaver's emptied one stays until then, to show that this is owed.
 */
export async function handOverSales(company, member) {
  const theirs = (collection) => ownedBy(company, collection, member.id);
  const lots = [
    ['customers', theirs('customers')],
    ['customers', theirs('orders')],
    ['customers', theirs('leads').where('stage', '==', 'converted')],
    ['leads', theirs('leads')],
  ];
  for (const [kind, query] of lots) {
    let hasMore = true;
    while (hasMore) hasMore = await passPage(company, member, kind, query);
  }

  if (!(await fetchRow(summaryRef(company, member.id)))) return;
  const heirs = await Promise.all(
    ['customers', 'leads'].map((kind) => fetchHeir(company, member, kind)),
  );
  for (const id of new Set(heirs.filter(Boolean).map((heir) => heir.id)))
    await rebuildSummary(company, id);
  await summaryRef(company, member.id).delete();
}
