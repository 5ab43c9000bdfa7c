import { chooseFromMenu, message, sendReply } from '../../dev/drive/chat.js';
import { fetchRows } from '../../functions/platform/database.js';
import { expect, test } from '../support/browser.js';
import { pushesTo, storedMessages } from '../support/chat.js';
import { loadFixture, migrate } from './support/fixture.js';

test('a released message can start a thread', async ({ signedIn }) => {
  const fixture = await loadFixture();
  await migrate(fixture);
  const chats = fixture.company.ref.collection('conversations');
  const [crew] = await fetchRows(chats.where('name', '==', 'Crew'));
  expect(crew).toMatchObject({ pins: [], audienceKey: null });

  const { body, senderId } = (await storedMessages({ ref: chats.doc(crew.id) })).at(-1);
  const page = await signedIn(fixture.ada, { path: `/chat/${crew.id}` });
  await chooseFromMenu(message(page, body), 'Reply in thread');
  await sendReply(page, 'Still?');
  await expect.poll(() => pushesTo({ id: senderId })).toEqual(['Ada Tester, in a thread: Still?']);
});
