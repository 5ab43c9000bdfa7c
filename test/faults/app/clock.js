import { workerData } from 'node:worker_threads';
import { SECOND } from '@muster/domain/time';

// Longer timers are time limits. Shortened, they would make a busy machine drown in retries.
const LONGEST_HURRIED = 15 * SECOND;

let { skew } = workerData;
const [trueNow, trueTimeout] = [Date.now, setTimeout];

Date.now = () => trueNow() + skew;
globalThis.setTimeout = (fire, delay = 0, ...args) =>
  trueTimeout(fire, delay > LONGEST_HURRIED ? delay : delay / workerData.timerSpeed, ...args);

export function setSkew(value) {
  skew = value;
}

// With no screen, a frame is just a later turn.
globalThis.requestAnimationFrame = setImmediate;
globalThis.cancelAnimationFrame = clearImmediate;
