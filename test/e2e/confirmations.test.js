import { button, COMPUTER, field, row } from '../../dev/drive/app.js';
import { chooseFiles } from '../../dev/drive/media.js';
import { expect, test } from '../support/browser.js';
import { addOffice } from '../support/office.js';
import { checkScreen, expectText } from '../support/screens.js';

const PLAN = { name: 'exits.pdf', mimeType: 'application/pdf', bytes: Buffer.from('%PDF-1.4') };

test('follow-through: a safety notice with its PDF goes to one department, is confirmed offline, and is asked again after a change', async ({
  signedIn,
}) => {
  const inYard = { manager: 'max', departmentId: 'yard' };
  const { ada, eve } = await addOffice(
    { eve: inYard, joe: inYard },
    { departments: [{ id: 'yard', name: 'Yard' }] },
  );
  const [author, page] = await Promise.all([
    signedIn(ada, { path: '/announcements', viewport: COMPUTER }),
    signedIn(eve, { path: '/work' }),
  ]);
  await button(author, 'New announcement').click();
  await field(author, 'Title').fill('New fire exits');
  await field(author, 'Text').fill('Use the **north** door');
  await button(author, 'Add photos or files').click();
  await chooseFiles(author, 'File', [PLAN]);
  await row(author, 'Send to').click();
  await author.getByRole('checkbox', { name: 'Yard' }).click();
  await button(author, 'Done').click();
  await author.getByRole('checkbox', { name: 'They must confirm it' }).click();
  await checkScreen(author, 'announcement-form');
  await button(author, 'Publish').click();
  await expect(field(author, 'Title')).toBeHidden();
  await row(author, 'New fire exits').click();

  await row(page, '1 notice to confirm').click();
  await expectText(page, 'Use the north door');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Save exits.pdf').click(),
  ]);
  expect(download.suggestedFilename()).toBe('exits.pdf');
  await checkScreen(page, 'announcement-to-confirm');
  await expectText(author, 'Opened by 1');
  await button(page, 'Back').click();
  await page.context().setOffline(true);
  await row(page, '1 notice to confirm').click();
  await button(page, 'I have read and understood this').click();
  await button(page, 'Back').click();
  await expect(row(page, 'to confirm')).toBeHidden();
  await page.context().setOffline(false);
  await expectText(author, '1 of 2 confirmed');
  await checkScreen(author, 'announcement-confirmed');

  await button(author, 'Edit').click();
  await field(author, 'Text').fill('Use the **south** door');
  await author.getByRole('radio', { name: 'Ask everyone again' }).click();
  await button(author, 'Save').click();
  await expectText(author, '0 of 2 confirmed');
  await row(page, '1 notice to confirm').click();
  await expectText(page, 'It has changed since you confirmed it.');
});
