import { text as readText } from 'node:stream/consumers';
import { storeAll } from '../../dev/data/company.js';
import { drawnPhoto } from '../../dev/data/media.js';
import { leaveOn, requestOf } from '../../dev/data/office.js';
import { button, field, row } from '../../dev/drive/app.js';
import { callerFor, deliveriesTo } from '../../dev/drive/backend.js';
import { chooseFiles } from '../../dev/drive/media.js';
import { expect, expectRefusals, test } from '../support/browser.js';
import { addOffice, MONDAY } from '../support/office.js';
import { checkScreen } from '../support/screens.js';

test('acceptance 10: the manager approves leave, and the requester is notified', async ({
  signedIn,
}) => {
  const { eve, max } = await addOffice();
  const [requester, manager] = await Promise.all([
    signedIn(eve, { path: '/work' }),
    signedIn(max, { path: '/work' }),
  ]);
  await button(requester, 'Leave').click();
  await button(requester, 'Ask for leave').click();
  await requester.getByLabel('First day').fill(MONDAY);
  await expect(requester.getByLabel('Last day')).toHaveValue(MONDAY);
  await button(requester, 'Send for approval').click();

  await expect(button(manager, 'Approvals, 1 waiting')).toBeVisible();
  await button(manager, 'Approvals, 1 waiting').click();
  await row(manager, eve.name).click();
  await field(manager, 'Comment with your decision').fill('Enjoy it');
  await button(manager, 'Approve').click();

  await expect(requester.getByText('Approved by Max Tester')).toBeVisible();
  await expect(requester.getByText('Enjoy it')).toBeVisible();
  await expect(button(requester, 'Withdraw request')).toBeHidden();
  const data = { path: new URL(requester.url()).pathname };
  await expect
    .poll(async () => (await deliveriesTo(eve.id)).map(({ request }) => request))
    .toMatchObject([{ title: 'Max Tester approved your request', data }]);

  await button(manager, 'Cancel approval').click();
  await button(manager, 'Yes, cancel it').click();
  await button(requester, 'Back').click();
  await expect(row(requester, 'Annual leave')).toContainText('Cancelled');
});

test('screens: an expense typed the German way, with a receipt, is rejected and exported', async ({
  signedIn,
}) => {
  const { ada, max } = await addOffice();
  const [claimant, admin] = await Promise.all([
    signedIn(max, { path: '/my-requests/expense/new', locale: 'de-DE' }),
    signedIn(ada, { path: '/approvals' }),
  ]);
  await admin.clock.setFixedTime('2027-01-15T12:00Z');
  await field(claimant, 'Amount in USD').fill('12,505');
  await button(claimant, 'Send for approval').click();
  await expect(claimant.getByRole('alert')).toHaveText('An amount can have 2 decimals at most.');
  await field(claimant, 'Amount in USD').fill('8000 JPY');
  await expect(claimant.getByRole('alert')).toContainText('“JPY” is another currency.');
  await field(claimant, 'Amount in USD').fill('1.012,50');
  await claimant.getByLabel('Date', { exact: true }).fill('2027-01-04');
  await button(claimant, 'Add photos or files').click();
  await chooseFiles(claimant, 'Photo library', [drawnPhoto('receipt')]);
  await expect(button(claimant, 'Remove photo 1')).toBeVisible();
  await checkScreen(claimant, 'expense-form');
  await button(claimant, 'Send for approval').click();

  await row(admin, '$1,012.50').click();
  await expect(button(admin, 'Photo 1').locator('img')).toHaveJSProperty('naturalWidth', 480);
  await button(admin, 'Reject').click();
  await button(admin, 'Reject request').click();
  await expect(claimant.getByText('Rejected by Ada Tester')).toBeVisible();

  await button(admin, 'Back').click();
  await button(admin, 'Export for payroll').click();
  const [download] = await Promise.all([
    admin.waitForEvent('download'),
    button(admin, 'CSV').click(),
  ]);
  expect(await readText(await download.createReadStream())).toContain(
    '2027-01-04,,1012.5,USD,rejected',
  );
});

test('screens: a trip that is refused after being sent offline is mended, resent and withdrawn', async ({
  signedIn,
}) => {
  const { company, eve } = await addOffice();
  await storeAll([requestOf(company, { from: eve, status: 'approved', ...leaveOn(MONDAY) })]);
  const page = await signedIn(eve, { path: '/my-requests/trip/new' });
  expectRefusals(page, 'requests');
  await field(page, 'Destination').fill('Albany');
  await field(page, 'Purpose').fill('A trade fair');
  await page.getByLabel('First day').fill(MONDAY);
  await page.context().setOffline(true);
  await button(page, 'Send for approval').click();
  await expect(page.getByText('Sending')).toBeVisible();

  await page.context().setOffline(false);
  await expect(page.getByText('Failed. This overlaps your approved leave')).toBeVisible();
  await checkScreen(page, 'request-failed');
  await button(page, 'Edit and resend').click();
  await page.getByLabel('First day').fill('2099-01-06');
  await button(page, 'Send for approval').click();
  await button(page, 'Withdraw request').click();
  await button(page, 'Withdraw').click();
  await expect(page.getByText('Withdrawn by Eve Tester')).toBeVisible();
  await expect(page.getByText('A trade fair')).toBeVisible();
});

test('screens: leave shows its days as they are picked, follows a new holiday, and is shortened', async ({
  signedIn,
}) => {
  const { company, eve, max } = await addOffice();
  const [page, asMax] = await Promise.all([
    signedIn(eve, { path: '/my-requests/leave/new' }),
    callerFor(max),
  ]);
  const expectDays = (text) =>
    expect(page.getByRole('status').filter({ hasText: 'working day' })).toHaveText(text);
  async function sendAndApprove() {
    await button(page, 'Send for approval').click();
    await expect(button(page, 'Withdraw request')).toBeVisible();
    await asMax('requests.move', { requestId: page.url().split('/').at(-1), status: 'approved' });
  }

  await page.getByLabel('First day').fill('2099-03-16');
  await page.getByLabel('First day').fill(MONDAY);
  await expectDays('1 working day: Jan 5, 2099');
  await page.getByLabel('Last day').fill('2099-01-12');
  await expectDays('6 working days: Jan 5 to Jan 12, 2099');
  await sendAndApprove();
  await company.ref.update({ holidays: ['2099-01-06'] });
  await expect(page.getByText('Working days').locator('..')).toHaveText('Working days5');

  await button(page, 'Shorten or cancel').click();
  await page.getByLabel('First day').fill('2099-01-09');
  await expectDays('2 working days: Jan 9 to Jan 12, 2099');
  await checkScreen(page, 'shorter-leave');
  await sendAndApprove();
  await page.goto('/my-requests/leave');
  await expect(row(page, 'Annual leave')).toContainText('Jan 5 to Jan 8, 2099');
  await expect(row(page, 'Give back leave days')).toContainText('Approved');
});
