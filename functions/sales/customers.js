import { Refusal } from '@muster/domain/refusal';
import { convertLeadSchema } from '@muster/domain/sales/schemas';
import { termsOf } from '@muster/domain/sales/terms';
import { action } from '../platform/callable.js';
import { fetchRow, fetchRows, inTransaction, serverTime } from '../platform/database.js';

/** The customer takes the lead's id, so there can be only one. */
export const convertLead = action(
  { schema: convertLeadSchema },
  async ({ input: { leadId }, caller, company }) => {
    await inTransaction(async (transaction) => {
      const leadRef = company.collection('leads').doc(leadId);
      const lead = await fetchRow(leadRef, transaction);
      if (lead?.ownerId !== caller.id)
        throw new Refusal('Only its owner can convert a lead.', { code: 'permission-denied' });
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
        terms: termsOf('customers', customer),
        revision: 1,
        createdAt: serverTime(),
        updatedAt: serverTime(),
      });
      transaction.update(leadRef, { stage: 'converted', updatedAt: serverTime() });
    });
    return { customerId: leadId };
  },
);

/** Orders carry their customer's name, for lists and search. */
export const renameInOrders = (company, [{ id }]) =>
  inTransaction(async (transaction) => {
    const orders = company.collection('orders');
    const customer = await fetchRow(company.collection('customers').doc(id), transaction);
    if (!customer) return;

    for (const order of await fetchRows(orders.where('customerId', '==', id), transaction)) {
      const terms = termsOf('orders', { ...order, customerName: customer.name });
      if (order.customerName !== customer.name)
        transaction.update(orders.doc(order.id), { customerName: customer.name, terms });
    }
  });
