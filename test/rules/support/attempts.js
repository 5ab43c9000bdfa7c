import { FORMAT } from '@muster/domain/format';
import * as sdk from 'firebase/firestore/lite';
import { fetchRow } from '../../../functions/platform/database.js';
import { CLIENT_ID } from './rows.js';
import { createWorld, forClient, isAllowed } from './world.js';

const OTHER_STAMPS = [CLIENT_ID, `${FORMAT + 1}:${CLIENT_ID}`];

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
  const world = await createWorld(row.people);
  const { id, ...fields } = row.fields ?? (await fetchRow(world.ref(row.path)));
  const restore = () =>
    world.store({ ...row.given, ...(!row.isMissing && { [row.path]: fields }) });
  const setOwnerActive = (active) => world.ref('members/owner').set({ active }, { merge: true });
  await restore();

  async function attempt(kind, operation, overrides) {
    if (kind === 'removed') await setOwnerActive(false);
    if (operation === 'create') await world.ref(row.path).delete();

    const doc = sdk.doc(world.clients[kind], world.resolve(row.path));
    const tried = {
      ...row,
      fields: world.inCompany({ ...fields, ...overrides }),
      change: world.inCompany({ ...row.change, ...overrides }),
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

/** Tries each operation as each kind of person, and lists where the rules and the row disagree. */
export async function wrongAccessTo(row) {
  const { attempt, kinds } = await prepare(row);
  const intended = { get: row.read, list: row.read, ...row };
  const wrong = [];
  for (const operation of Object.keys(OPERATIONS)) {
    for (const kind of kinds) {
      const isIntended = intended[operation]?.includes(kind) ?? false;
      if ((await attempt(kind, operation)) !== isIntended)
        wrong.push(`${kind} ${isIntended ? 'cannot' : 'can'} ${operation}`);
    }
  }
  return wrong;
}

/** Spoils each allowed write in one field at a time, and lists those that still pass. */
export async function unprotectedFieldsOf(row) {
  const { attempt, fields } = await prepare(row);
  const { change = {}, alsoEditable = [], badCreates = [], badUpdates = [] } = row;
  const fixed = Object.keys(fields).filter(
    (name) => !(name in change) && !alsoEditable.includes(name),
  );
  const spoilers = {
    create: badCreates,
    update: [...badUpdates, ...fixed.map((name) => ({ [name]: altered(fields[name]) }))],
  };
  const otherFormats = row.takesAnyFormat ? [] : OTHER_STAMPS.map((writeId) => ({ writeId }));

  const passed = [];
  for (const operation of ['create', 'update'].filter((name) => row[name])) {
    for (const overrides of [{ unlisted: true }, ...otherFormats, ...spoilers[operation]]) {
      if (await attempt(row[operation][0], operation, overrides))
        passed.push(`${operation} with another ${Object.keys(overrides)}`);
    }
  }
  return passed;
}
