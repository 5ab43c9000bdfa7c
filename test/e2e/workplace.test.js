import { HOUR } from '@muster/domain/time';
import { judged, punchesOf, workplaceWith } from '../../dev/data/attendance.js';
import { addChat } from '../../dev/data/chat.js';
import { storeAll } from '../../dev/data/company.js';
import { announcementOf, leaveOn, reportOf, requestOf, taskOf } from '../../dev/data/office.js';
import { customerOf, leadOf, orderOf } from '../../dev/data/sales.js';
import { button, field, row, tab } from '../../dev/drive/app.js';
import { storedOnDevice } from '../../dev/drive/storage.js';
import { fetchRows } from '../../functions/platform/database.js';
import { expect, test } from '../support/browser.js';
import { addOffice, expectNotices, MONDAY } from '../support/office.js';
import { checkScreen } from '../support/screens.js';
import { askForLeave, grantLeave, midWorkday } from '../support/workday.js';

test('workplace: Needs you lists what waits, and approving takes three taps from Messages', async ({
  signedIn,
}) => {
  const { fields, today } = midWorkday();
  const { company, ada, max, eve, joe } = await addOffice({}, fields);
  await storeAll([
    ...[eve, joe].map((from) => requestOf(company, { from, ...leaveOn(MONDAY) })),
    taskOf(company, { from: ada, to: [max], dueAt: Date.now() - HOUR }),
    taskOf(company, { from: ada, to: [max], title: 'Not yet due' }),
    reportOf(company, { from: eve, periodStart: today }),
    announcementOf(company, { from: ada }),
    ...punchesOf(
      company,
      eve,
      judged([{ kind: 'in', at: Date.now() - HOUR }], workplaceWith(fields)),
    ),
  ]);
  const page = await signedIn(max);

  await tab(page, 'Work, 7 new').click();
  for (const title of [
    '1 task due',
    '1 unread report',
    '1 unread announcement',
    'You have not clocked in',
    'Today’s report',
    'Late: 1',
    'Missing: 1',
  ]) {
    await expect(row(page, title)).toBeVisible();
  }
  await row(page, '2 requests to approve').click();
  await button(page, 'Approve').first().click();

  await button(page, 'Back').click();
  await expect(tab(page, 'Work, 6 new')).toBeVisible();
});

test('workplace: the unread list says who is away, and Remind reaches only those at work, once', async ({
  signedIn,
}) => {
  const { fields, today } = midWorkday();
  const evenings = workplaceWith({ ...fields, workStart: '18:00', workEnd: '22:00' });
  const { company, ada, max, pat, eve, joe } = await addOffice(
    { pat: { workplaceId: 'evenings' } },
    { ...fields, workplaces: { evenings } },
  );
  await grantLeave(max, joe, today, { leaveType: 'sick' });
  const chat = await addChat(company, {
    name: 'Crew',
    members: [eve, ada, pat, joe],
    messages: [{ from: eve, body: 'Dock 2 is closed' }],
  });
  const page = await signedIn(eve, { path: `/chat/${chat.id}` });

  await button(page, '3 unread').click();
  await expect(page.getByRole('dialog')).toContainText(
    /Ada TesterAt work.*Pat TesterOff shift.*Joe TesterOn leave until/,
  );
  await checkScreen(page, 'why-unread');
  await button(page, 'Remind 1 at work').click();
  await expectNotices(company, ada).toEqual(['Eve Tester asks you to read a message']);
  await expectNotices(company, pat).toEqual([]);
  await button(page, 'Close').click();
  await button(page, '3 unread').click();
  await expect(page.getByText('Those at work were reminded.')).toBeVisible();

  await page.goto(`/people/${joe.id}`);
  await expect(page.getByText('On leave until')).toBeVisible();
  await page.goto('/new-chat');
  await row(page, 'On leave until').click();
  await expect(field(page, 'Message')).toBeVisible();
  await expect(page.getByText('On leave until')).toBeVisible();
  expect((await page.textContent('body')) + (await storedOnDevice(page))).not.toMatch(/\bsick\b/i);
});

test('workplace: leave covers itself, and a task due during it warns first', async ({
  signedIn,
}) => {
  const { fields, inDays } = midWorkday();
  const { company, ada, max, pat, eve, joe } = await addOffice({}, fields);
  await askForLeave(eve, MONDAY);
  const [manager, head] = await Promise.all([
    signedIn(max, { path: '/my-requests/leave/new' }),
    signedIn(ada, { path: '/approvals' }),
  ]);

  await manager.getByLabel('Last day').fill(inDays(3));
  await row(manager, 'Deputy').click();
  await row(manager, pat.name).click();
  await button(manager, 'Send for approval').click();
  await expect(row(head, max.name)).toContainText('Deputy: Pat Tester');
  await button(head, 'Approve').click();
  await expectNotices(company, pat).toContain('Eve Tester needs your approval');
  await askForLeave(joe, MONDAY);
  await expectNotices(company, pat).toContain('Joe Tester needs your approval');

  await head.goto('/new-task');
  await row(head, 'Assignees').click();
  await head.getByRole('checkbox', { name: max.name }).click();
  await button(head, 'Done (1)').click();
  await expect(head.getByRole('alert')).toHaveText('Max Tester will be on leave when this is due.');
  await expect(button(head, 'Assign anyway')).toBeVisible();
});

test('workplace: the report drafts itself, and goes only when its author sends it', async ({
  signedIn,
}) => {
  const { fields } = midWorkday();
  const { company, max, eve } = await addOffice({}, fields);
  const now = Date.now();
  const customer = customerOf(company, { owner: eve, name: 'Walter Ames' });
  const task = taskOf(company, { from: max, to: [eve] });
  await storeAll([
    task,
    leadOf(company, { owner: eve }),
    orderOf(company, { customer, amount: 1200, closedAt: now }),
    ...punchesOf(
      company,
      eve,
      judged(
        [
          { kind: 'in', at: now - 2 * HOUR },
          { kind: 'out', at: now },
        ],
        workplaceWith(fields),
      ),
    ),
  ]);
  const page = await signedIn(eve, { path: `/tasks/${task[0].id}` });
  await button(page, 'Mark as done').click();
  await expect(page.getByText('Finished by')).toBeVisible();
  await button(page, 'Back').click();
  await row(page, 'Today’s report').click();

  const draft =
    'Finished:\n- Count aisle 7\n\nNew leads:\n- Nadia Frost\n\nWon:\n- Walter Ames, $1,200.00\n\nWorked 2 h.';
  const reports = () => fetchRows(company.ref.collection('reports'));
  await expect(field(page, 'Report')).toHaveValue(draft);
  expect(await reports()).toEqual([]);
  await field(page, 'Report').fill(`${draft} A good day.`);
  await button(page, 'Submit report').click();
  await expect.poll(reports).toMatchObject([{ text: `${draft} A good day.` }]);
});
