import { isDeepStrictEqual } from 'node:util';
import { pick } from '@muster/domain/edits';
import { deviceSchema, deviceTokenSchema } from '@muster/domain/notifications/schemas';
import { action } from '../platform/callable.js';
import {
  companyRef,
  database,
  fetchRow,
  fetchRows,
  inTransaction,
  serverTime,
} from '../platform/database.js';
import { digest } from '../platform/digest.js';

const DEVICES_PER_MEMBER = 10;

const devices = () => database().collection('pushDevices');

// The token is the id, across all companies, so a phone can never belong to two people.
const deviceRef = (token) => devices().doc(digest(token));

const fetchDeviceRows = (company, memberIds) =>
  fetchRows(devices().where('companyId', '==', company.id).where('memberId', 'in', memberIds));

// The rules ask the same stamp of a member's own changes. See fetchChangedIds.
export const stampChange = (transaction, { companyId, memberId }) =>
  transaction.set(companyRef(companyId).collection(`members/${memberId}/settings`).doc('devices'), {
    companyId,
    pushChangedAt: serverTime(),
  });

/** Stores a token's `device`, or with null forgets the token. */
const setDevice = (token, device) =>
  inTransaction(async (transaction) => {
    const ref = deviceRef(token);
    const before = await fetchRow(ref, transaction);
    if (device) transaction.set(ref, { ...device, updatedAt: serverTime() });
    else transaction.delete(ref);

    // A phone registers at each start, mostly as it was.
    if (before && device && isDeepStrictEqual(pick(before, Object.keys(device)), device)) return;
    for (const holder of [before, device].filter(Boolean)) stampChange(transaction, holder);
  });

export const forgetDevices = (rows) => Promise.all(rows.map(({ token }) => setDevice(token, null)));

/** Resolves to a function that lists one of these members' devices. */
export async function fetchDevices(company, memberIds) {
  const rows = await fetchDeviceRows(company, memberIds);
  return (memberId) => rows.filter((row) => row.memberId === memberId);
}

export const registerDevice = action(
  { schema: deviceSchema },
  async ({ input, caller, company, signIn }) => {
    const owner = { companyId: company.id, memberId: caller.id, signIn };
    await setDevice(input.token, { ...input, ...owner });

    const owned = await fetchDeviceRows(company, [caller.id]);
    await forgetDevices(owned.sort((a, b) => b.updatedAt - a.updatedAt).slice(DEVICES_PER_MEMBER));
  },
);

/** Holding the token is the proof: a phone that signed out offline has no account to ask with. */
export const unregisterDevice = action(
  { who: 'anyone', schema: deviceTokenSchema },
  async ({ input }) => {
    await forgetDevices([input]);
  },
);

/** `except` is the number of a sign-in whose pushes go on. */
export async function forgetDevicesOf(company, memberId, { except = null } = {}) {
  const rows = await fetchDeviceRows(company, [memberId]);
  await forgetDevices(rows.filter(({ signIn }) => signIn !== except));
}
