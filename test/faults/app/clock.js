import { workerData } from 'node:worker_threads';

let { skew } = workerData;
const [trueNow, trueTimeout] = [Date.now, setTimeout];

Date.now = () => trueNow() + skew;
globalThis.setTimeout = (fire, delay = 0, ...args) =>
  trueTimeout(fire, delay / workerData.timerSpeed, ...args);

export function setSkew(value) {
  skew = value;
}
