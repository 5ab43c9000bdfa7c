import { READ_AFTER } from '@muster/domain/chat/receipts';
import { addChat, chatStateOf } from '../../dev/data/chat.js';
import { addCompany, storeAll } from '../../dev/data/company.js';
import { button, COMPUTER, row, setVisibility, tab } from '../../dev/drive/app.js';
import { message, sendText } from '../../dev/drive/chat.js';
import { serverTime } from '../../functions/platform/database.js';
import { expect, test } from '../support/browser.js';
import { addCrew, numbered, receiptsOf } from '../support/chat.js';
import { checkScreen } from '../support/screens.js';

test('acceptance 2: the sender sees "1 unread", and who has and has not read', async ({
  signedIn,
}) => {
  const { ann, ben, cat } = (await addCompany({ ann: {}, ben: {}, cat: {} })).people;
  const [a, b] = await Promise.all([signedIn(ann), signedIn(ben)]);

  await button(a, 'New chat').click();
  await button(a, 'New group').click();
  await a.getByLabel('Group name').fill('Crew');
  await row(a, 'Members').click();
  await a.getByRole('checkbox', { name: ben.name }).click();
  await a.getByRole('checkbox', { name: cat.name }).click();
  await checkScreen(a, 'pick-members');
  await button(a, 'Done (2)').click();
  await button(a, 'Create group').click();
  await sendText(a, 'Dock 2 is closed');
  await expect(button(a, '2 unread')).toBeVisible();

  await expect(row(b, 'Crew')).toContainText('Ann: Dock 2 is closed');
  await expect(tab(b, 'Messages, 1 new')).toBeVisible();
  await row(b, 'Crew').click();

  await button(a, '1 unread').click();
  const readers = a.getByRole('dialog', { name: 'Who has read this' });
  await expect(readers).toContainText(cat.name);
  await expect(readers).not.toContainText(ben.name);
  await tab(readers, 'Read 1').click();
  await expect(readers).toContainText(/Ben Tester\w+, \d+:\d\d/);
  await expect(readers).not.toContainText(cat.name);

  await button(b, 'Back').click();
  await expect(tab(b, 'Messages$')).toBeVisible();

  await row(await signedIn(cat), 'Crew').click();
  await expect(tab(readers, 'Read 2')).toBeVisible();
});

test('a message that arrives while the app is in the background stays unread', async ({
  signedIn,
}) => {
  const { ann, ben, path } = await addCrew();
  const [a, b] = await Promise.all([signedIn(ann, { path }), signedIn(ben, { path })]);
  await setVisibility(b, 'hidden');
  await sendText(a, 'Anyone there?');
  await expect(message(b, 'Anyone there?')).toBeVisible();

  await b.waitForTimeout(2 * READ_AFTER);
  await expect(button(a, '2 unread')).toBeVisible();
  await setVisibility(b, 'visible');
  await expect(button(a, '1 unread')).toBeVisible();
});

test('after a reader leaves and another joins, an older message is all read', async ({
  signedIn,
}) => {
  const { ann, ben, cat, dan, chat, path } = await addCrew((people) => [
    { from: people.ann, body: 'Hello', readBy: [people.ben] },
  ]);
  const page = await signedIn(ann, { path, viewport: COMPUTER });
  await expect(button(page, '1 unread')).toBeVisible();

  await chat.ref.update({
    memberIds: [ann.id, ben.id, dan.id],
    joinedAt: { [dan.id]: serverTime() },
    leftAt: { [cat.id]: serverTime() },
  });
  await expect(button(page, 'All read')).toBeVisible();
});

test('a large group counts its receipts, without those of people who left', async ({
  signedIn,
}) => {
  const staff = Array.from({ length: 60 }, (_, index) => [`staff${index}`, { userId: null }]);
  const company = await addCompany({ ann: {}, ...Object.fromEntries(staff) });
  const [ann, leaver, ...others] = Object.values(company.people);
  const chat = await addChat(company, {
    name: 'Everyone',
    members: [ann, ...others],
    leftAt: { [leaver.id]: Date.now() },
    messages: [
      {
        from: ann,
        body: 'Hello',
        sentAt: Date.now() - 5000,
        readBy: [leaver, ...others.slice(0, 20)],
      },
    ],
  });

  const page = await signedIn(ann, { path: `/chat/${chat.id}` });
  await button(page, '39 unread').click();
  await expect(tab(page, 'Unread 39')).toBeVisible();
  await expect(tab(page, 'Read 20')).toBeVisible();
});

for (const [where, total] of [
  ['in the first page', 35],
  ['beyond the first page', 60],
]) {
  test(`a chat opens at its first unread ${where}, and what is skipped stays unread`, async ({
    signedIn,
  }) => {
    const { company, ben, chat } = await addCrew(({ ann }) => numbered(ann, 1, total));
    await storeAll([chatStateOf(company, ben, chat, { readAt: chat.messages[2].sentAt })]);
    const page = await signedIn(ben);
    await expect(row(page, 'Crew').getByRole('img', { name: `${total - 3} new` })).toBeVisible();

    await row(page, 'Crew').click();
    await expect(message(page, 'Note 4')).toBeInViewport();
    await expect(page.getByText('New messages')).toBeInViewport();
    await expect.poll(() => receiptsOf(chat, chat.messages[3])).toHaveLength(1);

    await row(page, 'Go to the latest').click();
    await expect(message(page, `Note ${total}`)).toBeInViewport();
    await expect.poll(() => receiptsOf(chat, chat.messages.at(-1))).toHaveLength(1);
    expect(await receiptsOf(chat, chat.messages[18])).toEqual([]);

    await button(page, 'Back').click();
    await expect(tab(page, 'Messages$')).toBeVisible();
  });
}
