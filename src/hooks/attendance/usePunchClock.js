import { formatDistance, WORST_ACCURACY_M } from '@muster/domain/attendance/geo';
import { endsWork, isDoubleTap, isInRange } from '@muster/domain/attendance/punches';
import { recordPunch, workplaceFor } from '@muster/domain/attendance/today';
import { Refusal } from '@muster/domain/refusal';
import { t } from '@muster/domain/words';
import { useEffect, useEffectEvent, useState } from 'react';
import { newPunch } from '../../services/attendance/attendance';
import { fetchFix, locationPermission } from '../../services/attendance/location';
import { stopTracking } from '../../services/attendance/tracker';
import { explain } from '../../utils/feedback';
import { useAction } from '../useAction';
import { usePermission } from '../usePermission';
import { useSend } from '../useSend';

const PUNCHES = { in: { kind: 'in' }, out: { kind: 'out' }, break: { kind: 'out', isBreak: true } };

/**
 * Finds the user, and punches 'in', 'out' or a 'break'. One that is out of range waits as `needsNote` for `finish(note)`.
 * `problem` is `{ message, retry }` when no good position was found.
 */
export function usePunchClock(facts, onPunched) {
  const send = useSend();
  const permission = usePermission(locationPermission);
  const [fix, setFix] = useState(null);
  const [needsNote, setNeedsNote] = useState(null);
  const [attempt, setAttempt] = useState({ kind: null, failure: null });
  const fail = (error) => setAttempt((tried) => ({ ...tried, failure: explain(error) }));

  const locate = async () => ((await permission.ask()) ? fetchFix() : null);

  async function record(found) {
    // Timed as it is saved: one that left long after its time would look as if made offline.
    const punch = { ...found, at: Date.now() };
    const isNew = !isDoubleTap(punch, facts.punches);
    if (isNew) await send(newPunch, { punch, expected: recordPunch(punch, facts) });
    setNeedsNote(null);
    if (isNew) onPunched(punch);
    if (endsWork(punch)) await stopTracking();
  }

  async function start(kind) {
    setAttempt({ kind, failure: null });
    const found = await locate();
    setFix(found);
    if (!found || !kind) return;
    if (found.accuracyM > WORST_ACCURACY_M) {
      throw new Refusal(
        t('Your location is only known to {distance}. Move into the open or near a window.', {
          distance: formatDistance(found.accuracyM),
        }),
      );
    }
    const punch = { ...found, ...PUNCHES[kind], note: '' };
    if (isInRange(punch, workplaceFor({ ...punch, at: Date.now() }, facts))) await record(punch);
    else setNeedsNote(punch);
  }
  const [punch, isBusy] = useAction(start, { onError: fail });

  const locateOnOpening = useEffectEvent(() => locate().then(setFix, fail));
  useEffect(() => {
    locateOnOpening();
  }, []);

  return {
    permission,
    fix,
    punch,
    busyKind: isBusy ? attempt.kind : null,
    problem: attempt.failure && { message: attempt.failure, retry: () => punch(attempt.kind) },
    needsNote,
    finish: (note) => record({ ...needsNote, note }),
    cancel: () => setNeedsNote(null),
  };
}
