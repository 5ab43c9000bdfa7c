import { paidLengthOf } from '../attendance/breaks.js';
import { hourRulesOn } from '../attendance/hourRules.js';
import { splitHours } from '../attendance/overtime.js';
import { shiftsOn, slotsOn } from '../attendance/schedule.js';
import { addDays } from '../calendar.js';
import { sumOf } from '../lists.js';
import { halvesOn } from '../spans.js';
import { inHours, MINUTE } from '../time.js';
import { msg } from '../words.js';
import { isNews, publishable } from './drafts.js';
import { absenceOn, changesSettled, standingSlotsOn, todayOf } from './rows.js';

const anyOverlap = (shifts) =>
  shifts.some((shift, index) => index > 0 && shift.startAt < shifts[index - 1].endAt);

/** What is wrong with one day's `shifts` after those of the day `before`, if anything. */
function clashOf(before, shifts, { leastRest }) {
  if (shifts.length === 0) return null;
  if (anyOverlap([...before, ...shifts])) return msg('Shifts overlap');
  const rest = before.length > 0 ? (shifts[0].startAt - before.at(-1).endAt) / MINUTE : Infinity;
  return rest < leastRest ? msg('Only {hours, number} h rest', { hours: inHours(rest) }) : null;
}

function warningAbout({ shifts, slots, absence, isDraft }, { before, after, overtime }, rules) {
  if (isDraft && absence && slots.length > 0)
    return absence.kind === 'leave' ? msg('On leave') : msg('On a trip');
  if (shifts.length === 0) return null;
  return (
    clashOf(before, shifts, rules) ??
    clashOf(shifts, after, rules) ??
    (overtime > 0 ? msg('{hours, number} h overtime', { hours: inHours(overtime) }) : null)
  );
}

/**
 * A row's week as it will be once published. Each of its `cells` has the `slots` to show, the `shifts` that
 * will be worked, any `absence` and `warning`, and whether it `isDraft`, `isUsual` or `isPast`.
 */
export function describeWeek(week, row) {
  const today = todayOf(row);
  const rules = hourRulesOn(week.at(-1), row.company);
  const changes = publishable(week, row);
  const planned = { ...row, rota: { ...row.rota, ...changes } };

  function dayOn(date) {
    const absence = absenceOn(date, row);
    const share = 1 - Math.min(sumOf(row.absences, (span) => halvesOn(date, span).length) / 2, 1);
    const shifts = share > 0 ? shiftsOn(date, planned) : [];
    const draft = row.draft[date];
    const isDraft =
      Boolean(draft) && !changesSettled(date, draft, row, today) && isNews(date, draft, row);
    return {
      date,
      slots: isDraft ? draft : standingSlotsOn(date, planned),
      shifts,
      absence: absence && { kind: absence.kind, isAllDay: share === 0 },
      minutes: share * sumOf(shifts, (shift) => paidLengthOf(shift, rules)),
      isDraft,
      isUsual: !isDraft && !planned.rota[date],
      isCleared: isDraft && draft.length === 0 && slotsOn(date, row)?.length > 0,
      isPast: date < today,
    };
  }

  const [dayBefore, ...days] = [addDays(week[0], -1), ...week].map(dayOn);
  // A clash shows on the later of its two days, which for the last day is out of sight.
  const dateAfter = addDays(week.at(-1), 1);
  const plannedAfter = slotsOn(dateAfter, row) ? dayOn(dateAfter).shifts : [];
  const hours = splitHours(days, rules);
  const cells = days.map((day, at) => {
    const { shifts: before } = days[at - 1] ?? dayBefore;
    const after = day === days.at(-1) && day.isDraft ? plannedAfter : [];
    const { overtime } = hours[at];
    const isJudged = !row.member.isOpenRow && !day.isPast;
    return {
      ...day,
      warning: isJudged ? warningAbout(day, { before, after, overtime }, rules) : null,
    };
  });
  return {
    id: row.member.id,
    row,
    cells,
    minutes: sumOf(days, ({ minutes }) => minutes),
    overtime: sumOf(hours, ({ overtime }) => overtime),
    changeCount: cells.filter(({ date, isDraft }) => isDraft && date in changes).length,
    warningCount: cells.filter(({ warning }) => warning).length,
  };
}
