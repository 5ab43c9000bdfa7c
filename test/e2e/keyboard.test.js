import { button, COMPUTER, field, row, tab } from '../../dev/drive/app.js';
import { expect, test } from '../support/browser.js';
import { addAnnsCompany, storedMember } from '../support/organisation.js';

const MOST_TABS = 60;

const SKIPPED_BY_TAB = `:is(input, textarea, button, [role=radio], [role=checkbox], [role=tab])[tabindex="-1"]:not(:disabled, [aria-disabled=true])`;

/** Tabs to `target`, sees its focus ring, and presses `key`. */
async function reach(target, key = 'Enter') {
  const { keyboard } = target.page();
  const hasFocus = () => target.evaluate((element) => element.matches(':focus-visible'));
  for (let count = 0; count < MOST_TABS && !(await hasFocus()); count++)
    await keyboard.press('Tab');
  await expect(target).toBeFocused();
  await expect(target).not.toHaveCSS('outline-style', 'none');
  await keyboard.press(key);
}

test('screens: the admin console works from the keyboard alone', async ({ signedIn }) => {
  const { company, ann, ben } = await addAnnsCompany({ ben: {} });
  const page = await signedIn(ann, { viewport: COMPUTER });
  const { keyboard } = page;
  const main = page.getByRole('main');
  const dialog = page.getByRole('dialog');

  await reach(tab(page, 'Admin'));
  await reach(row(page, /^Departments/));
  await reach(button(page, 'New department'), 'Space');
  await expect(field(dialog, 'Name')).toBeFocused();
  await keyboard.type('Yard');
  await keyboard.press('Enter');
  await expect(button(page, 'New department')).toBeFocused();

  await reach(row(main, 'Yard'));
  await expect(button(dialog, 'Close')).toBeFocused();
  await keyboard.press('Shift+Tab');
  await expect(button(dialog, 'Delete')).toBeFocused();
  await keyboard.press('Escape');
  await expect(row(main, 'Yard')).toBeFocused();
  await keyboard.press('Escape');
  await expect(row(page, /^Departments/)).toBeFocused();

  await reach(row(page, /^Members/));
  await expect(button(page, 'Move several')).toBeFocused();
  await reach(row(main, 'Ben Tester'));
  await expect(button(page, 'Back')).toBeFocused();
  await reach(row(page, 'Department: No department'));
  await reach(dialog.getByRole('radio', { name: 'Yard' }), 'Space');
  await expect(row(page, 'Department: Yard')).toBeFocused();
  await reach(page.getByRole('radio', { name: 'Manager' }), 'Space');
  await reach(button(page, 'Save'));
  await expect(row(main, 'Ben Tester')).toBeFocused();
  expect(await storedMember(company, ben)).toMatchObject({
    role: 'manager',
    departmentId: expect.any(String),
  });

  await reach(button(page, 'Move several'));
  await reach(page.getByRole('checkbox', { name: /^Ben Tester/ }), 'Space');
  await expect(page.getByText('1 selected')).toBeVisible();
});

test('screens: each part of the console opens from the keyboard, and Tab reaches all its controls', async ({
  signedIn,
}) => {
  const { ann } = await addAnnsCompany({ ben: {} });
  const page = await signedIn(ann, { viewport: COMPUTER, path: '/admin' });
  const parts = page.getByRole('region', { name: 'Admin' }).getByRole('button');
  await expect(parts).toContainText(['Members', 'Audit log']);
  const isOpen = async () => !page.url().endsWith('/admin') || page.getByRole('dialog').isVisible();

  for (const part of await parts.all()) {
    await reach(part);
    await expect.poll(isOpen).toBe(true);
    await expect(page.locator(SKIPPED_BY_TAB).filter({ visible: true })).toHaveCount(0);
    await page.keyboard.press('Escape');
    await expect.poll(isOpen).toBe(false);
    await expect(part).toBeFocused();
  }
});
