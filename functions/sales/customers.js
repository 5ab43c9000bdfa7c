import { chunk } from '@muster/domain/lists';
import { convertLeadSchema } from '@muster/domain/sales/schemas';
import { recordTerms } from '@muster/domain/search/records';
import { t } from '@muster/domain/words';
import { action, denied } from '../platform/callable.js';
import {
  fetchIds,
  fetchRow,
  fetchRowsById,
  inTransaction,
  serverTime,
} from '../platform/database.js';

// A commit may change 10 MiB, which counts the index entries of each order's terms.
const ORDERS_PER_COMMIT = 25;

/** The customer takes the lead's id, so there can be only one. */
export const convertLead = action(
  { schema: convertLeadSchema },
  async ({ input: { leadId }, caller, company }) => {
    await inTransaction(async (transaction) => {
      const leadRef = company.collection('leads').doc(leadId);
      const lead = await fetchRow(leadRef, transaction);
      if (lead?.ownerId !== caller.id) throw denied(t('Only its owner can convert a lead.'));
      if (lead.stage === 'converted') return;

      const { ownerId, name, phone, note } = lead;
      const customer = {
        ownerId,
        name,
        company: lead.company,
        phone,
        note,
        address: '',
        fromLeadId: leadId,
      };
      transaction.create(company.collection('customers').doc(leadId), {
        ...customer,
        terms: recordTerms('customers', customer),
        revision: 1,
        createdAt: serverTime(),
        updatedAt: serverTime(),
      });
      transaction.update(leadRef, { stage: 'converted', updatedAt: serverTime() });
    });
    return { customerId: leadId };
  },
);

const renameIn = (company, customerId, orderIds) =>
  inTransaction(async (transaction) => {
    const orders = company.collection('orders');
    const customer = await fetchRow(company.collection('customers').doc(customerId), transaction);
    if (!customer) return;

    for (const order of await fetchRowsById(orders, orderIds, transaction)) {
      if (order.customerId !== customerId || order.customerName === customer.name) continue;
      const terms = recordTerms('orders', { ...order, customerName: customer.name });
      transaction.update(orders.doc(order.id), { customerName: customer.name, terms });
    }
  });

/** Orders carry their customer's name, for lists and search. */
export async function renameInOrders(company, [{ id }]) {
  const orderIds = await fetchIds(company.collection('orders').where('customerId', '==', id));
  for (const some of chunk(orderIds, ORDERS_PER_COMMIT)) await renameIn(company, id, some);
}
