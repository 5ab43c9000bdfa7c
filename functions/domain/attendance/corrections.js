// Punches never change. An approved correction stands beside them, with a punch that is `added`, one
// that is `struck`, or both. Each is `{ kind, at }`.
import { t } from '../words.js';
import { workplaceOn } from './pastWorkplaces.js';
import { inOrder } from './punches.js';
import { instantInShift, shiftOn } from './shifts.js';

/** The correction that a request's `fields` ask for. */
export function correctionOf({ date, struck, punchKind: kind, clock }, { member, company }) {
  const workplace = workplaceOn(date, member, company);
  return {
    memberId: member.id,
    workplaceId: workplace.id,
    shiftDate: date,
    shift: shiftOn(date, workplace),
    added: kind ? { kind, at: instantInShift({ date, clock, kind }, workplace) } : null,
    struck: struck ? { kind: struck.kind, at: struck.at } : null,
  };
}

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
