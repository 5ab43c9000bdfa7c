import { button, field, row, tab } from '../../dev/drive/app.js';
import { deliveriesTo, setDeliveryMode } from '../../dev/drive/backend.js';
import { addShift } from '../support/alerts.js';
import { expect, test } from '../support/browser.js';
import { checkScreen } from '../support/screens.js';

const LONG = 'The leveller on dock 2 is stuck, and the engineer cannot come before two. '
  .repeat(2)
  .trim();
const SHORT = 'Dock 2 is closed until 14:00. Use dock 4.';

test('acceptance 4: an urgent SMS is delivered, or fails with a reason; screens: alerts', async ({
  signedIn,
}) => {
  const { chat, ann, ben, cat } = await addShift((people) => ({
    body: LONG,
    readBy: [people.cat],
  }));
  await setDeliveryMode(cat.phone, 'fail');
  const [page, bens] = await Promise.all([
    signedIn(ann, { path: `/urgent/${chat.id}/${chat.messages[0].id}` }),
    signedIn(ben, { path: '/alerts' }),
  ]);
  const recipient = (name) => page.getByTestId('alert-recipient').filter({ hasText: name });

  await expect(
    page.getByText('An SMS takes at most 140 characters. Shorten this by 7.'),
  ).toBeVisible();
  await field(page, 'Text').fill(SHORT);
  await expect(page.getByText('41 of 140 characters')).toBeVisible();
  await button(page, 'Recipients: Ben Tester, Dan Tester').click();
  await page.getByRole('checkbox', { name: 'Cat Tester' }).click();
  await button(page, 'Done (3)').click();
  await checkScreen(page, 'urgent-send');

  await page.context().setOffline(true);
  await button(page, 'Send SMS to 3 people').click();
  await expect(page.getByText('This needs a connection')).toBeVisible();
  await page.context().setOffline(false);
  await button(page, 'Send SMS to 3 people').click();

  await expect(recipient('Ben')).toContainText('Delivered');
  await expect(recipient('Cat')).toContainText('The phone is switched offFailed');
  await expect(recipient('Dan')).toContainText('No phone numberFailed');
  expect(await deliveriesTo(ben.phone)).toMatchObject([{ type: 'sms', text: SHORT }]);

  const banner = bens.getByRole('alert', { name: 'Urgent alert' });
  await expect(banner).toContainText(SHORT);
  await checkScreen(bens, 'alert-banner');
  await bens.context().setOffline(true);
  await button(banner, 'Confirm').click();
  await expect(banner).toBeHidden();
  await bens.context().setOffline(false);
  await expect(row(bens, SHORT)).toContainText('Confirmed');
  await expect(recipient('Ben')).toContainText('Confirmed');
  await checkScreen(page, 'sent-alert');

  await page.goto('/alerts');
  await tab(page, 'Sent').click();
  await expect(row(page, SHORT)).toContainText('SMS to 3 people');
  await checkScreen(page, 'alerts');
  await row(page, SHORT).click();
  await expect(page.getByText('1 of 3 confirmed')).toBeVisible();

  await page.goto('/admin/alert-usage');
  await expect(page.getByText('0 calls, 2 SMS')).toBeVisible();
  await expect(page.getByText(/of 50 used/)).toBeVisible();
  await checkScreen(page, 'alert-usage');
});
