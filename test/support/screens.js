import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { COMPUTER, PHONE } from '../../dev/drive/app.js';

const PICTURES = [
  ['phone', PHONE, 'light'],
  ['dark', { width: 320, height: 640 }, 'dark'],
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

/** Fails on a serious accessibility fault. With SCREENSHOTS set to a folder, it also saves pictures. */
export async function checkScreen(page, name) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  if (process.env.SCREENSHOTS) await savePictures(page, `${process.env.SCREENSHOTS}/${name}`);

  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
    );
  expect.soft(serious, `accessibility of ${name}`).toEqual([]);
}
