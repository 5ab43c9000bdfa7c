// An owner's summary is `{ stages: { [stage]: count }, values: { [stage]: cents }, won: { [month]: cents } }`,
// where `cents` is a map by currency.
import { formatMoney, toCents } from '../money.js';
import { LEAD_STAGES } from './kinds.js';

const sumOver = (summaries, read) =>
  summaries.reduce((sum, summary) => sum + (read(summary) ?? 0), 0);

export function addCents(maps) {
  const sum = {};
  for (const [currency, cents] of maps.flatMap((map) => Object.entries(map ?? {})))
    sum[currency] = (sum[currency] ?? 0) + cents;
  return sum;
}

export const centsByCurrency = (records) =>
  addCents(records.map(({ amount, currency }) => amount && { [currency]: toCents(amount) }));

/** A text for each currency. */
export const formatCents = (cents) =>
  Object.keys(cents)
    .sort()
    .map((currency) => formatMoney(cents[currency] / 100, currency));

/** One series for each currency that was won in: currencies are never added together. */
export function wonByCurrency(summaries, months) {
  const currencies = summaries.flatMap(({ won }) =>
    months.flatMap((month) => Object.keys(won?.[month] ?? {})),
  );
  return [...new Set(currencies)].sort().map((currency) => {
    const cents = months.map((month) => sumOver(summaries, ({ won }) => won?.[month]?.[currency]));
    return {
      currency,
      amounts: cents.map((part) => part / 100),
      total: cents.reduce((a, b) => a + b) / 100,
    };
  });
}

export const funnelOf = (summaries) =>
  Object.keys(LEAD_STAGES).map((stage) => ({
    stage,
    count: sumOver(summaries, ({ stages }) => stages?.[stage]),
    cents: addCents(summaries.map(({ values }) => values?.[stage])),
  }));
