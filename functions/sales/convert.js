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

/** The customer takes the lead's id, so there can be only one. */
export const convertLead = action(
  { schema: convertLeadSchema },
  ({ input: { leadId }, caller, company }) =>
    inTransaction(async (transaction) => {
      const [from, to] = [leadAt(leadId), customerAt(leadId)];
      const lead = await fetchRow(refTo(company, from), transaction);
      if (lead?.ownerId !== caller.id) throw denied(t('Only its owner can convert a lead.'));
      if (lead.stage === 'converted') return { customerId: lead.customerId };

      const { activityIds } = await fetchBelongings(company, from, transaction);
      createRecord(transaction, company, to, {
        ...BLANK_RECORDS.customers,
        ...pick(lead, ['ownerId', 'name', 'company', 'phone', 'email', 'note']),
        fromLeadId: leadId,
      });
      transaction.delete(binRef(company, to));
      moveActivities(transaction, company, activityIds, to);
      changeRecord(transaction, company, from, { stage: 'converted', customerId: leadId });
      return { customerId: leadId };
    }),
);
