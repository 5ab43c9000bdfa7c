// What a person sends. Each deed notes in their ledger what the outbox accepted. An edit resolves to
// false if nothing on screen can be edited.
import { randomUUID } from 'node:crypto';
import { editOf } from '@muster/domain/edits';
import { CHUNK_BYTES } from '@muster/domain/media/reference';

const DUE_AT = Date.UTC(2100, 0);

export const taskDetails = (title, assignee) => ({
  title,
  description: '',
  assigneeIds: [assignee.id],
  priority: 'normal',
  dueAt: DUE_AT,
});

/** A ledger entry is `{ label, text, itemIds }`. Every version of its text starts with its label. */
export const labelIn = (text) => text.split(' ')[0];

const entryOf = (label, item) => ({ label, text: label, itemIds: [item.id] });

/** Edits a row of the person's own, if the screen shows it as stored and as they last wrote it. */
async function edit({ tab, ledger, random }, list, field, sendEdit) {
  const [lists, outbox] = await Promise.all([tab('lists'), tab('outbox')]);
  const rowOf = ({ text }) => lists[list].rows.find((row) => row[field] === text);
  const editable = ledger[list].filter(
    (entry) => rowOf(entry) && !outbox.some(({ id }) => entry.itemIds.includes(id)),
  );
  if (editable.length === 0) return false;

  const entry = random.helpers.arrayElement(editable.slice(-2));
  const text = `${entry.label} edit ${entry.itemIds.length}`;
  entry.itemIds.push((await sendEdit(rowOf(entry), text)).id);
  entry.text = text;
}

async function sendMessage({ tab, ledger, chat }, label) {
  const input = { conversationId: chat.id, content: { body: label } };
  ledger.messages.push(entryOf(label, await tab('send', 'outgoingMessage', input)));
}

async function sendFile({ tab, ledger, chat, random }, label) {
  const bytes = Buffer.alloc(random.datatype.boolean(0.1) ? CHUNK_BYTES + 100 : 100, label);
  ledger.messages.push({ ...entryOf(label, await tab('sendFile', chat.id, label, bytes)), bytes });
}

const editMessage = (person) =>
  edit(person, 'messages', 'body', (message, body) =>
    person.tab('send', 'messageEdit', { message, body }),
  );

async function createTask({ tab, ledger, assignee }, label) {
  const input = { taskId: randomUUID(), content: taskDetails(label, assignee) };
  ledger.tasks.push(entryOf(label, await tab('send', 'savedTask', input)));
}

const editTask = (person) =>
  edit(person, 'tasks', 'title', (task, title) =>
    person.tab('send', 'savedTask', { taskId: task.id, edit: editOf(task, { title }) }),
  );

async function togglePin({ tab, ledger, chat }) {
  const change = { pinned: !ledger.lastPin?.fields.pinned };
  ledger.lastPin = await tab('send', 'chatStateChange', { conversationId: chat.id, change });
}

export const DEEDS = {
  messages: { weight: 22, run: sendMessage },
  files: { weight: 1, run: sendFile },
  'message edits': { weight: 6, run: editMessage },
  tasks: { weight: 1, run: createTask },
  'task edits': { weight: 1, run: editTask },
  pins: { weight: 4, run: togglePin },
};
