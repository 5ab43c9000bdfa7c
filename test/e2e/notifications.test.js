import { addMessages } from '../../dev/data/chat.js';
import { addNotices } from '../../dev/data/notifications.js';
import { button, row, signIn } from '../../dev/drive/app.js';
import { message } from '../../dev/drive/chat.js';
import { fetchRow } from '../../functions/platform/database.js';
import { expect, test } from '../support/browser.js';
import { addCrew } from '../support/chat.js';
import { noticesOf } from '../support/notices.js';
import { checkScreen } from '../support/screens.js';

/** Lets a test see, and click, the notifications that a page shows. */
const recordNotifications = (page) =>
  page.addInitScript(() => {
    window.shown = [];
    window.Notification = class extends window.Notification {
      constructor(...args) {
        super(...args);
        window.shown.push(this);
      }
    };
  });

const shownBy = (page) =>
  page.evaluate(() => window.shown.map(({ title, body }) => `${title} / ${body}`));

test('screens: a browser notifies as the settings say, counts in its title, and lists notices', async ({
  device,
}) => {
  const { company, chat, path, ann, ben } = await addCrew();
  await addNotices(company, ben, [
    { title: 'Leave approved', kind: 'requests', body: '3 to 7 May', path: '/alerts' },
    { title: 'Ann asks you to read a message', kind: 'messages', path: `${path}?messageId=first` },
  ]);
  const page = await device({ permissions: ['notifications'] });
  await recordNotifications(page);
  await signIn(page, ben);
  await expect(row(page, 'Crew')).toBeVisible();
  await expect(page).toHaveTitle('(2) Muster');

  await addMessages(chat, [{ from: ann, body: 'Trucks are in' }]);
  await expect(page).toHaveTitle('(3) Muster');
  await expect.poll(() => shownBy(page)).toEqual(['Crew / Ann Tester: Trucks are in']);
  await page.evaluate(() => window.shown[0].dispatchEvent(new Event('click')));
  await expect(message(page, 'Trucks are in')).toBeVisible();
  await expect(page).toHaveTitle('(1) Muster');

  await page.goto('/notifications');
  await button(page, 'Notification settings').click();
  for (const name of ['Hide previews', 'Tasks', 'Quiet hours']) {
    await page.getByRole('switch', { name }).click();
  }
  await page.getByLabel('From').fill('07:00');
  const settings = company.ref.collection('members').doc(`${ben.id}/settings/notifications`);
  await expect
    .poll(() => fetchRow(settings))
    .toMatchObject({
      hidePreviews: true,
      silencedKinds: ['tasks'],
      hasQuietHours: true,
      quietFrom: '07:00',
      timeZone: 'America/New_York',
    });
  await checkScreen(page, 'notification-settings');

  await addNotices(company, ben, [{ title: 'New task' }, { title: 'New report', kind: 'reports' }]);
  await expect(page).toHaveTitle('(3) Muster');
  expect(await shownBy(page)).toEqual(['Muster / New notification']);

  await button(page, 'Back').click();
  await row(page, 'Leave approved').click();
  await expect(page.getByText('No alerts received')).toBeVisible();
  await expect(page).toHaveTitle('(2) Muster');
  await button(page, 'Back').click();
  await button(page, 'Mark all as read').click();
  await expect(page).toHaveTitle('Muster');
  await expect
    .poll(() => noticesOf(company, ben))
    .toMatchObject(Array(4).fill({ readAt: expect.any(Number) }));
});
