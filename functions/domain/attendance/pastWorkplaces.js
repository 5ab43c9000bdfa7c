// Nothing that an admin changes reaches into the past. A company's `pastWorkplaces` map each workplace's
// id to its earlier versions, and a member's `pastStays` say where they worked before. Both lists run
// from the oldest on, and each entry has its `endedAt`.
import { dateAt, formatDate } from '../calendar.js';
import { DAY } from '../time.js';
import { t } from '../words.js';
import { shiftOn } from './shifts.js';
import { MAIN_WORKPLACE, workplaceNamed } from '../directory/workplaces.js';

/** A member's workplace as it was at `timeIn(workplace)`. */
function workplaceThen(member, company, timeIn) {
  function versionOf({ workplaceId }) {
    const id = workplaceId ?? MAIN_WORKPLACE;
    const past = company.pastWorkplaces[id]?.find((version) => version.endedAt > timeIn(version));
    return past ?? workplaceNamed(id, company);
  }
  return versionOf(
    member.pastStays.find((stay) => stay.endedAt > timeIn(versionOf(stay))) ?? member,
  );
}

export const workplaceAt = (time, member, company) => workplaceThen(member, company, () => time);

/** A date is settled once its shift has ended or, for a night shift, at midnight. */
function settledAt(date, { workStart, workEnd, timeZone }) {
  const hours = { workStart, workEnd: workEnd > workStart ? workEnd : '00:00', timeZone };
  return shiftOn(date, hours).endAt;
}

export const workplaceOn = (date, member, company) =>
  workplaceThen(member, company, (workplace) => settledAt(date, workplace));

/** Why a workplace cannot get these holidays, or null if it can. */
export function obstacleToHolidays(holidays, workplace, now) {
  const past = holidays.find(
    (date) => !workplace.holidays.includes(date) && settledAt(date, workplace) <= now,
  );
  return past
    ? t('{date} is over, and a past day cannot become a holiday.', { date: formatDate(past) })
    : null;
}

/** The company's `pastWorkplaces` once a workplace gets these `changes`, or with null is deleted. */
export function withVersionEnded(company, id, changes, endedAt) {
  const versions = company.pastWorkplaces[id] ?? [];
  const before = workplaceNamed(id, company);
  const [first, last] = [(versions.at(-1)?.endedAt ?? 0) - 2 * DAY, endedAt].map((time) =>
    dateAt(time, before.timeZone),
  );
  // Every member reads the company, so a version keeps only the holidays of its own time.
  const asVersion = (workplace) => ({
    ...workplace,
    holidays: workplace.holidays.filter((date) => date >= first && date <= last),
    endedAt,
  });

  const ended = asVersion(before);
  const isPastAlike =
    changes && JSON.stringify(ended) === JSON.stringify(asVersion({ ...before, ...changes }));
  const isNew = before.id !== id;
  if (isNew || isPastAlike) return company.pastWorkplaces;
  return { ...company.pastWorkplaces, [id]: [...versions, ended] };
}

/** The fields that move a member to a workplace, or with null to the main one. */
export const movedTo = (workplaceId, member, endedAt) => ({
  workplaceId,
  pastStays: [...member.pastStays, { workplaceId: member.workplaceId, endedAt }],
});
