import { MEMBERS, serverOnly } from '../support/rows.js';

const HOLDERS = { people: 'colleague', finance: 'manager' };

const requestRow = (name, fields, filter, { readers, listers = readers, ...row }) => ({
  name: `request ${name}`,
  path: 'requests/one',
  fields: {
    memberId: 'owner',
    approverId: 'admin',
    deciderIds: [],
    copiedIds: [],
    involved: {},
    duty: null,
    ...fields,
  },
  change: { status: 'approved' },
  where: [filter],
  get: ['owner', 'admin', ...readers],
  list: ['admin', ...listers],
  ...row,
});

const involved = { colleague: true };
const colleague = { readers: ['colleague'] };

const ledgerRow = (name, duty, readers) => ({
  name,
  path: 'leaveLedgers/owner',
  people: { colleague: { duties: [duty] } },
  fields: { memberId: 'owner', entries: [] },
  change: { entries: [{ days: 9 }] },
  where: [['memberId', 'in', ['owner']]],
  read: ['owner', 'manager', 'admin', ...readers],
});

export default [
  requestRow(
    'for an earlier approver',
    { deciderIds: ['colleague'], involved },
    ['deciderIds', 'array-contains', 'colleague'],
    colleague,
  ),
  requestRow(
    'for someone copied',
    { copiedIds: ['colleague'], involved },
    ['copiedIds', 'array-contains', 'colleague'],
    colleague,
  ),
  requestRow('found by search', { involved }, ['involved.colleague', '==', true], colleague),
  requestRow(
    'for a later approver who has not been reached',
    { steps: [{ who: 'manager' }, { who: 'person', memberId: 'colleague' }] },
    ['memberId', '==', 'owner'],
    { readers: [], listers: ['owner'] },
  ),
  ...['people', 'finance', null].map((duty) =>
    requestRow(
      `that is open to the duty ${duty}`,
      { duty },
      duty ? ['duty', 'in', [duty]] : ['duty', '==', null],
      {
        people: { colleague: { duties: ['people'] }, manager: { duties: ['finance'] } },
        readers: duty ? [HOLDERS[duty]] : [],
      },
    ),
  ),
  {
    name: 'request form',
    path: 'requestForms/one',
    fields: { isOn: true },
    change: { isOn: false },
    read: MEMBERS,
  },
  serverOnly('requestForms/one/versions/1'),
  ledgerRow('leave ledger, for People', 'people', ['colleague']),
  ledgerRow('leave ledger, for Finance', 'finance', []),
];
