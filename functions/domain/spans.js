// Leave and trips span `{ startDate, startHalf, endDate, endHalf }`, where a half is 'am' or 'pm'.
import { addDays, datesWords, endOfMonth, instantOf } from './calendar.js';
import { msg, say, t } from './words.js';

const firstHalfOf = ({ startDate, startHalf = 'am' }) => `${startDate} ${startHalf}`;
const lastHalfOf = ({ endDate, endHalf = 'pm' }) => `${endDate} ${endHalf}`;

export const spanOfMonth = (month) => ({ startDate: month, endDate: endOfMonth(month) });

export const endsBeforeItStarts = (span) => lastHalfOf(span) < firstHalfOf(span);

export const overlaps = (a, b) =>
  firstHalfOf(a) <= lastHalfOf(b) && firstHalfOf(b) <= lastHalfOf(a);

/** The halves of a date that a span covers: none, one or both. */
export const halvesOn = (date, span) =>
  ['am', 'pm'].filter((half) =>
    overlaps(span, { startDate: date, startHalf: half, endDate: date, endHalf: half }),
  );

export const instantsOf = ({ startDate, startHalf, endDate, endHalf }, timeZone) => ({
  startAt: instantOf(startDate, startHalf === 'pm' ? '12:00' : '00:00', timeZone),
  endAt:
    endHalf === 'am'
      ? instantOf(endDate, '12:00', timeZone)
      : instantOf(addDays(endDate, 1), '00:00', timeZone),
});

export function spanWords({ startDate, startHalf, endDate, endHalf }) {
  const dates = datesWords(startDate, endDate);
  if (startHalf !== 'pm') return endHalf === 'am' ? msg('{dates}, until midday', { dates }) : dates;
  return endHalf === 'am'
    ? msg('{dates}, from midday, until midday', { dates })
    : msg('{dates}, from midday', { dates });
}

export const formatSpan = (span) => say(spanWords(span));

/** Why the `part` of a span cannot be given back, or null if it can. */
export function obstacleToShortening(span, part) {
  if (firstHalfOf(part) < firstHalfOf(span) || lastHalfOf(part) > lastHalfOf(span))
    return t('Only days within {dates} can be given back.', { dates: formatSpan(span) });
  if (firstHalfOf(part) > firstHalfOf(span) && lastHalfOf(part) < lastHalfOf(span))
    return t(
      'Give back the first days or the last. For a day between, give back all from there on, and ask for the rest again.',
    );
  return null;
}

/** What is left of a span without its first or last `part`, or null if that is all of it. */
export function shortenedBy(part, span) {
  if (firstHalfOf(part) > firstHalfOf(span)) {
    return part.startHalf === 'pm'
      ? { ...span, endDate: part.startDate, endHalf: 'am' }
      : { ...span, endDate: addDays(part.startDate, -1), endHalf: 'pm' };
  }
  if (lastHalfOf(part) === lastHalfOf(span)) return null;
  return part.endHalf === 'am'
    ? { ...span, startDate: part.endDate, startHalf: 'pm' }
    : { ...span, startDate: addDays(part.endDate, 1), startHalf: 'am' };
}

/** The days that a request is about. */
export const spanOf = ({ fields }) =>
  fields.date ? { startDate: fields.date, endDate: fields.date } : fields;
