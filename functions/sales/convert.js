import { randomUUID } from 'node:crypto';
import { pick } from '@muster/domain/edits';
import { BLANK_RECORDS } from '@muster/domain/sales/kinds';
import { convertLeadSchema } from '@muster/domain/sales/schemas';
import { t } from '@muster/domain/words';
import { action, denied } from '../platform/callable.js';
import { fetchRow, inTransaction } from '../platform/database.js';
import {
  binRef,
  changeRecord,
  createRecord,
  customerAt,
  fetchBelongings,
  leadAt,
  moveActivities,
  refTo,
} from './records.js';

/** The lead's own id, unless the customer of an earlier conversion has it, restored or in the bin. */
async function fetchFreePlace(company, leadId, transaction) {
  const place = customerAt(leadId);
  const holders = await transaction.getAll(refTo(company, place), binRef(company, place));
  return holders.some(({ exists }) => exists) ? customerAt(randomUUID()) : place;
}

export const convertLead = action(
  { schema: convertLeadSchema },
  ({ input: { leadId }, caller, company }) =>
    inTransaction(async (transaction) => {
      const from = leadAt(leadId);
      const lead = await fetchRow(refTo(company, from), transaction);
      if (lead?.ownerId !== caller.id) throw denied(t('Only its owner can convert a lead.'));
      if (lead.stage === 'converted') return { customerId: lead.customerId };

      const to = await fetchFreePlace(company, leadId, transaction);
      const { activityIds } = await fetchBelongings(company, from, transaction);
      createRecord(transaction, company, to, {
        ...BLANK_RECORDS.customers,
        ...pick(lead, ['ownerId', 'name', 'company', 'phone', 'email', 'note']),
        fromLeadId: leadId,
      });
      moveActivities(transaction, company, activityIds, to);
      changeRecord(transaction, company, from, { stage: 'converted', customerId: to.id });
      return { customerId: to.id };
    }),
);
