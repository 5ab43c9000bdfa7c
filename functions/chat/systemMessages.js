import { randomUUID } from 'node:crypto';
import { newMessage } from '@muster/domain/chat/conversation';
import { inEnglish } from '@muster/domain/words';
import { serverTime } from '../platform/database.js';

/** Notes in a chat what `actor` did to it, through a transaction or batch. */
export function postSystemMessage(writer, conversationRef, actor, words) {
  const clientId = randomUUID();
  writer.create(
    conversationRef.collection('messages').doc(clientId),
    newMessage({
      clientId,
      conversationId: conversationRef.id,
      senderId: actor.id,
      kind: 'system',
      body: inEnglish(words),
      words,
      sentAt: serverTime(),
    }),
  );
}
