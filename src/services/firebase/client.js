import { connectAuthEmulator, initializeAuth, signInWithCustomToken } from 'firebase/auth';
import { openDocuments } from './documents';
import { persistence } from './persistence';

/** All that the app asks of Firebase, in plain data. */
export async function openClient({ app, emulators, callFunction }) {
  const auth = initializeAuth(app, { persistence });
  if (emulators) {
    connectAuthEmulator(auth, `http://${emulators.host}:${emulators.auth}`, {
      disableWarnings: true,
    });
  }
  await auth.authStateReady();

  return {
    ...openDocuments(app, emulators),

    callFunction,

    signIn: (token) => signInWithCustomToken(auth, token),

    signOut: () => auth.signOut(),

    watchUser: (onUid) => auth.onAuthStateChanged((user) => onUid(user?.uid ?? null)),

    async fetchClaims({ renew }) {
      const { claims } = await auth.currentUser.getIdTokenResult(renew);
      return claims;
    },
  };
}
