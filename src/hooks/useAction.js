import { useRef, useState } from 'react';
import { tellFailure, tellDone } from '../utils/feedback';

/** For a button that is not in a form: `[run, isBusy]`. It runs once at a time, and toasts the outcome. */
export function useAction(work, { success, onError = tellFailure } = {}) {
  const [isBusy, setIsBusy] = useState(false);
  const isRunning = useRef(false);

  async function run(...args) {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsBusy(true);
    try {
      await work(...args);
      if (success) tellDone(success);
    } catch (error) {
      onError(error);
    }
    isRunning.current = false;
    setIsBusy(false);
  }

  return [run, isBusy];
}
