// Other areas' rows with one thing changed, for conditions that those rows leave untried.
import { CLIENT_ID, MEMBERS } from '../support/rows.js';
import chat from './chat.js';
import media from './media.js';
import office from './office.js';

const rowNamed = (name) => [...chat, ...media, ...office].find((row) => row.name === name);

function underId(name, id, fields) {
  const row = rowNamed(name);
  return {
    ...row,
    name: `${name} under the id ${id}`,
    path: row.path.replace(/[^/]+$/, id),
    fields: { ...row.fields, ...fields },
    create: undefined,
  };
}

const spoiledBy = (name, fields) => ({
  ...rowNamed(name),
  name: `${name} with a bad ${Object.keys(fields)}`,
  badCreates: [fields],
});

export default [
  underId('comment on a task', 'chosen'),
  underId('group message', 'chosen', { clientId: 'chosen' }),
  underId('media of a message', '00'),
  spoiledBy('voice message', { kind: 'system', durationS: null }),
  spoiledBy('media header', { url: `https:${CLIENT_ID}?kind=image` }),
  {
    name: 'own urgent send',
    path: 'urgentSends/own',
    fields: { senderId: 'owner' },
    get: ['owner'],
  },
  { name: 'own chain', path: 'chains/owner', fields: { memberIds: [] }, get: ['owner'] },
  ...['announcements', 'tasks', 'requests', 'leads', 'customers', 'orders'].map((collection) => ({
    name: `one of ${collection} that is not stored yet`,
    path: `${collection}/none`,
    fields: {},
    isMissing: true,
    get: MEMBERS,
    list: collection === 'tasks' ? [] : ['admin'],
  })),
];
