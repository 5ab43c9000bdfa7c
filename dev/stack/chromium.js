import { existsSync } from 'node:fs';
import { chromium } from '@playwright/test';
import which from 'which';
import { run, SetupProblem } from '../../scripts/command.js';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const onPath = (name) => which.sync(name, { nothrow: true });

const findChromium = () =>
  [process.env.CHROMIUM_PATH, ...NAMES.map(onPath), chromium.executablePath()].find(
    (path) => path && existsSync(path),
  );

async function installChromium() {
  if (!onPath('apt-get')) return run('playwright', ['install', 'chromium']);
  if (process.getuid() !== 0) {
    throw new SetupProblem(
      'The browser tests need Chromium. Run: sudo apt-get install -y chromium',
    );
  }
  await run('apt-get', ['update']);
  await run('apt-get', ['install', '-y', 'chromium'], {
    env: { DEBIAN_FRONTEND: 'noninteractive' },
  });
}

/** Finds or installs Chromium, and names it in CHROMIUM_PATH. */
export async function ensureChromium() {
  if (!findChromium()) await installChromium();
  process.env.CHROMIUM_PATH = findChromium();
}

const NEEDLESS_FEATURES = [
  // Each window would spend over a second of CPU time on its address bar's menus.
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
  // This list takes the place of Playwright's, of which these matter here.
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

export const launchOptions = () => ({
  executablePath: process.env.CHROMIUM_PATH,
  args: [
    // After a dropped connection, Firestore's client would ask Google whether the network is up.
    '--host-resolver-rules=MAP * ~NOTFOUND , EXCLUDE 127.0.0.1',
    '--use-fake-device-for-media-stream',
    `--disable-features=${NEEDLESS_FEATURES}`,
  ],
});
