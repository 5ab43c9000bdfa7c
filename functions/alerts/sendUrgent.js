import { channelsFor } from '@muster/domain/alerts/content';
import { noticeKeyOf } from '@muster/domain/alerts/records';
import { recipientsSchema, urgentSendSchema } from '@muster/domain/alerts/schemas';
import { directConversation } from '@muster/domain/chat/conversation';
import { Refusal } from '@muster/domain/refusal';
import { msg, t } from '@muster/domain/words';
import { fetchActiveMembers } from '../directory/members.js';
import { fetchReach } from '../directory/reach.js';
import { action } from '../platform/callable.js';
import { fetchRow, inTransaction, stored } from '../platform/database.js';
import { isRepeat, requestMark } from '../platform/repeats.js';
import { fetchClip } from './clip.js';
import { dial } from './dial.js';
import { raise } from './raise.js';

async function fetchMessageToSend(company, caller, input) {
  const ref = company.collection('conversations').doc(input.conversationId);
  const [conversation, message] = await Promise.all([
    directConversation(ref.id) ?? fetchRow(ref),
    fetchRow(ref.collection('messages').doc(input.messageId)),
  ]);
  const others = new Set(conversation?.memberIds);
  if (!others.delete(caller.id) || !message || message.recalled) {
    throw new Refusal(t('That message is no longer available.'), { code: 'not-found' });
  }
  if (!channelsFor(message).includes(input.channel)) {
    throw new Refusal(t('Text can go by SMS or call, and voice only by call.'), {
      field: 'channel',
    });
  }
  if (!input.recipientIds.every((id) => others.has(id))) {
    throw new Refusal(t('Choose only other people in this chat.'), { field: 'recipientIds' });
  }
  return message;
}

export const sendUrgent = action({ who: 'manager', schema: urgentSendSchema }, async (request) => {
  const { input, caller, company } = request;
  const { sendId, recipientIds, ...content } = input;
  const { mediaUrl } = await fetchMessageToSend(company, caller, input);
  const recipients = await fetchActiveMembers(company, [...new Set(recipientIds)], {
    field: 'recipientIds',
  });
  const send = { senderId: caller.id, ...content, mediaUrl, createdAt: Date.now() };
  const clip = await fetchClip(company, send);

  const alerts = await inTransaction(async (transaction) => {
    const ref = company.collection('urgentSends').doc(sendId);
    const taken = await transaction.getAll(ref, company.collection('rollCalls').doc(sendId));
    if (taken.some((snapshot) => isRepeat(snapshot.data(), request))) return [];

    const notice = {
      key: noticeKeyOf(sendId),
      kind: 'alerts',
      title: msg('Urgent from {name}', { name: caller.name }),
      path: `/chat/${send.conversationId}`,
      messagePath: `${company.path}/conversations/${send.conversationId}/messages/${send.messageId}`,
    };
    const raised = await raise(transaction, company, {
      send: { id: sendId, ...send },
      recipients,
      notice,
    });
    transaction.create(
      ref,
      stored({
        ...send,
        recipientCount: recipients.length,
        endedAt: null,
        ...requestMark(request),
      }),
    );
    return raised;
  });
  await dial(company, alerts, clip);
  return { sendId };
});

/** Says beforehand who has no number to dial, and whose number would not be given the text. */
export const checkRecipients = action(
  { who: 'manager', schema: recipientsSchema },
  async ({ input: { recipientIds }, company }) => {
    const reach = await fetchReach(await fetchActiveMembers(company, recipientIds), 'phone');
    return reach.map(({ address, isTrusted }, index) => ({
      id: recipientIds[index],
      hasPhone: Boolean(address),
      isTrusted,
    }));
  },
);
