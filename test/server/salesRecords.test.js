import { DAY, HOUR } from '@muster/domain/time';
import { expect, test } from '@playwright/test';
import { storeAll } from '../../dev/data/company.js';
import { customerOf, leadOf, orderOf, storeSales } from '../../dev/data/sales.js';
import { fetchRow } from '../../functions/platform/database.js';
import { runJobsOf } from '../support/jobs.js';
import { addOffice, expectNotices } from '../support/office.js';
import { entryFor, rowsIn, sellAs } from '../support/selling.js';

const closedAt = Date.UTC(2026, 5, 15);

const wonBy = async (company, { id }) =>
  (await fetchRow(company.ref.collection('salesSummaries').doc(id)))?.won['2026-06-01'];

async function addTwoCustomers() {
  const office = await addOffice();
  const { company, eve } = office;
  const [one, two] = ['one', 'two'].map((id) => customerOf(company, { id, owner: eve, name: id }));
  await storeSales(company, [
    one,
    two,
    orderOf(company, { id: 'small', customer: one, amount: 0.1, closedAt }),
    orderOf(company, { id: 'large', customer: two, amount: 1000.2, closedAt }),
  ]);
  return office;
}

const TWO_INTO_ONE = { collection: 'customers', id: 'two', intoId: 'one' };

test('a merge puts all orders under one customer, and totals follow a deletion and its undoing to the cent', async () => {
  const { company, eve, max } = await addTwoCustomers();
  await expect(sellAs(max, 'merge', TWO_INTO_ONE)).rejects.toThrow('Only its owner');
  await expect(sellAs(eve, 'remove', { collection: 'customers', id: 'two' })).rejects.toThrow(
    'It has orders',
  );
  await sellAs(eve, 'merge', TWO_INTO_ONE);
  await sellAs(eve, 'merge', TWO_INTO_ONE);
  expect(await rowsIn(company, 'customers')).toMatchObject([
    { id: 'one', contacts: [{ name: 'two' }] },
  ]);
  expect(await rowsIn(company, 'orders')).toMatchObject(
    Array(2).fill({ customerId: 'one', customerName: 'one' }),
  );

  const large = { collection: 'orders', id: 'large' };
  await expect(sellAs(max, 'remove', large)).rejects.toThrow('Only its owner');
  await sellAs(eve, 'remove', large);
  await expect.poll(() => wonBy(company, eve)).toEqual({ USD: 10 });
  await expect(sellAs(max, 'restore', large)).rejects.toThrow('Only its owner');
  await sellAs(eve, 'restore', large);
  await expect.poll(() => wonBy(company, eve)).toEqual({ USD: 100_030 });
});

test('a visit that arrives after its customer was merged and passed on is on the customer that remains', async () => {
  const { company, eve, joe, max, pat } = await addTwoCustomers();
  const at = Date.now() - HOUR;
  const visit = entryFor('customers', 'two', 'visit', { at, leftAt: at + 1000 });
  await sellAs(eve, 'merge', TWO_INTO_ONE);
  const toJoe = { collection: 'customers', id: 'one', toId: joe.id };
  await expect(sellAs(pat, 'passOn', toJoe)).rejects.toThrow('Only its owner and their managers');
  await sellAs(max, 'passOn', toJoe);
  expect([await wonBy(company, eve), await wonBy(company, joe)]).toEqual([
    undefined,
    { USD: 100_030 },
  ]);
  await expectNotices(company, joe).toEqual(['Max Tester passed a customer to you']);

  await sellAs(eve, 'addActivity', visit);
  await sellAs(eve, 'addActivity', visit);
  const visits = (await rowsIn(company, 'activities')).filter(({ kind }) => kind === 'visit');
  expect(visits).toMatchObject([{ recordId: 'one', authorId: eve.id, at }]);
  expect(await rowsIn(company, 'customers')).toMatchObject([{ ownerId: joe.id, contactedAt: at }]);
  await expect(sellAs(eve, 'addActivity', entryFor('customers', 'one', 'call'))).rejects.toThrow(
    'not yours',
  );
  await expect(sellAs(pat, 'addActivity', entryFor('customers', 'one', 'visit'))).rejects.toThrow(
    'not yours',
  );
});

test('a colleague adds to a shared customer’s history and mends their own entries, until the sharing ends', async () => {
  const { company, eve, joe } = await addTwoCustomers();
  const share = (member, sharedIds, seen) =>
    sellAs(member, 'share', { id: 'one', sharedIds, seen: { sharedIds: seen } });
  await expect(share(joe, [joe.id], [])).rejects.toThrow('Only its owner');
  await share(eve, [joe.id], []);
  const [call, note] = ['call', 'note'].map((kind) =>
    entryFor('customers', 'one', kind, { text: 'Typo' }),
  );
  for (const entry of [call, note]) await sellAs(joe, 'addActivity', entry);

  const mended = { activityId: note.activityId, text: 'Mended' };
  await expect(sellAs(eve, 'editActivity', mended)).rejects.toThrow('only what you have written');
  await sellAs(joe, 'editActivity', mended);
  await sellAs(joe, 'removeActivity', { activityId: call.activityId });
  expect(await rowsIn(company, 'activities')).toMatchObject([{ text: 'Mended' }]);
  expect((await rowsIn(company, 'customers'))[0].contactedAt).toBe(0);

  await share(eve, [], [joe.id]);
  await expect(sellAs(joe, 'addActivity', entryFor('customers', 'one', 'call'))).rejects.toThrow(
    'not yours',
  );
  await expect(sellAs(joe, 'editActivity', mended)).rejects.toThrow('only what you have written');
});

test('deleting a converted customer reopens its lead with the history, and the bin is emptied after 30 days', async () => {
  const { company, eve } = await addOffice();
  await storeAll([leadOf(company, { id: 'one', owner: eve })]);
  const [lead, customer] = ['leads', 'customers'].map((collection) => ({ collection, id: 'one' }));
  const state = async () => [
    (await rowsIn(company, 'leads'))[0]?.stage,
    (await rowsIn(company, 'activities')).find(({ kind }) => kind === 'call')?.collection,
  ];
  await sellAs(eve, 'addActivity', entryFor('leads', 'one', 'call'));
  await sellAs(eve, 'convertLead', { leadId: 'one' });
  expect(await state()).toEqual(['converted', 'customers']);
  await sellAs(eve, 'remove', customer);
  expect(await state()).toEqual(['qualified', 'leads']);
  await sellAs(eve, 'restore', customer);
  expect(await state()).toEqual(['converted', 'customers']);

  for (const place of [customer, lead]) await sellAs(eve, 'remove', place);
  await runJobsOf(company, Date.now() + 29 * DAY);
  expect(await rowsIn(company, 'salesBin')).toHaveLength(2);
  await runJobsOf(company, Date.now() + 31 * DAY);
  expect([await rowsIn(company, 'salesBin'), await rowsIn(company, 'activities')]).toEqual([
    [],
    [],
  ]);
});

test('orders that arrive at once each get a number of their own', async () => {
  const { company, eve } = await addOffice();
  const customer = customerOf(company, { owner: eve });
  await storeAll([
    customer,
    ...[1, 2, 3].map((amount) => orderOf(company, { customer, amount, number: null })),
  ]);
  await expect
    .poll(async () => (await rowsIn(company, 'orders')).map(({ number }) => number).sort())
    .toEqual([1001, 1002, 1003]);
});

test('figures hold the caller’s own sellers, by the company’s days', async () => {
  const { company, eve, max, pat } = await addOffice();
  const customer = customerOf(company, { owner: eve, contactedAt: closedAt });
  const orderAt = (time, amount, status) =>
    orderOf(company, { customer, amount, status, closedAt: Date.parse(time) });
  await storeAll([
    customer,
    customerOf(company, { owner: eve }),
    leadOf(company, { owner: pat }),
    leadOf(company, { owner: eve, amount: 5, currency: 'EUR' }),
    leadOf(company, { owner: eve, nextDate: '2026-07-01' }),
    leadOf(company, { owner: eve, stage: 'lost', amount: 9, currency: 'USD' }),
    orderAt('2026-07-01T02:00Z', 1, 'won'),
    orderAt('2026-06-01T02:00Z', 2, 'won'),
    orderAt('2026-06-02', 4, 'lost'),
    orderOf(company, { customer, amount: 8, date: '2026-01-05' }),
    orderOf(company, { customer, amount: 16, date: '2026-07-01' }),
  ]);
  const june = { startDate: '2026-06-01', endDate: '2026-06-30', quietDate: '2026-06-01' };
  expect(await sellAs(max, 'figures', { whose: 'team', ...june })).toEqual([
    {
      id: eve.id,
      won: { count: 1, cents: { USD: 100 } },
      lost: { count: 1, cents: { USD: 400 } },
      open: { count: 1, cents: { USD: 800 } },
      pipeline: { count: 2, cents: { EUR: 500 } },
      stalled: { count: 1, cents: {} },
      quiet: { count: 1, cents: {} },
    },
  ]);
  await expect(sellAs(max, 'figures', { whose: 'everyone', ...june })).rejects.toThrow(
    'Only admins',
  );
});

test('undoing a deletion converts all of a customer’s leads again, and a new conversion leaves the bin alone', async () => {
  const { company, eve } = await addOffice();
  const ids = ['one', 'two'];
  await storeAll([
    customerOf(company, { id: 'one', owner: eve, address: '1 Quay St' }),
    ...ids.map((id) => leadOf(company, { id, owner: eve, stage: 'converted', customerId: 'one' })),
  ]);
  const customer = { collection: 'customers', id: 'one' };
  await sellAs(eve, 'remove', customer);
  await sellAs(eve, 'restore', customer);
  expect(await rowsIn(company, 'leads')).toMatchObject(
    ids.map((id) => ({ id, stage: 'converted', customerId: 'one' })),
  );

  await sellAs(eve, 'remove', customer);
  const { customerId } = await sellAs(eve, 'convertLead', { leadId: 'one' });
  await sellAs(eve, 'restore', customer);
  const addresses = (await rowsIn(company, 'customers')).map(({ id, address }) => [id, address]);
  expect(Object.fromEntries(addresses)).toEqual({ one: '1 Quay St', [customerId]: '' });
});
