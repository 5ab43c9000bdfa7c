import { serverOnly } from '../support/rows.js';

const alert = {
  path: 'alerts/first_owner',
  fields: { senderId: 'manager', recipientId: 'owner', status: 'queued' },
  change: { status: 'delivered' },
  get: ['owner', 'manager'],
};

export default [
  { ...alert, name: 'received alert', where: [['recipientId', '==', 'owner']], list: ['owner'] },
  { ...alert, name: 'sent alert', where: [['senderId', '==', 'manager']], list: ['manager'] },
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
  serverOnly('alertHistories/owner'),
];
