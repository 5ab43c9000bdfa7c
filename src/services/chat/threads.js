import { companyPath } from '../backend/paths';
import { watchDocument, watchQuery } from '../backend/watch';
import { stateChange } from './conversations';
import { messagesPath } from './messages';

export const threadStatePath = ({ threadId, ...params }) =>
  `${messagesPath(params)}/${threadId}/threadStates/${params.memberId}`;

export const watchThreadState = (params, listener) =>
  watchDocument(threadStatePath(params), listener);

/** Changes the member's own state for a thread: `follows`, or the read marker `readAt`. */
export const threadStateChange = ({ change, ...params }) =>
  stateChange(threadStatePath(params), change);

export const watchUnreadReplies = ({ companyId, memberId }, listener) =>
  watchQuery(
    {
      path: companyPath(companyId, 'unreadReplies'),
      where: [['memberId', '==', memberId]],
      orderBy: [['sentAt', 'desc']],
    },
    listener,
  );
