export default [
  { name: 'Leads', path: 'leads' },
  { name: 'Lead', path: 'leads/:id' },
  { name: 'LeadForm', path: 'edit-lead/:id?' },
  { name: 'Customers', path: 'customers' },
  { name: 'Customer', path: 'customers/:id' },
  { name: 'CustomerForm', path: 'edit-customer/:id?' },
  { name: 'Sales', path: 'sales' },
  { name: 'Order', path: 'orders/:id' },
  { name: 'OrderForm', path: 'edit-order/:id?' },
];
