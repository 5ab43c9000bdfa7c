import { newConversation } from '@muster/domain/chat/conversation';
import { screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { strFromU8, unzipSync } from 'fflate/browser';
import { Linking } from 'react-native';
import { addAcme, COMPANY, fill, findText, launch, launchAsAnn, press } from './support/app';
import { backend } from './support/backend';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

/** Makes an action answer with `result`, and returns the mock that takes its input. */
function answer(name, result = {}) {
  backend.functions[name] = jest.fn(() => result);
  return backend.functions[name];
}

const addSales = () =>
  backend.put(`${COMPANY}/departments/sales`, { name: 'Sales', parentId: null, order: 0 });

test('a colleague is found, called, edited and removed', async () => {
  const update = answer('admin.updateMember', { memberId: 'ben' });
  const remove = answer('admin.removeMember');
  answer('admin.previewHandover', { counts: { leads: 2 }, defaultHeirId: 'ann' });
  addSales();
  launchAsAnn({ path: 'directory' });
  await press('Sales, 0 people');
  await fill('Search people', '555 0123');
  await press(/Ben Ito/);
  await press('Call');
  expect(Linking.openURL).toHaveBeenCalledWith('tel:+12015550123');

  await press('Edit member');
  await press('Department: No department');
  await press('Sales', 'radio');
  await press('Save');
  expect(update).toHaveBeenCalledWith(
    expect.objectContaining({ memberId: 'ben', departmentId: 'sales' }),
  );

  await press('Edit member');
  await press('Remove member');
  await press('Leads (2): Ann Lee');
  await press(/Cat Roy/);
  await findText(/^Cat Roy has never signed in/);
  await press('Remove Ben Ito');
  expect(remove).toHaveBeenCalledWith({ memberId: 'ben', leads: 'cat' });
});

test('the admin console imports a sheet and opens each of its screens', async () => {
  const counts = { added: 1, updated: 0, unchanged: 0, skipped: 0, toMend: 0 };
  answer('admin.previewImport', {
    counts,
    columns: [],
    rows: [],
    notes: [],
    problems: [],
    questions: [],
    skipped: [],
    changes: [{ kind: 'added', name: 'Dan', details: '' }],
  });
  answer('admin.listRegions', { country: [{ value: 'US', label: 'United States' }] });
  const importStaff = answer('admin.importStaff', counts);
  const saveDepartment = answer('admin.saveDepartment');
  new File('file:///staff.csv').write(Uint8Array.of(1, 2, 3));
  getDocumentAsync.mockResolvedValue({
    assets: [{ name: 'staff.csv', size: 3, uri: 'file:///staff.csv' }],
  });
  backend.put(`${COMPANY}/auditLog/first`, {
    summary: 'Created the company',
    actorName: 'Ann Lee',
    at: 1,
  });
  launchAsAnn({ path: 'me' });
  await press(/Admin console/);
  await press(/Import staff/);
  await press('Choose file');
  await press('Import');
  expect(importStaff).toHaveBeenCalledWith({ fileName: 'staff.csv', base64: 'AQID' });

  const sendInvitations = answer('auth.sendInvitations', { sent: 2, problems: [] });
  await press('Invite them');
  await press('Invite 2 people');
  await press('Send');
  expect(sendInvitations).toHaveBeenCalledWith({ memberIds: ['ben', 'cat'] });

  await press('Back');
  await press(/^Members/);
  await press('Move several');
  await press(/Ben Ito/, 'checkbox');
  await findText('1 selected');
  await press('Back');
  await press(/^Departments/);
  await press('New department');
  await fill('Name', 'Sales');
  await press('Save');
  expect(saveDepartment).toHaveBeenCalledWith(
    expect.objectContaining({ name: 'Sales', parentId: null }),
  );

  await press('Back');
  await press(/Name and region/);
  await findText('United States');
  await press('Back');
  await press(/Audit log/);
  expect(await findText('Created the company')).toBeOnTheScreen();
});

test('a team shows its invite card, takes people, and can be joined from a link', async () => {
  const join = answer('teams.joinTeam', { conversationId: 'crew' });
  const add = answer('teams.addMembers');
  backend.put(
    `${COMPANY}/conversations/crew`,
    newConversation({
      type: 'team',
      name: 'Crew',
      ownerIds: ['ann'],
      memberIds: ['ann', 'ben'],
      lastMessageAt: 1,
    }),
  );
  backend.put(`${COMPANY}/invites/crew`, { code: 'ABCDEFGH' });
  launchAsAnn({ path: 'chat/crew/info' });
  await press('Invite code');
  expect(await screen.findByLabelText('Code ABCD EFGH')).toBeOnTheScreen();
  await press('Close');
  await press('Add people');
  await press(/Cat Roy/, 'checkbox');
  await press('Add 1 person');
  expect(add).toHaveBeenCalledWith({ conversationId: 'crew', memberIds: ['cat'] });

  screen.unmount();
  launch('join-team?code=abcdefgh');
  await press('Join team');
  expect(join).toHaveBeenCalledWith({ inviteCode: 'ABCDEFGH' });
});

test('an invited person accepts, and looks through Me', async () => {
  answer('auth.listInvitations', [
    {
      companyId: 'acme',
      memberId: 'ann',
      contacts: ['a•••@acme.test'],
      companyName: 'Acme',
      name: 'Ann Lee',
      title: '',
    },
  ]);
  backend.functions['auth.acceptInvitation'] = () => {
    backend.claims = addAcme();
  };
  backend.claims = { sub: 'user' };
  launch('me');
  await press('Accept and join');
  await press('Edit profile');
  await fill('Your name', 'Ann Li');
  await press('Save');
  await findText('Ann Li');

  await press('Account and sign-in');
  await press(/Add your phone number/);
  expect(screen.getByLabelText('New phone number')).toHaveProp('inputMode', 'tel');
  await press('Close');
  await press('Back');
  await press('Team invites');
  await press('New team');
  await press('Create team');
  expect(await findText('Team name is required.')).toBeOnTheScreen();
});

test('the company’s records are zipped page by page and shared', async () => {
  const page = (text, rest) => ({ file: { name: 'leads.csv', base64: btoa(text) }, ...rest });
  answer('admin.exportRecords')
    .mockReturnValueOnce(page('id\r\na\r\n', { next: { table: 'leads' }, progress: 0.5 }))
    .mockReturnValueOnce(page('id\r\nb\r\n', { next: null, progress: 1 }));
  launchAsAnn({ path: 'admin/export' });
  await press('Export');
  await findText('Records exported.');

  const files = unzipSync(await new File(shareAsync.mock.lastCall[0]).bytes());
  expect(strFromU8(files['leads.csv'])).toBe('id\r\na\r\nb\r\n');
});

test('the account refuses an email as a phone number, and says when leaving closes the company', async () => {
  launchAsAnn({ path: 'me/account' });
  await press(/Add your phone number/);
  await fill('New phone number', 'other@acme.test');
  await press('Send code');
  await findText('That is an email address. Enter a phone number here.');
  await press('Close');

  await press('Leave company');
  expect(await findText(/this closes Acme for good/)).toBeOnTheScreen();
});

test('the timesheet gets a tile for someone who does not see Check-in, which leads to it', async () => {
  launchAsAnn({ path: 'work', company: { appAudiences: { checkIn: ['member:ben'] } } });
  expect(await findText('Timesheet')).toBeOnTheScreen();
  expect(screen.queryByText('Check-in')).toBeNull();
});
