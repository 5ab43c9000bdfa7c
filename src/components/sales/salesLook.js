import { formatPhone } from '@muster/domain/directory/contact';
import { formatMoney } from '@muster/domain/money';
import { LEAD_STAGES, ORDER_STATUSES } from '@muster/domain/sales/kinds';
import { say, t } from '@muster/domain/words';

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
  label: say((LEAD_STAGES[key] ?? ORDER_STATUSES[key])?.label),
  tone: TONES[key],
});

export const contactFacts = ({ phone, address, note }) => ({
  [t('Phone')]: phone && formatPhone(phone),
  [t('Address')]: address,
  [t('Note')]: note,
});

const contactRow = ({ name, company, phone }) => ({
  title: name,
  details: [company || (phone && formatPhone(phone))],
});

/** By collection: its words, routes, filters, and what a row says. */
export const SALES_LOOKS = {
  leads: {
    newLabel: t('New lead'),
    saveLabel: t('Save lead'),
    whenEmpty: t('No leads yet'),
    route: 'Lead',
    hint: t('Note down anyone who might buy.'),
    placeholder: t('Name, company or phone'),
    filters: LEAD_STAGES,
    describe: (lead) => ({ ...contactRow(lead), status: salesPill(lead.stage) }),
  },
  customers: {
    newLabel: t('New customer'),
    saveLabel: t('Save customer'),
    whenEmpty: t('No customers yet'),
    route: 'Customer',
    hint: t('Convert a lead, or add a customer.'),
    placeholder: t('Name, company or phone'),
    describe: contactRow,
  },
  orders: {
    newLabel: t('New order'),
    saveLabel: t('Save order'),
    whenEmpty: t('No orders yet'),
    route: 'Order',
    hint: t('Orders that you win add up to a chart here.'),
    placeholder: t('Customer or description'),
    filters: ORDER_STATUSES,
    describe: (order) => ({
      title: formatMoney(order.amount, order.currency),
      details: [order.customerName, order.title],
      status: salesPill(order.status),
    }),
  },
};
