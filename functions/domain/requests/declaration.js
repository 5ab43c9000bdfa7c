import { inEnglish, msg } from '../words.js';
import { REQUEST_KINDS } from './kinds.js';

const SEARCHED = ['leaveType', 'category', 'destination', 'reason', 'purpose', 'note'];

export default {
  records: {
    requests: {
      parties: { memberId: 'one', approverId: 'one' },
      sharedAs: msg('Shared a request'),
      textsOf: ({ kind, fields }) => [
        inEnglish(REQUEST_KINDS[kind]?.label),
        ...SEARCHED.map((name) => fields?.[name]),
      ],
    },
  },
  handover: {
    approvals: {
      label: msg('Waiting approvals'),
      goesTo: 'manager',
      noneLabel: msg('Each requester’s manager'),
    },
  },
};
