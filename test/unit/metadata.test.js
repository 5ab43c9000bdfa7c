import { withoutMetadata } from '@muster/domain/media/metadata';
import { PNG } from 'pngjs';

const bytesOf = (...parts) => Buffer.concat(parts.map((part) => Buffer.from(part, 'latin1')));
const segment = (type, text) => bytesOf([0xff, type, 0, text.length + 2], text);

const SCAN = bytesOf(segment(0xda, 'scan'), 'pix\xff\0e\xff\xd0ls');
const [START, END] = ['\xff\xd8', '\xff\xd9'];

test('a JPEG keeps its scans, colours and orientation, and loses every other note and what trails it', () => {
  const exif = 'Exif\0\0II*\0\x08\0\0\0\x01\0\x12\x01\x03\0\x01\0\0\0\x06\0\0\0secret';
  const colours = segment(0xe2, 'ICC_PROFILE\0');
  const notes = [
    segment(0xe1, 'http://ns.adobe.com secret'),
    segment(0xed, 'secret'),
    segment(0xfe, 'Adobe secret'),
  ];
  const { bytes } = withoutMetadata(
    bytesOf(START, segment(0xe1, exif), colours, SCAN, ...notes, SCAN, END, 'secret film'),
  );

  const turned = segment(
    0xe1,
    'Exif\0\0MM\0*\0\0\0\x08\0\x01\x01\x12\0\x03\0\0\0\x01\0\x06\0\0\0\0\0\0',
  );
  expect(Buffer.from(bytes)).toEqual(bytesOf(START, turned, colours, SCAN, SCAN, END));
});

test('a PNG loses its EXIF and text chunks', () => {
  const plain = PNG.sync.write(new PNG({ width: 2, height: 2 }));
  const noted = bytesOf(
    plain.subarray(0, 33),
    '\0\0\0\x06eXIfsecretCRC!\0\0\0\x06iTXtsecretCRC!',
    plain.subarray(33),
  );
  expect(Buffer.from(withoutMetadata(noted).bytes)).toEqual(plain);
});

test.each([
  ['another type', bytesOf('RIFF....WEBP')],
  ['a JPEG that is cut short', bytesOf(START, SCAN)],
  ['a PNG that is cut short', bytesOf('\x89PNG\r\n\x1a\n\0\0\0\x0dIHDR')],
])('%s is left to be encoded afresh', (name, bytes) => {
  expect(withoutMetadata(bytes)).toBeNull();
});
