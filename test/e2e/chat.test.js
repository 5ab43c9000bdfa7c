import { LIMITS } from '@muster/domain/limits';
import { DAY } from '@muster/domain/time';
import { addChat } from '../../dev/data/chat.js';
import { addCompany } from '../../dev/data/company.js';
import { addTeam } from '../../dev/data/teams.js';
import { button, COMPUTER, PHONE, row, tab } from '../../dev/drive/app.js';
import { composer, history, message, sendText } from '../../dev/drive/chat.js';
import { expect, test } from '../support/browser.js';
import { addCrew, numbered, storedMessages } from '../support/chat.js';
import { checkScreen } from '../support/screens.js';

test('two people who start a direct chat at once, one offline, end up in the same one', async ({
  signedIn,
}) => {
  const { ann, ben } = (await addCompany({ ann: {}, ben: {} })).people;
  const [a, b] = await Promise.all([
    signedIn(ann, { path: '/new-chat' }),
    signedIn(ben, { path: '/new-chat' }),
  ]);
  await expect(row(a, ben.name)).toBeVisible();

  await a.context().setOffline(true);
  await row(a, ben.name).click();
  await sendText(a, 'Hi Ben');
  await button(a, 'Back').click();
  await expect(row(a, ben.name)).toContainText('Sending Hi Ben');
  await row(b, ann.name).click();
  await sendText(b, 'Hi Ann');
  await expect(message(b, 'Hi Ann')).toContainText('1 unread');

  await a.context().setOffline(false);
  await expect(message(b, 'Hi Ben')).toBeVisible();
  await expect(row(a, ben.name)).toContainText('You: Hi Ben');
});

test('Enter that confirms an IME word sends nothing, and the next Enter sends once', async ({
  signedIn,
}) => {
  const { ann, chat, path } = await addCrew();
  const page = await signedIn(ann, { path, viewport: COMPUTER });
  const devTools = await page.context().newCDPSession(page);
  await composer(page).click();

  await devTools.send('Input.imeSetComposition', {
    text: 'にほん',
    selectionStart: 3,
    selectionEnd: 3,
  });
  await devTools.send('Input.dispatchKeyEvent', {
    type: 'rawKeyDown',
    key: 'Enter',
    windowsVirtualKeyCode: 229,
  });
  await devTools.send('Input.insertText', { text: 'にほん' });
  await expect(composer(page)).toHaveValue('にほん');
  await expect(page.getByRole('article')).toHaveCount(0);

  await page.keyboard.press('Enter');
  await page.keyboard.press('Enter');
  await expect(message(page, 'にほん')).toContainText('2 unread');
  expect(await storedMessages(chat)).toMatchObject([{ body: 'にほん' }]);
});

test('text stays text, links open, and the length limit holds without losing anything', async ({
  signedIn,
}) => {
  const { ann, ben, path } = await addCrew();
  const page = await signedIn(ann, { path });
  const tricky = '<b>See</b> example.com/a?b=1, not javascript:alert(1) or ftp://example.com';
  await sendText(page, tricky);
  await expect(message(page, tricky).getByRole('link')).toHaveAttribute(
    'href',
    'https://example.com/a?b=1',
  );

  const longest = '語 '.repeat(LIMITS.textLength / 2 - 1).concat('語語');
  await sendText(page, `${longest}!`);
  await expect(page.getByRole('alert')).toContainText('10,000 characters, and this one has 10,001');
  await expect(composer(page)).toHaveValue(`${longest}!`);

  await sendText(page, longest);
  await expect(button(page, '2 unread').last()).toBeInViewport();
  await signedIn(ben, { path });
  await expect(message(page, longest)).toContainText('1 unread');
});

test('screens: a computer has list and chat side by side, with URLs, Back, Esc, pins and days', async ({
  signedIn,
}) => {
  const { company, ann, ben, path } = await addCrew((people) => [
    { from: people.ben, body: 'Old news', sentAt: Date.now() - 400 * DAY },
    { from: people.ann, body: 'Fresh news' },
  ]);
  await addChat(company, { members: [ann, ben], messages: [{ from: ben, body: 'Latest' }] });
  const page = await signedIn(ann, { viewport: COMPUTER });
  const chats = page.getByRole('region', { name: 'Messages' });
  const topOf = async (name) => (await row(chats, name).boundingBox()).y;
  const isCrewFirst = async () => (await topOf('Crew')) < (await topOf(ben.name));

  await expect.poll(isCrewFirst).toBe(false);
  await row(page, 'Crew').click({ button: 'right' });
  await button(page, 'Pin to top').click();
  await expect.poll(isCrewFirst).toBe(true);

  await row(page, 'Crew').click();
  await expect(page).toHaveURL(path);
  await expect(history(page)).toContainText(
    /\w+ \d+, \d{4}.*Old news.*(Today|Yesterday).*Fresh news/,
  );
  await page.goBack();
  await expect(history(page)).toBeHidden();
  await page.goForward();
  await page.reload();
  await expect(row(page, 'Crew').getByRole('img', { name: 'Pinned' })).toBeVisible();

  await button(page, '2 unread').click();
  await expect(page.getByRole('dialog')).toContainText(ben.name);
  await checkScreen(page, 'readers');
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(history(page)).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page).toHaveURL('/');
  await tab(page, 'Directory').click();
  await expect(page).toHaveURL('/directory');
});

test('filters narrow the list, and a chat keeps its place on the way to its info and across a resize', async ({
  signedIn,
}) => {
  const { company, ann, ben, chat } = await addCrew((people) => numbered(people.ann, 1, 30));
  await addChat(company, { members: [ann, ben], messages: [{ from: ben, body: 'New' }] });
  await addTeam(company, { name: 'Dock', members: [ann, ben] });
  const page = await signedIn(ann);
  const chats = row(page, /^(Crew|Dock|Ben Tester)/);
  const show = (name) => page.getByRole('radio', { name }).click();

  await show('Teams');
  await expect(chats).toHaveText([/Dock/]);
  await show('Unread');
  await expect(chats).toHaveText([/Ben Tester/]);
  await chats.click();
  await button(page, 'View profile').click();
  await expect(page.getByText(ben.email)).toBeVisible();

  await page.goto(`/chat/${chat.id}`);
  await expect(message(page, 'Note 30')).toBeInViewport();
  await button(page, 'Group info').click();
  await expect(row(page, /^Cat Tester/)).toBeVisible();
  await page.goBack();
  for (const size of [COMPUTER, { width: 320, height: 640 }, COMPUTER, PHONE]) {
    await page.setViewportSize(size);
    await expect(row(page, /^Dock/)).toBeVisible({ visible: size === COMPUTER });
    await expect(message(page, 'Note 30')).toBeInViewport();
  }
});

test('a link to someone else’s chat shows nothing of it', async ({ signedIn }) => {
  const { dan, path } = await addCrew(({ ben }) => [{ from: ben, body: 'Private' }]);
  const page = await signedIn(dan, { path });
  await expect(page.getByText('Not available')).toBeVisible();
  await expect(page.getByText('Private')).toHaveCount(0);
});
