// The Xcode and Gradle projects that `expo prebuild` makes, in a copy of the project's root.
import { execFileSync, spawnSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, test } from '@playwright/test';
import { fromRoot } from '../../scripts/paths.js';

const env = {
  ...process.env,
  MUSTER_SETTINGS: undefined,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  CI: '1',
};

let root;

const read = (file) => readFileSync(join(root, file), 'utf8');

const readXml = (file) => read(file).replace(/>\s+</g, '><');

// In one worker, which prebuilds once.
test.describe.configure({ mode: 'default' });

test.beforeAll(() => {
  root = mkdtempSync(join(tmpdir(), 'muster-prebuild-'));
  for (const name of ['app.config.js', 'package.json', 'assets'])
    cpSync(fromRoot(name), join(root, name), { recursive: true });
  for (const name of ['node_modules', 'functions']) symlinkSync(fromRoot(name), join(root, name));
  execFileSync('expo', ['prebuild', '--no-install'], { cwd: root, env, stdio: 'pipe' });
});

test.afterAll(() => rmSync(root, { recursive: true }));

test('iOS has every purpose string that the App Store asks for, and may pass a Focus', () => {
  const info = readXml('ios/Muster/Info.plist');
  const purposes = [...info.matchAll(/<key>NS(\w+)UsageDescription<\/key><string>(.*?)</g)];
  expect(purposes.map(([, name]) => name).sort()).toEqual([
    'Camera',
    'LocationWhenInUse',
    'Microphone',
    'Motion',
    'PhotoLibrary',
    'PhotoLibraryAdd',
  ]);
  for (const [, , text] of purposes) expect(text).toMatch(/^Muster /);
  expect(info).toContain('<key>UIBackgroundModes</key><array><string>location</string></array>');

  const entitlements = readXml('ios/Muster/Muster.entitlements');
  expect(entitlements).toContain('<key>aps-environment</key>');
  expect(entitlements).toContain('usernotifications.time-sensitive</key><true/>');
});

test('Android asks for the permissions that Muster uses, and has a channel for any push', () => {
  const manifest = readXml('android/app/src/main/AndroidManifest.xml');
  const asked = [...manifest.matchAll(/<uses-permission android:name="[\w.]+\.(\w+)"(.*?)>/g)]
    .filter(([, , rest]) => !rest.includes('tools:node="remove"'))
    .map(([, name]) => name);
  expect(asked.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'READ_EXTERNAL_STORAGE',
    'RECORD_AUDIO',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  expect(manifest).toContain('default_notification_channel_id" android:value="work"');
});

test('a build with no settings fails with the cause, and finds them in .env.local with no shell', () => {
  const script = fromRoot('node_modules/expo-constants/scripts/getAppConfig.js');
  const runBuildStep = () =>
    spawnSync(process.execPath, [script, root, root], { cwd: root, env, encoding: 'utf8' });

  expect(runBuildStep()).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('write MUSTER_SETTINGS='),
  });

  const settings = { firebase: { apiKey: 'key', projectId: 'acme' }, region: 'europe-west1' };
  writeFileSync(join(root, 'settings.acme.json'), JSON.stringify(settings));
  writeFileSync(join(root, '.env.local'), 'MUSTER_SETTINGS=settings.acme.json');
  expect(runBuildStep().status).toBe(0);
  expect(JSON.parse(read('app.config')).extra.settings).toEqual(settings);
});
