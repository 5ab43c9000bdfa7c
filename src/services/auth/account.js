import { drawInviteCode } from '@muster/domain/inviteCode';
import { getRandomValues } from 'expo-crypto';
import { call, request } from '../backend/requests';
import { companyPath } from '../backend/paths';
import { keepWatching, watchDocument } from '../backend/watch';

export const requestCode = (input) => call('requestCode', input);

async function signInThrough(name, input) {
  const { token } = await call(name, input);
  await request((client) => client.signIn(token));
}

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
