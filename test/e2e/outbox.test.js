import { MINUTE } from '@muster/domain/time';
import { addMessages } from '../../dev/data/chat.js';
import { button, row, tab } from '../../dev/drive/app.js';
import { deliveriesTo } from '../../dev/drive/backend.js';
import { composer, drawnTexts, history, message, sendText } from '../../dev/drive/chat.js';
import { untilCached } from '../../dev/drive/storage.js';
import { expect, test } from '../support/browser.js';
import { addCrew, numbered, storedMessages } from '../support/chat.js';

const WRITES = '**/documents:commit*';

const storedTexts = async (chat) => (await storedMessages(chat)).map(({ body }) => body);

async function openEmptyCrew(signedIn, options) {
  const crew = await addCrew();
  const page = await signedIn(crew.ann, { path: crew.path, ...options });
  await expect(page.getByText('Write the first one below.')).toBeVisible();
  return { ...crew, page };
}

test('acceptance 3: a message sent offline goes from sending to sent, and is stored once', async ({
  signedIn,
}) => {
  const { page, chat } = await openEmptyCrew(signedIn);
  await page.context().setOffline(true);
  await expect(page.getByRole('alert')).toContainText('Reconnecting');
  await sendText(page, 'From the basement');
  await expect(message(page, 'From the basement')).toContainText('Sending');
  expect(await storedTexts(chat)).toEqual([]);

  await page.context().setOffline(false);
  await expect(message(page, 'From the basement')).toContainText('2 unread');
  await expect(page.getByRole('alert')).toBeHidden();
  expect(await storedTexts(chat)).toEqual(['From the basement']);
});

test('a lost acknowledgement leaves one copy, shown as sent, with its first time and one push', async ({
  signedIn,
}) => {
  const { page, chat, ben } = await openEmptyCrew(signedIn);
  // With no listener either, only the retry can learn that the message is stored.
  await page.route('**/Listen/channel*', (route) => route.abort());
  await page.context().setOffline(true);
  await expect(page.getByRole('alert')).toContainText('offline');
  await page.context().setOffline(false);
  await expect(page.getByRole('alert')).toHaveText('Reconnecting…');

  let firstCopy;
  const loseAnswer = async (route) => {
    await route.fetch();
    [firstCopy] = await storedMessages(chat);
    await route.abort();
  };
  await page.route(WRITES, loseAnswer, { times: 1 });
  await sendText(page, 'Only once');

  await expect(message(page, 'Only once')).toContainText('Sent');
  expect(await storedMessages(chat)).toEqual([firstCopy]);
  await expect
    .poll(() => deliveriesTo(ben.id))
    .toMatchObject([{ title: 'Crew', text: 'Ann Tester: Only once' }]);
});

test('when the first of three fails once, everyone still sees 1, 2, 3', async ({ signedIn }) => {
  const { page, chat, ben, path } = await openEmptyCrew(signedIn);
  const firstTry = new Promise((resolve) => page.route(WRITES, resolve, { times: 1 }));
  for (const text of ['1', '2', '3']) await sendText(page, text);
  await (await firstTry).abort();

  await expect.poll(() => storedTexts(chat)).toEqual(['1', '2', '3']);
  for (const screen of [page, await signedIn(ben, { path })]) {
    await expect.poll(() => drawnTexts(screen)).toEqual(['1', '2', '3']);
  }
});

test('thirty minutes offline use up no retries, but five unanswered ones end in Resend', async ({
  signedIn,
}) => {
  const { page, chat } = await openEmptyCrew(signedIn);
  await page.clock.install();
  await page.context().setOffline(true);
  await sendText(page, 'Patient');
  for (let step = 0; step < 15; step += 1) await page.clock.fastForward(2 * MINUTE);
  await expect(message(page, 'Patient')).toContainText('Sending');
  await page.context().setOffline(false);
  await expect(message(page, 'Patient')).toContainText('2 unread');

  let tries = 0;
  await page.route(WRITES, (route) => {
    if (!route.request().postData().includes('Unlucky')) return route.continue();
    tries += 1;
    return route.abort();
  });
  await sendText(page, 'Unlucky');
  await sendText(page, 'Next');
  await expect(message(page, 'Unlucky')).toContainText('Failed. The server did not answer.', {
    timeout: MINUTE,
  });
  expect(tries).toBeGreaterThanOrEqual(6);
  await expect.poll(() => storedTexts(chat)).toEqual(['Patient', 'Next']);

  await page.unroute(WRITES);
  await page.reload();
  await button(page, 'Resend').click();
  await expect.poll(() => storedTexts(chat)).toEqual(['Patient', 'Next', 'Unlucky']);
});

test('an answer from a clock that is five minutes slow stands below the question', async ({
  signedIn,
}) => {
  const { page: a, ben, path } = await openEmptyCrew(signedIn);
  const b = await signedIn(ben, { path });
  await b.clock.setSystemTime(Date.now() - 5 * MINUTE);

  await sendText(a, 'Question');
  await expect(message(b, 'Question')).toBeVisible();
  await sendText(b, 'Answer');
  await expect(message(b, 'Answer')).toContainText('unread');
  for (const screen of [a, b])
    await expect.poll(() => drawnTexts(screen)).toEqual(['Question', 'Answer']);
});

test('a restart while offline shows cached chats, and keeps the outbox and the draft', async ({
  signedIn,
}) => {
  const { ann, chat, path } = await addCrew(({ ben }) => [{ from: ben, body: 'Earlier' }]);
  const page = await signedIn(ann, { path, serviceWorkers: 'allow' });
  await expect(message(page, 'Earlier')).toBeVisible();
  await page.evaluate(() => navigator.serviceWorker.ready);
  await untilCached(page, 'latestMessages', 'conversations', 'chatStates');

  await page.context().setOffline(true);
  await sendText(page, 'Queued');
  await composer(page).fill('Half a thought');
  await page.goto('/');
  await expect(tab(page, 'Directory')).toBeVisible();
  await expect(row(page, 'Crew')).toContainText('Draft Half a thought');
  await row(page, 'Crew').click();
  await expect(message(page, 'Earlier')).toBeVisible();
  await expect(message(page, 'Queued')).toContainText('Sending');
  await expect(composer(page)).toHaveValue('Half a thought');

  await page.context().setOffline(false);
  await expect(message(page, 'Queued')).toContainText('2 unread');
  expect(await storedTexts(chat)).toEqual(['Earlier', 'Queued']);
});

test('120 messages that arrive while offline all show, once, with no hole', async ({
  signedIn,
}) => {
  const { ann, ben, chat, path } = await addCrew((people) => numbered(people.ben, 0, 0));
  const page = await signedIn(ann, { path });
  await expect(message(page, 'Note 0')).toBeVisible();
  await page.context().setOffline(true);
  await addMessages(chat, numbered(ben, 1, 120));
  await page.context().setOffline(false);
  await expect(page.getByText('New messages')).toBeInViewport();
  await expect(message(page, 'Note 1')).toBeInViewport();

  const seen = new Set();
  await history(page).hover();
  await expect(async () => {
    const numbers = (await drawnTexts(page)).map((text) => Number(text.split(' ')[1]));
    expect(numbers).toEqual(numbers.map((_, index) => numbers[0] + index));
    numbers.forEach((number) => seen.add(number));
    await page.mouse.wheel(0, 400);
    await page.evaluate(
      () => new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn))),
    );
    expect(seen.size).toBe(121);
  }).toPass({ intervals: [50], timeout: MINUTE });
});
