import { newMessage } from '@muster/domain/chat/conversation';
import { spellMentions } from '@muster/domain/chat/migrations';
import { recordTerms, recordText } from '@muster/domain/search/records';

function changeMessage({ fields, merge }) {
  const { terms } = newMessage(fields);
  // An edit does not name its message's file, whose name the earlier terms still find.
  const kept = merge ? [...new Set([...terms, ...fields.terms])] : terms;
  return { ...fields, ...spellMentions(fields), terms: kept };
}

function changeRecord({ fields: { terms, ...fields }, merge }, collection) {
  // A change of stage or status has no words, and leaves the stored terms as they are.
  if (merge && collection !== 'reports' && recordText(collection, fields).trim() === '')
    return fields;
  return { ...fields, terms: recordTerms(collection, fields) };
}

/** Unsent words get the terms of the one search engine, and their mentions a spelling. */
export const wordsMigrations = [
  {
    format: 2,
    shelf: 'outbox',
    change(item) {
      if (!item.fields.terms) return item;
      const collection = item.path.split('/').at(-2);
      const change = collection === 'messages' ? changeMessage : changeRecord;
      return { ...item, fields: change(item, collection) };
    },
  },
  {
    format: 2,
    shelf: 'drafts',
    change: (draft, key) =>
      key.startsWith('chat-edit/')
        ? { ...draft, message: { ...draft.message, ...spellMentions(draft.message) } }
        : draft,
  },
];
