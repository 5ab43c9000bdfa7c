import { LONGEST_STAY } from '@muster/domain/attendance/punches';
import { currentAccount, currentDates } from '@muster/domain/attendance/today';
import { workplaceOf, workplacesOf } from '@muster/domain/directory/workplaces';
import { groupBy } from '@muster/domain/groupBy';
import { fetchRows, fetchRowsById, timestamp } from '../platform/database.js';

const byMember = (rows) => groupBy(rows, ({ memberId }) => memberId);

/** Today's members whose open clock-in, punched or corrected, was at this workplace. */
export async function fetchClockedIn(company, companyRow, workplaceId, now) {
  const since = now - LONGEST_STAY;
  const fetchPunches = (field, value) =>
    fetchRows(
      company
        .collection('attendance')
        .where(field, '==', value)
        .where('at', '>=', timestamp(since))
        .orderBy('at')
        .select('memberId', 'workplaceId', 'kind', 'at', 'shiftDate', 'shift'),
    );
  const corrected = company
    .collection('corrections')
    .where('shiftDate', '>=', currentDates(now, workplacesOf(companyRow))[0]);
  const [madeHere, corrections] = await Promise.all([
    fetchPunches('workplaceId', workplaceId).then(byMember),
    fetchRows(corrected).then(byMember),
  ]);
  const memberIds = new Set([...madeHere.keys(), ...corrections.keys()]);
  const members = await fetchRowsById(company.collection('members'), [...memberIds]);

  async function isHere(member) {
    if (!member?.active) return false;
    // Someone who was moved during their shift clocks out at the new workplace.
    const hasMoved =
      workplaceOf(member, companyRow).id !== workplaceId ||
      member.pastStays.at(-1)?.endedAt > since;
    const { open } = currentAccount({
      member,
      company: companyRow,
      punches: hasMoved
        ? await fetchPunches('memberId', member.id)
        : (madeHere.get(member.id) ?? []),
      corrections: corrections.get(member.id) ?? [],
      // Whoever is in the building is asked, on leave or not.
      absences: [],
      now,
    });
    return open?.workplaceId === workplaceId;
  }
  const verdicts = await Promise.all(members.map(isHere));
  return members.filter((member, index) => verdicts[index]);
}
