import { LIMITS } from './limits.js';
import { Refusal } from './refusal.js';

const CURRENCY_MARK = /^(\p{L}{0,2}\p{Sc}|[A-Z]{3})\s*|\s*(\p{Sc}|[A-Z]{3})$/gu;
const THOUSANDS = /^[1-9]\d{0,2}(_\d{2,3})*_\d{3}$/;

const refuse = (message) => new Refusal(message, { code: 'invalid-argument', field: 'amount' });

// Hermes on iOS has no `formatToParts` for numbers, which rules out the usual parsing libraries.
const decimalMarkOf = (locale) =>
  new Intl.NumberFormat(locale).format(1.5).includes(',') ? ',' : '.';

// Both sets of Arabic digits start at a multiple of 16.
const withLatinDigits = (text) =>
  text
    .normalize('NFKC')
    .replace(/[٠-٩۰-۹]/g, (digit) => digit.charCodeAt(0) % 16)
    .replace('٫', '.');

/** An amount as a person would type it, to fill a field with. */
export const typedAmount = (amount, locale) =>
  amount.toFixed(2).replace('.', decimalMarkOf(locale));

/** Reads an amount as it is typed in `locale`. It refuses what it would have to round or guess. */
export function parseAmount(text, locale) {
  const plain = withLatinDigits(text).trim().replace(CURRENCY_MARK, '');
  if (plain === '') throw refuse('Enter an amount.');
  if (/^[-−(]/.test(plain)) throw refuse('The amount must be greater than 0.');

  const [typedWhole, fraction = '', ...rest] = plain.split(decimalMarkOf(locale));
  const whole = typedWhole.replace(/[.,٬'’\s]/g, '_');
  if (
    rest.length > 0 ||
    !/^\d*$/.test(fraction) ||
    !(/^\d*$/.test(whole) || THOUSANDS.test(whole))
  ) {
    throw refuse(`That is not a clear amount. Write it like ${typedAmount(1234.5, locale)}.`);
  }
  if (fraction.length > 2) throw refuse('An amount can have 2 decimals at most.');

  const amount = Number(`0${whole.replaceAll('_', '')}.${fraction}`);
  if (amount === 0) throw refuse('The amount must be greater than 0.');
  if (amount >= LIMITS.amount) throw refuse('That amount is too large.');
  return amount;
}

export const toCents = (amount) => Math.round(amount * 100);

const formatters = new Map();

export function formatMoney(amount, currency) {
  if (!formatters.has(currency)) {
    formatters.set(
      currency,
      new Intl.NumberFormat(undefined, { style: 'currency', currency, maximumFractionDigits: 3 }),
    );
  }
  return formatters.get(currency).format(amount);
}
