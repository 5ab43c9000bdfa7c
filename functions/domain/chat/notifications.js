import { msg } from '../words.js';
import { mentionsMember } from './mentions.js';
import { previewOf } from './preview.js';
import { pathToRoomOf } from './threads.js';

/**
 * The kinds of notification that a message is for a member, the closest first. A mention passes a mute,
 * and so does a reply in a thread that they follow.
 */
export function kindsOfMessage(message, memberId, chatState) {
  if (message.senderId === memberId || message.kind === 'system' || message.recalled) return [];
  const isMuted = message.inChat && chatState?.muted;
  return [mentionsMember(message, memberId) && 'mentions', !isMuted && 'messages'].filter(Boolean);
}

export function describeMessage({ name: title }, name, message) {
  const { text } = previewOf(message);
  const path = pathToRoomOf(message);
  if (!title) return { title: name, body: text, path };
  const body = message.inChat
    ? msg('{name}: {text}', { name, text })
    : msg('{name}, in a thread: {text}', { name, text });
  return { title, body, path };
}
