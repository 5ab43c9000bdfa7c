import { button, COMPUTER, enterContactAndCode, field, row, tab } from '../../dev/drive/app.js';
import { catchCode, deliveriesTo } from '../../dev/drive/backend.js';
import { storedOnDevice, untilCached } from '../../dev/drive/storage.js';
import { sendInvitations } from '../../functions/auth/sendInvitations.js';
import { fetchRecordsWith } from '../../functions/directory/members.js';
import { companyRef, fetchRow, fetchRows } from '../../functions/platform/database.js';
import { expect, expectRefusals, test } from '../support/browser.js';
import { addAnnsCompany, chooseFile, newEmail, storedMembers } from '../support/organisation.js';
import { checkScreen } from '../support/screens.js';
import { newPhone, withSettings } from '../support/server.js';

const dialog = (page) => page.getByRole('dialog');

const option = (page, name) => page.getByRole('radio', { name });

const checkbox = (page, name) => page.getByRole('checkbox', { name });

const countTaps = (page) =>
  page.addInitScript(() => {
    window.taps = 0;
    window.addEventListener('pointerdown', () => (window.taps += 1), true);
  });

// A person also taps into the two fields that have no focus, and on the file in the system's picker.
const UNSEEN_TAPS = 3;

test('moving in: from nothing to 200 people in two workplaces, invited and in their chats, in 30 taps', async ({
  device,
}) => {
  const staff = Array.from({ length: 199 }, (_, index) => ({
    name: `Person ${index}`,
    email: index < 180 ? newEmail() : '',
    phone: index < 180 ? '' : newPhone(),
    site: index % 2 ? 'North depot' : 'Head office',
  }));
  const page = await device();
  await countTaps(page);
  await page.goto('/');
  await enterContactAndCode(page, newEmail());
  await tab(page, 'Create a company').click();
  await field(page, 'Your name').fill('Robin Vale');
  await field(page, 'Company name').fill('Harbor');
  await button(page, 'Create company').click();
  await button(page, 'Set up Harbor').click();
  await expect(row(page, 'Add your people')).toBeVisible();
  await checkScreen(page, 'set-up');

  await row(page, 'Workplace and hours').click();
  await option(page, 'Anywhere').click();
  await button(page, 'Suggest public holidays').click();
  await expect(checkbox(page, 'Christmas Day').first()).toBeChecked();
  await checkScreen(page, 'set-up-holidays');
  await row(page, /^Add \d+ holidays/).click();
  await button(page, 'Save workplace').click();

  await row(page, 'Add your people').click();
  await chooseFile(page, 'staff.csv', [
    'Name,Email,Phone,Site',
    ...staff.map((person) => Object.values(person).join()),
  ]);
  await button(page, 'Import').click();
  await button(page, 'Invite them').click();
  await button(page, 'Invite 199 people').click();
  await expect(dialog(page)).toContainText('180 by mail and 19 by SMS');
  await button(page, 'Send').click();
  await expect(page.getByText('199 invitations sent.')).toBeVisible();
  await checkScreen(page, 'invitations-sent');
  await button(page, 'Back').click();

  await row(page, 'Start the company’s chats').click();
  await button(page, 'Start 3 chats').click();
  await expect(row(page, 'Start the company’s chats')).toContainText('Done');
  await expect(page.getByText('1 of 200 signed in')).toBeVisible();
  await checkScreen(page, 'set-up-nearly');
  await row(page, 'Who sees which app').click();
  await button(page, 'Keep it so').click();
  await expect(page.getByText('Needs you')).toBeVisible();
  await expect(page.getByText('Set up Harbor')).toBeHidden();
  expect((await page.evaluate(() => window.taps)) + UNSEEN_TAPS).toBeLessThanOrEqual(30);

  const [{ companyId }] = await fetchRecordsWith('email', staff[1].email);
  const company = companyRef(companyId);
  await expect.poll(() => fetchRow(company)).toMatchObject({ isSettingUp: false });
  const chats = await fetchRows(company.collection('conversations'));
  expect(chats.map(({ memberIds }) => memberIds.length).sort()).toEqual([101, 200, 99]);
  expect(await deliveriesTo(staff.at(-1).phone)).toMatchObject([{ type: 'sms' }]);

  const hire = await device();
  await hire.goto('/');
  await enterContactAndCode(hire, staff[1].email);
  await button(hire, 'Accept and join').click();
  await expect(row(hire, 'Everyone')).toBeVisible();
  await expect(row(hire, 'North depot')).toBeVisible();
});

test('moving in: bad cells are mended, emptied or skipped in the table, and Excel’s plain CSV reads right', async ({
  signedIn,
}) => {
  const { company, ann } = await addAnnsCompany({}, { country: 'PL' });
  const page = await signedIn(ann, { path: '/admin/import', viewport: COMPUTER });
  const lines = [
    'Name;Email;Phone;Job title;Department',
    `Iñigo Peña;${newEmail()};;Driver;Transport`,
    ...['Bo Ek', 'Cy Tan', 'Di Fox'].map(
      (name, index) => `${name};${newEmail()};44.1632.96000${index};Packer;Warehouse`,
    ),
    'Ed Ray;ed.acme.test;;Buyer;Purchasing',
  ];
  await chooseFile(page, 'hr.csv', Buffer.from(lines.join('\r\n'), 'latin1'));
  await expect(page.getByText('Read as Central European text: Ińigo Peńa.')).toBeVisible();
  await checkScreen(page, 'import-table');
  await button(page, 'Encoding').click();
  await option(page, /^Western European$/).click();
  await expect(page.getByRole('cell', { name: 'Iñigo Peña', exact: true })).toBeVisible();
  await button(page, 'Import the rest').click();
  await expect(page.getByText('4 rows were left out.')).toBeVisible();
  await checkScreen(page, 'import-left-out');
  await button(page, 'Mend them').click();

  await page.getByRole('cell', { name: 'ed.acme.test', exact: true }).click();
  await checkScreen(page, 'import-row');
  await field(dialog(page), 'Email').fill(newEmail());
  await button(dialog(page), 'Save').click();
  await row(page, 'Row 5: Di Fox').click();
  await button(dialog(page), 'Skip this row').click();
  await button(page, 'Go without “Phone” in 2 rows').waitFor();
  await expect.poll(() => storedOnDevice(page)).toContain('skippedRows');
  await page.reload();
  await button(page, 'Continue').waitFor();
  await checkScreen(page, 'import-kept');
  await button(page, 'Continue').click();
  await button(page, 'Go without “Phone” in 2 rows').click();
  await button(page, 'Import').click();
  await expect(page.getByText('3 new, 1 unchanged, 1 skipped')).toBeVisible();
  const names = (await storedMembers(company)).map(({ name }) => name);
  expect(names.sort()).toEqual(['Ann Tester', 'Bo Ek', 'Cy Tan', 'Ed Ray', 'Iñigo Peña']);
  await expect.poll(() => storedOnDevice(page)).not.toContain('skippedRows');
});

test('moving in: an invitation’s link fills in sign-in, and can stop invitations', async ({
  device,
}) => {
  const { company, ann, ben } = await addAnnsCompany({
    ben: { userId: null, email: '', phone: newPhone() },
  });
  await withSettings({ APP_URL: process.env.MUSTER_WEB_URL }, () =>
    sendInvitations.run({ company: company.ref, caller: ann, input: { memberIds: [ben.id] } }),
  );
  const page = await device();
  await page.goto((await deliveriesTo(ben.phone))[0].text.match(/http\S+/)[0]);
  await expect(field(page, 'Work email or phone')).toHaveValue(ben.phone);
  await button(page, 'Stop these invitations').click();
  await button(page, 'Stop them').click();
  await expect(page.getByText('gets no more invitations')).toBeVisible();
  await checkScreen(page, 'invitation-link');

  const code = await catchCode(ben.phone, () => button(page, 'Send code').click());
  await field(page, '6-digit code').fill(code);
  await button(page, 'Accept and join').click();
  await expect(tab(page, 'Messages')).toBeVisible();
  await expect(page).toHaveURL('/');
});

test('moving in: the company’s link asks for approval, and Welcome notices an invitation meanwhile', async ({
  signedIn,
  device,
}) => {
  const { ann } = await addAnnsCompany({ ben: { userId: null } });
  const other = await addAnnsCompany({}, { name: 'Globex' });
  const permissions = ['clipboard-read', 'clipboard-write'];
  const [annPage, page] = await Promise.all([
    signedIn(ann, { path: '/admin/invitations', permissions }),
    device(),
  ]);
  await annPage.getByRole('switch', { name: 'Require approval' }).click();
  await expect(annPage.getByRole('switch', { name: 'Require approval' })).toBeChecked();
  await row(annPage, 'Invite code').click();
  await button(annPage, 'Copy link').click();
  await button(annPage, 'Close').click();

  const email = newEmail();
  await page.goto(
    (await annPage.evaluate(() => navigator.clipboard.readText())).match(/http\S+/)[0],
  );
  await enterContactAndCode(page, email);
  await field(page, 'Your name').fill('Dan Roe');
  await other.asAnn('admin.addMember', { memberId: crypto.randomUUID(), name: 'Dan', email });
  await button(page, 'Join company').click();
  await expect(page.getByText('Waiting for approval')).toBeVisible();
  await expect(annPage.getByText(email)).toBeVisible();
  await checkScreen(annPage, 'join-requests');
  await expect(page.getByText('Globex has invited you.')).toBeVisible();
  await checkScreen(page, 'join-waiting');

  await button(annPage, 'Let Dan Roe join').click();
  await expect(tab(page, 'Messages')).toBeVisible();
  await expect(annPage.getByText('2 of 3 signed in')).toBeVisible();
});

test('moving in: a picker has no Leads, and a duty opens the console to paste people in', async ({
  signedIn,
}) => {
  const departments = [
    { id: 'sales', name: 'Sales' },
    { id: 'warehouse', name: 'Warehouse' },
  ];
  const { ann, ben } = await addAnnsCompany(
    { ben: { departmentId: 'warehouse' }, cat: { departmentId: 'sales', userId: null } },
    { departments },
  );
  const [annPage, benPage] = await Promise.all([
    signedIn(ann, { path: '/admin/apps' }),
    signedIn(ben, { path: '/work', permissions: ['clipboard-read', 'clipboard-write'] }),
  ]);
  await expect(button(benPage, 'Leads')).toBeVisible();
  await row(annPage, /^Leads/).click();
  await checkbox(annPage, 'Sales').click();
  await checkScreen(annPage, 'audience');
  await button(annPage, 'Save').click();
  await expect(button(benPage, 'Leads')).toBeHidden();
  await benPage.goto('/edit-lead');
  await expect(benPage.getByText('Not available')).toBeVisible();

  await Promise.all([annPage.goto(`/admin/members/${ben.id}`), benPage.goto('/admin/import')]);
  await checkbox(annPage, 'People').click();
  await checkScreen(annPage, 'duties');
  await button(annPage, 'Save').click();
  const cells = `Name\tEmail\tDepartment\nDan Roe\t${newEmail()}\tSales\n`;
  await benPage.evaluate((text) => navigator.clipboard.writeText(text), cells);
  await button(benPage, 'Paste cells').click();
  await button(benPage, 'Import').click();
  await expect(benPage.getByText('Import finished')).toBeVisible();

  await benPage.goto('/new-group');
  await row(benPage, /^Members:/).click();
  await option(benPage, 'Departments').click();
  await checkbox(benPage, 'Sales').click();
  await checkScreen(benPage, 'picker-departments');
  await button(benPage, 'Done (2)').click();
  await expect(row(benPage, 'Members: Cat Tester and Dan Roe')).toBeVisible();
});

test('moving in: a lost phone with the app open wipes itself when the others are signed out', async ({
  signedIn,
}) => {
  const { ben } = await addAnnsCompany({ ben: {} });
  const phone = await signedIn(ben, { path: '/edit-lead' });
  expectRefusals(phone, 'auth', 'rules');
  await field(phone, 'Name').fill('A secret lead');
  await untilCached(phone, 'members');
  expect(await storedOnDevice(phone)).toMatch(/A secret lead.*Ann Tester/s);

  const laptop = await signedIn(ben, { path: '/me/devices' });
  await expect(laptop.getByText('Last used: Today')).toBeVisible();
  await checkScreen(laptop, 'devices');
  await row(laptop, 'Sign out other devices').click();
  await button(dialog(laptop), 'Sign out other devices').click();

  await expect(phone.getByText('This device was signed out.')).toBeVisible();
  await expect.poll(() => storedOnDevice(phone)).not.toMatch(/A secret lead|Ann Tester/);
  await expect(laptop.getByText('Last used')).toBeHidden();
  await laptop.reload();
  await expect(laptop.getByText('This one')).toBeVisible();
});
