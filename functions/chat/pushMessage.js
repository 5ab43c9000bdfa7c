import { readersOf } from '@muster/domain/chat/rights';
import { groupBy } from '@muster/domain/groupBy';
import { indexById } from '@muster/domain/lists';
import { describeMessage, kindsOfMessage } from '@muster/domain/chat/notifications';
import { fetchMember } from '../directory/members.js';
import { queueUnseen } from '../notifications/mailUnseen.js';
import { push } from '../notifications/push.js';
import { fetchPushList } from './pushList.js';
import { isPersonal } from './unseen.js';

// An @everyone to more people than this is a broadcast, and is not mailed.
const MOST_MAILED = 500;

/** To a reply's `concernedIds`, mute or no mute, and to all readers of what is in the chat. */
export async function pushMessage(company, conversation, message, concernedIds, now = Date.now()) {
  const readerIds = message.inChat ? readersOf(conversation, message) : concernedIds;
  const concerned = new Set(concernedIds);
  const otherIds = readerIds.filter((id) => id !== message.senderId);
  const [sender, recipients] = await Promise.all([
    fetchMember(company, message.senderId),
    fetchPushList(company, conversation, otherIds, now).then(indexById),
  ]);
  const kindsOf = (id) =>
    kindsOfMessage(message, id, concerned.has(id) ? null : recipients.get(id));
  const words = describeMessage(conversation, sender.name, message);
  const messagePath = `${company.path}/conversations/${conversation.id}/messages/${message.id}`;

  async function tell(memberIds) {
    const kinds = kindsOf(memberIds[0]);
    if (kinds.length === 0) return;
    const notification = { id: message.id, kind: kinds[0], kinds, messagePath, ...words };
    await push(company, memberIds, notification, { recipients });
    if (isPersonal(conversation, kinds) && memberIds.length <= MOST_MAILED)
      await queueUnseen(company, memberIds, notification);
  }
  await Promise.all(
    [...groupBy([...recipients.keys()], (id) => kindsOf(id).join()).values()].map(tell),
  );
}
