import { hasMinorUnit, isMarkOf, CURRENCY_CODES } from './currencies.js';
import { groupBy } from './groupBy.js';
import { LIMITS } from './limits.js';
import { sumOf } from './lists.js';
import { Refusal } from './refusal.js';
import { remembered } from './remembered.js';
import { currentLocale, t } from './words.js';

// A mark starts with a letter or a currency sign. A full stop is part of it only after a letter: "Rs.50".
const MARK = String.raw`(?:\p{L}\/?\.?|\p{Sc})(?:\s?(?:\p{L}\.?|\p{Sc}))*`;
const MARKED = new RegExp(String.raw`^(${MARK})?\s*(.*?)\s*(${MARK})?$`, 'su');
const LONGEST_TEXT = 60;
const THOUSANDS = /^[1-9]\d{0,2}(_\d{2,3})*_\d{3}$/;

const refuse = (message) => new Refusal(message, { code: 'invalid-argument', field: 'amount' });

// Hermes on iOS has no `formatToParts` for numbers, which rules out the usual parsing libraries.
const decimalMarkOf = (locale) =>
  new Intl.NumberFormat(locale).format(1.5).includes(',') ? ',' : '.';

// Both sets of Arabic digits start at a multiple of 16.
const withLatinDigits = (text) =>
  text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/[٠-٩۰-۹]/g, (digit) => digit.charCodeAt(0) % 16)
    .replace('٫', '.');

/** An amount as a person would type it, to fill a field with. */
export const typedAmount = (amount, locale) =>
  amount.toFixed(Number.isInteger(amount) ? 0 : 2).replace('.', decimalMarkOf(locale));

export const typedNumber = (number, locale) => String(number).replace('.', decimalMarkOf(locale));

const unclear = (locale) =>
  refuse(
    t('That is not a clear amount. Write it like {example}.', {
      example: typedAmount(1234.5, locale),
    }),
  );

// A lone letter is more often a short way to write thousands or millions.
const isAnyMark = (mark) =>
  !/^[a-z]$/i.test(mark) && CURRENCY_CODES.some((code) => isMarkOf(mark, code));

function withoutMarks(text, locale, currency) {
  if (text.length > LONGEST_TEXT) throw unclear(locale);
  const [, before, number, after] = MARKED.exec(text);
  for (const mark of [before, after]) {
    if (!mark || (currency && isMarkOf(mark, currency))) continue;
    if (!isAnyMark(mark)) throw unclear(locale);
    if (currency)
      throw refuse(
        t('“{mark}” is another currency. This amount must be in {currency}.', { mark, currency }),
      );
  }
  return number;
}

/** `{ number, decimals }`, or null if the digits and separators are not clear. */
function readDigits(text, locale) {
  const [typedWhole, fraction = '', ...rest] = text.split(decimalMarkOf(locale));
  const whole = typedWhole.replace(/[.,٬'’\s]/g, '_');
  const isClear =
    rest.length === 0 && /^\d*$/.test(fraction) && (/^\d*$/.test(whole) || THOUSANDS.test(whole));
  if (!isClear) return null;
  return { number: Number(`0${whole.replaceAll('_', '')}.${fraction}`), decimals: fraction.length };
}

/** Reads any number as it is typed in `locale`, with up to 6 decimals. */
export function parseNumber(text, locale) {
  const [, sign, digits] = /^([-−+]?)\s*(.*)$/s.exec(withLatinDigits(text).trim());
  const read = /\d/.test(digits) && text.length <= LONGEST_TEXT && readDigits(digits, locale);
  if (read && read.decimals <= 6 && read.number < LIMITS.amount)
    return /[-−]/.test(sign) ? 0 - read.number : read.number;
  throw new Refusal(
    t('That is not a clear number. Write it like {example}.', {
      example: typedNumber(2.5, locale),
    }),
  );
}

/**
 * Reads an amount as it is typed in `locale`. It refuses what it would have to round or guess and,
 * given its `currency`, the mark of any other.
 */
export function parseAmount(text, locale, currency) {
  const plain = withoutMarks(withLatinDigits(text).trim(), locale, currency);
  if (plain === '') throw refuse(t('Enter an amount.'));
  if (/^[-−(]/.test(plain)) throw refuse(t('The amount must be greater than 0.'));

  const { number: amount, decimals } = readDigits(plain, locale) ?? {};
  if (amount === undefined) throw unclear(locale);
  if (decimals > 2) throw refuse(t('An amount can have 2 decimals at most.'));
  if (!hasMinorUnit(currency) && !Number.isInteger(amount))
    throw refuse(t('An amount in {currency} has no decimals.', { currency }));
  if (amount === 0) throw refuse(t('The amount must be greater than 0.'));
  if (amount >= LIMITS.amount) throw refuse(t('That amount is too large.'));
  return amount;
}

export const toCents = (amount) => Math.round(amount * 100);

export const sumOfAmounts = (amounts) => sumOf(amounts, toCents) / 100;

const moneyFormat = remembered(
  (locale, currency) =>
    new Intl.NumberFormat(locale, { style: 'currency', currency, maximumFractionDigits: 3 }),
);

export function formatMoney(amount, currency) {
  return moneyFormat(currentLocale(), currency).format(amount);
}

/** A text for each currency among rows that have an `amount`. */
export const formatTotals = (rows) =>
  [
    ...groupBy(
      rows.filter(({ amount }) => amount),
      ({ currency }) => currency,
    ),
  ].map(([currency, own]) => formatMoney(sumOfAmounts(own.map(({ amount }) => amount)), currency));
