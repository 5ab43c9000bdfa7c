import { HOUR } from '@muster/domain/time';
import { addCompany } from '../../dev/data/company.js';
import { button, field } from '../../dev/drive/app.js';
import { callerFor } from '../../dev/drive/backend.js';
import { storedOnDevice } from '../../dev/drive/storage.js';
import { expect, expectRefusals, test } from '../support/browser.js';
import { openMailbox, startImapKit } from '../support/mail.js';
import { checkScreen } from '../support/screens.js';

let server;
test.beforeAll(async () => {
  server = await startImapKit();
});
test.afterAll(() => server.stop());

test('screens: a mailbox is linked, synced, repaired and unlinked', async ({ signedIn }) => {
  const { ann, boss } = (await addCompany({ boss: {}, ann: { manager: 'boss' } })).people;
  const { login, receive } = openMailbox(server, ann.email);
  await receive({ subject: 'Diesel prices ease', from: 'Freight Weekly <news@freight.example>' });
  const page = await signedIn(ann, { path: '/mail' });
  expectRefusals(page, 'mail');
  const items = page.getByTestId('mail-item');
  async function linkWith(password) {
    await page.getByLabel('App password').fill(password);
    await button(page, 'Link mailbox').click();
  }

  await field(page, 'IMAP server').fill(` IMAPS://${login.imapHost}/ `);
  await linkWith('wrong');
  await expect(page.getByText('refused this address or password')).toBeVisible();
  await checkScreen(page, 'link-mailbox');
  await linkWith(login.password);
  await expect(items).toHaveText([/Diesel prices ease/]);
  expect(await storedOnDevice(page)).not.toContain(login.password);

  await receive({ subject: 'Figures for the board', from: boss.email, at: Date.now() - HOUR });
  await button(page, 'Sync now').click();
  await expect(items).toHaveText([/Figures for the board.*your manager.*Flagged/, /Diesel/]);

  server.changePassword(ann.email);
  await page.reload();
  await expect(button(page, 'Fix login')).toBeVisible();
  await button(page, 'Fix login').click();
  await linkWith('another');
  await expect(button(page, 'Change login')).toBeVisible();

  await button(page, 'Unlink').click();
  await button(page.getByRole('dialog'), 'Unlink').click();
  await expect(field(page, 'IMAP server')).toHaveValue('');
});

test('follow-through: mail names its server, and is made a to-do, dismissed and listed again', async ({
  signedIn,
}) => {
  const { ann } = (await addCompany({ ann: {} })).people;
  const { login, receive } = openMailbox(server, ann.email);
  await receive({ subject: 'Your quote', from: 'Nadia Frost <nadia@frost.example>' });
  const page = await signedIn(ann, { path: '/mail' });
  const items = page.getByTestId('mail-item');

  await field(page, 'Email address').fill('ann@gmail.com');
  await expect(field(page, 'IMAP server')).toHaveValue('imap.gmail.com');
  await field(page, 'IMAP server').fill(login.imapHost);
  await field(page, 'Email address').fill('sales@acme.example');
  await field(page, 'User name').fill(ann.email);
  await page.getByLabel('App password').fill(login.password);
  await expect(field(page, 'IMAP server')).toHaveValue(login.imapHost);
  await button(page, 'Link mailbox').click();
  await expect(items).toHaveText([/Your quote.*Unread/]);

  await items.click();
  await checkScreen(page, 'mail-actions');
  await button(page, 'Dismiss').click();
  await expect(items).toHaveCount(0);
  await page.getByRole('radio', { name: 'Dismissed' }).click();
  await items.click();
  await button(page, 'List it again').click();
  await expect(page.getByRole('radio', { name: 'Dismissed' })).toBeHidden();

  await items.click();
  await button(page, 'Make a to-do').click();
  await expect(page.getByText('It is in your to-dos')).toBeVisible();
  await page.goto('/to-dos');
  await expect(page.getByText('Answer Nadia Frost: Your quote')).toBeVisible();

  // A poll in another test would visit it after its server has stopped.
  const asAnn = await callerFor(ann);
  await asAnn('mail.unlink');
});
