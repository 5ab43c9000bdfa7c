import { text as readText } from 'node:stream/consumers';
import { describeMonth } from '@muster/domain/attendance/days';
import { currentAccount } from '@muster/domain/attendance/today';
import {
  addDays,
  clockAt,
  dateAt,
  endOfMonth,
  formatDate,
  formatTime,
  instantOf,
  shiftDate,
  startOfMonth,
  startOfWeek,
} from '@muster/domain/calendar';
import { MINUTE } from '@muster/domain/time';
import fc from 'fast-check';
import { fromOffice, judged, OFFICE, punchesOf, workplaceWith } from '../../dev/data/attendance.js';
import { addChat } from '../../dev/data/chat.js';
import { storeAll } from '../../dev/data/company.js';
import { asShown, button, COMPUTER, field, row, tab } from '../../dev/drive/app.js';
import { mapFacts } from '../../functions/attendance/facts.js';
import { fetchRow, fetchRows, fetchRowsById } from '../../functions/platform/database.js';
import { expect, test } from '../support/browser.js';
import { drawnMonths, liveThrough } from '../support/drawnMonths.js';
import { addOffice } from '../support/office.js';
import { checkScreen } from '../support/screens.js';
import { midWorkday } from '../support/workday.js';

function spot(north, east = 0, accuracy = 10) {
  const { lat, lng } = fromOffice(north, east);
  return { latitude: lat, longitude: lng, accuracy };
}

const checkInAt = (geolocation) => ({
  path: '/check-in',
  permissions: ['geolocation'],
  geolocation,
});
const stored = (company, collection) => fetchRows(company.ref.collection(collection));

test('acceptance 8: 1 km from the office a note is required, and the record is out of range', async ({
  signedIn,
}) => {
  const { company, eve, max } = await addOffice({}, midWorkday().fields);
  const [page, manager] = await Promise.all([
    signedIn(eve, checkInAt(spot(1000, 0, 450))),
    signedIn(max, { path: '/team-today' }),
  ]);
  await expect(page.getByText('1 km from the office')).toBeVisible();
  await button(page, 'Clock In').click();
  await expect(page.getByRole('alert')).toContainText('only known to 450 m');

  // The punch is made in a dead zone, five minutes before it arrives.
  await page.clock.setSystemTime(Date.now() - 5 * MINUTE);
  await page.context().setOffline(true);
  await page.context().setGeolocation(spot(1000));
  await button(page, 'Retry').click();
  await button(page, 'Save the record').click();
  await expect(page.getByText('A note is required.')).toBeVisible();
  await field(page, 'Note').fill('At the depot');
  await button(page, 'Save the record').click();
  await expect(page.getByText('Sending')).toBeVisible();
  await page.context().setOffline(false);

  await expect
    .poll(() => stored(company, 'attendance'))
    .toMatchObject([{ kind: 'in', inRange: false, note: 'At the depot' }]);
  await expect(manager.getByText('Out of range: At the depot')).toContainText('Made offline');
  await expect(button(manager, 'Missing: 1')).toBeVisible();
});

test('acceptance 9: with location denied, Check-in shows the banner and the other tabs work', async ({
  signedIn,
}) => {
  const { eve } = await addOffice({}, OFFICE);
  const page = await signedIn(eve, { path: '/work', permissions: [] });
  await button(page, 'Check-in').click();
  await expect(page.getByRole('alert')).toContainText('Location is off');
  await expect(button(page, 'Open settings')).toBeVisible();
  for (const control of [
    button(page, 'Clock In'),
    button(page, 'Clock Out'),
    page.getByRole('switch'),
  ])
    await expect(control).toBeDisabled();

  await button(page, 'Back').click();
  await tab(page, 'Messages').click();
  await expect(page.getByText('No conversations yet')).toBeVisible();
});

test('screens: a route is recorded across a restart, shared in a chat, and ended by Clock Out', async ({
  signedIn,
}) => {
  const { company, eve, max } = await addOffice({}, { ...OFFICE, radiusM: 1000 });
  const chat = await addChat(company, { name: 'Field', members: [eve, max] });
  const [page, viewer] = await Promise.all([
    signedIn(eve, checkInAt(spot(0))),
    signedIn(max, { path: `/chat/${chat.id}` }),
  ]);
  async function moveTo(position, distance) {
    // A leap is believed once a second fix confirms it.
    await expect(async () => {
      await page.context().setGeolocation(position);
      await expect(page.getByText(`Recording, ${distance}.`)).toBeVisible({ timeout: 300 });
    }).toPass({ intervals: [100] });
  }

  await button(page, 'Clock In').dblclick();
  await expect(page.getByText('Clocked in at')).toBeVisible();
  await page.getByRole('switch').click();
  await expect(page.getByText('Recording, 0 m.')).toBeVisible();
  await moveTo(spot(0), '0 m');
  await moveTo(spot(400), '400 m');
  await page.reload();
  await expect(page.getByRole('switch')).toBeChecked();
  await page.context().setOffline(true);
  await moveTo(spot(400, -700), '1.1 km');
  await page.context().setOffline(false);
  await moveTo(spot(-300, -700), '1.8 km');
  await checkScreen(page, 'check-in');

  await row(page, 'Post the route').click();
  await button(page, 'Post in a chat').click();
  await page.getByRole('checkbox', { name: 'Field' }).click();
  await button(page, 'Send (1)').click();
  await expect(viewer.getByRole('article')).toContainText('Route, 1.8 km');
  await expect(viewer.getByRole('article').locator('img')).toHaveJSProperty('naturalHeight', 380);
  await checkScreen(viewer, 'route-in-chat');

  await button(page, 'Back').click();
  await button(page, 'Clock Out').click();
  await expect(page.getByRole('switch')).not.toBeChecked();
  await page.context().setGeolocation(spot(5000));
  await button(page, 'Past routes').click();
  await expect(row(page, '1.8 km')).toBeVisible();
  await expect
    .poll(async () => (await stored(company, 'attendance')).map(({ kind }) => kind).sort())
    .toEqual(['in', 'out']);
  await expect.poll(() => stored(company, 'trackPoints')).toHaveLength(4);
});

test('screens: an admin is led to set the location, and adds a night shift', async ({
  signedIn,
}) => {
  const { company, ada, eve } = await addOffice();
  const page = await signedIn(ada, checkInAt(spot(0)));
  await expect(button(page, 'Clock In')).toBeDisabled();
  await button(page, 'Set it').click();
  await button(page, 'Use where I am').click();
  await expect(field(page, 'Location')).toHaveValue('40.70000, -74.14000');
  await page.getByLabel('Holiday', { exact: true }).fill('2099-12-24');
  await button(page, 'Add').click();
  await button(page, 'Save workplace').click();
  await expect(page.getByText('In range')).toBeVisible();

  await row(page, 'Workplaces').click();
  await button(page, 'New workplace').click();
  await field(page, 'Name').fill('Nights');
  await page.getByLabel('Start', { exact: true }).fill('22:00');
  await page.getByRole('checkbox', { name: 'Sat' }).click();
  await row(page, 'Who works here').click();
  await page.getByRole('checkbox', { name: eve.name }).click();
  await button(page, 'Done (1)').click();
  await button(page, 'Save workplace').click();
  await expect(row(page, 'Nights')).toContainText('10:00 PM to 5:30 PM, 1 person');
  expect(Object.values((await fetchRow(company.ref)).workplaces)).toMatchObject([
    { workdays: [1, 2, 3, 4, 5, 6], holidays: ['2099-12-24'] },
  ]);
});

test('screens: a wrong punch is corrected, and reaches the timesheet and its export', async ({
  signedIn,
}) => {
  const { company, ada, max } = await addOffice({}, OFFICE);
  const workplace = workplaceWith();
  const lastMonth = shiftDate(startOfMonth(dateAt(Date.now(), workplace.timeZone)), { months: -1 });
  const monday = startOfWeek(addDays(lastMonth, 10));
  const made = [
    ['in', '09:15'],
    ['out', '22:00'],
  ].map(([kind, clock]) => ({ kind, at: instantOf(monday, clock, workplace.timeZone) }));
  await storeAll(punchesOf(company, max, judged(made, workplace)));
  const [page, admin] = await Promise.all([
    signedIn(max, { path: '/month' }),
    signedIn(ada, { path: '/approvals', viewport: COMPUTER }),
  ]);

  await button(page, 'Earlier').click();
  await button(page, `${asShown(() => formatDate(monday, 'MMMMd'))} Late`).click();
  await button(page, 'Ask for a correction').click();
  await page.getByRole('radio', { name: 'Out at 10:00 PM' }).click();
  await page.getByLabel('Time', { exact: true }).fill('17:45');
  await field(page, 'Reason').fill('I clocked out from home');
  await checkScreen(page, 'correction-form');
  await button(page, 'Send for approval').click();
  await row(admin, 'Clock-out at 5:45 PM, in place of 10:00 PM').click();
  await expect(admin.getByRole('group', { name: 'Before' })).toContainText('12 h 45 min');
  await expect(admin.getByRole('group', { name: 'After' })).toContainText('8 h 30 min');
  await checkScreen(admin, 'correction');
  await button(admin, 'Approve').click();
  await expect(admin.getByText('Approved by')).toBeVisible();

  await admin.goto('/timesheet');
  await button(admin, 'Earlier').click();
  const worked = button(admin.getByRole('row', { name: max.name }), 'Worked: 8:30 h');
  await expect(worked).toBeVisible();
  const [download] = await Promise.all([
    admin.waitForEvent('download'),
    button(admin, 'CSV').click(),
  ]);
  expect(await readText(await download.createReadStream())).toMatch(/Max Tester,.*,8\.5,1,0,/);
  await worked.click();
  await expect(admin.getByText('Clocked in at 9:15 AM')).toBeVisible();
  await expect(row(admin, 'Clocked out at 5:45 PM')).toContainText('Corrected');
  await expect(admin.getByText('Struck')).toBeVisible();
  await checkScreen(admin, 'corrected-month');
});

test('after drawn months, every screen gives each person the same day and the same month', async ({
  signedIn,
}) => {
  const [drawn] = fc.sample(drawnMonths, {
    seed: Number(process.env.PROPERTY_SEED ?? 1),
    numRuns: 1,
  });
  // Late in the morning, no shift begins or ends while the screens are read.
  const { company, staff, months } = await liveThrough(
    { ...drawn, timeZone: midWorkday().fields.timeZone },
    Date.now(),
  );
  const admin = await signedIn(company.people.ada, { path: '/team-today', viewport: COMPUTER });
  const punchesIn = (text) =>
    text.match(/Clocked (in|out) at \d+:\d\d [AP]M(?!\s*No longer)/g) ?? [];
  const accounts = await mapFacts(
    company.ref,
    await fetchRowsById(
      company.ref.collection('members'),
      staff.map(({ id }) => id),
    ),
    { startDate: months[0], endDate: endOfMonth(months.at(-1)) },
    (facts) => ({ day: currentAccount(facts), ...describeMonth(months.at(-1), facts) }),
  );
  const titlesOf = ({ day: { punches, workplace } }) =>
    punches.map(
      ({ kind, at }) =>
        `Clocked ${kind} at ${asShown(() => formatTime(clockAt(at, workplace.timeZone)))}`,
    );
  const expectPunches = (page, titles) =>
    expect.poll(async () => punchesIn(await page.locator('body').innerText())).toEqual(titles);
  async function expectFigures(scope, { worked, late, absent, leave, flagged }) {
    const hours = `${Math.floor(worked / 60)}:${String(worked % 60).padStart(2, '0')} h`;
    for (const label of [
      `Worked: ${hours}`,
      `Late: ${late}`,
      `Absent: ${absent}`,
      `Leave: ${leave}`,
      `To check: ${flagged}`,
    ])
      await expect(button(scope, label)).toBeVisible();
  }

  await expectPunches(admin, accounts.flatMap(titlesOf));
  await checkScreen(admin, 'team-today-drawn');
  await admin.goto('/timesheet');
  for (const [index, member] of staff.entries()) {
    const page = await signedIn(member, checkInAt(spot(0)));
    await expectPunches(page, titlesOf(accounts[index]));
    await button(page, 'Calendar').click();
    for (const scope of [page, admin.getByRole('row', { name: member.name })])
      await expectFigures(scope, accounts[index].totals);
  }
});
