import { fetchLateness } from './lateness.js';

export default {
  attendance: {
    groupedBy: 'memberId',
    fetchDerived: fetchLateness,
    fields: [
      'memberId',
      'kind',
      'at',
      'receivedAt',
      'shiftDate',
      'workplaceId',
      'lat',
      'lng',
      'accuracyM',
      'inRange',
      'late',
      'note',
      'isBreak',
      'isMocked',
    ],
  },
  corrections: { fields: ['memberId', 'shiftDate', 'added', 'struck', 'enteredBy', 'reason'] },
};
