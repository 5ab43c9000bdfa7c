export default [
  { name: 'Leads', path: 'leads', isList: true },
  { name: 'Lead', path: 'leads/:id', list: 'Leads' },
  { name: 'LeadForm', path: 'edit-lead/:id?', list: 'Leads' },
  { name: 'Customers', path: 'customers', isList: true },
  { name: 'Customer', path: 'customers/:id', list: 'Customers' },
  { name: 'CustomerForm', path: 'edit-customer/:id?', list: 'Customers' },
  { name: 'Sales', path: 'sales', isList: true },
  { name: 'Order', path: 'orders/:id', list: 'Sales' },
  { name: 'OrderForm', path: 'edit-order/:id?', list: 'Sales' },
];
