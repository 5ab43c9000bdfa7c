import { randomUUID } from 'node:crypto';
import { HOUR } from '@muster/domain/time';
import { OFFICE } from '../../dev/data/attendance.js';
import { storeAll } from '../../dev/data/company.js';
import { drawnPhoto } from '../../dev/data/media.js';
import { announcementOf, taskOf } from '../../dev/data/office.js';
import { button, field, row } from '../../dev/drive/app.js';
import { chooseFiles } from '../../dev/drive/media.js';
import { expect, test } from '../support/browser.js';
import { addDawn, linkSentTo, willing } from '../support/frontLine.js';
import { linesOf } from '../support/requests.js';
import { checkScreen, expectText } from '../support/screens.js';

const AT_WORK = {
  permissions: ['geolocation'],
  geolocation: { latitude: OFFICE.officeLat, longitude: OFFICE.officeLng, accuracy: 10 },
};

test('front line: a sick call before 05:00 ends with a covered 06:00 shift and a right timesheet, and the lead has done nothing', async ({
  signedIn,
}) => {
  const { ada, eve, kim, today, as } = await addDawn({ kim: willing() });
  await as(ada, 'payroll.savePayCycle', { cycle: 'weekly', since: today });
  const [page, colleague] = await Promise.all([
    signedIn(eve, { path: '/shifts' }),
    signedIn(kim, { path: '/work' }),
  ]);
  await button(page, 'I can’t come').click();
  await checkScreen(page, 'sick-call');
  await page.context().setOffline(true);
  await button(page, 'Report sick').click();
  await expectText(page, 'Nobody has been told yet');
  await expect(button(page, 'Call Max Tester')).toBeVisible();
  await checkScreen(page, 'sick-call-offline');
  await page.context().setOffline(false);
  await expectText(page, 'Max Tester has been told');

  await row(colleague, '1 shift offered to you').click();
  await expectText(colleague, '7.5 h that week with it');
  await checkScreen(colleague, 'offer');
  await button(colleague, 'Yes, I will take it').click();
  await expectText(colleague, 'The shift is yours.');

  const days = linesOf(await as(ada, 'payroll.exportPeriod', { date: today, format: 'csv' }));
  const cellsOf = ({ name }, ...columns) => {
    const cells = days.find((line) => line.includes(name) && line.includes(today)).split(',');
    return columns.map((column) => cells[days[0].split(',').indexOf(column)]);
  };
  expect(cellsOf(eve, 'Leave hours', 'Leave: sick', 'Absent')).toEqual(['7.5', '1', '0']);
  expect(cellsOf(kim, 'Scheduled hours', 'Overtime hours')).toEqual(['7.5', '0']);
});

test('front line: nobody accepts, so the lead is alerted, sees each step, and takes over', async ({
  signedIn,
  device,
}) => {
  const { max, kim, callInSick } = await addDawn({
    kim: willing({ userId: null, language: 'es' }),
  });
  await callInSick();
  const [page, phone] = await Promise.all([
    signedIn(max, { path: '/work' }),
    device({ javaScriptEnabled: false }),
  ]);
  await expect(row(page, '1 shift without cover')).toBeVisible();
  await expect(button(page, 'See the shift')).toBeHidden();

  await phone.goto(await linkSentTo(kim.phone));
  await button(phone, 'No, no puedo').click();
  await expect(phone.getByRole('status')).toHaveText('Has dicho que no.');
  await button(page, 'See the shift').click();
  await button(page, 'Confirm').click();
  for (const step of [
    'SMS to Kim Tester',
    'Kim Tester said no',
    'Given by link',
    'Max Tester was alerted',
  ])
    await expectText(page, step);
  await checkScreen(page, 'cover');
  await button(page, 'Take over').click();
  await button(page.getByRole('dialog'), 'Take over').click();
  await expectText(page, 'Max Tester took over');
});

test('front line: the night shift’s note, a notice and a task greet a clock-in that is made offline', async ({
  signedIn,
}) => {
  const { company, ada, max, eve, joe } = await addDawn({}, { joe: 'N' });
  await storeAll([
    announcementOf(company, {
      from: ada,
      title: 'New fire exits',
      mustConfirm: true,
      isStanding: true,
      audience: [`member:${eve.id}`],
    }),
    taskOf(company, { from: max, to: [eve], title: 'Count aisle 7', dueAt: Date.now() + 5 * HOUR }),
    taskOf(company, {
      from: max,
      to: [eve],
      title: 'For next week',
      dueAt: Date.now() + 150 * HOUR,
    }),
  ]);
  const [night, page] = await Promise.all([
    signedIn(joe, { path: '/check-in', ...AT_WORK }),
    signedIn(eve, { path: '/work', ...AT_WORK }),
  ]);
  await button(night, 'Clock In').click();
  await expectText(night, 'Clocked in');
  await button(night, 'Clock Out').click();
  await expect(row(night, 'Today’s report')).toBeVisible();
  await field(night, 'For the next shift').fill('Dock 2 is still closed');
  await button(night, 'Add photos').click();
  await chooseFiles(night, 'Photo library', [drawnPhoto()]);
  await expectText(night, '1 of 9');
  await checkScreen(night, 'shift-end');
  await button(night, 'Leave the note').click();
  await expect(field(night, 'For the next shift')).toHaveValue('');

  await row(page, /^Briefing/).click();
  await expect(page.getByRole('article').locator('img')).toBeVisible();
  await button(page, 'Back').click();
  await page.context().setOffline(true);
  await row(page, /^Check-in/).click();
  await button(page, 'Clock In').click();
  for (const text of ['Dock 2 is still closed', 'New fire exits', 'Count aisle 7'])
    await expectText(page, text);
  await expect(row(page, 'For next week')).toBeHidden();
  await checkScreen(page, 'briefing');

  await page.context().setOffline(false);
  await button(night, 'Delete this note').click();
  await button(night, 'Delete').click();
  await expect(page.getByText('Dock 2 is still closed')).toBeHidden();
});

test('front line: a roll-call asks those who have not punched, who answer by link or are seen safe', async ({
  signedIn,
  device,
}) => {
  const { max, kim, as } = await addDawn(
    { kim: willing({ userId: null }) },
    { joe: 'N', kim: 'N' },
  );
  const sendId = randomUUID();
  await as(max, 'alerts.startRollCall', {
    sendId,
    workplaceId: 'main',
    channel: 'sms',
    text: 'Fire in bay 3',
  });
  const [page, phone] = await Promise.all([
    signedIn(max, { path: `/roll-calls/${sendId}` }),
    device(),
  ]);
  await expectText(page, 'On the rota, and not clocked in');
  await phone.goto(await linkSentTo(kim.phone));
  await checkScreen(phone, 'answer-link');
  await button(phone, 'I am safe').click();
  await expect(row(page, 'Kim Tester')).toContainText('Given by link');

  await row(page, 'Joe Tester').click();
  await button(page, 'I have seen them safe').click();
  await expectText(page, '2 of 2 safe');
  await checkScreen(page, 'roll-call-unpunched');
  const [, ...lines] = linesOf(await as(max, 'alerts.exportRollCall', { sendId, format: 'csv' }));
  expect(lines).toEqual([
    expect.stringMatching(/^Joe.*,no,.*,safe,.*,,Max Tester$/),
    expect.stringContaining(kim.phone),
  ]);
});
