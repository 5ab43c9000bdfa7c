import { chatNameOf } from '@muster/domain/chat/conversation';
import { pathToMessage } from '@muster/domain/chat/threads';
import { msg } from '@muster/domain/words';
import { fetchMember } from '../directory/members.js';
import { notify } from '../notifications/notify.js';
import { companyRef, fetchRow, inTransaction } from '../platform/database.js';
import { digest } from '../platform/digest.js';
import { scheduleJob } from '../platform/jobs.js';
import { findReadable } from './store.js';

/**
 * Reminds a member of a saved message once its `remindAt` has come. It is both the trigger for each change
 * and the job that falls due. The notice holds none of the text, so a recall leaves nothing behind.
 */
export const followSaved = ({ companyId, memberId, messageId, now = Date.now() }) =>
  inTransaction(async (transaction) => {
    const company = companyRef(companyId);
    const ref = company.collection(`members/${memberId}/savedMessages`).doc(messageId);
    const { isSaved, remindAt, conversationId } = (await fetchRow(ref, transaction)) ?? {};
    if (!isSaved || !remindAt) return;

    if (remindAt > now) {
      const job = { companyId, kind: 'followSaved', key: digest(ref.path), dueAt: remindAt };
      return scheduleJob(transaction, { ...job, data: { memberId, messageId } });
    }
    const found = await findReadable(company, memberId, { conversationId, messageId }, transaction);
    if (!found || found.message.recalled) return;

    const { name } = await fetchMember(company, found.message.senderId, transaction);
    notify(transaction, {
      companyId,
      key: `saved-${ref.path}-${remindAt}`,
      memberIds: [memberId],
      kind: 'chats',
      title: msg('Reminder: a message from {name}', { name }),
      body: chatNameOf(found.conversation) ?? '',
      path: pathToMessage(found.message),
    });
  });
