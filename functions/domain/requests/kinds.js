import { formatDate, formatTime } from '../calendar.js';
import { nameOf } from '../directory/names.js';
import { hasAmount } from '../forms/kinds.js';
import { formatMoney } from '../money.js';
import { formatSpan } from '../spans.js';
import { formatCount } from '../text.js';
import { msg, say, t } from '../words.js';
import { EXPENSE_CATEGORIES } from './expenses.js';
import { leaveTitleOf } from './leaveTypes.js';

const moneyOf = ({ amount, currency }) => (amount === null ? '' : formatMoney(amount, currency));

const daysOf = ({ days }) => (typeof days === 'number' ? formatCount(days) : '');

function describeClaim({ fields: { lines }, ...claim }) {
  const categories = new Set(lines.map(({ category }) => EXPENSE_CATEGORIES[category].label));
  return say([...categories, moneyOf(claim)]);
}

function describeCorrection({ fields: { struck, punchKind, clock } }) {
  const values = {
    kind: punchKind,
    time: punchKind && formatTime(clock),
    struckKind: struck?.kind,
    struckTime: struck && formatTime(struck.clock),
  };
  if (!struck)
    return t('{kind, select, in {Clock-in at {time}} other {Clock-out at {time}}}', values);
  if (!punchKind)
    return t(
      '{struckKind, select, in {Strike the clock-in at {struckTime}} other {Strike the clock-out at {struckTime}}}',
      values,
    );
  return struck.kind === punchKind
    ? t(
        '{kind, select, in {Clock-in at {time}, in place of {struckTime}} other {Clock-out at {time}, in place of {struckTime}}}',
        values,
      )
    : t(
        '{kind, select, in {Clock-in at {time}, in place of the clock-out at {struckTime}} other {Clock-out at {time}, in place of the clock-in at {struckTime}}}',
        values,
      );
}

const shorteningOf = (shortens, label, title) => ({
  label,
  shortens,
  titleOf: () => say(title),
  factsOf: (request, about) => ({
    [t('Given back')]: formatSpan(request.fields),
    [t('Working days')]: daysOf(about),
    [t('Reason')]: request.fields.reason,
  }),
});

/**
 * For each kind of request: the words that describe one, and the `duty` that opens everyone’s.
 * `factsOf` also gets `{ days, deputy }`. One that `shortens` another kind is listed with it.
 */
export const REQUEST_KINDS = {
  leave: {
    label: msg('Leave request'),
    duty: 'people',
    titleOf: ({ fields }) => say(leaveTitleOf(fields)),
    factsOf: (request, about) => ({
      [t('Dates')]: formatSpan(request.fields),
      [t('Working days')]: daysOf(about),
      [t('Deputy')]: about.deputy && nameOf(about.deputy),
      [t('Reason')]: request.fields.reason,
    }),
  },
  expense: {
    label: msg('Expense claim'),
    duty: 'finance',
    titleOf: describeClaim,
  },
  correction: {
    label: msg('Punch correction'),
    titleOf: describeCorrection,
    factsOf: ({ fields }) => ({
      [t('Shift')]: formatDate(fields.date),
      [t('Reason')]: fields.reason,
    }),
  },
  trip: {
    label: msg('Business trip'),
    duty: 'finance',
    titleOf: ({ fields }) => t('Trip to {destination}', { destination: fields.destination }),
    factsOf: ({ fields, ...request }) => ({
      [t('Dates')]: formatSpan(fields),
      [t('Purpose')]: fields.purpose,
      [t('Estimated cost')]: moneyOf(request),
    }),
  },
  form: {
    label: msg('noun|Form'),
    titleOf: (request) => say([request.fields.name, moneyOf(request)].filter(Boolean)),
  },
  shorterLeave: shorteningOf('leave', msg('Shorter leave'), msg('Give back leave days')),
  shorterTrip: shorteningOf('trip', msg('Shorter trip'), msg('Give back trip days')),
};

/** Those whose route an admin can set, besides each form. Giving days back takes the manager alone. */
export const ROUTED_KINDS = ['leave', 'expense', 'trip', 'correction'];

export const kindThatShortens = (kind) =>
  Object.keys(REQUEST_KINDS).find((other) => REQUEST_KINDS[other].shortens === kind);

export const kindsListedWith = (kind) => [kind, kindThatShortens(kind)].filter(Boolean);

/** The duty whose holders may read a request, or null. */
export function dutyOver({ kind, fields }) {
  if (kind === 'form') return hasAmount(fields.questions) ? 'finance' : null;
  return REQUEST_KINDS[REQUEST_KINDS[kind].shortens ?? kind].duty ?? null;
}

export const titleOf = (request) => REQUEST_KINDS[request.kind].titleOf(request);
