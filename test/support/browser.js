import { test as base, expect } from '@playwright/test';
import { openDevice, signIn } from '../../dev/drive/app.js';
import { watchErrors } from './consoleErrors.js';

export { expect };
export { expectErrors, expectRefusals } from './consoleErrors.js';

/**
 * `device(options)` opens a signed-out page, and `signedIn(member, { path, ...options })` a member's.
 * The options are those of a browser context. An error in a page's console fails the test, unless the
 * test has cut that device's connection or said that it expects the error.
 */
export const test = base.extend({
  async device({ browser }, provide) {
    const devices = [];
    const errors = [];

    await provide(async (options) => {
      const device = await openDevice(browser, options);
      devices.push(device);
      watchErrors(device.page.context(), (text) => errors.push(text));
      return device.page;
    });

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
