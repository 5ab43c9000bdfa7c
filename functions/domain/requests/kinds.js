import { workingDaysIn } from '../attendance/schedule.js';
import { formatDate, formatTime } from '../calendar.js';
import { nameOf } from '../directory/names.js';
import { hasDuty } from '../duties.js';
import { formatMoney } from '../money.js';
import { formatSpan } from '../spans.js';
import { formatCount } from '../text.js';
import { msg, say, t } from '../words.js';

export const LEAVE_TYPES = {
  annual: { label: msg('Annual'), title: msg('Annual leave') },
  sick: { label: msg('Sick'), title: msg('Sick leave') },
  personal: { label: msg('Personal'), title: msg('Personal leave') },
  parental: { label: msg('Parental'), title: msg('Parental leave') },
  unpaid: { label: msg('Unpaid'), title: msg('Unpaid leave') },
};

export const EXPENSE_CATEGORIES = {
  travel: { label: msg('Travel') },
  meals: { label: msg('Meals') },
  lodging: { label: msg('Lodging') },
  supplies: { label: msg('Supplies') },
  other: { label: msg('Other') },
};

const moneyOf = ({ amount, currency }) => (amount === null ? '' : formatMoney(amount, currency));

const daysOf = ({ fields }, { schedule }) =>
  schedule ? formatCount(workingDaysIn(fields, schedule)) : '';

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
    [t('Working days')]: daysOf(request, about),
    [t('Reason')]: request.fields.reason,
  }),
});

/**
 * For each kind of request: the words that describe one, and the `duty` that opens everyone’s.
 * `factsOf` also gets `{ schedule, deputy }`. One that `shortens` another kind is listed with it.
 */
export const REQUEST_KINDS = {
  leave: {
    label: msg('Leave request'),
    duty: 'people',
    titleOf: ({ fields }) => say(LEAVE_TYPES[fields.leaveType].title),
    factsOf: (request, about) => ({
      [t('Dates')]: formatSpan(request.fields),
      [t('Working days')]: daysOf(request, about),
      [t('Deputy')]: about.deputy && nameOf(about.deputy),
      [t('Reason')]: request.fields.reason,
    }),
  },
  expense: {
    label: msg('Expense claim'),
    duty: 'finance',
    titleOf: (request) =>
      say([EXPENSE_CATEGORIES[request.fields.category].label, moneyOf(request)]),
    factsOf: ({ fields }) => ({ [t('Date')]: formatDate(fields.date), [t('Note')]: fields.note }),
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
  shorterLeave: shorteningOf('leave', msg('Shorter leave'), msg('Give back leave days')),
  shorterTrip: shorteningOf('trip', msg('Shorter trip'), msg('Give back trip days')),
};

export const kindThatShortens = (kind) =>
  Object.keys(REQUEST_KINDS).find((other) => REQUEST_KINDS[other].shortens === kind);

export const kindsListedWith = (kind) => [kind, kindThatShortens(kind)].filter(Boolean);

/** The kinds of which a member may read everyone’s. */
export const kindsOpenTo = (member) =>
  Object.keys(REQUEST_KINDS).filter((kind) =>
    hasDuty(member, REQUEST_KINDS[REQUEST_KINDS[kind].shortens ?? kind].duty),
  );

export const titleOf = (request) => REQUEST_KINDS[request.kind].titleOf(request);
