import { SECOND } from '@muster/domain/time';
import pTimeout from 'p-timeout';
import { useStore } from 'react-redux';
import { selectIsTrackSending } from '../../redux/attendance/queries';
import { selectIsConnected } from '../../redux/connection';
import { trackWrite } from '../../services/attendance/routes';
import { handOverWaiting, stopTracking } from '../../services/attendance/tracker';
import { useSend } from '../useSend';

const LONGEST_WAIT = 10 * SECOND;
// More could not be sent in that time.
export const MOST_WRITES = 200;

/** Returns a function that ends any track and gives the rest of it a moment to arrive, before a sign-out. */
export function useEndTrack() {
  const store = useStore();
  const send = useSend();

  return async () => {
    await stopTracking();
    if (!selectIsConnected(store.getState())) return;
    await handOverWaiting(MOST_WRITES, (write) => send(trackWrite, write));

    let unsubscribe;
    const sent = new Promise((resolve) => {
      const check = () => !selectIsTrackSending(store.getState()) && resolve();
      unsubscribe = store.subscribe(check);
      check();
    });
    await pTimeout(sent, { milliseconds: LONGEST_WAIT, message: false });
    unsubscribe();
  };
}
