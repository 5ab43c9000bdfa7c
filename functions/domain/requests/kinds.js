import { workingDaysIn } from '../attendance/schedule.js';
import { formatDate } from '../calendar.js';
import { nameOf } from '../directory/names.js';
import { formatMoney } from '../money.js';
import { formatSpan } from '../spans.js';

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

const daysOf = ({ fields }, about) => (about.member ? String(workingDaysIn(fields, about)) : '');

function describeCorrection({ fields: { struck, punchKind, clock } }) {
  if (!struck) return `Clock-${punchKind} at ${clock}`;
  const before = `clock-${struck.kind} at ${struck.clock}`;
  if (!punchKind) return `Strike the ${before}`;
  return `Clock-${punchKind} at ${clock}, in place of ${struck.kind === punchKind ? struck.clock : `the ${before}`}`;
}

const shorteningOf = (shortens) => ({
  label: `Shorter ${shortens}`,
  shortens,
  titleOf: () => `Give back ${shortens} days`,
  factsOf: (request, about) => ({
    'Given back': formatSpan(request.fields),
    'Working days': daysOf(request, about),
    Reason: request.fields.reason,
  }),
});

/**
 * For each kind of request: the words that describe one.
 * `factsOf` also gets `{ member, deputy, company }`. One that `shortens` another kind is listed with it.
 */
export const REQUEST_KINDS = {
  leave: {
    label: 'Leave request',
    titleOf: ({ fields }) => `${LEAVE_TYPES[fields.leaveType].label} leave`,
    factsOf: (request, about) => ({
      Dates: formatSpan(request.fields),
      'Working days': daysOf(request, about),
      Deputy: about.deputy && nameOf(about.deputy),
      Reason: request.fields.reason,
    }),
  },
  expense: {
    label: 'Expense claim',
    titleOf: (request) =>
      `${EXPENSE_CATEGORIES[request.fields.category].label}, ${moneyOf(request)}`,
    factsOf: ({ fields }) => ({ Date: formatDate(fields.date), Note: fields.note }),
  },
  correction: {
    label: 'Punch correction',
    titleOf: describeCorrection,
    factsOf: ({ fields }) => ({ Shift: formatDate(fields.date), Reason: fields.reason }),
  },
  trip: {
    label: 'Business trip',
    titleOf: ({ fields }) => `Trip to ${fields.destination}`,
    factsOf: ({ fields, ...request }) => ({
      Dates: formatSpan(fields),
      Purpose: fields.purpose,
      'Estimated cost': moneyOf(request),
    }),
  },
  shorterLeave: shorteningOf('leave'),
  shorterTrip: shorteningOf('trip'),
};

export const kindThatShortens = (kind) =>
  Object.keys(REQUEST_KINDS).find((other) => REQUEST_KINDS[other].shortens === kind);

export const kindsListedWith = (kind) => [kind, kindThatShortens(kind)].filter(Boolean);

export const titleOf = (request) => REQUEST_KINDS[request.kind].titleOf(request);
