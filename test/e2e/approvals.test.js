import { text as readText } from 'node:stream/consumers';
import { DAY } from '@muster/domain/time';
import { storeAll } from '../../dev/data/company.js';
import { drawnPhoto } from '../../dev/data/media.js';
import { allowanceSince, claimFor, leaveOn, recordOf, requestOf } from '../../dev/data/office.js';
import { button, COMPUTER, field, row, tab } from '../../dev/drive/app.js';
import { callerFor } from '../../dev/drive/backend.js';
import { chooseFiles } from '../../dev/drive/media.js';
import { expect, expectRefusals, test } from '../support/browser.js';
import { addOffice, expectNotices } from '../support/office.js';
import { callAs, inJune, move, submit, THIS_YEAR } from '../support/requests.js';
import { checkScreen, expectText } from '../support/screens.js';
import { grantLeave, midWorkday } from '../support/workday.js';

const date = '2026-01-05';
const INVOICE = {
  name: 'invoice.pdf',
  mimeType: 'application/pdf',
  bytes: Buffer.from('%PDF-1.4'),
};

const group = (page, name) => page.getByRole('group', { name });
const goesTo = (page) => page.getByRole('list', { name: 'Goes to' }).getByRole('listitem');

test('approvals: a claim of $2,400 goes from its receipt through the manager and Finance to paid', async ({
  signedIn,
}) => {
  const { company, ada, eve, max, fay } = await addOffice(
    { fay: { duties: ['finance'] } },
    { expenseRules: { receiptAbove: 75 } },
  );
  const [admin, claimant, finance] = await Promise.all([
    signedIn(ada, { path: '/admin/requests' }),
    signedIn(eve, { path: '/my-requests/expense/new' }),
    signedIn(fay, { path: '/work', viewport: COMPUTER }),
  ]);
  await row(admin, 'Expense claim').click();
  await button(admin, 'Add a step').click();
  await field(group(admin, 'Step 2'), 'Only above this amount in USD').fill('500');
  await button(admin, 'Save').click();
  await expect(row(admin, 'Expense claim')).toContainText('Manager › Finance, over $500.00');

  await field(claimant, 'Amount in USD').fill('400');
  await expect(goesTo(claimant)).toContainText([max.name]);
  await button(claimant, 'Add a line').click();
  const second = group(claimant, 'Line 2');
  await field(second, 'Amount in USD').fill('2,000');
  await field(second, 'Note').fill('Two hand scanners for goods-in');
  await button(second, 'Paid in another currency?').click();
  await field(second, 'Amount on the receipt').fill('1850');
  await field(second, 'Currency').fill('eur');
  await expect(goesTo(claimant)).toContainText([max.name, fay.name]);
  await button(claimant, 'Send for approval').click();
  await expect(claimant.getByRole('alert')).toHaveText('A claim over $75.00 needs a receipt.');
  for (const [source, file] of [
    ['File', INVOICE],
    ['Photo library', drawnPhoto('receipt')],
  ]) {
    await button(claimant, 'Add photos or files').click();
    await chooseFiles(claimant, source, [file]);
  }
  await expect(button(claimant, 'Remove photo 1')).toBeVisible();
  await checkScreen(claimant, 'claim-lines');
  await button(claimant, 'Send for approval').click();
  await expectText(claimant, 'Step 1 of 2');
  await move(max, { id: claimant.url().split('/').at(-1) }, 'approved');
  await expectText(claimant, 'Waiting for Fay Tester');

  await button(finance, 'Approvals, 1 waiting').click();
  await expectText(finance, 'Paid as €1,850.00');
  await expect(button(finance, 'Open invoice.pdf')).toBeVisible();
  await expect(button(finance, 'Photo 1').locator('img')).toHaveJSProperty('naturalWidth', 480);
  await checkScreen(finance, 'claim-to-decide');
  await button(finance, 'Approve').click();
  await tab(finance, 'To pay').click();
  await expect(row(finance, '$2,400.00')).toBeVisible();
  await button(finance, 'Mark as paid').click();
  await expectText(finance, 'Nothing to pay');
  await expectText(claimant, 'Marked as paid by Fay Tester');
  await expectNotices(company, eve).toContain('Your claim has been paid');
});

test('approvals: a new form is built with its preview, and used offline, within 15 clicks', async ({
  signedIn,
}) => {
  const { ada } = await addOffice({ zed: { role: 'admin' } });
  const page = await signedIn(ada, { path: '/admin', viewport: COMPUTER });
  let clicks = 0;
  const click = (control) => control.click().then(() => (clicks += 1));
  const type = (control, text) => click(control).then(() => page.keyboard.insertText(text));

  await click(row(page, 'Routes, forms and leave'));
  await click(button(page, 'New form'));
  await type(field(page, 'Name of the form'), 'Safety boots');
  await click(button(page, 'Amount'));
  await page.keyboard.insertText('Price {each}');
  await click(button(page, 'Signature'));
  await page.keyboard.insertText('I will wear them');
  await expect(field(group(page, 'Preview'), 'Price {each} (USD)')).toBeVisible();
  await checkScreen(page, 'form-editor');
  await click(button(page, 'Save'));
  await expect(page.getByRole('switch', { name: 'Safety boots' })).toBeChecked();

  await click(tab(page, 'Work'));
  await click(button(page, 'Forms'));
  await page.context().setOffline(true);
  await click(button(page, 'Safety boots'));
  await type(field(page, 'What do you need?'), 'Steel toes, size 9');
  await page.keyboard.press('Tab');
  await page.keyboard.insertText('89.90');
  await click(button(page, 'Sign'));
  const { x, y } = await page.getByRole('img', { name: 'Sign here' }).boundingBox();
  await page.mouse.move(x + 20, y + 20);
  await page.mouse.down();
  await page.mouse.move(x + 200, y + 100, { steps: 3 });
  await page.mouse.up();
  await click(button(page, 'Done'));
  await click(button(page, 'Send for approval'));
  await expectText(page, 'Sending');
  expect(clicks).toBeLessThanOrEqual(15);

  await page.context().setOffline(false);
  await expectText(page, 'Waiting for Zed Tester');
  await expect(page.getByRole('img', { name: 'I will wear them' }).locator('path')).toHaveAttribute(
    'd',
    /^M16 16.*L160 80$/,
  );
  await checkScreen(page, 'form-request');
  await page.goto('/search');
  await page.getByRole('searchbox').fill('steel');
  await expect(row(page, 'Safety boots, $89.90')).toBeVisible();
});

test('approvals: a year of one person’s leave adds up, from the carry-over to an adjustment', async ({
  signedIn,
}) => {
  const leaveTypes = { annual: allowanceSince(THIS_YEAR - 1, { carryOver: 5 }) };
  const { company, ada, max, eve, joe } = await addOffice({}, { leaveTypes });
  const [admin, page] = await Promise.all([
    signedIn(ada, { path: '/admin/requests/leave-type/annual' }),
    signedIn(eve, { path: '/my-requests/leave' }),
  ]);
  await field(admin, 'Days a year').fill('25');
  await button(admin, 'Save').click();
  await expectText(page, '30 days left');

  await button(page, 'Ask for leave').click();
  await page.getByLabel('First day').fill(inJune(THIS_YEAR));
  await page.getByLabel('Last day').fill(inJune(THIS_YEAR, 11));
  await expectText(page, `20 days left for ${THIS_YEAR} after this`);
  await checkScreen(page, 'leave-form');
  await button(page, 'Send for approval').click();
  await expectText(page, 'Waiting for Max Tester');
  await move(max, { id: page.url().split('/').at(-1) }, 'approved');
  await button(page, 'Back').click();
  await expectText(page, '20 days left');
  await company.ref.update({ holidays: [inJune(THIS_YEAR, 4)] });
  await row(page, '21 days left').click();

  await admin.goto('/leave-balances');
  await row(admin, eve.name).click();
  await button(admin, 'Adjust').click();
  await field(admin, 'Days').fill('-1.5');
  await field(admin, 'Reason').fill('Paid out');
  await button(admin, 'Adjust the balance').click();
  await expectText(page, '19.5 days left');
  await expect(page.getByText(/^[+−][\d.]+$/)).toHaveText(['+25', '+5', '−10', '+1', '−1.5']);
  await expectText(page, 'Ada Tester · Paid out');
  await checkScreen(page, 'leave-ledger');

  const asAdmin = await callerFor(ada);
  await move(max, await submit(company, joe, claimFor({ amount: 6, date })), 'approved');
  await asAdmin('admin.removeMember', { memberId: joe.id });
  await admin.goto('/approvals');
  await admin.getByText('To pay').click();
  await expect(row(admin, 'Joe Tester, Former member')).toContainText('$6.00');
  await row(admin, 'Joe Tester, Former member').click();
  await expectText(admin, 'Sent by Joe Tester, Former member');
  await admin.goto('/leave-balances');
  await expect(row(admin, 'Joe Tester, Former member')).toContainText('days left');
});

test('approvals: a mileage claim is returned, mended and passed on', async ({ signedIn }) => {
  const { company, eve, max, pat } = await addOffice({}, { expenseRules: { mileageRate: 0.7 } });
  const route = { memberId: eve.id, distanceM: 32_187, startedAt: Date.now() - DAY };
  await storeAll([
    recordOf(company, 'routes', route),
    requestOf(company, { from: eve, status: 'approved', ...claimFor({ amount: 6, date }) }),
  ]);
  const [page, manager] = await Promise.all([
    signedIn(eve, { path: '/my-requests/expense/new' }),
    signedIn(max, { path: '/approvals' }),
  ]);
  expectRefusals(manager, 'requests');
  await button(page, 'Add mileage').click();
  await row(page, '20 mi').click();
  await button(page, 'Send for approval').click();

  await row(manager, '$14.00').click();
  await expectText(manager, '20 mi at $0.70');
  await button(manager, 'Return').click();
  await expectText(manager, 'Say what should be changed.');
  await field(manager, 'Comment with your decision').fill('Add the toll');
  await button(manager, 'Return').click();

  await expectText(page, 'Returned by Max Tester');
  await button(page, 'Back').click();
  await row(page, 'A request came back for changes').click();
  await button(page, 'Edit and resend').click();
  await button(page, 'Add a line').click();
  await field(page, 'Amount in USD').fill('6');
  await page.getByLabel('Date', { exact: true }).fill(date);
  await expectText(page, 'You seem to have claimed this before.');
  await button(page, 'Send for approval').click();

  await expectText(manager, 'Likely duplicate');
  await expect(field(manager, 'Comment with your decision')).toHaveValue('');
  await checkScreen(manager, 'claim-returned');
  await button(manager, 'Pass on').click();
  await row(manager, pat.name).click();
  await expectText(page, 'Passed by Max Tester to Pat Tester');
  await expectText(page, '$20.00');
});

test('approvals: several are approved after a look at their total, and exported and paid together', async ({
  signedIn,
}) => {
  const { company, ada, max } = await addOffice();
  await storeAll(
    [10.1, 20.2, 30.3].map((amount) =>
      requestOf(company, { from: max, ...claimFor({ amount, date }) }),
    ),
  );
  await submit(company, max, claimFor({ amount: 10.1, date }));
  const page = await signedIn(ada, { path: '/approvals' });
  async function selectAll() {
    await button(page, 'Select several').click();
    await expect(page.getByRole('checkbox')).toHaveCount(3);
    await button(page, 'Select all').click();
  }

  await selectAll();
  await checkScreen(page, 'approve-several');
  await button(page, 'Approve (3)').click();
  await expect(page.getByRole('dialog')).toContainText('3 requests, $60.60 in all');
  await button(page, 'Approve all').click();
  await expect(row(page, max.name)).toContainText(['Likely duplicate']);

  await tab(page, 'To pay').click();
  await selectAll();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'CSV').click(),
  ]);
  expect((await readText(await download.createReadStream())).match(/[\d.]+,USD/g).sort()).toEqual([
    '10.1,USD',
    '20.2,USD',
    '30.3,USD',
  ]);
  await button(page, 'Mark as paid (3)').click();
  await button(page, 'Yes, tell the claimants').click();
  await expectText(page, 'Nothing to pay');
});

test('approvals: sick leave counts at once, and the calendar and an approver see who is away but not why', async ({
  signedIn,
}) => {
  const { fields, today } = midWorkday();
  const { company, ada, max, pat, eve, joe } = await addOffice(
    {},
    { ...fields, leaveTypes: { annual: allowanceSince(THIS_YEAR - 1) } },
  );
  await callAs(ada, 'saveLeaveType', { leaveType: 'sick', countsAtOnce: true });
  await grantLeave(ada, pat, today);
  const [page, manager] = await Promise.all([
    signedIn(eve, { path: '/my-requests/leave/new' }),
    signedIn(max, { path: '/leave-calendar' }),
  ]);
  await page.getByRole('radio', { name: 'Sick' }).click();
  await button(page, 'Report absence').click();
  await expectText(page, 'Reported');

  await expectText(manager, eve.name);
  await expect(manager.getByText(/sick/i)).toHaveCount(0);
  await checkScreen(manager, 'leave-calendar-full');
  const { id } = await submit(company, joe, leaveOn(today));
  await manager.goto(`/requests/${id}`);
  await expectText(manager, /23 days left for \d+ after this/);
  await expect(manager.getByText(/^Also away/).locator('..')).toContainText(eve.name);
  await checkScreen(manager, 'leave-to-decide');
});
