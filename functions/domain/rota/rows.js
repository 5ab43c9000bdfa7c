// A `row` of the rota is a member's schedule with `{ draft, absences, now }`, where `draft` maps dates to
// the slots that wait to be published. A workplace's open shifts are a row too, with a stand-in member.
import { latestHourRules } from '../attendance/hourRules.js';
import { workplaceOn } from '../attendance/pastWorkplaces.js';
import { shiftsOn, slotsOn } from '../attendance/schedule.js';
import { addDays, dateAt, datesBetween, formatDate, startOfWeek } from '../calendar.js';
import { workplaceOf } from '../directory/workplaces.js';
import { hasRotaDuty } from '../duties.js';
import { t } from '../words.js';
import { slotOf } from './slots.js';

const OPEN = 'open-';

export const openRowOf = (workplaceId) => ({
  id: OPEN + workplaceId,
  isOpenRow: true,
  active: true,
  workplaceId,
  pastStays: [],
  joinedAt: 0,
  patterns: [{ since: '', days: Array(8).fill([]) }],
});

/** The stand-in member of a row of open shifts, or null for a person's id. */
export const openRowWithId = (id) =>
  id.startsWith(OPEN) ? openRowOf(id.slice(OPEN.length)) : null;

/** `underIds` is the set of everyone under the planner. A manager also plans the open shifts where they work. */
export function plans(planner, underIds, member, company) {
  const workplaceId = workplaceOf(member, company).id;
  const leads = member.isOpenRow
    ? underIds.size > 0 && workplaceOf(planner, company).id === workplaceId
    : underIds.has(member.id);
  return leads || hasRotaDuty(planner, workplaceId);
}

export const weekStartOn = (date, company) =>
  startOfWeek(date, latestHourRules(company).weekStartsOn);

export const datesOfWeek = (weekStart) => datesBetween(weekStart, addDays(weekStart, 6));

export const todayOf = ({ member, company, now }) =>
  dateAt(now, workplaceOf(member, company).timeZone);

export const absenceOn = (date, { absences }) =>
  absences.find(({ startDate, endDate }) => startDate <= date && date <= endDate);

export const usualSlotOf = ({ workStart, workEnd }) => slotOf({ start: workStart, end: workEnd });

/** The slots that hold on a date, with the usual hours as one. */
export const standingSlotsOn = (date, row) =>
  slotsOn(date, row) ??
  shiftsOn(date, row).map(() => usualSlotOf(workplaceOn(date, row.member, row.company)));

/** Whether these slots would change what is over: a past date, or a shift of today's that has ended. */
export function changesSettled(date, slots, row, today = todayOf(row)) {
  if (date !== today || row.member.isOpenRow) return date < today;
  const standing = standingSlotsOn(date, row);
  const isKept = ({ start, end }) => slots.some((slot) => slot.start === start && slot.end === end);
  return shiftsOn(date, row).some(({ endAt }, at) => endAt <= row.now && !isKept(standing[at]));
}

/** Whether they would make a day of approved leave count, or no longer count. */
export const changesLeave = (date, slots, row) =>
  Boolean(absenceOn(date, { absences: row.absences.filter(({ kind }) => kind === 'leave') })) &&
  slots.length > 0 !== shiftsOn(date, row).length > 0;

/** Why a weekly pattern cannot hold from a date on, or null if it can. */
export function obstacleToPattern(since, row) {
  const today = todayOf(row);
  const hasBegun =
    since === today && shiftsOn(today, row).some(({ startAt }) => startAt <= row.now);
  return since < today || hasBegun
    ? t('Work on {date} has begun or is over. Choose a later day.', { date: formatDate(since) })
    : null;
}
