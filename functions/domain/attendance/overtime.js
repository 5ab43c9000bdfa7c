import { startOfWeek } from '../calendar.js';

/**
 * Splits `[{ date, minutes }]`, in order, into `[{ date, regular, overtime }]`. Only regular minutes
 * count towards the week's threshold, so no minute is overtime twice.
 */
export function splitHours(days, { dailyAfter, weeklyAfter, weekStartsOn }) {
  const regularByWeek = new Map();
  return days.map(({ date, minutes }) => {
    const week = startOfWeek(date, weekStartsOn);
    const soFar = regularByWeek.get(week) ?? 0;
    const regular = Math.min(minutes, dailyAfter ?? Infinity, (weeklyAfter ?? Infinity) - soFar);
    regularByWeek.set(week, soFar + regular);
    return { date, regular, overtime: minutes - regular };
  });
}
