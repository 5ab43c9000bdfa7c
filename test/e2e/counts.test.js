import { addDays } from '@muster/domain/calendar';
import { DAY } from '@muster/domain/time';
import { storeAll } from '../../dev/data/company.js';
import { leaveOn, requestOf, taskOf } from '../../dev/data/office.js';
import { button, row } from '../../dev/drive/app.js';
import { fetchCount } from '../../functions/platform/database.js';
import { expect, test } from '../support/browser.js';
import { addOffice, MONDAY } from '../support/office.js';
import { checkScreen } from '../support/screens.js';

const times = (length, make) => Array.from({ length }, (_, index) => make(index));

test('counts and Mark all as read go past the first page', async ({ signedIn }) => {
  const { company, ada, max, eve } = await addOffice();
  const notices = company.ref.collection(`members/${max.id}/notices`);
  const notice = { kind: 'tasks', title: 'A task', body: '', path: '/work', readAt: null };
  await storeAll([
    ...times(36, (index) =>
      requestOf(company, { from: eve, ...leaveOn(addDays(MONDAY, 7 * index)) }),
    ),
    ...times(33, () => taskOf(company, { from: ada, to: [max], dueAt: Date.now() - DAY })),
    ...times(139, (index) => [notices.doc(), { ...notice, createdAt: Date.now() - index }]),
  ]);

  const page = await signedIn(max, { path: '/work' });
  await expect(row(page, '36 requests to approve')).toBeVisible();
  await expect(row(page, '33 tasks due')).toBeVisible();
  await expect(row(page, 'Notifications')).toContainText('139');
  await checkScreen(page, 'counts');

  await row(page, 'Notifications').click();
  await button(page, 'Mark all as read').click();
  await expect(button(page, 'Mark all as read')).toBeHidden();
  await expect.poll(() => fetchCount(notices.where('readAt', '==', null))).toBe(0);
});
