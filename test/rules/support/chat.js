import { newConversation, newMessage } from '@muster/domain/chat/conversation';
import { CLIENT_ID, NOW } from './rows.js';

export const IN_CHAT = ['owner', 'colleague'];
export const GROUP = 'conversations/crew';
export const DIRECT = 'conversations/colleague_owner';

export const group = (fields) => newConversation({ type: 'group', memberIds: IN_CHAT, ...fields });

export const messageIn = (chatPath, fields) => ({
  path: `${chatPath}/messages/${CLIENT_ID}`,
  fields: newMessage({
    clientId: CLIENT_ID,
    conversationId: chatPath.split('/')[1],
    senderId: 'owner',
    body: 'Hello',
    sentAt: NOW,
    ...fields,
  }),
});
