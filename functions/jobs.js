import admin from './admin/jobs.js';
import alerts from './alerts/jobs.js';
import media from './media/jobs.js';
import notifications from './notifications/jobs.js';
import { runDueJobs } from './platform/jobs.js';
import { scheduled } from './platform/schedule.js';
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

export const sweepJobs = scheduled({ everyMinutes: 1, timeoutSeconds: 540 }, () =>
  runDueJobs(JOB_HANDLERS),
);
