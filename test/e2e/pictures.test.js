import { readFile } from 'node:fs/promises';
import { PNG } from 'pngjs';
import { writtenFile } from '../../dev/data/media.js';
import { button, COMPUTER } from '../../dev/drive/app.js';
import { history } from '../../dev/drive/chat.js';
import { chooseFiles } from '../../dev/drive/media.js';
import { fromRoot } from '../../scripts/paths.js';
import { expect, test } from '../support/browser.js';
import { addCrew } from '../support/chat.js';

// One pixel that is red, then blue.
const BLINKING = Buffer.from(
  '474946383961010001008000 00ff00000000ff 21f90400140000002c0000000001000100000202440100 21f90400140000002c00000000010001000002024c0100 3b'.replaceAll(
    ' ',
    '',
  ),
  'hex',
);

const sizeOf = (image) => image.evaluate((node) => [node.naturalWidth, node.naturalHeight]);

const bytesOf = (image) =>
  image.evaluate(async ({ src }) => [...new Uint8Array(await (await fetch(src)).arrayBuffer())]);

test('a long screenshot stays readable, a GIF moves, a HEIC shows, and each saves under its own name', async ({
  signedIn,
}) => {
  const { ann, ben, path } = await addCrew();
  const [a, b] = await Promise.all(
    [ann, ben].map((member) => signedIn(member, { path, viewport: COMPUTER })),
  );
  await button(a, 'Attach').click();
  await chooseFiles(a, 'Photo library', [
    writtenFile('image.png', PNG.sync.write(new PNG({ width: 1080, height: 9000 })), 'image/png'),
    writtenFile(
      'IMG_1.HEIC',
      await readFile(fromRoot('test/support/files/redOverBlue.heic')),
      'application/octet-stream',
    ),
    writtenFile('image.gif', BLINKING, 'image/gif'),
  ]);
  await button(a, 'Remove photo 3').waitFor();
  await button(a, 'Send').click();

  const photos = button(history(b), /^Photo \d of 3$/);
  await expect(photos).toHaveCount(3);
  expect(await bytesOf(photos.last().locator('img'))).toEqual([...BLINKING]);

  const full = b.getByAltText('The photo in full').last();
  async function savedName() {
    const [download] = await Promise.all([b.waitForEvent('download'), button(b, 'Save').click()]);
    return download.suggestedFilename();
  }
  await photos.first().click();
  await expect.poll(() => sizeOf(full)).toEqual([1024, 8533]);
  const first = await savedName();
  await button(b, 'Zoom in').click();
  expect((await full.boundingBox()).width).toBeCloseTo(1024, 0);

  await button(b, 'Next photo').click();
  await expect.poll(() => sizeOf(full)).toEqual([64, 128]);
  expect(first).toMatch(/^Photo \d{4}-\d\d-\d\d \w{6}\.jpg$/);
  expect(await savedName()).not.toBe(first);
});
