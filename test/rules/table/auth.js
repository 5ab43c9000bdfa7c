import { serverOnly } from '../support/rows.js';

export default [
  {
    name: 'account',
    path: '/accounts/{uid}',
    fields: { claims: null },
    change: { claims: { role: 'admin' } },
    get: ['owner', 'removed'],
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
