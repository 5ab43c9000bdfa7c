import { isPlanned, mayHaveRota, placedBy } from '@muster/domain/attendance/schedule';
import { currentAccount, currentDates } from '@muster/domain/attendance/today';
import { workplaceOf, workplacesOf } from '@muster/domain/directory/workplaces';
import { fetchAvailability } from '../attendance/availability.js';
import { mapFacts } from '../attendance/facts.js';
import { activeMembersOf } from '../directory/members.js';
import { fetchManyRows } from '../platform/database.js';

/** Those whom the rota has at this workplace now, and who have not clocked in. They may be in the building. */
export async function fetchUnpunched(company, companyRow, workplaceId, now) {
  if (!mayHaveRota(companyRow)) return [];
  const [members, availabilityOf] = await Promise.all([
    fetchManyRows(activeMembersOf(company)),
    fetchAvailability(company, now),
  ]);
  const due = members.filter((member) => availabilityOf(member).kind === 'working');
  const dates = currentDates(now, workplacesOf(companyRow));

  const verdicts = await mapFacts(
    company,
    due,
    { startDate: dates[0], endDate: dates.at(-1) },
    (facts) => {
      const { standing, duty } = currentAccount({ ...facts, now });
      return (
        standing === 'missing' &&
        duty &&
        isPlanned(duty) &&
        workplaceOf(placedBy(duty, facts.member), companyRow).id === workplaceId
      );
    },
  );
  return due
    .filter((member, index) => verdicts[index])
    .map((member) => ({ ...member, isUnpunched: true }));
}
