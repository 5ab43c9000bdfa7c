import { currentShiftDate, openPunchAt } from '@muster/domain/attendance/punches';
import { MINUTE } from '@muster/domain/time';
import { recentPunchesQuery } from '../../redux/attendance/queries';
import { useMe } from '../directory/usePeople';
import { useLive } from '../useLive';
import { useWorkplace } from './useWorkplace';

export const useRecentPunches = (memberIds) => useLive(recentPunchesQuery, { memberIds });

/** The user's shift at `now`: its `punches`, the clock-in that is still `open`, and all `recent` punches. */
export function useMyShift(now) {
  const workplace = useWorkplace();
  const { rows, isLoaded } = useRecentPunches([useMe().id]);
  const isFailed = ({ outbox }) => outbox?.status === 'failed';
  const recent = rows.filter((punch) => !isFailed(punch));
  const date = currentShiftDate(now, recent, workplace);
  const punches = rows.filter((punch) => punch.shiftDate === date || punch.outbox);
  return { isLoaded, recent, punches, open: openPunchAt(now + MINUTE, recent) };
}
