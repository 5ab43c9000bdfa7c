import { expect, test } from '@playwright/test';
import { staffSheetOf } from '../../dev/data/admin.js';
import { callerFor } from '../../dev/drive/backend.js';
import { fetchRows } from '../../functions/platform/database.js';
import { loadFixture, migrate } from './support/fixture.js';

test('a released company keeps its corrected hours, gets true routes, and takes staff numbers', async () => {
  const fixture = await loadFixture();
  const { company, ada, eve } = fixture;
  const routes = company.ref.collection('routes');
  const [{ id, distanceM }] = await fetchRows(routes.where('memberId', '==', eve.id));
  await routes.doc(id).update({ distanceM: 0 });
  await migrate(fixture);

  const call = await callerFor(ada);
  expect(
    await call('attendance.timesheet', { month: '2026-06-01', memberIds: [eve.id] }),
  ).toMatchObject([{ worked: 515 + 490 + 510, late: 1, leave: 1, trip: 2, flagged: 0 }]);
  expect((await routes.doc(id).get()).get('distanceM')).toBeCloseTo(distanceM);
  expect(
    await call('admin.importStaff', staffSheetOf(['ID,Name,Email', `7,${eve.name},${eve.email}`])),
  ).toMatchObject({ added: 0, updated: 1 });
});
