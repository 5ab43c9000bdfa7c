import { previewOf } from '@muster/domain/chat/conversation';
import pLimit from 'p-limit';
import { Notifier } from '../delivery/notifier.js';
import { fetchRow } from '../platform/database.js';

const PUSHES_AT_ONCE = 25;

export async function pushMessage(company, conversation, message) {
  const sender = await fetchRow(company.collection('members').doc(message.senderId));
  const { text } = previewOf(message);
  const title = conversation.name ?? sender.name;
  const body = conversation.name ? `${sender.name}: ${text}` : text;
  const data = { companyId: company.id, path: `/chat/${conversation.id}` };

  await pLimit(PUSHES_AT_ONCE).map(
    conversation.memberIds.filter((memberId) => memberId !== sender.id),
    (memberId) => Notifier.send(memberId, title, body, data),
  );
}
