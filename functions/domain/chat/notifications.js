import { msg } from '../words.js';
import { mentionsMember } from './mentions.js';

/** The kinds of notification that a message is for a member, the closest first. A mention passes a mute. */
export function kindsOfMessage(message, memberId, chatState) {
  if (message.senderId === memberId || message.kind === 'system' || message.recalled) return [];
  const kinds = [mentionsMember(message, memberId) && 'mentions', !chatState?.muted && 'messages'];
  return kinds.filter(Boolean);
}

export const describeMessage = (conversation, senderName, text) => ({
  title: conversation.name ?? senderName,
  body: conversation.name ? msg('{name}: {text}', { name: senderName, text }) : text,
  path: `/chat/${conversation.id}`,
});
