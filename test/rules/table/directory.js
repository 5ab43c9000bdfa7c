import { stampOf } from '@muster/domain/format';
import { MEMBERS, NOW } from '../support/rows.js';

export default [
  { name: 'company', path: '', fields: { name: 'Acme' }, change: { name: 'Mine' }, get: MEMBERS },
  {
    name: 'member',
    path: 'members/owner',
    change: { name: 'Zoë O’Neil', avatarUrl: 'media/portrait', updatedAt: NOW },
    read: MEMBERS,
    update: ['owner'],
    alsoEditable: ['writeId'],
    badUpdates: [
      { role: 'admin' },
      { duties: ['people'] },
      { signOut: { upTo: -1, except: null } },
      { rotaWorkplaceIds: ['main'] },
      { name: '' },
      { name: ' ' },
      { name: '\u200b' },
      { name: '\u3164' },
      { name: 'x'.repeat(81) },
      { avatarUrl: 'x'.repeat(201) },
      { avatarUrl: 7 },
      { writeId: stampOf('earlier') },
      { updatedAt: 1 },
    ],
  },
  {
    name: 'department',
    path: 'departments/sales',
    fields: { name: 'Sales', parentId: null },
    change: { name: 'Mine' },
    read: MEMBERS,
  },
  {
    name: 'manager’s chain',
    path: 'chains/manager',
    change: { memberIds: ['owner', 'admin'] },
    get: ['manager'],
  },
  {
    name: 'placement',
    path: 'placements/owner',
    change: { keys: ['everyone', 'department:board'] },
    get: ['owner'],
  },
];
