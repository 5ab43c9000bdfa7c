import { searchedIn } from '../forms/kinds.js';
import { inEnglish, msg, say } from '../words.js';
import { REQUEST_KINDS } from './kinds.js';

const SEARCHED = ['leaveType', 'leaveName', 'category', 'destination', 'reason', 'purpose', 'note'];

function textsOf({ kind, fields = {} }) {
  const name = fields.name ?? REQUEST_KINDS[kind]?.label;
  return [
    ...new Set([inEnglish(name), say(name)]),
    ...(fields.lines ?? [fields]).flatMap((part) => SEARCHED.map((field) => part[field])),
    ...searchedIn(fields.questions ?? [], fields.answers),
  ];
}

export default {
  records: {
    requests: {
      parties: { memberId: 'one', approverId: 'one', deciderIds: 'many' },
      commentedBy: (name) => msg('{name} commented on a request', { name }),
      sharedAs: msg('Shared a request'),
      textsOf,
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
