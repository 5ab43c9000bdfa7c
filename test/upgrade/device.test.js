import { FORMAT } from '@muster/domain/format';
import { button, field, row } from '../../dev/drive/app.js';
import { ports } from '../../dev/drive/backend.js';
import { composer, message, sendText } from '../../dev/drive/chat.js';
import { loadRules } from '../../dev/stack/emulators.js';
import { fetchRows } from '../../functions/platform/database.js';
import { assembleRules } from '../../scripts/firestoreFiles.js';
import { expect, expectRefusals, test } from '../support/browser.js';
import { addCrew, storedMessages } from '../support/chat.js';
import { checkScreen } from '../support/screens.js';
import { loadFixture, migrate, putOnDevice } from './support/fixture.js';

test('a released device opens whole, and all that it had not sent arrives once', async ({
  signedIn,
}) => {
  const fixture = await loadFixture();
  const { company, max, eve } = fixture;
  await migrate(fixture);
  const geolocation = { latitude: 40.702, longitude: -74.14, accuracy: 10 };
  const page = await signedIn(max, { permissions: ['geolocation'], geolocation });
  await putOnDevice(page, fixture);

  await page.goto('/unsent');
  await expect(page.getByText('Everything has been sent')).toBeVisible();
  const stored = async (collection, name, ...filter) => {
    const all = company.ref.collection(collection);
    const rows = await fetchRows(filter.length > 0 ? all.where(filter[0], '==', filter[1]) : all);
    return rows.map((each) => each[name]).sort();
  };
  expect(await stored('customers', 'address')).toEqual(['1 Quay Street']);
  expect(await stored('leads', 'name')).toEqual(['Nadia Frost', 'Unsent lead']);
  expect(await stored('tasks', 'title')).toEqual(['Count aisle 8']);
  expect(await stored('reports', 'text', 'authorId', max.id)).toEqual(['Unsent report']);
  expect(await stored('requests', 'kind', 'memberId', max.id)).toEqual(['correction', 'leave']);
  expect(await stored('attendance', 'kind', 'memberId', max.id)).toEqual(['in']);
  await expect.poll(() => stored('trackPoints', 'lat', 'memberId', max.id)).toHaveLength(2);

  const [crewId] = await stored('conversations', 'id', 'name', 'Crew');
  const messages = await storedMessages({
    ref: company.ref.collection('conversations').doc(crewId),
  });
  expect(messages.slice(2)).toMatchObject([
    { body: 'Dock 3 is closed' },
    { body: 'First from the basement' },
    { body: '@Eve Tester second from the basement', mentionIds: [eve.id] },
    { body: 'The dock', kind: 'image' },
  ]);
  const reader = await signedIn(fixture.ada, { path: `/chat/${crewId}` });
  await expect(message(reader, 'The dock').locator('img')).toHaveJSProperty('naturalWidth', 12);

  await page.goto('/');
  await row(page, 'Half a thought').click();
  await expect(composer(page)).toHaveValue('Half a thought');
  for (const [path, label, text] of [
    ['/edit-order/pallets', 'Description', 'Drafted pallets'],
    ['/new-group', 'Group name', 'Drafted group'],
    ['/my-requests/correction/new', 'Reason', 'Drafted reason'],
    [`/tasks/${await stored('tasks', 'id')}`, 'Add a comment', 'Drafted comment'],
  ]) {
    await page.goto(path);
    await expect(field(page, label)).toHaveValue(text);
  }
  await page.goto('/check-in');
  await expect(page.getByText('Recording, 222 m.')).toBeVisible();
  expect(await page.evaluate(() => Object.keys(localStorage).join())).not.toContain('muster.1/');
});

test('an app that is too old keeps what it has, and a browser reloads once the new build is there', async ({
  signedIn,
}) => {
  const { ann, chat, path } = await addCrew();
  const page = await signedIn(ann, { path });
  expectRefusals(page, 'rules');
  await expect(page.getByText('Write the first one below.')).toBeVisible();
  await page.context().setOffline(true);
  await sendText(page, 'Written before the upgrade');
  await composer(page).fill('Half a thought');

  await loadRules(ports, assembleRules(FORMAT + 1));
  try {
    await page.context().setOffline(false);
    await expect(page.getByText('Update Muster')).toBeVisible();
    await checkScreen(page, 'update');
    expect(await storedMessages(chat)).toEqual([]);

    await page.route(
      '**/index.html',
      (route) => route.fulfill({ body: '<script src="/new.js"></script>' }),
      { times: 1 },
    );
    await Promise.all([page.waitForEvent('load'), button(page, 'Check again').click()]);
    await expect(page.getByText('Update Muster')).toBeVisible();
  } finally {
    await loadRules(ports);
  }

  await expect(composer(page)).toHaveValue('Half a thought');
  await expect
    .poll(() => storedMessages(chat))
    .toMatchObject([{ body: 'Written before the upgrade' }]);
});
