import { hasMinorUnit } from '../currencies.js';
import { LIMITS } from '../limits.js';
import { sumOfAmounts } from '../money.js';
import { Refusal } from '../refusal.js';
import { t } from '../words.js';

/** Each line is rounded by itself, half away from zero, as on an invoice. */
export function lineTotal({ quantity, price }, currency) {
  const parts = hasMinorUnit(currency) ? 100 : 1;
  // In binary, 1.005 is a little less than that.
  const exact = Number((quantity * price * parts).toPrecision(15));
  return (Math.sign(exact) * Math.round(Math.abs(exact))) / parts;
}

export const linesTotal = (lines, currency) =>
  sumOfAmounts(lines.map((line) => lineTotal(line, currency)));

/** The amount of an order as it was filled in. */
export function orderAmount({ amount, lines, currency }) {
  if (lines.length === 0) return amount;
  const total = linesTotal(lines, currency);
  if (total <= 0) throw new Refusal(t('The amount must be greater than 0.'));
  if (total >= LIMITS.amount) throw new Refusal(t('That amount is too large.'));
  return total;
}
