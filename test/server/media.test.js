import { randomBytes } from 'node:crypto';
import { CHUNK_BYTES } from '@muster/domain/media/reference';
import { DAY } from '@muster/domain/time';
import { expect, test } from '@playwright/test';
import { addCompany } from '../../dev/data/company.js';
import { addMedia, writtenFile } from '../../dev/data/media.js';
import { followEditOrRecall } from '../../functions/chat/followChanges.js';
import { dropMediaUnlessUsed, fetchMedia } from '../../functions/media/store.js';
import { fetchRows } from '../../functions/platform/database.js';
import { addCrew } from '../support/chat.js';
import { runJobsOf } from '../support/jobs.js';

test('a message that names someone else’s media can neither read it nor, by recall, delete it', async () => {
  const media = writtenFile('plan.bin', randomBytes(CHUNK_BYTES + 1));
  const { company, chat } = await addCrew(({ ann, ben }) => [
    { from: ann, media },
    { from: ben, body: 'Mine' },
  ]);
  const [{ id, mediaUrl }, other] = chat.messages;
  const readAs = (messageId) =>
    fetchMedia(company.ref, mediaUrl, chat.ref.collection('messages').doc(messageId));

  await expect(readAs(other.id)).rejects.toThrow('no longer available');
  const params = { companyId: company.id, conversationId: chat.id, messageId: other.id };
  await followEditOrRecall(params, { ...other, mediaUrl }, { ...other, recalled: true });
  expect((await readAs(id)).bytes.equals(media.bytes)).toBe(true);
});

test('media that nothing names is deleted after a month, as is a profile photo replaced later', async () => {
  const company = await addCompany({ ann: {} });
  const { ann } = company.people;
  const profile = company.ref.collection('members').doc(ann.id);
  const add = () =>
    addMedia(company, {
      uploader: ann,
      parent: `members/${ann.id}`,
      content: writtenFile('a', 'a'),
    });
  const [avatarUrl] = await Promise.all([add(), add()]);
  await profile.update({ avatarUrl });

  async function storedAfter(days) {
    await runJobsOf(company, Date.now() + days * DAY);
    return (await fetchRows(company.ref.collection('media'))).map(({ url }) => url);
  }
  expect(await storedAfter(29)).toHaveLength(2);
  await expect.poll(() => storedAfter(31)).toEqual([avatarUrl]);
  await profile.update({ avatarUrl: null });
  await expect.poll(() => storedAfter(62)).toEqual([]);
});

test('media that its parent names at any depth is kept', async () => {
  const company = await addCompany({ ann: {} });
  const parent = 'forms/first';
  const url = await addMedia(company, {
    uploader: company.people.ann,
    parent,
    content: writtenFile('a', 'a'),
  });
  await company.ref
    .collection('forms')
    .doc('first')
    .set({ fields: { steps: [{ photos: [url] }] } });
  await dropMediaUnlessUsed(company.ref, url);
  expect(await fetchRows(company.ref.collection('media'))).toMatchObject([{ url }]);
});
