import { FORMAT } from '@muster/domain/format';
import { currentLocale } from '@muster/domain/words';
import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, signInWithCustomToken } from 'firebase/auth';
import { connectFunctionsEmulator, getFunctions, httpsCallable } from 'firebase/functions';
import { openDocuments } from './documents';
import { persistence } from './persistence';

/** All that the app asks of Firebase, in plain data. */
export async function openClient({ firebase, region, emulators }) {
  const app = initializeApp(firebase);
  const auth = initializeAuth(app, { persistence });
  const functions = getFunctions(app, region);
  if (emulators) {
    connectAuthEmulator(auth, `http://${emulators.host}:${emulators.auth}`, {
      disableWarnings: true,
    });
    connectFunctionsEmulator(functions, emulators.host, emulators.functions);
  }
  await auth.authStateReady();

  return {
    ...openDocuments(app, emulators),

    async callFunction(name, data, options) {
      const result = await httpsCallable(
        functions,
        name,
        options,
      )({ ...data, format: FORMAT, locale: currentLocale() });
      return result.data;
    },

    signIn: (token) => signInWithCustomToken(auth, token),

    signOut: () => auth.signOut(),

    watchUser: (onUid) => auth.onAuthStateChanged((user) => onUid(user?.uid ?? null)),

    async fetchClaims({ renew }) {
      const { claims } = await auth.currentUser.getIdTokenResult(renew);
      return claims;
    },
  };
}
