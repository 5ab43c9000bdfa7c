import { MINUTE } from '@muster/domain/time';
import { onSchedule } from 'firebase-functions/scheduler';
import './options.js';

/** Cloud Scheduler starts no run while one lasts. So a run that outlasts its turn starts the next. */
export async function keepRhythm(everyMinutes, work) {
  let timer;
  const nextTurn = new Promise((resolve) => {
    timer = setTimeout(resolve, everyMinutes * MINUTE, true);
  });
  const run = work();
  const isLate = await Promise.race([run.then(() => false), nextTurn]).finally(() =>
    clearTimeout(timer),
  );
  if (isLate) await Promise.all([run, keepRhythm(everyMinutes, work)]);
}

/** A scheduled function that also states its rhythm, for whatever runs it outside Cloud Scheduler. */
export function scheduled({ everyMinutes, ...options }, work) {
  const cloudFunction = onSchedule({ schedule: `every ${everyMinutes} minutes`, ...options }, work);
  return Object.assign(cloudFunction, { everyMinutes });
}
