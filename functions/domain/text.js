import { currentLocale, msg, say } from './words.js';

// Letters that Unicode does not split into a base letter and an accent.
const PLAIN_LETTERS = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', đ: 'd', ð: 'd', ł: 'l', ı: 'i', ς: 'σ' };

/** Lower case without accents, so that `Café` and `cafe` compare equal. */
export const fold = (text) =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(/[ßæœøđðłıς]/g, (letter) => PLAIN_LETTERS[letter]);

/** One line of at most `length` characters, never cut inside a surrogate pair. */
export function excerpt(text, length) {
  const characters = Array.from(
    text
      .replace(/\s+/g, ' ')
      .trim()
      .slice(0, length * 2 + 2),
  );
  if (characters.length <= length) return characters.join('');
  return `${characters.slice(0, length - 1).join('')}…`;
}

/** For a text that starts a line: Spanish writes its days and months in lower case. */
export const capitalised = (text) => text.charAt(0).toUpperCase() + text.slice(1);

export const formatCount = (count) => say({ id: '{count, number}', values: { count } });

/** Words for "a, b and c". Hermes has no `Intl.ListFormat`, and Spanish picks its "and" by the sound after it. */
export function listOf(texts) {
  const last = texts.at(-1) ?? '';
  if (texts.length < 2) return last;
  const [sound = ''] = fold(last).replace(/^h(?!i[ae])/, '');
  return msg('{others} and {last}', { others: texts.slice(0, -1), last, sound });
}

export const formatList = (texts) => say(listOf(texts));

/** A function that orders texts as the language does. */
export const textOrder = (options) => new Intl.Collator(currentLocale(), options).compare;
