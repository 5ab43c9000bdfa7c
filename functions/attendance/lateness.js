import { isLate } from '@muster/domain/attendance/account';
import { fetchRowsById } from '../platform/database.js';
import { mapFacts } from './facts.js';

/** `{ late }` for each stored punch, as it stands after any later leave, correction or holiday. */
export async function fetchLateness(company, punches) {
  const memberIds = [...new Set(punches.map(({ memberId }) => memberId))];
  const members = await fetchRowsById(company.collection('members'), memberIds);
  const dates = punches.map(({ shiftDate }) => shiftDate).sort();
  const span = { startDate: dates[0], endDate: dates.at(-1) };
  const factsById = new Map(
    await mapFacts(company, members, span, (facts) => [facts.member.id, facts]),
  );
  return punches.map((punch) => ({ late: isLate(punch, factsById.get(punch.memberId)) }));
}
