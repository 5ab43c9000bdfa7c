import { groupBy } from '../groupBy.js';

// The rules cannot tell an emoji from other signs.
const EMOJI = /^[\p{Extended_Pictographic}\p{Regional_Indicator}]|\u20e3$/u;

/** A message's `reactions`, which map member ids to emoji, as `{ emoji, memberIds }`, the most used first. */
export function groupReactions(reactions) {
  const memberIds = Object.keys(reactions).filter((id) => EMOJI.test(reactions[id]));
  return [...groupBy(memberIds, (id) => reactions[id])]
    .map(([emoji, ids]) => ({ emoji, memberIds: ids }))
    .sort((a, b) => b.memberIds.length - a.memberIds.length || (a.emoji < b.emoji ? -1 : 1));
}
