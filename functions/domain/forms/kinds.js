// A form is a list of fields, each `{ id, kind, label, isRequired, options }`. Its answers are a map by id.
import { formatDate } from '../calendar.js';
import { nameOf } from '../directory/names.js';
import { describeMedia } from '../media/reference.js';
import { formatMoney, sumOfAmounts } from '../money.js';
import { formatCount } from '../text.js';
import { msg, t } from '../words.js';

const asTyped = (text) => text;

/** `textOf(answer, { currency, membersById })` words an answer. The other kinds are drawn. */
export const FIELD_KINDS = {
  text: { label: msg('field|Text'), blank: '', textOf: asTyped, isSearched: true },
  number: { label: msg('field|Number'), blank: '', textOf: formatCount },
  amount: {
    label: msg('Amount'),
    blank: '',
    textOf: (amount, { currency }) => formatMoney(amount, currency),
  },
  date: { label: msg('Date'), blank: '', textOf: (date) => formatDate(date) },
  choice: { label: msg('field|Choice'), blank: '', textOf: asTyped, isSearched: true },
  tick: { label: msg('field|Tick'), blank: false, textOf: (isOn) => (isOn ? t('Yes') : t('No')) },
  person: {
    label: msg('field|Person'),
    blank: '',
    textOf: (id, { membersById }) => nameOf(membersById.get(id)),
  },
  photo: { label: msg('Photo'), blank: [], isMedia: true },
  file: { label: msg('File'), blank: [], isMedia: true },
  signature: { label: msg('Signature'), blank: '' },
};

const answersWhere = (isWanted) => (fields, answers) =>
  fields.filter(isWanted).flatMap(({ id }) => answers[id] ?? []);

export const answersOfKind = (kind, fields, answers) =>
  answersWhere((field) => field.kind === kind)(fields, answers);

export const mediaIn = answersWhere(({ kind }) => FIELD_KINDS[kind].isMedia);

export const searchedIn = answersWhere(({ kind }) => FIELD_KINDS[kind].isSearched);

export const hasAmount = (fields) => fields.some(({ kind }) => kind === 'amount');

/** All its amounts together, or null if none is filled in. */
export const amountIn = (fields, answers) =>
  sumOfAmounts(answersOfKind('amount', fields, answers)) || null;

export function answerText({ id, kind }, answers, about) {
  const answer = answers[id] ?? null;
  return (answer !== null && FIELD_KINDS[kind].textOf?.(answer, about)) || '';
}

/** An answer for a spreadsheet, where numbers stay numbers and dates sort. */
export function cellOf({ id, kind }, answers, membersById) {
  const answer = answers[id] ?? null;
  if (answer === null) return null;
  if (FIELD_KINDS[kind].isMedia) return answer.map((url) => describeMedia(url).name).join('; ');
  if (kind === 'person') return membersById.get(answer)?.name;
  if (kind === 'signature') return answer.name ?? 'signed';
  if (kind === 'tick') return answer ? 'yes' : 'no';
  return answer;
}
