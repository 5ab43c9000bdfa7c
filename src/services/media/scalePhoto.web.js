import { fitWithin } from '@muster/domain/media/fit';
import { Refusal } from '@muster/domain/refusal';
import { t } from '@muster/domain/words';
import { reloadIfRedeployed } from '../device/redeploy';

const HEIC_BRAND = /^ftyp(hei|hev|mif1|msf1)/;

function refuseWithoutDecoder() {
  throw new Refusal(t('A HEIC photo needs a connection in this browser. Try again.'));
}

/** Only Safari reads what an iPhone saves. The decoder for the others is large, and loads on demand. */
async function decodeHeic(blob, failure) {
  if (!HEIC_BRAND.test(await blob.slice(4, 12).text())) throw failure;
  const { heicTo } = await import('heic-to').catch(reloadIfRedeployed).catch(refuseWithoutDecoder);
  return heicTo({ blob, type: 'bitmap' });
}

// expo-image-manipulator resamples in JavaScript here, which takes seconds for a camera's photo.
export async function scalePhoto(uri, targets) {
  const file = await (await fetch(uri)).blob();
  const upright = await createImageBitmap(file).catch((error) => decodeHeic(file, error));
  const size = { width: upright.width, height: upright.height };

  async function encode({ longestSide, quality }) {
    const { width, height } = fitWithin(size, longestSide);
    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext('2d');
    // JPEG would turn what is transparent black.
    Object.assign(context, { fillStyle: 'white', imageSmoothingQuality: 'high' });
    context.fillRect(0, 0, width, height);
    context.drawImage(upright, 0, 0, width, height);

    const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality });
    return { bytes: new Uint8Array(await blob.arrayBuffer()), width, height };
  }
  return { size, copies: await Promise.all(targets.map(encode)).finally(() => upright.close()) };
}
