import { rotaIn } from '@muster/domain/attendance/availability';
import { LONGEST_STAY } from '@muster/domain/attendance/punches';
import { currentAccount, currentDates } from '@muster/domain/attendance/today';
import { workplaceOf, workplacesOf } from '@muster/domain/directory/workplaces';
import { groupBy } from '@muster/domain/groupBy';
import { fetchShiftDays } from '../attendance/schedules.js';
import { fetchRows, fetchRowsById, timestamp } from '../platform/database.js';

const byMember = (rows) => groupBy(rows, ({ memberId }) => memberId);

/** Today's members who are clocked in or on a break at this workplace, whatever their shift. */
export async function fetchClockedIn(company, companyRow, workplaceId, now) {
  const since = now - LONGEST_STAY;
  const fetchPunches = (field, value) =>
    fetchRows(
      company
        .collection('attendance')
        .where(field, '==', value)
        .where('at', '>=', timestamp(since))
        .orderBy('at')
        .select('memberId', 'workplaceId', 'kind', 'at', 'shiftDate', 'shift', 'isBreak'),
    );
  const dates = currentDates(now, workplacesOf(companyRow));
  const corrected = company.collection('corrections').where('shiftDate', '>=', dates[0]);
  const [madeHere, corrections, shiftDays] = await Promise.all([
    fetchPunches('workplaceId', workplaceId).then(byMember),
    fetchRows(corrected).then(byMember),
    fetchShiftDays(company, companyRow, dates),
  ]);
  const memberIds = new Set([...madeHere.keys(), ...corrections.keys()]);
  const members = await fetchRowsById(company.collection('members'), [...memberIds]);

  async function isHere(member) {
    if (!member?.active) return false;
    const rota = rotaIn(shiftDays, member.id);
    // Someone who was moved, or has a shift elsewhere, may have punched there since.
    const hasMoved =
      workplaceOf(member, companyRow).id !== workplaceId ||
      member.pastStays.at(-1)?.endedAt > since ||
      Object.values(rota).some((slots) => slots.some((slot) => slot.workplaceId));
    const { open, openBreak } = currentAccount({
      member,
      company: companyRow,
      rota,
      punches: hasMoved
        ? await fetchPunches('memberId', member.id)
        : (madeHere.get(member.id) ?? []),
      corrections: corrections.get(member.id) ?? [],
      // Whoever is in the building is asked, on leave or not.
      absences: [],
      now,
    });
    return (open ?? openBreak)?.workplaceId === workplaceId;
  }
  const verdicts = await Promise.all(members.map(isHere));
  return members.filter((member, index) => verdicts[index]);
}
