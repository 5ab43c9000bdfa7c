export * from './auth/index.js';
export * from './chat/index.js';
export * from './admin/index.js';
export * from './teams/index.js';
export * from './notifications/index.js';
export * from './alerts/index.js';
export * from './media/index.js';
export { sweepJobs } from './jobs.js';
export * from './mail/index.js';
