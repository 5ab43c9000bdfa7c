import { Refusal } from '@muster/domain/refusal';
import Toast from 'react-native-toast-message';
import { logError } from './log';

/** The words to show for a failure. One that was not written for people is logged too. */
export function explain(error) {
  if (error instanceof Refusal || error.name === 'Unreachable') return error.message;
  logError(error);
  return 'Something went wrong. Try again.';
}

export const showSuccess = (message) => Toast.show({ type: 'success', text1: message });

export const showError = (error) => Toast.show({ type: 'error', text1: explain(error) });
