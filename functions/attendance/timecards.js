// A timecard is a copy of one member's punches in one month. So a timesheet reads one document for
// each person, and a new punch locks only its own member's. A punch never changes, and is copied as
// text, which is quicker to read than maps.
import { monthsBetween, startOfMonth } from '@muster/domain/calendar';
import { chunk } from '@muster/domain/lists';
import { FieldValue } from 'firebase-admin/firestore';
import { fetchRowsById } from '../platform/database.js';

const timecardsOf = (company) => company.collection('timecards');

const timecardIdOf = (memberId, date) => `${memberId}_${startOfMonth(date)}`;

const lineOf = ({ kind, at, receivedAt, inRange, shiftDate, shift, isBreak, isMocked }) =>
  JSON.stringify({ kind, at, receivedAt, inRange, shiftDate, shift, isBreak, isMocked });

/** The arguments of the `set` that adds punches, all of one month, to a member's timecard. */
export const timecardWrite = (company, memberId, punches) => [
  timecardsOf(company).doc(timecardIdOf(memberId, punches[0].shiftDate)),
  { lines: FieldValue.arrayUnion(...punches.map(lineOf)) },
  { merge: true },
];

/** For each of these members, the punches of every month that a span of dates touches. */
export async function fetchPunchesDuring(company, members, span, transaction) {
  const months = monthsBetween(span.startDate, span.endDate);
  const ids = members.flatMap(({ id }) => months.map((month) => timecardIdOf(id, month)));
  const cards = await fetchRowsById(timecardsOf(company), ids, transaction);
  return chunk(cards, months.length).map((own) =>
    own.flatMap((card) => card?.lines.map((line) => JSON.parse(line)) ?? []),
  );
}
