import { awayEntryOf } from '@muster/domain/attendance/availability';
import { datesBetween } from '@muster/domain/calendar';
import { REQUEST_KINDS } from '@muster/domain/requests/kinds';
import { FieldValue } from 'firebase-admin/firestore';

const CHANGES = { approved: FieldValue.arrayUnion, cancelled: FieldValue.arrayRemove };

/** Shows an approved absence on each of its days, or takes a cancelled one off them. */
export function publishAbsence(writer, company, request) {
  const { kind, status, memberId, fields } = request;
  if (!REQUEST_KINDS[kind].isAbsence || !CHANGES[status]) return;

  const people = { [memberId]: CHANGES[status](awayEntryOf(request)) };
  for (const date of datesBetween(fields.startDate, fields.endDate)) {
    writer.set(company.collection('away').doc(date), { people }, { merge: true });
  }
}
