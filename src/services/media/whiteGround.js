// expo-image-manipulator can draw no background on a phone, so it is done to the pixels.
import UPNG from 'upng-js';

const OPAQUE = 255;

/** A PNG's bytes as they look on white, or null if it has nothing transparent. */
export function onWhiteGround(png) {
  const image = UPNG.decode(png);
  const pixels = new Uint8ClampedArray(UPNG.toRGBA8(image)[0]);

  let isChanged = false;
  for (let alphaAt = 3; alphaAt < pixels.length; alphaAt += 4) {
    const alpha = pixels[alphaAt];
    if (alpha === OPAQUE) continue;
    for (let at = alphaAt - 3; at < alphaAt; at += 1) {
      pixels[at] = (pixels[at] * alpha) / OPAQUE + OPAQUE - alpha;
    }
    pixels[alphaAt] = OPAQUE;
    isChanged = true;
  }
  if (!isChanged) return null;
  return new Uint8Array(UPNG.encode([pixels.buffer], image.width, image.height, 0, null, true));
}
