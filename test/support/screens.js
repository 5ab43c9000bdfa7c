import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { COMPUTER, PHONE } from '../../dev/drive/app.js';

export const SMALL_PHONE = { width: 320, height: 640 };

const PICTURES = [
  ['phone', PHONE, 'light'],
  ['dark', SMALL_PHONE, 'dark'],
  ['computer', COMPUTER, 'light'],
];
const REDRAW_TIME = 500;

async function savePictures(page, prefix) {
  const viewport = page.viewportSize();
  for (const [name, size, colorScheme] of PICTURES) {
    await page.setViewportSize(size);
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(REDRAW_TIME);
    await page.screenshot({ path: `${prefix}-${name}.png` });
  }
  await page.setViewportSize(viewport);
}

/** Runs in the page: the texts that a long word has pushed past the side of their row. */
const findOverflow = () =>
  [...document.querySelectorAll('[dir=auto]')]
    .filter(
      (text) =>
        /\S{20}/.test(text.textContent) && text.checkVisibility({ visibilityProperty: true }),
    )
    .filter(({ parentElement: row }) => row.scrollWidth > row.clientWidth + 1)
    .map((text) => text.textContent);

/** Fails on a serious accessibility fault or on overflow. With SCREENSHOTS set to a folder, it also saves pictures. */
export async function checkScreen(page, name) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  if (process.env.SCREENSHOTS) await savePictures(page, `${process.env.SCREENSHOTS}/${name}`);

  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
    );
  expect.soft(serious, `accessibility of ${name}`).toEqual([]);
  expect.soft(await page.evaluate(findOverflow), `overflow in ${name}`).toEqual([]);
}

/** Runs in the page: its texts and labels, and those of its texts that do not fit, people's long names aside. */
export function readLabels() {
  const shown = (selector) =>
    [...document.querySelectorAll(selector)].filter((element) =>
      element.checkVisibility({ visibilityProperty: true }),
    );
  const texts = shown('[dir=auto]:not(input, textarea)');
  const isCut = (text) =>
    text.scrollWidth > text.clientWidth + 1 || text.scrollHeight > text.clientHeight + 4;
  return {
    all: [
      ...texts.map((text) => text.textContent),
      ...shown('[aria-label]').map((element) => element.ariaLabel),
      ...shown('[placeholder]').map((input) => input.placeholder),
    ],
    cut: texts
      .filter((text) => !/[a-z]{20}|@/.test(text.textContent) && isCut(text))
      .map((text) => text.textContent),
  };
}

export const expectText = (page, text) =>
  expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
