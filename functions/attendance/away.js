import { awayEntryOf } from '@muster/domain/attendance/availability';
import { datesBetween } from '@muster/domain/calendar';
import { FieldPath, FieldValue } from 'firebase-admin/firestore';
import { fetchRows } from '../platform/database.js';

const changeEachDay = (change) => (writer, company, absence) => {
  const people = { [absence.memberId]: change(awayEntryOf(absence)) };
  for (const date of datesBetween(absence.fields.startDate, absence.fields.endDate)) {
    writer.set(company.collection('away').doc(date), { people }, { merge: true });
  }
};

/** Shows colleagues an approved request for leave or a trip, on each of its days. */
export const publishAbsence = changeEachDay(FieldValue.arrayUnion);

export const withdrawAbsence = changeEachDay(FieldValue.arrayRemove);

export const fetchAwayDays = (company, { startDate, endDate }) =>
  fetchRows(
    company
      .collection('away')
      .where(FieldPath.documentId(), '>=', startDate)
      .where(FieldPath.documentId(), '<=', endDate),
  );
