import { DAY } from '@muster/domain/time';
import { addCompany, storeAll, unsignedStaff } from '../../dev/data/company.js';
import { leaveOn, reportOf, requestOf } from '../../dev/data/office.js';
import { button, COMPUTER, field, row, setVisibility, tab } from '../../dev/drive/app.js';
import { composer, history, message, sendText } from '../../dev/drive/chat.js';
import { storedOnDevice, untilCached } from '../../dev/drive/storage.js';
import { fetchRow } from '../../functions/platform/database.js';
import { expect, expectErrors, test } from '../support/browser.js';
import { addCrew } from '../support/chat.js';
import { addOffice, MONDAY } from '../support/office.js';
import { checkScreen } from '../support/screens.js';

// Two pages and a part. `COMPANY_SIZE=10000` tries the limit itself, which takes minutes.
const COMPANY_SIZE = Number(process.env.COMPANY_SIZE ?? 2100);

const answerWith = (status, words) => (route) =>
  route.fulfill({
    status,
    headers: { 'access-control-allow-origin': '*' },
    json: { error: { message: words } },
  });

test('a large company opens page by page, and starts again offline', async ({ signedIn }) => {
  const company = await addCompany({ ann: {}, ...unsignedStaff(COMPANY_SIZE - 1, () => ({})) });
  const page = await signedIn(company.people.ann, { path: '/directory', serviceWorkers: 'allow' });
  const headcount = page.getByText(`${COMPANY_SIZE.toLocaleString('en-US')} people`).first();
  await expect(headcount).toBeVisible();
  await page.evaluate(() => navigator.serviceWorker.ready);
  await untilCached(page, 'company', 'members', 'departments');

  await page.context().setOffline(true);
  await page.reload();
  await expect(headcount).toBeVisible();
});

test('a row that cannot be drawn spoils only itself, in its list and in search', async ({
  signedIn,
}) => {
  const { company, max, eve } = await addOffice();
  const report = (periodStart) => reportOf(company, { from: eve, periodStart, text: 'Pallets' });
  const [reportRef, good] = report('2026-02-27');
  const [requestRef, leave] = requestOf(company, {
    from: eve,
    ...leaveOn(MONDAY, { reason: 'Pallets' }),
  });
  await storeAll([report(MONDAY), [reportRef, good], [requestRef, { ...leave, kind: 'loan' }]]);
  await reportRef.update({ periodStart: '2026-02-31' });

  const page = await signedIn(max);
  expectErrors(page, /^(Range|Type)Error/);
  const spoilt = page.getByText('This item cannot be shown').filter({ visible: true });
  await tab(page, 'Work').click();
  await row(page, 'Reports, 2 waiting').click();
  await expect(spoilt).toHaveCount(1);
  await expect(row(page, 'Daily, Mon')).toHaveCount(1);
  await checkScreen(page, 'spoilt-row');

  await page.goto('/search');
  await page.getByRole('searchbox').fill('pallets');
  await expect(spoilt).toHaveCount(2);
  await expect(row(page, 'Daily, Mon')).toHaveCount(1);
});

test('a failing server and an invalid write are each named as the cause', async ({
  device,
  signedIn,
}) => {
  const stranger = await device();
  expectErrors(stranger, /status of 500/);
  await stranger.route('**/requestCode', answerWith(500, 'Internal'));
  await stranger.goto('/');
  await field(stranger, 'Work email or phone').fill('someone@example.test');
  await button(stranger, 'Send code').click();
  await expect(stranger.getByText('Muster’s server ran into a problem')).toBeVisible();

  const { ann, path } = await addCrew();
  const page = await signedIn(ann, { path });
  expectErrors(page, /status of 400/);
  await page.route('**/documents:commit*', answerWith(400, 'Entity is too big'), { times: 1 });
  await sendText(page, 'Invalid');
  await expect(message(page, 'Invalid')).toContainText('Failed. The server cannot store this.');
});

test('a huge paste is refused, dates follow the clock, and a typed time is saved as typed', async ({
  signedIn,
}) => {
  const { company, ann, path } = await addCrew(({ ben }) => [{ from: ben, body: 'Good night' }]);
  const page = await signedIn(ann, {
    path: '/me/notifications',
    viewport: COMPUTER,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await page.getByRole('switch', { name: 'Quiet hours' }).click();
  await page.getByLabel('From', { exact: true }).pressSequentially('1030P', { delay: 120 });
  const settings = company.ref.collection(`members/${ann.id}/settings`).doc('notifications');
  await expect.poll(() => fetchRow(settings)).toMatchObject({ quietFrom: '22:30' });

  await page.goto(path);
  await composer(page).fill('Kept');
  await page.evaluate(() => navigator.clipboard.writeText('pasted '.repeat(150_000)));
  await composer(page).press('ControlOrMeta+v');
  await expect(page.getByText('That is too long to put here')).toBeVisible();
  await expect(composer(page)).toHaveValue('Kept');
  expect(await storedOnDevice(page)).not.toContain('pasted');

  await page.clock.setSystemTime(Date.now() + 3 * DAY);
  await setVisibility(page, 'visible');
  await expect(history(page).getByText(/^(?!Today|Yesterday)\w+day$/)).toBeVisible();
  await expect(row(page, 'Good night').first()).not.toContainText(/\d:\d\d/);
});

test('screens: a huge draft from the first release is not drawn, and stays whole until it is deleted', async ({
  signedIn,
}) => {
  const { ann, chat, path } = await addCrew();
  const page = await signedIn(ann, { permissions: ['clipboard-read', 'clipboard-write'] });
  const draft = 'pasted '.repeat(150_000);
  await page.evaluate(
    (entry) => localStorage.setItem(...entry),
    [`muster.1/member/${ann.id}/drafts/chat/${chat.id}`, JSON.stringify(draft)],
  );

  await page.goto(path);
  await expect(composer(page)).toHaveValue(/^pasted .{1,60}…$/);
  await checkScreen(page, 'huge-draft');
  await button(page, 'Copy all').click();
  await expect
    .poll(() => page.evaluate(async () => (await navigator.clipboard.readText()).length))
    .toBe(draft.length);
  await button(page, 'Delete').click();
  await expect(composer(page)).toBeEditable();
  expect(await storedOnDevice(page)).not.toContain('pasted');
});

test('a tab whose other bundles a deploy has taken away reloads itself', async ({ device }) => {
  const page = await device();
  const fresh = await (await page.request.get('/')).text();
  let loads = 0;
  page.on('request', (request) => request.isNavigationRequest() && (loads += 1));
  await page.route('**/*.js', (route) =>
    loads > 1 || fresh.includes(new URL(route.request().url()).pathname)
      ? route.continue()
      : route.abort(),
  );
  const older = fresh.replaceAll('.js"', '.js?older"');
  await page.route('/', (route) => route.fulfill({ body: older, contentType: 'text/html' }), {
    times: 1,
  });

  await page.goto('/');
  await expect.poll(() => loads).toBe(2);
  await field(page, 'Work email or phone').fill(`${crypto.randomUUID()}@example.test`);
  await button(page, 'Send code').click();
  await expect(field(page, '6-digit code')).toBeAttached();
  expect(loads).toBe(2);
});

test('sign-in is drawn in Public Sans while the later bundles are still on their way', async ({
  device,
}) => {
  const page = await device();
  await page.route(/(__common|client|laterScreens)-\w+\.js$/, () => {});
  await page.goto('/', { waitUntil: 'commit' });

  await field(page, 'Work email or phone').fill(`${crypto.randomUUID()}@example.test`);
  await button(page, 'Send code').click();
  await expect(field(page, '6-digit code')).toBeAttached();
  const loadedFonts = () =>
    [...document.fonts].filter(({ status }) => status === 'loaded').map(({ family }) => family);
  await expect.poll(() => page.evaluate(loadedFonts)).toEqual(['PublicSans']);
});
