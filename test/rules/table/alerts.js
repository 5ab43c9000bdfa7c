import { serverOnly } from '../support/rows.js';

const alert = {
  path: 'alerts/first_owner',
  fields: { senderId: 'manager', recipientId: 'owner', workplaceId: null, status: 'queued' },
  change: { status: 'delivered' },
  get: ['owner', 'manager'],
};

// The manager works at the main workplace, and started both roll-calls.
const rollCallAt = (workplaceId, overseers) => [
  {
    name: `roll-call at ${workplaceId}`,
    path: 'rollCalls/first',
    fields: { senderId: 'manager', workplaceId, endedAt: null },
    change: { endedAt: 1 },
    where: [['workplaceId', '==', workplaceId]],
    read: overseers,
  },
  {
    name: `roll-call board at ${workplaceId}`,
    path: alert.path,
    fields: { ...alert.fields, workplaceId, answer: null, nextStep: 'manager' },
    change: { answer: 'safe', nextStep: null },
    where: [['workplaceId', '==', workplaceId]],
    get: ['owner', ...overseers],
    list: overseers,
  },
];

export default [
  { ...alert, name: 'received alert', where: [['recipientId', '==', 'owner']], list: ['owner'] },
  {
    ...alert,
    name: 'sent alert',
    where: [
      ['senderId', '==', 'manager'],
      ['workplaceId', '==', null],
    ],
    list: ['manager'],
  },
  ...rollCallAt('main', ['manager', 'admin']),
  ...rollCallAt('depot', ['admin']),
  {
    name: 'all roll-calls',
    path: 'rollCalls/first',
    fields: { workplaceId: 'main' },
    get: ['manager', 'admin'],
    list: ['admin'],
  },
  {
    name: 'urgent send',
    path: 'urgentSends/first',
    fields: { senderId: 'manager' },
    where: [['senderId', '==', 'manager']],
    read: ['manager'],
  },
  {
    name: 'alert usage',
    path: 'alertUsage/2027-01',
    fields: { sms: 3 },
    change: { sms: 0 },
    read: ['admin'],
  },
  serverOnly('allowances/alerts'),
  serverOnly('/alertTotals/{uid}'),
  serverOnly('/founders/{uid}'),
  serverOnly('alertHistories/owner'),
];
