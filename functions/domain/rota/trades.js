// A trade is one person's side of a swap: the shift that they `give`, the one that they `take`, or both.
// Each is `{ date, slot }`.
import { shiftFrom, shiftsOn, slotsOn } from '../attendance/schedule.js';
import { addDays, formatDate } from '../calendar.js';
import { msg, t } from '../words.js';
import { absenceOn, datesOfWeek, standingSlotsOn, weekStartOn } from './rows.js';
import { isSameSlot, withoutSlot, withSlot } from './slots.js';
import { describeWeek } from './week.js';

/** One that `isOpen` still waits for someone. */
export const SWAP_STATUSES = {
  offered: { label: msg('swap|Offered'), isOpen: true },
  asked: { label: msg('swap|Asked'), isOpen: true },
  accepted: { label: msg('swap|To approve'), isOpen: true },
  approved: { label: msg('swap|Approved') },
  declined: { label: msg('swap|Declined') },
  rejected: { label: msg('swap|Rejected') },
  withdrawn: { label: msg('swap|Withdrawn') },
};

export const otherSideOf = ({ give, take }) => ({ give: take, take: give });

/** The slots of the dates that a trade changes. */
export function afterTrade({ give, take }, row) {
  const days = give ? { [give.date]: withoutSlot(standingSlotsOn(give.date, row), give.slot) } : {};
  if (!take) return days;
  const before = days[take.date] ?? standingSlotsOn(take.date, row);
  return { ...days, [take.date]: withSlot(before, take.slot) };
}

function clashes({ give, take }, row) {
  const taken = shiftFrom(take.slot, take.date, row);
  const without = { ...row, rota: { ...row.rota, ...afterTrade({ give }, row) } };
  return [-1, 0, 1]
    .flatMap((days) => shiftsOn(addDays(take.date, days), without))
    .some(({ startAt, endAt }) => startAt < taken.endAt && taken.startAt < endAt);
}

/** Why a row cannot make a trade, or null if it can. */
export function obstacleToTrade(trade, row) {
  const { give, take } = trade;
  const about = ({ date }) => ({ name: row.member.name, date: formatDate(date, 'MMMEd') });
  if (give && !slotsOn(give.date, row)?.some((slot) => isSameSlot(slot, give.slot)))
    return t('{name}’s shift on {date} has changed since.', about(give));
  if (give && shiftFrom(give.slot, give.date, row).startAt <= row.now)
    return t('{name}’s shift on {date} has begun.', about(give));

  const away = [give, take].find((shift) => shift && absenceOn(shift.date, row));
  if (away) return t('{name} is away on {date}.', about(away));
  return take && clashes(trade, row)
    ? t('{name} already works at that time on {date}.', about(take))
    : null;
}

/** What the rota would warn of in a row after a trade, and does not now. */
export function warningsOfTrade(trade, row) {
  const days = afterTrade(trade, row);
  const dates = Object.keys(days).flatMap((date) => [date, addDays(date, 1)]);
  const weeks = [...new Set(dates.map((date) => weekStartOn(date, row.company)))];
  const [before, after] = [row.rota, { ...row.rota, ...days }].map((rota) =>
    weeks.flatMap((start) => describeWeek(datesOfWeek(start), { ...row, rota, draft: {} }).cells),
  );
  return after
    .filter(({ warning }, at) => warning && warning.id !== before[at].warning?.id)
    .map(({ date, warning }) => ({ memberId: row.member.id, date, warning }));
}

/**
 * What a colleague could give for a shift, so that neither works twice in a day: each of their shifts
 * among `dates` that fits, and null if they could simply take it.
 */
export function returnsFor(give, dates, own, colleague) {
  const isFree = (date, row) => shiftsOn(date, row).length === 0;
  const mayTakeIt = isFree(give.date, colleague);
  const theirs = dates
    .filter((date) => date === give.date || (mayTakeIt && isFree(date, own)))
    .flatMap((date) => slotsOn(date, colleague)?.map((slot) => ({ date, slot })) ?? [])
    .filter(({ date, slot }) => date !== give.date || !isSameSlot(slot, give.slot));
  return [...theirs, ...(mayTakeIt ? [null] : [])].filter(
    (take) =>
      !obstacleToTrade({ give, take }, own) &&
      !obstacleToTrade(otherSideOf({ give, take }), colleague),
  );
}
