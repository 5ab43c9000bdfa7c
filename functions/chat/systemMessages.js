import { randomUUID } from 'node:crypto';
import { newMessage } from '@muster/domain/chat/conversation';
import { inEnglish } from '@muster/domain/words';
import { serverTime } from '../platform/database.js';

/** Notes in a chat what `actor` did to it, through a transaction or batch. Returns the message. */
export function postSystemMessage(writer, conversationRef, actor, words) {
  const clientId = randomUUID();
  const message = newMessage({
    clientId,
    conversationId: conversationRef.id,
    senderId: actor.id,
    kind: 'system',
    body: inEnglish(words),
    words,
    sentAt: serverTime(),
  });
  writer.create(conversationRef.collection('messages').doc(clientId), message);
  return { ...message, id: clientId };
}
