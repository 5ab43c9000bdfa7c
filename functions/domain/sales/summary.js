// An owner's summary is `{ stages: { [stage]: count }, won: { [month]: { [currency]: cents } } }`.
import { toCents } from '../money.js';
import { LEAD_STAGES } from './kinds.js';

const sumOver = (summaries, read) =>
  summaries.reduce((sum, summary) => sum + (read(summary) ?? 0), 0);

export function centsByCurrency(orders) {
  const cents = {};
  for (const { amount, currency } of orders)
    cents[currency] = (cents[currency] ?? 0) + toCents(amount);
  return cents;
}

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
  }));
