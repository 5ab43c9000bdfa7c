import { mentionsOf } from '@muster/domain/chat/mentions';
import { row } from '../../dev/drive/app.js';
import { database, fetchRow } from '../../functions/platform/database.js';
import { expect, test } from '../support/browser.js';
import { loadFixture, migrate } from './support/fixture.js';

test('released messages and records are found by the one search, and a mention still counts', async ({
  signedIn,
}) => {
  const fixture = await loadFixture();
  await migrate(fixture);
  const page = await signedIn(fixture.max, { path: '/search' });

  for (const [query, hit] of [
    ['4512', 'INV004512'],
    ['brien', 'Pat O’Brien'],
    ['8213', /Eve Tester.*Daily/],
    ['ai', 'Count aisle 7'],
  ]) {
    await page.getByRole('searchbox').fill(query);
    await expect(row(page, hit).first()).toBeVisible();
  }

  const [mention] = fixture.documents.find(([, { mentionIds }]) => mentionIds?.length > 0);
  expect(mentionsOf(await fetchRow(database().doc(mention)))).toEqual([
    { id: fixture.max.id, name: 'Max Tester' },
  ]);
});
