import { expect } from '@playwright/test';
import { field, row } from '../../../dev/drive/app.js';
import { allowedValues, mustKnow } from './model.js';

/** As a link within the app does, with no restart. */
export const goTo = (page, path) =>
  page.evaluate(
    async (paths) => {
      // By way of another screen, so that one that is already open starts afresh.
      for (const address of paths) {
        window.history.pushState(null, '', address);
        window.dispatchEvent(new PopStateEvent('popstate'));
        await new Promise((drawn) => requestAnimationFrame(() => setTimeout(drawn, 30)));
      }
    },
    ['/me', path],
  );

/** The statuses of what a person has put into the outbox. */
export const outboxOf = (page) =>
  page.evaluate(() =>
    Object.entries(localStorage)
      .filter(([key]) => key.includes('/outbox/'))
      .map(([, text]) => JSON.parse(text))
      .filter(({ quiet }) => !quiet)
      .map(({ status }) => status),
  );

const isOnlyText = (kind) => kind.isInline || kind.hasNoRow;

async function shownValues(page, { kind, token }) {
  const text = await (
    kind.hasPage || isOnlyText(kind) ? page.getByTestId('detail') : page.locator('body')
  ).innerText();
  const valuesOf = (name) =>
    [...new Set(text.match(new RegExp(`${token}${name}\\d+`, 'g')))].join();
  return Object.fromEntries(Object.keys(kind.fields).map((name) => [name, valuesOf(name)]));
}

export function listedRow(page, { kind, token, index }) {
  const within = kind.hasPage ? page.getByRole('main') : page;
  const name = kind.rowText?.({ index }) ?? token;
  return row(within, name).or(within.getByRole('cell', { name })).first();
}

export async function openList(page, kind, place) {
  await goTo(page, kind.list(place));
  await kind.showList?.(page);
}

/** Opens a record from its list, and checks it. Resolves to its values, or to null if the device lacks it. */
export async function openRecord(device, record, place) {
  const { page } = device;
  const { kind, token } = record;
  await openList(page, kind, place);
  if (!mustKnow(device, record)) {
    const listed = isOnlyText(kind)
      ? page.getByRole('main').getByText(token).and(page.locator(':not(textarea)'))
      : listedRow(page, record);
    await expect(page.getByRole('main').getByRole('progressbar')).toHaveCount(0);
    await page.waitForTimeout(200);
    if ((await listed.count()) === 0) return null;
  }
  if (kind.hasPage) await listedRow(page, record).click();

  const allowed = Object.entries(allowedValues(device, record)).map(([name, values]) => [
    name,
    expect.stringMatching(`^(${values.join('|')})$`),
  ]);
  let shown;
  await expect
    .poll(async () => (shown = await shownValues(page, record)), { intervals: [50] })
    .toEqual(Object.fromEntries(allowed));
  return shown;
}

export async function expectForm(page, kind, values) {
  for (const [name, label] of Object.entries(kind.fields))
    await expect(field(page, label)).toHaveValue(values[name] ?? '');
}

export async function pickPeople(page, label, ...names) {
  await row(page, new RegExp(`^${label}:`)).click();
  for (const name of names) await page.getByRole('checkbox', { name }).check();
  await row(page, /^Done/).click();
}
