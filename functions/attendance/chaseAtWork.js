// A chase is `{ [memberId]: { askedAt, remindedAt } }`, for those who have yet to answer something.
import { DAY, HOUR } from '@muster/domain/time';
import { fetchRowsById } from '../platform/database.js';
import { fetchAvailability } from './availability.js';

// Less than a day, so that each shift has one reminder.
const BETWEEN_REMINDERS = 20 * HOUR;
const CHASED_FOR = 30 * DAY;

export const CHASE_EVERY = HOUR;

export const chaseOf = (memberIds, now) =>
  Object.fromEntries(memberIds.map((id) => [id, { askedAt: now, remindedAt: now }]));

/**
 * One round of a chase: `dueIds` are at work and to be reminded, and `doneIds` are chased no more.
 * `keepSilent(ids)` resolves to those of them who have not answered.
 */
export async function takeRound(company, chase, keepSilent, now) {
  const restedIds = Object.keys(chase).filter(
    (id) => now - chase[id].remindedAt >= BETWEEN_REMINDERS,
  );
  if (restedIds.length === 0) return { dueIds: [], doneIds: [] };

  const silentIds = await keepSilent(
    restedIds.filter((id) => now - chase[id].askedAt < CHASED_FOR),
  );
  const [members, availabilityOf] = await Promise.all([
    fetchRowsById(company.collection('members'), silentIds),
    fetchAvailability(company, now),
  ]);
  const stillChased = new Set(silentIds);
  return {
    dueIds: members
      .filter((member) => availabilityOf(member)?.kind === 'working')
      .map(({ id }) => id),
    doneIds: restedIds.filter((id) => !stillChased.has(id)),
  };
}

export function afterRound(chase, { dueIds, doneIds }, now) {
  const next = { ...chase };
  for (const id of dueIds.filter((one) => one in next)) next[id] = { ...next[id], remindedAt: now };
  for (const id of doneIds) delete next[id];
  return next;
}
