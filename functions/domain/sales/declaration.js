import { plural } from '../text.js';

export default {
  records: {
    leads: { textsOf: ({ phone, name, company }) => [phone, name, company] },
    customers: { textsOf: ({ phone, name, company, address }) => [phone, name, company, address] },
    orders: { textsOf: ({ customerName, title }) => [customerName, title] },
  },
  handover: {
    leads: { label: 'Leads', goesTo: 'defaultHeir' },
    customers: {
      label: 'Customers and orders',
      goesTo: 'defaultHeir',
      hintOf: ({ counts }) =>
        `${plural(counts.customers, 'customer')} with ${plural(counts.orders, 'order')}.`,
    },
  },
};
