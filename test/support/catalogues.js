import { readFileSync } from 'node:fs';
import { compileMessageOrThrow } from '@lingui/message-utils/compileMessage';
import { formatDate, monthsBetween } from '@muster/domain/calendar';
import PO from 'pofile';
import { inLocale } from '../../functions/platform/languages.js';
import { fromRoot } from '../../scripts/paths.js';

/** A language's translations, by their ids. */
export function readCatalogue(language) {
  const file = fromRoot(`functions/domain/locales/${language}.po`);
  const { items } = PO.parse(readFileSync(file, 'utf8'));
  return new Map(items.map(({ msgid, msgstr }) => [msgid, msgstr[0]]));
}

function partsIn(token) {
  if (typeof token === 'string') return { text: token };
  const [name, type, cases] = token;
  const inner = ['plural', 'select'].includes(type) ? Object.values(cases).filter(Boolean) : [];
  return [{ name, isShown: inner.length === 0 }, ...inner.flat().flatMap(partsIn)];
}

/** A message's pieces of `{ text }`, and its placeholders as `{ name, isShown }`. */
export const partsOf = (message) => compileMessageOrThrow(message).flatMap(partsIn);

export const wordsIn = (text) => text.toLowerCase().match(/\p{Script=Latin}{3,}/gu) ?? [];

/** The words of the English messages that no translation into this language uses. */
export function onlyEnglishWords(language) {
  const catalogue = readCatalogue(language);
  const vocabularyOf = (messages) =>
    [...messages].flatMap(partsOf).flatMap(({ text = '' }) => wordsIn(text));
  const months = monthsBetween('2027-01-01', '2027-12-01').map((month) =>
    inLocale(language, () => formatDate(month, 'yMMM')),
  );
  const shared = new Set(vocabularyOf([...catalogue.values(), ...months]));
  return new Set(vocabularyOf(catalogue.keys()).filter((word) => !shared.has(word)));
}
