import { writeDocument } from '../backend/requests';
import { watchDocument } from '../backend/watch';
import { newClientId } from '../outbox/items';
import { conversationPath } from './conversations';

const typingPath = (params, typistId) => `${conversationPath(params)}/typing/${typistId}`;

export const watchTyping = ({ typistId, ...params }, listener) =>
  watchDocument(typingPath(params, typistId), listener);

/** It skips the outbox, since a mark that comes late is wrong. */
export const markTyping = (params) =>
  writeDocument({
    path: typingPath(params, params.memberId),
    fields: { writeId: newClientId() },
    serverTimes: ['typedAt'],
  });
