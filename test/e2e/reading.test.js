import { READ_AFTER } from '@muster/domain/chat/receipts';
import { addMessages } from '../../dev/data/chat.js';
import { button, row, setVisibility, tab } from '../../dev/drive/app.js';
import { chooseFromMenu, history, message, sendText } from '../../dev/drive/chat.js';
import { untilCached } from '../../dev/drive/storage.js';
import { fetchRow } from '../../functions/platform/database.js';
import { expect, expectRefusals, test } from '../support/browser.js';
import { addCrew, numbered, receiptsOf, storedMessages } from '../support/chat.js';
import { checkScreen } from '../support/screens.js';

const UNREAD = 90;

const stateOf = ({ company, ben, chat }) =>
  fetchRow(company.ref.collection(`members/${ben.id}/chatStates`).doc(chat.id));

/** Resolves to how many of the chat's messages lie behind Ben's stored marker. */
async function countPassed(crew) {
  const state = await stateOf(crew);
  return (await storedMessages(crew.chat)).filter(({ sentAt }) => sentAt <= state?.readAt).length;
}

test('only what is read in order leaves the count, through a restart, a reply and a search hit', async ({
  signedIn,
}) => {
  const crew = await addCrew(({ ann }) => numbered(ann, 1, UNREAD));
  const { ben, chat, path } = crew;
  const page = await signedIn(ben, { path });
  const wayBack = button(page, 'Go to the first unread');
  // Beyond the marker, a message that is seen again after a restart repeats its receipt.
  expectRefusals(page, 'rules');
  let passed = 0;

  async function readScreenful() {
    await expect(message(page, `Note ${passed + 1}`)).toBeInViewport();
    await expect(page.getByText('New messages')).toBeInViewport();
    await expect.poll(() => countPassed(crew)).toBeGreaterThan(passed);
    await page.waitForTimeout(READ_AFTER);
    const before = passed;
    await expect(async () => {
      passed = await countPassed(crew);
      expect(await button(page, `Go to the latest, past ${UNREAD - passed} unread`).count()).toBe(
        1,
      );
    }).toPass();
    expect(passed - before).toBeLessThan(20);
    await expect.poll(() => receiptsOf(chat, chat.messages[passed - 1])).toHaveLength(1);
    expect(await receiptsOf(chat, chat.messages[passed])).toEqual([]);
  }

  await readScreenful();
  await checkScreen(page, 'unread-arrow');
  await untilCached(page, 'latestMessages');
  await page.goto('/');
  passed = await countPassed(crew);
  await row(page, `${UNREAD - passed} new`).click();
  await readScreenful();

  await chooseFromMenu(message(page, `Note ${passed - 2}`), 'Reply');
  await sendText(page, 'Noted');
  await expect(message(page, 'Noted')).toBeInViewport();
  await expect.poll(() => receiptsOf(chat, chat.messages.at(-1))).toHaveLength(1);
  await expect(wayBack).toBeVisible();
  await checkScreen(page, 'unread-above');

  await page.goto(`${path}?messageId=${chat.messages[59].id}`);
  await expect.poll(() => receiptsOf(chat, chat.messages[59])).toHaveLength(1);
  await expect(wayBack).toBeVisible();
  expect(await countPassed(crew)).toBe(passed);

  // A tap counts even while the app is still connecting.
  let connect;
  const connecting = new Promise((resolve) => (connect = resolve));
  await page.route('**/settings.json', (route) => connecting.then(() => route.continue()));
  await page.reload();
  await wayBack.click();
  connect();
  await expect(message(page, `Note ${passed + 1}`)).toBeInViewport();
});

test('what arrives in the background waits at its first message, and is skipped or marked by choice', async ({
  signedIn,
}) => {
  const crew = await addCrew(({ ann }) => numbered(ann, 0, 0));
  const { ann, ben, chat } = crew;
  const page = await signedIn(ben);
  await row(page, 'Crew').click();
  await expect.poll(() => countPassed(crew)).toBe(1);

  await setVisibility(page, 'hidden');
  await addMessages(chat, numbered(ann, 1, 50));
  await expect(history(page)).toContainText(/Note [1-9]/);
  await setVisibility(page, 'visible');
  await expect(page.getByText('New messages')).toBeInViewport();
  await expect(message(page, 'Note 1')).toBeInViewport();
  await expect(row(page, /Go to the latest, past [34]\d unread/)).toBeVisible();

  const choose = async (label) => {
    await button(page, 'Chat options').click();
    await button(page, label).click();
  };
  await choose('Mark as read');
  await expect.poll(() => countPassed(crew)).toBe(51);
  await choose('Mark as unread');
  await expect(row(page, 'Marked as unread')).toBeVisible();
  await expect(tab(page, 'Messages, 1 new')).toBeVisible();
  await expect.poll(() => stateOf(crew)).toMatchObject({ markedUnread: true });
  await checkScreen(page, 'marked-unread');
  expect(await countPassed(crew)).toBe(51);
  expect(await receiptsOf(chat, (await storedMessages(chat)).at(-1))).toEqual([]);

  await row(page, 'Crew').click();
  await expect.poll(() => stateOf(crew)).toMatchObject({ markedUnread: false });
});

test('nothing is read behind a sheet, and offline the arrow skips only what the device has', async ({
  signedIn,
}) => {
  const crew = await addCrew(({ ben }) => numbered(ben, 1, 30));
  const { ann, ben, chat, path } = crew;
  const page = await signedIn(ben, { path });
  await expect.poll(() => countPassed(crew)).toBe(30);

  await button(page, 'Search this chat').click();
  await addMessages(chat, numbered(ann, 31, 31));
  await expect(page.getByTestId('message-body').getByText('Note 31')).toBeAttached();
  await page.waitForTimeout(2 * READ_AFTER);
  expect(await countPassed(crew)).toBe(30);
  await button(page, 'Close').click();
  await expect.poll(() => countPassed(crew)).toBe(31);

  await untilCached(page, 'latestMessages');
  await page.goto('/');
  await addMessages(chat, numbered(ann, 32, 33));
  await expect(row(page, '2 new')).toContainText('Note 33');
  await page.context().setOffline(true);
  await row(page, '2 new').click();
  await message(page, 'Note 10').scrollIntoViewIfNeeded();
  await row(page, 'Go to the latest').click();
  await button(page, 'Back').click();
  await expect(row(page, '2 new')).toBeVisible();
});
