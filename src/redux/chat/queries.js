import { isInRoom } from '@muster/domain/chat/conversation';
import {
  chatStatesPath,
  watchChatStates,
  watchConversation,
  watchConversations,
} from '../../services/chat/conversations';
import {
  messagePath,
  messagesPath,
  watchMessage,
  watchMessages,
  watchMessagesAfter,
} from '../../services/chat/messages';
import { watchReadCount, watchReceipts } from '../../services/chat/receipts';
import { threadStatePath, watchThreadState, watchUnreadReplies } from '../../services/chat/threads';
import { liveQuery } from '../liveQuery';

export const conversationsQuery = liveQuery('conversations', watchConversations, { pageSize: 200 });

export const conversationQuery = liveQuery('conversation', watchConversation);

export const chatStatesQuery = liveQuery('chatStates', watchChatStates, {
  pendingIn: chatStatesPath,
  belongs: () => true,
});

const messageList = {
  pageSize: 40,
  pendingIn: messagesPath,
  belongs: ({ merge, fields }, { threadId }) => !merge && isInRoom(fields, threadId),
};

export const latestMessagesQuery = liveQuery('latestMessages', watchMessages, messageList);

export const messagesUntilQuery = liveQuery('messagesUntil', watchMessages, {
  ...messageList,
  belongs: () => false,
  onDisk: false,
});

export const messagesAfterQuery = liveQuery('messagesAfter', watchMessagesAfter, {
  ...messageList,
  oldestFirst: true,
  onDisk: false,
});

export const messageQuery = liveQuery('message', watchMessage, {
  pendingIn: messagePath,
  onDisk: false,
});

export const threadStateQuery = liveQuery('threadState', watchThreadState, {
  pendingIn: threadStatePath,
  belongs: () => true,
});

export const unreadRepliesQuery = liveQuery('unreadReplies', watchUnreadReplies, { pageSize: 100 });

const whileOnScreen = { onDisk: false, lingerSeconds: 5 };

export const receiptsQuery = liveQuery('receipts', watchReceipts, whileOnScreen);

export const readCountQuery = liveQuery('readCount', watchReadCount, whileOnScreen);
