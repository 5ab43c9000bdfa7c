import { audienceKey } from '@muster/domain/directory/audience';
import { toRow } from '@muster/domain/storedTimes';
import { declareArea } from '../platform/areas.js';
import { areaCallable } from '../platform/callable.js';
import { companyRef } from '../platform/database.js';
import { onDocumentCreated, onDocumentUpdated, onDocumentWritten } from '../platform/triggers.js';
import { announceMessage, announceAgain } from './announceMessage.js';
import { followAnswer, followEditOrRecall } from './followChanges.js';
import { createGroup } from './groups.js';
import { endManagedChats, startManagedChats } from './managedChats.js';
import { followAudiences } from './managedMembers.js';
import { followAudienceName, followWorkplaceNames } from './managedNames.js';
import { pin, removeMessage } from './messageActions.js';
import { followSaved } from './reminders.js';
import { remindUnread } from './remindUnread.js';
import { followScheduled, nextShift } from './scheduled.js';
import { followThreadMarker } from './threads.js';
import { countByChat } from './unread.js';
import { describeUnseenMessage } from './unseen.js';

const MESSAGE_PATH = 'companies/{companyId}/conversations/{conversationId}/messages/{messageId}';

export const chat = areaCallable({
  createGroup,
  remindUnread,
  pin,
  removeMessage,
  nextShift,
  startManagedChats,
  endManagedChats,
});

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
  ({ params }) => followAnswer(params, 'reactions', 'emoji'),
);

export const onVoteWritten = onDocumentWritten(
  { document: `${MESSAGE_PATH}/votes/{memberId}` },
  ({ params }) => followAnswer(params, 'votes', 'choices'),
);

export const onThreadStateWritten = onDocumentWritten(
  { document: `${MESSAGE_PATH}/threadStates/{memberId}` },
  ({ params: { companyId, messageId: threadId, ...ids }, data }) =>
    followThreadMarker(companyRef(companyId), { ...ids, threadId }, toRow(data.after).readAt),
);

export const onSavedMessageWritten = onDocumentWritten(
  { document: 'companies/{companyId}/members/{memberId}/savedMessages/{messageId}' },
  ({ params }) => followSaved(params),
);

export const onScheduledMessageWritten = onDocumentWritten(
  { document: 'companies/{companyId}/scheduledMessages/{messageId}' },
  ({ params }) => followScheduled(params),
);

export const onDepartmentUpdated = onDocumentUpdated(
  { document: 'companies/{companyId}/departments/{departmentId}' },
  ({ params }) =>
    followAudienceName(
      companyRef(params.companyId),
      audienceKey('department', params.departmentId),
    ),
);

export const onWorkplacesUpdated = onDocumentUpdated(
  { document: 'companies/{companyId}' },
  ({ params, data }) =>
    data.after.get('chatAudience') &&
    followWorkplaceNames(companyRef(params.companyId), toRow(data.before), toRow(data.after)),
);

declareArea({
  jobs: { announceAgain, followSaved, followScheduled },
  countUnread: countByChat,
  describeUnseen: describeUnseenMessage,
  onAudienceChange: followAudiences,
});
