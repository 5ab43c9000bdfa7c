import { fold } from '../text.js';

// Thai, Lao, Myanmar, Khmer, kana, Han and Hangul, where spaces do not mark where a word ends.
const UNSPACED =
  /([\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af\u{20000}-\u{3ffff}]+)/u;
const NOT_IN_A_WORD = /[^\p{L}\p{M}\p{N}]+/u;

export const isUnspaced = (word) => UNSPACED.test(word);

// An emoji's variation selector counts as a mark, and would stick to the word after it.
export const wordsOf = (text) =>
  fold(text)
    .replace(/\ufe0f/g, ' ')
    .split(NOT_IN_A_WORD)
    .flatMap((word) => word.split(UNSPACED))
    .filter(Boolean);

export const longestFirst = (words) => [...new Set(words)].sort((a, b) => b.length - a.length);
