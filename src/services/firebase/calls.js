import { FORMAT } from '@muster/domain/format';
import { currentLocale } from '@muster/domain/words';
import { initializeApp } from 'firebase/app';
import { connectFunctionsEmulator, getFunctions, httpsCallable } from 'firebase/functions';

/** The small part of Firebase that calls functions. Calls carry a token once Auth has joined the `app`. */
export function openCalls({ firebase, region, emulators }) {
  const app = initializeApp(firebase);
  const functions = getFunctions(app, region);
  if (emulators) connectFunctionsEmulator(functions, emulators.host, emulators.functions);

  async function callFunction(name, data, options) {
    const callable = httpsCallable(functions, name, options);
    const result = await callable({ ...data, format: FORMAT, locale: currentLocale() });
    return result.data;
  }
  return { app, emulators, callFunction };
}
