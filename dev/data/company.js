// Builders that write straight to the emulators, for the demo company, tests and benchmarks.
import { audienceKeysOf } from '@muster/domain/directory/audience';
import { indexById } from '@muster/domain/lists';
import { randomBytes, randomUUID } from 'node:crypto';
import { chainsOf } from '@muster/domain/directory/chain';
import { newCompany, newMember } from '@muster/domain/directory/records';
import { drawInviteCode } from '@muster/domain/inviteCode';
import { getAuth } from 'firebase-admin/auth';
import { accountRef, contactRef, newAccount } from '../../functions/directory/accounts.js';
import { prepareInviteCode } from '../../functions/directory/inviteCodes.js';
import { placementsOf } from '../../functions/directory/placements.js';
import {
  companyRef,
  database,
  inTransaction,
  serverTime,
  stored,
} from '../../functions/platform/database.js';

const WRITES_PER_BATCH = 500;

export const uniqueSuffix = () => randomBytes(5).toString('hex');

/** Stores each `[ref, fields, options]` as `set` would. Times may be given in milliseconds. */
export async function storeAll(documents) {
  for (let start = 0; start < documents.length; start += WRITES_PER_BATCH) {
    const batch = database().batch();
    for (const [ref, fields, options] of documents.slice(start, start + WRITES_PER_BATCH)) {
      batch.set(ref, stored(fields), options);
    }
    await batch.commit();
  }
}

async function addAccount({ id: memberId, userId: uid, companyId, role, email, phone }) {
  const claims = { companyId, memberId, role };
  await getAuth().createUser({ uid });
  await getAuth().setCustomUserClaims(uid, claims);
  await storeAll([
    [accountRef(uid), newAccount({ email, phone, companyId, memberId, claims })],
    ...[email, phone].filter(Boolean).map((contact) => [contactRef(contact), { uid }]),
  ]);
}

/** `target` is 'company', or a team's conversation id. Resolves to the code. */
export async function addInviteCode(companyId, target) {
  const code = drawInviteCode(randomBytes);
  await inTransaction(async (transaction) => {
    const reserve = await prepareInviteCode(transaction, { companyId, target, code });
    reserve();
  });
  return code;
}

function describeMember(companyId, key, { manager, ...fields }) {
  const id = fields.id ?? `${key}-${uniqueSuffix()}`;
  const name = `${key[0].toUpperCase()}${key.slice(1)} Tester`;
  return newMember({
    id,
    companyId,
    name,
    joinedAt: 0,
    userId: `user-${id}`,
    email: `${id.toLowerCase()}@acme.test`,
    ...fields,
  });
}

/** So many `people` for `addCompany` who have never signed in, which makes them quick to add. */
export const unsignedStaff = (count, fieldsOf = () => ({})) =>
  Object.fromEntries(
    Array.from({ length: count }, (_, index) => [
      `staff${index}`,
      { userId: null, ...fieldsOf(index) },
    ]),
  );

/**
 * Adds a company. `people` maps a key to the member fields that matter, where `manager` is another
 * key, and `userId: null` is someone who has never signed in. Resolves to
 * `{ id, ref, inviteCode, people }`, with the whole member row under each key.
 */
export async function addCompany(people, { id = randomUUID(), departments = [], ...fields } = {}) {
  const ref = companyRef(id);
  const entries = Object.entries(people);
  const rows = Object.fromEntries(
    entries.map(([key, given]) => [key, describeMember(id, key, given)]),
  );
  for (const [key, { manager }] of entries) if (manager) rows[key].managerId = rows[manager].id;

  const members = Object.values(rows);
  const departmentsById = indexById(departments);
  const region = { country: 'US', currency: 'USD', timeZone: 'America/New_York' };
  const under =
    (collection) =>
    ({ id: rowId, ...row }) => [
      ref.collection(collection).doc(rowId),
      { ...row, companyId: id, updatedAt: serverTime() },
    ];
  await storeAll([
    [ref, newCompany({ name: 'Acme', ...region, createdAt: serverTime(), ...fields })],
    ...members.map(under('members')),
    ...members.map((member) => [
      placementsOf(ref).doc(member.id),
      { keys: audienceKeysOf(member, departmentsById) },
    ]),
    ...[...chainsOf(members)].map(([managerId, memberIds]) => [
      ref.collection('chains').doc(managerId),
      { memberIds },
    ]),
    ...departments
      .map((department, order) => ({ parentId: null, order, ...department }))
      .map(under('departments')),
  ]);
  await Promise.all(members.filter((member) => member.userId).map(addAccount));
  return { id, ref, inviteCode: await addInviteCode(id, 'company'), people: rows };
}
