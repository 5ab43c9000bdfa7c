import { useEffect } from 'react';
import { useSelector, useStore } from 'react-redux';
import { useTrack } from '../../hooks/attendance/useTrack';
import { useSend } from '../../hooks/useSend';
import { selectIsTrackSending } from '../../redux/attendance/queries';
import { selectIdentity } from '../../redux/session';
import { trackWrite } from '../../services/attendance/routes';
import {
  handOverWaiting,
  resumeTracking,
  suspendTracking,
} from '../../services/attendance/tracker';
import { logError, logWarning } from '../../utils/log';

// A day's drive offline is thousands of points, which would slow everything else in the outbox.
const BATCH = 20;

/** Keeps a recording going across restarts, feeds it to the outbox, and stops it at sign-out. */
export default function TrackSync() {
  const store = useStore();
  const send = useSend();
  const { waiting } = useTrack();
  const isLaneBusy = useSelector(selectIsTrackSending);

  useEffect(() => {
    resumeTracking().catch(logWarning);
    return () => {
      if (!selectIdentity(store.getState())) suspendTracking().catch(logError);
    };
  }, [store]);

  useEffect(() => {
    if (waiting.length > 0 && !isLaneBusy)
      handOverWaiting(BATCH, (write) => send(trackWrite, write)).catch(logWarning);
  }, [waiting, isLaneBusy, send]);

  return null;
}
