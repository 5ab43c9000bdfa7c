import { newConversation, newMessage } from '@muster/domain/chat/conversation';
import { addedToMessage, spellMentions } from '@muster/domain/chat/migrations';
import { pick } from '@muster/domain/edits';
import { FieldValue } from 'firebase-admin/firestore';
import { fetchRowsById } from '../platform/database.js';

export const messageWordsMigration = {
  name: 'messages-terms-and-mentions',
  collection: 'messages',
  async change(message, { ref }) {
    if (message.mentionNames) return null;
    const members = ref.parent.parent.parent.parent.collection('members');
    const { mentionIds } = spellMentions(message);
    const named = (await fetchRowsById(members, mentionIds)).filter(Boolean);
    const words = message.kind === 'system' && { words: message.body };
    return { terms: newMessage(message).terms, ...words, ...spellMentions(message, named) };
  },
};

export const messageThreadsMigration = {
  name: 'messages-threads-and-albums',
  collection: 'messages',
  change: (message) => ('inChat' in message ? null : addedToMessage(message)),
};

export const chatOwnersMigration = {
  name: 'conversations-owners-and-pins',
  collection: 'conversations',
  change(chat) {
    if (!('creatorId' in chat)) return null;
    const whole = newConversation({ ownerIds: [chat.creatorId].filter(Boolean) });
    const lacking = Object.keys(whole).filter((name) => !(name in chat));
    return { ...pick(whole, lacking), creatorId: FieldValue.delete() };
  },
};
