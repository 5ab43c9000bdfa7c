// The one search engine. Firestore has no text search, so a text carries the terms that find it.
import { LIMITS } from '../limits.js';
import { isDigit, isUnspaced, lettersOf, plainOf, soughtWordsOf } from './words.js';

// A few beginnings of each part find it from any of its beginnings, at a fraction of the size of all.
const TERM_LENGTHS = { start: [1, 2, 3, 4, 6], inNumber: [3, 4], unspaced: [1, 2] };

// Nothing longer is typed, and a pasted page would make a pattern of its own size.
const LONGEST_QUERY = LIMITS.titleLength;

function lengthsAt({ letter, startsPart }) {
  if (isUnspaced(letter)) return TERM_LENGTHS.unspaced;
  if (startsPart) return TERM_LENGTHS.start;
  return isDigit(letter) ? TERM_LENGTHS.inNumber : [];
}

/** A term runs on over breaks, so it is the same however the words are joined or parted. */
const termsAt = (letters, index) =>
  lengthsAt(letters[index])
    .filter((length) => index + length <= letters.length)
    .map((length) =>
      letters
        .slice(index, index + length)
        .map(({ letter }) => letter)
        .join(''),
    );

export function termsOf(text) {
  const letters = lettersOf(plainOf(text));
  const terms = letters.flatMap((_, index) => termsAt(letters, index));
  return [...new Set(terms)].slice(0, LIMITS.textTerms);
}

const mayStartInNumber = (word) => /^\d{3}/.test(word);

/** The last comes first, since the end of a code or phone number tells more than its start. */
function termsSoughtBy(word) {
  const letters = lettersOf(word).map(({ letter }, index) => ({
    letter,
    startsPart: index === 0 && !mayStartInNumber(word),
  }));
  const isTelling = (index) =>
    index === 0 || index + lengthsAt(letters[index]).at(-1) <= letters.length;
  return letters
    .flatMap((_, index) => (isTelling(index) ? termsAt(letters, index).slice(-1) : []))
    .reverse();
}

/**
 * Finds a word in a plain text. A space there may stand where the word has a break or between digits,
 * and anywhere if the word is whole: "obrien" finds "O Brien", but "there" not "the report".
 */
function patternOf(word) {
  const letters = lettersOf(word);
  const spell = (gapBefore) =>
    letters.map((place, index) => (index > 0 ? gapBefore(place) : '') + place.letter).join('');
  const whole = `${spell(() => '[ -]?')}(?![^ -])`;
  const begun = spell(({ letter, startsPart }) => (startsPart || isDigit(letter) ? '[ -]?' : '-?'));

  if (mayStartInNumber(word)) return new RegExp(begun);
  return new RegExp(`(?:^|[ -])(?:${/^\d$/.test(word) ? whole : `${begun}|${whole}`})`);
}

function parseWords(query) {
  const words = [...new Set(soughtWordsOf(query.slice(0, LONGEST_QUERY)))];
  const patterns = words.map(patternOf);
  return { words, isIn: (plain) => patterns.every((pattern) => pattern.test(plain)) };
}

/**
 * `terms`: each is on every text that matches, and the likely rarest comes first.
 * `matches(text)`: whether each word of the query begins a word there, or a part of one.
 */
export function parseSearch(query) {
  const { words, isIn } = parseWords(query);
  const longestFirst = [...words].sort((a, b) => b.length - a.length);
  return {
    terms: [...new Set(longestFirst.flatMap(termsSoughtBy))],
    matches: (text) => isIn(plainOf(text)),
  };
}

/** Those of `items` whose `plainTextOf(item, index)` matches. A blank query gives all of them. */
export function findAmong(items, query, plainTextOf) {
  const { words, isIn } = parseWords(query);
  return words.length === 0 ? items : items.filter((item, index) => isIn(plainTextOf(item, index)));
}

/** Returns a search through `items` that are all on the device. */
export function createSearch(items, textOf) {
  const plainTexts = [];
  return (query) =>
    findAmong(items, query, (item, index) => (plainTexts[index] ??= plainOf(textOf(item))));
}

const LEAD_IN = 30;

/** A text around the first word of a query, as `[before, hit, after]`. */
export function splitAtHit(text, query) {
  const unbroken = (plain) => plain.replace(/[ -]/g, '');
  const word = unbroken(parseWords(query).words[0] ?? '');
  const letters = [...text.normalize('NFC').replace(/\s+/g, ' ')];
  const pieces = new Map([...new Set(letters)].map((one) => [one, unbroken(plainOf(one))]));
  // Folding changes lengths, so each folded position remembers its letter.
  const origins = letters.flatMap((letter, index) => Array(pieces.get(letter).length).fill(index));

  const folded = letters.map((letter) => pieces.get(letter)).join('');
  const places = word ? [...folded.matchAll(word)].map(({ index }) => index) : [];
  const found = places.find((place) => !pieces.get(letters[origins[place] - 1])) ?? places[0];
  const [start, end] =
    found === undefined ? [0, 0] : [origins[found], origins[found + word.length - 1] + 1];
  const between = (from, to) => letters.slice(Math.max(from, 0), to).join('');
  return [
    (start > LEAD_IN ? '…' : '') + between(start - LEAD_IN, start),
    between(start, end),
    between(end, end + 200),
  ];
}
