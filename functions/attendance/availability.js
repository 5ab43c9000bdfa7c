import { availabilityAt } from '@muster/domain/attendance/availability';
import { currentDates } from '@muster/domain/attendance/today';
import { workplacesOf } from '@muster/domain/directory/workplaces';
import { fetchRow, fetchRowsById } from '../platform/database.js';

/** Resolves to a function that gives any member's availability at a time. */
export async function fetchAvailability(company, at) {
  const companyRow = await fetchRow(company);
  const days = await fetchRowsById(
    company.collection('away'),
    currentDates(at, workplacesOf(companyRow)),
  );
  return availabilityAt(at, companyRow, days.filter(Boolean));
}
