import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { BackHandler, Linking, Modal } from 'react-native';
import { tellDone } from '../../src/utils/feedback';
import { noteSignOut } from '../../src/services/auth/account';
import { addAcme, fill, findText, launch, launchAsAnn, press } from './support/app';
import { backend } from './support/backend';
import { disk } from './support/fileSystem';

test('a new user signs in by a link and a code, and creates a company', async () => {
  backend.functions = {
    requestCode: ({ contact }) => ({ sentTo: contact }),
    verifyCode: jest.fn(() => ({ token: { sub: 'user' } })),
    'auth.createCompany': jest.fn(() => {
      backend.claims = addAcme();
    }),
  };
  launch('welcome?to=ann%40acme.test');
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await press('Send code');
  await findText('Enter your code');
  const [, pressBack] = listen.mock.lastCall;
  act(() => expect(pressBack()).toBe(true));
  await press('Send code');
  await fill('6-digit code', '123 456');
  await press('Create a company', 'tab');
  expect(backend.functions.verifyCode).toHaveBeenCalledWith({
    contact: 'ann@acme.test',
    code: '123456',
    device: { model: 'Test phone' },
  });

  await fill('Your name', 'Ann Lee');
  await press('Create company');
  expect(await findText('Company name is required.')).toBeOnTheScreen();
  await fill('Company name', ' Acme ');
  await press('Create company');

  expect(await findText(/No conversations yet/)).toBeOnTheScreen();
  expect(backend.functions['auth.createCompany']).toHaveBeenCalledWith(
    expect.objectContaining({ personName: 'Ann Lee', companyName: 'Acme' }),
  );
});

test('the privacy policy opens from sign-in and from Me', async () => {
  launch();
  await press('Privacy policy', 'link');
  screen.unmount();
  launchAsAnn({ path: 'me' });
  await press('Privacy policy', 'link');
  expect(Linking.openURL.mock.calls).toEqual(Array(2).fill(['https://acme.test/privacy']));
});

test('signing out leaves nothing on the phone', async () => {
  backend.functions['auth.forgetDevice'] = jest.fn();
  launchAsAnn();
  await press('Me', 'tab');
  await press('Sign out');
  await findText(/Drafts are deleted/);
  expect([...disk.values()].join()).toContain('Ben Ito');
  await userEvent.press(screen.getByLabelText('Sign out'));

  await findText('Everyone at work, in one place');
  const isPersonal = (key) => !/device\/(askedForNotifications|signedOut)$/.test(key);
  await waitFor(async () =>
    expect((await AsyncStorage.getAllKeys()).filter(isPersonal)).toEqual([]),
  );
  expect([...disk.keys()]).toEqual([]);
  expect(backend.functions['auth.forgetDevice']).toHaveBeenCalled();
});

test('a toast shows over an open sheet, and outlives it', async () => {
  launchAsAnn();
  await press('Me', 'tab');
  await press('Sign out');
  await findText(/Drafts are deleted/);
  act(() => tellDone('Copied.'));
  expect(within(screen.UNSAFE_getByType(Modal)).getByText('Copied.')).toBeOnTheScreen();

  act(() => {
    tellDone('Saved.');
    screen.UNSAFE_getByType(Modal).props.onRequestClose();
  });
  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
  expect(screen.getByText('Saved.')).toBeOnTheScreen();
});

test('a sign-out that Firebase missed holds at the next start', async () => {
  await noteSignOut();
  launchAsAnn();
  await waitFor(() => expect(backend.claims).toBeNull());
  expect(await findText('Everyone at work, in one place')).toBeOnTheScreen();
});
