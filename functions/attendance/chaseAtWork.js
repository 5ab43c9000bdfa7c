// A chase is a list of `{ memberIds, askedAt, remindedAt }`, for those who have yet to answer something.
// People who share their times share an entry, so that a whole company fits in one document.
import { DAY, HOUR } from '@muster/domain/time';
import { fetchRowsById } from '../platform/database.js';
import { fetchAvailability } from './availability.js';

// Less than a day, so that each shift has one reminder.
const BETWEEN_REMINDERS = 20 * HOUR;
const CHASED_FOR = 30 * DAY;

export const CHASE_EVERY = HOUR;

const idsIn = (chase) => chase.flatMap(({ memberIds }) => memberIds);

const sifted = (isKept) => (chase, ids) => {
  const named = new Set(ids);
  return chase
    .map(({ memberIds, ...times }) => ({
      ...times,
      memberIds: memberIds.filter((id) => named.has(id) === isKept),
    }))
    .filter(({ memberIds }) => memberIds.length > 0);
};

const only = sifted(true);
const without = sifted(false);

/** A chase of none but `reachedIds`, in which `askIds` start afresh. */
export const chaseOf = (earlier, { reachedIds, askIds }, now) =>
  only(
    [...without(earlier, askIds), { memberIds: askIds, askedAt: now, remindedAt: now }],
    reachedIds,
  );

/**
 * One round of a chase. Resolves to `dueIds`, who are at work and to be reminded, and the `chase` after it.
 * `keepSilent(ids)` resolves to those of them who have not answered.
 */
export async function takeRound(company, chase, keepSilent, now) {
  const rested = chase.filter(({ remindedAt }) => now - remindedAt >= BETWEEN_REMINDERS);
  if (rested.length === 0) return { dueIds: [], chase };

  const silentIds = await keepSilent(
    idsIn(rested.filter(({ askedAt }) => now - askedAt < CHASED_FOR)),
  );
  const [members, availabilityOf] = await Promise.all([
    fetchRowsById(company.collection('members'), silentIds),
    fetchAvailability(company, now),
  ]);
  const dueIds = members
    .filter((member) => availabilityOf(member)?.kind === 'working')
    .map(({ id }) => id);
  return {
    dueIds,
    chase: [
      ...without(chase, idsIn(without(rested, silentIds)).concat(dueIds)),
      ...only(rested, dueIds).map((entry) => ({ ...entry, remindedAt: now })),
    ],
  };
}
