import { audienceKeysOf } from '@muster/domain/directory/audience';
import { randomUUID } from 'node:crypto';
import { newMember } from '@muster/domain/directory/records';
import { stampOf } from '@muster/domain/format';
import { encodeTimes } from '@muster/domain/storedTimes';
import { initializeApp } from 'firebase/app';
import * as sdk from 'firebase/firestore/lite';
import { storeAll } from '../../../dev/data/company.js';
import { ports } from '../../../dev/drive/backend.js';
import { LOOPBACK } from '../../../dev/stack/ports.js';
import { PROJECT_ID } from '../../../dev/stack/settings.js';
import { database, serverTime } from '../../../functions/platform/database.js';

sdk.setLogLevel('silent');

/** In a row's fields, the server's time. */
export const NOW = Symbol('now');

/** In a row's fields, the id of its company. */
export const COMPANY = Symbol('company');

/** A Firestore client with these token claims, or signed out with none. */
export function clientWith(claims) {
  const store = sdk.getFirestore(initializeApp({ projectId: PROJECT_ID }, randomUUID()));
  sdk.connectFirestoreEmulator(store, LOOPBACK, ports.firestore, { mockUserToken: claims });
  return store;
}

const convert = (fields, change) =>
  Object.fromEntries(Object.entries(fields).map(([name, value]) => [name, change(value)]));

export const forClient = (fields) =>
  convert(encodeTimes({ writeId: stampOf(randomUUID()), ...fields }, sdk.Timestamp), (value) => {
    if (value === NOW) return sdk.serverTimestamp();
    return value instanceof Uint8Array ? sdk.Bytes.fromUint8Array(value) : value;
  });

/**
 * A new company and every kind of person who might try its data. A member's id is their kind.
 * The `outsider` is another company's admin who shares the owner's member id, the `stranger` has an
 * account and no company, and `removed` is the owner after removal, with a token that still works.
 */
export async function createWorld(fieldsByKind = {}) {
  const [companyId, otherId] = [randomUUID(), randomUUID()];
  const uidOf = (kind) => `${kind}-${companyId}`;
  const claims = {
    owner: { companyId, memberId: 'owner', role: 'employee' },
    colleague: { companyId, memberId: 'colleague', role: 'employee' },
    manager: { companyId, memberId: 'manager', role: 'manager' },
    admin: { companyId, memberId: 'admin', role: 'admin' },
    outsider: { companyId: otherId, memberId: 'owner', role: 'admin' },
  };

  // A path is under the company, unless it starts with a slash. `{uid}` is the owner's.
  const resolve = (path) =>
    (path.startsWith('/') ? path : `/companies/${companyId}/${path}`)
      .replace('{uid}', uidOf('owner'))
      .replace(/^\/|\/$/g, '');
  const ref = (path) => database().doc(resolve(path));
  const inCompany = (fields) => convert(fields, (value) => (value === COMPANY ? companyId : value));
  const store = (documents) =>
    storeAll(
      Object.entries(documents).map(([path, fields]) => [
        ref(path),
        convert(inCompany(fields), (value) => (value === NOW ? serverTime() : value)),
      ]),
    );

  const clients = { stranger: clientWith({ sub: uidOf('stranger') }), signedOut: clientWith() };
  for (const [kind, claim] of Object.entries(claims)) {
    const managerId = kind === 'owner' ? 'manager' : null;
    const member = newMember({
      name: kind,
      userId: uidOf(kind),
      role: claim.role,
      managerId,
      writeId: stampOf('earlier'),
      updatedAt: NOW,
      // The device that signed the others out takes the most of a request's 1,000 expressions.
      signOut: { upTo: 0, except: 0 },
      ...fieldsByKind[kind],
    });
    const keys = audienceKeysOf({ ...member, id: claim.memberId }, new Map());
    await store({
      [`/companies/${claim.companyId}/members/${claim.memberId}`]: member,
      [`/companies/${claim.companyId}/placements/${claim.memberId}`]: { keys },
    });
    clients[kind] = clientWith({ sub: uidOf(kind), ...claim });
  }
  await store({ 'chains/manager': { memberIds: ['owner'] } });
  return {
    companyId,
    uidOf,
    clients: { ...clients, removed: clients.owner },
    resolve,
    ref,
    inCompany,
    store,
  };
}

export async function isAllowed(request) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code === 'permission-denied') return false;
    throw error;
  }
}
