import { endsWork } from '@muster/domain/attendance/punches';
import { isKept, lastShiftsNotes, NOTES_SHOWN_FOR } from '@muster/domain/briefing/notes';
import { usesRota } from '@muster/domain/rota/slots';
import { HOUR } from '@muster/domain/time';
import { notesQuery } from '../../redux/briefing/queries';
import { useCompany } from '../directory/usePeople';
import { useWorkplace } from '../directory/useWorkplace';
import { useDeclared } from '../useDeclared';
import { useLive } from '../useLive';
import { useRouter } from '../useRouter';

const UNPLANNED_SHIFT = 8 * HOUR;

/** The handover notes of the user's workplace, newest first. With no rota, only their own screen reads them. */
export function useNotes({ isShown = false } = {}) {
  const { id: workplaceId } = useWorkplace();
  const live = useLive(notesQuery, usesRota(useCompany()) || isShown ? { workplaceId } : null);
  return { ...live, rows: live.rows.filter(isKept) };
}

/** For a `useMyDay` result: the last shift's `notes`, and each area's `work` for this one. */
export function useBriefing({ account, facts: { member, punches, now } }) {
  const { rows } = useNotes();
  const endAt = (account.duty ?? account.duties.at(-1))?.endAt ?? now + UNPLANNED_SHIFT;
  const work = useDeclared('useShiftWork').map((ask) => ask(Math.max(endAt, now)));
  const lastBriefedAt = punches.findLast(
    ({ kind, shiftDate }) => kind === 'in' && shiftDate < account.date,
  )?.at;

  return {
    notes: lastShiftsNotes(
      rows.filter(({ authorId }) => authorId !== member.id),
      lastBriefedAt ?? now - NOTES_SHOWN_FOR,
    ),
    work: work.filter((part) => part.rows.length > 0).reverse(),
  };
}

/** The punch is safe in the outbox by then, and this asks the server for nothing. */
export function useAfterPunch(day) {
  const router = useRouter();
  const { notes, work } = useBriefing(day);
  return (punch) => {
    if (!usesRota(day.facts.company)) return;
    if (endsWork(punch)) router.open('ShiftEnd');
    if (punch.kind === 'in' && !day.account.openBreak && notes.length + work.length > 0)
      router.open('Briefing');
  };
}
