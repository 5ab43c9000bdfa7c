import { DAY } from '@muster/domain/time';
import { MEMBERS } from '../support/rows.js';

const weekOf = (memberId, workplaceId) => ({
  fields: { memberId, workplaceId, week: '2027-01-04', days: {} },
  where: [
    ['memberId', 'in', [memberId]],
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
    read: ['manager', 'admin'],
  },
  {
    name: 'draft week',
    path: 'rotaDrafts/one',
    ...weekOf('owner', 'main'),
    read: ['manager', 'admin'],
  },
  shiftDayIn(0, MEMBERS),
  shiftDayIn(5, []),
  shiftDayIn(-6, []),
];
