import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test } from '@playwright/test';
import {
  findUsualPorts,
  inTurn,
  isFree,
  listen,
  localUrl,
  LOOPBACK,
  USUAL_PORTS,
} from '../../dev/stack/ports.js';
import { PROJECT_ID } from '../../dev/stack/settings.js';
import { fromRoot } from '../../scripts/paths.js';

const SLOWLY = { timeout: 180_000, intervals: [250] };

const launchers = [];

function launch(dataFolder) {
  const env = { ...process.env, MUSTER_DATA: dataFolder };
  const child = spawn(process.execPath, ['dev/start.js'], { cwd: fromRoot(), env });
  const launcher = { child, output: '', closed: once(child, 'close') };
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (text) => (launcher.output += text));
  launchers.push(launcher);
  return launcher;
}

async function start(dataFolder) {
  const launcher = launch(dataFolder);
  await expect.poll(() => launcher.output, SLOWLY).toContain('Muster is running');
  return { ...launcher, ...JSON.parse(readFileSync(`${dataFolder}-run.json`, 'utf8')) };
}

async function ask(method, url, body, headers) {
  const response = await fetch(url, {
    method,
    headers: { 'content-type': 'application/json', connection: 'close', ...headers },
    body: JSON.stringify(body),
  });
  return response.json();
}

// Both tests take the usual ports.
test.describe.configure({ mode: 'default' });

test.afterEach(async () => {
  for (const { child, closed } of launchers) {
    child.kill('SIGINT');
    await closed;
  }
});

test('npm start passes a taken port, saves as it goes, and after a kill keeps data and sign-ins', async () => {
  test.slow();
  const dataFolder = test.info().outputPath('data');
  if (await isFree(USUAL_PORTS.web)) createServer().listen(USUAL_PORTS.web, LOOPBACK).unref();

  const { child, ports } = await start(dataFolder);
  expect(ports.web).not.toBe(USUAL_PORTS.web);
  const second = launch(dataFolder);
  await second.closed;
  expect(second.output).toContain(`already running at ${localUrl(ports.web)}`);
  await expect.poll(() => existsSync(join(dataFolder, 'firestore_export')), SLOWLY).toBe(true);

  const accounts = `${localUrl(ports.auth)}/identitytoolkit.googleapis.com/v1/accounts`;
  const note = `${localUrl(ports.firestore)}/v1/projects/${PROJECT_ID}/databases/(default)/documents/notes/last`;
  const asOwner = { authorization: 'Bearer owner' };
  const fields = { text: { stringValue: 'Just before the kill' } };
  const { idToken, localId } = await ask('POST', `${accounts}:signUp?key=local`, {});
  await ask('PATCH', note, { fields }, asOwner);
  child.kill('SIGKILL');

  expect((await start(dataFolder)).ports).toEqual(ports);
  expect(await ask('GET', note, undefined, asOwner)).toMatchObject({ fields });
  expect(await ask('POST', `${accounts}:lookup?key=local`, { idToken })).toMatchObject({
    users: [{ localId }],
  });
});

test('two starts at once get different ports, however long their servers take to listen', async () => {
  async function startSlowly() {
    const { web } = await findUsualPorts();
    await sleep(100);
    return listen(createServer(), web);
  }
  const servers = await Promise.all([inTurn(startSlowly), inTurn(startSlowly)]);
  const [one, other] = servers.map((server) => server.address().port);
  servers.forEach((server) => server.close());
  expect(one).not.toBe(other);
});
