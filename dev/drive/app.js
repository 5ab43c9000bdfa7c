// Uses the web app as a person does, for tests and benchmarks.
import { t } from '@muster/domain/words';
import { inLocale } from '../../functions/platform/languages.js';
import { catchCode } from './backend.js';

export const PHONE = { width: 390, height: 844 };
export const COMPUTER = { width: 1440, height: 900 };

const LOCALE = 'en-US';

/** The text that `format` gives on such a device. Unlike Chromium, Node puts a narrow space before PM. */
export const asShown = (format) => inLocale(LOCALE, format).replaceAll('\u202f', ' ');

/** Ends the session of Firestore listeners that a request to `address` was part of. */
export function endListening(address) {
  const url = new URL(address);
  const SID = url.searchParams.get('SID');
  url.search = new URLSearchParams({ VER: 8, SID, RID: 1, TYPE: 'terminate' });
  return fetch(url, { headers: { connection: 'close' } });
}

/** One person's device: a browser context of its own, with one page. */
export async function openDevice(browser, options = {}) {
  const context = await browser.newContext({
    baseURL: process.env.MUSTER_WEB_URL,
    viewport: PHONE,
    locale: LOCALE,
    timezoneId: 'America/New_York',
    serviceWorkers: 'block',
    ...options,
  });
  const page = await context.newPage();

  // The emulator keeps serving the listeners of a page that is gone, which slows every later write.
  const sessions = new Map();
  context.on('request', (request) => {
    const url = new URL(request.url());
    const id = url.pathname.endsWith('/Listen/channel') && url.searchParams.get('SID');
    if (id) sessions.set(id, url);
  });

  async function close() {
    await context.close();
    await Promise.all([...sessions.values()].map(endListening));
  }
  return { page, close };
}

export const button = (within, name) => within.getByRole('button', { name, exact: true });

export const field = (within, name) => within.getByRole('textbox', { name, exact: true });

/** A pressable row, by any part of its text. */
export const row = (within, name) => within.getByRole('button', { name });

export const tab = (within, name) => within.getByRole('tab', { name: new RegExp(`^${name}`) });

export async function enterContactAndCode(page, contact) {
  await field(page, t('Work email or phone')).fill(contact);
  const code = await catchCode(contact, () => button(page, t('Send code')).click());
  await field(page, t('{digits}-digit code', { digits: 6 })).fill(code);
}

/** Opens `path` and signs in there as a member. */
export async function signIn(page, member, path = '/') {
  await page.goto(path);
  await enterContactAndCode(page, member.email);
  await page.locator(`[aria-label="${t('Sections')}"]`).waitFor({ state: 'attached' });
}

/** `state` is 'hidden' for the background, or 'visible'. */
export const setVisibility = (page, state) =>
  page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);
