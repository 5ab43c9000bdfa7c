import { RECALLED } from '@muster/domain/chat/conversation';
import { addedToMessage } from '@muster/domain/chat/migrations';

function addedTo({ merge, fields }) {
  if (!merge) return addedToMessage(fields);
  return fields.recalled ? RECALLED : {};
}

/** An unsent message or recall gets the fields of threads, albums, polls and cards. */
export const unsentMessageMigration = {
  format: 2,
  shelf: 'outbox',
  change: (item) =>
    item.path.split('/').at(-2) === 'messages'
      ? { ...item, fields: { ...item.fields, ...addedTo(item) } }
      : item,
};
