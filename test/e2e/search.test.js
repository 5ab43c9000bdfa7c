import { addChat } from '../../dev/data/chat.js';
import { addCompany, storeAll } from '../../dev/data/company.js';
import { announcementOf, leaveOn, reportOf, requestOf, taskOf } from '../../dev/data/office.js';
import { customerOf, leadOf, orderOf } from '../../dev/data/sales.js';
import { button, COMPUTER, row } from '../../dev/drive/app.js';
import { callerFor } from '../../dev/drive/backend.js';
import { message, sendText } from '../../dev/drive/chat.js';
import { untilCached } from '../../dev/drive/storage.js';
import { expect, test } from '../support/browser.js';
import { addCrew, numbered } from '../support/chat.js';
import { addOffice, MONDAY } from '../support/office.js';
import { checkScreen } from '../support/screens.js';

/** Everything is about a harbour. Max may read all but what is also called secret. */
async function addHarbour() {
  const { company, ada, max, pat, eve } = await addOffice({ hal: { title: 'Harbour master' } });
  const customer = customerOf(company, { owner: eve, name: 'Harbour Foods' });
  const report = (from, text) => reportOf(company, { from, text, periodStart: MONDAY, readAt: 1 });
  const leave = (from, reason) => requestOf(company, { from, ...leaveOn(MONDAY, { reason }) });
  const chat = (fields, from, body) => addChat(company, { ...fields, messages: [{ from, body }] });

  await chat({ name: 'Harbour crew', members: [max, eve] }, eve, 'Meet at the harbour');
  await chat({ name: 'Secret harbour', members: [ada, pat] }, pat, 'Secret harbour');
  await storeAll([
    ...['Paint', 'Sweep', 'Lock'].map((verb) =>
      taskOf(company, { from: ada, to: [max], title: `${verb} the harbour shed` }),
    ),
    report(eve, 'Visited the Härbour'),
    announcementOf(company, { from: ada, title: 'Parking', body: 'Use the harbour lot.' }),
    leave(max, 'Harbour festival'),
    leadOf(company, { owner: max, company: 'Harbour Tools' }),
    customer,
    orderOf(company, { customer, amount: 40 }),
    taskOf(company, { from: ada, to: [pat], title: 'Secret harbour' }),
    report(pat, 'Secret harbour'),
    leave(pat, 'Secret harbour'),
    leadOf(company, { owner: pat, name: 'Secret harbour' }),
  ]);
  await (
    await callerFor(max)
  )('tasks.save', {
    taskId: crypto.randomUUID(),
    writeId: crypto.randomUUID(),
    title: 'Count the boats',
    description: 'In the harbour 仓库',
    assigneeIds: [eve.id],
    priority: 'normal',
    dueAt: Date.parse(MONDAY),
  });
  return max;
}

test('workplace: one search finds people, chats, messages, apps and records, only the user’s, and offline too', async ({
  signedIn,
}) => {
  const page = await signedIn(await addHarbour(), { viewport: { ...COMPUTER, height: 1500 } });
  const main = page.getByRole('main');
  const box = main.getByRole('searchbox');
  const headings = main.getByRole('heading', { level: 2 });

  await expect(row(page, 'Harbour crew')).toBeVisible();
  await page.keyboard.press('Control+k');
  await expect(box).toBeFocused();
  await box.fill('harb');
  await expect(main.getByRole('radio')).toHaveText([
    'All',
    'People',
    'Chats',
    'Messages',
    'Requests',
    'Tasks',
    'Reports',
    'Announcements',
    'Leads',
    'Customers',
    'Orders',
  ]);
  await checkScreen(page, 'search');
  await row(main, 'Meet at the harbour').click();
  await untilCached(page, 'latestMessages');
  await page.keyboard.press('Escape');

  await button(main, 'More tasks').click();
  await expect(row(main, 'Due:')).toHaveCount(4);
  await box.fill('仓库');
  await expect(row(main, 'Due:')).toHaveText([/Count the boats/]);
  await main.getByRole('radio', { name: 'All' }).click();
  await box.fill('secret');
  await expect(main.getByText('Nothing found')).toBeVisible();

  await page.context().setOffline(true);
  await box.fill('harbour');
  await expect(main.getByText('Searching only what is on this device.')).toBeVisible();
  for (const text of ['Harbour master', 'Meet at the harbour', 'Paint the', 'Parking'])
    await expect(row(main, text)).toBeVisible();

  await box.fill('expen');
  await expect(headings).toHaveText(['Apps']);
  await box.press('Enter');
  await expect(page).toHaveURL(/my-requests\/expense/);
});

test('offline, a hit among the saved messages opens its chat at that message', async ({
  signedIn,
}) => {
  const { ann, path } = await addCrew((people) => [
    { from: people.ann, body: 'Gate code' },
    ...numbered(people.ann, 1, 30),
  ]);
  const page = await signedIn(ann, { path });
  await untilCached(page, 'latestMessages');
  await page.goto('/search');
  await page.getByRole('searchbox').waitFor();

  await page.context().setOffline(true);
  await page.getByRole('searchbox').fill('gate');
  await row(page, 'Gate code').click();
  await expect(message(page, 'Gate code')).toBeInViewport();
  await sendText(page, 'Found it');
  await expect(message(page, 'Found it')).toBeInViewport();
});

test('the 20 latest chats are searched, and the others on request', async ({ signedIn }) => {
  const company = await addCompany({ ann: {}, ben: {} });
  const { ann, ben } = company.people;
  const members = [ann, ben];
  const messages = [{ from: ben, body: 'The old forklift', sentAt: 1000 }];
  await addChat(company, { name: 'Workshop', members, messages });
  await Promise.all(Array.from({ length: 20 }, () => addChat(company, { name: 'Quiet', members })));
  await addChat(company, { members, messages: [{ from: ben, body: 'The new fork' }] });
  const page = await signedIn(ben, { path: '/search' });

  await page.getByRole('searchbox').fill('forklift');
  await expect(page.getByText('Nothing found')).toBeVisible();
  await expect(page.getByText('Searched your 20 latest chats.')).toBeVisible();
  await expect(button(page, 'Search all chats')).toBeVisible();

  await page.getByRole('searchbox').fill('fork');
  await expect(row(page, 'The new fork')).toBeVisible();
  await checkScreen(page, 'search-latest-chats');
  await button(page, 'Search all chats').click();
  await expect(row(page, 'The old forklift')).toBeVisible();
  await expect(button(page, 'Search all chats')).toBeHidden();
});
