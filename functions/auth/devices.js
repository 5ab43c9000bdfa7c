// An account's `devices` map the number of each sign-in to `{ name, isPhone, signedInAt, seenAt }`.
import { deviceSchema } from '@muster/domain/auth/schemas';
import { idField, noInput } from '@muster/domain/schema';
import { msg } from '@muster/domain/words';
import Bowser from 'bowser';
import { getAuth } from 'firebase-admin/auth';
import { FieldValue } from 'firebase-admin/firestore';
import Joi from 'joi';
import { accountRef, fetchAccount } from '../directory/accounts.js';
import { audit } from '../directory/audit.js';
import { fetchActiveMembers, writeMember } from '../directory/members.js';
import { forgetDevicesOf } from '../notifications/devices.js';
import { action } from '../platform/callable.js';
import { inTransaction, stored } from '../platform/database.js';

const MOST_LISTED = 30;

function describe({ model, userAgent }) {
  if (!userAgent) return { name: model ?? '', isPhone: Boolean(model) };
  const { browser, os, platform } = Bowser.parse(userAgent);
  const name = [browser.name, os.name].filter(Boolean).join(' · ');
  return { name, isPhone: platform.type === 'mobile' };
}

function withDevice({ devices = {} }, signIn, device) {
  const now = Date.now();
  const listed = { signedInAt: now, ...devices[signIn], ...describe(device), seenAt: now };
  const latest = Object.entries({ ...devices, [signIn]: listed }).sort(
    ([, a], [, b]) => b.seenAt - a.seenAt,
  );
  return { devices: Object.fromEntries(latest.slice(0, MOST_LISTED)) };
}

/** Gives a device the account's next number, and resolves to the `token` that signs it in. */
export async function startSignIn(uid, device) {
  const signIn = await inTransaction(async (transaction) => {
    const account = await fetchAccount(uid, transaction);
    const signInCount = (account.signInCount ?? 0) + 1;
    const fields = { signInCount, ...withDevice(account, signInCount, device) };
    transaction.update(accountRef(uid), stored(fields));
    return signInCount;
  });
  return { token: await getAuth().createCustomToken(uid, { signIn }) };
}

/** Says that a device is still in use. One that has no number yet gets a `token` with one. */
const noteDevice = action(
  { who: 'account', schema: deviceSchema },
  async ({ input, uid, signIn }) => {
    if (signIn === 0) return startSignIn(uid, input);
    await inTransaction(async (transaction) => {
      const account = await fetchAccount(uid, transaction);
      transaction.update(accountRef(uid), stored(withDevice(account, signIn, input)));
    });
    return {};
  },
);

/** Is refused only if the device has been signed out. */
const checkDevice = action({ who: 'account', schema: noInput }, () => {});

const forgetDevice = action({ who: 'account', schema: noInput }, async ({ uid, signIn }) => {
  await accountRef(uid).update(`devices.${signIn}`, FieldValue.delete());
});

/** The caller's own device stays signed in. */
async function signOutDevicesOf(memberId, { caller, company, signIn }) {
  const isOwn = memberId === caller.id;
  // Several devices can lack a number, so none of them is spared.
  const except = (isOwn && signIn) || null;
  await inTransaction(async (transaction) => {
    const [{ name, userId }] = await fetchActiveMembers(company, [memberId], { transaction });
    if (!userId) return;
    const { signInCount: upTo = 0, devices: before } = await fetchAccount(userId, transaction);
    const signOut = { upTo, except };
    const devices = before?.[except] ? { [except]: before[except] } : {};
    transaction.update(accountRef(userId), stored({ signOut, devices }));
    writeMember(transaction, company, memberId, { signOut });
    if (!isOwn) audit(transaction, company, caller, msg('Signed {name} out everywhere', { name }));
  });
  await forgetDevicesOf(company, memberId, { except });
}

const signOutDevices = (call) => signOutDevicesOf(call.input.memberId ?? call.caller.id, call);

export const deviceActions = {
  noteDevice,
  checkDevice,
  forgetDevice,
  signOutOtherDevices: action({ schema: noInput }, signOutDevices),
  signOutMember: action(
    { who: 'admin', schema: Joi.object({ memberId: idField.required() }) },
    signOutDevices,
  ),
};
