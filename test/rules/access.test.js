import { expect, test } from '@playwright/test';
import * as sdk from 'firebase/firestore/lite';
import { fetchRow } from '../../functions/platform/database.js';
import { TABLE } from './support/table.js';
import { clientWith, createWorld, forClient, isAllowed } from './support/world.js';

const OPERATIONS = {
  get: (doc) => sdk.getDoc(doc),
  list: (doc, { where = [] }) =>
    sdk.getDocs(sdk.query(doc.parent, ...where.map((filter) => sdk.where(...filter)))),
  create: (doc, { fields }) => sdk.setDoc(doc, forClient(fields)),
  update: (doc, { change }) => sdk.updateDoc(doc, forClient(change)),
  delete: (doc) => sdk.deleteDoc(doc),
};

/** Returns `attempt(kind, operation, overrides)`, which always starts from the row's own state. */
async function prepare(row) {
  const world = await createWorld();
  const { id, ...fields } = row.fields ?? (await fetchRow(world.ref(row.path)));
  const restore = () => world.store({ ...row.given, [row.path]: fields });
  const setOwnerActive = (active) => world.ref('members/owner').set({ active }, { merge: true });
  await restore();

  async function attempt(kind, operation, overrides) {
    if (kind === 'removed') await setOwnerActive(false);
    if (operation === 'create') await world.ref(row.path).delete();

    const doc = sdk.doc(world.clients[kind], world.resolve(row.path));
    const tried = {
      ...row,
      fields: { ...fields, ...overrides },
      change: { ...row.change, ...overrides },
    };
    const outcome = await isAllowed(OPERATIONS[operation](doc, tried));

    if (outcome || operation === 'create') await restore();
    if (kind === 'removed') await setOwnerActive(true);
    return outcome;
  }
  return { attempt, fields, kinds: Object.keys(world.clients) };
}

function altered(value) {
  if (typeof value === 'boolean') return !value;
  if (typeof value === 'number') return value + 1;
  if (typeof value === 'symbol') return 1;
  return Array.isArray(value) ? [...value, 'colleague'] : `${value}x`;
}

for (const row of TABLE) {
  test(`${row.name}: each operation, as each kind of person`, async () => {
    const { attempt, kinds } = await prepare(row);
    const intended = { get: row.read, list: row.read, ...row };

    for (const operation of Object.keys(OPERATIONS)) {
      const allowed = [];
      for (const kind of kinds) if (await attempt(kind, operation)) allowed.push(kind);
      expect.soft(allowed.sort(), operation).toEqual([...(intended[operation] ?? [])].sort());
    }
  });

  if (!row.create && !row.update) continue;

  test(`${row.name}: each protected field, changed alone`, async () => {
    const { attempt, fields } = await prepare(row);
    const { change = {}, alsoEditable = [], badCreates = [], badUpdates = [] } = row;
    const fixed = Object.keys(fields).filter(
      (name) => !(name in change) && !alsoEditable.includes(name),
    );
    const spoilers = {
      create: badCreates,
      update: [...badUpdates, ...fixed.map((name) => ({ [name]: altered(fields[name]) }))],
    };

    for (const operation of ['create', 'update'].filter((name) => row[name])) {
      for (const overrides of [{ unlisted: true }, ...spoilers[operation]]) {
        const outcome = await attempt(row[operation][0], operation, overrides);
        expect.soft(outcome, `${operation} with another ${Object.keys(overrides)}`).toBe(false);
      }
    }
  });
}

test('a token counts only as far as the live member document agrees with it', async () => {
  const { companyId, uidOf, resolve } = await createWorld();
  const readCodeAs = (kind, memberId, role) =>
    isAllowed(
      sdk.getDoc(
        sdk.doc(
          clientWith({ sub: uidOf(kind), companyId, memberId, role }),
          resolve('invites/company'),
        ),
      ),
    );

  expect(await readCodeAs('admin', 'admin', 'admin')).toBe(true);
  expect(await readCodeAs('admin', 'admin', 'employee'), 'not yet in the token').toBe(false);
  expect(await readCodeAs('owner', 'owner', 'admin'), 'demoted').toBe(false);
  expect(await readCodeAs('stranger', 'admin', 'admin'), 'the record is another account’s').toBe(
    false,
  );
});
