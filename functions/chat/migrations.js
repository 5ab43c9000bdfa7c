import { newMessage } from '@muster/domain/chat/conversation';
import { spellMentions } from '@muster/domain/chat/migrations';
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
