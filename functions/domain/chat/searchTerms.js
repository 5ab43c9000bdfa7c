// Firestore has no text search, so a message carries the terms by which it can be found.
import { fold } from '../text.js';

// Thai, Lao, Myanmar, Khmer, kana, Han and Hangul, where spaces do not mark where a word ends.
const UNSPACED =
  /([\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af\u{20000}-\u{3ffff}]+)/u;
const NOT_IN_A_WORD = /[^\p{L}\p{M}\p{N}]+/u;

// A few beginnings of each word find it from any of its beginnings, at a fraction of the size of all.
const PREFIX_LENGTHS = [3, 4, 6, 9];

// Half of the index entries that Firestore allows a document.
const MOST_TERMS = 20_000;

// An emoji's variation selector counts as a mark, and would stick to the word after it.
const wordsOf = (text) =>
  fold(text)
    .replace(/\ufe0f/g, ' ')
    .split(NOT_IN_A_WORD)
    .flatMap((word) => word.split(UNSPACED))
    .filter(Boolean);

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
    UNSPACED.test(word) ? [...word, ...pairsOf(word)] : prefixesOf(word),
  );
  return [...new Set(terms)].slice(0, MOST_TERMS);
}

/**
 * `terms`: each is on every message that matches, the longest first.
 * `matches(text)`: whether each word of the query begins a word there. Short words must be whole.
 */
export function parseSearch(query) {
  const sought = wordsOf(query);
  const terms = sought.flatMap((word) =>
    UNSPACED.test(word) && [...word].length > 1 ? pairsOf(word) : prefixesOf(word).at(-1),
  );

  function matches(text) {
    const words = wordsOf(text);
    const isIn = (word, part) => {
      if (UNSPACED.test(part)) return word.includes(part);
      return part.length < PREFIX_LENGTHS[0] ? word === part : word.startsWith(part);
    };
    return sought.every((part) => words.some((word) => isIn(word, part)));
  }
  return { terms: [...new Set(terms)].sort((a, b) => b.length - a.length), matches };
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
