import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';

const COMPRESSIBLE = /\.(html|ico|js)$/;

// Brotli takes ten seconds over the HEIC decoder, which few ever load.
const MOST_FOR_BROTLI = 3_000_000;

async function compressFile(file) {
  const bytes = await readFile(file);
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes));
  if (bytes.length <= MOST_FOR_BROTLI)
    await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes));
}

/** Puts a `.br` and a `.gz` beside each file that gains by it, for the host to serve. */
export async function compressFolder(folder) {
  const names = await readdir(folder, { recursive: true });
  const files = names.filter((name) => COMPRESSIBLE.test(name)).map((name) => join(folder, name));
  await Promise.all(files.map(compressFile));
}
