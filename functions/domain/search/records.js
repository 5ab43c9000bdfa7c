import { REQUEST_KINDS } from '../requests/kinds.js';
import { parseSearch, termsOf } from './textTerms.js';

// A record's term takes two index entries, and a document may have 40,000, of 8 MiB in all.
const MOST_TERMS = 14_000;

const REQUEST_WORDS = ['leaveType', 'category', 'destination', 'reason', 'purpose', 'note'];

const TEXTS = {
  tasks: ({ title, description }) => [title, description],
  reports: ({ text }) => [text],
  announcements: ({ title, body }) => [title, body],
  requests: ({ kind, fields }) => [
    REQUEST_KINDS[kind]?.label,
    ...REQUEST_WORDS.map((name) => fields?.[name]),
  ],
  leads: ({ phone, name, company }) => [phone, name, company],
  customers: ({ phone, name, company, address }) => [phone, name, company, address],
  orders: ({ customerName, title }) => [customerName, title],
};

export const SEARCHED_COLLECTIONS = Object.keys(TEXTS);

export const recordText = (collection, record) => TEXTS[collection](record).join(' ');

export const recordTerms = (collection, record) =>
  termsOf(recordText(collection, record)).slice(0, MOST_TERMS);

/** The one `term` to ask the server for, or null, and a test that narrows its answer to true matches. */
export function parseRecordSearch(collection, query) {
  const { terms, matches } = parseSearch(query);
  return { term: terms[0] ?? null, matches: (record) => matches(recordText(collection, record)) };
}
