import admin from './admin/jobs.js';
import alerts from './alerts/jobs.js';
import media from './media/jobs.js';
import notifications from './notifications/jobs.js';
import { runDueJobs } from './platform/jobs.js';
import { keepRhythm, scheduled } from './platform/schedule.js';
import requests from './requests/jobs.js';
import tasks from './tasks/jobs.js';

/** By kind of job. */
export const JOB_HANDLERS = {
  ...admin,
  ...alerts,
  ...media,
  ...notifications,
  ...requests,
  ...tasks,
};

const everyMinutes = 1;

// One company's long import must not hold up another's urgent alert.
export const sweepJobs = scheduled({ everyMinutes, timeoutSeconds: 540 }, () =>
  keepRhythm(everyMinutes, () => runDueJobs(JOB_HANDLERS)),
);
