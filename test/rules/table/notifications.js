import { withDefaults } from '@muster/domain/notifications/settings';
import { COMPANY, NOW, serverOnly } from '../support/rows.js';

const STAMP = { companyId: COMPANY, pushChangedAt: NOW };

export default [
  {
    name: 'notice',
    path: 'members/owner/notices/first',
    fields: { kind: 'tasks', title: 'New task', body: '', path: '/work', readAt: null },
    change: { readAt: NOW },
    read: ['owner'],
    update: ['owner'],
    badUpdates: [{ readAt: 1000 }],
  },
  {
    name: 'notification settings',
    path: 'members/owner/settings/notifications',
    fields: { ...withDefaults(), ...STAMP },
    change: {
      ...withDefaults({ silencedKinds: ['mail', 'tasks'], hasQuietHours: true }),
      ...STAMP,
    },
    get: ['owner'],
    create: ['owner'],
    update: ['owner'],
    badUpdates: [
      { silencedKinds: 'mail' },
      { silencedKinds: ['x'.repeat(201)] },
      { hidePreviews: 'yes' },
      { hasQuietHours: 1 },
      { quietFrom: '24:00' },
      { quietUntil: 7 },
      { timeZone: '' },
      { locale: '' },
      { companyId: 'other' },
      { pushChangedAt: 1000 },
      { writeIds: ['x'.repeat(401)] },
    ],
  },
  { ...serverOnly('broadcasts/first'), fields: { memberIds: [] } },
  serverOnly('members/owner/settings/devices'),
  serverOnly('mailQueues/owner'),
  serverOnly('unreadChats/owner'),
  serverOnly('/pushDevices/{uid}'),
];
