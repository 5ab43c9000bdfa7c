import { LIMITS } from '../limits.js';
import { newMessage } from './conversation.js';
import { EVERYONE, mentionFields, splitAtMentions } from './mentions.js';

/**
 * Format 1 held only ids, and every member's for `@everyone`. This adds how the text spells each: by
 * their name among `members` or, where that is unknown or has changed, by a word that follows an `@`.
 */
export function spellMentions({ body, mentionIds }, members = []) {
  const isShown = (name) => splitAtMentions(body, [name]).length > 1;
  if (mentionIds.length > 0 && isShown(EVERYONE.name)) return mentionFields([EVERYONE]);

  const words = body.match(/(?<=@)[\p{L}\p{M}\p{N}-]+/gu)?.filter(isShown) ?? [];
  const spell = (id, index) => ({
    id,
    name:
      members.find((member) => member.id === id && isShown(member.name))?.name ??
      words[index] ??
      words[0] ??
      '',
  });
  return mentionFields(mentionIds.slice(0, LIMITS.mentions).map(spell));
}

/** What format 1 lacked of a message's fields. */
export function addedToMessage(message) {
  const { threadId, inChat, moreUrls, poll, card, terms } = newMessage(message);
  return { threadId, inChat, moreUrls, poll, card, terms };
}
