import { availabilityAt } from '@muster/domain/attendance/availability';
import { fetchRow, fetchRowsById } from '../platform/database.js';

/** Resolves to a function that gives any member's availability at a time. */
export async function fetchAvailability(company, at) {
  const { dates, readFrom } = availabilityAt(at, await fetchRow(company));
  const days = await fetchRowsById(company.collection('away'), dates);
  return readFrom(days.filter(Boolean));
}
