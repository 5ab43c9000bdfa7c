// What is deleted or merged away can be restored until the bin is emptied of it.
import { Refusal } from '@muster/domain/refusal';
import { BIN_DAYS } from '@muster/domain/sales/kinds';
import { recordSchema } from '@muster/domain/sales/schemas';
import { DAY } from '@muster/domain/time';
import { t } from '@muster/domain/words';
import { action } from '../platform/callable.js';
import {
  companyRef,
  fetchRow,
  fetchRows,
  fetchRowsById,
  inTransaction,
  stored,
} from '../platform/database.js';
import { scheduleJob } from '../platform/jobs.js';
import { deleteActivity } from './activities.js';
import {
  activitiesAt,
  binRef,
  changeRecord,
  checkOwn,
  createRecord,
  customerAt,
  fetchBelongings,
  fetchRemaining,
  leadAt,
  markGone,
  moveActivities,
  refTo,
} from './records.js';

/** Its history has gone `to` another place, and `leadIds` are the leads that its going has opened again. */
export function putInBin(writer, company, place, { id, terms, ...record }, { to, leadIds = [] }) {
  const { collection } = place;
  const ref = binRef(company, place);
  const deletedAt = Date.now();
  writer.delete(refTo(company, place));
  writer.set(
    ref,
    stored({ ownerId: record.ownerId, collection, recordId: id, record, to, leadIds, deletedAt }),
  );
  if (collection !== 'orders')
    markGone(writer, company, place, [record.ownerId, ...(record.sharedIds ?? [])]);
  scheduleJob(writer, {
    companyId: company.id,
    kind: 'emptySalesBin',
    key: ref.id,
    dueAt: deletedAt + BIN_DAYS * DAY,
    data: { collection, id },
  });
}

/** A customer that began as a lead is a lead again, with its history. */
export const remove = action({ schema: recordSchema }, ({ input: place, caller, company }) =>
  inTransaction(async (transaction) => {
    const record = await fetchRow(refTo(company, place), transaction);
    if (!record) return;
    checkOwn(record, caller);
    const { activityIds, orderIds, leadIds } = await fetchBelongings(company, place, transaction);
    if (orderIds.length > 0)
      throw new Refusal(t('It has orders. Delete those first, or merge it into another customer.'));

    const [firstLead = null] = leadIds.map(leadAt);
    for (const id of leadIds)
      changeRecord(transaction, company, leadAt(id), { stage: 'qualified', customerId: null });
    if (firstLead) moveActivities(transaction, company, activityIds, firstLead);
    putInBin(transaction, company, place, record, { to: firstLead, leadIds });
  }),
);

// Each does the last reads of its transaction, and resolves to the fields that the record gets anew.
const REJOIN = {
  leads: () => ({}),

  async customers(transaction, company, { recordId, ownerId, to, leadIds }) {
    const freeIds = (await fetchRowsById(company.collection('leads'), leadIds, transaction))
      .filter((lead) => lead?.ownerId === ownerId && lead.stage !== 'converted')
      .map(({ id }) => id);
    if (freeIds.includes(to?.id)) {
      const { activityIds } = await fetchBelongings(company, to, transaction);
      moveActivities(transaction, company, activityIds, customerAt(recordId));
    }
    for (const id of freeIds)
      changeRecord(transaction, company, leadAt(id), { stage: 'converted', customerId: recordId });
    return { fromLeadId: freeIds[0] ?? null };
  },

  async orders(transaction, company, { ownerId, record: { customerId } }) {
    const { place, record } =
      (await fetchRemaining(company, customerAt(customerId), transaction)) ?? {};
    if (place?.collection !== 'customers') throw new Refusal(t('Restore its customer first.'));
    if (record.ownerId !== ownerId)
      throw new Refusal(t('Its customer has passed to someone else.'));
    return { customerId: record.id, customerName: record.name };
  },
};

export const restore = action({ schema: recordSchema }, ({ input: place, caller, company }) =>
  inTransaction(async (transaction) => {
    const binned = await fetchRow(binRef(company, place), transaction);
    if (!binned && (await fetchRow(refTo(company, place), transaction))) return;
    checkOwn(binned, caller);
    const fields = await REJOIN[place.collection](transaction, company, binned);
    createRecord(transaction, company, place, { ...binned.record, importedAt: null, ...fields });
    transaction.delete(binRef(company, place));
  }),
);

export const emptySalesBin = ({ companyId, ...place }) =>
  inTransaction(async (transaction) => {
    const company = companyRef(companyId);
    if (!(await fetchRow(binRef(company, place), transaction))) return;
    for (const activity of await fetchRows(activitiesAt(company, place), transaction))
      deleteActivity(transaction, company, activity);
    transaction.delete(binRef(company, place));
  });
