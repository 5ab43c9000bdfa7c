import { newMessage, RECALLED, searchableTextOf } from '@muster/domain/chat/conversation';
import { editOf } from '@muster/domain/edits';
import { termsOf } from '@muster/domain/search/textTerms';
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

/** `content` has a `body`, a new `mediaUrl` or both, and may have mentions, `replyToId` and `forwarded`. */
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
    media: mediaUrl && { companyId, memberId, urls: [mediaUrl] },
    whenDenied: t('You can no longer send messages to this chat.'),
  });
}

const pathOf = ({ companyId, message }) =>
  messagePath({ companyId, conversationId: message.conversationId, messageId: message.id });

export const messageEdit = ({ companyId, message, body, mentionIds = [], mentionNames = [] }) =>
  editItem(editOf(message, { body }), {
    path: pathOf({ companyId, message }),
    fields: { mentionIds, mentionNames, terms: termsOf(searchableTextOf({ ...message, body })) },
    serverTimes: ['editedAt'],
    whenDenied: t('The message was recalled, or you have left this chat.'),
  });

export const messageRecall = (params) =>
  outboxItem({
    path: pathOf(params),
    fields: RECALLED,
    merge: true,
    whenDenied: t('You can no longer change messages in this chat.'),
  });

export const reactionPath = (params) => `${pathOf(params)}/reactions/${params.memberId}`;

/** Sets the member's one reaction to a `message`, or with a null `emoji` takes it back. */
export const reaction = ({ emoji, ...params }) =>
  outboxItem({
    path: reactionPath(params),
    slot: reactionPath(params),
    fields: { emoji },
    quiet: true,
  });
