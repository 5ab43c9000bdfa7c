// Names are short, so unlike a long text they can carry every beginning of every word as a term.
import { LIMITS } from '../limits.js';
import { isUnspaced, longestFirst, wordsOf } from '../search/words.js';
import { SALES_KINDS } from './kinds.js';

const LONGEST_TERM = 6;

const wordsIn = (text) => wordsOf(text.replace(/['’]/g, ''));

const wordsOfRecord = (collection, record) =>
  [record.phone, ...SALES_KINDS[collection].searched.map((field) => record[field])].flatMap(
    (text) => wordsIn(text ?? ''),
  );

/** A word is found by its beginning. Numbers, and scripts without spaces, are found from any point. */
function termsOfWord(word) {
  const letters = Array.from(word);
  const starts = isUnspaced(word) || /\d/.test(word) ? [...letters.keys()] : [0];
  return starts.flatMap((start) =>
    letters
      .slice(start, start + LONGEST_TERM)
      .map((_, length) => letters.slice(start, start + length + 1).join('')),
  );
}

export const termsOf = (collection, record) =>
  [...new Set(wordsOfRecord(collection, record).flatMap(termsOfWord))].slice(0, LIMITS.recordTerms);

/** The one `term` to ask the server for, or null, and a test that narrows its answer to true matches. */
export function parseSearch(collection, text) {
  const isNumber = !/\p{L}/u.test(text);
  const sought = wordsIn(isNumber ? text.replace(/\D/g, '').replace(/^0+(?=\d{5})/, '') : text);
  const [longest] = longestFirst(sought);
  // The end of a phone number tells more than its area code.
  const letters = Array.from(longest ?? '');
  const term = (isNumber ? letters.slice(-LONGEST_TERM) : letters.slice(0, LONGEST_TERM)).join('');

  const matches = (record) =>
    sought.every((word) => wordsOfRecord(collection, record).join(' ').includes(word));
  return { term: term || null, matches };
}
