import { SECOND } from '@muster/domain/time';
import { logWarning } from '../../utils/log';
import { toFix } from './location';

let stop = null;

/** A browser records only while its tab is open. It says nothing while the position stays the same. */
export async function startFixes(onFixes) {
  if (stop) return;
  let position = null;
  const report = () => position && onFixes([{ ...toFix(position), at: Date.now() }]);

  function onMove(moved) {
    position = moved;
    report();
  }
  function onLost(error) {
    position = null;
    logWarning(error);
  }

  const watchId = navigator.geolocation.watchPosition(onMove, onLost, { enableHighAccuracy: true });
  const timer = setInterval(report, 10 * SECOND);
  stop = () => {
    navigator.geolocation.clearWatch(watchId);
    clearInterval(timer);
  };
}

export async function stopFixes() {
  stop?.();
  stop = null;
}
