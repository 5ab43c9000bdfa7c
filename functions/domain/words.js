// "Words" are plain data that each reader can have in their own language: a message `{ id, values }`,
// a list of words, or a string, which is shown as it is. See docs/languages.md.
import 'intl-pluralrules';
import { setupI18n } from '@lingui/core';
import { compileMessage } from '@lingui/message-utils/compileMessage';
import { remembered } from './remembered.js';

/** Each by its own name. */
export const LANGUAGES = { en: 'English', es: 'Español', zh: '简体中文' };

export const DEFAULT_LOCALE = 'en-GB';

const [year, day] = ['numeric', 'numeric'];

// By their Unicode skeletons.
const DATE_FORMATS = {
  E: { weekday: 'short' },
  EEEE: { weekday: 'long' },
  EEEEE: { weekday: 'narrow' },
  MMMM: { month: 'long' },
  MMMd: { month: 'short', day },
  MMMMd: { month: 'long', day },
  MMMEd: { month: 'short', weekday: 'short', day },
  yMMM: { year, month: 'short' },
  yMMMM: { year, month: 'long' },
  yMMMd: { year, month: 'short', day },
  yMMMMd: { year, month: 'long', day },
  yMMMEd: { year, month: 'short', weekday: 'short', day },
};

// What tells two meanings of one English text apart, as in "noun|Call".
const CONTEXT = /^\w+\|/;

const compile = remembered((message) => compileMessage(message));

const has24Hours = (locale) =>
  new Intl.DateTimeFormat(locale, { hour: 'numeric' })
    .format(new Date(2000, 0, 1, 13))
    .includes('13');

/** A language as one reader has it. English needs no `messages`, since it is their ids. */
export function createVoice({ locale, messages = {}, uses24Hours = has24Hours(locale) }) {
  const hours = uses24Hours
    ? { hour: '2-digit', hourCycle: 'h23' }
    : { hour: 'numeric', hourCycle: 'h12' };
  // Dates and clock times come as text with no zone, which is read as UTC.
  const formats = Object.entries({ ...DATE_FORMATS, clock: { ...hours, minute: '2-digit' } }).map(
    ([name, format]) => [name, { ...format, timeZone: 'UTC' }],
  );
  return {
    i18n: setupI18n({ locale, messages: { [locale]: messages } }).setMessagesCompiler(compile),
    formats: Object.fromEntries(formats),
  };
}

const ENGLISH = createVoice({ locale: DEFAULT_LOCALE, uses24Hours: true });

let readVoice = () => null;

/** `read` gives the voice to speak in: the app has one, and the server one for each piece of work. */
export function followVoice(read) {
  readVoice = read;
}

const currentVoice = () => readVoice() ?? ENGLISH;

export const currentLocale = () => currentVoice().i18n.locale;

/** Words to say later, or to store. `id` is the English text, in ICU's message format. */
export const msg = (id, values) => (values ? { id, values } : { id });

const COMMA = msg('list|, ');

// Lingui reads escapes such as \x41 in a finished text, where a person may have typed them.
const literally = (value) => (typeof value === 'string' ? value.replaceAll('\\', '\\x5c') : value);

function sayIn(voice, words) {
  if (Array.isArray(words))
    return words.map((part) => sayIn(voice, part)).join(sayIn(voice, COMMA));
  if (!words?.id) return words;

  const values = Object.entries(words.values ?? {}).map(([name, value]) => [
    name,
    literally(sayIn(voice, value)),
  ]);
  const options = { message: words.id.replace(CONTEXT, ''), formats: voice.formats };
  return voice.i18n._(words.id, Object.fromEntries(values), options);
}

export const say = (words) => sayIn(currentVoice(), words);

/** A message as text, for whoever is reading now. */
export const t = (id, values) => say({ id, values });

/** For what programs read too, such as exports. */
export const inEnglish = (words) => sayIn(ENGLISH, words);
