import { declared } from './areas.js';
import { runDueJobs } from './jobs.js';
import { keepRhythm, scheduled } from './schedule.js';

const everyMinutes = 1;

const handlersIn = async (part) => Object.assign({}, ...(await declared(part)));

/** By kind of job. */
export const loadJobHandlers = async () => ({
  ...(await handlersIn('jobs')),
  ...(await handlersIn('urgentJobs')),
});

const sweeper = (sweep) =>
  scheduled({ everyMinutes, timeoutSeconds: 540 }, () => keepRhythm(everyMinutes, sweep));

export const sweepJobs = sweeper(async () => runDueJobs(await loadJobHandlers()));

// An escalation must not wait behind other companies' imports, clean-ups and push retries.
export const sweepUrgentJobs = sweeper(async () => {
  const handlers = await handlersIn('urgentJobs');
  await runDueJobs(handlers, { onlyKinds: Object.keys(handlers) });
});
