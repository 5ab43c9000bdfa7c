import { MEMBERS } from '../support/rows.js';

export default [
  { name: 'company', path: '', fields: { name: 'Acme' }, change: { name: 'Mine' }, get: MEMBERS },
  { name: 'member', path: 'members/owner', change: { role: 'admin' }, read: MEMBERS },
];
