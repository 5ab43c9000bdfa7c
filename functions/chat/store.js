import { directConversation } from '@muster/domain/chat/conversation';
import { readersOf } from '@muster/domain/chat/rights';
import { Refusal } from '@muster/domain/refusal';
import { t } from '@muster/domain/words';
import { fetchRow } from '../platform/database.js';
import { digest } from '../platform/digest.js';

export const chatRef = (company, id) => company.collection('conversations').doc(id);

export const managedChatRef = (company, key) => chatRef(company, `managed-${digest(key)}`);

export const messageRef = (company, { conversationId, messageId }) =>
  chatRef(company, conversationId).collection('messages').doc(messageId);

/** A direct chat is there before its document is. */
export const fetchChat = async (company, id, transaction) =>
  (await fetchRow(chatRef(company, id), transaction)) ?? directConversation(id);

/** Resolves to `{ conversation, message }`, or to null unless that member may read the message. */
export async function findReadable(company, memberId, ids, transaction) {
  const [conversation, message] = await Promise.all([
    fetchChat(company, ids.conversationId, transaction),
    fetchRow(messageRef(company, ids), transaction),
  ]);
  const isReadable = conversation && message && readersOf(conversation, message).includes(memberId);
  return isReadable ? { conversation, message } : null;
}

export const messageGone = () =>
  new Refusal(t('That message is no longer available.'), { code: 'not-found' });

/** The same for the message that an action's input names. It refuses anyone else. */
export async function fetchReadable({ company, caller, input }, transaction) {
  const found = await findReadable(company, caller.id, input, transaction);
  if (!found) throw messageGone();
  return found;
}
