import { randomBytes } from 'node:crypto';
import { strFromU8, unzipSync } from 'fflate';
import { createRecordsExport } from '../../src/services/admin/records';
import { call } from '../../src/services/backend/requests';
import { saveFile } from '../../src/services/device/saveFile';

jest.mock('../../src/services/backend/requests', () => ({ call: jest.fn() }));
jest.mock('../../src/services/device/saveFile', () => ({ saveFile: jest.fn() }));

test('a large export comes as several zips, each with the header, and a failed save loses no row', async () => {
  // Each packs to some 110 kB.
  const rows = Array.from({ length: 5 }, () => randomBytes(100_000).toString('hex'));
  call.mockImplementation(async (name, { cursor }) => {
    const done = (cursor ?? 0) + 1;
    const base64 = Buffer.from(`id\r\n${rows[done - 1]}\r\n`).toString('base64');
    const progress = done / rows.length;
    return { file: { name: 'orders.csv', base64 }, next: progress < 1 ? done : null, progress };
  });
  const advance = createRecordsExport('Acme', 250_000);

  await advance();
  await advance();
  saveFile.mockRejectedValueOnce(new Error('The disk is full'));
  await expect(advance()).rejects.toThrow('full');
  saveFile.mockClear();
  expect([await advance(), await advance(), await advance()]).toEqual([0.6, 0.8, 1]);

  const linesOf = (bytes) => strFromU8(unzipSync(bytes)['orders.csv']).trim().split('\r\n');
  expect(saveFile.mock.calls.map(([{ name, bytes }]) => [name, linesOf(bytes)])).toEqual([
    ['Acme, part 1.zip', ['id', ...rows.slice(0, 3)]],
    ['Acme, part 2.zip', ['id', ...rows.slice(3)]],
  ]);
});
