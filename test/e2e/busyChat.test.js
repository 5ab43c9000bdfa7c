import { mediaUrlsOf } from '@muster/domain/chat/conversation';
import { describeMedia } from '@muster/domain/media/reference';
import { addChat } from '../../dev/data/chat.js';
import { storeAll } from '../../dev/data/company.js';
import { drawnPhoto } from '../../dev/data/media.js';
import { taskOf } from '../../dev/data/office.js';
import { button, COMPUTER, field, row } from '../../dev/drive/app.js';
import { chooseFromMenu, composer, history, message, sendText } from '../../dev/drive/chat.js';
import { cameraPhoto, chooseFiles } from '../../dev/drive/media.js';
import { countMediaFiles } from '../../dev/drive/storage.js';
import { fetchMedia } from '../../functions/media/store.js';
import { expect, test } from '../support/browser.js';
import { addCrew, pushesTo, storedMessages } from '../support/chat.js';
import { checkScreen } from '../support/screens.js';

test('busy chat: photos sent together are one bubble and one push, also in their original quality', async ({
  signedIn,
}) => {
  const { company, chat, path, ann, ben } = await addCrew();
  const page = await signedIn(ann, { path });
  const camera = await cameraPhoto(page, 2400, 1200);
  const located = { ...camera, bytes: Buffer.concat([camera.bytes, Buffer.from('GPS 40.7')]) };

  await button(page, 'Attach').click();
  await page.getByRole('switch', { name: 'Original quality' }).click();
  await chooseFiles(page, 'Photo library', [
    located,
    ...[1, 2, 3, 4].map((each) => drawnPhoto('shelves', each)),
  ]);
  await expect(button(page, 'Photo 5')).toBeAttached();
  await expect(button(page, 'Send')).toBeEnabled();
  await sendText(page, 'Aisle 7');
  await expect(page.getByRole('article')).toHaveText([/\+1Aisle 7.*2 unread/]);
  await expect.poll(() => pushesTo(ben)).toEqual(['Ann Tester: 5 photos: Aisle 7']);

  const [album] = await storedMessages(chat);
  const [url] = mediaUrlsOf(album);
  const { bytes } = await fetchMedia(
    company.ref,
    url,
    chat.ref.collection('messages').doc(album.id),
  );
  expect(bytes.equals(camera.bytes)).toBe(true);
  expect(describeMedia(url)).toMatchObject({ width: 1200, height: 2400 });

  await button(page, 'Photo 4 of 5').click();
  await button(page, 'Next photo').click();
  await expect(page.getByText('Photo 5 of 5')).toBeVisible();
  await button(page, 'Close').click();
  await chooseFromMenu(message(page, 'Aisle 7'), 'Recall', 'Recall for everyone');
  await expect.poll(() => countMediaFiles(page)).toBe(0);
});

test('busy chat: formatting, any emoji, and a poll that counts one vote from two devices', async ({
  signedIn,
}) => {
  const { chat, path, ann, ben } = await addCrew();
  const [phone, computer] = [
    await signedIn(ann, { path }),
    await signedIn(ann, { path, viewport: COMPUTER }),
  ];

  await sendText(computer, '**Dock 2** is 2*3*4. Call (201) 555-0123');
  const bubble = message(phone, 'Dock 2 is 2*3*4. Call (201) 555-0123');
  await expect(bubble.getByText('Dock 2', { exact: true })).toHaveCSS('font-weight', '700');
  await expect(bubble.getByRole('link')).toHaveAttribute('href', 'tel:+12015550123');
  await expect
    .poll(() => pushesTo(ben))
    .toEqual(['Ann Tester: Dock 2 is 2*3*4. Call (201) 555-0123']);

  await chooseFromMenu(bubble, 'More emoji');
  await phone.getByRole('searchbox').fill('tract');
  await expect(button(phone, 'tractor')).toBeVisible();
  await checkScreen(phone, 'emoji');
  await button(phone, 'tractor').click();
  await computer.getByRole('checkbox', { name: '🚜 1' }).click({ button: 'right' });
  await expect(computer.getByRole('dialog', { name: 'Who reacted' })).toContainText(ann.name);
  await button(computer, 'Close').click();
  await button(phone, 'Emoji').click();
  await expect(button(phone, '🚜')).toBeVisible();

  await button(phone, 'Attach').click();
  await button(phone, 'Poll').click();
  await field(phone, 'Question').fill('Lunch?');
  await field(phone, 'Option 1').fill('Pizza');
  await button(phone, 'Send the poll').click();
  await expect(phone.getByText('Give at least two options.')).toBeVisible();
  await field(phone, 'Option 2').fill('Soup');
  await button(phone, 'Send the poll').click();
  await phone.getByRole('radio', { name: 'Pizza' }).click();
  await expect(computer.getByRole('radio', { name: 'Pizza, 1 vote' })).toBeChecked();
  await computer.getByRole('radio', { name: 'Soup' }).click();
  await expect.poll(async () => (await storedMessages(chat))[1].votes).toEqual({ [ann.id]: [1] });
  await expect(phone.getByRole('radio', { name: 'Soup, 1 vote' })).toBeChecked();
  await button(phone, '1 person has voted').click();
  await expect(phone.getByRole('dialog')).toContainText(/Ann Tester.*Soup/);
});

test('busy chat: typing shows, an unsent text can be edited or cancelled, and the keyboard does the rest', async ({
  signedIn,
}) => {
  const { company, path, ann, ben } = await addCrew();
  const chat = await addChat(company, {
    members: [ann, ben],
    messages: [{ from: ben, body: 'Hi' }],
  });
  const options = { path: `/chat/${chat.id}`, viewport: COMPUTER };
  const [a, b] = await Promise.all([signedIn(ann, options), signedIn(ben, options)]);
  await expect(message(b, 'Hi')).toContainText('Read');

  await composer(a).pressSequentially('Dock 2');
  await expect(b.getByText('Typing…')).toBeVisible();
  await a.context().setOffline(true);
  await composer(a).press('Enter');
  await sendText(a, 'Never mind');
  await chooseFromMenu(message(a, 'Never mind'), 'Cancel sending');
  await expect(message(a, 'Never mind')).toBeHidden();
  await composer(a).press('ArrowUp');
  await expect(composer(a)).toHaveValue('Dock 2');
  await sendText(a, 'Dock 4');
  await expect(message(a, 'Dock 4')).toContainText('Sending');

  await a.context().setOffline(false);
  await sendText(a, 'Thanks');
  await expect(message(b, 'Thanks')).toBeVisible();
  await expect(b.getByText('Typing…')).toBeHidden();
  expect(await storedMessages(chat)).toMatchObject([
    { body: 'Hi' },
    { body: 'Dock 4', revision: 0 },
    { body: 'Thanks' },
  ]);

  await a.keyboard.press('Alt+ArrowDown');
  await expect(a).toHaveURL(path);
});

test('busy chat: a shared task is a card that tells nothing to someone who may not read it', async ({
  signedIn,
}) => {
  const { company, chat, path, ann, ben, cat } = await addCrew();
  const task = taskOf(company, { from: ben, to: [ann], title: 'Plan the surprise' });
  await storeAll([task]);
  const [a, c] = await Promise.all([
    signedIn(ann, { path: `/tasks/${task[0].id}` }),
    signedIn(cat, { path }),
  ]);

  await button(a, 'Share in a chat').click();
  await a.getByRole('checkbox', { name: 'Crew' }).click();
  await button(a, 'Send (1)').click();
  await expect(history(c)).toContainText(/Shared a task.*you do not have access/);
  await expect.poll(() => pushesTo(cat)).toEqual(['Ann Tester: Shared a task']);
  const messages = await storedMessages(chat);
  expect(messages).toMatchObject([{ terms: [], card: { collection: 'tasks', id: task[0].id } }]);
  expect(JSON.stringify(messages)).not.toContain('surprise');

  await a.goto(path);
  await row(history(a), 'Plan the surprise').click();
  await expect(a).toHaveURL(`/tasks/${task[0].id}`);
});
