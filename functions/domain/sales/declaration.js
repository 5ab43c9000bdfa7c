import { msg, t } from '../words.js';

export default {
  records: {
    leads: { textsOf: ({ phone, name, company, email }) => [phone, name, company, email] },
    customers: {
      textsOf: ({ phone, name, company, email, address, contacts = [] }) => [
        ...[phone, name, company, email, address],
        // The rules cannot look into a list, so a contact may be anything.
        ...contacts.flatMap((contact) => [contact?.name, contact?.phone]),
      ],
    },
    orders: { textsOf: ({ number, customerName, title }) => [number, customerName, title] },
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
