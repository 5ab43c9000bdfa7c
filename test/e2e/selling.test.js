import { DAY, HOUR } from '@muster/domain/time';
import { routeOf, windingTrack } from '../../dev/data/attendance.js';
import { storeAll } from '../../dev/data/company.js';
import { drawnPhoto } from '../../dev/data/media.js';
import { customerOf, leadOf, orderOf, storeSales } from '../../dev/data/sales.js';
import { button, COMPUTER, field, row, tab } from '../../dev/drive/app.js';
import { chooseFiles } from '../../dev/drive/media.js';
import { expect, test } from '../support/browser.js';
import { addOffice } from '../support/office.js';
import { chooseFile } from '../support/organisation.js';
import { checkScreen, expectText } from '../support/screens.js';
import { sellAs } from '../support/selling.js';

const column = (page, name) => page.getByRole('region', { name, exact: true });

async function fromMenu(page, label) {
  await button(page, 'More').click();
  await button(page, label).click();
}

test('selling: a sheet is imported with its duplicate first, and every customer is then found offline', async ({
  signedIn,
}) => {
  const { company, eve } = await addOffice();
  await storeAll([customerOf(company, { owner: eve })]);
  const page = await signedIn(eve, { path: '/customers', viewport: COMPUTER });
  await button(page, 'Import').click();
  await chooseFile(page, 'customers.csv', [
    'Name,Phone',
    'Walter Ames,201 555 0123 ext. 45',
    ...Array.from({ length: 35 }, (_, index) => `Shop ${index},`),
    'Nadia Frost,201 555 0199',
  ]);
  await expect(page.getByRole('row').nth(1)).toContainText(
    /Nadia Frost.*Changed|Changed.*Nadia Frost/,
  );
  await checkScreen(page, 'customer-import');
  await button(page, 'Import').click();
  await button(page, 'See the list').click();
  await expectText(page, '37 rows');

  await page.context().setOffline(true);
  await page.getByRole('searchbox').fill('555 0123');
  await expect(page.getByRole('row').nth(1)).toContainText('Walter Ames+1 201 555 0123 ext. 45');
});

test('selling: leads move across the board by drag and by keyboard, and a next step shows in Needs you', async ({
  signedIn,
}) => {
  const { company, eve, max } = await addOffice();
  const worth = (amount, fields) =>
    leadOf(company, { owner: max, amount, currency: 'USD', ...fields });
  await storeSales(company, [
    worth(3200, {
      name: 'Lena Hoff',
      company: 'Hoff Joinery',
      nextStep: 'Send the quote',
      nextDate: '2026-01-05',
    }),
    worth(1500, { name: 'Gus Tanner', company: 'Tanner Auto' }),
    worth(5000, { owner: eve, name: 'Ida Brook', company: 'Brook Dairies' }),
  ]);
  const page = await signedIn(max, { path: '/leads', viewport: COMPUTER });
  await row(page, 'Hoff Joinery').dragTo(column(page, 'Qualified'));
  await expect(column(page, 'Qualified')).toContainText('Qualified 1$3,200.00');
  await row(page, 'Tanner Auto').press('ArrowRight');
  await expect(row(column(page, 'Contacted'), 'Tanner Auto')).toBeFocused();
  await page.keyboard.press('ArrowRight');
  await expect(column(page, 'Qualified')).toContainText('Qualified 2$4,700.00');
  await row(page, 'Tanner Auto').dragTo(column(page, 'Lost'));
  await page.getByRole('radio', { name: 'Too expensive' }).click();
  await button(page, 'Mark as lost').click();
  await tab(page, 'My team').click();
  await expect(column(page, 'New')).toContainText('New 1$5,000.00');
  await expect(column(page, 'Lost')).toContainText('Too expensive');
  await checkScreen(page, 'lead-board');

  await row(page, /^Today/).click();
  await row(page, '1 lead to follow up').click();
  await button(page, 'Mark as done').click();
  await field(page, 'What to do').fill('Ask for the order');
  await button(page, 'Save').click();
  await expect(page.getByRole('article')).toHaveText([
    /Step done.*Send the quote/,
    /Stage: Qualified/,
  ]);
  await checkScreen(page, 'lead');
  await row(page, /^Today/).click();
  await expectText(page, 'You are up to date');
});

test('selling: a colleague visits a shared customer offline, and the visit is on what remains of it, their route and their report', async ({
  signedIn,
}) => {
  const { company, eve, joe } = await addOffice();
  const points = windingTrack(Date.now() - HOUR, 12, HOUR / 6);
  await storeAll([
    customerOf(company, { id: 'copy', owner: eve, company: 'Bayside' }),
    customerOf(company, { id: 'kept', owner: eve, company: 'Bayside Marine' }),
    ...routeOf(company, joe, points, 'today'),
  ]);
  const geolocation = { latitude: points[5].lat, longitude: points[5].lng, accuracy: 10 };
  const [owner, page] = await Promise.all([
    signedIn(eve, { path: '/customers/copy' }),
    signedIn(joe, { path: '/customers', permissions: ['geolocation'], geolocation }),
  ]);
  await fromMenu(owner, 'Share with colleagues');
  await row(owner, 'Shared with').click();
  await owner.getByRole('checkbox', { name: 'Joe' }).click();
  await row(owner, /^Done/).click();
  await button(owner, 'Save').click();

  await row(page, 'Bayside').click();
  await page.context().setOffline(true);
  await button(page, 'Arrive').click();
  await expectText(page, 'Found you to within 10 m');
  await field(page, 'Note').fill('Replaced the pump');
  await button(page, 'Add photos').click();
  await chooseFiles(page, 'Photo library', [drawnPhoto()]);
  await expectText(page, '1 of 9');
  await button(page, 'Sign').click();
  await field(page, 'Or type your full name').fill('N. Frost');
  await button(page, 'Done').click();
  await checkScreen(page, 'visit');
  await button(page, 'Leave and save').click();
  await expect(page.getByRole('article')).toHaveText([/Visit.*Sending/]);

  await owner.goto('/customers/kept');
  await fromMenu(owner, 'Merge a duplicate into this');
  await row(owner.getByRole('dialog'), 'Bayside').click();
  await button(owner, 'Merge').click();
  await expectText(owner, 'Merged with Nadia Frost');
  await page.context().setOffline(false);
  const visit = owner
    .getByRole('article')
    .filter({ hasText: /Joe Tester.*Replaced the pump.*N. Frost/ });
  await expect(visit.locator('img')).toBeVisible();
  await checkScreen(owner, 'customer');
  await button(visit, 'Where it was').click();
  await expectText(owner, `1. Arrived: ${points[5].lat.toFixed(5)}`);

  await page.goto('/routes/today');
  await expect(row(page, 'Bayside Marine')).toBeVisible();
  await checkScreen(page, 'route-with-visit');
  await page.goto('/write-report');
  await expect(field(page, 'Report')).toHaveValue(/Visited:\n- Bayside Marine/);
});

test('selling: an order adds up its lines and gets a number, and its deletion is undone', async ({
  signedIn,
}) => {
  const { company, eve, joe } = await addOffice();
  const customer = customerOf(company, { id: 'nadia', owner: eve });
  await storeAll([customer, orderOf(company, { customer, amount: 70, currency: 'EUR' })]);
  const page = await signedIn(eve, { path: '/customers' });
  const totals = page.getByRole('list', { name: 'Totals' });
  await row(page, 'Nadia').click();
  await button(page, 'New order').click();
  for (const [index, texts] of [
    ['Cartons', '3', '1.005'],
    ['Discount', '1', '-1'],
  ].entries()) {
    await button(page, 'Add a line').click();
    const inputs = page.getByRole('group', { name: `Line ${index + 1}` }).getByRole('textbox');
    for (const [place, text] of texts.entries()) await inputs.nth(place).fill(text);
  }
  await expectText(page, '$2.02');
  await checkScreen(page, 'order-form');
  await button(page, 'Save order').click();
  await expectText(page, '#1001');
  await checkScreen(page, 'order');

  await fromMenu(page, 'Delete');
  await button(page, 'Undo').click();
  await expect(totals).toHaveText('Draft$2.02 €70.00');
  await row(page, '#1001').click();
  await fromMenu(page, 'Delete');
  await expect(totals).toHaveText('Draft€70.00');
  await page.goto('/sales/deleted/orders');
  await button(page, 'Restore').click();
  await expectText(page, 'Nothing to restore');

  await page.goto('about:blank');
  await sellAs(eve, 'passOn', { collection: 'customers', id: 'nadia', toId: joe.id });
  await page.goto('/customers');
  await expectText(page, 'No customers yet');
});

test('selling: a manager sees each seller’s figures for any period, opens them, and passes a neglected customer on', async ({
  signedIn,
}) => {
  const { company, eve, joe, max } = await addOffice();
  const customer = customerOf(company, { owner: eve, contactedAt: Date.now() - 45 * DAY });
  await storeSales(company, [
    customer,
    orderOf(company, { customer, amount: 1200, closedAt: Date.UTC(2026, 2, 15) }),
    leadOf(company, { owner: joe, amount: 900, currency: 'USD' }),
  ]);
  const page = await signedIn(max, { path: '/sales', viewport: COMPUTER });
  const figureOf = (name, label) => button(page.getByRole('row').filter({ hasText: name }), label);
  await button(page, 'Figures by person').click();
  await expect(figureOf('Joe', 'No next step: 1')).toBeVisible();
  await expect(figureOf('Eve', 'Won: 0')).toBeVisible();
  await page.getByLabel('First day').fill('2026-03-01');
  await expect(figureOf('Eve', 'Won: $1,200.00')).toBeVisible();
  await checkScreen(page, 'sales-figures');

  await figureOf('Eve', 'Not contacted: 1').click();
  await row(page, 'Nadia Frost').click();
  await fromMenu(page, 'Pass to a colleague');
  await row(page.getByRole('dialog'), 'Joe Tester').click();
  await button(page, 'Pass it on').click();
  await expectText(page, 'Nothing found');
});
