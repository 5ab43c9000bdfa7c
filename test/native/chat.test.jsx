import { newConversation, newMessage } from '@muster/domain/chat/conversation';
import { READ_AFTER } from '@muster/domain/chat/receipts';
import { MINUTE } from '@muster/domain/time';
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { formatClock } from '../../src/utils/dates';
import { COMPANY, fill, findText, launchAsAnn, press } from './support/app';
import { backend, client } from './support/backend';
import { disk } from './support/fileSystem';

// Every bubble formats its time, which tells when one is drawn.
jest.mock('../../src/utils/dates', () => {
  const dates = jest.requireActual('../../src/utils/dates');
  return { ...dates, formatClock: jest.fn(dates.formatClock) };
});

const CREW = `${COMPANY}/conversations/crew`;

function addCrew() {
  const sentAt = Date.now() - 1000;
  backend.put(
    CREW,
    newConversation({
      type: 'group',
      name: 'Crew',
      memberIds: ['ann', 'ben', 'cat'],
      lastMessageAt: sentAt,
    }),
  );
  backend.put(
    `${CREW}/messages/first`,
    newMessage({ conversationId: 'crew', senderId: 'ben', body: 'See example.com', sentAt }),
  );
  return { conversationId: 'crew' };
}

test('a message is sent, and its readers are listed', async () => {
  addCrew();
  launchAsAnn();
  await press(/Crew/);
  await fill('Message', ' On my way ');
  await press('Send');
  await press('2 unread');

  expect(await findText('Cat Roy')).toBeOnTheScreen();
  expect(backend.list(`${CREW}/messages`).at(-1)).toMatchObject({
    senderId: 'ann',
    body: 'On my way',
  });
});

test('a message gets its receipt after a second on screen, and its link opens', async () => {
  addCrew();
  launchAsAnn({ path: 'chat/crew' });
  const receipts = () => backend.list(`${CREW}/messages/first/receipts`);
  await press('example.com', 'link');
  expect(Linking.openURL).toHaveBeenCalledWith('https://example.com');
  expect(receipts()).toEqual([]);

  await act(() => jest.advanceTimersByTimeAsync(READ_AFTER));
  await waitFor(() => expect(receipts()).toMatchObject([{ memberId: 'ann' }]));
});

test('a chat that was open for less than a second keeps its badge, as it has no receipt', async () => {
  addCrew();
  launchAsAnn({ path: 'chat/crew' });
  await findText('example.com');
  await act(() => jest.advanceTimersByTimeAsync(0.4 * READ_AFTER));
  await press('Back');
  await act(() => jest.advanceTimersByTimeAsync(3 * READ_AFTER));

  expect(screen.getByLabelText('1 new')).toBeOnTheScreen();
  expect(backend.list(`${CREW}/messages/first/receipts`)).toEqual([]);
});

test('a recall erases the cached text of a chat that is not opened again', async () => {
  addCrew();
  launchAsAnn({ path: 'chat/crew' });
  await findText('example.com');
  await press('Back');
  await act(() => jest.advanceTimersByTimeAsync(MINUTE));
  await act(() => jest.advanceTimersByTimeAsync(MINUTE));
  const cached = () => [...disk.values()].join();
  expect(cached()).toContain('example.com');

  const [crew] = backend.list(`${COMPANY}/conversations`);
  await act(async () => backend.put(CREW, { ...crew, recalledIds: ['first'] }));
  await waitFor(() => expect(cached()).not.toContain('example.com'));
});

test('nothing is marked as new until the read marker is known', async () => {
  const { watchQuery } = client;
  let watchStates;
  const spy = jest.spyOn(client, 'watchQuery').mockImplementation((query, listener) => {
    if (!query.path.endsWith('/chatStates')) return watchQuery(query, listener);
    watchStates = () => watchQuery(query, listener);
    return jest.fn();
  });
  addCrew();
  launchAsAnn();
  await press(/Crew/);
  await findText('example.com');
  expect(screen.queryByText('New messages')).toBeNull();

  spy.mockRestore();
  await act(async () => watchStates());
  expect(await findText('New messages')).toBeOnTheScreen();
});

test('an unread mention in the 300th chat has its badge', async () => {
  const sentAt = Date.now() - 1000;
  for (let place = 1; place <= 300; place += 1) {
    const lastMessageAt = sentAt - place;
    const group = {
      type: 'group',
      name: `Chat ${place}`,
      memberIds: ['ann', 'ben'],
      lastMessage: { senderId: 'ben', kind: 'text', text: 'Hello' },
      lastMessageAt,
    };
    backend.put(`${COMPANY}/conversations/${place}`, newConversation(group));
    if (place < 300)
      backend.put(`${COMPANY}/members/ann/chatStates/${place}`, { readAt: lastMessageAt });
  }
  const mention = { body: '@Ann Lee', mentionIds: ['ann'], mentionNames: ['Ann Lee'] };
  backend.put(
    `${COMPANY}/conversations/300/messages/old`,
    newMessage({ senderId: 'ben', sentAt: sentAt - 300, ...mention }),
  );
  launchAsAnn();
  await press('Messages, 1 new', 'tab');
  await press('Mentions', 'radio');
  expect(await findText('Chat 300')).toBeOnTheScreen();
});

test('a hit opens its chat, where a reply with a mention is typed without redrawing a bubble', async () => {
  addCrew();
  launchAsAnn();
  await press('Search');
  await fill('Search Muster', 'examp');
  await press(/Ben: See/);
  await userEvent.longPress(await findText('Ben Ito'));
  await press('Reply');
  await fill('Message', '@');

  expect(formatClock).toHaveBeenCalled();
  formatClock.mockClear();
  await fill('Message', '@c');
  expect(formatClock).not.toHaveBeenCalled();

  await press(/Cat Roy/);
  await press('Send');
  await findText('2 unread');
  expect(backend.list(`${CREW}/messages`).at(-1)).toMatchObject({
    body: '@Cat Roy',
    mentionIds: ['cat'],
    replyToId: 'first',
  });
});

test('a mention goes where the caret is, and keeps the text around it', async () => {
  addCrew();
  launchAsAnn({ path: 'chat/crew' });
  await fill('Message', 'Thanks again');
  const input = screen.getByLabelText('Message');
  // A phone reports both at once, with no render between them.
  await act(async () => {
    fireEvent.changeText(input, 'Thanks @again');
    fireEvent(input, 'selectionChange', { nativeEvent: { selection: { start: 8, end: 8 } } });
  });
  await press(/Cat Roy/);
  expect(input).toHaveDisplayValue('Thanks @Cat Roy again');
});

test('a message’s menu offers nothing of an app that is hidden', async () => {
  addCrew();
  launchAsAnn({ path: 'chat/crew', company: { appAudiences: { tasks: ['member:ben'] } } });
  await userEvent.longPress(await findText('Ben Ito'));
  expect(await findText('Send as urgent')).toBeOnTheScreen();
  expect(screen.queryByText('Make a task')).toBeNull();
});

test('a long press pins a chat', async () => {
  addCrew();
  launchAsAnn();
  await userEvent.longPress(await findText('Crew'));
  await press('Pin to top');
  await waitFor(() =>
    expect(backend.list(`${COMPANY}/members/ann/chatStates`)).toMatchObject([
      { id: 'crew', pinned: true },
    ]),
  );
});

test('a group is created from the "+" button', async () => {
  backend.functions['chat.createGroup'] = jest.fn(addCrew);
  launchAsAnn();
  await press('New chat');
  await press('New group');
  await fill('Group name', 'Crew');
  await press(/^Members/);
  await press(/Ben Ito/, 'checkbox');
  await press('Done (1)');
  await press('Create group');

  expect(await findText('3 members')).toBeOnTheScreen();
  expect(backend.functions['chat.createGroup']).toHaveBeenCalledWith(
    expect.objectContaining({ name: 'Crew', memberIds: ['ben'] }),
  );
});

test('a formatted poll takes a vote, any emoji and a reply in its thread', async () => {
  addCrew();
  const poll = { options: ['Pizza', 'Soup'], allowsMany: false };
  const body = '*Lunch* at\n- 12 Quay Street';
  const place = `${CREW}/messages/first`;
  backend.put(
    place,
    newMessage({ conversationId: 'crew', senderId: 'ben', kind: 'poll', body, poll, sentAt: 1 }),
  );
  launchAsAnn({ path: 'chat/crew' });
  const openMenu = () => userEvent.longPress(screen.getByText('Lunch'));

  await press('12 Quay Street', 'link');
  expect(Linking.openURL).toHaveBeenCalledWith(
    `${Platform.OS === 'ios' ? 'maps:' : 'geo:0,0'}?q=12%20Quay%20Street`,
  );
  await press(/^Soup/, 'radio');
  await openMenu();
  await press('More emoji');
  await fill('Search emoji', 'tractor');
  await press('tractor');
  await openMenu();
  await press('Reply in thread');
  await fill('Reply', 'At noon');
  await press('Send');

  await findText('2 unread');
  expect(backend.list(`${place}/votes`)).toMatchObject([{ choices: [1] }]);
  expect(backend.list(`${place}/reactions`)).toMatchObject([{ emoji: '🚜' }]);
  expect(backend.list(`${CREW}/messages`).at(-1)).toMatchObject({
    threadId: 'first',
    inChat: false,
  });
});
