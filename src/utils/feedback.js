import { Refusal } from '@muster/domain/refusal';
import { SECOND } from '@muster/domain/time';
import { t } from '@muster/domain/words';
import Toast from 'react-native-toast-message';
import { logError } from './log';

/** The words to show for a failure. One that was not written for people is logged too. */
export function explain(error) {
  if (error instanceof Refusal || error.name === 'Setback') return error.message;
  logError(error);
  return t('Something went wrong. Try again.');
}

let latest = null;

function show(toast) {
  latest = { toast, drawnAt: null };
  Toast.show(toast);
}

/** A slow device may draw a toast long after it was asked for. */
export function noteToastDrawn() {
  latest.drawnAt ??= Date.now();
}

/** A toast goes with the modal that it is in. One that nobody could read yet is shown again below. */
export function keepFreshToast() {
  if (!latest) return;
  if (latest.drawnAt === null || Date.now() - latest.drawnAt < SECOND) Toast.show(latest.toast);
}

export const tellDone = (message) => show({ type: 'success', text1: message });

export const tellFailure = (error) => show({ type: 'error', text1: explain(error) });

/** Says that something is done, with a button that takes it back. */
export function offerUndo(message, undo) {
  function onPress() {
    Toast.hide();
    undo().catch(tellFailure);
  }
  show({
    type: 'success',
    text1: message,
    visibilityTime: 10 * SECOND,
    props: { action: { label: t('Undo'), onPress } },
  });
}
