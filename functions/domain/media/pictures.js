import { describeMedia } from './reference.js';

const HEADER_BYTES = 4096;

// How the bytes of each type begin if the picture moves.
const MOVING_TYPES = {
  'image/gif': /^GIF8/,
  'image/webp': /^RIFF.{4}WEBPVP8X.*ANIM.{10}ANMF/s,
  'image/png': /^.PNG.*acTL/s,
};

export const mayMove = (mimeType) => mimeType in MOVING_TYPES;

/** The type of a picture that moves, and so must keep its bytes. Undefined for a still one. */
export function movingTypeOf(bytes) {
  const header = String.fromCharCode(...bytes.subarray(0, HEADER_BYTES));
  return Object.keys(MOVING_TYPES).find((type) => MOVING_TYPES[type].test(header));
}

/** A file is saved under its own name. Photos have none, so each gets a piece of its id. */
export function savedNameOf(url) {
  const { id, kind, name } = describeMedia(url);
  return kind === 'image' ? name.replace(/(\.\w+)?$/, ` ${id.slice(0, 6)}$1`) : name;
}
