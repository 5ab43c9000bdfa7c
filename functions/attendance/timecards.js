// A timecard is a copy of one member's punches in one month, so that a timesheet reads one document
// for each person. A punch never changes, and is copied as text, which is far quicker to read than maps.
import { startOfMonth } from '@muster/domain/calendar';
import { FieldValue } from 'firebase-admin/firestore';
import { fetchRowsById } from '../platform/database.js';

const timecardsOf = (company) => company.collection('timecards');

const timecardIdOf = (memberId, date) => `${memberId}_${startOfMonth(date)}`;

const lineOf = ({ kind, at, receivedAt, inRange, shiftDate, shift }) =>
  JSON.stringify({ kind, at, receivedAt, inRange, shiftDate, shift });

/** The arguments of the `set` that adds punches, all of one month, to a member's timecard. */
export const timecardWrite = (company, memberId, punches) => [
  timecardsOf(company).doc(timecardIdOf(memberId, punches[0].shiftDate)),
  { lines: FieldValue.arrayUnion(...punches.map(lineOf)) },
  { merge: true },
];

/** A month's punches for each of these members, in order. */
export async function fetchMonthPunches(company, members, month) {
  const ids = members.map(({ id }) => timecardIdOf(id, month));
  const cards = await fetchRowsById(timecardsOf(company), ids);
  return cards.map((card) => card?.lines.map((line) => JSON.parse(line)) ?? []);
}
