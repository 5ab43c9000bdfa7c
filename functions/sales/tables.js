const DATED = ['createdAt', 'updatedAt'];
const CONTACT = ['ownerId', 'name', 'company', 'phone', 'note'];

export default {
  leads: { fields: [...CONTACT, 'stage', ...DATED] },
  customers: { fields: [...CONTACT, 'address', 'fromLeadId', ...DATED] },
  orders: {
    fields: [
      'ownerId',
      'customerId',
      'customerName',
      'title',
      'amount',
      'currency',
      'status',
      'closedAt',
      ...DATED,
    ],
  },
};
