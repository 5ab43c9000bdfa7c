import { expect, test } from '@playwright/test';
import { unsignedStaff } from '../../dev/data/company.js';
import { daysFrom } from '../../dev/data/rota.js';
import { countFetches } from '../../dev/drive/serverWork.js';
import { fetchCount } from '../../functions/platform/database.js';
import { publish } from '../../functions/rota/publish.js';
import { addDepot, draft, lettersOf } from '../support/depot.js';

test('publishing fetches nothing for each person, and people with the same week share one notice', async () => {
  const { company, ada, monday } = await addDepot(unsignedStaff(30, () => ({ email: '' })));
  const rowIds = Object.values(company.people).map(({ id }) => id);
  await draft(ada, Object.fromEntries(rowIds.map((id) => [id, daysFrom(monday, 'EE')])));

  const call = { input: { rowIds, weekStart: monday }, caller: ada, company: company.ref };
  expect(await countFetches(() => publish.run(call))).toBeLessThan(15);
  expect(await lettersOf(company, company.people.staff29, monday)).toBe('EE-----');
  expect(await fetchCount(company.ref.collection('broadcasts'))).toBe(1);
});
