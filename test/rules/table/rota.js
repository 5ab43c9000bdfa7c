import { DAY } from '@muster/domain/time';
import { MEMBERS, serverOnly } from '../support/rows.js';

const weekOf = (memberId, workplaceId) => ({
  fields: { memberId, workplaceId, week: '2027-01-04', days: {} },
  where: [
    ['memberId', 'in', [memberId]],
    ['workplaceId', '==', workplaceId],
  ],
});

const swapOf = (status, workplaceId) => ({
  path: 'swaps/one',
  fields: { partyIds: ['owner'], status, workplaceId },
  change: { status: 'approved' },
  where: [
    ['partyIds', 'array-contains', 'owner'],
    ['status', '==', status],
    ['workplaceId', '==', workplaceId],
  ],
});

function shiftDayIn(days, read) {
  const dateAt = Date.now() + days * DAY;
  return {
    name: `the hours of everyone, ${days} days from now`,
    path: 'shiftDays/2027-01-04',
    fields: { dateAt, people: {} },
    get: read,
  };
}

export default [
  { name: 'published week', path: 'rotas/one', ...weekOf('owner', 'main'), read: MEMBERS },
  {
    name: 'published week at another workplace',
    path: 'rotas/one',
    ...weekOf('owner', 'depot'),
    read: ['owner', 'manager', 'admin'],
  },
  { name: 'open shifts', path: 'rotas/one', ...weekOf('open-main', 'moved'), read: MEMBERS },
  {
    name: 'open shifts at another workplace',
    path: 'rotas/one',
    ...weekOf('open-depot', 'depot'),
    read: ['admin'],
  },
  {
    name: 'draft of open shifts',
    path: 'rotaDrafts/one',
    given: { 'chains/colleague': { memberIds: [] } },
    ...weekOf('open-main', 'main'),
    read: ['manager', 'admin'],
  },
  {
    name: 'draft of open shifts at another workplace',
    path: 'rotaDrafts/one',
    ...weekOf('open-depot', 'depot'),
    read: ['admin'],
  },
  {
    name: 'draft week, for a planner who is then removed',
    path: 'rotaDrafts/one',
    people: { owner: { duties: ['rota'], rotaWorkplaceIds: ['main'] } },
    ...weekOf('someone', 'main'),
    read: ['owner', 'admin'],
  },
  {
    name: 'draft week',
    path: 'rotaDrafts/one',
    ...weekOf('owner', 'main'),
    read: ['manager', 'admin'],
  },
  ...[
    ['depot', ['colleague']],
    ['other', []],
  ].flatMap(([workplaceId, holder]) => {
    const people = { colleague: { duties: ['rota'], rotaWorkplaceIds: [workplaceId] } };
    const name = `for the Rota duty of ${workplaceId}`;
    return [
      {
        name: `depot’s draft, ${name}`,
        path: 'rotaDrafts/one',
        people,
        ...weekOf('someone', 'depot'),
        read: ['admin', ...holder],
      },
      {
        name: `depot’s week, ${name}`,
        path: 'rotas/one',
        people,
        ...weekOf('someone', 'depot'),
        read: ['admin', ...holder],
      },
      {
        name: `depot’s swap, ${name}`,
        people,
        ...swapOf('asked', 'depot'),
        read: ['owner', 'admin', ...holder],
      },
    ];
  }),
  ...['people', 'finance'].flatMap((duty) =>
    ['attendance', 'corrections', 'rotas', 'rotaDrafts'].map((collection) => ({
      name: `anyone’s ${collection}, for the duty ${duty}`,
      path: `${collection}/one`,
      people: { colleague: { duties: [duty] } },
      ...weekOf('someone', 'depot'),
      read: collection === 'rotaDrafts' ? ['admin'] : ['admin', 'colleague'],
    })),
  ),
  { name: 'swap', ...swapOf('asked', 'main'), read: ['owner', 'admin'] },
  { name: 'offered swap', ...swapOf('offered', 'main'), read: MEMBERS },
  { name: 'offered swap elsewhere', ...swapOf('offered', 'depot'), read: ['owner', 'admin'] },
  ...['payPeriods', 'payPeriodParts', 'signOffs'].map((collection) =>
    serverOnly(`${collection}/one`),
  ),
  shiftDayIn(-2.5, MEMBERS),
  shiftDayIn(1.6, MEMBERS),
  shiftDayIn(2.5, []),
  shiftDayIn(-3, []),
];
