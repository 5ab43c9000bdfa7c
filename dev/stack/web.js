import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  statSync,
} from 'node:fs';
import { join } from 'node:path';
import { DAY } from '@muster/domain/time';
import express from 'express';
import expressStaticGzip from 'express-static-gzip';
import { fromRoot, fromState } from '../../scripts/paths.js';
import { exportWeb } from '../../scripts/expo.js';
import { listen, localUrl } from './ports.js';
import { appSettings } from './settings.js';

const SOURCE_FOLDERS = ['src', 'assets', 'public', 'functions/domain'];
const SOURCE_FILES = [
  'App.js',
  'index.js',
  'app.config.js',
  'babel.config.cjs',
  'metro.config.cjs',
  'package-lock.json',
  'scripts/compress.js',
  'scripts/deferSharedBundle.js',
  'scripts/expo.js',
  'scripts/trimLibraries.cjs',
];

function hashSources() {
  const inFolders = SOURCE_FOLDERS.flatMap((folder) =>
    readdirSync(fromRoot(folder), { recursive: true }).map((name) => join(folder, name)),
  );
  const hash = createHash('sha256');
  for (const name of [...SOURCE_FILES, ...inFolders].sort()) {
    if (statSync(fromRoot(name)).isFile()) hash.update(name).update(readFileSync(fromRoot(name)));
  }
  return hash.digest('hex').slice(0, 16);
}

async function currentBuild() {
  const folder = fromState('web', hashSources());
  if (existsSync(folder)) return folder;

  mkdirSync(fromState('web'), { recursive: true });
  for (const name of readdirSync(fromState('web'))) {
    const old = fromState('web', name);
    if (statSync(old).mtimeMs < Date.now() - 7 * DAY) rmSync(old, { recursive: true });
  }
  // Built aside, so that an interrupted build is never taken for a finished one.
  const unfinished = `${folder}-${process.pid}`;
  await exportWeb(unfinished);
  if (!existsSync(folder)) renameSync(unfinished, folder);
  return folder;
}

const FOR_GOOD = { immutable: true, maxAge: '1y' };

const compressed = (folder, serveStatic) =>
  expressStaticGzip(folder, { enableBrotli: true, orderPreference: ['br'], serveStatic });

/** Builds the web app if its sources changed, serves it, and resolves to its address. */
export async function serveWeb(ports) {
  const root = await currentBuild();
  const app = express()
    .get('/settings.json', (request, response) => response.json(appSettings(ports)))
    .use('/_expo', compressed(join(root, '_expo'), FOR_GOOD))
    .use('/assets', compressed(join(root, 'assets'), FOR_GOOD))
    .use(compressed(root))
    .use((request, response) => response.sendFile('index.html', { root }));
  const server = await listen(app, ports.web);
  return localUrl(server.address().port);
}
