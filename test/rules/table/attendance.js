import { TRACKS_KEPT_FOR } from '@muster/domain/attendance/track';
import { MEMBERS, serverOnly } from '../support/rows.js';

const kept = { memberId: 'owner', expiresAt: 1000 + TRACKS_KEPT_FOR };
const ownersAlone = {
  where: [['memberId', '==', 'owner']],
  read: ['owner'],
  create: ['owner'],
  takesAnyFormat: true,
};
const badlyKept = [{ memberId: 'colleague' }, { expiresAt: kept.expiresAt + 1 }];

export default [
  {
    name: 'punch',
    path: 'attendance/one',
    fields: { memberId: 'owner', inRange: false, late: true },
    change: { inRange: true, late: false },
    where: [['memberId', 'in', ['owner']]],
    read: ['owner', 'manager', 'admin'],
  },
  {
    name: 'correction',
    path: 'corrections/one',
    fields: { memberId: 'owner', shiftDate: '2027-01-04' },
    change: { shiftDate: '2027-01-05' },
    where: [['memberId', 'in', ['owner']]],
    read: ['owner', 'manager', 'admin'],
  },
  serverOnly('timecards/owner_2027-01-01'),
  { name: 'who is away', path: 'away/2027-01-04', fields: { people: {} }, read: MEMBERS },
  {
    name: 'track point',
    path: 'trackPoints/one',
    fields: { ...kept, sessionId: 'one', at: 1000, lat: 40.7, lng: -74 },
    change: { lat: 1 },
    ...ownersAlone,
    badCreates: [...badlyKept, { sessionId: '' }, { lat: 91 }, { lng: -181 }, { at: 'noon' }],
  },
  {
    name: 'route',
    path: 'routes/one',
    fields: { ...kept, startedAt: 1000, endedAt: 2000, distanceM: 5 },
    change: { endedAt: 3000, distanceM: 9.5 },
    ...ownersAlone,
    update: ['owner'],
    badCreates: [
      ...badlyKept,
      { distanceM: -1 },
      { endedAt: 'noon' },
      { endedAt: Date.parse('9999-12-31') },
    ],
    badUpdates: [{ endedAt: 1500 }],
  },
];
