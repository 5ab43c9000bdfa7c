import { test as base, expect } from '@playwright/test';
import { openDevice, signIn } from '../../dev/drive/app.js';

export { expect };

// The browser itself logs each request that is refused or finds no network, which tests bring about.
const isNetworkNoise = (text) =>
  text.startsWith('Failed to load resource') || text.includes('@firebase/firestore');

/**
 * `device(options)` opens a signed-out page, and `signedIn(member, { path, ...options })` a member's.
 * The options are those of a browser context. Any error in a page's console fails the test.
 */
export const test = base.extend({
  async device({ browser }, provide) {
    const devices = [];
    const errors = [];

    await provide(async (options) => {
      const device = await openDevice(browser, options);
      devices.push(device);
      device.page.on('pageerror', (error) => errors.push(error.stack));
      device.page.on('console', (entry) => {
        if (entry.type() === 'error' && !isNetworkNoise(entry.text())) errors.push(entry.text());
      });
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
