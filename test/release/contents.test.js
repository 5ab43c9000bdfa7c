// What `npm run build` made, and the folder that Firebase deploys as functions.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join, sep } from 'node:path';
import { expect, test } from '@playwright/test';
import { DEMO_PEOPLE } from '../../dev/demo/people.js';
import { USUAL_PORTS } from '../../dev/stack/ports.js';
import { PROJECT_ID, serverEnvironment } from '../../dev/stack/settings.js';
import { SECRET_NAMES } from '../../scripts/deploySettings.js';
import { fromRoot } from '../../scripts/paths.js';

const { ignore } = JSON.parse(readFileSync(fromRoot('firebase.json'), 'utf8')).functions;
const isIgnored = (name) =>
  name.split(sep).some((part) => ignore.some((pattern) => part.endsWith(pattern.replace('*', ''))));

const FORBIDDEN = [
  PROJECT_ID,
  'Harbor Supply',
  'dev inbox',
  ...Object.values(DEMO_PEOPLE).flatMap(({ email, id }) => [email, id]),
  ...SECRET_NAMES.map((name) => serverEnvironment(USUAL_PORTS)[name]),
];

for (const [folder, ownText] of [
  ['dist/web', 'Send code'],
  ['dist/phone', 'Send code'],
  ['functions', 'is your Muster code'],
]) {
  test(`${folder} holds nothing from dev/, no test login and no secret`, () => {
    const files = readdirSync(fromRoot(folder), { recursive: true })
      .filter((name) => folder !== 'functions' || !isIgnored(name))
      .map((name) => join(fromRoot(folder), name))
      .filter((file) => statSync(file).isFile());
    const bytes = Buffer.concat(files.map((file) => readFileSync(file)));

    expect(bytes.includes(ownText), 'its own text can be found').toBe(true);
    expect(FORBIDDEN.filter((text) => bytes.includes(text))).toEqual([]);
  });
}

test('the phone projects ask for the permissions that Muster uses, in its own words, and no others', () => {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const { ios, android } = JSON.parse(
    execFileSync('expo', ['config', '--type', 'introspect', '--json'], { env }),
  );

  const texts = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
  expect(texts.map(([key]) => key.slice(2, -'UsageDescription'.length)).sort()).toEqual([
    'Camera',
    'LocationWhenInUse',
    'Microphone',
    'PhotoLibrary',
    'PhotoLibraryAdd',
  ]);
  for (const [, text] of texts) expect(text).toMatch(/^Muster /);
  expect(ios.infoPlist.UIBackgroundModes).toEqual(['location']);

  expect([...new Set(android.permissions)].map((name) => name.split('.').at(-1)).sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'READ_EXTERNAL_STORAGE',
    'RECORD_AUDIO',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});
