import { TINY_PHOTO } from './company.js';

/** Runs in the page. */
async function readDevice() {
  const result = (request) =>
    new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
  const store = (await result(indexedDB.open('muster.1')))
    .transaction('files')
    .objectStore('files');
  const files = (await result(store.getAll())).map(async (file) => {
    const base64 = btoa(String.fromCharCode(...new Uint8Array(await file.arrayBuffer())));
    return ['file', file.name, { type: file.type, base64 }];
  });
  const keys = Object.entries(localStorage)
    .filter(([key]) => key.startsWith('muster.') && !/\/cache\/(?!company)/.test(key))
    .map((entry) => ['key', ...entry]);
  return [...keys.sort(), ...(await Promise.all(files))];
}

/** Max's browser, after he has worked offline. Resolves to its lines of the fixture. */
export async function fillDevice(released, browser, { company, crew, direct, taskId }) {
  const { button, openDevice, signIn } = await released('dev/drive/app.js');
  const { chooseFromMenu, message, sendText } = await released('dev/drive/chat.js');
  const { chooseFiles } = await released('dev/drive/media.js');
  const spot = (step) => ({ latitude: 40.7 + step / 500, longitude: -74.14, accuracy: 10 });
  const { page } = await openDevice(browser, {
    serviceWorkers: 'allow',
    permissions: ['geolocation'],
    geolocation: spot(0),
  });
  const settle = () => page.waitForTimeout(1500);

  async function fillIn(path, texts, submitLabel) {
    await page.goto(path);
    for (const [label, text] of Object.entries(texts))
      await page.getByLabel(label, { exact: true }).fill(text);
    if (submitLabel) await button(page, submitLabel).click();
    await settle();
  }

  await signIn(page, company.people.max);
  await page.evaluate(() => navigator.serviceWorker.ready);
  for (const path of [
    `/chat/${crew.id}`,
    `/chat/${direct.id}`,
    `/tasks/${taskId}`,
    '/customers/obrien',
    '/leads/frost',
    '/orders/pallets',
    '/check-in',
  ]) {
    await page.goto(path);
    await page.waitForTimeout(4000);
  }
  await page.context().setOffline(true);

  await page.goto(`/chat/${crew.id}`);
  await chooseFromMenu(message(page, 'Dock 2 is closed'), 'Edit');
  await sendText(page, 'Dock 3 is closed');
  await sendText(page, 'First from the basement');
  await sendText(page, '@Eve Tester second from the basement');
  await button(page, 'Attach').click();
  await chooseFiles(page, 'Photo library', [TINY_PHOTO]);
  await button(page, 'Remove photo 1').waitFor();
  await sendText(page, 'The dock');
  await fillIn(`/chat/${direct.id}`, { Message: 'Half a thought' });

  await fillIn('/edit-customer/obrien', { Address: '1 Quay Street' }, 'Save customer');
  await fillIn('/edit-lead', { Name: 'Unsent lead' }, 'Save lead');
  await fillIn(`/tasks/${taskId}/edit`, { Title: 'Count aisle 8' }, 'Save task');
  await fillIn('/write-report', { Report: 'Unsent report' }, 'Submit report');
  await fillIn('/my-requests/leave/new', { 'First day': '2099-02-02' }, 'Send for approval');
  await fillIn(
    '/my-requests/correction/new?date=2026-06-03',
    { Time: '17:00', Reason: 'Flat battery' },
    'Send for approval',
  );
  await fillIn('/edit-order/pallets', { Description: 'Drafted pallets' });
  await fillIn('/new-group', { 'Group name': 'Drafted group' });
  await fillIn('/my-requests/correction/new', { Reason: 'Drafted reason' });
  await fillIn(`/tasks/${taskId}`, { 'Add a comment': 'Drafted comment' });

  await page.goto('/check-in');
  await button(page, 'Clock In').click();
  await page.getByRole('switch').click();
  await settle();
  await page.context().setGeolocation(spot(1));
  await page.getByText('Recording, 222 m.').waitFor();
  await settle();
  return page.evaluate(readDevice);
}
