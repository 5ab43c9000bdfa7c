// A timecard is a copy of one member's punches in one month. So a timesheet reads one document for
// each person, and a new punch locks only its own member's. A punch never changes, and is copied as
// text, which is quicker to read than maps.
import { dateAt, startOfMonth } from '@muster/domain/calendar';
import { DAY } from '@muster/domain/time';
import { FieldValue } from 'firebase-admin/firestore';
import { fetchRowsById } from '../platform/database.js';

// A day each for the shift before, a night shift's date, and the time zone.
const REACH = 3 * DAY;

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

async function fetchTimecards(company, ids, transaction) {
  const cards = await fetchRowsById(timecardsOf(company), ids, transaction);
  return cards.map((card) => card?.lines.map((line) => JSON.parse(line)) ?? []);
}

/** A month's punches for each of these members. */
export const fetchMonthPunches = (company, members, month) =>
  fetchTimecards(
    company,
    members.map(({ id }) => timecardIdOf(id, month)),
  );

/** A member's punches in order, with at least those of the shifts on either side of a time. */
export async function fetchPunchesAround(company, memberId, at, transaction) {
  const ids = [at - REACH, at + REACH].map((time) => timecardIdOf(memberId, dateAt(time, 'UTC')));
  const punches = await fetchTimecards(company, [...new Set(ids)], transaction);
  return punches.flat().sort((a, b) => a.at - b.at);
}
