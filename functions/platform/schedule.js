import { onSchedule } from 'firebase-functions/scheduler';
import './options.js';

/** A scheduled function that also states its rhythm, for whatever runs it outside Cloud Scheduler. */
export function scheduled({ everyMinutes, ...options }, work) {
  const cloudFunction = onSchedule({ schedule: `every ${everyMinutes} minutes`, ...options }, work);
  return Object.assign(cloudFunction, { everyMinutes });
}
