import { button, enterContactAndCode, row } from '../../dev/drive/app.js';
import { expect, test } from '../support/browser.js';
import { addAnnsCompany } from '../support/organisation.js';
import { checkScreen } from '../support/screens.js';
import { newPhone } from '../support/server.js';

test('screens: an heir who never signed in, a closing company and chats left behind are warned of', async ({
  signedIn,
  device,
}) => {
  const phone = newPhone();
  const { ann } = await addAnnsCompany({
    ben: { userId: null, phone, laterContacts: [phone] },
    cat: { userId: null, manager: 'ben' },
    dan: { userId: null, manager: 'cat' },
  });
  const [page, mobile] = await Promise.all([signedIn(ann, { path: '/admin/members' }), device()]);
  await row(page, 'Cat Tester').click();
  await button(page, 'Remove member').click();
  await expect(page.getByText('Ben Tester has never signed in.')).toBeVisible();
  await checkScreen(page, 'absent-heir');
  await page.goto('/me/account');
  await button(page, 'Leave company').click();
  await expect(page.getByRole('dialog')).toContainText('this closes Acme for good');
  await checkScreen(page, 'closing-company');

  await mobile.goto('/');
  await enterContactAndCode(mobile, phone);
  await expect(mobile.getByText('Chats and work are waiting for b•••@acme.test')).toBeVisible();
  await checkScreen(mobile, 'invitation-later-contact');
});
