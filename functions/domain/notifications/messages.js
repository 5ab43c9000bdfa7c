import { mentionsMember } from '../chat/mentions.js';

/** The kind of notification that a message is for a member, or null. A mention passes a mute. */
export function kindOfMessage(message, memberId, chatState) {
  if (message.senderId === memberId || message.kind === 'system') return null;
  if (mentionsMember(message, memberId)) return 'mentions';
  return chatState?.muted ? null : 'messages';
}

export const describeMessage = (conversation, senderName, text) => ({
  title: conversation.name ?? senderName,
  body: conversation.name ? `${senderName}: ${text}` : text,
  path: `/chat/${conversation.id}`,
});
