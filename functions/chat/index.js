import { toRow } from '@muster/domain/storedTimes';
import { declareArea } from '../platform/areas.js';
import { areaCallable } from '../platform/callable.js';
import { onDocumentCreated, onDocumentUpdated, onDocumentWritten } from '../platform/triggers.js';
import { announceMessage, announceAgain } from './announceMessage.js';
import { followEditOrRecall, followReaction } from './followChanges.js';
import { createGroup } from './groups.js';
import { remindUnread } from './remindUnread.js';
import { countByChat } from './unread.js';
import { describeUnseenMessage } from './unseen.js';

const MESSAGE_PATH = 'companies/{companyId}/conversations/{conversationId}/messages/{messageId}';

export const chat = areaCallable({ createGroup, remindUnread });

export const onMessageCreated = onDocumentCreated(
  { document: MESSAGE_PATH },
  ({ params: { companyId, conversationId, messageId } }) =>
    announceMessage(companyId, { id: messageId, conversationId }),
);

export const onMessageUpdated = onDocumentUpdated({ document: MESSAGE_PATH }, ({ params, data }) =>
  followEditOrRecall(params, toRow(data.before), toRow(data.after)),
);

export const onReactionWritten = onDocumentWritten(
  { document: `${MESSAGE_PATH}/reactions/{memberId}` },
  ({ params }) => followReaction(params),
);

declareArea({
  jobs: { announceAgain },
  countUnread: countByChat,
  describeUnseen: describeUnseenMessage,
});
