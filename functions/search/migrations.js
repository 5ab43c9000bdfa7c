import { RECORD_KINDS } from '@muster/domain/recordKinds';
import { recordTerms } from '@muster/domain/search/records';

/** Format 1 had two search engines, and three shapes of terms. */
export const recordTermsMigrations = Object.keys(RECORD_KINDS)
  .filter((collection) => RECORD_KINDS[collection].textsOf)
  .map((collection) => ({
    name: `${collection}-terms`,
    collection,
    change: (record) => ({ terms: recordTerms(collection, record) }),
  }));
