import { addDays, instantOf } from '../calendar.js';
import { msg } from '../words.js';
import { OPEN_STAGES } from './kinds.js';

const closedAs =
  (status) =>
  ({ startDate, endDate }, startOf) => [
    ['status', '==', status],
    ['closedAt', '>=', startOf(startDate)],
    ['closedAt', '<', startOf(addDays(endDate, 1))],
  ];

const IS_OPEN = ['stage', 'in', OPEN_STAGES];

/** What a manager sees of each seller. The server counts and the app lists by the same filters, sorted `by` one field. */
export const FIGURES = {
  won: {
    label: msg('Won'),
    collection: 'orders',
    where: closedAs('won'),
    by: 'closedAt',
    isMoney: true,
  },
  open: {
    label: msg('Open orders'),
    collection: 'orders',
    where: ({ endDate }) => [
      ['status', '==', 'draft'],
      ['date', '<=', endDate],
    ],
    by: 'date',
    isMoney: true,
  },
  lost: {
    label: msg('Lost'),
    collection: 'orders',
    where: closedAs('lost'),
    by: 'closedAt',
    isMoney: true,
  },
  pipeline: {
    label: msg('Open leads'),
    collection: 'leads',
    where: () => [IS_OPEN],
    by: 'createdAt',
    isMoney: true,
  },
  stalled: {
    label: msg('No next step'),
    collection: 'leads',
    where: () => [IS_OPEN, ['nextDate', '==', '']],
    by: 'createdAt',
  },
  quiet: {
    label: msg('Not contacted'),
    collection: 'customers',
    where: ({ quietDate }, startOf) => [['contactedAt', '<', startOf(quietDate)]],
    by: 'contactedAt',
  },
};

/** `dates` are `{ startDate, endDate, quietDate }`. */
export const filtersOf = (figure, dates, timeZone) =>
  FIGURES[figure].where(dates, (date) => instantOf(date, '00:00', timeZone));
