// Search compares plain texts: folded letters and digits, with ' ' between words and '-' between the
// parts of a word. "PO#48213 O’Brien" is "po-48213 o-brien".
import { fold } from '../text.js';

// Thai, Lao, Myanmar, Khmer, kana, Han and Hangul, where spaces do not mark where a word ends.
const UNSPACED =
  /([\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af\u{20000}-\u{3ffff}])/u;

// Unicode takes two apostrophes for letters, and an emoji's variation selector for a mark.
const BREAK = /(?:[^\p{L}\p{M}\p{N}]|[ʻʼ]|\ufe0f)+/gu;

// Hebrew and Arabic vowel signs, which most writers leave out.
const VOWEL_SIGNS = /[\u0591-\u05bd\u05bf-\u05c7\u064b-\u0655]|\u0640|\u0670/g;

const INNER_CAPITAL = /(\p{L})(?=\p{Lu}\p{Ll})/gu;
const SPACED_INITIAL = /(?<!\p{L})(\p{L}\.) (?=\p{L}\.)/gu;

// Each script's ten digits stand in a row, which India's begin at a 6 and the others at a 0.
function asciiDigit(digit) {
  const code = digit.codePointAt(0);
  return (code >= 0x966 && code <= 0xdef ? code - 6 : code) % 16;
}

export const isUnspaced = (letter) => UNSPACED.test(letter);

export const isDigit = (letter) => letter >= '0' && letter <= '9';

export const plainOf = (text) =>
  fold(text.replace(INNER_CAPITAL, '$1-').normalize('NFD').replace(VOWEL_SIGNS, ''))
    .replace(/(?!\d)\p{Nd}/gu, asciiDigit)
    .replace(SPACED_INITIAL, '$1')
    .replace(/\d+/g, '-$&-')
    .split(UNSPACED)
    .join('-')
    .replace(BREAK, (gap) => (/\s/.test(gap) ? ' ' : '-'))
    .replace(/^[ -]|[ -]$/g, '');

/** A plain text's letters, each as `{ letter, startsPart }`. */
export const lettersOf = (plain) =>
  plain
    .split(/[ -]/)
    .flatMap((part) => Array.from(part, (letter, index) => ({ letter, startsPart: index === 0 })));

const PHONE_NUMBER = /(?<!\S)[+(]*\d[\d\s()./-]{3,}\d(?!\S)/g;
const TWO_NUMBERS = /^[1-9]\d*\s+\d+$/;
const COUNTRY_CODE = /^\(?(?:\+|00)(?:[17]|\d{2,3})(?=(?:\D*\d){6})/;
const TRUNK_DIGIT = /^(?:0(?=[1-9]\d{3})|1(?=\d{10}$))/;

/** The digits that a phone number's national and international spellings share. */
const sharedDigitsOf = (number) =>
  number.replace(COUNTRY_CODE, '').replace(/\D/g, '').replace(TRUNK_DIGIT, '');

/** The plain words that a query asks for. A phone number is one word, however it is grouped. */
export const soughtWordsOf = (query) =>
  plainOf(query.replace(PHONE_NUMBER, (run) => (TWO_NUMBERS.test(run) ? run : sharedDigitsOf(run))))
    .split(' ')
    .filter(Boolean);
