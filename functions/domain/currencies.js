import symbolOf from 'currency-symbol-map';
import * as ISO_CURRENCIES from 'dinero.js/currencies';
import { fold } from './text.js';

const BY_CODE = new Map(Object.entries(ISO_CURRENCIES));

export const CURRENCY_CODES = [...BY_CODE.keys()];

export const isCurrency = (code) => BY_CODE.has(code);

export const hasMinorUnit = (code) => BY_CODE.get(code)?.exponent !== 0;

// What people write at home besides the currency's symbol.
const OTHER_MARKS = {
  CHF: ['Fr', 'SFr'],
  CNY: ['元', 'RMB'],
  EUR: ['euro', 'euros'],
  INR: ['Rs'],
  JPY: ['円'],
  KRW: ['원'],
  TRY: ['TL'],
  TWD: ['元'],
};

const plain = (mark) => fold(mark).replace(/[.\s]/g, '');

/** Whether a mark such as `$`, `US$`, `usd` or `kr.` can stand for a currency. */
export function isMarkOf(mark, code) {
  const symbol = symbolOf(code) ?? code;
  const [sign = symbol] = /\p{Sc}/u.exec(symbol) ?? [];
  const marks = [
    code,
    symbol,
    sign + code,
    ...[0, 1, 2, 3].map((length) => code.slice(0, length) + sign),
    sign + code.slice(0, 2),
    ...(OTHER_MARKS[code] ?? []),
  ];
  return marks.map(plain).includes(plain(mark));
}
