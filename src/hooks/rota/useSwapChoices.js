import { absencesIn } from '@muster/domain/attendance/availability';
import { rotaOf } from '@muster/domain/attendance/schedule';
import { addDays, weeksBetween } from '@muster/domain/calendar';
import { LIMITS } from '@muster/domain/limits';
import { datesOfWeek, weekStartOn } from '@muster/domain/rota/rows';
import { returnsFor } from '@muster/domain/rota/trades';
import { fold } from '@muster/domain/text';
import { awayDaysQuery } from '../../redux/attendance/queries';
import { publishedWeeksQuery } from '../../redux/rota/queries';
import { useColleagues } from '../directory/usePeople';
import { useWorkplace } from '../directory/useWorkplace';
import { useLive } from '../useLive';

/**
 * A `useLive` result with what the user could ask for a shift, as `{ id, takerId, take }`. It reads the weeks
 * of their closest colleagues whose name has `sought` in it, so it costs the same in any company.
 */
export function useSwapChoices(give, own, sought) {
  const { member: me, company } = own;
  const closenessOf = (other) =>
    Number(other.departmentId === me.departmentId) * 2 + Number(other.managerId === me.managerId);
  const named = useColleagues().filter(
    ({ workplaceId, name }) => workplaceId === me.workplaceId && fold(name).includes(fold(sought)),
  );
  const colleagues = named
    .sort((a, b) => closenessOf(b) - closenessOf(a))
    .slice(0, LIMITS.idsPerQuery);

  const week = datesOfWeek(weekStartOn(give.date, company));
  const dates = [addDays(week[0], -1), addDays(week.at(-1), 1)];
  const away = useLive(awayDaysQuery, { dates });
  const live = useLive(publishedWeeksQuery, {
    workplaceId: useWorkplace().id,
    rowIds: colleagues.map(({ id }) => id),
    weeks: weeksBetween(...dates),
  });

  const choices = (live.isLoaded ? colleagues : []).flatMap((member) => {
    const rota = rotaOf(live.rows.filter(({ memberId }) => memberId === member.id));
    const theirs = { ...own, member, rota, absences: absencesIn(away.rows, member.id) };
    return returnsFor(give, week, own, theirs).map((take) => ({
      id: [member.id, take?.date, take?.slot.start].join(),
      takerId: member.id,
      take,
    }));
  });
  const isSameDay = ({ take }) => Number(take?.date === give.date);
  return { ...live, rows: choices.sort((a, b) => isSameDay(b) - isSameDay(a)) };
}
