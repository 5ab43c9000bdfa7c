import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { launchOptions } from './dev/stack/chromium.js';

const SUITES = [
  'rules',
  'server',
  'e2e',
  'walk',
  'phone',
  'faults',
  'indexes',
  'loosened',
  'launcher',
  'release',
];

// Run through `npm run test:<project>`, which starts the emulators. Each test makes its own company.
export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  workers: availableParallelism() > 2 ? 3 : 2,
  reporter: [['./test/support/noStrayOutput.js'], ['list']],
  timeout: 240_000,
  expect: { timeout: 45_000 },
  use: { actionTimeout: 45_000, launchOptions: launchOptions(), screenshot: 'only-on-failure' },
  projects: [
    ...SUITES.map((name) => ({ name, testDir: `test/${name}` })),
    // These switch the triggers and the rules of the whole backend. After each switch the emulator
    // delivers every event once more, so they get a backend of their own.
    { name: 'upgrade', testDir: 'test/upgrade', workers: 1 },
    { name: 'quickFaults', testDir: 'test/faults', grepInvert: /@long/ },
  ],
});
