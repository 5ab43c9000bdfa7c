import { expect, test } from '@playwright/test';
import { storeAll } from '../../dev/data/company.js';
import { customerOf, leadOf, orderOf } from '../../dev/data/sales.js';
import { callerFor } from '../../dev/drive/backend.js';
import { fetchRow, fetchRows } from '../../functions/platform/database.js';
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
    .toMatchObject({ customerName: 'Zed', terms: ['z', 'ze', 'zed'] });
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
