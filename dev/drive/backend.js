// Reaches a running backend as its clients do, for tests and benchmarks.
import { randomUUID } from 'node:crypto';
import { FORMAT } from '@muster/domain/format';
import { currentLocale } from '@muster/domain/words';
import { expect } from '@playwright/test';
import { getAuth } from 'firebase-admin/auth';
import '../../functions/platform/database.js';
import { localUrl } from '../stack/ports.js';
import { functionUrl } from '../stack/settings.js';

export const ports = JSON.parse(process.env.MUSTER_PORTS);

async function sendJson(method, url, body, headers = {}) {
  const response = await fetch(url, {
    method,
    // The emulators drop idle connections, which a pooled request can meet half way.
    headers: { 'content-type': 'application/json', connection: 'close', ...headers },
    body: JSON.stringify(body),
  });
  return response.status === 204 ? null : response.json();
}

/** What the fakes took for an address, number or member id, oldest first. */
export const deliveriesTo = (to) =>
  sendJson('GET', `${localUrl(ports.inbox)}/api/deliveries?${new URLSearchParams({ to })}`);

/** `mode` is 'deliver', 'fail' or 'outage', and holds for that recipient alone. */
export const setDeliveryMode = (to, mode) =>
  sendJson('PUT', `${localUrl(ports.inbox)}/api/mode`, { to, mode });

/** Runs `ask`, and resolves to the sign-in code that it causes to be sent. */
export async function catchCode(contact, ask) {
  // An alert or a notice may reach the same address meanwhile.
  const codes = async () =>
    (await deliveriesTo(contact)).flatMap(
      ({ text }) => text.match(/(?<![\w-])\d{6}(?![\w-])/) ?? [],
    );
  const { length: before } = await codes();
  await ask();
  const count = async () => (await codes()).length;
  await expect.poll(count, { intervals: [50], timeout: 60_000 }).toBeGreaterThan(before);
  return (await codes()).at(-1);
}

/**
 * Returns `call(name, input)`, whose third argument can name other ports than the emulators'.
 * A refusal throws an error with `status`, `message` and `field`.
 */
export const caller =
  (headers) =>
  async (name, input, at = ports) => {
    const [functionName, action] = name.split('.');
    const data = {
      format: FORMAT,
      locale: currentLocale(),
      ...(action ? { action, input } : input),
    };
    // Each call counts as another caller, so that tests do not use up one another's rate limits.
    const from = { 'x-forwarded-for': randomUUID(), ...headers };
    const { result, error } = await sendJson('POST', functionUrl(at, functionName), { data }, from);
    if (error)
      throw Object.assign(new Error(error.message), {
        status: error.status,
        field: error.details?.field,
      });
    return result;
  };

export const callAsStranger = caller({});

/** Signs in with a custom token. The `call` that it resolves to also has the token's `claims`. */
export async function callerWithToken(token) {
  const url = `${localUrl(ports.auth)}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=local`;
  const { idToken } = await sendJson('POST', url, { token, returnSecureToken: true });
  const claims = JSON.parse(Buffer.from(idToken.split('.')[1], 'base64url'));
  return Object.assign(caller({ authorization: `Bearer ${idToken}` }), { claims });
}

export const callerFor = async (member) =>
  callerWithToken(await getAuth().createCustomToken(member.userId));

/** Signs in the whole way, with a code that is really sent. */
export async function callerByCode(contact) {
  const code = await catchCode(contact, () => callAsStranger('requestCode', { contact }));
  const { token } = await callAsStranger('verifyCode', { contact, code });
  return callerWithToken(token);
}
