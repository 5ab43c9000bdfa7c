import { randomUUID } from 'node:crypto';
import { expect, test } from '@playwright/test';
import { storeAll } from '../../dev/data/company.js';
import { claimFor, recordOf } from '../../dev/data/office.js';
import { countFetches } from '../../dev/drive/serverWork.js';
import { exportToPay } from '../../functions/requests/payments.js';
import { addOffice, expectNotices } from '../support/office.js';
import { callAs, linesOf, move, requestIn, submit } from '../support/requests.js';

const date = '2026-01-30';
const RECEIPT = `media:${randomUUID()}?kind=file`;

test('lines add up to the cent, need a receipt above the limit, and are exported each in its month', async () => {
  const { company, ada, eve } = await addOffice({}, { expenseRules: { receiptAbove: 0.25 } });
  const foreign = { amount: 30, currency: 'jpy' };
  const details = claimFor(
    { amount: 0.1, date },
    { amount: 0.2, date: '2026-02-02', category: 'travel', foreign },
  );
  await expect(submit(company, eve, details)).rejects.toThrow(
    'A claim over US$0.25 needs a receipt.',
  );

  const { amount, fields } = await submit(company, eve, { ...details, mediaUrls: [RECEIPT] });
  expect([amount, fields.lines[1].foreign]).toEqual([0.3, { amount: 30, currency: 'JPY' }]);
  const [, ...rows] = linesOf(
    await callAs(ada, 'exportMonth', { month: '2026-02-01', format: 'csv' }),
  );
  expect(rows).toEqual([
    expect.stringContaining('Expense claim,travel,2026-02-02,2026-02-02,,0.2,USD'),
  ]);
});

test('mileage comes only from one’s own route at the company’s rate, and is marked when claimed again', async () => {
  const { company, eve, joe } = await addOffice(
    {},
    { expenseRules: { mileageRate: 0.655, receiptAbove: 0 } },
  );
  await storeAll([
    recordOf(company, 'routes', { id: 'round', memberId: eve.id, distanceM: 16_093 }),
  ]);
  const driven = (amount) =>
    claimFor({ amount, date, mileage: { routeId: 'round', distance: 999 } });

  await expect(submit(company, joe, driven(6.55))).rejects.toThrow('no such recorded route');
  await expect(submit(company, eve, driven(65))).rejects.toThrow('rate or the route has changed');
  const linesSent = async () => (await submit(company, eve, driven(6.55))).fields.lines;
  expect(await linesSent()).toMatchObject([
    { mileage: { distance: 10, unit: 'mi', rate: 0.655 }, isLikelyDuplicate: false },
  ]);
  expect(await linesSent()).toMatchObject([{ isLikelyDuplicate: true }]);
});

test('the same cost is a likely duplicate only while the first claim stands, and a trip must be one’s own', async () => {
  const { company, max, eve, joe } = await addOffice();
  const isMarked = async (member) =>
    (await submit(company, member, claimFor({ amount: 9, date }))).fields.lines[0]
      .isLikelyDuplicate;
  await move(max, await submit(company, eve, claimFor({ amount: 9, date })), 'rejected');
  expect([await isMarked(eve), await isMarked(joe), await isMarked(eve)]).toEqual([
    false,
    false,
    true,
  ]);

  const trip = await submit(company, eve, {
    kind: 'trip',
    fields: { destination: 'Albany', purpose: 'A fair', startDate: date, endDate: date },
  });
  const linked = {
    kind: 'expense',
    fields: { ...claimFor({ amount: 1, date }).fields, tripId: trip.id },
  };
  expect((await submit(company, eve, linked)).fields.tripDestination).toBe('Albany');
  await expect(submit(company, joe, linked)).rejects.toThrow('no such trip');
});

test('Finance exports and pays approved claims, but not its own, and can take a payment back', async () => {
  const { company, ada, max, eve, fay } = await addOffice({
    fay: { duties: ['finance'], manager: 'max' },
  });
  const [paid, own, pending] = await Promise.all(
    [eve, fay, eve].map((member, index) =>
      submit(company, member, claimFor({ amount: index + 1, date })),
    ),
  );
  for (const claim of [paid, own]) await move(max, claim, 'approved');
  const mark = (member, claims, isPaid = true) =>
    callAs(member, 'markPaid', { requestIds: claims.map(({ id }) => id), isPaid });
  const linesToPay = async () =>
    linesOf(await callAs(fay, 'exportToPay', { format: 'csv' })).slice(1);
  const toPay = async () => (await linesToPay()).map((line) => line.split(',').at(-1));

  await expect(mark(max, [paid])).rejects.toThrow('this duty');
  await expect(mark(fay, [paid, pending])).rejects.toThrow('not an approved claim');
  await expect(mark(fay, [paid, own])).rejects.toThrow('Someone else must mark your own');
  expect(await toPay()).toEqual([paid.id, own.id]);
  expect((await linesToPay())[0]).toMatch(
    new RegExp(`^Eve Tester,${eve.email},,${date},${date},1,USD,Max Tester,[-\\d]{10},`),
  );
  const call = { input: { format: 'csv' }, company: company.ref };
  expect(await countFetches(() => exportToPay.run(call))).toBe(2);

  await mark(fay, [paid]);
  await mark(ada, [paid, own]);
  expect(await toPay()).toEqual([]);
  await expectNotices(company, eve).toEqual([
    'Max Tester approved your request',
    'Your claim has been paid',
  ]);
  await expect(move(max, paid, 'cancelled')).rejects.toThrow('has been paid');

  await mark(fay, [paid], false);
  expect(await toPay()).toEqual([paid.id]);
  await move(max, paid, 'cancelled');
  expect([await toPay(), (await requestIn(company, paid.id)).payment]).toEqual([[], null]);
});
