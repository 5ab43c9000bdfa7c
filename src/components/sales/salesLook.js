import { formatDate } from '@muster/domain/calendar';
import { formatPhone } from '@muster/domain/directory/contact';
import { formatMoney } from '@muster/domain/money';
import { isStepDue, LEAD_STAGES, ORDER_STATUSES } from '@muster/domain/sales/kinds';
import { DAY } from '@muster/domain/time';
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

export function stepPill({ nextDate }, today) {
  if (!nextDate) return { label: t('No next step'), tone: 'slate' };
  if (nextDate > today) return { label: formatDate(nextDate, 'MMMd'), tone: 'blue' };
  if (nextDate === today) return { label: t('Today'), tone: 'amber' };
  const count = (Date.parse(today) - Date.parse(nextDate)) / DAY;
  return { label: t('{count, plural, one {# day} other {# days}} late', { count }), tone: 'red' };
}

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
    importRoute: 'ImportLeads',
    hint: t('Note down anyone who might buy.'),
    placeholder: t('Name, company or phone'),
    filters: LEAD_STAGES,
    describe(lead, today) {
      const { title, details } = contactRow(lead);
      return {
        title,
        details: [...details, lead.amount && formatMoney(lead.amount, lead.currency)],
        status: isStepDue(lead, today) ? stepPill(lead, today) : salesPill(lead.stage),
      };
    },
  },
  customers: {
    newLabel: t('New customer'),
    saveLabel: t('Save customer'),
    whenEmpty: t('No customers yet'),
    route: 'Customer',
    importRoute: 'ImportCustomers',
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
      details: [order.number && `#${order.number}`, order.customerName, order.title],
      status: salesPill(order.status),
    }),
  },
};
