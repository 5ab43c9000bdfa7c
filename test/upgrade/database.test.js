import { FORMAT } from '@muster/domain/format';
import { decodeTimes } from '@muster/domain/storedTimes';
import { expect, test } from '@playwright/test';
import { callerFor, deliveriesTo, ports } from '../../dev/drive/backend.js';
import { untilTriggersIdle } from '../../dev/drive/triggers.js';
import { functionUrl } from '../../dev/stack/settings.js';
import { database, fetchIds, fetchRow, fetchRows } from '../../functions/platform/database.js';
import { runMigrations } from '../../functions/platform/migrate.js';
import { loadFixture, migrate, migrationsFor } from './support/fixture.js';

// Worked out from a document's other fields or set by any write, and so free to change.
const DERIVED = ['terms', 'days', 'updatedAt'];

// By collection: where what format 1 stored now stands.
const MOVED = {
  conversations: ({ creatorId, ...chat }) => ({ ...chat, ownerIds: [creatorId].filter(Boolean) }),
  requests: ({ imageUrls, fields, ...request }) => ({
    ...request,
    mediaUrls: imageUrls,
    fields:
      request.kind === 'expense' ? { lines: [{ ...fields, amount: request.amount }] } : fields,
  }),
};

const readBack = ({ documents }) =>
  Promise.all(documents.map(([path]) => fetchRow(database().doc(path))));

test('the migrations lose nothing, notify nobody, and change nothing when they run again', async () => {
  const fixture = await loadFixture();
  const { company, documents } = fixture;
  const broadcasts = await fetchIds(company.ref.collection('broadcasts'));
  await migrate(fixture);
  await untilTriggersIdle();

  const migrated = await readBack(fixture);
  documents.forEach(([path, fields], index) => {
    const kept = Object.entries(decodeTimes(fields)).filter(([name]) => !DERIVED.includes(name));
    const move = MOVED[path.split('/').at(-2)] ?? ((row) => row);
    expect.soft(migrated[index], path).toMatchObject(move(Object.fromEntries(kept)));
  });
  expect(await fetchIds(company.ref.collection('broadcasts'))).toEqual(broadcasts);
  for (const { id } of Object.values(company.people)) expect(await deliveriesTo(id)).toEqual([]);

  await runMigrations(
    migrationsFor(fixture).map((each) => ({ ...each, name: `${each.name}-again` })),
  );
  const unmarked = ({ migratedBy, updatedAt, ...row }) => row;
  expect((await readBack(fixture)).map(unmarked)).toEqual(migrated.map(unmarked));
});

test('a migration that is cut off goes on where it stopped, and sets off no trigger', async () => {
  const fixture = await loadFixture();
  const { token, company, eve, max } = fixture;
  const requests = company.ref.collection('requests');
  const ids = await fetchIds(requests);
  const counting = (collection, field, cutAt) => ({
    name: `count-${collection}-${token}`,
    collection,
    change(row, { ref }) {
      if (row.id === cutAt && ref.path.includes(token)) throw new Error('Cut off');
      return ref.path.includes(token) ? { [field]: (row[field] ?? 0) + 1 } : null;
    },
  });
  const counts = async () => (await fetchRows(requests)).map(({ count = 0 }) => count);

  await expect(
    runMigrations([counting('requests', 'count', ids[3])], { pageSize: 2 }),
  ).rejects.toThrow('Cut off');
  expect(new Set(await counts())).toEqual(new Set([0, 1]));
  await runMigrations([counting('requests', 'count')], { pageSize: 2 });
  expect(await counts()).toEqual(ids.map(() => 1));

  // By any other hand, a new revision of a report is announced.
  const ofReports = migrationsFor(fixture).filter(({ collection }) => collection === 'reports');
  await runMigrations([...ofReports, counting('reports', 'revision')]);
  await untilTriggersIdle();
  expect(await deliveriesTo(max.id)).toEqual([]);
  await company.ref.collection('reports').doc(`${eve.id}_daily_2026-06-01`).update({ revision: 3 });
  await expect.poll(() => deliveriesTo(max.id)).toHaveLength(1);
});

test('each request that was pending can still be decided', async () => {
  const fixture = await loadFixture();
  await migrate(fixture);
  const pending = fixture.company.ref.collection('requests').where('status', '==', 'pending');
  const ids = await fetchIds(pending);
  const call = await callerFor(fixture.max);
  for (const requestId of ids) await call('requests.move', { requestId, status: 'approved' });
  expect([ids.length, await fetchIds(pending)]).toEqual([3, []]);
});

test('a call in another format is told which side to update', async ({ request }) => {
  const answerTo = async (format) =>
    (await request.post(functionUrl(ports, 'requestCode'), { data: { data: { format } } })).text();
  expect(await answerTo(undefined)).toContain('Update Muster');
  expect(await answerTo(FORMAT + 1)).toContain('server has yet to be updated');
});
