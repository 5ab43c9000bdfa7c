import { REQUEST_KINDS } from './kinds.js';

const SEARCHED = ['leaveType', 'category', 'destination', 'reason', 'purpose', 'note'];

export default {
  records: {
    requests: {
      parties: { memberId: 'one', approverId: 'one' },
      textsOf: ({ kind, fields }) => [
        REQUEST_KINDS[kind]?.label,
        ...SEARCHED.map((name) => fields?.[name]),
      ],
    },
  },
  handover: {
    approvals: {
      label: 'Waiting approvals',
      goesTo: 'manager',
      noneLabel: 'Each requester’s manager',
    },
  },
};
