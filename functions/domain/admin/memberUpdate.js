import { movedTo } from '../attendance/pastWorkplaces.js';
import { changedFields } from '../directory/memberChanges.js';

/** The fields to store for an edit. After a move, past days still count where they were worked. */
export const memberUpdate = (before, after) => ({
  ...changedFields(before, after),
  ...(after.workplaceId !== before.workplaceId && movedTo(after.workplaceId, before, Date.now())),
});
