import { REQUEST_KINDS } from '../requests/kinds.js';
import { termsOf } from './textTerms.js';

// A record's term takes two index entries, and a document may have 40,000, of 8 MiB in all.
const MOST_TERMS = 14_000;

const REQUEST_WORDS = ['leaveType', 'category', 'destination', 'reason', 'purpose', 'note'];

const TEXTS = {
  tasks: ({ title, description }) => [title, description],
  reports: ({ text }) => [text],
  announcements: ({ title, body }) => [title, body],
  requests: ({ kind, fields }) => [
    REQUEST_KINDS[kind].label,
    ...REQUEST_WORDS.map((name) => fields[name]),
  ],
};

export const recordText = (collection, record) => TEXTS[collection](record).join(' ');

/** A query can look in only one list, and a task's is its assignees. So its terms are a map's keys. */
export function recordTerms(collection, record) {
  const terms = termsOf(recordText(collection, record)).slice(0, MOST_TERMS);
  if (collection !== 'tasks') return terms;
  return Object.fromEntries(terms.map((term) => [term, true]));
}

export const termFilter = (collection, term) =>
  collection === 'tasks' ? [`terms.${term}`, '==', true] : ['terms', 'array-contains', term];
