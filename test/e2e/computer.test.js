import { addChat } from '../../dev/data/chat.js';
import { storeAll } from '../../dev/data/company.js';
import { announcementOf, leaveOn, requestOf, taskOf, withRoll } from '../../dev/data/office.js';
import { customerOf, orderOf } from '../../dev/data/sales.js';
import { button, COMPUTER, row, tab } from '../../dev/drive/app.js';
import { callerFor } from '../../dev/drive/backend.js';
import { message } from '../../dev/drive/chat.js';
import { expect, test } from '../support/browser.js';
import { addOffice, MONDAY } from '../support/office.js';
import { checkScreen } from '../support/screens.js';
import { assign, writeAs } from '../support/tasks.js';
import { grantLeave, midWorkday } from '../support/workday.js';

test('on a computer a list stands beside its record, with arrow keys and real addresses', async ({
  signedIn,
}) => {
  const { company, max, eve } = await addOffice();
  const tasks = ['First', 'Second', 'Third'].map((title, index) =>
    taskOf(company, { from: max, to: [eve], title, dueAt: Date.UTC(2099, index) }),
  );
  const leave = requestOf(company, { from: eve, ...leaveOn(MONDAY) });
  await storeAll([...tasks, leave]);
  await addChat(company, { members: [max, eve], messages: [{ from: max, body: 'Hello' }] });
  const page = await signedIn(eve, { viewport: COMPUTER, path: '/work' });
  const [list, detail] = [page.getByTestId('records'), page.getByTestId('detail')];

  await expect(detail.getByRole('heading', { name: 'Today', exact: true })).toBeVisible();
  await expect(button(detail, 'Search everything')).toBeVisible();
  await button(page, 'Tasks').click();
  await row(list, 'First').click();
  await page.keyboard.press('ArrowDown');
  await expect(detail.getByRole('heading', { name: 'Second' })).toBeVisible();
  await expect(page).toHaveURL(`/tasks/${tasks[1][0].id}`);

  await page.reload();
  await expect(list.locator('[aria-current=true]')).toContainText('Second');
  await page.keyboard.press('ArrowUp');
  await expect(detail.getByRole('heading', { name: 'First' })).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page).toHaveURL('/tasks');

  await page.goto(`/requests/${leave[0].id}`);
  await expect(button(page, 'Leave')).toHaveAttribute('aria-current', 'true');
  await page.goto('/team-today');
  await expect(button(page, 'Check-in')).toHaveAttribute('aria-current', 'true');

  await tab(page, 'Messages').click();
  await row(page, 'Hello').click();
  const { x, y } = await message(page, 'Hello').getByTestId('message-body').boundingBox();
  await page.mouse.click(x + 2, y + 2, { button: 'right' });
  const reply = button(page.getByRole('dialog'), 'Reply');
  const fromPointer = async () => Math.abs((await reply.boundingBox()).x - x);
  await expect.poll(fromPointer).toBeLessThan(16);
  await checkScreen(page, 'menu-at-pointer');
  await reply.click();

  await message(page, 'Hello').hover();
  await button(page, 'Message options').click();
  await expect(reply).toBeVisible();
});

test('Today shows how far others have got, and who is away this week', async ({ signedIn }) => {
  const { today, inDays, fields } = midWorkday();
  const { company, max, eve, joe } = await addOffice({}, fields);
  const asking = { from: max, title: 'New fire exits', mustConfirm: true, isStanding: true };
  const notice = announcementOf(company, asking);
  const [taskId] = await Promise.all([
    assign(max, [eve, joe]),
    storeAll(withRoll(company, notice)),
    grantLeave(max, joe, today),
    grantLeave(max, eve, inDays(7)),
  ]);
  const page = await signedIn(max, { viewport: COMPUTER, path: '/work' });
  await expect(row(page, /^Forklift check.*0 of 2 done/)).toBeVisible();
  await expect(row(page, /^New fire exits.*0 of \d confirmed/)).toBeVisible();
  await expect(row(page, /^Joe Tester/)).toBeVisible();
  await expect(row(page, /^Eve Tester/)).toBeHidden();

  const asEve = await callerFor(eve);
  await writeAs(eve, 'setStatus', { taskId, status: 'done' });
  await asEve('announcements.confirm', { announcementId: notice[0].id, version: 1 });
  await expect(row(page, /^New fire exits.*1 of \d confirmed/)).toBeVisible();
  await checkScreen(page, 'today');
  await row(page, /^Forklift check.*1 of 2 done/).click();
  await expect(page).toHaveURL(`/tasks/${taskId}`);
});

test('a table sorts and totals all its rows, not only the first page', async ({ signedIn }) => {
  const { company, eve } = await addOffice();
  const customer = customerOf(company, { owner: eve });
  const orders = Array.from({ length: 35 }, (_, index) =>
    orderOf(company, { customer, amount: index + 0.1, createdAt: 1000 + index }),
  );
  await storeAll([...orders, orderOf(company, { customer, amount: 7, currency: 'EUR' })]);
  const page = await signedIn(eve, { viewport: COMPUTER, path: '/sales' });
  const totals = page.getByRole('row', { name: 'Totals' });

  await expect(button(page, 'Load all, with totals')).toBeVisible();
  await expect(totals).toBeHidden();
  await button(page, 'Amount').click();
  await expect(totals).toHaveText(/36 rows.*\$598\.50\s+€7\.00/);
  await expect(page.getByText('$0.10')).toBeInViewport();

  for (const key of ['ArrowDown', 'ArrowDown', 'Enter']) await page.keyboard.press(key);
  await expect(page).toHaveURL(new RegExp(orders[1][0].id));
});

test('Forward to a list after a reload opens its first record under the same tab', async ({
  signedIn,
}) => {
  const { company, max, eve } = await addOffice();
  const leave = requestOf(company, { from: eve, ...leaveOn(MONDAY) });
  await storeAll([leave]);
  const page = await signedIn(max, { viewport: COMPUTER, path: '/work' });
  await expect(row(page, '1 request to approve')).toBeVisible();

  // An entry that the app has no record of, as all are after a reload.
  await page.evaluate(() => {
    window.history.pushState(null, '', '/approvals');
    window.dispatchEvent(new PopStateEvent('popstate'));
  });
  await expect(page).toHaveURL(`/requests/${leave[0].id}`);
  await expect(row(page.getByTestId('records'), eve.name)).toBeVisible();
});
