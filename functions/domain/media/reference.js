import { LIMITS } from '../limits.js';
import { t } from '../words.js';

export const CHUNK_BYTES = 512 * 1024;

export const VOICE_SECONDS = 60;

export const MEDIA_URL = /^media:([0-9a-f-]{36})\?(\S{1,3000})$/;

/**
 * A media URL names an item and describes it, so that it can be laid out without a read.
 * `facts` are `kind` ('image', 'voice' or 'file'), `mimeType` and `size`, and by kind `width`, `height`
 * and `isMoving`, `durationS` and `waveform`, or `name`.
 */
export const mediaUrlOf = (id, facts) => `media:${id}?${new URLSearchParams(facts)}`;

/** The `id` and facts in a media URL. Another person wrote it, so each is kept within bounds. */
export function describeMedia(url) {
  const [, id = 'missing', query = ''] = MEDIA_URL.exec(url) ?? [];
  const facts = new URLSearchParams(query);
  const number = (name, most) => Math.min(Math.max(Number(facts.get(name)) || 1, 1), most);

  return {
    id,
    kind: facts.get('kind'),
    mimeType: facts.get('mimeType') ?? 'application/octet-stream',
    name: facts.get('name') ?? t('File'),
    size: number('size', LIMITS.fileBytes),
    width: number('width', 16_384),
    height: number('height', 16_384),
    isMoving: facts.get('isMoving') === 'true',
    durationS: number('durationS', VOICE_SECONDS),
    waveform: facts.get('waveform')?.match(/^\d{1,64}$/)?.[0] ?? '0',
  };
}

export const chunkIndexesOf = ({ size }) =>
  Array.from({ length: Math.ceil(size / CHUNK_BYTES) }, (_, index) => index);

export const chunkAt = (bytes, index) =>
  bytes.subarray(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES);
