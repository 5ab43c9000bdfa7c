import { DAY } from '@muster/domain/time';
import { addChat } from '../../dev/data/chat.js';
import { addCompany } from '../../dev/data/company.js';
import { drawnPhoto, writtenFile } from '../../dev/data/media.js';
import { button, COMPUTER, field, row, tab } from '../../dev/drive/app.js';
import { chooseFromMenu, composer, history, message, sendText } from '../../dev/drive/chat.js';
import { chooseFiles } from '../../dev/drive/media.js';
import { fetchRows } from '../../functions/platform/database.js';
import { expect, test } from '../support/browser.js';
import { addCrew, storedMessages } from '../support/chat.js';
import { runJobsOf } from '../support/jobs.js';
import { checkScreen } from '../support/screens.js';
import { midWorkday } from '../support/workday.js';

test('busy chat: messages are pinned, saved, and found again by sender, date and kind', async ({
  signedIn,
}) => {
  const { path, ann } = await addCrew((people) => [
    { from: people.ben, body: 'Old pallets', sentAt: Date.UTC(2026, 2, 4, 17) },
    { from: people.cat, body: 'Pallets: example.com/list' },
    { from: people.ben, media: writtenFile('Pallets.csv', 'a,b') },
    { from: people.ann, body: 'Code 4711' },
  ]);
  const page = await signedIn(ann, { path });
  const sheet = page.getByRole('dialog');

  await chooseFromMenu(message(page, 'Code 4711'), 'Pin for everyone');
  await expect(row(page, 'Pinned · Code 4711')).toBeVisible();
  await expect(history(page)).toContainText('Ann Tester pinned a message');
  await chooseFromMenu(message(page, 'Code 4711'), 'Recall', 'Recall for everyone');
  await expect(button(page, 'Pinned messages')).toBeHidden();

  await button(page, 'Search this chat').click();
  await page.getByRole('searchbox').fill('pallets');
  await row(sheet, 'Pallets.csv').click();
  await button(page, 'Older hit').click();
  await row(page, '2/3 · pallets').click();
  await button(page, 'Filter by sender, date or kind').click();
  await row(page, /^Sender/).click();
  await page.getByRole('radio', { name: 'Ben Tester' }).click();
  const hits = row(sheet, /^\w+ Tester/);
  await expect(hits).toHaveCount(2);
  await page.getByLabel('Sent until').fill('2026-03-04');
  await expect(hits).toHaveText([/Old pallets/]);
  await checkScreen(page, 'search-filters');
  await hits.click();
  await chooseFromMenu(message(page, 'Old pallets'), 'Remind me');
  await row(page, 'Tomorrow morning').click();

  await button(page, 'Chat options').click();
  await button(page, 'Photos, files and links').click();
  await tab(sheet, 'Links').click();
  await expect(sheet.getByRole('link')).toHaveText([/example.com\/list/]);
  await tab(sheet, 'Files').click();
  await expect(row(sheet, 'Pallets.csv')).toBeVisible();

  await page.goto('/saved');
  await expect(page.getByText('Reminder: Tomorrow, 9:00 AM')).toBeVisible();
  await expect(row(page, 'Ben: Old pallets')).toBeVisible();
  await button(page, 'Remove from saved').click();
  await expect(page.getByText('Nothing is saved')).toBeVisible();

  await page.goto('/new-chat');
  await row(page, 'Notes to self').click();
  await sendText(page, 'Buy tape');
  await expect(message(page, 'Buy tape')).toContainText('Sent');
});

test('busy chat: an owner sets a group up, hands it on, and archives it', async ({ signedIn }) => {
  const { path, ann } = await addCrew();
  const page = await signedIn(ann, { path, viewport: COMPUTER });
  const panel = page.getByRole('dialog', { name: 'Group info' });
  const listed = row(page.getByRole('region', { name: 'Messages' }), /^Crew/);

  await button(page, 'Group info').click();
  await button(page, 'Name and description').click();
  await field(page, 'Description').fill('Docks *1 to 4*');
  await button(page, 'Save').click();
  await expect(panel).toContainText('Docks 1 to 4');
  await button(page, 'Change the photo').click();
  await chooseFiles(page, 'Photo library', [drawnPhoto()]);
  await expect(listed.locator('img')).toBeAttached();
  await panel.getByRole('switch', { name: 'Only owners post' }).click();
  await expect(history(page)).toContainText('let only owners post');
  await checkScreen(page, 'group-panel');

  for (const label of ['Options for Ben Tester', 'Hand the chat on', 'Hand it on'])
    await button(page, label).click();
  await expect(page.getByText('Only owners can post here.')).toBeVisible();
  await expect(panel.getByRole('switch')).toHaveCount(0);

  await button(page, 'Chat options').click();
  await button(page, 'Mute').click();
  await button(page, 'Chat options').click();
  await button(page, 'Archive').click();
  await expect(listed).toBeHidden();
  await page.getByRole('radio', { name: 'Archived' }).click();
  await expect(listed).toBeVisible();
});

test('busy chat: a message waits unseen for a colleague’s shift, and can be edited or cancelled until then', async ({
  signedIn,
}) => {
  const { fields } = midWorkday();
  const company = await addCompany(
    { ann: {}, ben: {} },
    { ...fields, workStart: '20:00', workEnd: '23:00' },
  );
  const { ann, ben } = company.people;
  const chat = await addChat(company, { members: [ann, ben] });
  const page = await signedIn(ann, {
    path: `/chat/${chat.id}`,
    viewport: COMPUTER,
    timezoneId: fields.timeZone,
  });
  const waiting = (text) => page.getByRole('dialog').getByRole('article').filter({ hasText: text });
  async function schedule(text, when) {
    await composer(page).fill(text);
    await button(page, 'Send later').click();
    await row(page, when).click();
  }

  await schedule('Never mind', 'Tomorrow morning');
  await button(page, 'Attach').click();
  await chooseFiles(page, 'Photo library', [drawnPhoto()]);
  await expect(button(page, 'Photo 1')).toBeVisible();
  await schedule('Dock 2', /When their shift starts.*8:00 PM/);
  await row(page, '2 scheduled').click();
  await button(waiting('Dock 2'), 'Edit').click();
  await field(page, 'Text').fill('Dock 4');
  await button(page, 'Save').click();
  await checkScreen(page, 'scheduled');
  await button(waiting('Never mind'), 'Delete').click();
  await button(page.getByRole('dialog', { name: 'Delete this?' }), 'Delete').click();

  const stored = () => fetchRows(company.ref.collection('scheduledMessages').orderBy('status'));
  await expect.poll(stored).toMatchObject([
    { status: 'cancelled', body: '' },
    { body: 'Dock 4', awaitsShift: true },
  ]);
  expect(await storedMessages(chat)).toEqual([]);
  // A trigger plans the job, and may still be on its way.
  await expect(async () => {
    await runJobsOf(company, Date.now() + 2 * DAY);
    expect(await storedMessages(chat)).toMatchObject([{ kind: 'image', body: 'Dock 4' }]);
  }).toPass();
  await expect(message(page, 'Dock 4')).toContainText('1 unread');
  await expect(page.getByText('Nothing is scheduled')).toBeVisible();
});
