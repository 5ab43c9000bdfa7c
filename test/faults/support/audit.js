// Holds a person's ledger and screens against a fresh read that passes neither the app nor the proxy.
import { isDeepStrictEqual } from 'node:util';
import { writeIdIn } from '@muster/domain/format';
import { MINUTE } from '@muster/domain/time';
import { expect } from '@playwright/test';
import { fetchRows } from '../../../functions/platform/database.js';
import { labelIn } from './deeds.js';

const NO_ANSWER = ['The server did not answer.', 'The server was busy.'];

// The emulator sometimes garbles a stream, and each time the SDK waits about a minute.
const CATCH_UP_WITHIN = 5 * MINUTE;

// Lists leave a row's search terms out.
const withoutTerms = ({ terms, ...row }) => row;

async function readAfresh(company, { member, chat }) {
  const tasksOfMember = company.ref.collection('tasks').where('creatorId', '==', member.id);
  const [messages, tasks, chatStates] = await Promise.all([
    fetchRows(chat.ref.collection('messages').orderBy('sentAt', 'desc')),
    fetchRows(tasksOfMember),
    fetchRows(company.ref.collection('members').doc(member.id).collection('chatStates')),
  ]);
  return { messages: messages.map(withoutTerms), tasks: tasks.map(withoutTerms), chatStates };
}

/** `stored` is `{ text, writes }` for each row, where `writes` counts the items that it took. */
function faultOf({ label, text, itemIds }, stored) {
  const [row, ...copies] = stored.filter((other) => labelIn(other.text) === label);
  if (!row || row.writes < itemIds.length) return 'lost';
  if (copies.length > 0 || row.writes > itemIds.length) return 'duplicated';
  return row.text === text ? null : 'out of order';
}

async function hasItsFile(company, { itemIds: [id], bytes }) {
  const chunks = await fetchRows(company.ref.collection('media').doc(id).collection('chunks'));
  return Buffer.concat(chunks.map((chunk) => chunk.bytes)).equals(bytes);
}

// An item that was shown as failed has stepped out of its lane, and the person saw that.
function overtakers({ ledger, device }, messages) {
  const times = new Map(messages.map(({ id, sentAt }) => [id, sentAt]));
  const inLane = ledger.messages
    .map(({ label, itemIds: [id] }) => ({ label, id, sentAt: times.get(id) }))
    .filter(({ id }) => times.has(id) && !device.failures.some((failure) => failure.id === id));
  return inLane.filter(({ sentAt }, index) => sentAt < inLane[index - 1]?.sentAt);
}

const byId = (rows) => Object.fromEntries(rows.map((row) => [row.id, row]));

/** What is wrong with a tab's lists, by what the SDK has told it. */
const ownFaultsIn = (lists) =>
  Object.entries(lists).flatMap(([name, { status, rows, heard }]) => {
    if (status !== 'live') return `${name} are ${status}`;
    const shown = byId(rows);
    const isShown = (row) => isDeepStrictEqual(shown[row.id], withoutTerms(row));
    return heard.filter((row) => !isShown(row)).map(({ id }) => `${name}/${id} is stale`);
  });

/** Fails unless each list is live, and shows all that its listener was told. */
export async function expectListsToShowWhatWasHeard({ device }) {
  for (const tab of device.tabs) {
    await tab('bringToFront');
    await expect
      .poll(() => tab('lists').then(ownFaultsIn), { timeout: CATCH_UP_WITHIN, intervals: [250] })
      .toEqual([]);
  }
}

async function expectScreensToShow(device, fresh) {
  const wanted = { ...fresh, chatStates: byId(fresh.chatStates) };
  for (const tab of device.tabs) {
    await tab('bringToFront');
    let shown;
    async function scrollAndCompare() {
      await tab('loadMore');
      const { messages, tasks, chatStates } = await tab('lists');
      shown = { messages: messages.rows, tasks: tasks.rows, chatStates: byId(chatStates.rows) };
      return isDeepStrictEqual(shown, wanted);
    }
    // Describing a difference is slow, so that is left for the end.
    await expect
      .configure({ soft: true })
      .poll(scrollAndCompare, { timeout: CATCH_UP_WITHIN, intervals: [250] })
      .toBe(true);
    expect(shown).toEqual(wanted);
  }
}

/** Resolves to a line for each fault in what the person sent, and fails if a tab shows anything else. */
export async function audit(company, person) {
  const { member, ledger, device, chat } = person;
  const fresh = await readAfresh(company, person);
  const faults = [];
  const note = (fault, what) => fault && faults.push(`${fault}: ${what} of ${member.id}`);

  const messages = fresh.messages
    .filter(({ senderId }) => senderId === member.id)
    .map(({ body, revision }) => ({ text: body, writes: revision + 1 }));
  const tasks = fresh.tasks.map(({ title, history }) => ({ text: title, writes: history.length }));
  for (const entry of ledger.tasks) note(faultOf(entry, tasks), `task ${entry.label}`);
  for (const entry of ledger.messages) {
    note(faultOf(entry, messages), `message ${entry.label}`);
    if (entry.bytes && !(await hasItsFile(company, entry))) note('lost', `file ${entry.label}`);
  }
  for (const { label } of overtakers(person, fresh.messages))
    note('out of order', `message ${label}`);
  if (writeIdIn(byId(fresh.chatStates)[chat.id]?.writeId) !== ledger.lastPin?.id)
    note('out of order', 'a pin');
  for (const { reason } of device.failures)
    note(!NO_ANSWER.includes(reason) && 'refused', `“${reason}”`);

  await expectScreensToShow(device, fresh);
  return faults;
}
