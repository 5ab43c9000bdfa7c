import { dateAt } from '@muster/domain/calendar';
import { HOUR, MINUTE, SECOND } from '@muster/domain/time';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import '../../src/services/attendance/backgroundTask';
import { COMPANY, findText, launchAsAnn, press } from './support/app';
import { backend, client } from './support/backend';

const [, backgroundTask] = defineTask.mock.lastCall;
const positionAt = (latitude, later = 0) => ({
  timestamp: Date.now() + later,
  coords: { latitude, longitude: 0, accuracy: 8 },
});
const handOver = (...locations) => act(() => backgroundTask({ data: { locations } }));
const expectTracking = (isOn) =>
  waitFor(async () => expect(await Location.hasStartedLocationUpdatesAsync()).toBe(isOn));

async function startTracking(company) {
  backend.functions['attendance.endRoute'] = jest.fn();
  Location.getCurrentPositionAsync.mockResolvedValue(positionAt(0.001));
  launchAsAnn({ path: 'check-in', company: { officeLat: 0, officeLng: 0, ...company } });
  await findText('111 m from the office');
  fireEvent(screen.getByLabelText('Track'), 'valueChange', true);
  await findText(/^Recording/);
}

test('the background task records a route, with a visible indicator, until Clock Out', async () => {
  backend.functions['attendance.punch'] = jest.fn();
  await startTracking();
  expect(Location.startLocationUpdatesAsync.mock.lastCall[1]).toMatchObject({
    showsBackgroundLocationIndicator: true,
    foregroundService: {},
  });
  const walk = [positionAt(0), positionAt(0.0001, 10 * SECOND), positionAt(0.002, 2 * MINUTE)];
  jest.setSystemTime(Date.now() + 2 * MINUTE);
  await handOver(...walk);
  await findText(/^Recording, 222 m/);

  await press('Clock Out');
  await expectTracking(false);
  await handOver(positionAt(0.01));
  await press('Past routes');
  await press(/^222 m/);
  await findText('Post in a chat');
  expect(backend.list(`${COMPANY}/trackPoints`)).toHaveLength(2);
  expect(backend.functions['attendance.punch'].mock.calls).toMatchObject([
    [{ kind: 'out', lat: 0.001 }],
  ]);
});

test('a break keeps the track going, and its punch says that the position was mocked', async () => {
  backend.functions['attendance.punch'] = jest.fn();
  await startTracking({ hourRules: [{ since: '2000-01-01', hasBreakButton: true }] });
  await press('Clock In');
  Location.getCurrentPositionAsync.mockResolvedValue({ ...positionAt(0), mocked: true });
  await press('Break');
  await findText('End break');
  await waitFor(() =>
    expect(backend.functions['attendance.punch'].mock.lastCall).toMatchObject([
      { isBreak: true, isMocked: true },
    ]),
  );
  await expectTracking(true);
  fireEvent(screen.getByLabelText('Track'), 'valueChange', false);
  await expectTracking(false);
});

test('tracking stops after 16 hours, and at sign-out', async () => {
  await startTracking();
  jest.setSystemTime(Date.now() + 16 * HOUR);
  await handOver(positionAt(0));
  await expectTracking(false);

  fireEvent(screen.getByLabelText('Track'), 'valueChange', true);
  await expectTracking(true);
  await act(() => client.signOut());
  await expectTracking(false);
  expect(backend.list(`${COMPANY}/trackPoints`)).toEqual([]);
});

test('a clock-out on another device ends the track, and no later point leaves the phone', async () => {
  await startTracking();
  const at = Date.now() + 1.5 * MINUTE;
  const walk = [0, 1, 2, 3].map((step) => positionAt(step / 1000, step * MINUTE));
  jest.setSystemTime(Date.now() + 3 * MINUTE);
  await handOver(...walk);
  await findText(/^Recording, 334 m/);

  await act(() =>
    backend.put(`${COMPANY}/attendance/elsewhere`, { memberId: 'ann', kind: 'out', at }),
  );
  await expectTracking(false);
  await waitFor(() => expect(backend.functions['attendance.endRoute']).toHaveBeenCalled());
  expect(backend.list(`${COMPANY}/trackPoints`)).toHaveLength(2);
  expect(backend.list(`${COMPANY}/routes`)).toMatchObject([
    { endedAt: at, distanceM: expect.closeTo(111, 0) },
  ]);
});

test('signing out first sends the rest of the route, with its true distance', async () => {
  await startTracking();
  await handOver(positionAt(0), positionAt(0.002, 1));
  await press('Back');
  await press('Me', 'tab');
  backend.functions['auth.forgetDevice'] = jest.fn();
  await press('Sign out');
  fireEvent.press(screen.getAllByText('Sign out').at(-1));
  await findText('Send code');
  expect(backend.list(`${COMPANY}/routes`)).toMatchObject([{ distanceM: expect.closeTo(222, 0) }]);
});

test('a punch is timed when its note is saved, and a second clock-in asks first', async () => {
  const punch = jest.fn();
  backend.functions['attendance.punch'] = punch;
  Location.getCurrentPositionAsync.mockResolvedValue(positionAt(0.01));
  launchAsAnn({ path: 'check-in', company: { officeLat: 0, officeLng: 0 } });
  const shift = { startAt: 0, endAt: HOUR };
  backend.put(`${COMPANY}/attendance/first`, {
    memberId: 'ann',
    kind: 'in',
    at: Date.now() - HOUR,
    shiftDate: dateAt(Date.now(), 'America/New_York'),
    shift,
    inRange: true,
  });
  await findText(/^Clocked in at/);

  await press('Clock In');
  await press('Clock in again');
  fireEvent.changeText(await screen.findByLabelText('Note'), 'At the depot');
  const savedAt = Date.now() + 65 * SECOND;
  jest.setSystemTime(savedAt);
  await press('Save the record');
  await waitFor(() => expect(punch).toHaveBeenCalledTimes(1));
  expect(punch.mock.lastCall[0].at).toBeGreaterThanOrEqual(savedAt);
});

test('after a restart the task is started again, which brings Android’s notification back', async () => {
  await startTracking();
  screen.unmount();
  Location.startLocationUpdatesAsync.mockClear();
  launchAsAnn();
  await waitFor(() => expect(Location.startLocationUpdatesAsync).toHaveBeenCalledTimes(1));
});
