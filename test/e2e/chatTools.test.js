import { RECALLED } from '@muster/domain/chat/conversation';
import { addChat, chatStateOf } from '../../dev/data/chat.js';
import { addCompany, storeAll } from '../../dev/data/company.js';
import { button, COMPUTER, field, row, tab } from '../../dev/drive/app.js';
import { chooseFromMenu, composer, message, sendText } from '../../dev/drive/chat.js';
import { fetchRow, serverTime } from '../../functions/platform/database.js';
import { expect, test } from '../support/browser.js';
import { addCrew, numbered, storedMessages } from '../support/chat.js';
import { checkScreen } from '../support/screens.js';

const searchFor = (page, text) => page.getByRole('searchbox').fill(text);

test('acceptance 5: a long press offers "Send as urgent" to a manager, and not to an employee', async ({
  signedIn,
}) => {
  const company = await addCompany({ ann: { role: 'manager' }, ben: {} });
  const { ann, ben } = company.people;
  const messages = [{ from: ben, body: 'The gate is stuck' }];
  const chat = await addChat(company, { members: [ann, ben], messages });

  async function menuOf(member) {
    const page = await signedIn(member, { path: `/chat/${chat.id}` });
    await page.getByTestId('message-body').hover();
    await page.mouse.down();
    await expect(button(page, 'Forward')).toBeVisible();
    return page.getByRole('dialog');
  }
  const [managers, employees] = await Promise.all([ann, ben].map(menuOf));
  await expect(managers).toContainText(/Send as urgent.*Make a task/);
  await expect(employees).not.toContainText(/Make a task|Send as urgent/);

  const page = managers.page();
  await page.mouse.up();
  await button(page, 'Make a task').click();
  await expect(field(page, 'Title')).toHaveValue('The gate is stuck');
  await page.goto(`/chat/${chat.id}`);
  await chooseFromMenu(message(page, 'The gate is stuck'), 'Send as urgent');
  await expect(field(page, 'Text')).toHaveValue('The gate is stuck');
});

test('screens: mute, mention, react, reply, copy and edit, and a recall leaves no trace', async ({
  signedIn,
}) => {
  const { ann, ben, chat, path } = await addCrew();
  const [a, b] = await Promise.all([
    signedIn(ann, { path }),
    signedIn(ben, { viewport: COMPUTER, permissions: ['clipboard-read', 'clipboard-write'] }),
  ]);
  const crewRow = row(b, /^Crew/);
  const badge = (count) => crewRow.getByRole('img', { name: `${count} new` });

  await sendText(a, 'Code 4711');
  await sendText(a, 'Oops');
  await expect(badge(2)).toBeVisible();
  await chooseFromMenu(message(a, 'Oops'), 'Recall', 'Recall for everyone');
  await expect(badge(1)).toBeVisible();
  await expect(crewRow).toContainText('Ann: Message recalled');

  await crewRow.click({ button: 'right' });
  await button(b, 'Mute').click();
  await expect(tab(b, 'Messages$')).toBeVisible();
  await b.getByRole('radio', { name: 'Mentions' }).click();
  await expect(crewRow).toBeHidden();
  await composer(a).pressSequentially('Ask @be');
  await composer(a).press('Enter');
  await expect(composer(a)).toHaveValue('Ask @Ben Tester ');
  await composer(a).press('Enter');
  await expect(crewRow).toContainText('@you Ann: Ask @Ben Tester');

  await crewRow.click();
  await expect(badge(2)).toBeHidden();
  await chooseFromMenu(message(b, 'Code 4711'), 'Copy');
  await expect.poll(() => b.evaluate(() => navigator.clipboard.readText())).toBe('Code 4711');
  await chooseFromMenu(message(b, 'Code 4711'), '👍');
  await a.getByRole('checkbox', { name: '👍 1' }).click();
  await expect(b.getByRole('checkbox', { name: '👍 2' })).toBeChecked();
  await chooseFromMenu(message(b, 'Code 4711'), 'Reply');
  await expect(composer(b)).toBeFocused();
  await sendText(b, 'Thanks');

  await composer(a).fill('A draft');
  await chooseFromMenu(message(a, 'Code 4711'));
  await checkScreen(a, 'message-menu');
  await button(a, 'Edit').click();
  await sendText(a, 'Code 4712');
  await expect(composer(a)).toHaveValue('A draft');
  await expect(message(b, 'Code 4712')).toContainText('Edited');
  await expect(message(b, 'Thanks')).toContainText('Code 4712');

  await chooseFromMenu(message(a, 'Code 4712'), 'Recall', 'Recall for everyone');
  await expect(message(b, 'Thanks')).toContainText('Message recalled');
  await button(b, 'Search this chat').click();
  await searchFor(b, 'code');
  await expect(b.getByText('No messages found')).toBeVisible();
  expect(JSON.stringify(await storedMessages(chat))).not.toMatch(/cod/i);
});

test('screens: search finds old messages in the user’s own chats and opens at the hit, as a quote does', async ({
  signedIn,
}) => {
  const id = crypto.randomUUID();
  const { company, ann, ben, dan } = await addCrew((people) => [
    { id, from: people.ann, body: 'Meet at the Café' },
    ...numbered(people.ann, 1, 40),
    { from: people.ann, body: 'Still on?', replyToId: id },
  ]);
  await addChat(company, {
    members: [ann, ben],
    messages: [{ from: ben, body: '明天去仓库盘点' }],
  });
  await addChat(company, { members: [ben, dan], messages: [{ from: ben, body: 'Secret cafe' }] });
  const page = await signedIn(ann, { path: '/search' });

  await searchFor(page, '仓库');
  await expect(row(page, 'Ben: 明天去')).toBeVisible();
  await searchFor(page, 'cafe');
  await expect(row(page, 'Meet at the Café')).toBeVisible();
  await expect(page.getByText('Secret')).toHaveCount(0);
  await checkScreen(page, 'message-search');
  await row(page, 'Meet at the Café').click();
  await expect(message(page, 'Meet at the Café')).toBeInViewport();

  await button(page, 'Go to the latest').click();
  await row(message(page, 'Still on?'), 'Meet at the Café').click();
  await expect(message(page, 'Meet at the Café')).toBeInViewport();

  await button(page, 'Search this chat').click();
  await searchFor(page, 'note 17');
  await row(page.getByRole('dialog'), 'Note 17').click();
  await expect(message(page, 'Note 17')).toBeInViewport();
});

test('a mention reaches the namesake who was picked, and outlasts their new name', async ({
  signedIn,
}) => {
  const company = await addCompany({
    ann: {},
    driver: { name: 'Sam Roy', title: 'Driver' },
    packer: { name: 'Sam Roy', title: 'Packer' },
  });
  const { ann, packer } = company.people;
  const chat = await addChat(company, { name: 'Crew', members: Object.values(company.people) });
  const page = await signedIn(ann, { path: `/chat/${chat.id}` });

  await sendText(page, '@Sam Roy hello');
  await expect(page.getByText('More than one member is called Sam Roy')).toBeVisible();
  await composer(page).fill('@Sam');
  await row(page, 'Packer').click();
  await expect(composer(page)).toHaveValue('@Sam Roy ');
  await company.ref
    .collection('members')
    .doc(packer.id)
    .update({ name: 'Sam Ito', updatedAt: serverTime() });
  await page.reload();
  await composer(page).press('Enter');
  await expect.poll(() => storedMessages(chat)).toMatchObject([{ mentionIds: [packer.id] }]);

  await expect(button(page, '2 unread')).toBeVisible();
  await chooseFromMenu(page.getByRole('article'), 'Edit');
  await sendText(page, '@Sam Roy hello');
  await expect
    .poll(() => storedMessages(chat))
    .toMatchObject([{ body: '@Sam Roy hello', mentionIds: [packer.id] }]);
});

test('a recall ends its edit and leaves open search results, and offline a far quote leaves the chat up', async ({
  signedIn,
}) => {
  const [quoted, recalled] = [crypto.randomUUID(), crypto.randomUUID()];
  const { company, ann, chat, path } = await addCrew((people) => [
    { id: quoted, from: people.ann, body: 'Long ago' },
    ...numbered(people.ann, 1, 40),
    { id: recalled, from: people.ann, body: 'Gate code 4711' },
    { from: people.ann, body: 'Still on?', replyToId: quoted },
  ]);
  await storeAll([chatStateOf(company, ann, chat, { readAt: chat.messages.at(-1).sentAt })]);
  const page = await signedIn(ann, { path, viewport: COMPUTER });
  await chooseFromMenu(message(page, 'Gate code 4711'), 'Edit');
  await button(page, 'Search this chat').click();
  await searchFor(page, '4711');
  await expect(row(page.getByRole('dialog'), 'Gate code')).toBeVisible();

  await chat.ref.collection('messages').doc(recalled).update(RECALLED);
  await expect(page.getByText('No messages found')).toBeVisible();
  await expect(composer(page)).toHaveValue('');
  await expect(button(page, 'Cancel the edit')).toBeHidden();
  await expect.poll(() => fetchRow(chat.ref)).toMatchObject({ recalledIds: [recalled] });

  await page.context().setOffline(true);
  await expect(page.getByText('You are offline')).toBeVisible();
  await row(message(page, 'Still on?'), 'Long ago').click();
  await expect(page.getByText('That part of the chat is not on this device')).toBeVisible();
  await expect(message(page, 'Still on?')).toBeInViewport();
});
