import { randomUUID } from 'node:crypto';
import { mediaUrlOf } from '@muster/domain/media/reference';
import { findLocally, keepLocally, shelveSentMedia } from '../../src/services/media/local';
import { memberShelf, wipeMemberShelves } from '../../src/services/storage/shelf';
import { disk } from './support/fileSystem';

// The disk in memory asks only for the length of what it stores.
async function keep(shelf, length, id = randomUUID()) {
  const url = mediaUrlOf(id, { kind: 'file', name: id, mimeType: 'text/plain', size: length });
  const part = { memberId: 'ann', url };
  await keepLocally(part, shelf, { length });
  await jest.advanceTimersByTimeAsync(0);
  return part;
}

test('downloads stay out of the folder that is backed up, and all files leave with the member', async () => {
  expect(await findLocally(await keep('cache', 1))).toMatch(/^file:\/\/\/cache\//);
  expect(await findLocally(await keep('media', 1))).toMatch(/^file:\/\/\/document\//);

  await wipeMemberShelves();
  await jest.advanceTimersByTimeAsync(0);
  expect([...disk.keys()]).toEqual([]);
});

test('what was sent leaves the folder that is backed up, and what a draft names stays safe there', async () => {
  const draftedId = randomUUID();
  await memberShelf('ann', 'drafts').write('attachments', [draftedId]);
  const [drafted, sent] = [await keep('media', 1, draftedId), await keep('media', 1)];
  await shelveSentMedia('ann');
  expect(await findLocally(drafted)).toMatch(/^file:\/\/\/document\//);
  expect(await findLocally(sent)).toMatch(/^file:\/\/\/cache\//);
});

test('past the budget files are dropped, but never one that a draft names', async () => {
  const draftedId = randomUUID();
  await memberShelf('ann', 'drafts').write('attachments', [draftedId]);
  const drafted = await keep('media', 400e6, draftedId);
  const downloads = [await keep('cache', 200e6), await keep('cache', 200e6)];

  expect(await findLocally(drafted)).not.toBeNull();
  expect((await Promise.all(downloads.map(findLocally))).filter(Boolean)).toHaveLength(1);
});
