import { companyPath } from '../backend/paths';
import { watchDocument, watchQuery } from '../backend/watch';
import { outboxItem } from '../outbox/items';

export const savedMessagesPath = ({ companyId, memberId }) =>
  companyPath(companyId, 'members', memberId, 'savedMessages');

export const savedMessagePath = (params) => `${savedMessagesPath(params)}/${params.messageId}`;

export const watchSavedMessages = (params, listener) =>
  watchQuery(
    {
      path: savedMessagesPath(params),
      where: [['isSaved', '==', true]],
      orderBy: [['savedAt', 'desc']],
    },
    listener,
  );

export const watchSavedMessage = (params, listener) =>
  watchDocument(savedMessagePath(params), listener);

/** It names the message and copies nothing of it. */
export const savedChange = ({ conversationId, isSaved, remindAt = null, ...params }) =>
  outboxItem({
    path: savedMessagePath(params),
    slot: savedMessagePath(params),
    fields: { conversationId, isSaved, remindAt },
    serverTimes: ['savedAt'],
    quiet: true,
  });
