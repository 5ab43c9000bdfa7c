import { spawnSync } from 'node:child_process';
import { cpSync, existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import { uniqueSuffix } from '../../dev/data/company.js';
import * as functions from '../../functions/index.js';
import { deployFunctions } from '../../scripts/deployFunctions.js';
import { SECRET_NAMES } from '../../scripts/deploySettings.js';
import { functionsLock } from '../../scripts/functionsLock.js';
import { fromRoot } from '../../scripts/paths.js';
import { expectLogs } from '../support/logs.js';

/** Deploys through a stand-in for the Firebase CLI, which notes a deploy and then fails it. */
function deploy({ app, server, missingSecret = 'NONE' }) {
  const projectId = `demo-${uniqueSuffix()}`;
  const [folder, log] = ['bin', 'deploys'].map((name) => test.info().outputPath(name));
  const standIn = `#!/bin/sh\ncase "$*" in *${missingSecret}*) exit 1;; deploy*) echo "$@" > "${log}"; exit 1;; esac\n`;
  mkdirSync(folder);
  writeFileSync(`${folder}/firebase`, standIn, { mode: 0o755 });

  const files = {
    [fromRoot(`settings.${projectId}.json`)]: JSON.stringify({
      firebase: { apiKey: 'key', projectId },
      ...app,
    }),
    [fromRoot(`functions/.env.${projectId}`)]: server,
  };
  for (const [file, text] of Object.entries(files)) writeFileSync(file, text);
  const { stderr } = spawnSync(process.execPath, [fromRoot('scripts/deploy.js'), projectId], {
    env: { ...process.env, PATH: folder },
    encoding: 'utf8',
  });
  Object.keys(files).forEach((file) => rmSync(file));
  return { projectId, stderr, deployed: existsSync(log) && readFileSync(log, 'utf8') };
}

test('deploy names each setting that is missing or unsafe, and deploys nothing', () => {
  const { stderr, deployed } = deploy({
    app: { emulators: {} },
    server:
      'SMTP_PORT=25\nSMTP_TLS=optional\nGATEWAY_URL=http://gateway.example\nDIAL_COUNTRIES=USA\nREGION=europe-west1\nAPP_URL=muster.example',
    missingSecret: 'MAILBOX_KEY',
  });
  for (const name of [
    'emulators',
    'SMTP_HOST',
    'SMTP_PORT',
    'SMTP_TLS',
    'MAIL_FROM',
    'GATEWAY_URL',
    'DIAL_COUNTRIES',
    'REGION',
    'APP_URL',
    'MAILBOX_KEY',
  ])
    expect(stderr).toContain(name);
  expect(deployed).toBe(false);
});

test('deploy needs the app’s address, without which an invitation has no link and no opt-out', () => {
  const { stderr, deployed } = deploy({
    server: 'SMTP_HOST=mail.example\nMAIL_FROM=m@mail.example',
  });
  expect(stderr).toContain('"APP_URL" is required');
  expect(deployed).toBe(false);
});

test('with whole settings, which for pushes name no country to dial, the rules are deployed first', () => {
  const { projectId, deployed } = deploy({
    app: { region: 'asia-east1', privacyUrl: 'https://muster.example/privacy' },
    server:
      'SMTP_HOST=mail.example\nMAIL_FROM=muster@mail.example\nGATEWAY_URL=https://gateway.example\nREGION=asia-east1\nAPP_URL=https://muster.example',
  });
  expect(deployed).toBe(`deploy --only firestore --project ${projectId}\n`);
});

test('functions go ten at a time with no question asked, a group that fails is tried again, and those left over are looked for', async () => {
  expectLogs(/Expected by this test/);
  const names = Array.from({ length: 12 }, (_, index) => `f${index}`);
  const deploys = [];
  async function failAtFirst(...args) {
    if (deploys.push(args) === 1) throw new Error('Expected by this test.');
  }
  await deployFunctions(names, failAtFirst, { pause: 0 });
  expect(deploys.slice(0, 2).map(([, only]) => only.split(',').length)).toEqual([10, 10]);
  expect(deploys.slice(2)).toEqual([
    ['--only', 'functions:f10,functions:f11', '--force'],
    ['--only', 'functions'],
  ]);

  const fail = () => Promise.reject(new Error('Expected by this test.'));
  await expect(deployFunctions(names, fail, { pause: 0 })).rejects.toThrow('Expected');
});

test('every function takes the project’s region and a limit of instances, when listed as the CLI does', () => {
  const projectId = `demo-${uniqueSuffix()}`;
  const file = fromRoot(`functions/.env.${projectId}`);
  writeFileSync(file, 'REGION=europe-west1');
  const list = `for (const { __endpoint: e } of Object.values(await import('./functions/index.js')))
    console.log(e.region.join(), e.maxInstances)`;
  const { stdout } = spawnSync(process.execPath, ['--input-type=module', '--eval', list], {
    cwd: fromRoot(),
    env: { GCLOUD_PROJECT: projectId, METADATA_SERVER_DETECTION: 'none' },
    encoding: 'utf8',
  });
  rmSync(file);
  expect(stdout).toBe('europe-west1 10\n'.repeat(Object.keys(functions).length));
});

test('deploy checks for every secret that a function asks for', () => {
  const asked = Object.values(functions).flatMap(({ __endpoint }) =>
    __endpoint.secretEnvironmentVariables.map(({ key }) => key),
  );
  expect([...new Set(asked)].sort()).toEqual(SECRET_NAMES);
});

test('the lock file that is deployed pins all that the server needs, and nothing of the app', () => {
  const lock = functionsLock();
  const cwd = test.info().outputPath();
  for (const name of ['package.json', 'domain/package.json'])
    cpSync(fromRoot('functions', name), `${cwd}/${name}`);
  writeFileSync(`${cwd}/package-lock.json`, JSON.stringify(lock));

  const listing = spawnSync(
    'npm',
    ['ls', '--all', '--package-lock-only', '--offline', '--no-update-notifier'],
    { cwd },
  );
  expect(listing.status, String(listing.stderr)).toBe(0);
  expect(String(listing.stdout)).toContain('libphonenumber-js@');
  expect(Object.keys(lock.packages)).not.toContain('node_modules/react');
});
