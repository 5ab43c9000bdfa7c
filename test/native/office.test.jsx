import { PLAIN_ANNOUNCEMENT } from '@muster/domain/announcements/announcement';
import { instantOf } from '@muster/domain/calendar';
import { newCompany, newMember } from '@muster/domain/directory/records';
import { newRequest } from '@muster/domain/requests/request';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { deviceRegion } from '../../src/services/device/region';
import { COMPANY, fill, findText, launchAsAnn, press } from './support/app';
import { backend } from './support/backend';

const expectCall = (name, input) =>
  waitFor(() =>
    expect(backend.functions[name]).toHaveBeenCalledWith(expect.objectContaining(input)),
  );

async function pickDate(label, date) {
  await press(label);
  const picker =
    Platform.OS === 'ios'
      ? screen.UNSAFE_getByType(DateTimePicker).props
      : DateTimePickerAndroid.open.mock.lastCall[0];
  await act(async () => picker.onValueChange({}, date));
  if (Platform.OS === 'ios') await press('Done');
}

test('a report is written, opened and commented on', async () => {
  backend.functions['reports.draft'] = () => ({ text: '' });
  launchAsAnn({ path: 'work' });
  await press('Reports');
  await press('Write a report');
  await press('Weekly', 'tab');
  await fill('Report', 'A good week');
  await press(/^Send to/);
  await press(/Ben Ito/);
  await press('Submit report');
  await press(/Weekly report to Ben Ito/);
  await fill('Add a comment', 'One more thing');
  await press('Post comment');

  expect(await findText('One more thing')).toBeOnTheScreen();
  expect(backend.list(`${COMPANY}/reports`)).toMatchObject([
    { type: 'weekly', text: 'A good week', recipientId: 'ben' },
  ]);
});

test('a task takes its due date from the system’s picker', async () => {
  backend.functions = { 'tasks.save': jest.fn(), 'tasks.setStatus': jest.fn() };
  launchAsAnn({ path: 'tasks' });
  await press('New task');
  await fill('Title', 'Count aisle 7');
  await press(/^Assignees/);
  await press(/Ben Ito/, 'checkbox');
  await press('Done (1)');
  const due = new Date(2099, 0, 5, 9, 15);
  await pickDate(/^Due date/, due);
  await pickDate(/^Due time/, due);
  await press('Assign task');
  await expectCall('tasks.save', {
    assigneeIds: ['ben'],
    dueAt: instantOf('2099-01-05', '09:15', deviceRegion().timeZone),
  });

  await press('Mark as done');
  await expectCall('tasks.setStatus', { status: 'done' });
});

test('a to-do is noted, reworded, ticked off, brought back and deleted', async () => {
  const expectTodo = (todo) =>
    waitFor(() => expect(backend.list(`${COMPANY}/members/ann/todos`)).toMatchObject([todo]));
  launchAsAnn({ path: 'to-dos' });
  await fill('New to-do', ' Call back ');
  await press('Add the to-do');
  await press('Edit: Call back');
  await fill('To-do', 'Call Nadia back');
  await press('Save');
  await press(/Call Nadia back/, 'checkbox');
  await expectTodo({ text: 'Call Nadia back', state: 'done' });
  expect(await findText('No to-dos')).toBeOnTheScreen();

  await press('Finished', 'radio');
  await press(/Call Nadia back/, 'checkbox');
  await expectTodo({ state: 'open' });
  await press('To do', 'radio');
  await press('Edit: Call Nadia back');
  await press('Delete');
  await expectTodo({ text: '', state: 'deleted' });
  expect(await findText('No to-dos')).toBeOnTheScreen();
});

test('an announcement is published, and another is confirmed', async () => {
  for (const name of ['save', 'markRead', 'confirm'])
    backend.functions[`announcements.${name}`] = jest.fn();
  backend.put(`${COMPANY}/announcements/boots`, {
    ...PLAIN_ANNOUNCEMENT,
    authorId: 'ben',
    title: 'Wear boots',
    body: 'From Monday.',
    publishedAt: 1,
    mustConfirm: true,
    isStanding: true,
  });
  launchAsAnn({ path: 'announcements' });
  await press('New announcement');
  await fill('Title', 'Fire drill');
  await fill('Text', 'At eleven.');
  await press('Publish');
  await expectCall('announcements.save', { title: 'Fire drill', chosen: ['everyone'] });

  await press(/Wear boots/);
  await press('I have read and understood this');
  await expectCall('announcements.confirm', { announcementId: 'boots', version: 1 });
});

test('an expense is claimed, and another is approved', async () => {
  backend.functions = { 'requests.submit': jest.fn(), 'requests.move': jest.fn() };
  backend.functions['requests.background'] = () => ({
    claims: { year: 2027, total: 310.4, approved: 4, rejected: 0 },
  });
  const details = {
    kind: 'expense',
    fields: { lines: [{ amount: 5, category: 'meals', date: '2027-01-04' }] },
  };
  backend.put(`${COMPANY}/requests/lunch`, {
    ...newRequest(
      details,
      newMember({ id: 'ben' }),
      newCompany({ timeZone: 'UTC', currency: 'USD' }),
    ),
    approverId: 'ann',
    history: [],
  });
  launchAsAnn({ path: 'approvals' });
  await press(/Ben Ito/);
  expect(await findText('US$310.40 approved in 2027')).toBeOnTheScreen();
  await press('Approve');
  await expectCall('requests.move', { requestId: 'lunch', status: 'approved' });

  await press('Back');
  await press('Back');
  await press('Expenses');
  await press('Claim an expense');
  await fill('Amount in USD', '$19.99');
  await press('Send for approval');
  await expectCall('requests.submit', {
    fields: { tripId: null, lines: [expect.objectContaining({ amount: 19.99 })] },
  });
});
