import { MINUTE } from '@muster/domain/time';
import { addChat } from '../../dev/data/chat.js';
import { button, row, signIn } from '../../dev/drive/app.js';
import { message, sendText } from '../../dev/drive/chat.js';
import { countReads, documentsRead } from '../../dev/drive/reads.js';
import { expect, test } from '../support/browser.js';
import { addCrew } from '../support/chat.js';

test('a list that changes while covered draws no more rows, and reads no further page', async ({
  device,
}) => {
  const { company, ann, ben } = await addCrew();
  const addOlderChat = (_, index) =>
    addChat(company, {
      name: `Older ${index}`,
      members: [ann, ben],
      lastMessageAt: Date.now() - (index + 1) * MINUTE,
    });
  await Promise.all(Array.from({ length: 210 }, addOlderChat));
  const page = await device();
  await countReads(page);
  await signIn(page, ann);

  await row(page, 'Crew').click();
  await sendText(page, 'Hello');
  await expect(message(page, 'Hello')).toContainText('2 unread');

  await button(page, 'Back').click();
  await expect(row(page, 'Crew')).toContainText('You: Hello');
  expect(await page.getByText(/^Older/).count()).toBeLessThan(40);
  const [firstPage, changedChat, checkedForUnread] = [200, 1, 12];
  expect(await documentsRead(page, 'conversations')).toBe(
    firstPage + changedChat + checkedForUnread,
  );
});
