import { msg } from '../words.js';
import { chatNameOf } from './conversation.js';
import { mentionsMember } from './mentions.js';
import { previewOf } from './preview.js';
import { lastMentions } from './tally.js';
import { pathToRoomOf } from './threads.js';

const kindsOf = (isMention, isMuted) =>
  [isMention && 'mentions', !isMuted && 'messages'].filter(Boolean);

/**
 * The kinds of notification that a message is for a member, the closest first. A mention passes a mute,
 * and so does a reply in a thread that they follow.
 */
export function kindsOfMessage(message, memberId, chatState) {
  if (message.senderId === memberId || message.kind === 'system' || message.recalled) return [];
  return kindsOf(mentionsMember(message, memberId), message.inChat && chatState?.muted);
}

function describe(conversation, name, { text }, message) {
  const title = chatNameOf(conversation);
  const path = pathToRoomOf(message);
  if (!title) return { title: name, body: text, path };
  const body = message.inChat
    ? msg('{name}: {text}', { name, text })
    : msg('{name}, in a thread: {text}', { name, text });
  return { title, body, path };
}

export const describeMessage = (conversation, senderName, message) =>
  describe(conversation, senderName, previewOf(message), message);

/** The `kinds` and words of a chat's last message, from the chat alone. Null if that does not tell. */
export function describeLastMessage(conversation, senderName, memberId, chatState) {
  const { id: conversationId, lastMessage } = conversation;
  const isMention = lastMentions(conversation, memberId);
  if (isMention === null) return null;
  return {
    kinds: kindsOf(isMention, chatState?.muted),
    ...describe(conversation, senderName, lastMessage, { conversationId, inChat: true }),
  };
}
