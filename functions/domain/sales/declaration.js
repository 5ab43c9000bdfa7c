import { msg, t } from '../words.js';

export default {
  records: {
    leads: { textsOf: ({ phone, name, company }) => [phone, name, company] },
    customers: { textsOf: ({ phone, name, company, address }) => [phone, name, company, address] },
    orders: { textsOf: ({ customerName, title }) => [customerName, title] },
  },
  handover: {
    leads: { label: msg('Leads'), goesTo: 'defaultHeir' },
    customers: {
      label: msg('Customers and orders'),
      goesTo: 'defaultHeir',
      hintOf: ({ counts }) =>
        t(
          '{customers, plural, one {# customer} other {# customers}} with {orders, plural, one {# order} other {# orders}}.',
          { customers: counts.customers, orders: counts.orders },
        ),
    },
  },
};
