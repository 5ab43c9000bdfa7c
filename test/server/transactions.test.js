import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@muster/domain/time';
import { expect, test } from '@playwright/test';
import {
  companyRef,
  fetchRow,
  fetchRows,
  inTransaction,
} from '../../functions/platform/database.js';

test('a transaction whose query waits too long for a lock is tried again', async () => {
  const usage = companyRef(randomUUID()).collection('usage');
  const [wanted, held, other] = ['a', 'b', 'c'].map((id) => usage.doc(id));
  await Promise.all([wanted, held, other].map((ref) => ref.set({ count: 0 })));
  const after = (delay, work) => sleep(delay).then(() => inTransaction(work));

  const hold = (transaction) => fetchRow(held, transaction).then(() => sleep(5 * SECOND));
  // Each writer keeps `wanted` locked while it waits for `held`.
  const write = async (transaction) =>
    [wanted, held].forEach((ref) => transaction.update(ref, { count: 1 }));
  const query = (transaction) =>
    fetchRow(other, transaction).then(() => fetchRows(usage, transaction));

  const [rows] = await Promise.all([
    after(400, query),
    after(0, hold),
    ...[200, 900, 1600, 2300].map((delay) => after(delay, write)),
  ]);
  expect(rows.map(({ id }) => id)).toEqual(['a', 'b', 'c']);
});
