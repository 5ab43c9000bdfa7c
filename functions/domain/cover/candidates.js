import { shiftsOn } from '../attendance/schedule.js';
import { datesOfWeek, weekStartOn } from '../rota/rows.js';
import { afterTrade, obstacleToTrade, warningsOfTrade } from '../rota/trades.js';
import { describeWeek } from '../rota/week.js';

function weekWith(take, row) {
  const rota = { ...row.rota, ...afterTrade({ take }, row) };
  return describeWeek(datesOfWeek(weekStartOn(take.date, row.company)), {
    ...row,
    rota,
    draft: {},
  });
}

/**
 * Of these rows of the rota, those who are free that day, rested before and after the shift, and under
 * the overtime threshold with it. Each is `{ member, minutes }`, with the fewest minutes that week first.
 */
export const candidatesFor = (take, rows) =>
  rows
    .filter((row) => !(take.date < row.member.startDate) && shiftsOn(take.date, row).length === 0)
    .filter((row) => !obstacleToTrade({ take }, row) && warningsOfTrade({ take }, row).length === 0)
    .map((row) => weekWith(take, row))
    .filter(({ overtime }) => overtime === 0)
    .map(({ row, minutes }) => ({ member: row.member, minutes }))
    .sort((a, b) => a.minutes - b.minutes);
