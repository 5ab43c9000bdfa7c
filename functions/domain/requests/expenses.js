import { hasMinorUnit } from '../currencies.js';
import { formatMoney, sumOfAmounts } from '../money.js';
import { Refusal } from '../refusal.js';
import { msg, t } from '../words.js';
import { isAbove } from './routes.js';

export const EXPENSE_CATEGORIES = {
  travel: { label: msg('Travel') },
  meals: { label: msg('Meals') },
  lodging: { label: msg('Lodging') },
  supplies: { label: msg('Supplies') },
  other: { label: msg('Other') },
};

export const DISTANCE_UNITS = {
  km: { label: msg('Kilometre'), meters: 1000 },
  mi: { label: msg('Mile'), meters: 1609.344 },
};

export const expenseRulesOf = (company) => ({
  receiptAbove: null,
  mileageRate: null,
  distanceUnit: ['US', 'GB'].includes(company.country) ? 'mi' : 'km',
  ...company.expenseRules,
});

/** A line's `mileage` and `amount` for one of the claimant's recorded routes. */
export function mileageFor({ id, distanceM }, company) {
  const { mileageRate: rate, distanceUnit: unit } = expenseRulesOf(company);
  const distance = Math.round((distanceM / DISTANCE_UNITS[unit].meters) * 10) / 10;
  const parts = hasMinorUnit(company.currency) ? 100 : 1;
  // In binary, an exact half cent can come out just below the half.
  const exact = Number((distance * rate * parts).toFixed(6));
  return { mileage: { routeId: id, distance, unit, rate }, amount: Math.round(exact) / parts };
}

export const formatMileage = (mileage) =>
  t('{unit, select, mi {{distance, number} mi} other {{distance, number} km}}', mileage);

export const totalOfLines = (lines) => sumOfAmounts(lines.map(({ amount }) => amount));

/** Mileage has its route in place of a receipt. */
export function refuseMissingReceipt({ fields, currency, mediaUrls }, company) {
  const { receiptAbove } = expenseRulesOf(company);
  const amount = totalOfLines(fields.lines.filter(({ mileage }) => !mileage));
  if (mediaUrls.length > 0 || !isAbove(receiptAbove, { amount, currency }, company)) return;
  throw new Refusal(
    t('A claim over {amount} needs a receipt.', {
      amount: formatMoney(receiptAbove, company.currency),
    }),
    { field: 'mediaUrls' },
  );
}

const isSameCost = (a, b) =>
  a.mileage || b.mileage
    ? a.mileage?.routeId === b.mileage?.routeId
    : a.date === b.date && a.amount === b.amount;

/** Whether one of the member's other `requests` that still stand has claimed the same. */
export const isClaimedIn = (requests, line) =>
  requests
    .filter(({ kind, status }) => kind === 'expense' && ['pending', 'approved'].includes(status))
    .some(({ fields }) => fields.lines.some((other) => isSameCost(line, other)));
