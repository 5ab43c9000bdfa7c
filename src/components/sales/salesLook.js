import { formatPhone } from '@muster/domain/directory/contact';
import { formatMoney } from '@muster/domain/money';
import { LEAD_STAGES, ORDER_STATUSES } from '@muster/domain/sales/kinds';

const TONES = {
  new: 'blue',
  contacted: 'indigo',
  qualified: 'amber',
  converted: 'green',
  won: 'green',
  draft: 'amber',
  lost: 'slate',
};

export const salesPill = (key) => ({
  ...(LEAD_STAGES[key] ?? ORDER_STATUSES[key]),
  tone: TONES[key],
});

export const contactFacts = ({ phone, address, note }) => ({
  Phone: phone && formatPhone(phone),
  Address: address,
  Note: note,
});

const contactRow = ({ name, company, phone }) => ({
  title: name,
  details: [company || (phone && formatPhone(phone))],
});

/** By collection: its words, routes, filters, and what a row says. */
export const SALES_LOOKS = {
  leads: {
    noun: 'lead',
    route: 'Lead',
    hint: 'Note down anyone who might buy.',
    placeholder: 'Name, company or phone',
    filters: LEAD_STAGES,
    describe: (lead) => ({ ...contactRow(lead), status: salesPill(lead.stage) }),
  },
  customers: {
    noun: 'customer',
    route: 'Customer',
    hint: 'Convert a lead, or add a customer.',
    placeholder: 'Name, company or phone',
    describe: contactRow,
  },
  orders: {
    noun: 'order',
    route: 'Order',
    hint: 'Orders that you win add up to a chart here.',
    placeholder: 'Customer or description',
    filters: ORDER_STATUSES,
    describe: (order) => ({
      title: formatMoney(order.amount, order.currency),
      details: [order.customerName, order.title],
      status: salesPill(order.status),
    }),
  },
};
