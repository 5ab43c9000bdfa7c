import {
  mediaUrlsOf,
  messageTermsOf,
  newMessage,
  RECALLED,
} from '@muster/domain/chat/conversation';
import { editOf } from '@muster/domain/edits';
import { describeMedia } from '@muster/domain/media/reference';
import { t } from '@muster/domain/words';
import { newClientId, outboxItem } from '../outbox/items';
import { editItem } from '../outbox/records';
import { messagePath, messagesPath } from './messages';

// A message takes its media's id, so that a device can find its copy after a recall erases the URL.
function fieldsForMedia(url) {
  const { id, kind, durationS } = describeMedia(url);
  return { clientId: id, kind, durationS: kind === 'voice' ? durationS : null };
}

/** `content` holds those of a message's fields that matter. Its media must be new. */
export function outgoingMessage({ companyId, memberId, conversationId, content }) {
  const { mediaUrl } = content;
  const fields = newMessage({
    conversationId,
    senderId: memberId,
    ...content,
    ...(mediaUrl ? fieldsForMedia(mediaUrl) : { clientId: newClientId() }),
  });
  const lane = messagesPath({ companyId, conversationId });

  return outboxItem({
    id: fields.clientId,
    path: `${lane}/${fields.clientId}`,
    lane,
    fields,
    serverTimes: ['sentAt'],
    media: mediaUrl && { companyId, memberId, urls: mediaUrlsOf(fields) },
    whenDenied: t('You can no longer send messages to this chat.'),
  });
}

const pathOf = ({ companyId, message }) =>
  messagePath({ companyId, conversationId: message.conversationId, messageId: message.id });

/** What changes along with a message's text. */
export const fieldsBesideBody = (message, { body, mentionIds = [], mentionNames = [] }) => ({
  mentionIds,
  mentionNames,
  terms: messageTermsOf({ ...message, body }),
});

export const messageEdit = ({ companyId, message, ...words }) =>
  editItem(editOf(message, { body: words.body }), {
    path: pathOf({ companyId, message }),
    fields: fieldsBesideBody(message, words),
    serverTimes: ['editedAt'],
    whenDenied: t('The message was recalled, or you have left this chat.'),
  });

export const messageRecall = (params) =>
  outboxItem({
    path: pathOf(params),
    fields: RECALLED,
    merge: true,
    cancels: true,
    whenDenied: t('You can no longer change messages in this chat.'),
  });

export const answerPath = ({ collection, ...params }) =>
  `${pathOf(params)}/${collection}/${params.memberId}`;

/** Sets the member's one document among a `message`'s reactions or votes. */
export const answer = ({ fields, ...params }) =>
  outboxItem({ path: answerPath(params), slot: answerPath(params), fields, quiet: true });
