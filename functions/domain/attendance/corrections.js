// Punches never change. An approved correction stands beside them, with a punch that is `added`, one
// that is `struck`, or both. Each is `{ kind, at }`.
import { hasDuty } from '../duties.js';
import { t } from '../words.js';
import { workplaceOn } from './pastWorkplaces.js';
import { inOrder, LONGEST_SHIFT } from './punches.js';
import { placedBy, shiftsOn, slotsOn } from './schedule.js';
import { hoursOf, instantInShifts, nearestShift, shiftOn } from './shifts.js';

/** Where a clock time most likely lies on a day off. Under a rota the usual hours say nothing. */
function hoursOfDayOff({ date, punchKind }, facts, workplace) {
  if (!slotsOn(date, facts)) return shiftOn(date, workplace);
  const arrival = applyCorrections(facts).standing.findLast(
    ({ kind, shiftDate }) => kind === 'in' && shiftDate === date,
  );
  return arrival && punchKind === 'out'
    ? { startAt: arrival.at, endAt: arrival.at + LONGEST_SHIFT / 2 }
    : shiftOn(date, { ...workplace, workStart: '00:00', workEnd: '00:00' });
}

/** The correction that a request's `fields` ask for. */
export function correctionOf(fields, facts) {
  const { date, struck, punchKind: kind, clock } = fields;
  const { member, company } = facts;
  const workplaceOf = (shift) => workplaceOn(date, placedBy(shift, member), company);
  const due = shiftsOn(date, facts);
  const workplace = workplaceOf(due[0]);
  const hours = due.length > 0 ? due : [hoursOfDayOff(fields, facts, workplace)];
  const added = kind
    ? { kind, at: instantInShifts({ date, clock, kind }, hours, workplace.timeZone) }
    : null;
  const shift =
    (added && due.length > 1 ? nearestShift(added, due) : due[0]) ?? shiftOn(date, workplace);
  return {
    memberId: member.id,
    workplaceId: workplaceOf(shift).id,
    shiftDate: date,
    shift: hoursOf(shift),
    added,
    struck: struck ? { kind: struck.kind, at: struck.at } : null,
  };
}

/** Whether someone may correct and sign off a member's hours. `underIds` is the set of those under them. */
export const vouchesFor = (manager, memberId, underIds) =>
  memberId !== manager.id && (underIds.has(memberId) || hasDuty(manager, 'people'));

export const isSamePunch = (a, b) => a.kind === b.kind && Math.round(a.at) === Math.round(b.at);

/** The punches that are `standing` after corrections, and those that were `struck`, both in order. */
export function applyCorrections({ punches, corrections }) {
  const added = corrections.flatMap(({ added: punch, struck, ...correction }) =>
    punch ? { ...correction, ...punch, isCorrection: true } : [],
  );
  const standing = inOrder([...punches, ...added]);
  const struck = corrections.flatMap(({ struck: target }) => {
    const index = target ? standing.findIndex((punch) => isSamePunch(punch, target)) : -1;
    return index < 0 ? [] : standing.splice(index, 1);
  });
  return { standing, struck: inOrder(struck) };
}

/** Why a correction cannot be made to a day with these standing punches, or null if it can. */
export function obstacleToCorrection({ added, struck }, punches, now) {
  if (struck && !punches.some((punch) => isSamePunch(punch, struck)))
    return t('That punch has been corrected already.');
  if (!added) return null;
  if (added.at > now) return t('That time is still to come.');

  const others = punches.filter((punch) => !struck || !isSamePunch(punch, struck));
  const isTaken = others.some(({ at }) => at === added.at);
  return isTaken ? t('The day already has a punch at that time.') : null;
}
