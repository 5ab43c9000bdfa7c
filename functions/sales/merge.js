import { mergedFields } from '@muster/domain/sales/merge';
import { mergeSchema } from '@muster/domain/sales/schemas';
import { recordTerms } from '@muster/domain/search/records';
import { action } from '../platform/callable.js';
import { fetchRow, inTransaction } from '../platform/database.js';
import { writeActivity } from './activities.js';
import { putInBin } from './bin.js';
import { renameInOrders } from './orders.js';
import {
  binRef,
  changeOrdersAndLeads,
  changeRecord,
  checkOwn,
  fetchBelongings,
  moveActivities,
  placeIn,
  refTo,
} from './records.js';

/** The record `id` goes into `intoId`, with its orders and its history. */
export const merge = action(
  { schema: mergeSchema },
  async ({ input: { collection, id, intoId }, caller, company }) => {
    const [from, to] = [id, intoId].map(placeIn(collection));
    await inTransaction(async (transaction) => {
      const [other, kept, binned] = await Promise.all(
        [refTo(company, from), refTo(company, to), binRef(company, from)].map((ref) =>
          fetchRow(ref, transaction),
        ),
      );
      if (binned?.to?.id === intoId) return;
      for (const record of [other, kept]) checkOwn(record, caller);

      const belongings = await fetchBelongings(company, from, transaction);
      const fields = mergedFields(collection, kept, other);
      changeRecord(transaction, company, to, {
        ...fields,
        terms: recordTerms(collection, { ...kept, ...fields }),
      });
      changeOrdersAndLeads(transaction, company, belongings, { customerId: intoId });
      moveActivities(transaction, company, belongings.activityIds, to);
      writeActivity(transaction, company, to, {
        kind: 'merged',
        authorId: caller.id,
        name: other.name,
      });
      putInBin(transaction, company, from, other, { to });
    });
    if (collection === 'customers') await renameInOrders(company, intoId);
  },
);
