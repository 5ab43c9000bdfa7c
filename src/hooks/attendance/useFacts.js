// The facts that the account of a day is made from, kept live.
import { absencesIn } from '@muster/domain/attendance/availability';
import { workplacesOf } from '@muster/domain/directory/workplaces';
import { groupBy } from '@muster/domain/groupBy';
import { absencesOf } from '@muster/domain/attendance/absences';
import { useMemo } from 'react';
import {
  monthApprovalsQuery,
  monthCorrectionsQuery,
  monthPunchesQuery,
  recentCorrectionsQuery,
  recentPunchesQuery,
} from '../../redux/attendance/queries';
import { useCompany } from '../directory/usePeople';
import { useLive } from '../useLive';
import { useNow } from '../useNow';
import { useAwayDays } from './useAvailability';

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

  return useMemo(() => {
    const [made, corrected] = [withoutFailed(punches.rows), corrections.rows].map(byMember);
    const factsOf = (member) => ({
      member,
      company,
      punches: made.get(member.id) ?? [],
      corrections: corrected.get(member.id) ?? [],
      absences: absencesIn(awayDays.rows, member.id),
      now,
    });
    return { factsOf, punches, awaited: firstAwaited(punches, corrections, awayDays) };
  }, [punches, corrections, awayDays, company, now]);
}

/** The `facts` of a member's month. With no month, nothing loads. */
export function useMonthFacts(member, month) {
  const now = useNow();
  const company = useCompany();
  const params = month ? { whoseId: member.id, month } : null;
  const punches = useLive(monthPunchesQuery, params);
  const corrections = useLive(monthCorrectionsQuery, params);
  const requests = useLive(monthApprovalsQuery, params);
  const facts = {
    member,
    company,
    punches: withoutFailed(punches.rows),
    corrections: corrections.rows,
    absences: absencesOf(requests.rows),
    now,
  };
  return { facts, awaited: firstAwaited(punches, corrections, requests) };
}
