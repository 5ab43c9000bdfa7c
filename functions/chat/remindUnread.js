import { chatNameOf } from '@muster/domain/chat/conversation';
import { audienceOf, splitByReceipt } from '@muster/domain/chat/receipts';
import { messageIdSchema } from '@muster/domain/chat/schemas';
import { pathToMessage } from '@muster/domain/chat/threads';
import { Refusal } from '@muster/domain/refusal';
import { msg, t } from '@muster/domain/words';
import { fetchAvailability } from '../attendance/availability.js';
import { notify } from '../notifications/notify.js';
import { action, denied } from '../platform/callable.js';
import { fetchRow, fetchRows, fetchRowsById, inBatch, serverTime } from '../platform/database.js';
import { messageRef } from './store.js';

/** Nudges those who have not read the caller's message and are at work. A message gets one reminder. */
export const remindUnread = action(
  { schema: messageIdSchema },
  async ({ input, caller, company }) => {
    const ref = messageRef(company, input);
    const [conversation, message] = await Promise.all([fetchRow(ref.parent.parent), fetchRow(ref)]);
    if (message?.senderId !== caller.id || !conversation?.memberIds.includes(caller.id)) {
      throw denied(t('You can remind people only of your own messages.'));
    }
    if (message.remindedAt) return;

    const [receipts, availabilityOf] = await Promise.all([
      fetchRows(ref.collection('receipts')),
      fetchAvailability(company, Date.now()),
    ]);
    const { unreadIds } = splitByReceipt(
      audienceOf(message, conversation, () => true),
      receipts,
    );
    const unread = await fetchRowsById(company.collection('members'), unreadIds);
    const atWork = unread.filter((member) => availabilityOf(member)?.kind === 'working');
    if (atWork.length === 0) throw new Refusal(t('Nobody who has yet to read it is at work now.'));

    await inBatch((batch) => {
      batch.update(ref, { remindedAt: serverTime() });
      notify(batch, {
        companyId: company.id,
        key: `unread-${ref.path}`,
        memberIds: atWork.map(({ id }) => id),
        kind: 'messages',
        title: msg('{name} asks you to read a message', { name: caller.name }),
        body: chatNameOf(conversation) ?? '',
        path: pathToMessage(message),
      });
    });
  },
);
