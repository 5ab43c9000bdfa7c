import { randomUUID } from 'node:crypto';
import { RECALLED } from '@muster/domain/chat/conversation';
import { addChat, addMessages, chatStateOf } from '../../dev/data/chat.js';
import { storeAll } from '../../dev/data/company.js';
import { drawnPhoto } from '../../dev/data/media.js';
import { button, COMPUTER, row, tab } from '../../dev/drive/app.js';
import {
  chooseFromMenu,
  composer,
  history,
  message,
  replies,
  sendReply,
} from '../../dev/drive/chat.js';
import { storedOnDevice } from '../../dev/drive/storage.js';
import { stored } from '../../functions/platform/database.js';
import { expect, test } from '../support/browser.js';
import { addCrew, pushesTo, storedMessages } from '../support/chat.js';
import { addDepots } from '../support/depots.js';
import { checkScreen } from '../support/screens.js';

const QUESTION = 'Who takes dock 4?';

test('busy chat: a thread has receipts and a badge of its own, and disturbs nobody outside it', async ({
  signedIn,
}) => {
  const { company, chat, path, ann, ben, cat } = await addCrew((people) => [
    { from: people.ben, body: QUESTION },
  ]);
  await storeAll([chatStateOf(company, cat, chat, { readAt: chat.messages[0].sentAt })]);
  const [a, b] = await Promise.all([signedIn(ann, { path, viewport: COMPUTER }), signedIn(ben)]);

  await chooseFromMenu(message(a, QUESTION), 'Reply in thread');
  await sendReply(a, 'I do');
  await expect(message(a, 'I do')).toContainText('2 unread');
  await expect(history(a)).toContainText('1 reply');
  await expect(history(a)).not.toContainText('I do');

  await expect(row(b, 'New reply in a thread').getByRole('img', { name: '1 new' })).toBeVisible();
  await row(b, /^Crew/).click();
  await row(b, '1 reply 1 new').click();
  await expect(message(a, 'I do')).toContainText('1 unread');
  await button(replies(a), '1 unread').click();
  const readers = a.getByRole('dialog', { name: 'Who has read this' });
  await expect(readers).toContainText(cat.name);
  await tab(readers, 'Read 1').click();
  await expect(readers).toContainText(ben.name);

  await a.reload();
  await b.getByRole('checkbox', { name: 'Also send to the chat' }).click();
  await sendReply(b, 'Ann has it');
  await expect(replies(a)).toContainText('Also sent to the chat');
  await expect(history(a)).toContainText('Ann has it');
  await expect
    .poll(() => pushesTo(cat))
    .toEqual([`Ben Tester: ${QUESTION}`, 'Ben Tester: Ann has it']);
  await checkScreen(a, 'thread');
  await a.keyboard.press('Escape');
  await expect(a).toHaveURL(path);
  await expect(composer(a)).toBeFocused();

  await button(b, 'Back').click();
  await expect(row(b, '2 replies')).not.toContainText('new');
});

test('busy chat: a reply written offline arrives once though the first message was recalled, and search opens its thread', async ({
  signedIn,
}) => {
  const { chat, path, ann } = await addCrew(({ ben }) => [{ from: ben, body: QUESTION }]);
  const [{ id: threadId }] = chat.messages;
  const page = await signedIn(ann, { path: `${path}?threadId=${threadId}` });
  await expect(replies(page)).toContainText('No replies yet');

  await page.context().setOffline(true);
  await sendReply(page, 'Forklift is free');
  await expect(message(page, 'Forklift is free')).toContainText('Sending');
  await chat.ref.collection('messages').doc(threadId).update(RECALLED);
  await page.context().setOffline(false);
  await expect(message(page, 'Forklift is free')).toContainText('2 unread');
  await expect(replies(page)).toContainText(/Message recalled.*1 reply/);
  expect(await storedMessages(chat)).toMatchObject([
    { recalled: true },
    { threadId, inChat: false },
  ]);

  await page.goto('/search');
  await page.getByRole('searchbox').fill('forklift');
  await row(page, 'Forklift is free').click();
  await expect(replies(page)).toContainText('Forklift is free');

  await expect.poll(() => storedOnDevice(page)).toContain('Forklift');
  await page.goto('/');
  await chat.ref
    .collection('messages')
    .doc((await storedMessages(chat))[1].id)
    .update(RECALLED);
  await expect.poll(() => storedOnDevice(page)).not.toContain('Forklift');
});

test('moving in: an admin starts company chats, and someone who moves depot sees only what is sent from then on', async ({
  signedIn,
}) => {
  const { company, ann, cat, move } = await addDepots();
  const id = randomUUID();
  const secret = { id, from: cat, body: 'Gate code 4711', media: drawnPhoto() };
  const chat = await addChat(company, {
    name: 'North depot',
    audienceKey: 'workplace:north',
    members: [cat],
    messages: [secret],
  });
  await chat.ref.update(stored({ pins: [{ id, sentAt: chat.messages[0].sentAt }] }));

  const page = await signedIn(ann, { path: '/admin/chats', viewport: COMPUTER });
  for (const name of ['Everyone', 'Head office']) {
    await button(page.getByRole('group', { name }), 'Start').click();
    await expect(page.getByRole('group', { name })).toContainText('Has a chat');
  }
  await tab(page, 'Messages').click();
  const chats = row(page, /^(Everyone|Head office|North depot)/);
  await expect(chats).toHaveCount(2);

  await move(ann, 'north');
  await expect(row(page, /^North depot/)).toContainText('Ann Tester joined');
  await expect(row(page, /^Head office/)).toBeHidden();
  await addMessages(chat, [
    { from: cat, body: 'The gate sticks', threadId: id, inChat: true },
    { from: cat, body: 'Something rude', replyToId: id },
  ]);
  await expect(row(page, /^North depot/).getByRole('img', { name: '2 new' })).toBeVisible();
  await row(page, /^North depot/).click();
  await expect(message(page, 'Something rude')).toContainText('An earlier message');
  await chooseFromMenu(message(page, 'Something rude'), 'Remove', 'Remove for everyone');
  await expect(history(page)).toContainText('Removed by an admin');

  await row(page, /^Replied in a thread/).click();
  await expect(page.getByText('Begun before you joined')).toBeVisible();
  await button(page, 'Search this chat').click();
  await page.getByRole('searchbox').fill('gate');
  await expect(row(page.getByRole('dialog'), /^Cat Tester/)).toHaveText([/The gate sticks/]);
  await expect(page.getByText(/4711|Pinned/)).toHaveCount(0);
});
