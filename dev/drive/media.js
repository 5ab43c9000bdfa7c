import { button } from './app.js';

/** Presses a row of the attachment sheet, and picks `contents` from dev/data/media.js. */
export async function chooseFiles(page, source, contents) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, source).click(),
  ]);
  await chooser.setFiles(
    contents.map(({ name, mimeType, bytes }) => ({ name, mimeType, buffer: bytes })),
  );
}

/** Holds the microphone for at least `seconds`. The page needs `permissions: ['microphone']`. */
export async function recordClip(page, { seconds = 1, slideLeft = 0 } = {}) {
  const microphone = button(page, 'Record a voice clip');
  await microphone.hover();
  const { x, y } = await microphone.boundingBox();
  await page.mouse.down();
  await page
    .getByRole('timer')
    .filter({ hasNotText: new RegExp(`0:0[0-${seconds - 1}]`) })
    .waitFor();
  if (slideLeft) await page.mouse.move(x - slideLeft, y);
  await page.mouse.up();
}

// An EXIF block whose one tag says: turn this a quarter clockwise.
const TURNED = Buffer.from(
  'ffe10022457869660000' + '4d4d002a00000008' + '0001' + '011200030000000100060000' + '00000000',
  'hex',
);

/** A grainy JPEG as a camera held upright stores it: on its side, with the red top half at the left. */
export async function cameraPhoto(page, width, height) {
  const address = await page.evaluate(
    (size) => {
      const canvas = Object.assign(document.createElement('canvas'), size);
      const context = canvas.getContext('2d');
      for (let x = 0; x < size.width; x += 8) {
        for (let y = 0; y < size.height; y += 8) {
          context.fillStyle = `hsl(${x < size.width / 2 ? 0 : 240} 80% ${40 + Math.random() * 15}%)`;
          context.fillRect(x, y, 8, 8);
        }
      }
      return canvas.toDataURL('image/jpeg', 0.92);
    },
    { width, height },
  );
  const plain = Buffer.from(address.split(',')[1], 'base64');
  const bytes = Buffer.concat([plain.subarray(0, 2), TURNED, plain.subarray(2)]);
  return { name: 'IMG_0001.jpg', mimeType: 'image/jpeg', bytes };
}
