import { readFile } from 'node:fs/promises';
import { addDays } from '@muster/domain/calendar';
import { openRowOf } from '@muster/domain/rota/rows';
import { OFFICE, punchInput, workplaceWith } from '../../dev/data/attendance.js';
import { storeAll, unsignedStaff } from '../../dev/data/company.js';
import { daysFrom, rotaOf } from '../../dev/data/rota.js';
import { button, COMPUTER, field, row } from '../../dev/drive/app.js';
import { callerFor } from '../../dev/drive/backend.js';
import { storedOnDevice } from '../../dev/drive/storage.js';
import { expect, test } from '../support/browser.js';
import { addDepot, lettersOf } from '../support/depot.js';
import { noticesOf } from '../support/notices.js';
import { addPayroll } from '../support/payroll.js';
import { checkScreen } from '../support/screens.js';

const cell = (page, name, weekday) =>
  page.getByRole('gridcell', { name: new RegExp(`^${name}[^,]*, ${weekday}`) });

const sheet = (page) => page.getByRole('dialog');

/** Presses each control in turn. There may be at `most` so many. */
async function press(most, ...controls) {
  expect(controls.length).toBeLessThanOrEqual(most);
  for (const control of controls) await control.click();
}

async function textOfDownload(page, control) {
  const [download] = await Promise.all([page.waitForEvent('download'), control.click()]);
  return readFile(await download.path(), 'utf8');
}

test('rota: next week for 60 people, with three changes, is published in at most 12 clicks', async ({
  signedIn,
}) => {
  const { company, max, eve, joe, staff0, staff57, monday } = await addDepot(
    unsignedStaff(58, () => ({ manager: 'max' })),
  );
  const crew = Object.values(company.people).filter(({ managerId }) => managerId === max.id);
  await storeAll(
    rotaOf(
      company,
      crew.map((member) => [member, daysFrom(addDays(monday, -7), 'EEEEE--')]),
    ),
  );
  const page = await signedIn(max, { path: '/work', viewport: COMPUTER });

  await press(
    12,
    button(page, 'Rota'),
    button(page, 'Later'),
    button(page, 'Copy last week'),
    ...[cell(page, 'Eve', 'Fri'), row(sheet(page), 'Night')],
    ...[cell(page, 'Joe', 'Mon'), row(sheet(page), 'Day off')],
    ...[cell(page, 'Staff0', 'Sat'), row(sheet(page), 'Late')],
    button(page, 'Publish 301 changes'),
    button(sheet(page), 'Publish'),
  );
  await expect(page.getByText('The rota is published')).toBeVisible();
  const weeks = await Promise.all(
    [eve, joe, staff0, staff57].map((member) => lettersOf(company, member, monday)),
  );
  expect(weeks).toEqual(['EEEEN--', '-EEEE--', 'EEEEEL-', 'EEEEE--']);
  await expect(cell(page, 'Eve', 'Fri')).toHaveText(/^Night10/);
  await expect
    .poll(async () => (await noticesOf(company, eve)).filter(({ kind }) => kind === 'shifts'))
    .toHaveLength(1);
});

test('rota: it starts from an example, is filled by keyboard and by dragging, warns, undoes, and waits offline', async ({
  signedIn,
}) => {
  const { company, ada, eve, joe, monday } = await addDepot({}, { shiftTypes: null });
  const page = await signedIn(ada, { path: '/me/notifications', viewport: COMPUTER });
  await expect(page.getByText('Notify me about')).toBeVisible();
  await expect(page.getByText(/Shift reminders|Rota and swaps/)).toHaveCount(0);
  await page.goto(new URL(`/rota?date=${monday}`, page.url()).href);
  await button(page, 'Set up the rota').click();
  await expect(cell(page, 'Eve', 'Mon')).toHaveText(/Usual/);

  await cell(page, 'Eve', 'Mon').dragTo(cell(page, 'Joe', 'Tue'));
  await checkScreen(page, 'rota-menu');
  await row(sheet(page), 'Late').click();
  await expect(cell(page, 'Joe', 'Tue')).toHaveText(/Late · draft/);
  await expect(cell(page, 'Joe', 'Wed')).toHaveText('');

  await page.context().setOffline(true);
  for (const key of ['ArrowRight', 'Shift+ArrowRight', '1']) await page.keyboard.press(key);
  await expect(cell(page, 'Joe', 'Wed')).toHaveText(/Only 8 h rest/);
  await expect(row(page, '1 warning')).toBeVisible();
  for (const key of ['Control+z', 'ArrowUp', '3']) await page.keyboard.press(key);
  await expect(cell(page, 'Joe', 'Wed')).toHaveText('');
  await checkScreen(page, 'rota-draft');

  await button(page, 'Publish 5 changes').click();
  await expect(button(sheet(page), 'Publish')).toBeDisabled();
  await page.context().setOffline(false);
  await button(sheet(page), 'Publish').click();
  await expect(page.getByText('The rota is published')).toBeVisible();
  expect(await lettersOf(company, eve, monday)).toBe('LL-N---');
  expect(await lettersOf(company, joe, monday)).toBe('LL-----');
  expect(await lettersOf(company, ada, monday)).toBe('???????');
});

test('rota: a swap takes each of its three people at most 3 taps', async ({ signedIn }) => {
  const { company, max, eve, joe, monday } = await addDepot();
  await storeAll(
    rotaOf(company, [
      [eve, daysFrom(monday, 'EE-----')],
      [joe, daysFrom(monday, 'L------')],
    ]),
  );
  const [asker, taker, lead] = await Promise.all(
    [eve, joe, max].map((member) => signedIn(member, { path: '/work' })),
  );

  await press(2, button(asker, 'My shifts'), button(asker, 'Swap'));
  await expect(asker.getByText('Only 8 h rest')).toBeVisible();
  await press(1, button(asker, 'Ask'));
  await press(3, row(taker, '1 shift swap to answer'), button(taker, 'Accept'));
  await press(3, row(lead, '1 swap to approve'), button(lead, 'Approve'));
  await expect(asker.getByText('Approved by Max Tester')).toBeVisible();
  await button(asker, 'Back').click();
  await expect(asker.getByText('2:00 PM to 10:00 PM').first()).toBeVisible();
  await expect(asker.getByText('Changed')).toBeVisible();
  expect(await lettersOf(company, joe, monday)).toBe('E------');
});

test('rota: a lead opens a shift on a phone, and someone takes it and still has it offline', async ({
  signedIn,
}) => {
  const { company, max, eve, monday } = await addDepot();
  await storeAll(rotaOf(company, [[eve, daysFrom(monday, 'E------')]]));
  const [lead, page] = await Promise.all([
    signedIn(max, { path: `/rota?date=${monday}` }),
    signedIn(eve, { path: '/shifts', serviceWorkers: 'allow' }),
  ]);
  for (const control of [row(lead, /^Wed/), row(lead, 'Open shifts'), row(sheet(lead), 'Night')])
    await control.click();
  await button(lead, 'Publish 1 change').click();
  await checkScreen(lead, 'rota-publish');
  await button(sheet(lead), 'Publish').click();

  await button(page, 'Take').click();
  await button(page, 'Take it').click();
  await expect(page.getByText('None that you could take')).toBeVisible();
  expect(await lettersOf(company, openRowOf('main'), addDays(monday, 2), 1)).toBe('-');
  expect(
    (await textOfDownload(page, button(page, 'Add to calendar'))).match(/SUMMARY:\w+/g),
  ).toEqual(['SUMMARY:Early', 'SUMMARY:Night']);

  await button(page, 'Rota').click();
  await expect(page.getByText('Joe Tester')).toBeVisible();
  await expect(row(page, 'Publish')).toBeHidden();
  await button(page, 'Back').click();

  const isCached = (file) => /^rota-.*Early/.test(file) && file.includes('Night');
  await expect.poll(async () => (await storedOnDevice(page)).split('/').some(isCached)).toBe(true);
  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.context().setOffline(true);
  await page.reload();
  await expect(row(page, /Wed.*Night, 10:00/)).toBeVisible();
});

test('rota: check-in, a break and Team today go by the shift and its workplace', async ({
  signedIn,
}) => {
  const { company, max, eve, joe, today, timeZone } = await addPayroll();
  await company.ref.update({
    workplaces: { quay: workplaceWith({ officeName: 'Quay', timeZone }) },
  });
  const [late] = daysFrom(today, 'L')[today];
  await storeAll(
    rotaOf(company, [
      [eve, { [today]: [{ ...late, workplaceId: 'quay' }] }],
      [joe, daysFrom(today, 'E')],
    ]),
  );
  const geolocation = { latitude: OFFICE.officeLat, longitude: OFFICE.officeLng, accuracy: 10 };
  const [page, lead] = await Promise.all([
    signedIn(eve, { path: '/check-in', permissions: ['geolocation'], geolocation }),
    signedIn(max, { path: '/team-today' }),
  ]);

  await expect(page.getByText('Quay, 2:00 PM to 10:00 PM')).toBeVisible();
  await button(page, 'Clock In').click();
  await expect(page.getByText('On time')).toBeVisible();
  await button(page, 'Break').click();
  await expect(button(page, 'End break')).toBeVisible();
  await checkScreen(page, 'check-in-break');

  await expect(lead.getByText('Break at')).toBeVisible();
  await expect(button(lead, 'Missing: 1')).toBeVisible();
  await row(lead, 'All workplaces').click();
  await lead.getByRole('radio', { name: 'Quay' }).click();
  await expect(button(lead, 'Missing: 0')).toBeVisible();
  await expect(button(lead, 'Here: 1')).toBeVisible();
});

test('rota: a manager mends a day and signs off, and payroll closes, exports and reopens the period', async ({
  signedIn,
}) => {
  const { company, max, eve, joe, fay, day, date, at, work } = await addPayroll();
  await company.ref.update({ holidays: [4, 7, 8, 9].map(day) });
  await work(eve, [null, null, null, '']);
  await work(joe, Array(5).fill('19:00'));
  const [lead, page] = await Promise.all(
    [max, fay].map((member) =>
      signedIn(member, { path: `/timesheet?date=${date}`, viewport: COMPUTER }),
    ),
  );

  await expect(cell(lead, 'Eve', 'Thu')).toHaveText('No out');
  await checkScreen(lead, 'timesheet-grid');
  await cell(lead, 'Eve', 'Thu').click();
  await expect(sheet(lead).getByText('Clocked in at 9:00 AM')).toBeVisible();
  await button(lead, 'Enter a correction').click();
  await field(lead, 'Reason').fill('Seen at the gate');
  await button(lead, 'Save the correction').click();
  await expect(sheet(lead).getByText('Corrected by Max Tester')).toBeVisible();
  await checkScreen(lead, 'timesheet-day');
  await button(lead, 'Close').click();
  await expect(cell(lead, 'Eve', 'Thu')).toHaveText('8:30');
  await button(lead, 'Sign them off').click();
  await expect(lead.getByRole('radio', { name: 'Not signed off 0' })).toBeVisible();
  await expect(button(lead, 'Close period')).toBeHidden();
  await expect(button(lead, 'Roll-call')).toBeInViewport({ ratio: 1 });

  await page.getByRole('radio', { name: 'Overtime 1' }).click();
  await expect(page.getByRole('row').last()).toHaveText('1 person10:0010:00');
  await button(page, 'Close period').click();
  await button(sheet(page), 'Close period').click();
  await expect(page.getByText('Closed by Fay Tester')).toBeVisible();
  await button(page, 'Export').click();
  expect(await textOfDownload(page, button(page, 'CSV'))).toContain(
    `${date},Head office,09:00,17:30,8.5,0,8.5,0,`,
  );

  await (
    await callerFor(eve)
  )('attendance.punch', punchInput({ at: at(4, '09:00') }));
  await page.reload();
  await button(page, 'Show them').click();
  await expect(sheet(page).getByText('Now 0:00 h, 1 punch')).toBeVisible();
  await button(page, 'Close').click();
  await button(page, 'Reopen period').click();
  await field(page, 'Reason').fill('A late punch');
  await button(sheet(page), 'Reopen period').click();
  await expect(cell(page, 'Eve', 'Fri')).toHaveText('No out');
});
