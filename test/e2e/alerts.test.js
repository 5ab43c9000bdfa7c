import { RECALLED } from '@muster/domain/chat/conversation';
import { MINUTE } from '@muster/domain/time';
import { clockIn } from '../../dev/data/alerts.js';
import { button, field, row, tab } from '../../dev/drive/app.js';
import { deliveriesTo, setDeliveryMode } from '../../dev/drive/backend.js';
import { addShift } from '../support/alerts.js';
import { expect, test } from '../support/browser.js';
import { runJobsOf } from '../support/jobs.js';
import { checkScreen } from '../support/screens.js';

const LONG = 'The leveller on dock 2 is stuck, and the engineer cannot come before two. '
  .repeat(2)
  .trim();
const SHORT = 'Dock 2 is closed until 14:00. Use dock 4.';

const recipientsOn = (page) => (name) =>
  page.getByTestId('alert-recipient').filter({ hasText: `${name} Tester` });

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
  const recipient = recipientsOn(page);

  await expect(
    page.getByText('An SMS takes at most 140 characters. Shorten this by 7.'),
  ).toBeVisible();
  await field(page, 'Text').fill(SHORT);
  await expect(page.getByText('41 of 140 characters')).toBeVisible();
  await button(page, 'Recipients: Ben Tester and Dan Tester').click();
  await page.getByRole('checkbox', { name: 'Cat Tester' }).click();
  await button(page, 'Done (3)').click();
  await expect(page.getByText('Dan Tester will get no call or SMS')).toBeVisible();
  await expect(page.getByRole('checkbox')).toHaveCount(0);
  await checkScreen(page, 'urgent-form');

  await page.context().setOffline(true);
  await button(page, 'Send SMS to 3 people').click();
  await expect(page.getByText('This needs a connection')).toBeVisible();
  await page.context().setOffline(false);
  await button(page, 'Send SMS to 3 people').click();

  await expect(recipient('Ben')).toContainText('Delivered');
  await expect(recipient('Cat')).toContainText('SMS failed: the phone is switched off');
  await expect(recipient('Dan')).toContainText('SMS failed: no phone number');
  expect(await deliveriesTo(ben.phone)).toMatchObject([
    { type: 'sms', text: `Urgent from Ann Tester, Acme: ${SHORT}` },
  ]);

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
});

test('workplace: an alert that keeps trying calls whoever is silent, then tells their manager', async ({
  signedIn,
}) => {
  const { company, chat, ann, ben, eve } = await addShift();
  const [page, bens, eves] = await Promise.all([
    signedIn(ann, { path: `/urgent/${chat.id}/${chat.messages[0].id}` }),
    signedIn(ben, { path: '/alerts' }),
    signedIn(eve, { path: '/notifications' }),
  ]);
  const recipient = recipientsOn(page);

  await page.getByRole('switch', { name: 'Keep trying' }).click();
  await button(page, 'Send SMS to 3 people').click();
  await expect(recipient('Cat')).toContainText('Call follows in');
  await expect(recipient('Dan')).toContainText('Call cannot follow: no phone number');
  await button(bens.getByRole('alert', { name: 'Urgent alert' }), 'Confirm').click();
  await expect(recipient('Ben')).toContainText('Confirmed');

  await runJobsOf(company, Date.now() + 3 * MINUTE);
  await expect(recipient('Cat')).toContainText('SMS delivered Call answered Manager is told in');
  await runJobsOf(company, Date.now() + 6 * MINUTE);
  await expect(recipient('Cat')).toContainText('Eve Tester was told');
  await expect(recipient('Ben')).not.toContainText('Call');

  await row(eves, 'Cat Tester has not confirmed an urgent alert from Ann Tester').click();
  await expect(eves).toHaveURL(/people\/cat/);

  await expect(row(bens, 'Dock 2 is closed')).toBeVisible();
  await chat.ref.collection('messages').doc(chat.messages[0].id).update(RECALLED);
  await expect(bens.getByText('No alerts received')).toBeVisible();
});

test('workplace: a roll-call shows live who is safe and who needs help; screens: roll-call', async ({
  signedIn,
}) => {
  const { company, ben, cat, dan, eve } = await addShift();
  await clockIn(company, [ben, cat, dan]);
  const [page, bens] = await Promise.all([
    signedIn(eve, { path: '/alerts' }),
    signedIn(ben, { path: '/alerts' }),
  ]);
  const recipient = recipientsOn(page);

  await row(page, 'In an emergency').last().click();
  await button(page, 'Start a roll-call').click();
  await page.getByRole('radio', { name: 'Call' }).click();
  await field(page, 'Text').fill(`${LONG} ${LONG} Meet at gate B.`);
  await button(page, 'Alert everyone clocked in').click();
  await expect(button(page, 'No answer: 3')).toBeVisible();
  await expect(recipient('Dan')).toContainText('Call failed: no phone number');

  const banner = bens.getByRole('alert', { name: 'Urgent alert' });
  await expect(banner).toContainText('Roll-call from Eve Tester');
  const isCut = (texts) => texts.map((text) => text.scrollHeight > text.clientHeight + 1);
  await expect
    .poll(() => bens.getByText('Meet at gate B.').evaluateAll(isCut))
    .toEqual([false, false]);
  await bens.context().setOffline(true);
  await button(banner, 'Need help').click();
  await expect(banner).toContainText('has not been sent yet');
  await bens.context().setOffline(false);
  await expect(banner).toContainText('Eve Tester has been told');
  await expect(recipient('Ben')).toContainText('Needs help');
  await Promise.all([checkScreen(page, 'roll-call-board'), checkScreen(bens, 'roll-call-banner')]);

  await button(banner, 'I am safe').click();
  await expect(banner).toBeHidden();
  await button(page, 'Safe: 1').click();
  await expect(page.getByTestId('alert-recipient')).toHaveText([/Ben Tester/]);

  await button(page, 'End').click();
  await button(page, 'End roll-call').click();
  await expect(page.getByText('Ended').last()).toBeVisible();
  await expect(bens.getByText('Ended: roll-call from Eve Tester')).toBeVisible();
  await expect(button(bens, 'Need help')).toBeHidden();
  await checkScreen(bens, 'roll-call-ended');
  await page.goto('/roll-calls');
  await expect(row(page, '3 people')).toContainText('Ended');
});
