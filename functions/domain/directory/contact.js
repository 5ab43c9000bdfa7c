import Joi from 'joi';
import {
  findPhoneNumbersInText,
  getCountries,
  getCountryCallingCode,
  parsePhoneNumberFromString,
} from 'libphonenumber-js';
import { Refusal } from '../refusal.js';
import { t } from '../words.js';

export const CONTACT_KINDS = ['email', 'phone'];

const emailSchema = Joi.string().email({ tlds: false }).required();

// Address books wrap what is copied from them in invisible direction marks.
const clean = (text) =>
  text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim();

/** The address in lower case, or null. `Dana <dana@x.example>` and `mailto:` forms are accepted. */
export function parseEmail(text) {
  const typed = clean(text).toLowerCase();
  const address = /<([^<>]+)>$/.exec(typed)?.[1] ?? typed.replace(/^mailto:/, '');
  return emailSchema.validate(address).error ? null : address;
}

function readNumber(text, country) {
  const typed = clean(text).replace(/^tel:/i, '').replace(/^\(\+/, '+(');
  const readings = [typed, typed.replace(/^00/, '+')].map((spelling) =>
    parsePhoneNumberFromString(spelling, { defaultCountry: country ?? undefined, extract: false }),
  );
  return (
    readings.find((reading) => reading?.isValid()) ??
    readings.find((reading) => reading?.isPossible())
  );
}

/** The number in E.164, or null. `country` applies where the text has no country code. */
export const parsePhone = (text, country) => readNumber(text, country)?.number ?? null;

/** The same, followed by any extension as RFC 3966 writes it: `+12015550123;ext=45`. */
export const parsePhoneWithExtension = (text, country) =>
  readNumber(text, country)?.getURI().replace('tel:', '') ?? null;

export const phoneCountries = () => getCountries();

export const callingCodeOf = (country) => `+${getCountryCallingCode(country)}`;

export const countryOfPhone = (phone) => parsePhoneNumberFromString(phone)?.country ?? null;

export const formatPhone = (phone) => parsePhoneNumberFromString(phone).formatInternational();

/** Reads what a person typed to sign in as `{ kind: 'email' | 'phone', value }`. */
export function parseContact(text, country) {
  const kind = /^(tel:)?[^\p{L}@]+$/iu.test(clean(text)) ? 'phone' : 'email';
  const value = kind === 'email' ? parseEmail(text) : parsePhone(text, country);
  if (value) return { kind, value };

  const advice = {
    email: t('Enter an email address like name@company.com, or a phone number.'),
    phone: t(
      'Check the number and its country, or start it with its country code, like +1 201 555 0123.',
    ),
  };
  throw new Refusal(advice[kind], { code: 'invalid-argument', field: 'contact' });
}

/** Enough of a contact for its owner to recognise it. */
export const maskContact = (value) =>
  value.includes('@') ? value.replace(/^(.).*@/u, '$1•••@') : `•••${value.slice(-3)}`;

/** The phone numbers within a text, each as `{ phone, start, end }`. */
export const findPhoneNumbers = (text, country) =>
  findPhoneNumbersInText(text, country).map(({ number, startsAt, endsAt }) => ({
    phone: number.number,
    start: startsAt,
    end: endsAt,
  }));
