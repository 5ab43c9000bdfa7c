export const REACTIONS = ['👍', '✅', '❤️', '😂', '😮', '🙏'];

/** A message's `reactions`, which map member ids to emoji, as `{ emoji, memberIds }` for each in use. */
export const groupReactions = (reactions) =>
  REACTIONS.map((emoji) => ({
    emoji,
    memberIds: Object.keys(reactions).filter((id) => reactions[id] === emoji),
  })).filter(({ memberIds }) => memberIds.length > 0);
