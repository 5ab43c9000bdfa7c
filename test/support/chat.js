import { addChat } from '../../dev/data/chat.js';
import { addCompany } from '../../dev/data/company.js';
import { deliveriesTo } from '../../dev/drive/backend.js';
import { fetchRows } from '../../functions/platform/database.js';

/** A company whose Ann, Ben and Cat share the group Crew. `history(people)` gives its messages. */
export async function addCrew(history = () => []) {
  const company = await addCompany({ ann: {}, ben: {}, cat: {}, dan: {} });
  const { ann, ben, cat } = company.people;
  const chat = await addChat(company, {
    name: 'Crew',
    members: [ann, ben, cat],
    messages: history(company.people),
  });
  return { company, chat, path: `/chat/${chat.id}`, ...company.people };
}

export const storedMessages = (chat) =>
  fetchRows(chat.ref.collection('messages').orderBy('sentAt'));

export const numbered = (from, first, last) =>
  Array.from({ length: last - first + 1 }, (_, index) => ({ from, body: `Note ${first + index}` }));

export const receiptsOf = (chat, { id }) =>
  fetchRows(chat.ref.collection('messages').doc(id).collection('receipts'));

export const pushesTo = async ({ id }) => (await deliveriesTo(id)).map(({ text }) => text);

export const unreadRepliesOf = (company, { id }) =>
  fetchRows(company.ref.collection('unreadReplies').where('memberId', '==', id));
