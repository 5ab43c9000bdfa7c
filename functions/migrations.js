import { messageWordsMigration } from './chat/migrations.js';
import { recordTermsMigrations } from './search/migrations.js';

/** In the order in which they run. One that has been released is never changed or taken out. */
export const MIGRATIONS = [
  // To format 2.
  messageWordsMigration,
  ...recordTermsMigrations,
];
