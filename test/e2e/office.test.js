import { storeAll } from '../../dev/data/company.js';
import { drawnPhoto } from '../../dev/data/media.js';
import { reportOf, taskOf } from '../../dev/data/office.js';
import { button, field, row, tab } from '../../dev/drive/app.js';
import { callerFor } from '../../dev/drive/backend.js';
import { chooseFiles, recordClip } from '../../dev/drive/media.js';
import { expect, expectRefusals, test } from '../support/browser.js';
import { noticesOf } from '../support/notices.js';
import { addOffice, expectNotices, MONDAY } from '../support/office.js';
import { checkScreen } from '../support/screens.js';
import { midWorkday } from '../support/workday.js';

const shown = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true });

async function comment(page, text) {
  await field(page, 'Add a comment').fill(text);
  await button(page, 'Post comment').click();
}

test('acceptance 6: a daily report with 2 images and a clip is unread, then read for its author', async ({
  signedIn,
}) => {
  const { company, eve, max } = await addOffice();
  const [author, manager] = await Promise.all([
    signedIn(eve, { path: '/work', permissions: ['microphone'] }),
    signedIn(max, { path: '/reports' }),
  ]);
  await button(author, 'Reports').click();
  await button(author, 'Write a report').click();
  await field(author, 'Report').fill('Aisle 7 is counted.');
  await button(author, 'Add photos').click();
  await chooseFiles(author, 'Photo library', [drawnPhoto('shelves'), drawnPhoto('receipt')]);
  await expect(button(author, 'Remove photo 2')).toBeVisible();
  await recordClip(author);
  await expect(button(author, 'Remove clip 1')).toBeVisible();
  await expect(button(author, `Send to: ${max.name}`)).toBeVisible();
  await checkScreen(author, 'write-report');
  await button(author, 'Submit report').click();
  await expect(row(author, 'Daily report')).toContainText('Unread');

  await tab(manager, 'Received').click();
  await expect(row(manager, eve.name)).toContainText('Unread');
  await row(manager, eve.name).click();
  await expect(row(author, 'Daily report')).toContainText(/Read$/);
  await expect(button(manager, 'Photo 2').locator('img')).toHaveJSProperty('naturalWidth', 480);
  await button(manager, 'Play').click();
  await expect(button(manager, 'Pause')).toBeVisible();

  await comment(manager, 'Thank you');
  await checkScreen(manager, 'report');
  await row(author, 'Daily report').click();
  await expect(author.getByRole('article')).toContainText('Thank you');
  await expect(button(author, 'Edit')).toBeHidden();
  await expectNotices(company, max).toEqual(['Eve Tester sent a daily report']);
  await expectNotices(company, eve).toEqual(['Max Tester commented on a report']);
});

test('a report is edited until it is read, and an edit that comes too late fails with its text kept', async ({
  signedIn,
}) => {
  const { company, eve, max } = await addOffice();
  const [ref, fields] = reportOf(company, { from: eve, periodStart: '2027-01-04' });
  await storeAll([[ref, fields]]);
  const page = await signedIn(eve, { path: `/reports/${ref.id}` });
  expectRefusals(page, 'rules');
  async function edit(text) {
    await button(page, 'Edit').click();
    await field(page, 'Report').fill(text);
    await button(page, 'Update report').click();
  }
  await edit('In time');
  await expect.poll(async () => (await ref.get()).get('text')).toBe('In time');

  await page.context().setOffline(true);
  await edit('Too late');
  await (
    await callerFor(max)
  )('reports.markRead', { reportId: ref.id, revision: 2 });
  await page.context().setOffline(false);
  await expect(page.getByText('Failed. The report was read')).toBeVisible();
  await expect(shown(page, 'Too late')).toBeVisible();
  expect((await ref.get()).get('text')).toBe('In time');
});

test('screens: someone with no manager picks a recipient, and reminds those who have not reported', async ({
  signedIn,
}) => {
  const { today: periodStart, fields } = midWorkday();
  const { company, ada, max, pat } = await addOffice({}, fields);
  await storeAll([reportOf(company, { from: max, periodStart })]);
  const page = await signedIn(ada, { path: '/reports', timezoneId: fields.timeZone });
  const heldDraft = new Promise((resolve) =>
    page.route('**/us-central1/reports', resolve, { times: 1 }),
  );
  await button(page, 'Write a report').click();
  await button(page, 'Submit report').click();
  const errors = page.getByRole('alert');
  await expect(errors).toHaveText([/Write something/, 'Choose who gets this report.']);

  // A draft that arrives late answers only the error about the text.
  await (await heldDraft).fulfill({ json: { result: { text: 'Counted aisle 7' } } });
  await expect(field(page, 'Report')).toHaveValue('Counted aisle 7');
  await expect(errors).toHaveText(['Choose who gets this report.']);

  await page.goto('/missing-reports');
  await expect(shown(page, pat.name)).toBeVisible();
  await checkScreen(page, 'missing-reports');
  await button(page, 'Remind 1 person').click();
  await expect
    .poll(() => noticesOf(company, pat))
    .toMatchObject([{ path: `/write-report?type=daily&periodStart=${periodStart}` }]);
});

test('acceptance 7: a peer cannot be picked for a task, and a subordinate carries one out', async ({
  signedIn,
}) => {
  const { company, max, eve, pat } = await addOffice();
  await storeAll([
    taskOf(company, { from: max, to: [eve], title: 'Sweep the yard', dueAt: Date.now() - 1000 }),
  ]);
  const [manager, worker] = await Promise.all([
    signedIn(max, { path: '/tasks' }),
    signedIn(eve, { path: '/tasks' }),
  ]);
  await button(manager, 'New task').click();
  await field(manager, 'Title').fill('Count aisle 7');
  await manager.reload();
  await row(manager, 'Assignees').click();
  await expect(manager.getByRole('dialog').getByRole('checkbox')).toHaveText([
    /Eve Tester/,
    /Joe Tester/,
  ]);
  await manager.getByRole('checkbox', { name: eve.name }).click();
  await manager.getByRole('searchbox').fill(pat.name);
  await expect(manager.getByText('Nobody found')).toBeVisible();
  await button(manager, 'Done (1)').click();
  await manager.getByLabel('Due date').fill(MONDAY);
  await manager.getByRole('radio', { name: 'High' }).click();
  await button(manager, 'Assign task').click();

  await expect(row(worker, 'Count aisle 7')).toContainText('Jan 5, 2099, 5:30 PM. High priority');
  await expect(row(worker, 'Sweep the yard')).toContainText('Overdue');
  await expect(button(worker, 'New task')).toBeHidden();
  await worker.context().setOffline(true);
  await row(worker, 'Count aisle 7').click();
  await button(worker, 'Start').click();
  await comment(worker, '412 boxes');
  await button(worker, 'Mark as done').click();
  await worker.context().setOffline(false);

  await expect(shown(manager, 'Finished by Eve Tester')).toBeVisible();
  await expect(manager.getByRole('article')).toContainText('412 boxes');
  await expectNotices(company, max).toContain('Eve Tester finished a task');
});

test('screens: an announcement is unread until opened, and its admin sees and reminds the rest', async ({
  signedIn,
}) => {
  const { company, ada, eve, joe } = await addOffice();
  const path = '/announcements';
  const [admin, reader] = await Promise.all([signedIn(ada, { path }), signedIn(eve, { path })]);
  await expect(shown(reader, 'No announcements yet')).toBeVisible();
  await button(admin, 'New announcement').click();
  await field(admin, 'Title').fill('Fire drill');
  await field(admin, 'Text').fill('Gather in the car park.');
  await button(admin, 'Publish').click();
  await row(admin, 'Fire drill').click();
  await expect(shown(admin, 'Read by 0 of 4')).toBeVisible();

  await expect(row(reader, 'Fire drill')).toContainText('Unread');
  await expect(button(reader, 'New announcement')).toBeHidden();
  await row(reader, 'Fire drill').click();
  await expect(row(admin, 'Not read by 3')).toContainText('Joe Tester, Max Tester and Pat Tester');
  await button(reader, 'Back').click();
  await expect(row(reader, 'Fire drill')).not.toContainText('Unread');

  await button(admin, 'Remind 3 people').click();
  await expectNotices(company, joe).toContain('Please read this announcement');
  await expectNotices(company, eve).toEqual(['New announcement']);
  await button(admin, 'Delete announcement').click();
  await button(admin, 'Delete').click();
  await expect(shown(reader, 'No announcements yet')).toBeVisible();
});
