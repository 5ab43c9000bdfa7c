import { newAlert } from '@muster/domain/alerts/records';
import { newConversation, newMessage } from '@muster/domain/chat/conversation';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { COMPANY, findText, launchAsAnn, press } from './support/app';
import { backend } from './support/backend';

const answer = (name, run) => (backend.functions[`alerts.${name}`] = jest.fn(run));

/** Stores a send to Ben, as the server would. */
const raiseIn = (collection) => (input) => {
  const send = { ...input, id: input.sendId, senderId: 'ann', createdAt: Date.now() };
  backend.put(`${COMPANY}/${collection}/${send.id}`, send);
  backend.put(`${COMPANY}/alerts/out`, newAlert(send, { recipientId: 'ben' }));
  return { sendId: send.id };
};

test('an alert that keeps trying says what follows', async () => {
  const chat = `${COMPANY}/conversations/crew`;
  backend.put(chat, newConversation({ type: 'group', name: 'Crew', memberIds: ['ann', 'ben'] }));
  backend.put(
    `${chat}/messages/note`,
    newMessage({ body: 'Come now', senderId: 'ann', sentAt: 0 }),
  );
  answer('checkRecipients', () => []);
  answer('sendUrgent', raiseIn('urgentSends'));

  launchAsAnn({ path: 'urgent/crew/note' });
  await findText('Keep trying');
  await act(async () => fireEvent(screen.getByLabelText('Keep trying'), 'valueChange', true));
  await press('Send SMS to 1 person');
  expect(await findText(/Call follows in 3 min/)).toBeOnTheScreen();
});

test('a manager starts a roll-call, reads its board and ends it', async () => {
  const start = answer('startRollCall', raiseIn('rollCalls'));
  const end = answer('endRollCall');

  launchAsAnn({ path: 'roll-calls', role: 'manager' });
  await press('Start a roll-call');
  await press('Alert everyone clocked in');
  await press('No answer: 1');
  expect(await findText('Ben Ito')).toBeOnTheScreen();
  await press('End');
  await press('End roll-call');
  expect(end).toHaveBeenCalledWith({ sendId: start.mock.lastCall[0].sendId });
});

test('someone who needs help later says that they are safe', async () => {
  const send = {
    id: 'roll',
    senderId: 'cat',
    workplaceId: 'main',
    channel: 'sms',
    text: 'Fire',
    createdAt: 0,
  };
  backend.put(`${COMPANY}/alerts/in`, newAlert(send, { recipientId: 'ann' }));
  const confirm = answer('confirmAlert');

  launchAsAnn({ path: 'alerts', role: 'employee' });
  await press('Need help');
  await findText('Cat Roy has been told that you need help.');
  await press('I am safe');
  await waitFor(() =>
    expect(confirm.mock.calls).toMatchObject([[{ answer: 'help' }], [{ answer: 'safe' }]]),
  );
  expect(screen.queryByText('Roll-call')).toBeNull();
});
