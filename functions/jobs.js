import admin from './admin/jobs.js';
import alerts from './alerts/jobs.js';
import media from './media/jobs.js';
import notifications, { urgentNoticeJobs } from './notifications/jobs.js';
import { runDueJobs } from './platform/jobs.js';
import { keepRhythm, scheduled } from './platform/schedule.js';
import requests from './requests/jobs.js';
import sales from './sales/jobs.js';
import tasks from './tasks/jobs.js';

const URGENT_HANDLERS = { ...alerts, ...urgentNoticeJobs };

/** By kind of job. */
export const JOB_HANDLERS = {
  ...URGENT_HANDLERS,
  ...admin,
  ...media,
  ...notifications,
  ...requests,
  ...sales,
  ...tasks,
};

const everyMinutes = 1;

const sweeper = (options) =>
  scheduled({ everyMinutes, timeoutSeconds: 540 }, () =>
    keepRhythm(everyMinutes, () => runDueJobs(JOB_HANDLERS, options)),
  );

export const sweepJobs = sweeper();

// An escalation must not wait behind other companies' imports, clean-ups and push retries.
export const sweepUrgentJobs = sweeper({ onlyKinds: Object.keys(URGENT_HANDLERS) });
