import { SECOND } from '@muster/domain/time';
import { logWarning } from '../../utils/log';
import { toFix } from './toFix';

let stop = null;
let position = null;

/** While it is being watched, Chromium gives no fresh position until the device moves. */
export const watchedFix = () => position && { ...toFix(position), at: Date.now() };

/** A browser records only while its tab is open. It says nothing while the position stays the same. */
export async function startFixes(onFixes) {
  if (stop) return;
  const report = () => position && onFixes([watchedFix()]);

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
  position = null;
}
