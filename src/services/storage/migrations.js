import { announcementMigration } from '../announcements/migrations';
import { recordingMigration } from '../attendance/migrations';
import { unsentMessageMigration } from '../chat/migrations';
import { pushChangeMigration } from '../notifications/migrations';
import { readMarkMigration, reportReadersMigration } from '../reports/migrations';
import { requestMigrations } from '../requests/migrations';
import { unsentSalesMigration } from '../sales/migrations';
import { wordsMigrations } from '../search/migrations';
import { taskEditMigration } from '../tasks/migrations';

/** The format of what a device stores. A release that changes one of those shapes raises it. */
export const DEVICE_FORMAT = 2;

/**
 * In order. Each brings the values on one `shelf` up to its `format`, with `change(value, key)`.
 * Null drops the value. One that has been released is never changed or taken out.
 */
export const DEVICE_MIGRATIONS = [
  {
    // Format 1 took the newer server's "no" for a refusal of the item itself.
    format: 2,
    shelf: 'outbox',
    change: (item) => ({ ...item, status: 'sending', reason: null, tries: 0, retriesUsed: 0 }),
  },
  ...wordsMigrations,
  unsentMessageMigration,
  taskEditMigration,
  readMarkMigration,
  reportReadersMigration,
  announcementMigration,
  {
    // A form's draft held all its values. Only a chat's drafts are not a form's.
    format: 2,
    shelf: 'drafts',
    change: (draft, key) => (key.startsWith('chat') ? draft : { changes: draft, seen: {} }),
  },
  recordingMigration,
  ...requestMigrations,
  unsentSalesMigration,
  pushChangeMigration,
];
