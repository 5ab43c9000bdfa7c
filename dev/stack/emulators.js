import { fork, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import {
  createWriteStream,
  existsSync,
  mkdirSync,
  mkdtempSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { createInterface } from 'node:readline';
import { onShutdown, SetupProblem } from '../../scripts/command.js';
import { firebaseCli } from '../../scripts/firebaseCli.js';
import { assembleRules } from '../../scripts/firestoreFiles.js';
import { fromRoot, fromState } from '../../scripts/paths.js';
import { localUrl, LOOPBACK } from './ports.js';
import { PROJECT_ID } from './settings.js';

const EMULATORS = ['auth', 'firestore', 'functions', 'hub', 'logging', 'eventarc', 'tasks'];

function writeConfig(folder, ports) {
  const { functions, emulators } = JSON.parse(readFileSync(fromRoot('firebase.json'), 'utf8'));
  for (const name of EMULATORS) emulators[name] = { host: LOOPBACK, port: ports[name] };
  emulators.firestore.websocketPort = ports.firestoreSocket;
  functions.source = relative(folder, fromRoot(functions.source));

  const firestore = { rules: 'firestore.rules' };
  writeFileSync(join(folder, 'firebase.json'), JSON.stringify({ functions, emulators, firestore }));
  writeFileSync(join(folder, firestore.rules), assembleRules());
}

/** Keeps the CLI off the internet, and apart from any other copy of it that is running. */
function isolatedEnvironment(folder, [program]) {
  mkdirSync(join(folder, 'configstore'));
  writeFileSync(
    join(folder, 'configstore', 'firebase-tools.json'),
    JSON.stringify({ usage: false, motd: { fetched: Date.now() } }),
  );
  return {
    ...process.env,
    XDG_CONFIG_HOME: folder,
    TMPDIR: folder,
    NO_UPDATE_NOTIFIER: '1',
    // It asks npm for the latest firebase-functions at each load. Only npx needs the registry.
    ...(program !== 'npx' && { npm_config_offline: 'true' }),
    FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
    // Each call in flight takes a process of its own.
    FUNCTIONS_EMULATOR_PARALLEL: '6',
  };
}

/** Starts the emulators and resolves when they are ready. With `dataFolder`, data is kept there. */
export async function startEmulators({ ports, dataFolder, logName }) {
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new SetupProblem(
      'The Firestore emulator needs Java. Install Java 17 or later, then try again.',
    );
  }
  const folder = mkdtempSync(join(tmpdir(), 'muster-'));
  writeConfig(folder, ports);
  mkdirSync(dataFolder ?? fromState(), { recursive: true });

  const args = firebaseCli();
  args.push('emulators:start', '--only', 'auth,firestore,functions', '--project', PROJECT_ID);
  if (dataFolder) args.push('--import', dataFolder, '--export-on-exit');

  const child = fork(join(import.meta.dirname, 'tether.js'), args, {
    cwd: folder,
    env: isolatedEnvironment(folder, args),
    detached: true,
    silent: true,
  });
  const closed = once(child, 'exit');
  onShutdown(async () => {
    if (child.connected) child.disconnect();
    await closed;
  });

  const log = createWriteStream(fromState(logName));
  child.stderr.pipe(log, { end: false });
  await new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      log.write(`${line}\n`);
      if (line.includes('All emulators ready')) resolve();
      if (line.includes('Failed to load function definition')) {
        reject(new SetupProblem(`The functions did not load. See ${log.path}.`));
      }
    });
    closed.then(
      () => reject(new SetupProblem(`The emulators did not start. See ${log.path}.`)),
      reject,
    );
  });
}

async function send(method, url, body) {
  const headers = { 'content-type': 'application/json', authorization: 'Bearer owner' };
  const response = await fetch(url, { method, headers, body: JSON.stringify(body) });
  if (!response.ok) throw new SetupProblem(await response.text());
}

const put = (url, body) => send('PUT', url, body);

/** Written aside, so that a kill half way leaves the last copy whole. */
export async function saveData(ports, dataFolder) {
  const [newer, older] = [`${dataFolder}-newer`, `${dataFolder}-older`];
  await send('POST', `${localUrl(ports.hub)}/_admin/export`, { path: newer });
  rmSync(older, { recursive: true, force: true });
  renameSync(dataFolder, older);
  renameSync(newer, dataFolder);
  rmSync(older, { recursive: true });
}

/** Importing an account revokes its tokens. This gives each the date that it had before. */
export async function restoreSignIns(ports, dataFolder) {
  const file = join(dataFolder, 'auth_export', 'accounts.json');
  if (!existsSync(file)) return;
  const url = `${localUrl(ports.auth)}/identitytoolkit.googleapis.com/v1/projects/${PROJECT_ID}/accounts:update`;
  for (const { localId, validSince = '1' } of JSON.parse(readFileSync(file, 'utf8')).users)
    await send('POST', url, { localId, validSince });
}

export const loadRules = (ports, content = assembleRules()) =>
  put(`${localUrl(ports.firestore)}/emulator/v1/projects/${PROJECT_ID}:securityRules`, {
    rules: { files: [{ name: 'firestore.rules', content }] },
  });

/** For seeding: stored history should set off no triggers. */
export async function withoutTriggers(ports, work) {
  await put(`${localUrl(ports.hub)}/functions/disableBackgroundTriggers`);
  try {
    return await work();
  } finally {
    await put(`${localUrl(ports.hub)}/functions/enableBackgroundTriggers`);
  }
}
