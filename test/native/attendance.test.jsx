import { HOUR } from '@muster/domain/time';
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

async function startTracking() {
  Location.getCurrentPositionAsync.mockResolvedValue(positionAt(0.001));
  launchAsAnn({ path: 'check-in', company: { officeLat: 0, officeLng: 0 } });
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
  await handOver(positionAt(0), positionAt(0.0001, 1), positionAt(0.002, 2));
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
