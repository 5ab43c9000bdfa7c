import { SECOND } from '@muster/domain/time';
import { call } from '../backend/requests';
import { describeDevice } from '../device/model';
import { signInWithToken, wasSignedOut } from './account';

async function signInThrough(name, input) {
  const { token } = await call(name, { ...input, device: describeDevice() });
  await signInWithToken(token);
}

export const signInWithCode = (input) => signInThrough('verifyCode', input);

export const linkAccount = (input) => signInThrough('auth.linkAccount', input);

export async function noteDevice() {
  const { token } = await call('auth.noteDevice', describeDevice());
  if (token && !(await wasSignedOut())) await signInWithToken(token);
}

/** Signing out waits for this, so it is given up soon. */
export const forgetDevice = () => call('auth.forgetDevice', {}, { timeLimit: 3 * SECOND });

export const signOutOtherDevices = () => call('auth.signOutOtherDevices', {});

export const signOutMember = (memberId) => call('auth.signOutMember', { memberId });
