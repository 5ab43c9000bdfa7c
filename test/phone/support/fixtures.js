import { Script } from 'node:vm';
import { test as base, expect } from '@playwright/test';
import { catchCode } from '../../../dev/drive/backend.js';
import { bundleApp } from './bundle.js';
import { newPhone } from './phone.js';

const scripts = {};

const compile = async (platform) =>
  new Script(await bundleApp(platform), { filename: `${platform}.bundle` });

export const test = base.extend({
  /** `signIn(platform, member)` resolves to `{ phone, app }`. A failed test keeps the apps' log. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  async signIn({}, provide, testInfo) {
    const [phones, log] = [[], []];

    await provide(async (platform, { id, email: contact }) => {
      scripts[platform] ??= compile(platform);
      const phone = newPhone({ platform, script: await scripts[platform], log });
      phones.push(phone);

      const app = phone.start();
      const code = await catchCode(contact, () => app.requestCode({ contact }));
      await app.signInWithCode({ contact, code });
      await expect.poll(app.memberId).toBe(id);
      await expect.poll(app.isConnected).toBe(true);
      return { phone, app };
    });
    phones.forEach((phone) => phone.kill());
    await testInfo.attach('app.log', { body: log.join('\n') });
  },
});
