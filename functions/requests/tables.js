import { fetchWorkingDays } from './absences.js';

export default {
  requests: {
    fetchDerived: fetchWorkingDays,
    fields: [
      'memberId',
      'approverId',
      'kind',
      'status',
      'startAt',
      'endAt',
      'days',
      'amount',
      'currency',
      'fields',
      'history',
      'createdAt',
      'decidedAt',
      'steps',
      'copiedIds',
      'payment',
      'paidAt',
    ],
  },
  leaveLedgers: { file: 'leave-ledgers', fields: ['memberId', 'entries'] },
  comments: {
    file: 'request-comments',
    parent: 'requests',
    fields: ['authorId', 'text', 'createdAt'],
  },
};
