// A strip is at most this many times `longestSide`: for a photo 16,384 px, all that a browser draws.
const STRIP_LENGTHS = 8;

/**
 * A picture's size once its longer side is no more than `longestSide`. A strip, such as a long
 * screenshot, would be unreadable by then, and so keeps half of that as its shorter side.
 */
export function fitWithin({ width, height }, longestSide) {
  const toFit = longestSide / Math.max(width, height);
  const toRead = longestSide / 2 / Math.min(width, height);
  const scale = Math.min(Math.max(toFit, toRead), toFit * STRIP_LENGTHS, 1);
  const scaled = (side) => Math.max(Math.round(side * scale), 1);
  return { width: scaled(width), height: scaled(height) };
}
