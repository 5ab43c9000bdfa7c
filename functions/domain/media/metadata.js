// Takes what a camera notes, such as where it stood, out of a picture without encoding it afresh.
// Only the parts that are known to be needed are kept.

const [START_OF_SCAN, END_OF_IMAGE, COMMENT] = [0xda, 0xd9, 0xfe];
const ORIENTATION_TAG = 0x0112;

// Of a JPEG's notes, those on colour. Of a PNG's chunks, those that draw it.
const JPEG_NOTES_KEPT = /^(JFIF|ICC_PROFILE|Adobe)/;
const PNG_CHUNKS_KEPT = /IHDR|PLTE|IDAT|IEND|tRNS|gAMA|cHRM|sRGB|iCCP|cICP|sBIT/;

// An EXIF block with one tag, as the bytes before and after its value.
const BEFORE_ORIENTATION = '\xff\xe1\0\x22Exif\0\0MM\0*\0\0\0\x08\0\x01\x01\x12\0\x03\0\0\0\x01\0';
const AFTER_ORIENTATION = '\0'.repeat(6);

const textAt = (bytes, start, length) =>
  String.fromCharCode(...bytes.subarray(start, start + length));
const viewOf = (bytes) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

/** Without this one tag, a photo that was taken upright would lie on its side. */
function onlyOrientationOf(exif) {
  const tiff = exif.subarray(10);
  const [view, isLittle] = [viewOf(tiff), textAt(tiff, 0, 2) === 'II'];
  const table = view.getUint32(4, isLittle);
  const place = Array.from(
    { length: view.getUint16(table, isLittle) },
    (_, index) => table + 2 + index * 12,
  ).find((entry) => view.getUint16(entry, isLittle) === ORIENTATION_TAG);
  const value = String.fromCharCode(place ? view.getUint16(place + 8, isLittle) : 1);
  return Uint8Array.from(BEFORE_ORIENTATION + value + AFTER_ORIENTATION, (sign) =>
    sign.charCodeAt(0),
  );
}

/** Within a scan, 0xff is followed by zero or a restart mark. Anything else begins the next segment. */
function endOfScan(bytes, start) {
  let place = bytes.indexOf(0xff, start);
  while (place >= 0 && (bytes[place + 1] === 0 || (bytes[place + 1] & 0xf8) === 0xd0))
    place = bytes.indexOf(0xff, place + 2);
  if (place < 0) throw new RangeError('The picture has no end.');
  return place;
}

/** It stops at the picture's end, since phones put a second picture or a film behind it. */
function jpegParts(bytes) {
  const view = viewOf(bytes);
  const parts = [bytes.subarray(0, 2)];
  let start = 2;
  while (bytes[start + 1] !== END_OF_IMAGE) {
    if (bytes[start] !== 0xff || bytes[start + 1] === 0xff)
      throw new RangeError('No segment here.');
    const [type, name] = [bytes[start + 1], textAt(bytes, start + 4, 12)];
    const headerEnd = start + 2 + view.getUint16(start + 2);
    const segment = bytes.subarray(
      start,
      type === START_OF_SCAN ? endOfScan(bytes, headerEnd) : headerEnd,
    );

    const isNote = (type & 0xf0) === 0xe0 || type === COMMENT;
    if (!isNote || (type !== COMMENT && JPEG_NOTES_KEPT.test(name))) parts.push(segment);
    else if (name.startsWith('Exif\0')) parts.push(onlyOrientationOf(segment));
    start += segment.length;
  }
  return [...parts, bytes.subarray(start, start + 2)];
}

function pngParts(bytes) {
  const view = viewOf(bytes);
  const parts = [bytes.subarray(0, 8)];
  for (let start = 8; textAt(parts.at(-1), 4, 4) !== 'IEND';) {
    const chunk = bytes.subarray(start, start + 12 + view.getUint32(start));
    if (PNG_CHUNKS_KEPT.test(textAt(chunk, 4, 4))) parts.push(chunk);
    start += chunk.length;
  }
  return parts;
}

const TYPES = [
  { mimeType: 'image/jpeg', signature: '\xff\xd8\xff', partsOf: jpegParts },
  { mimeType: 'image/png', signature: '\x89PNG', partsOf: pngParts },
];

function joined(parts) {
  const whole = new Uint8Array(parts.reduce((sum, { length }) => sum + length, 0));
  let start = 0;
  for (const part of parts) {
    whole.set(part, start);
    start += part.length;
  }
  return whole;
}

/** `{ bytes, mimeType }` of a JPEG or PNG without its notes. Null for another type, or one laid out oddly. */
export function withoutMetadata(bytes) {
  const type = TYPES.find(({ signature }) => textAt(bytes, 0, signature.length) === signature);
  try {
    return type ? { mimeType: type.mimeType, bytes: joined(type.partsOf(bytes)) } : null;
  } catch (error) {
    if (error instanceof RangeError) return null;
    throw error;
  }
}
