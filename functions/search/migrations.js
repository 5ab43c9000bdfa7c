import { recordTerms, SEARCHED_COLLECTIONS } from '@muster/domain/search/records';
import { assignedTo } from '@muster/domain/tasks/task';

/** Format 1 had other terms for sales than for the office, and kept a task's as the keys of a map. */
export const recordTermsMigrations = SEARCHED_COLLECTIONS.map((collection) => ({
  name: `${collection}-terms`,
  collection,
  change: (record) => ({
    terms: recordTerms(collection, record),
    ...(collection === 'tasks' && assignedTo(record.assigneeIds)),
  }),
}));
