// Every member listens to a conversation, so it carries a `tally` of its latest messages, from which a
// badge is counted with no further read. The tally has all that count and were sent after `talliedFromAt`.
// An entry is one string, since the Messages list loads thousands.
import { EVERYONE, mentionsOf } from './mentions.js';

export const MOST_TALLIED = 20;

// With its time and sender, this much of an id tells messages apart.
const ID_LENGTH = 8;

const keyOf = ({ id, sentAt, senderId }) =>
  [sentAt, senderId, encodeURIComponent(id).slice(-ID_LENGTH)].join(' ');

function parse(entry) {
  const [sentAt, senderId, tail, ...mentionIds] = entry.split(' ');
  return { key: [sentAt, senderId, tail].join(' '), sentAt: Number(sentAt), senderId, mentionIds };
}

/** A chat that has no tally yet starts one after its last message. */
export const tallyStartOf = ({ talliedFromAt, lastMessageAt }) =>
  talliedFromAt ?? lastMessageAt ?? 0;

/** A conversation's tally fields with a message as it is now: new, edited or recalled. Safe to repeat. */
export function tallyWith(conversation, message) {
  const { tally = [], memberIds } = conversation;
  const start = tallyStartOf(conversation);
  const entries = tally.filter((entry) => parse(entry).key !== keyOf(message));
  if (message.inChat && message.kind !== 'system' && !message.recalled && message.sentAt > start) {
    const mentionIds = mentionsOf(message)
      .map(({ id }) => id)
      .filter((id) => id === EVERYONE.id || memberIds.includes(id));
    entries.push([keyOf(message), ...mentionIds].join(' '));
  }

  const times = entries.map((entry) => parse(entry).sentAt).sort((a, b) => b - a);
  const talliedFromAt = times[MOST_TALLIED] ?? start;
  return { tally: entries.filter((entry) => parse(entry).sentAt > talliedFromAt), talliedFromAt };
}

/** The `{ count, isMentioned }` of what others sent `after` a time, which must not precede the tally. */
export function countTallied({ tally = [] }, memberId, after) {
  const unread = tally
    .map(parse)
    .filter(({ sentAt, senderId }) => sentAt > after && senderId !== memberId);
  return { count: unread.length, isMentioned: unread.some((entry) => mentions(entry, memberId)) };
}

const mentions = ({ mentionIds }, memberId) =>
  mentionIds.includes(memberId) || mentionIds.includes(EVERYONE.id);

/** Whether the chat's last message mentions a member, or null if the tally does not have it. */
export function lastMentions({ tally = [], lastMessage, lastMessageAt }, memberId) {
  const key = keyOf({ ...lastMessage, sentAt: lastMessageAt });
  const last = tally.map(parse).find((entry) => entry.key === key);
  return last ? mentions(last, memberId) : null;
}
