import { addMessages, chatStateOf } from '../../dev/data/chat.js';
import { storeAll } from '../../dev/data/company.js';
import { row } from '../../dev/drive/app.js';
import { drawnTexts, history, message } from '../../dev/drive/chat.js';
import { expect, test } from '../support/browser.js';
import { addCrew, numbered } from '../support/chat.js';

const COUNT = 120;

const scroller = (page) => history(page).locator('[tabindex="0"]').first();

const topOf = async (page, text) => (await message(page, text).boundingBox()).y;

/** Scrolls by up to `distance`. Resolves to how far the row at the middle strayed while rows came and went. */
const scrollAndWatch = (page, distance) =>
  scroller(page).evaluate(async (view, top) => {
    const topOfRow = (article) => article.getBoundingClientRect().top;
    view.scrollBy({ top });
    const articles = [...view.querySelectorAll('article')];
    const watched = articles.find((article) => topOfRow(article) > window.innerHeight / 2);
    const before = topOfRow(watched);
    await new Promise((resolve) => setTimeout(resolve, 100));
    return Math.abs(topOfRow(watched) - before);
  }, distance);

async function scrollTo(page, text, distance) {
  while ((await message(page, text).count()) === 0)
    expect(await scrollAndWatch(page, distance)).toBeLessThan(1.5);
  await message(page, text).scrollIntoViewIfNeeded();
}

test('only the messages in view are asked who has read them', async ({ signedIn }) => {
  const { ben, path } = await addCrew((crew) => numbered(crew.ben, 1, 30));
  const page = await signedIn(ben, { path });
  await expect(message(page, 'Note 29')).toContainText('2 unread');
  await expect(message(page, 'Note 10')).toContainText('Sent');

  await message(page, 'Note 10').scrollIntoViewIfNeeded();
  await expect(message(page, 'Note 10')).toContainText('2 unread');
});

test('a reader keeps their place through a long chat, as pages and new messages arrive', async ({
  signedIn,
}) => {
  const { company, ann, ben, chat, path } = await addCrew(({ cat }) => numbered(cat, 1, COUNT));
  await storeAll([chatStateOf(company, ben, chat, { readAt: chat.messages.at(-1).sentAt })]);
  const page = await signedIn(ben, { path });
  await expect(message(page, `Note ${COUNT}`)).toBeInViewport();

  // Rows are drawn ahead meanwhile, which must not pull a slow reader back to the end.
  for (let step = 0; step < 6; step += 1) expect(await scrollAndWatch(page, -10)).toBeLessThan(1.5);

  await scrollTo(page, `Note ${COUNT - 30}`, -600);
  const before = await topOf(page, `Note ${COUNT - 30}`);
  await addMessages(chat, numbered(ann, COUNT + 1, COUNT + 1));
  await expect(row(page, 'Go to the latest, past 1 unread')).toBeVisible();
  await expect(message(page, `Note ${COUNT + 1}`)).toBeAttached();
  expect(await topOf(page, `Note ${COUNT - 30}`)).toBeCloseTo(before, -0.5);

  await scrollTo(page, 'Note 1', -1200);
  await expect(message(page, `Note ${COUNT}`)).toHaveCount(0);
  await expect(message(page, 'Note 1')).toBeInViewport();

  await scrollTo(page, 'Note 70', 1200);
  const numbers = (await drawnTexts(page)).map((text) => Number(text.slice('Note '.length)));
  expect(numbers).toEqual(numbers.map((_, index) => numbers[0] + index));

  await message(page, 'Note 70').scrollIntoViewIfNeeded();
  const place = await topOf(page, 'Note 70');
  await scroller(page).press('Tab');
  expect(await topOf(page, 'Note 70')).toBeCloseTo(place, -0.5);
  await scroller(page).press('End');
  await expect(message(page, `Note ${COUNT + 1}`)).toBeInViewport();
  await scroller(page).press('Home');
  await expect(message(page, 'Note 1')).toBeInViewport();

  await row(page, 'Go to the latest').click();
  await expect(message(page, `Note ${COUNT + 1}`)).toBeInViewport();
  await addMessages(chat, numbered(ann, COUNT + 2, COUNT + 2));
  await expect(message(page, `Note ${COUNT + 2}`)).toBeInViewport({ ratio: 1 });
});
