import { SECOND } from '@muster/domain/time';
import Toast from 'react-native-toast-message';
import { keepFreshToast, noteToastDrawn, tellDone } from '../../src/utils/feedback';

jest.mock('react-native-toast-message', () => ({ show: jest.fn() }));

test('a toast outlives its sheet until it has been on screen for a second, however late it is drawn', () => {
  jest.useFakeTimers();
  tellDone('Published');
  jest.advanceTimersByTime(5 * SECOND);
  keepFreshToast();
  expect(Toast.show).toHaveBeenCalledTimes(2);

  noteToastDrawn();
  jest.advanceTimersByTime(SECOND);
  keepFreshToast();
  expect(Toast.show).toHaveBeenCalledTimes(2);
});
