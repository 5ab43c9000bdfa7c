import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { LIMITS } from '@muster/domain/limits';
import { CHUNK_BYTES } from '@muster/domain/media/reference';
import { writtenFile } from '../../dev/data/media.js';
import { button, COMPUTER, row, tab } from '../../dev/drive/app.js';
import { chooseFromMenu, composer, message, sendText } from '../../dev/drive/chat.js';
import { cameraPhoto, chooseFiles, recordClip } from '../../dev/drive/media.js';
import { countMediaFiles, untilCached } from '../../dev/drive/storage.js';
import { fetchMedia } from '../../functions/media/store.js';
import { expect, test } from '../support/browser.js';
import { addCrew, storedMessages } from '../support/chat.js';
import { checkScreen } from '../support/screens.js';

const mediaOf = ({ company, chat }, { id, mediaUrl }) =>
  fetchMedia(company.ref, mediaUrl, chat.ref.collection('messages').doc(id));

/** A picture's size, and whether its top right corner is red, as the camera photo's is when upright. */
const lookAt = (image) =>
  image.evaluate(async (node) => {
    await node.decode();
    const { naturalWidth: width, naturalHeight: height } = node;
    const context = new OffscreenCanvas(width, height).getContext('2d');
    context.drawImage(node, 0, 0);
    const [red, , blue] = context.getImageData(width - 5, 5, 1, 1).data;
    return { width, height, isUpright: red > blue };
  });

const bringFile = (page, how, name, size) =>
  composer(page).evaluate(
    (node, file) => {
      const data = new DataTransfer();
      data.items.add(new File([new Uint8Array(file.size)], file.name, { type: 'text/html' }));
      const options = { bubbles: true, clipboardData: data, dataTransfer: data };
      node.dispatchEvent(
        new (file.how === 'paste' ? ClipboardEvent : DragEvent)(file.how, options),
      );
    },
    { how, name, size },
  );

test('a held microphone sends a clip that another person plays and seeks, and a denial stops only recording', async ({
  signedIn,
}) => {
  const crew = await addCrew();
  const { ann, ben, chat, path } = crew;
  const [a, b] = await Promise.all([
    signedIn(ann, { path, permissions: ['microphone', 'camera'] }),
    signedIn(ben, { path, permissions: ['geolocation'] }),
  ]);
  await recordClip(a, { slideLeft: 120 });
  await expect(a.getByRole('timer')).toBeHidden();

  await button(b, 'Record a voice clip').click();
  await expect(b.getByRole('alert')).toContainText(/microphone is off.*Open settings/);
  await button(b, 'Take a photo').click();
  await expect(b.getByRole('dialog')).toContainText(/camera is off.*Open settings/);
  await button(b, 'Close').click();

  await recordClip(a, { seconds: 2 });
  const slider = b.getByRole('slider');
  await slider.click();
  await expect(slider).not.toHaveAttribute('aria-valuenow', '0');
  await button(b, 'Play').click();
  // It returns to the start only by playing to its end.
  await expect(slider).toHaveAttribute('aria-valuenow', '0');
  await expect(b.getByText('cannot be played')).toHaveCount(0, { timeout: 1 });

  await button(a, 'Take a photo').click();
  await a.waitForFunction(() => document.querySelector('video')?.readyState === 4);
  await button(a, 'Take the photo').click();
  await button(a, 'Send').click();
  await expect(button(b, 'Photo').locator('img')).toBeVisible();

  const messages = await storedMessages(chat);
  expect(messages.map(({ kind }) => kind)).toEqual(['voice', 'image']);
  const { bytes, mimeType } = await mediaOf(crew, messages[0]);
  const [channels, sampleRate] = [bytes.readUInt16LE(22), bytes.readUInt32LE(24)];
  expect([mimeType, channels, sampleRate]).toEqual(['audio/wav', 1, 16_000]);
  expect(bytes.subarray(44).some(Boolean), 'it holds sound').toBe(true);
});

test('screens: text and a turned photo sent offline survive a restart, arrive once and stand upright', async ({
  signedIn,
}) => {
  const crew = await addCrew();
  const { ann, ben, chat, path } = crew;
  const [a, b] = await Promise.all([
    signedIn(ann, { path, serviceWorkers: 'allow' }),
    signedIn(ben, { path, viewport: COMPUTER }),
  ]);
  await a.evaluate(() => navigator.serviceWorker.ready);
  await untilCached(a, 'members', 'conversations', 'chatStates');
  await a.context().setOffline(true);
  await sendText(a, 'Look at this');
  await button(a, 'Attach').click();
  await chooseFiles(a, 'Photo library', [await cameraPhoto(a, 2400, 1200)]);
  await button(a, 'Remove photo 1').waitFor();
  await composer(a).fill('Dock 2');
  await button(a, 'Send').click();
  await expect(message(a, 'Dock 2')).toContainText('Sending');
  await a.reload();
  await expect(message(a, 'Dock 2').locator('img')).toBeVisible();
  await a.context().setOffline(false);

  const thumbnail = message(b, 'Dock 2').locator('img');
  expect(await lookAt(thumbnail)).toEqual({ width: 260, height: 520, isUpright: true });
  await button(b, 'Photo').click();
  const full = b.getByAltText('The photo in full').last();
  await expect.poll(() => lookAt(full)).toEqual({ width: 1024, height: 2048, isUpright: true });
  await checkScreen(b, 'photo-viewer');
  await button(b, 'Zoom in').click();
  expect((await full.boundingBox()).height).toBeGreaterThan(COMPUTER.height);
  await button(b, 'Close').click();

  const messages = await storedMessages(chat);
  expect(messages.map(({ kind }) => kind)).toEqual(['text', 'image']);
  expect((await mediaOf(crew, messages[1])).bytes.includes('Exif\0\0')).toBe(false);

  expect(await countMediaFiles(b)).toBe(2);
  await tab(b, 'Me$').click();
  await row(b, 'Sign out').click();
  await button(b.getByRole('dialog'), 'Sign out').click();
  await expect.poll(() => countMediaFiles(b)).toBe(0);
});

test('screens: a file arrives byte for byte after a broken upload, is forwarded as a copy, and is gone when recalled', async ({
  signedIn,
}) => {
  const { company, ann, ben, dan, path } = await addCrew();
  const [a, b] = await Promise.all(
    [ann, ben].map((member) => signedIn(member, { path, viewport: COMPUTER })),
  );
  await bringFile(a, 'drop', 'huge.zip', LIMITS.fileBytes + 1);
  await expect(a.getByRole('alert')).toContainText('20 MB, and huge.zip is 20.1 MB');
  await bringFile(a, 'paste', 'page.html', 10);
  // A page could run a script as the app, so Open only saves it.
  await Promise.all([a.waitForEvent('download'), button(a, 'Open page.html').click()]);
  await button(a, 'Remove page.html').click();

  const sentChunks = [];
  await a.route('**/documents:commit*', async (route) => {
    const [, index] = /\/chunks\/(\d+)"/.exec(route.request().postData()) ?? [];
    if (!index || sentChunks.push(index) !== 2) return route.continue();
    await route.fetch();
    await route.abort();
  });
  const file = writtenFile('Stock & 库存 #1.bin', randomBytes(2 * CHUNK_BYTES + 7));
  await button(a, 'Attach').click();
  await chooseFiles(a, 'File', [file]);
  await button(a, 'Send').click();

  const [download] = await Promise.all([
    b.waitForEvent('download'),
    button(b, `Save ${file.name}`).click(),
  ]);
  expect(file.bytes.equals(await readFile(await download.path()))).toBe(true);
  expect(sentChunks).toEqual(['0', '1', '2']);

  await chooseFromMenu(b.getByRole('article'), 'Forward');
  await b.getByRole('checkbox', { name: dan.name }).click();
  await checkScreen(b, 'forward');
  await button(b, 'Send (1)').click();
  await expect(row(b, dan.name)).toContainText(`You: ${file.name}`);

  await chooseFromMenu(a.getByRole('article'), 'Recall', 'Recall for everyone');
  const uploaders = async () =>
    (await company.ref.collection('media').get()).docs.map((doc) => doc.get('uploaderId'));
  await expect.poll(uploaders).toEqual([ben.id]);
  expect(await company.ref.collection('media').listDocuments()).toHaveLength(1);
  await expect.poll(() => Promise.all([a, b].map(countMediaFiles))).toEqual([0, 1]);
});
