// Each area exports its Cloud Functions, and declares its part in shared work.
export * from './directory/index.js';
export * from './auth/index.js';
export * from './admin/index.js';
export * from './media/index.js';
export * from './notifications/index.js';
export * from './chat/index.js';
export * from './teams/index.js';
export * from './comments/index.js';
export * from './attendance/index.js';
export * from './reports/index.js';
export * from './tasks/index.js';
export * from './requests/index.js';
export * from './announcements/index.js';
export * from './sales/index.js';
export * from './alerts/index.js';
export * from './mail/index.js';
export { sweepJobs, sweepUrgentJobs } from './platform/sweep.js';
