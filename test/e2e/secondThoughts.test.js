import { MINUTE } from '@muster/domain/time';
import { addRollCall, addUrgentSend } from '../../dev/data/alerts.js';
import { OFFICE } from '../../dev/data/attendance.js';
import { addChat } from '../../dev/data/chat.js';
import { storeAll } from '../../dev/data/company.js';
import { leaveOn, reportOf, requestOf, taskOf } from '../../dev/data/office.js';
import { customerOf, orderOf } from '../../dev/data/sales.js';
import { button, field, row, tab } from '../../dev/drive/app.js';
import { callerFor } from '../../dev/drive/backend.js';
import { composer, message, sendText } from '../../dev/drive/chat.js';
import { doubleTap } from '../../dev/drive/mishaps.js';
import { fetchRow, fetchRows } from '../../functions/platform/database.js';
import { expect, expectRefusals, test } from '../support/browser.js';
import { addCrew, storedMessages } from '../support/chat.js';
import { addOffice, MONDAY } from '../support/office.js';
import { checkScreen } from '../support/screens.js';

const expectStored = (ref) => expect.poll(() => fetchRow(ref));

test('screens: a draft holds only what was typed, says so, and belongs to its own record', async ({
  signedIn,
}) => {
  const { company, ada, eve } = await addOffice({}, OFFICE);
  const customer = customerOf(company, { owner: ada });
  const order = orderOf(company, { customer, amount: 500 });
  await storeAll([customer, order]);
  const page = await signedIn(ada, { path: `/orders/${order[0].id}` });

  await button(page, 'Edit').click();
  await field(page, 'Amount').fill('5');
  await button(page, 'Back').click();
  await button(page, 'Mark as won').click();
  await expectStored(order[0]).toMatchObject({ status: 'won' });
  const { closedAt } = await fetchRow(order[0]);
  await button(page, 'Edit').click();
  await expect(page.getByRole('alert')).toContainText('Your unsaved changes were restored');
  await checkScreen(page, 'restored-draft');
  await button(page, 'Discard them').click();
  await field(page, 'Description').fill('Pallets');
  await button(page, 'Save order').click();
  await expectStored(order[0]).toMatchObject({
    title: 'Pallets',
    amount: 500,
    status: 'won',
    closedAt,
  });

  await page.goto('/my-requests/correction/new?date=2026-12-16');
  await field(page, 'Reason').fill('Forgot');
  await page.goto('/my-requests/correction/new?date=2026-12-08');
  await expect(page.getByLabel('Shift date')).toHaveValue('2026-12-08');
  await expect(field(page, 'Reason')).toHaveValue('');

  const eveRef = company.ref.collection('members').doc(eve.id);
  await page.goto(`/admin/members/${eve.id}`);
  await field(page, 'Job title').fill('Picker');
  await storeAll([[eveRef, { name: 'Eve Ng', updatedAt: Date.now() }, { merge: true }]]);
  await expect(field(page, 'Name')).toHaveValue('Eve Ng');
  await button(page, 'Save').click();
  await expectStored(eveRef).toMatchObject({ name: 'Eve Ng', title: 'Picker' });

  await page.goto('/workplace/main');
  await field(page, 'Holiday').fill('2099-12-24');
  await button(page, 'Save workplace').click();
  await expectStored(company.ref).toMatchObject({ holidays: ['2099-12-24'] });
});

test('notification settings from two devices both hold', async ({ signedIn }) => {
  const { company, eve } = await addOffice();
  const [phone, computer] = [
    await signedIn(eve, { path: '/me/notifications' }),
    await signedIn(eve, { path: '/me/notifications' }),
  ];
  const flip = (page, name) => page.getByRole('switch', { name, exact: true }).click();
  const settings = company.ref.collection(`members/${eve.id}/settings`).doc('notifications');

  await expect(phone.getByText('Hide previews')).toBeVisible();
  await phone.context().setOffline(true);
  await flip(phone, 'Tasks');
  await flip(phone, 'Quiet hours');
  await flip(computer, 'Reports');
  await flip(computer, 'Hide previews');
  await expectStored(settings).toMatchObject({ hidePreviews: true });
  await phone.context().setOffline(false);
  await expectStored(settings).toMatchObject({
    hidePreviews: true,
    hasQuietHours: true,
    silencedKinds: ['tasks', 'reports'],
  });
});

test('screens: a report is read only in the version seen, and an edit that it cuts short is kept', async ({
  signedIn,
}) => {
  const { company, eve, max } = await addOffice();
  const [ref, fields] = reportOf(company, { from: eve, periodStart: '2027-01-04' });
  await storeAll([[ref, fields]]);
  const [author, manager] = await Promise.all([
    signedIn(eve, { path: `/reports/${ref.id}` }),
    signedIn(max, { path: '/reports?show=received' }),
  ]);
  expectRefusals(manager, 'reports');
  await expect(row(manager, 'Eve Tester')).toBeVisible();
  await manager.context().setOffline(true);
  await row(manager, 'Eve Tester').click();
  await expect(manager.getByText('All went well.')).toBeVisible();
  await button(manager, 'Back').click();

  await button(author, 'Edit').click();
  await field(author, 'Report').fill('The forklift broke.');
  await button(author, 'Update report').click();
  await expectStored(ref).toMatchObject({ revision: 2 });
  await Promise.all([
    manager.waitForResponse((response) => response.request().postData()?.includes('markRead')),
    manager.context().setOffline(false),
  ]);
  await expect(row(manager, 'Eve Tester')).toContainText('Unread');
  expect(await fetchRow(ref)).toMatchObject({ readAt: null });

  await button(author, 'Edit').click();
  await field(author, 'Report').fill('It is mended now.');
  await row(manager, 'Eve Tester').click();
  await expect(author.getByText('This report has been read')).toBeVisible();
  await checkScreen(author, 'report-read-meanwhile');
  await button(author, 'Post as a comment').click();
  await expect(manager.getByText('It is mended now.')).toBeVisible();
});

test('a second tap does nothing to what has taken the first one’s place', async ({ signedIn }) => {
  const { company, ada, max, eve, joe } = await addOffice();
  const task = taskOf(company, { from: ada, to: [max] });
  await storeAll([
    task,
    ...[eve, joe].map((from) => requestOf(company, { from, ...leaveOn(MONDAY) })),
  ]);
  const page = await signedIn(max, { path: `/tasks/${task[0].id}` });
  const valuesOf = async (collection, name) =>
    (await fetchRows(company.ref.collection(collection))).map((each) => each[name]).sort();

  await doubleTap(button(page, 'Start'));
  await expect(button(page, 'Mark as done')).toBeVisible();
  await expectStored(task[0]).toMatchObject({ status: 'in_progress' });

  await page.goto('/approvals');
  await doubleTap(button(page, 'Approve').first(), 300);
  await expect(button(page, 'Approve')).toHaveCount(1);
  await expect(button(page, 'Approve')).toBeEnabled();
  expect(await valuesOf('requests', 'status')).toEqual(['approved', 'pending']);

  const chat = await addChat(company, {
    members: [ada, max],
    messages: [{ from: ada, body: 'Call me' }],
  });
  for (const channel of ['sms', 'call'])
    await addUrgentSend(company, { message: chat.messages[0], channel, alerts: [{ to: max }] });
  await addRollCall(company, {
    from: ada,
    createdAt: Date.now(),
    endedAt: null,
    alerts: [{ to: max, answer: 'help' }],
  });
  await expect(page.getByText('2 more waiting')).toBeVisible();
  await doubleTap(button(page, 'Confirm'));
  await expect(page.getByText('1 more waiting')).toBeVisible();
  await doubleTap(button(page, 'Confirm'));
  await expect(page.getByText('has been told that you need help')).toBeVisible();
});

test('screens: a recording that is interrupted, or reaches its limit, waits to be sent', async ({
  signedIn,
}) => {
  const { ann, chat, path } = await addCrew();
  const page = await signedIn(ann, { path, permissions: ['microphone'] });
  const waiting = page.getByRole('slider', { name: 'Position in the clip' });
  async function record() {
    await button(page, 'Record a voice clip').click();
    await expect(page.getByRole('timer')).not.toHaveText('0:00');
  }
  await page.clock.install();

  await composer(page).fill('Hello');
  await doubleTap(button(page, 'Send'), 150);
  await expect(message(page, 'Hello')).toContainText('2 unread');
  await expect(page.getByRole('timer')).toBeHidden();

  await record();
  await button(page, 'Group info').click();
  await button(page, 'Back').click();
  await expect(waiting).toBeVisible();
  await button(page, 'Discard the recording').click();

  await record();
  await page.clock.fastForward(MINUTE);
  await expect(waiting).toBeVisible();
  await checkScreen(page, 'recording-waits');
  expect(await storedMessages(chat)).toHaveLength(1);
  await button(page, 'Send').click();
  await expect
    .poll(() => storedMessages(chat))
    .toMatchObject([{ body: 'Hello' }, { kind: 'voice' }]);
});

test('screens: all that is unsent or refused is in one list, to copy, edit, resend or delete', async ({
  signedIn,
}) => {
  const { company, max, eve } = await addOffice();
  const chat = await addChat(company, { name: 'Crew', members: [max, eve] });
  await storeAll([requestOf(company, { from: eve, ...leaveOn(MONDAY) })]);
  const page = await signedIn(eve, {
    path: `/chat/${chat.id}`,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  expectRefusals(page, 'rules', 'requests');
  const item = (name) => page.getByRole('article', { name });

  await expect(composer(page)).toBeVisible();
  await page.context().setOffline(true);
  await sendText(page, 'The gate code is 4512');
  await button(page, 'Back').click();
  await tab(page, 'Work').click();
  await button(page, 'Leave').click();
  await button(page, 'New request').click();
  await page.getByLabel('First day').fill(MONDAY);
  await button(page, 'Send for approval').click();
  await expect(page.getByText('Sending').filter({ visible: true })).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await expect(row(page, '2 items not sent')).toContainText('Waiting for a connection');

  await (
    await callerFor(max)
  )('teams.removeMember', { conversationId: chat.id, memberId: eve.id });
  await page.context().setOffline(false);
  await row(page, '2 failed').click();
  await expect(item('Message')).toContainText('You can no longer send messages to this chat.');
  await expect(item('leave')).toContainText('This overlaps your pending leave');
  await checkScreen(page, 'unsent');

  await button(item('Message'), 'Copy').click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe('The gate code is 4512');
  await button(item('Message'), 'Delete').click();
  await button(page.getByRole('dialog'), 'Delete').click();
  await button(item('leave'), 'Edit').click();
  await page.getByLabel('First day').fill('2099-01-06');
  await button(page, 'Send for approval').click();
  await expect(page.getByText('Everything has been sent')).toBeVisible();
  expect(await fetchRows(company.ref.collection('requests'))).toHaveLength(2);
});
