import { text as readText } from 'node:stream/consumers';
import { storeAll } from '../../dev/data/company.js';
import { customerOf, orderOf } from '../../dev/data/sales.js';
import { button, field, row, tab } from '../../dev/drive/app.js';
import { expect, test } from '../support/browser.js';
import { addOffice } from '../support/office.js';
import { checkScreen } from '../support/screens.js';

const chip = (page, name) => page.getByRole('radio', { name, exact: true });

test('selling: a lead becomes a customer and a won order, which the manager sees in the team’s chart', async ({
  signedIn,
}) => {
  const { company, eve, max } = await addOffice();
  const customer = customerOf(company, { owner: eve, name: 'Walter Ames', phone: '+12015550123' });
  await storeAll([
    customer,
    orderOf(company, { customer, amount: 70, currency: 'EUR', closedAt: Date.now() }),
  ]);
  const [seller, manager] = await Promise.all([
    signedIn(eve, { path: '/leads' }),
    signedIn(max, { path: '/sales' }),
  ]);

  await button(seller, 'New lead').click();
  await field(seller, 'Name').fill('Élodie Marchand');
  await field(seller, 'Company').fill('Bayside Marine');
  await field(seller, 'Phone').fill('(201) 555-0123');
  await expect(seller.getByRole('alert')).toHaveText(
    'Your customer Walter Ames already has this number.',
  );
  await checkScreen(seller, 'lead-form');
  await button(seller, 'Save lead').click();
  await chip(seller, 'Qualified').click();
  await button(seller, 'Edit').click();
  await field(seller, 'Note').fill('Collects on Fridays');
  await button(seller, 'Save lead').click();
  await button(seller, 'Convert to customer').click();
  await button(seller, 'Convert').click();

  await button(seller, 'New order').click();
  await field(seller, 'Amount').fill('400,000');
  await button(seller, 'Save order').click();
  await expect(seller.getByText('#1001', { exact: true })).toBeVisible();
  await button(seller, 'Mark as won').click();
  await button(seller, 'Back').click();
  await expect(row(seller, '$400,000.00')).toContainText('Won');
  await expect(seller.getByText('Collects on Fridays')).toBeVisible();

  await tab(manager, 'My team').click();
  const chart = manager.getByRole('list', { name: 'Won by month' });
  await expect(chart).toContainText('$400,000.00');
  await expect(manager.getByRole('list', { name: 'Leads by stage' })).toContainText(
    'Qualified0Converted1',
  );
  await chip(manager, 'EUR').click();
  await expect(chart).toContainText('€70.00');

  await manager.getByRole('searchbox').pressSequentially('elodiex');
  await expect(manager.getByText('Nothing found')).toBeVisible();
  await manager.keyboard.press('Backspace');
  await expect(row(manager, 'Élodie')).toBeVisible();
  await expect(row(manager, 'Walter')).toBeHidden();
  const [download] = await Promise.all([
    manager.waitForEvent('download'),
    button(manager, 'Export as CSV').click(),
  ]);
  expect(await readText(await download.createReadStream())).toContain(
    'Élodie Marchand,,400000,USD,won',
  );
});

test('a new record is shown at once, and listened to only when it is stored', async ({
  signedIn,
}) => {
  const { eve } = await addOffice();
  const page = await signedIn(eve, { path: '/edit-lead' });
  const events = [];
  page.on('request', (request) => {
    if (request.url().includes('/Listen/') && request.postData()?.includes('%2Fleads%2F'))
      events.push('listened');
  });
  await page.route(/documents:commit/, async (route) => {
    if (route.request().postData().includes('/leads/')) {
      await expect(page.getByRole('heading', { name: 'Iris' })).toBeVisible();
      events.push('stored');
    }
    await route.fallback();
  });
  await field(page, 'Name').fill('Iris');
  await button(page, 'Save lead').click();
  await expect.poll(() => events).toEqual(['stored', 'listened']);
});
