import { randomUUID } from 'node:crypto';
import { chunkAt, chunkIndexesOf, mediaUrlOf } from '@muster/domain/media/reference';
import { waveformOf } from '@muster/domain/media/waveform';
import toWav from 'audiobuffer-to-wav';
import { PNG } from 'pngjs';
import { serverTime } from '../../functions/platform/database.js';
import { storeAll } from './company.js';

const SAMPLE_RATE = 16_000;

/**
 * Stores `content`, from one of the functions below, as `uploader`'s media for the document at
 * `parent`, such as `reports/<id>`. Resolves to the URL that the parent must name.
 */
export async function addMedia(company, { id = randomUUID(), uploader, parent, content }) {
  const { bytes, thumbnail = null, ...facts } = content;
  const size = bytes.length;
  const url = mediaUrlOf(id, { ...facts, size });
  const ref = company.ref.collection('media').doc(id);

  await storeAll([
    [ref, { uploaderId: uploader.id, parent, url, thumbnail, createdAt: serverTime() }],
  ]);
  // Together they can be more than one commit takes.
  for (const index of chunkIndexesOf({ size }))
    await ref
      .collection('chunks')
      .doc(String(index))
      .set({ bytes: chunkAt(bytes, index) });
  return url;
}

function shelvesAt(x, y, variant) {
  const [column, shelf] = [Math.floor(x / 80), Math.floor(y / 120)];
  const [across, down] = [x % 80, y % 120];
  const box = (column * 7 + shelf * 13 + variant * 3) % 5;
  if (x % 240 < 8) return [38, 84, 150];
  if (down > 108) return [226, 118, 40];
  if (box === 0 || across < 13 || across > 75 || down < 18 + box * 9)
    return [214 - y / 9, 221 - y / 9, 228 - y / 9];
  if (across > 52 && across < 70 && down > 84 && down < 98) return [248, 248, 244];
  return across > 39 && across < 48 ? [226, 198, 150] : [186 + box * 5, 142 + box * 5, 92];
}

function receiptAt(x, y, variant) {
  if (x < 140 || x > 340 || y < 20 || y > 340) return [122 + y / 12, 92 + y / 14, 66];
  const wordsEnd = 200 + ((Math.floor(y / 22) * 37 + variant * 11) % 70);
  const isInk =
    y > 44 && y < 320 && y % 22 < 6 && ((x > 158 && x < wordsEnd) || (x > 292 && x < 322));
  return isInk ? [96, 100, 108] : [250, 249, 244];
}

/** A drawn picture of 'shelves' or a 'receipt'. Each `variant` differs a little. */
export function drawnPhoto(scene = 'shelves', variant = 0) {
  const size = { width: 480, height: 360 };
  const colorAt = { shelves: shelvesAt, receipt: receiptAt }[scene];
  const png = new PNG(size);
  for (let y = 0; y < size.height; y += 1) {
    for (let x = 0; x < size.width; x += 1)
      png.data.set([...colorAt(x, y, variant), 255], (y * size.width + x) * 4);
  }
  const bytes = PNG.sync.write(png);
  return {
    kind: 'image',
    mimeType: 'image/png',
    name: 'Photo.png',
    ...size,
    bytes,
    thumbnail: bytes,
  };
}

/** A hum that rises and falls as speech does. */
export function hummedVoice(durationS = 3) {
  const swellAt = (time) => Math.abs(Math.sin(time * 2.3) * Math.sin(time * 0.9 + 1));
  const samples = Float32Array.from({ length: durationS * SAMPLE_RATE }, (_, index) => {
    const time = index / SAMPLE_RATE;
    return 0.3 * swellAt(time) * Math.sin(2 * Math.PI * (180 * time + 6 * Math.sin(time * 3)));
  });
  const levels = Array.from({ length: durationS * 10 }, (_, tenth) =>
    Math.round(9 * swellAt(tenth / 10)),
  );
  const wav = toWav({
    numberOfChannels: 1,
    sampleRate: SAMPLE_RATE,
    getChannelData: () => samples,
  });
  return {
    kind: 'voice',
    mimeType: 'audio/wav',
    durationS,
    waveform: waveformOf(levels),
    bytes: Buffer.from(wav),
  };
}

export const writtenFile = (name, content, mimeType = 'text/plain') => ({
  kind: 'file',
  mimeType,
  name,
  bytes: Buffer.from(content),
});
