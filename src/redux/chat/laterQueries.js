// Those that the Messages list does not need, and that so stay out of the first bundle.
import {
  savedMessagePath,
  savedMessagesPath,
  watchSavedMessage,
  watchSavedMessages,
} from '../../services/chat/saved';
import { scheduledPath, watchScheduled } from '../../services/chat/scheduled';
import { watchTyping } from '../../services/chat/typing';
import { liveQuery } from '../liveQuery';

export const savedMessagesQuery = liveQuery('savedMessages', watchSavedMessages, {
  pageSize: 30,
  pendingIn: savedMessagesPath,
});

export const savedMessageQuery = liveQuery('savedMessage', watchSavedMessage, {
  pendingIn: savedMessagePath,
  onDisk: false,
});

export const scheduledQuery = liveQuery('scheduledMessages', watchScheduled, {
  pageSize: 100,
  pendingIn: scheduledPath,
  oldestFirst: true,
});

export const typingQuery = liveQuery('typing', watchTyping, { onDisk: false, lingerSeconds: 0 });
