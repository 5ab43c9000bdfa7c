import { previewOf } from '@muster/domain/chat/conversation';
import { describeMessage, kindOfMessage } from '@muster/domain/notifications/messages';
import { fetchMember } from '../directory/members.js';
import { fetchBelowMembers, onlyActive } from './memberRows.js';
import { push } from './push.js';

export async function pushMessage(company, conversation, message) {
  const otherIds = conversation.memberIds.filter((id) => id !== message.senderId);
  const [sender, activeIds, chatStates] = await Promise.all([
    fetchMember(company, message.senderId),
    onlyActive(company, otherIds),
    fetchBelowMembers(company, otherIds, `chatStates/${conversation.id}`),
  ]);
  const kinds = new Map(
    otherIds.map((id, index) => [id, kindOfMessage(message, id, chatStates[index])]),
  );
  const words = describeMessage(conversation, sender.name, previewOf(message).text);
  const messagePath = `${company.path}/conversations/${conversation.id}/messages/${message.id}`;

  await Promise.all(
    ['mentions', 'messages'].map((kind) => {
      const memberIds = activeIds.filter((id) => kinds.get(id) === kind);
      return push(company, memberIds, { id: message.id, kind, messagePath, ...words });
    }),
  );
}
