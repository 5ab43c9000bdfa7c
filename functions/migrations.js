import { addMemberFields, addPlacements, addStaffNumbers } from './admin/migrations.js';
import { addAudiences } from './announcements/migrations.js';
import { publishCorrections, remeasureRoutes } from './attendance/migrations.js';
import {
  chatOwnersMigration,
  messageThreadsMigration,
  messageWordsMigration,
} from './chat/migrations.js';
import { addReportReaders } from './reports/migrations.js';
import { addSteps, dropStoredDays } from './requests/migrations.js';
import { addSalesFields } from './sales/migrations.js';
import { recordTermsMigrations } from './search/migrations.js';
import alerts from './alerts/migrations.js';
import trustedContacts from './directory/trustedContactsMigration.js';
import notifications from './notifications/migrations.js';
import { mapAssignees } from './tasks/migrations.js';

/** In the order in which they run. One that has been released is never changed or taken out. */
export const MIGRATIONS = [
  // To format 2.
  chatOwnersMigration,
  messageWordsMigration,
  messageThreadsMigration,
  ...recordTermsMigrations,
  mapAssignees,
  trustedContacts,
  ...alerts,
  ...notifications,
  publishCorrections,
  dropStoredDays,
  addSteps,
  addAudiences,
  addReportReaders,
  remeasureRoutes,
  addStaffNumbers,
  addMemberFields,
  addPlacements,
  ...addSalesFields,
];
