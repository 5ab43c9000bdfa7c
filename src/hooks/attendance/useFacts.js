// The facts that the account of a day is made from, kept live.
import { absencesIn, rotaIn } from '@muster/domain/attendance/availability';
import { workplacesOf } from '@muster/domain/directory/workplaces';
import { groupBy } from '@muster/domain/groupBy';
import { absencesOf } from '@muster/domain/attendance/absences';
import { hasRole } from '@muster/domain/roles';
import { spanOfMonth } from '@muster/domain/spans';
import { useMemo } from 'react';
import {
  awayDaysQuery,
  monthApprovalsQuery,
  monthCorrectionsQuery,
  monthPunchesQuery,
  recentCorrectionsQuery,
  recentPunchesQuery,
} from '../../redux/attendance/queries';
import { useCompany, useMe } from '../directory/usePeople';
import { useLive } from '../useLive';
import { useNow } from '../useNow';
import { useAwayDays, useShiftDays } from './useAvailability';
import { useMySchedule, useSchedule } from './useSchedule';

const withoutFailed = (punches) => punches.filter(({ outbox }) => outbox?.status !== 'failed');

const hoursOf = ({ workStart, workEnd, timeZone }) => ({ workStart, workEnd, timeZone });

const byMember = (rows) => groupBy(rows, ({ memberId }) => memberId);

const firstAwaited = (...lives) => lives.find(({ isLoaded }) => !isLoaded) ?? null;

/**
 * `factsOf(member)` for the current day of these members or, with null, of anyone. `punches` is a
 * `useLive` result, and so is `awaited` until all has loaded.
 */
export function useCurrentFacts(memberIds) {
  const now = useNow();
  const company = useCompany();
  const hours = workplacesOf(company).map(hoursOf);
  const punches = useLive(recentPunchesQuery, { memberIds, hours });
  const corrections = useLive(recentCorrectionsQuery, { memberIds, hours });
  const awayDays = useAwayDays(now);
  const mine = useMySchedule();
  const myId = mine.schedule.member.id;
  const shiftDays = useShiftDays(memberIds?.some((id) => id !== myId));

  return useMemo(() => {
    const [made, corrected] = [withoutFailed(punches.rows), corrections.rows].map(byMember);
    const factsOf = (member) => ({
      member,
      company,
      rota: member.id === myId ? mine.schedule.rota : rotaIn(shiftDays.rows, member.id),
      punches: made.get(member.id) ?? [],
      corrections: corrected.get(member.id) ?? [],
      absences: absencesIn(awayDays.rows, member.id),
      now,
    });
    const awaited = firstAwaited(punches, corrections, awayDays, shiftDays) ?? mine.awaited;
    return { factsOf, punches, awaited };
  }, [punches, corrections, awayDays, shiftDays, mine, myId, company, now]);
}

/** The `facts` of a member's month. With no month, nothing loads. */
export function useMonthFacts(member, month) {
  const now = useNow();
  const me = useMe();
  const span = month ? spanOfMonth(month) : null;
  const params = month ? { whoseId: member.id, month } : null;
  const punches = useLive(monthPunchesQuery, params);
  const corrections = useLive(monthCorrectionsQuery, params);
  const { schedule, awaited } = useSchedule(member, span);
  // Others learn that the member was away, and not why.
  const readsRequests = member === me || hasRole(me, 'admin');
  const requests = useLive(monthApprovalsQuery, readsRequests ? params : null);
  const awayDays = useLive(
    awayDaysQuery,
    span && !readsRequests ? { dates: [span.startDate, span.endDate] } : null,
  );
  const facts = {
    ...schedule,
    punches: withoutFailed(punches.rows),
    corrections: corrections.rows,
    absences: readsRequests ? absencesOf(requests.rows) : absencesIn(awayDays.rows, member.id),
    now,
  };
  const absences = readsRequests ? requests : awayDays;
  return { facts, awaited: firstAwaited(punches, corrections, absences) ?? awaited };
}
