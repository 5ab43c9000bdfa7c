import { channelsFor } from '@muster/domain/alerts/content';
import { noticeKeyOf } from '@muster/domain/alerts/records';
import { recipientsSchema, urgentSendSchema } from '@muster/domain/alerts/schemas';
import { readersOf } from '@muster/domain/chat/rights';
import { pathToRoomOf } from '@muster/domain/chat/threads';
import { Refusal } from '@muster/domain/refusal';
import { msg, t } from '@muster/domain/words';
import { fetchReadable, messageGone } from '../chat/store.js';
import { fetchActiveMembers } from '../directory/members.js';
import { fetchReach } from '../directory/reach.js';
import { action } from '../platform/callable.js';
import { inTransaction, stored } from '../platform/database.js';
import { isRepeat, requestMark } from '../platform/repeats.js';
import { fetchClip } from './clip.js';
import { dial } from './dial.js';
import { raise } from './raise.js';

async function fetchMessageToSend(request) {
  const { input, caller } = request;
  const { conversation, message } = await fetchReadable(request);
  if (message.recalled) throw messageGone();

  const others = new Set(readersOf(conversation, message).filter((id) => id !== caller.id));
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
  const message = await fetchMessageToSend(request);
  const recipients = await fetchActiveMembers(company, [...new Set(recipientIds)], {
    field: 'recipientIds',
  });
  const send = {
    senderId: caller.id,
    ...content,
    mediaUrl: message.mediaUrl,
    createdAt: Date.now(),
  };
  const clip = await fetchClip(company, send);

  const alerts = await inTransaction(async (transaction) => {
    const ref = company.collection('urgentSends').doc(sendId);
    const taken = await transaction.getAll(ref, company.collection('rollCalls').doc(sendId));
    if (taken.some((snapshot) => isRepeat(snapshot.data(), request))) return [];

    const notice = {
      key: noticeKeyOf(sendId),
      kind: 'alerts',
      title: msg('Urgent from {name}', { name: caller.name }),
      path: pathToRoomOf(message),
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
