import { RECORD_KINDS } from '../recordKinds.js';
import { parseSearch, termsOf } from './textTerms.js';

// A record's term takes two index entries, and a document may have 40,000, of 8 MiB in all.
const MOST_TERMS = 14_000;

export const recordText = (collection, record) =>
  RECORD_KINDS[collection].textsOf(record).join(' ');

export const recordTerms = (collection, record) =>
  termsOf(recordText(collection, record)).slice(0, MOST_TERMS);

/** The one `term` to ask the server for, or null, and a test that narrows its answer to true matches. */
export function parseRecordSearch(collection, query) {
  const { terms, matches } = parseSearch(query);
  return { term: terms[0] ?? null, matches: (record) => matches(recordText(collection, record)) };
}
