import { createWriteStream } from 'node:fs';
import { test as base, expect } from '@playwright/test';
import { bundleApp } from './bundle.js';
import { openDevice } from './device.js';

export const test = base.extend({
  /** `deviceOf(member)` resolves to a device. What its app logs goes to app.log in the test's folder. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  async deviceOf({}, provide, testInfo) {
    const bundle = testInfo.outputPath('app.cjs');
    await bundleApp(bundle);
    const log = createWriteStream(testInfo.outputPath('app.log'));
    const [devices, crashes] = [[], []];
    const onCrash = (error) => crashes.push(error.stack);

    await provide(async (member) => {
      const device = await openDevice(member, { bundle, log, onCrash });
      devices.push(device);
      return device;
    });
    await Promise.all(devices.map((device) => device.close()));
    expect(crashes, 'errors that the app did not handle').toEqual([]);
  },
});
