import { fitWithin } from '@muster/domain/media/fit';

// expo-image-manipulator resamples in JavaScript here, which takes seconds for a camera's photo.
export async function scalePhoto(uri, targets) {
  const upright = await createImageBitmap(await (await fetch(uri)).blob());

  async function encode({ longestSide, quality }) {
    const { width, height } = fitWithin(upright, longestSide);
    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext('2d');
    // JPEG would turn what is transparent black.
    Object.assign(context, { fillStyle: 'white', imageSmoothingQuality: 'high' });
    context.fillRect(0, 0, width, height);
    context.drawImage(upright, 0, 0, width, height);

    const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality });
    return { bytes: new Uint8Array(await blob.arrayBuffer()), width, height };
  }
  return Promise.all(targets.map(encode)).finally(() => upright.close());
}
