import { serverOnly } from '../support/rows.js';

export default [
  {
    name: 'audit entry',
    path: 'auditLog/entry',
    fields: { actorId: 'admin', summary: 'Removed Ann' },
    change: { summary: 'Nothing' },
    read: ['admin'],
  },
  {
    name: 'import progress',
    path: 'imports/staff',
    fields: { done: 0, total: 2 },
    people: { colleague: { duties: ['people'] }, manager: { duties: ['finance'] } },
    change: { done: 2 },
    get: ['admin', 'colleague'],
  },
  serverOnly('imports/staff/importSteps/0'),
  serverOnly('contactHistories/owner'),
];
