// Firestore has no text search, so a text carries the terms by which it can be found.
import { LIMITS } from '../limits.js';
import { fold } from '../text.js';
import { isUnspaced, longestFirst, wordsOf } from './words.js';

// A few beginnings of each word find it from any of its beginnings, at a fraction of the size of all.
const PREFIX_LENGTHS = [3, 4, 6, 9];

function pairsOf(word) {
  const letters = [...word];
  return letters.slice(1).map((second, index) => letters[index] + second);
}

function prefixesOf(word) {
  const letters = [...word];
  return PREFIX_LENGTHS.filter((length, index) => index === 0 || length <= letters.length).map(
    (length) => letters.slice(0, length).join(''),
  );
}

export function termsOf(text) {
  const terms = wordsOf(text).flatMap((word) =>
    isUnspaced(word) ? [...word, ...pairsOf(word)] : prefixesOf(word),
  );
  return [...new Set(terms)].slice(0, LIMITS.textTerms);
}

/**
 * `terms`: each is on every text that matches, the longest first.
 * `matches(text)`: whether each word of the query begins a word there. Short words must be whole.
 */
export function parseSearch(query) {
  const sought = wordsOf(query);
  const terms = sought.flatMap((word) =>
    isUnspaced(word) && [...word].length > 1 ? pairsOf(word) : prefixesOf(word).at(-1),
  );

  function matches(text) {
    const words = wordsOf(text);
    const isIn = (word, part) => {
      if (isUnspaced(part)) return word.includes(part);
      return part.length < PREFIX_LENGTHS[0] ? word === part : word.startsWith(part);
    };
    return sought.every((part) => words.some((word) => isIn(word, part)));
  }
  return { terms: longestFirst(terms), matches };
}

const LEAD_IN = 30;

/** A text around the first word of a query, as `[before, hit, after]`. */
export function splitAtHit(text, query) {
  const [word = ''] = wordsOf(query);
  const letters = [...text.normalize('NFC').replace(/\s+/g, ' ')];
  const folded = letters.map(fold);
  // Folding changes lengths, so each folded position remembers its letter.
  const origins = folded.flatMap((piece, index) => Array(piece.length).fill(index));

  const plain = folded.join('');
  const atWordStart = ` ${plain}`.indexOf(` ${word}`);
  const found = atWordStart < 0 ? plain.indexOf(word) : atWordStart;
  const [start, end] = found < 0 ? [0, 0] : [origins[found], origins[found + word.length - 1] + 1];
  const between = (from, to) => letters.slice(Math.max(from, 0), to).join('');
  return [
    (start > LEAD_IN ? '…' : '') + between(start - LEAD_IN, start),
    between(start, end),
    between(end, end + 200),
  ];
}
