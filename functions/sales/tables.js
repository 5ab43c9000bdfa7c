const DATED = ['createdAt', 'updatedAt'];
const CONTACT = ['ownerId', 'name', 'company', 'phone', 'note'];

export default {
  leads: {
    fields: [
      ...CONTACT,
      'stage',
      ...DATED,
      'email',
      'source',
      'amount',
      'currency',
      'nextStep',
      'nextDate',
      'lostReason',
      'customerId',
    ],
  },
  customers: {
    fields: [...CONTACT, 'address', 'fromLeadId', ...DATED, 'email', 'contacts', 'sharedIds'],
  },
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
      'number',
      'date',
      'lines',
    ],
  },
  activities: {
    file: 'sales-history',
    fields: [
      'collection',
      'recordId',
      'kind',
      'authorId',
      'at',
      'leftAt',
      'stage',
      'text',
      'arrival',
      'departure',
    ],
  },
};
