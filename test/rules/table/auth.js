import { serverOnly } from '../support/rows.js';

export default [
  {
    name: 'account',
    path: '/accounts/{uid}',
    fields: { claims: null },
    change: { claims: { role: 'admin' } },
    get: ['owner', 'removed'],
  },
  {
    name: 'account that was deleted',
    path: '/accounts/{uid}',
    fields: {},
    isMissing: true,
    get: ['owner', 'removed'],
  },
  {
    name: 'account that has signed this device out',
    path: '/accounts/{uid}',
    fields: { signOut: { upTo: 1, except: 1 } },
  },
  { name: 'company code', path: 'invites/company', fields: { code: 'ABCDEFGH' }, get: ['admin'] },
  {
    name: 'team code',
    path: 'invites/crew',
    given: { 'conversations/crew': { type: 'team', memberIds: ['owner', 'colleague'] } },
    fields: { code: 'ABCDEFGH' },
    change: { code: 'HGFEDCBA' },
    get: ['owner', 'colleague'],
  },
  ...['invitations', 'joinRequests'].map((collection) => ({
    name: `one of ${collection}`,
    path: `${collection}/owner`,
    people: { colleague: { duties: ['people'] }, manager: { duties: ['finance'] } },
    fields: { name: 'Dan' },
    change: { name: 'Eve' },
    read: ['admin', 'colleague'],
  })),
  serverOnly('/invitationOptOuts/{uid}'),
  serverOnly('/contacts/{uid}'),
  serverOnly('/signInCodes/{uid}'),
  serverOnly('/inviteCodes/{uid}'),
];
