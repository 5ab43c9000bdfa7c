import { formatInviteCode } from '@muster/domain/inviteCode';
import { addCompany } from '../../dev/data/company.js';
import {
  button,
  COMPUTER,
  enterContactAndCode,
  field,
  row,
  signIn,
  tab,
} from '../../dev/drive/app.js';
import { catchCode, ports } from '../../dev/drive/backend.js';
import { composer, message, sendText } from '../../dev/drive/chat.js';
import { storedOnDevice } from '../../dev/drive/storage.js';
import { localUrl } from '../../dev/stack/ports.js';
import { expect, expectRefusals, test } from '../support/browser.js';
import { addCrew, storedMessages } from '../support/chat.js';
import { newEmail } from '../support/organisation.js';
import { checkScreen } from '../support/screens.js';
import { newPhone } from '../support/server.js';

test('acceptance 1: a new user creates a company, is its admin and is alone in the Directory', async ({
  device,
}) => {
  const page = await device();
  await page.goto('/');
  await enterContactAndCode(page, newEmail());
  await tab(page, 'Create a company').click();
  await field(page, 'Your name').fill('Robin Vale');
  await field(page, 'Company name').fill('Acme Test');
  await checkScreen(page, 'create-company');
  await button(page, 'Create company').click();

  await expect(
    page.getByText('No conversations yet — start one from the Directory.'),
  ).toBeVisible();
  await tab(page, 'Directory').click();
  await expect(page.getByText('1 person')).toBeVisible();
  await expect(row(page, 'Robin Vale')).toBeVisible();

  await tab(page, 'Me$').click();
  await expect(page.getByText('Admin', { exact: true }).first()).toBeVisible();
  await row(page, 'Admin console').click();
  await row(page, 'Invite code').click();
  await expect(page.getByText(/^[A-Z2-9]{4} [A-Z2-9]{4}$/)).toBeVisible();
});

test('a number without its code is read in the country shown, which can be changed; screens: sign-in country', async ({
  device,
}) => {
  const phone = newPhone();
  const page = await device({ locale: 'en-CN' });
  await page.goto('/');
  await field(page, 'Work email or phone').fill(phone.slice(2));
  await button(page, 'The number’s country: China (+86)').click();
  await page.getByPlaceholder('Search').fill('united st');
  await page.getByRole('radio', { name: 'United States (+1)' }).click();
  await expect(page.getByRole('radio')).toHaveCount(0);
  await checkScreen(page, 'sign-in-country');
  await button(page, 'Send code').click();
  await expect(page.getByText(`We sent it to ${phone}`)).toBeVisible();
});

test('a new user joins with the company code, typed loosely, after a wrong one', async ({
  device,
}) => {
  const company = await addCompany({ ann: { role: 'admin' } });
  const page = await device({ viewport: COMPUTER });
  expectRefusals(page, 'auth');
  await page.goto('/');
  await enterContactAndCode(page, newEmail());
  await field(page, 'Your name').fill('Robin Vale');
  await field(page, 'Invite code').fill('ZZZZZZZZ');
  await button(page, 'Join company').click();
  await expect(page.getByRole('alert')).toContainText('That invite code does not work');

  await field(page, 'Invite code').fill(formatInviteCode(company.inviteCode).toLowerCase());
  await button(page, 'Join company').click();
  await tab(page, 'Me$').click();
  await expect(page.getByText('Employee', { exact: true })).toBeVisible();
  await expect(tab(page, 'Admin')).toBeHidden();
});

test('sign-in explains an unreachable service and a wrong code, resends, and takes a pasted code', async ({
  device,
}) => {
  const { ann } = (await addCompany({ ann: {} })).people;
  const typed = ` ${ann.email.toUpperCase()}`;
  const page = await device();
  expectRefusals(page, 'verifyCode');
  await page.clock.install();
  await page.goto('/');
  await field(page, 'Work email or phone').fill(typed);
  await checkScreen(page, 'sign-in');

  await page.route('**/requestCode', (route) => route.abort(), { times: 1 });
  await button(page, 'Send code').click();
  await expect(page.getByRole('alert')).toContainText('Try again');
  await expect(field(page, 'Work email or phone')).toHaveValue(typed.trim());

  const first = await catchCode(ann.email, () => button(page, 'Send code').click());
  await field(page, '6-digit code').fill(first === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText(
    'That code is not right. Try again: 4 tries left.',
  );
  await checkScreen(page, 'code');

  await page.clock.fastForward('00:31');
  const second = await catchCode(ann.email, () => button(page, 'Resend code').click());
  await expect(row(page, 'Resend code in')).toBeDisabled();
  await page.keyboard.insertText(`${second.slice(0, 3)} ${second.slice(3)} `);
  await expect(tab(page, 'Messages')).toBeVisible();
});

test('the dev inbox lists the demo people and shows a code as it arrives', async ({ device }) => {
  const [inbox, app] = await Promise.all([device({ viewport: COMPUTER }), device()]);
  await inbox.goto(localUrl(ports.inbox));
  await expect(inbox.getByText('grace@harbor.example')).toBeVisible();

  const email = newEmail();
  await app.goto('/');
  await field(app, 'Work email or phone').fill(email);
  const code = await catchCode(email, () => button(app, 'Send code').click());
  await expect(inbox.getByRole('listitem').filter({ hasText: email })).toContainText(code);
});

test('signing out offline asks about unsent items, and leaves nothing for the next person', async ({
  signedIn,
}) => {
  const { ann, dan, chat, path } = await addCrew(({ ben }) => [
    { from: ben, body: 'Secret plans' },
  ]);
  const page = await signedIn(ann, { path, viewport: COMPUTER });
  await expect(message(page, 'Secret plans')).toBeVisible();
  await tab(page, 'Me$').click();
  await expect(button(page, 'Sign out')).toBeVisible();

  await page.context().setOffline(true);
  await tab(page, 'Messages').click();
  await row(page, 'Crew').click();
  await sendText(page, 'Secret answer');
  await composer(page).fill('Secret draft');
  await tab(page, 'Me$').click();
  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText('You have 1 unsent item.');
  await button(page.getByRole('dialog'), 'Sign out').click();

  await expect(field(page, 'Work email or phone')).toBeVisible();
  const storage = () => storedOnDevice(page);
  await expect.poll(storage).not.toMatch(new RegExp(`Secret|${ann.id}`));

  await page.context().setOffline(false);
  await enterContactAndCode(page, dan.email);
  await expect(page.getByText('No conversations yet')).toBeVisible();
  expect(await storedMessages(chat)).toHaveLength(1);
});

test('signing out in one tab signs the other out too', async ({ device }) => {
  const { ann } = (await addCompany({ ann: {} })).people;
  const first = await device();
  await signIn(first, ann, '/me');
  const second = await first.context().newPage();
  await second.goto('/');
  await expect(second.getByText('No conversations yet')).toBeVisible();

  await button(first, 'Sign out').click();
  await button(first.getByRole('dialog'), 'Sign out').click();
  await expect(field(second, 'Work email or phone')).toBeVisible();
});
