import { drawInviteCode } from '@muster/domain/inviteCode';
import { getRandomValues } from 'expo-crypto';
import { call, callAsGuest, isDenial, request } from '../backend/requests';
import { companyPath } from '../backend/paths';
import { keepWatching, watchDocument } from '../backend/watch';
import { deviceShelf } from '../storage/shelf';

export const requestCode = (input) => callAsGuest('requestCode', input);

// Firebase can miss a sign-out: offline it may not have loaded, and a tab that is starting stores the
// user again. So the wish is noted on disk, and holds until the next sign-in.
export const noteSignOut = () => deviceShelf.write('signedOut', true);

export const wasSignedOut = () => deviceShelf.read('signedOut');

export async function signInWithToken(token) {
  await deviceShelf.remove('signedOut');
  await request((client) => client.signIn(token));
}

/** Only the server's own word counts: a listener is also refused while a token cannot be renewed. */
export const isSignedOutElsewhere = () =>
  call('auth.checkDevice', {}).then(
    () => false,
    (error) => isDenial(error) || Promise.reject(error),
  );

/** The number of this device's sign-in. */
export const fetchSignIn = async () =>
  (await request((client) => client.fetchClaims({ renew: false }))).signIn ?? 0;

export const forgetSignIn = () => request((client) => client.signOut());

export const watchUser = (onUid, onError) =>
  keepWatching((client) => client.watchUser(onUid), { onError });

export const watchAccount = ({ uid }, listener) => watchDocument(`accounts/${uid}`, listener);

/** Who the token says this is. With `renew`, it is fetched anew to pick up changed claims. */
export async function fetchIdentity({ renew }) {
  const claims = await request((client) => client.fetchClaims({ renew }));
  const { sub: uid, companyId = null, memberId = null, role = null } = claims;
  return { uid, companyId, memberId, role };
}

export const newInviteCode = () =>
  drawInviteCode((count) => getRandomValues(new Uint8Array(count)));

/** `target` is 'company', or a team's conversation id. */
export const watchInvite = ({ companyId, target }, listener) =>
  watchDocument(companyPath(companyId, 'invites', target), listener);
