import { startOfWeek } from '../calendar.js';
import { sumOf } from '../lists.js';

/**
 * Splits `[{ date, minutes }]`, in order, into `[{ date, regular, overtime }]`. Only regular minutes
 * count towards the week's threshold, so no minute is overtime twice. A day may have `rules` of its own.
 */
export function splitHours(days, commonRules) {
  const split = [];
  for (const { date, minutes, rules = commonRules } of days) {
    const week = startOfWeek(date, rules.weekStartsOn);
    const soFar = sumOf(split.slice(-6), (day) => (day.date >= week ? day.regular : 0));
    const leftInWeek = Math.max((rules.weeklyAfter ?? Infinity) - soFar, 0);
    const regular = Math.min(minutes, rules.dailyAfter ?? Infinity, leftInWeek);
    split.push({ date, regular, overtime: minutes - regular });
  }
  return split;
}
