import { formOf } from '@muster/domain/reports/templates';
import { addCompany, storeAll, unsignedStaff } from '../../dev/data/company.js';
import { drawnPhoto } from '../../dev/data/media.js';
import { pointsOf, reportOf } from '../../dev/data/office.js';
import { button, COMPUTER, field, row } from '../../dev/drive/app.js';
import { chooseFiles } from '../../dev/drive/media.js';
import { fetchCount, fetchRows } from '../../functions/platform/database.js';
import { expect, test } from '../support/browser.js';
import { addOffice, expectNotices } from '../support/office.js';
import { checkScreen, expectText } from '../support/screens.js';
import { assign } from '../support/tasks.js';
import { midWorkday } from '../support/workday.js';

const box = (page, name) => page.getByRole('checkbox', { name });

test('follow-through: a daily checklist for 15 people is set up once, in at most 15 taps', async ({
  signedIn,
}) => {
  const driver = { manager: 'max', departmentId: 'yard' };
  const { people } = await addCompany(
    { max: { role: 'manager' }, eve: driver, ...unsignedStaff(14, () => driver) },
    { ...midWorkday().fields, departments: [{ id: 'yard', name: 'Yard' }] },
  );
  const [page, assignee] = await Promise.all([
    signedIn(people.max, { path: '/work' }),
    signedIn(people.eve, { path: '/work' }),
  ]);
  let taps = 0;
  const tap = (control) => control.click().then(() => (taps += 1));

  await tap(button(page, 'Tasks'));
  await tap(button(page, 'New task'));
  await field(page, 'Title').fill('Forklift check');
  await tap(box(page, 'It repeats'));
  await tap(row(page, 'Assignees'));
  await tap(box(page, 'Yard'));
  await tap(button(page, 'Done'));
  await expectText(page, '15 of them report to you.');
  for (const label of ['Tyres and forks', 'Horn and lights', 'Brakes']) {
    await tap(button(page, 'Tick'));
    await page.keyboard.insertText(label);
  }
  await checkScreen(page, 'series-form');
  await tap(button(page, 'Assign task'));
  expect(taps).toBeLessThanOrEqual(15);
  await expect(page.getByRole('gridcell', { name: /To do$/ })).toHaveCount(15);

  await row(assignee, '1 task due').click();
  for (const label of ['Tyres and forks', 'Horn and lights', 'Brakes'])
    await box(assignee, label).click();
  await button(assignee, 'Finish my part').click();
  await expectText(assignee, '1 of 15 done');
  await button(assignee, 'Back').click();
  await expect(row(assignee, '1 task due')).toBeHidden();
  await page.reload();
  await expect(page.getByRole('gridcell', { name: /^Eve Tester.*Done$/ })).toBeVisible();
  await checkScreen(page, 'series-history');
});

test('follow-through: a checklist is filled in offline, and its creator sees the problem, the photo and who is missing', async ({
  signedIn,
}) => {
  const { company, max, eve, joe } = await addOffice();
  const checklist = pointsOf({
    Horn: 'tick',
    Brakes: 'tick',
    'Hour meter': 'number',
    Battery: 'photo',
    Driver: 'signature',
  });
  const taskId = await assign(max, [eve, joe], { checklist });
  const [page, creator] = await Promise.all([
    signedIn(eve, { path: '/tasks' }),
    signedIn(max, { path: `/tasks/${taskId}`, viewport: COMPUTER }),
  ]);
  await expectText(page, '0 of 2 done');
  await page.context().setOffline(true);
  await row(page, 'Forklift check').click();
  await box(page, 'Horn').click();
  await button(page, 'Finish my part').click();
  await expectText(page, '“Brakes” has no answer yet.');

  async function answer(point, fillIn) {
    await point.click();
    await fillIn();
    await button(page, 'Save').click();
  }
  await answer(button(page, 'Report a problem: Brakes'), () =>
    field(page, 'Problem').fill('Soft at the end of the pedal'),
  );
  await answer(row(page, 'Hour meter'), () => field(page, 'Hour meter').fill('1,204.5'));
  await answer(row(page, 'Battery'), async () => {
    await button(page, 'Add photos').click();
    await chooseFiles(page, 'Photo library', [drawnPhoto('receipt')]);
    await expect(button(page, 'Remove photo 1')).toBeVisible();
  });
  await answer(row(page, 'Driver'), async () => {
    await button(page, 'Sign').click();
    await field(page, 'Or type your full name').fill('Eve Tester');
    await button(page, 'Done').click();
  });
  await expectText(page, '5 of 5');
  await checkScreen(page, 'checklist');
  await button(page, 'Finish my part').click();
  await expect(button(page, 'Reopen')).toBeVisible();
  await page.context().setOffline(false);

  await expectText(creator, '1 of 2 done');
  await expectNotices(company, max).toEqual(['Eve Tester reports a problem']);
  await checkScreen(creator, 'task-progress');
  await row(creator, /^Eve Tester.*Problem/).click();
  await expectText(creator, '1,204.5');
  await expect(button(creator, 'Photo 1').locator('img')).toHaveJSProperty('naturalWidth', 480);
  await button(creator, 'Close').click();
  await button(creator, 'Remind 1 person').click();
  await expectNotices(company, joe).toContain('Max Tester is waiting for your part of a task');

  await button(creator, 'Attach to the comment').click();
  await button(creator, 'Add photos or files').click();
  await chooseFiles(creator, 'Photo library', [drawnPhoto('receipt')]);
  await expect(button(creator, 'Remove photo 1')).toBeVisible();
  await button(creator, 'Post comment').click();
  await expect(page.getByRole('article').locator('img')).toHaveJSProperty('naturalWidth', 480);
});

test('follow-through: 22 reports are read with no tap but scrolling', async ({ signedIn }) => {
  const company = await addCompany({
    max: { role: 'manager' },
    ...unsignedStaff(22, () => ({ manager: 'max' })),
  });
  const { max, ...team } = company.people;
  await storeAll(
    Object.values(team).map((from) => reportOf(company, { from, periodStart: '2026-06-01' })),
  );
  const unread = () => fetchCount(company.ref.collection('reports').where('readAt', '==', null));
  const page = await signedIn(max, { path: '/work' });
  await row(page, '22 unread reports').click();
  await expectText(page, '19 unread reports');
  await checkScreen(page, 'report-feed');
  expect(await unread()).toBeGreaterThan(15);

  await page.mouse.move(200, 400);
  const [first, second] = await Promise.all(
    [0, 1].map((index) => button(page, 'Give a thumbs-up').nth(index).boundingBox()),
  );
  for (let read = 3; read < 22; read += 2) {
    await page.mouse.wheel(0, 2 * (second.y - first.y));
    await expect.poll(unread).toBeLessThanOrEqual(Math.max(20 - read, 0));
  }
  await expectText(page, 'All are read');
});

test('follow-through: a report by template reaches its readers, gets a thumbs-up in place, and is totalled', async ({
  signedIn,
}) => {
  const { fields, today } = midWorkday();
  const { company, ada, pat, eve, joe } = await addOffice({}, fields);
  const [page, author] = await Promise.all([
    signedIn(ada, { path: '/admin/report-templates' }),
    signedIn(eve, { path: '/work' }),
  ]);
  await button(page, 'Start from an example').click();
  await field(page, 'Name of the template').fill('Picking report');
  await row(page, 'Copies').click();
  await box(page, ada.name).click();
  await row(page, /^Done/).click();
  await button(page, 'Save').click();

  await row(author, /Picking report.*Due today by 5:00/).click();
  await expectText(author, 'It also goes to Ada Tester.');
  await field(author, 'Orders handled').fill('120');
  await row(author, 'Copies').click();
  await box(author, pat.name).click();
  await row(author, /^Done/).click();
  await checkScreen(author, 'report-by-template');
  await button(author, 'Submit report').click();
  await expectNotices(company, pat).toEqual(['Eve Tester sent a daily report']);

  await page.goto('/received-reports');
  await button(page, 'Give a thumbs-up').click();
  await field(page, 'Add a comment').fill('Well done');
  await button(page, 'Post comment').click();
  await expectNotices(company, eve).toEqual([
    'Ada Tester gave your report a thumbs-up',
    'Ada Tester commented on a report',
  ]);

  const [template] = await fetchRows(company.ref.collection('reportTemplates'));
  await storeAll([
    reportOf(company, {
      from: joe,
      periodStart: today,
      form: formOf(template),
      answers: { fcount: 1000.5 },
    }),
  ]);
  await page.goto('/report-totals');
  await expect(button(page, 'Orders handled: 1,120.5')).toBeVisible();
  await checkScreen(page, 'report-totals-full');
});
