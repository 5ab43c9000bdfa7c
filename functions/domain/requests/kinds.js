import { formatDate } from '../calendar.js';
import { formatMoney } from '../money.js';
import { formatSpan } from './absence.js';

export const LEAVE_TYPES = {
  annual: { label: 'Annual' },
  sick: { label: 'Sick' },
  personal: { label: 'Personal' },
  parental: { label: 'Parental' },
  unpaid: { label: 'Unpaid' },
};

export const EXPENSE_CATEGORIES = {
  travel: { label: 'Travel' },
  meals: { label: 'Meals' },
  lodging: { label: 'Lodging' },
  supplies: { label: 'Supplies' },
  other: { label: 'Other' },
};

const moneyOf = ({ amount, currency }) => (amount === null ? '' : formatMoney(amount, currency));

const onOneDay = ({ date }) => ({ startDate: date, endDate: date });

/** For each kind of request: the days that its `fields` span, and the words that describe one. */
export const REQUEST_KINDS = {
  leave: {
    label: 'Leave request',
    isAbsence: true,
    spanOf: (fields) => fields,
    titleOf: ({ fields }) => `${LEAVE_TYPES[fields.leaveType].label} leave`,
    factsOf: ({ fields, days }) => ({
      Dates: formatSpan(fields),
      'Working days': String(days ?? ''),
      Reason: fields.reason,
    }),
  },
  expense: {
    label: 'Expense claim',
    spanOf: onOneDay,
    titleOf: (request) =>
      `${EXPENSE_CATEGORIES[request.fields.category].label}, ${moneyOf(request)}`,
    factsOf: ({ fields }) => ({ Date: formatDate(fields.date), Note: fields.note }),
  },
  correction: {
    label: 'Punch correction',
    spanOf: onOneDay,
    titleOf: ({ fields }) => `Clock-${fields.punchKind} at ${fields.clock}`,
    factsOf: ({ fields }) => ({ Shift: formatDate(fields.date), Reason: fields.reason }),
  },
  trip: {
    label: 'Business trip',
    isAbsence: true,
    spanOf: (fields) => fields,
    titleOf: ({ fields }) => `Trip to ${fields.destination}`,
    factsOf: ({ fields, ...request }) => ({
      Dates: formatSpan(fields),
      Purpose: fields.purpose,
      'Estimated cost': moneyOf(request),
    }),
  },
};

export const spanOf = ({ kind, fields }) => REQUEST_KINDS[kind].spanOf(fields);

export const titleOf = (request) => REQUEST_KINDS[request.kind].titleOf(request);
