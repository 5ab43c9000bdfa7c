import { LONGEST_SHIFT, openPunchAt } from '@muster/domain/attendance/punches';
import { workplaceOf } from '@muster/domain/attendance/workplaces';
import { groupBy } from '@muster/domain/groupBy';
import { fetchRows, fetchRowsById, timestamp } from '../platform/database.js';

/** Today's members whose open clock-in was made at this workplace. */
export async function fetchClockedIn(company, companyRow, workplaceId, now) {
  const fetchPunches = (field, value) =>
    fetchRows(
      company
        .collection('attendance')
        .where(field, '==', value)
        .where('at', '>=', timestamp(now - LONGEST_SHIFT))
        .orderBy('at')
        .select('memberId', 'workplaceId', 'kind', 'at'),
    );
  const madeHere = groupBy(
    await fetchPunches('workplaceId', workplaceId),
    (punch) => punch.memberId,
  );
  const members = await fetchRowsById(company.collection('members'), [...madeHere.keys()]);

  async function isHere(member) {
    if (!member?.active) return false;
    // Someone who was moved during their shift clocks out at the new workplace.
    const hasMoved = workplaceOf(member, companyRow).id !== workplaceId;
    const punches = hasMoved ? await fetchPunches('memberId', member.id) : madeHere.get(member.id);
    return openPunchAt(now, punches)?.workplaceId === workplaceId;
  }
  const verdicts = await Promise.all(members.map(isHere));
  return members.filter((member, index) => verdicts[index]);
}
