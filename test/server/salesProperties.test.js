import { expect, test } from '@playwright/test';
import fc from 'fast-check';
import { customerOf, leadOf, orderOf, storeSales } from '../../dev/data/sales.js';
import { callerFor } from '../../dev/drive/backend.js';
import { stored } from '../../functions/platform/database.js';
import { runJobsOf } from '../support/jobs.js';
import { addOffice } from '../support/office.js';
import { rowsIn, sellAs } from '../support/selling.js';

const MONTHS = ['2026-05-01', '2026-06-01'];
const YEAR = {
  whose: 'everyone',
  startDate: '2026-01-01',
  endDate: '2026-12-31',
  quietDate: '2026-01-01',
};
const REFUSED = /It has orders|Restore its customer|has passed to someone/;

const anyStep = fc.record({
  name: fc.constantFrom('edit', 'edit', 'remove', 'restore', 'merge', 'passOn', 'convert', 'leave'),
  first: fc.nat(),
  second: fc.nat(),
  cents: fc.integer({ min: 1, max: 1e11 }),
});

const oneOf = (items, number) => items[number % items.length];
const closedIn = (month) => Date.parse(`${month}T18:00Z`);

/** Cents by a path such as 'eve won 2026-05-01 USD', added up here with no help from the product. */
function sumBy(rows, pathOf) {
  const sums = {};
  for (const row of rows)
    sums[pathOf(row)] = (sums[pathOf(row)] ?? 0) + Math.round(row.amount * 100);
  return sums;
}

const flatten = (value, path) =>
  typeof value === 'number'
    ? { [path]: value }
    : Object.assign(
        {},
        ...Object.entries(value ?? {}).map(([key, part]) => flatten(part, `${path} ${key}`)),
      );

async function addSellers() {
  const office = await addOffice({ kim: { manager: 'max' } });
  const { company, eve, joe } = office;
  const records = [eve, eve, joe, joe].flatMap((owner, index) => {
    const customer = customerOf(company, { id: `c${index}`, owner });
    const price = { amount: 0.1 + index, currency: oneOf(['USD', 'EUR'], index) };
    return [
      customer,
      leadOf(company, { id: `l${index}`, owner, ...price }),
      ...MONTHS.map((month) =>
        orderOf(company, {
          id: `o${index}-${month}`,
          customer,
          ...price,
          closedAt: closedIn(month),
        }),
      ),
    ];
  });
  await storeSales(company, records);
  return office;
}

/** Resolves to false if there was nothing to take the step on. */
async function take({ company, ada, eve, joe, kim }, { name, first, second, cents }) {
  const inAll = async (...collections) =>
    (
      await Promise.all(
        collections.map(async (collection) =>
          (await rowsIn(company, collection)).map((row) => ({ collection, ...row })),
        ),
      )
    )
      .flat()
      .filter(({ stage }) => stage !== 'converted');
  const activeIds = (await rowsIn(company, 'members'))
    .filter(({ active }) => active)
    .map(({ id }) => id);
  const sellers = [eve, joe, kim].filter(({ id }) => activeIds.includes(id));
  const from = {
    edit: ['leads', 'orders'],
    remove: ['leads', 'customers', 'orders'],
    restore: ['salesBin'],
    convert: ['leads'],
  };
  const rows = (await inAll(...(from[name] ?? ['leads', 'customers']))).filter(({ ownerId }) =>
    activeIds.includes(ownerId),
  );
  if (rows.length === 0) return false;

  const { collection, id, recordId, ownerId } = oneOf(rows, first);
  const owner = sellers.find((seller) => seller.id === ownerId);
  const [twin] = rows.filter(
    (row) => row.collection === collection && row.ownerId === ownerId && row.id !== id,
  );
  const heir = oneOf(
    sellers.filter((seller) => seller !== owner),
    second,
  );
  const changes = {
    leads: { stage: oneOf(['new', 'qualified', 'lost'], second) },
    orders: {
      status: oneOf(['won', 'won', 'lost'], second),
      closedAt: closedIn(oneOf(MONTHS, cents)),
    },
  };
  const steps = {
    edit: () =>
      company.ref
        .collection(collection)
        .doc(id)
        .update(stored({ ...changes[collection], amount: cents / 100 })),
    remove: () => sellAs(owner, 'remove', { collection, id }),
    restore: () => sellAs(owner, 'restore', { collection, id: recordId }),
    convert: () => sellAs(owner, 'convertLead', { leadId: id }),
    merge: twin && (() => sellAs(owner, 'merge', { collection, id, intoId: twin.id })),
    passOn: heir && (() => sellAs(owner, 'passOn', { collection, id, toId: heir.id })),
    leave:
      sellers.length === 3 &&
      (async () => {
        await (
          await callerFor(ada)
        )('admin.removeMember', {
          memberId: ownerId,
          leads: heir.id,
          customers: heir.id,
        });
        await runJobsOf(company);
        await expect
          .poll(async () =>
            (await inAll('leads', 'customers', 'orders')).some((row) => row.ownerId === ownerId),
          )
          .toBe(false);
      }),
  };
  if (!steps[name]) return false;
  return steps[name]().then(
    () => true,
    ({ message }) => Boolean(expect(message).toMatch(REFUSED)),
  );
}

test('after any order of edits, deletions, merges and handovers, every total equals a fresh sum', async () => {
  const taken = new Set();

  async function check(steps) {
    const office = await addSellers();
    const { company, ada } = office;
    for (const step of steps) if (await take(office, step)) taken.add(step.name);

    const [leads, customers, orders] = await Promise.all(
      ['leads', 'customers', 'orders'].map((name) => rowsIn(company, name)),
    );
    for (const { customerId, ownerId } of orders)
      expect(customers.find(({ id }) => id === customerId).ownerId).toBe(ownerId);

    const summaries = async () =>
      Object.assign(
        {},
        ...(await rowsIn(company, 'salesSummaries')).map(({ id, won, values }) =>
          flatten({ won, values }, id),
        ),
      );
    const monthOf = ({ closedAt }) => MONTHS.find((month) => closedIn(month) === closedAt);
    await expect.poll(summaries).toEqual({
      ...sumBy(leads, (lead) => `${lead.ownerId} values ${lead.stage} ${lead.currency}`),
      ...sumBy(
        orders.filter(({ status }) => status === 'won'),
        (order) => `${order.ownerId} won ${monthOf(order)} ${order.currency}`,
      ),
    });
    const figures = (await sellAs(ada, 'figures', YEAR)).map(({ id, won, lost }) =>
      flatten({ won: won.cents, lost: lost.cents }, id),
    );
    expect(Object.assign({}, ...figures)).toEqual(
      sumBy(orders, (order) => `${order.ownerId} ${order.status} ${order.currency}`),
    );
  }

  const anySteps = fc.array(anyStep, { minLength: 30, maxLength: 30 });
  const seed = Number(process.env.PROPERTY_SEED ?? 1);
  await fc.assert(fc.asyncProperty(anySteps, check), { seed, numRuns: 2, endOnFailure: true });
  expect(taken.size).toBe(7);
});
