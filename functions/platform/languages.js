import { AsyncLocalStorage } from 'node:async_hooks';
import { readFileSync } from 'node:fs';
import { remembered } from '@muster/domain/remembered';
import { createVoice, followVoice, LANGUAGES } from '@muster/domain/words';
import PO from 'pofile';

const KNOWN_LOCALE = new RegExp(`^(${Object.keys(LANGUAGES).join('|')})(-[A-Z]{2}|-\\d{3})?$`);

const voices = new AsyncLocalStorage();
followVoice(() => voices.getStore());

const messagesOf = remembered((language) => {
  if (language === 'en') return {};
  const file = new URL(`../domain/locales/${language}.po`, import.meta.url);
  const { items } = PO.parse(readFileSync(file, 'utf8'));
  return Object.fromEntries(items.map(({ msgid, msgstr }) => [msgid, msgstr[0]]));
});

const voiceOf = remembered((locale) =>
  createVoice({ locale, messages: messagesOf(locale.split('-')[0]) }),
);

/** Runs `work` with all that it says in this locale or, for one that Muster lacks, in English. */
export function inLocale(locale, work) {
  const isKnown = typeof locale === 'string' && KNOWN_LOCALE.test(locale);
  return voices.run(isKnown ? voiceOf(locale) : null, work);
}
