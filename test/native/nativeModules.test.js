import NetInfo from '@react-native-community/netinfo';
import { ImageManipulator } from 'expo-image-manipulator';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { PNG } from 'pngjs';
import { Platform } from 'react-native';
import { watchNetwork } from '../../src/services/device/network';
import { saveFile } from '../../src/services/device/saveFile';
import { openFile } from '../../src/services/media/openFile';
import { scalePhoto } from '../../src/services/media/scalePhoto';
import { disk } from './support/fileSystem';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

// What java.net.URI takes in a path.
const STRICT_URI = /^file:\/\/[\w/.~!*'()%-]+$/;

const pdf = (name) => ({ name, mimeType: 'application/pdf', bytes: new Uint8Array(3) });

beforeEach(() => jest.clearAllMocks());

test.each([
  ['invoice[1].pdf', 'invoice[1].pdf'],
  ['50% off {draft} #2^`.pdf', '50% off {draft} #2^`.pdf'],
  ['../up:\n.pdf', '_._up__.pdf'],
  [`${'报'.repeat(140)}.pdf`, `${'报'.repeat(83)}.pdf`],
])('%j is shared under a name and a URI that both systems take', async (name, onDisk) => {
  await saveFile(pdf(name));
  const [uri] = shareAsync.mock.lastCall;
  expect(uri).toMatch(STRICT_URI);
  expect(decodeURIComponent(uri.split('/').at(-1))).toBe(onDisk);
  expect(disk.get(uri)).toHaveLength(3);
});

test('Android opens a file in a viewer, and offers the share sheet when it has none', async () => {
  await openFile(pdf('plan.pdf'));
  startActivityAsync.mockRejectedValueOnce(new Error('No activity found'));
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  await openFile(pdf('plan.pdf'));
  warn.mockRestore();

  const counts = [startActivityAsync, shareAsync].map(({ mock }) => mock.calls.length);
  expect(counts).toEqual(Platform.OS === 'android' ? [2, 1] : [0, 2]);
});

test('what is transparent in a picture gets a white ground where a JPEG would make it black', async () => {
  const data = Buffer.from([0, 0, 0, 0, 0, 0, 255, 51, 9, 9, 9, 255]);
  const size = { width: 3, height: 1 };
  const imageOf = (png) => ({
    ...size,
    png,
    release() {},
    saveAsync: async () => disk.set('file:///cache/saved', png) && { uri: 'file:///cache/saved' },
  });
  const pngOf = (source) =>
    source.png ?? disk.get(source) ?? Buffer.from(source.split(',')[1], 'base64');
  jest.spyOn(ImageManipulator, 'manipulate').mockImplementation((source) => {
    const context = { resize: () => context, renderAsync: async () => imageOf(pngOf(source)) };
    return context;
  });
  disk.set('file:///logo.png', PNG.sync.write({ ...size, data }));

  const {
    copies: [{ bytes }],
  } = await scalePhoto('file:///logo.png', [{ longestSide: 9, quality: 1 }]);
  expect([...PNG.sync.read(Buffer.from(bytes)).data]).toEqual(
    Platform.OS === 'android' ? [255, 255, 255, 255, 204, 204, 255, 255, 9, 9, 9, 255] : [...data],
  );
});

test('a network of an unknown type is not taken for none', () => {
  const onChange = jest.fn();
  watchNetwork(onChange);
  const [report] = NetInfo.addEventListener.mock.lastCall;
  for (const type of ['unknown', 'none']) report({ type, isConnected: false });
  expect(onChange.mock.calls).toEqual([[true], [false]]);
});
