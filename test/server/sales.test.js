import { expect, test } from '@playwright/test';
import { storeAll } from '../../dev/data/company.js';
import { customerOf, leadOf, orderOf, storeSales } from '../../dev/data/sales.js';
import { callerFor } from '../../dev/drive/backend.js';
import { database, fetchRow, fetchRows } from '../../functions/platform/database.js';
import { renameInOrders } from '../../functions/sales/orders.js';
import { exportList } from '../../functions/sales/exportList.js';
import { totalWonOrders } from '../../functions/sales/summaries.js';
import { runJobsOf } from '../support/jobs.js';
import { addOffice } from '../support/office.js';

test('converting a lead twice at once makes one customer, with its company and note', async () => {
  const { company, eve, max } = await addOffice();
  await storeAll([leadOf(company, { id: 'one', owner: eve, company: 'Bayside', note: 'Fridays' })]);
  const convert = async (member) =>
    (await callerFor(member))('sales.convertLead', { leadId: 'one' });
  await expect(convert(max)).rejects.toThrow('Only its owner');

  await Promise.all([convert(eve), convert(eve)]);
  expect(await fetchRows(company.ref.collection('customers'))).toMatchObject([
    { company: 'Bayside', note: 'Fridays', fromLeadId: 'one' },
  ]);
  expect(await fetchRows(company.ref.collection('leads'))).toMatchObject([{ stage: 'converted' }]);
});

test('an order that is moved out of the year 1 is counted in its new month', async () => {
  const { company, eve } = await addOffice();
  const customer = customerOf(company, { owner: eve });
  const order = orderOf(company, { customer, amount: 5, closedAt: Date.parse('2026-03-15') });
  await storeAll([customer, order]);
  const [, mended] = order;
  await totalWonOrders(company.ref, [{ ...mended, closedAt: Date.parse('0001-01-01') }, mended]);
  const summary = await fetchRow(company.ref.collection('salesSummaries').doc(eve.id));
  expect(Object.keys(summary.won)).toEqual(['2026-03-01']);
});

test('the summary follows orders by the company’s months, and orders follow their customer’s name', async () => {
  const { company, eve } = await addOffice();
  const customer = customerOf(company, { owner: eve });
  const closedAt = Date.parse('2027-02-01T03:00Z');
  const [dollars, euros] = ['USD', 'EUR'].map((currency) =>
    orderOf(company, { customer, amount: 19.99, currency, closedAt }),
  );
  await storeAll([customer, dollars, euros]);
  const won = async () =>
    (await fetchRow(company.ref.collection('salesSummaries').doc(eve.id)))?.won;
  await expect.poll(won).toEqual({ '2027-01-01': { USD: 1999, EUR: 1999 } });

  await Promise.all([euros[0].update({ status: 'lost' }), customer[0].update({ name: 'Zed' })]);
  await expect.poll(won).toEqual({ '2027-01-01': { USD: 1999 } });
  await expect
    .poll(() => fetchRow(dollars[0]))
    .toMatchObject({ customerName: 'Zed', terms: expect.arrayContaining(['zed']) });
});

test('after a change of time zone, an order at a month’s end is in one month’s total', async () => {
  const { company, ada, eve } = await addOffice();
  const customer = customerOf(company, { owner: eve });
  const closedAt = Date.parse('2026-07-01T02:00Z');
  await storeSales(company, [customer, orderOf(company, { customer, amount: 5, closedAt })]);
  const region = { name: 'Acme', country: 'US', currency: 'USD', timeZone: 'Europe/Berlin' };
  await (
    await callerFor(ada)
  )('admin.updateCompany', region);
  await runJobsOf(company, Date.now());

  const { won } = await fetchRow(company.ref.collection('salesSummaries').doc(eve.id));
  expect(won).toEqual({ '2026-07-01': { USD: 500 } });
});

test('an export holds only what its caller may read and asked for, and no formula', async () => {
  const { company, max, pat, eve } = await addOffice();
  const leads = [
    { owner: eve, name: '=SUM(A1)' },
    { owner: eve, name: 'Gone', stage: 'lost' },
    { owner: pat, name: 'Not ours' },
  ];
  await storeAll(leads.map((lead) => leadOf(company, lead)));
  const exportOf = async (whose) =>
    (await callerFor(max))('sales.exportList', {
      collection: 'leads',
      whose,
      filter: 'new',
      search: '',
    });

  const [, ...lines] = Buffer.from((await exportOf('team')).base64, 'base64')
    .toString()
    .trim()
    .split('\n');
  expect(lines).toEqual([expect.stringMatching(/^"?'=SUM\(A1\)/)]);
  await expect(exportOf('everyone')).rejects.toThrow('Only admins');
});

test('an export holds the customers that the list finds by a further contact', async () => {
  const { company, eve } = await addOffice();
  const contacts = [{ name: 'Quincy Adler', title: '', phone: '', email: '' }];
  await storeAll([
    customerOf(company, { owner: eve, name: 'Bayside', contacts }),
    customerOf(company, { owner: eve, name: 'Other' }),
  ]);
  const input = { collection: 'customers', whose: 'mine', filter: null, search: 'quincy' };
  const { base64 } = await (await callerFor(eve))('sales.exportList', input);

  const [, ...lines] = Buffer.from(base64, 'base64').toString().trim().split('\n');
  expect(lines).toEqual([expect.stringContaining('Bayside')]);
});

// Outside `companies`, where storing many records sets off no trigger.
const unwatchedCompany = () => ({ ref: database().collection('unwatched').doc() });
const owner = { id: 'eve' };

test('a new name reaches more orders than one commit takes', async () => {
  const company = unwatchedCompany();
  const customer = customerOf(company, { owner });
  const orders = Array.from({ length: 60 }, () => orderOf(company, { customer, amount: 1 }));
  await storeAll([[customer[0], { name: 'Zed' }], ...orders]);

  await renameInOrders(company.ref, customer[0].id);
  const renamed = await fetchRows(company.ref.collection('orders'));
  expect(renamed.map(({ customerName }) => customerName)).toEqual(Array(60).fill('Zed'));
});

test('an export whose notes pass 20 MB is refused', async () => {
  const company = unwatchedCompany();
  for (let count = 0; count < 21; count += 1)
    await storeAll([leadOf(company, { owner, note: 'n'.repeat(1_000_000) })]);

  const input = { collection: 'leads', whose: 'mine', filter: null, search: '' };
  await expect(exportList.run({ input, caller: owner, company: company.ref })).rejects.toThrow(
    'An export can have 20,000 rows and 20 MB.',
  );
});
