import { spawnSync } from 'node:child_process';
import { cpSync, existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import { uniqueSuffix } from '../../dev/data/company.js';
import * as functions from '../../functions/index.js';
import { SECRET_NAMES } from '../../scripts/deploySettings.js';
import { functionsLock } from '../../scripts/functionsLock.js';
import { fromRoot } from '../../scripts/paths.js';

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
    server: 'SMTP_PORT=25\nSMTP_TLS=optional\nGATEWAY_URL=http://gateway.example',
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
    'MAILBOX_KEY',
  ])
    expect(stderr).toContain(name);
  expect(deployed).toBe(false);
});

test('with whole settings, deploy hands rules, indexes and functions to the CLI', () => {
  const { projectId, deployed } = deploy({
    server: 'SMTP_HOST=mail.example\nMAIL_FROM=muster@mail.example',
  });
  expect(deployed).toBe(`deploy --only firestore,functions --project ${projectId}\n`);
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
