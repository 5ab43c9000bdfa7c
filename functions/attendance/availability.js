import { availabilityAt } from '@muster/domain/attendance/availability';
import { spanAhead } from '@muster/domain/attendance/schedule';
import { currentDates, dutiesLeftIn } from '@muster/domain/attendance/today';
import { workplacesOf } from '@muster/domain/directory/workplaces';
import { fetchRow, fetchRowsById } from '../platform/database.js';
import { fetchFacts } from './facts.js';
import { fetchShiftDays } from './schedules.js';

/** Resolves to a function that gives any member's availability at a time. */
export async function fetchAvailability(company, at) {
  const companyRow = await fetchRow(company);
  const dates = currentDates(at, workplacesOf(companyRow));
  const [days, shiftDays] = await Promise.all([
    fetchRowsById(company.collection('away'), dates),
    fetchShiftDays(company, companyRow, dates),
  ]);
  return availabilityAt(at, companyRow, days.filter(Boolean), shiftDays);
}

/** A member's coming shifts, without those that leave or a trip takes. */
export async function fetchDutiesAhead(company, member, now, days) {
  const span = spanAhead(now, { member, company: await fetchRow(company) }, days);
  const facts = { ...(await fetchFacts(company, member, span)), now };
  return dutiesLeftIn(span, facts).filter(({ startAt }) => startAt > now);
}

/** When a member is next due at work, or null if not within five weeks. */
export const fetchNextShiftStart = async (company, member, from) =>
  (await fetchDutiesAhead(company, member, from))[0]?.startAt ?? null;
