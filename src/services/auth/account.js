import { drawInviteCode } from '@muster/domain/inviteCode';
import { getRandomValues } from 'expo-crypto';
import { call, request } from '../backend/requests';
import { companyPath } from '../backend/paths';
import { keepWatching, watchDocument } from '../backend/watch';
import { deviceShelf } from '../storage/shelf';

export const requestCode = (input) => call('requestCode', input);

// Firebase can miss a sign-out: offline it may not have loaded, and a tab that is starting stores the
// user again. So the wish is noted on disk, and holds until the next sign-in.
export const noteSignOut = () => deviceShelf.write('signedOut', true);

export const wasSignedOut = () => deviceShelf.read('signedOut');

export async function signInWithToken(token) {
  await deviceShelf.remove('signedOut');
  await request((client) => client.signIn(token));
}

const signInThrough = async (name, input) => signInWithToken((await call(name, input)).token);

export const signInWithCode = (input) => signInThrough('verifyCode', input);

export const linkAccount = (input) => signInThrough('auth.linkAccount', input);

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
