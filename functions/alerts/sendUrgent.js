import { channelsFor } from '@muster/domain/alerts/content';
import { alertIdOf, newAlert } from '@muster/domain/alerts/records';
import { urgentSendSchema } from '@muster/domain/alerts/schemas';
import { directConversation } from '@muster/domain/chat/conversation';
import { Refusal } from '@muster/domain/refusal';
import { fetchActiveMembers } from '../directory/members.js';
import { notify } from '../notifications/notify.js';
import { action } from '../platform/callable.js';
import { fetchRow, inTransaction, stored } from '../platform/database.js';
import { admit, OVER_HOURLY_LIMIT } from './admit.js';
import { fetchClip } from './clip.js';
import { dial, planFollowUp } from './dial.js';

export const noticeKeyOf = (sendId) => `alert/${sendId}`;

async function fetchMessageToSend(company, caller, input) {
  const ref = company.collection('conversations').doc(input.conversationId);
  const [conversation, message] = await Promise.all([
    directConversation(ref.id) ?? fetchRow(ref),
    fetchRow(ref.collection('messages').doc(input.messageId)),
  ]);
  const others = new Set(conversation?.memberIds);
  if (!others.delete(caller.id) || !message || message.recalled) {
    throw new Refusal('That message is no longer available.', { code: 'not-found' });
  }
  if (!channelsFor(message).includes(input.channel)) {
    throw new Refusal('Text can go by SMS or call, and voice only by call.', { field: 'channel' });
  }
  if (!input.recipientIds.every((id) => others.has(id))) {
    throw new Refusal('Choose only other people in this chat.', { field: 'recipientIds' });
  }
  return message;
}

/** Stores a send with an alert for each recipient, and resolves to those alerts. */
async function raise(transaction, company, send, recipients) {
  const { id: sendId, ...fields } = send;
  const { channel, createdAt: now } = send;
  const reasons = await admit(transaction, company, { recipients, channel, now });

  transaction.create(
    company.collection('urgentSends').doc(sendId),
    stored({ ...fields, recipientCount: recipients.length }),
  );
  if (reasons.includes(null)) planFollowUp(transaction, { companyId: company.id, sendId, now });

  return recipients.map(({ id: recipientId }, index) => {
    const id = alertIdOf(sendId, recipientId);
    const reason = reasons[index];
    const alert = newAlert(send, {
      recipientId,
      awaitsConfirmation: reason !== OVER_HOURLY_LIMIT,
      ...(reason && { status: 'failed', reason }),
    });
    transaction.create(company.collection('alerts').doc(id), stored(alert));
    return { id, ...alert };
  });
}

export const sendUrgent = action(
  { who: 'manager', schema: urgentSendSchema },
  async ({ input, caller, company }) => {
    const { sendId, recipientIds, ...content } = input;
    const { mediaUrl } = await fetchMessageToSend(company, caller, input);
    const recipients = await fetchActiveMembers(company, [...new Set(recipientIds)], {
      field: 'recipientIds',
    });
    const send = { id: sendId, senderId: caller.id, ...content, mediaUrl, createdAt: Date.now() };
    const clip = await fetchClip(company, send);

    const alerts = await inTransaction(async (transaction) => {
      if (await fetchRow(company.collection('urgentSends').doc(sendId), transaction)) return [];

      const raised = await raise(transaction, company, send, recipients);
      const shown = raised.filter((alert) => alert.awaitsConfirmation);
      if (shown.length === 0) return raised;
      notify(transaction, {
        companyId: company.id,
        key: noticeKeyOf(sendId),
        memberIds: shown.map((alert) => alert.recipientId),
        kind: 'alerts',
        title: `Urgent from ${caller.name}`,
        body: send.text,
        path: `/chat/${send.conversationId}`,
      });
      return raised;
    });
    await dial(company, alerts, clip);
    return { sendId };
  },
);
