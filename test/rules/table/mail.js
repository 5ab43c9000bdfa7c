import { serverOnly } from '../support/rows.js';

export default [
  {
    name: 'mail account',
    path: 'mailAccounts/owner',
    fields: { memberId: 'owner', secretRef: 'mine' },
    change: { secretRef: 'theirs' },
    get: ['owner'],
  },
  {
    name: 'mail item',
    path: 'mailAccounts/owner/mailItems/first',
    fields: { memberId: 'owner', flagged: false },
    change: { flagged: true },
    read: ['owner'],
  },
  serverOnly('/mailSecrets/{uid}'),
];
