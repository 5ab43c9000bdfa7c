import { addChat } from '../../dev/data/chat.js';
import { button, COMPUTER, enterContactAndCode, field, row, tab } from '../../dev/drive/app.js';
import { catchCode } from '../../dev/drive/backend.js';
import { composer, history, message } from '../../dev/drive/chat.js';
import { storedOnDevice } from '../../dev/drive/storage.js';
import { expect, expectRefusals, test } from '../support/browser.js';
import {
  addAnnsCompany,
  auditLines,
  chooseFile,
  newEmail,
  storedMembers,
} from '../support/organisation.js';
import { checkScreen } from '../support/screens.js';
import { newPhone } from '../support/server.js';

const DEPARTMENTS = [
  { id: 'operations', name: 'Operations' },
  { id: 'warehouse', name: 'Warehouse', parentId: 'operations' },
  { id: 'sales', name: 'Sales' },
];

const option = (page, name) => page.getByRole('radio', { name, exact: true });

const confirm = (page, label) => button(page.getByRole('dialog'), label).click();

async function prove(page, label, contact) {
  await field(page, label).fill(contact);
  const code = await catchCode(contact, () => button(page, 'Send code').click());
  await field(page, '6-digit code').fill(code);
}

test('screens: a sheet is imported, its person accepts, and their phone leads to the same account', async ({
  signedIn,
  device,
}) => {
  const { ann } = await addAnnsCompany();
  const [email, phone] = [newEmail(), newPhone()];
  const page = await signedIn(ann, { path: '/admin/import' });
  expectRefusals(page, 'admin');
  await chooseFile(page, 'staff.pdf', ['Not a sheet']);
  await expect(page.getByRole('alert')).toContainText('cannot be read');
  await checkScreen(page, 'import');

  await chooseFile(page, 'staff.csv', [
    'Who;E-Mail;Mobile;Job Title;Department;Manager',
    `François Girard;${email};${phone};Buyer;Operations > Purchasing;Mei Lin`,
    `Mei Lin;${newEmail()};;Director;Operations;`,
  ]);
  await expect(page.getByText('No column of names was recognised')).toBeVisible();
  await expect(button(page, 'Import')).toBeDisabled();
  await option(page, 'Columns').click();
  await row(page, /^Who/).click();
  await option(page, 'Name').click();
  await option(page, 'All').click();
  await expect(page.getByText('2 new, 2 new departments')).toBeVisible();
  await checkScreen(page, 'import-preview');
  await button(page, 'Import').click();
  await expect(button(page, 'Invite them')).toBeVisible();
  await page.goto('/admin/members');
  await expect(row(page, 'François Girard')).toContainText('Not signed in');

  const [laptop, mobile] = await Promise.all([device(), device()]);
  await Promise.all([laptop.goto('/'), mobile.goto('/me')]);
  await enterContactAndCode(laptop, email);
  await expect(laptop.getByText('Join Acme')).toBeVisible();
  await checkScreen(laptop, 'invitation');
  await button(laptop, 'Accept and join').click();
  await expect(tab(laptop, 'Messages')).toBeVisible();
  await expect(row(page, 'François Girard')).toContainText('Employee');

  await enterContactAndCode(mobile, phone);
  await expect(mobile.getByText('Is this you?')).toBeVisible();
  await checkScreen(mobile, 'link-account');
  await prove(mobile, 'The email or phone you joined with', email);
  await expect(mobile.getByText('Buyer, Acme')).toBeVisible();
});

test('screens: an import asks who a namesake is, and lists what it skips', async ({ signedIn }) => {
  const { ann } = await addAnnsCompany({ ben: { title: 'Driver' } });
  const page = await signedIn(ann, { path: '/admin/import' });
  await chooseFile(page, 'hr.csv', [
    'Employee #,Name,Email,Department,Status',
    `1,Ben Tester,${newEmail()},Sales > Suport,Active`,
    `2,Tom Becker,${newEmail()},,Inactive`,
    'Total,2',
  ]);
  await expect(button(page, 'Import')).toBeDisabled();
  await checkScreen(page, 'import-question');
  await row(page, 'Row 2: Ben Tester').click();
  await checkScreen(page, 'import-choices');
  await page.getByRole('radio', { name: 'The same person' }).click();
  await expect(page.getByText('Sales > Suport', { exact: true })).toBeVisible();
  await checkScreen(page, 'import-answered');
  await page.getByText('Skipped 2').click();
  await expect(page.getByText('Their status is “Inactive”.')).toBeVisible();
  await checkScreen(page, 'import-skipped');
  await button(page, 'Import').click();
  await expect(page.getByText('Import finished')).toBeVisible();
  await expect(page.getByText('1 changed, 2 skipped, 2 new departments')).toBeVisible();
});

test('screens: all namesakes are matched at once, and the same sheet then changes nothing', async ({
  signedIn,
}) => {
  const { company, ann } = await addAnnsCompany({ ben: {}, cat: {} });
  const page = await signedIn(ann, { path: '/admin/import' });
  const sheet = ['Name,Email', `Ben Tester,${newEmail()}`, `Cat Tester,${newEmail()}`];
  await chooseFile(page, 'hr.csv', sheet);
  await expect(page.getByText('2 rows are left out')).toBeVisible();
  await checkScreen(page, 'import-namesakes');
  await button(page, 'All are the same people').click();
  await button(page, 'Import').click();
  await expect(button(page, 'See the members')).toBeVisible();
  expect(await storedMembers(company)).toHaveLength(3);

  await page.reload();
  await chooseFile(page, 'hr.csv', sheet);
  await expect(page.getByText('Muster already matches this sheet.')).toBeVisible();
});

test('a role change and a removal reach an open app at once', async ({ signedIn }) => {
  const { company, ann, ben } = await addAnnsCompany({ ben: {} });
  const chat = await addChat(company, {
    name: 'Crew',
    members: [ann, ben],
    messages: [{ from: ben, body: 'Secret plans' }],
  });
  const [annPage, benPage] = await Promise.all([
    signedIn(ann, { path: '/admin/members', viewport: COMPUTER }),
    signedIn(ben, { path: `/chat/${chat.id}`, viewport: COMPUTER }),
  ]);
  expectRefusals(benPage, 'rules');
  async function makeBen(role) {
    await row(annPage, 'Ben Tester').click();
    await option(annPage, role).click();
    await button(annPage, 'Save').click();
  }

  await makeBen('Admin');
  await tab(benPage, 'Admin').click();
  await row(benPage, 'Audit log').click();
  await expect(benPage.getByText('Changed Ben Tester (role: admin)')).toBeVisible();
  await makeBen('Employee');
  await expect(benPage.getByRole('main').getByText('Not available')).toBeVisible();
  await expect(tab(benPage, 'Admin')).toBeHidden();

  await tab(benPage, 'Messages').click();
  await row(benPage, 'Crew').click();
  await expect(message(benPage, 'Secret plans')).toBeVisible();
  const storage = () => storedOnDevice(benPage);
  await expect.poll(storage).toContain('Secret');

  await row(annPage, 'Ben Tester').click();
  await button(annPage, 'Remove member').click();
  await button(annPage, 'Remove Ben Tester').click();
  await expect(field(benPage, 'Work email or phone')).toBeVisible();
  await expect.poll(storage).not.toMatch(new RegExp(`Secret|${ben.id}`));

  await tab(annPage, 'Messages').click();
  await row(annPage, 'Crew').click();
  await expect(message(annPage, 'Secret plans')).toContainText('Former member');
  await expect(history(annPage)).toContainText('Ben Tester left the company');
});

test('screens: the directory counts, unfolds, searches offline and opens a chat', async ({
  signedIn,
}) => {
  const { ben } = await addAnnsCompany(
    {
      ben: { departmentId: 'operations', manager: 'ann', title: 'Shift lead' },
      zoe: {
        name: 'Zoë O’Neil',
        title: 'Packer',
        phone: '+12015550123',
        departmentId: 'warehouse',
        manager: 'ben',
        userId: null,
      },
    },
    { departments: DEPARTMENTS },
  );
  const page = await signedIn(ben, { path: '/directory' });
  await button(page, 'Operations, 2 people').click();
  await expect(button(page, 'Warehouse, 1 person')).toBeVisible();
  await expect(button(page, 'Call Zoë O’Neil')).toBeEnabled();

  await page.context().setOffline(true);
  for (const text of ['ONEIL zoe', 'pack', '555-0123']) {
    await page.getByRole('searchbox').fill(text);
    await expect(page.getByText('1 person')).toBeVisible();
    await expect(row(page, 'Zoë O’Neil')).toBeVisible();
  }
  await row(page, 'Zoë O’Neil').click();
  await expect(page.getByText('+1 201 555 0123')).toBeVisible();
  await expect(row(page, 'Ben Tester')).toBeVisible();
  await button(page, 'Chat').click();
  await expect(composer(page)).toBeVisible();
});

test('screens: an admin runs the company from a phone, and each change is logged', async ({
  signedIn,
}) => {
  const { ann } = await addAnnsCompany(
    { ben: { title: 'Driver', manager: 'ann' } },
    { departments: DEPARTMENTS },
  );
  const page = await signedIn(ann, { path: '/me/admin' });
  expectRefusals(page, 'admin');
  await row(page, 'Name and region').click();
  await row(page, 'Time zone').click();
  await expect(page.getByRole('radio', { checked: true })).toBeInViewport();
  await page.getByRole('searchbox').fill('berlin');
  await page.getByRole('radio', { name: 'Europe/Berlin' }).click();
  await button(page, 'Save').click();

  await row(page, /^Departments/).click();
  await row(page, 'Sales').click();
  await button(page, 'Add a sub-department').click();
  await field(page, 'Name').fill('Export');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await button(page, 'Back').click();

  await row(page, /^Members/).click();
  await button(page, 'Add a member').click();
  await field(page, 'Name').fill('Cat Roy');
  await button(page, 'Add member').click();
  await expect(page.getByText('An email or a phone number is needed')).toBeVisible();
  await checkScreen(page, 'new-member');
  await field(page, 'Email').fill(newEmail());
  await button(page, 'Add member').click();

  await button(page, 'Move several').click();
  for (const name of [/^Ben Tester/, /^Cat Roy/])
    await page.getByRole('checkbox', { name }).click();
  await checkScreen(page, 'members');
  await button(page, 'Department').click();
  await button(page, 'Move').click();
  await expect(page.getByText('Choose where they move to.')).toBeVisible();
  await row(page, 'Department: Choose').click();
  await option(page, 'Sales > Export').click();
  await button(page, 'Move').click();
  await button(page, 'Back').click();

  await row(page, 'Export staff').click();
  const [file] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Excel workbook').click(),
  ]);
  expect(file.suggestedFilename()).toBe('staff.xlsx');
  await row(page, 'Audit log').click();
  for (const line of [
    'to Europe/Berlin',
    'Added the department Export',
    'Moved Ben Tester and Cat Roy to Sales > Export',
  ]) {
    await expect(page.getByText(line)).toBeVisible();
  }
});

test('screens: a member changes their name, adds a phone and deletes their account', async ({
  signedIn,
}) => {
  const { company, ben } = await addAnnsCompany({ ben: {} });
  const page = await signedIn(ben, { path: '/me/profile' });
  await field(page, 'Your name').fill('\u200b');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('is required');
  await field(page, 'Your name').fill(' Benjamin  Ito ');
  await button(page, 'Save').click();
  await expect(page.getByText('Benjamin Ito')).toBeVisible();
  await expect
    .poll(() => auditLines(company))
    .toEqual(['Changed their name from Ben Tester to Benjamin Ito']);

  await row(page, 'Account and sign-in').click();
  await row(page, 'Add your phone number').click();
  await prove(page, 'New phone number', newPhone());
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(row(page, 'Change your phone number')).toContainText('+1 201');

  await button(page, 'Delete account').click();
  await confirm(page, 'Delete account');
  await expect(page.getByText('Your account was deleted.')).toBeVisible();
});
