import { deviceSchema, deviceTokenSchema } from '@muster/domain/notifications/schemas';
import { action } from '../platform/callable.js';
import { database, fetchRows, serverTime } from '../platform/database.js';
import { digest } from '../platform/digest.js';

const DEVICES_PER_MEMBER = 10;

const devices = () => database().collection('pushDevices');

// The token is the id, across all companies, so a phone can never belong to two people.
const deviceRef = (token) => devices().doc(digest(token));

const fetchDeviceRows = (company, memberIds) =>
  fetchRows(devices().where('companyId', '==', company.id).where('memberId', 'in', memberIds));

export const forgetDevices = (rows) =>
  Promise.all(rows.map(({ token }) => deviceRef(token).delete()));

/** Resolves to a function that lists one of these members' devices. */
export async function fetchDevices(company, memberIds) {
  const rows = await fetchDeviceRows(company, memberIds);
  return (memberId) => rows.filter((row) => row.memberId === memberId);
}

export const registerDevice = action(
  { schema: deviceSchema },
  async ({ input, caller, company, signIn }) => {
    const owner = { companyId: company.id, memberId: caller.id, signIn };
    await deviceRef(input.token).set({ ...input, ...owner, updatedAt: serverTime() });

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
