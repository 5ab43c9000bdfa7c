// An edit of a row maps dates to their new draft: slots, or null for none.
import { patternOn, shiftsOn, slotsOn } from '../attendance/schedule.js';
import { addDays } from '../calendar.js';
import { changesLeave, changesSettled, standingSlotsOn, todayOf } from './rows.js';
import { areSameSlots } from './slots.js';

const byDate = (dates, valueOn) =>
  Object.fromEntries(
    dates.map((date) => [date, valueOn(date)]).filter(([, value]) => value !== undefined),
  );

/**
 * The slots by date that publishing a row's week writes. Days with the usual hours become days off.
 * What is settled stays, and so does the count of approved leave.
 */
export function publishable(week, row) {
  const today = todayOf(row);
  const ifAllowed = (date, slots) =>
    !slots || changesSettled(date, slots, row, today) || changesLeave(date, slots, row)
      ? undefined
      : slots;
  const drafted = byDate(week, (date) => ifAllowed(date, row.draft[date]));
  if (Object.keys(drafted).length === 0) return {};
  return { ...byDate(week, (date) => ifAllowed(date, !slotsOn(date, row) && [])), ...drafted };
}

/** Whether a person would notice that these slots were published. */
export const isNews = (date, slots, row) => !areSameSlots(slots, standingSlotsOn(date, row));

/** The edit that gives a row these slots by date. It leaves out what is settled, or is so already. */
function editTowards(wanted, row) {
  const today = todayOf(row);
  return byDate(Object.keys(wanted), (date) => {
    const [slots, draft] = [wanted[date], row.draft[date]];
    if (changesSettled(date, slots, row, today) || areSameSlots(slots, draft)) return undefined;
    if (!areSameSlots(slots, slotsOn(date, row))) return slots;
    return draft ? null : undefined;
  });
}

/**
 * The edit that gives some `dates` of a week `change(slots, member)`. Only a named shift puts someone on the rota:
 * with a day off or other hours, they keep their usual hours on the other days.
 */
export function editOfCells(dates, change, week, row) {
  const planned = { ...row, rota: { ...row.rota, ...publishable(week, row) } };
  const wanted = byDate(dates, (date) =>
    change(row.draft[date] ?? standingSlotsOn(date, planned), row.member),
  );
  const edit = editTowards(wanted, row);
  const isNamed = Object.values(wanted).some((slots) => slots.some(({ name }) => name));
  if (isNamed || Object.keys(edit).length === 0) return edit;

  const usual = week.filter(
    (date) => !row.draft[date] && !slotsOn(date, planned) && shiftsOn(date, row).length > 0,
  );
  const kept = byDate(usual, (date) => standingSlotsOn(date, row));
  return { ...editTowards(kept, row), ...edit };
}

const plannedOn = (date, row) => row.draft[date] ?? row.rota[date];

export const isPlannedIn = (week, row) => week.some((date) => plannedOn(date, row));

/** The edit that fills a week with the clock times of the one so many days before, if that was planned. */
export function editOfCopy(week, daysBack, row) {
  const sourceOf = (date) => addDays(date, -daysBack);
  if (!isPlannedIn(week.map(sourceOf), row)) return {};
  return editTowards(
    byDate(week, (date) => plannedOn(sourceOf(date), row) ?? patternOn(date, row) ?? []),
    row,
  );
}

/** The edit that takes another back. */
export const undoOf = (edit, row) => byDate(Object.keys(edit), (date) => row.draft[date] ?? null);

export const editOfDiscard = (week, row) =>
  byDate(week, (date) => (row.draft[date] ? null : undefined));

/** `{ [rowId]: edit }` for the rows that `editOf` changes. */
export const editsOf = (rows, editOf) =>
  Object.fromEntries(
    rows
      .map((row) => [row.member.id, editOf(row)])
      .filter(([, edit]) => Object.keys(edit).length > 0),
  );
