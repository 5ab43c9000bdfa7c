import { randomUUID } from 'node:crypto';
import { alertIdOf, newAlert } from '@muster/domain/alerts/records';
import { storeAll } from './company.js';

/** The input that sends a chat's last message as urgent. */
export function urgentInput(chat, recipients, fields) {
  const message = chat.messages.at(-1);
  return {
    sendId: randomUUID(),
    conversationId: chat.id,
    messageId: message.id,
    channel: 'sms',
    text: message.body,
    recipientIds: recipients.map(({ id }) => id),
    ...fields,
  };
}

/** Stores a past send of `message`. Each of `alerts` is `{ to, ...fields }`, with a member as `to`. */
export function addUrgentSend(company, { message, channel, alerts }) {
  const { id: messageId, conversationId, senderId, body: text, sentAt: createdAt } = message;
  const id = randomUUID();
  const send = { messageId, conversationId, senderId, text, createdAt, channel, mediaUrl: null };
  return storeAll([
    [company.ref.collection('urgentSends').doc(id), { ...send, recipientCount: alerts.length }],
    ...alerts.map(({ to, ...fields }) => [
      company.ref.collection('alerts').doc(alertIdOf(id, to.id)),
      newAlert(
        { id, ...send },
        {
          recipientId: to.id,
          status: 'delivered',
          awaitsConfirmation: !fields.confirmedAt,
          ...fields,
        },
      ),
    ]),
  ]);
}
