import { newAlert } from '@muster/domain/alerts/records';
import { newConversation, newMessage } from '@muster/domain/chat/conversation';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Platform, RefreshControl } from 'react-native';
import { keepRegistered, setPushOwner } from '../../src/services/notifications/registration';
import { expectWarnings } from '../unit/support/warnings';
import { COMPANY, fill, findText, launchAsAnn, press } from './support/app';
import { backend, client } from './support/backend';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

const pushFor = (path) => ({ request: { content: { data: { path } } } });

const answer = (name, run) => (backend.functions[name] = jest.fn(run));

test('a phone registers once allowed, and after an offline sign-out shows no push and unregisters when it can', async () => {
  expectWarnings(/could not be reached/);
  Notifications.requestPermissionsAsync.mockResolvedValue({ status: 'granted' });
  const register = answer('notifications.registerDevice');
  const unregister = answer('notifications.unregisterDevice').mockRejectedValueOnce(
    new Error('Offline'),
  );
  launchAsAnn({ path: 'me' });
  await waitFor(() =>
    expect(register).toHaveBeenCalledWith({
      platform: Platform.OS,
      token: 'token',
      apnsEnvironment: Platform.OS === 'ios' ? 'production' : null,
      channelSet: 0,
    }),
  );

  backend.functions['auth.forgetDevice'] = jest.fn();
  await press('Sign out');
  await findText('Sign out?');
  await userEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
  await waitFor(() => expect(unregister).toHaveBeenCalledTimes(2));
  await findText('Send code');

  expect(unregister.mock.calls).toEqual([[{ token: 'token' }], [{ token: 'token' }]]);
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toMatch(
    /\bann\b/i,
  );

  const isAndroid = Platform.OS === 'android';
  const firstSet = isAndroid ? ['messages', 'alerts', 'work'] : [];
  const channelsSetTo = (level) =>
    Notifications.setNotificationChannelAsync.mock.calls
      .filter(([, { importance }]) => importance === Notifications.AndroidImportance[level])
      .map(([id]) => id);
  expect(channelsSetTo('NONE')).toEqual(firstSet);
  expect(Notifications.deleteNotificationChannelAsync).not.toHaveBeenCalled();

  register.mockClear();
  setPushOwner('ann');
  keepRegistered();
  await waitFor(() => expect(register).toHaveBeenCalled());
  expect(register.mock.lastCall[0].channelSet).toBe(isAndroid ? 1 : 0);
  expect(Notifications.deleteNotificationChannelAsync.mock.calls.flat()).toEqual(firstSet);
  expect(channelsSetTo('MAX').includes('alerts-1')).toBe(isAndroid);
});

test('a tap opens its item, also from a cold start, and a denial shows the settings banner', async () => {
  backend.put(`${COMPANY}/members/ann/notices/first`, {
    kind: 'tasks',
    title: 'New task',
    path: '/alerts',
    readAt: null,
    createdAt: 0,
  });
  Notifications.getLastNotificationResponse.mockReturnValueOnce({
    notification: pushFor('/notifications'),
  });
  launchAsAnn();
  expect(await findText(/Notifications are blocked/)).toBeOnTheScreen();
  expect(Notifications.setBadgeCountAsync).toHaveBeenLastCalledWith(1);
  await press(/New task/);
  expect(await findText('No alerts received')).toBeOnTheScreen();

  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handleNotification(pushFor('/alerts'))).toMatchObject({ shouldShowBanner: false });
  expect(await handleNotification(pushFor('/mail'))).toMatchObject({ shouldShowBanner: true });

  const [onTap] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  act(() => onTap({ notification: pushFor('/me/notifications') }));
  await findText('Quiet hours');
  await act(async () => fireEvent(screen.getByLabelText('Quiet hours'), 'valueChange', true));
  expect(await findText('22:00')).toBeOnTheScreen();
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

test.each(['threadId=first', 'messageId=reply'])(
  'a chat’s push shows over its thread, opened by %s, and a tap leads to the chat',
  async (params) => {
    const crew = `${COMPANY}/conversations/crew`;
    const put = (id, fields) =>
      backend.put(
        `${crew}/messages/${id}`,
        newMessage({ conversationId: 'crew', senderId: 'ben', ...fields }),
      );
    backend.put(crew, newConversation({ type: 'group', name: 'Crew', memberIds: ['ann', 'ben'] }));
    put('first', { body: 'Who?', sentAt: 1 });
    put('reply', { body: 'Not me', threadId: 'first', sentAt: 2 });
    put('news', { body: 'Dock 2 is closed', sentAt: 3 });
    launchAsAnn({ path: `chat/crew?${params}` });
    await findText('Not me');

    const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
    const isShown = async (path) => (await handleNotification(pushFor(path))).shouldShowBanner;
    expect(await isShown('/chat/crew?threadId=first')).toBe(false);
    expect(await isShown('/chat/crew')).toBe(true);

    const [onTap] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
    act(() => onTap({ notification: pushFor('/chat/crew') }));
    expect(await findText('Dock 2 is closed')).toBeOnTheScreen();
    expect(await isShown('/chat/crew')).toBe(false);
  },
);

test('the icon’s count, which at 0 empties the tray, is not set until the lists are live', async () => {
  Notifications.setBadgeCountAsync.mockClear();
  const { watchQuery } = client;
  const held = [];
  const holding = jest
    .spyOn(client, 'watchQuery')
    .mockImplementation((query, listener) =>
      query.path.endsWith('/notices')
        ? void held.push(() => watchQuery(query, listener))
        : watchQuery(query, listener),
    );
  launchAsAnn();
  await findText(/No conversations yet/);
  expect(Notifications.setBadgeCountAsync).not.toHaveBeenCalled();

  holding.mockRestore();
  act(() => held.forEach((release) => release()));
  await waitFor(() => expect(Notifications.setBadgeCountAsync.mock.calls).toEqual([[0]]));
  screen.unmount();
  expect(Notifications.setBadgeCountAsync).toHaveBeenCalledTimes(1);
});

test('an alert is confirmed, and a voice message goes by call', async () => {
  const send = {
    id: 'send',
    senderId: 'ann',
    conversationId: 'crew',
    channel: 'call',
    text: 'Come now',
    createdAt: 0,
  };
  backend.put(
    `${COMPANY}/conversations/crew`,
    newConversation({ type: 'group', name: 'Crew', memberIds: ['ann', 'ben'] }),
  );
  backend.put(
    `${COMPANY}/conversations/crew/messages/clip`,
    newMessage({ kind: 'voice', durationS: 4, senderId: 'ann', sentAt: 0 }),
  );
  backend.put(`${COMPANY}/urgentSends/send`, send);
  backend.put(`${COMPANY}/alerts/out`, newAlert(send, { recipientId: 'ben', status: 'answered' }));
  backend.put(`${COMPANY}/alerts/in`, newAlert(send, { senderId: 'cat', recipientId: 'ann' }));
  const confirm = answer('alerts.confirmAlert');
  answer('alerts.checkRecipients', () => [{ id: 'ben', hasPhone: true, isTrusted: false }]);
  const sendUrgent = answer('alerts.sendUrgent', () => ({ sendId: 'send' }));

  launchAsAnn({ path: 'urgent/crew/clip' });
  expect(await findText('Urgent from Cat Roy')).toBeOnTheScreen();
  await press('Confirm');
  expect(screen.queryByRole('radio', { name: 'SMS' })).toBeNull();
  await findText(/^Ben Ito will be told only that something is waiting/);
  await press('Call 1 person');

  expect(await findText('Answered')).toBeOnTheScreen();
  expect(confirm).toHaveBeenCalledWith(expect.objectContaining({ alertId: 'in' }));
  expect(sendUrgent).toHaveBeenCalledWith(
    expect.objectContaining({ channel: 'call', recipientIds: ['ben'] }),
  );
});

test('an admin sees that the allowance is used up', async () => {
  answer('alerts.fetchAllowance', () => ({ month: '2027-01', monthly: 5 }));
  backend.put(`${COMPANY}/alertUsage/2027-01`, { month: '2027-01', call: 1, sms: 4 });
  launchAsAnn({ path: 'admin/alert-usage' });
  expect(await findText('5 of 5 used')).toBeOnTheScreen();
  expect(await findText(/allowance is used up/)).toBeOnTheScreen();
});

test('a mailbox is linked, and syncs on opening and on pulling down', async () => {
  const sync = answer('mail.sync');
  answer('mail.link', ({ address }) => {
    backend.put(`${COMPANY}/mailAccounts/ann/mailItems/first`, {
      subject: 'Sign today',
      fromName: 'Port',
      flagged: true,
      receivedAt: 0,
    });
    backend.put(`${COMPANY}/mailAccounts/ann`, { address, syncState: 'ok', lastSyncAt: 0 });
  });
  launchAsAnn({ path: 'mail' });
  await fill('IMAP server', 'imap.acme.test');
  await fill('App password', 'secret');
  await press('Link mailbox');
  await findText('Sign today');
  await act(async () => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'));
  expect(sync).toHaveBeenCalledTimes(2);

  await press('Mailbox settings');
  expect(await findText('Change login')).toBeOnTheScreen();
});
