import { MINUTE } from '@muster/domain/time';
import { t } from '@muster/domain/words';
import { toByteArray } from 'base64-js';
import { Zip, ZipDeflate } from 'fflate/browser';
import { call } from '../backend/requests';
import { saveFile } from '../device/saveFile';

// A zip is held in memory until it is saved, so a very large export comes as several.
const BYTES_PER_ZIP = 50 * 1024 * 1024;
const LINE_FEED = 10;

function createArchive() {
  const chunks = [];
  let size = 0;
  let entry = null;
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push([chunk, size]);
    size += chunk.length;
  });
  const endEntry = () => entry?.push(new Uint8Array(), true);

  return {
    size: () => size,

    /** Each page is a whole CSV file. One that continues a file loses its header line. */
    addPage({ name, base64 }) {
      const bytes = toByteArray(base64);
      if (entry?.filename === name) return entry.push(bytes.subarray(bytes.indexOf(LINE_FEED) + 1));
      endEntry();
      entry = new ZipDeflate(name);
      zip.add(entry);
      entry.push(bytes);
    },

    close() {
      endEntry();
      zip.end();
      const bytes = new Uint8Array(size);
      for (const [chunk, offset] of chunks) bytes.set(chunk, offset);
      return bytes;
    },
  };
}

/**
 * Returns `advance()`, which exports one more page and resolves to the share that is done. It is 1
 * once the last zip is saved. After a failure, the next call carries on from the same place.
 */
export function createRecordsExport(title, bytesPerZip = BYTES_PER_ZIP) {
  let archive = createArchive();
  let position = { next: null, progress: 0 };
  let zipCount = 0;
  let unsaved = null;

  async function readPage() {
    const input = { cursor: position.next };
    const { file, ...reached } = await call('admin.exportRecords', input, {
      timeLimit: 2 * MINUTE,
    });
    archive.addPage(file);
    position = reached;
    if (position.next && archive.size() < bytesPerZip) return;

    zipCount += 1;
    const name =
      position.next || zipCount > 1
        ? t('{title}, part {number}', { title, number: zipCount })
        : title;
    unsaved = { name: `${name}.zip`, mimeType: 'application/zip', bytes: archive.close() };
    archive = createArchive();
  }

  return async function advance() {
    if (!unsaved) await readPage();
    if (unsaved) await saveFile(unsaved);
    unsaved = null;
    return position.progress;
  };
}
