import { test as base, expect } from '@playwright/test';
import { openDevice, signIn } from '../../dev/drive/app.js';
import { watchErrors } from './consoleErrors.js';
import { guardAgainstWithheldWrites } from './withheldWrites.js';

export { expect };
export { expectErrors, expectRefusals } from './consoleErrors.js';

// A log may be all that is left of a run elsewhere.
async function printScreen({ page }) {
  const text = await page.evaluate(() => document.body.innerText).catch(String);
  console.log(`${page.url()} showed: ${text.replaceAll(/\s*\n\s*/g, ' | ').slice(0, 1000)}`);
}

/**
 * `device(options)` opens a signed-out page, and `signedIn(member, { path, ...options })` a member's.
 * The options are those of a browser context. An error in a page's console fails the test, unless the
 * test has cut that device's connection or said that it expects the error.
 */
export const test = base.extend({
  async device({ browser }, provide, testInfo) {
    const devices = [];
    const errors = [];

    await provide(async (options) => {
      const device = await openDevice(browser, options);
      devices.push(device);
      watchErrors(device.page.context(), (text) => errors.push(text));
      await guardAgainstWithheldWrites(device.page);
      return device.page;
    });

    if (testInfo.status !== testInfo.expectedStatus) await Promise.all(devices.map(printScreen));
    await Promise.all(devices.map((device) => device.close()));
    expect(errors).toEqual([]);
  },

  signedIn: ({ device }, provide) =>
    provide(async (member, { path, ...options } = {}) => {
      const page = await device(options);
      await signIn(page, member, path);
      return page;
    }),
});
