import { readFileSync } from 'node:fs';
import { getAuth } from 'firebase-admin/auth';
import { Timestamp } from 'firebase-admin/firestore';
import { storeAll, uniqueSuffix } from '../../../dev/data/company.js';
import { ports } from '../../../dev/drive/backend.js';
import { withoutTriggers } from '../../../dev/stack/emulators.js';
import { MIGRATIONS } from '../../../functions/migrations.js';
import { companyRef, database, fetchRows } from '../../../functions/platform/database.js';
import { runMigrations } from '../../../functions/platform/migrate.js';
import { FIXTURE_TOKEN, fixtureFile } from './fixtureFile.js';

function revive(key, value) {
  if (value?.type === 'Buffer') return Buffer.from(value.data);
  return value?._seconds === undefined ? value : new Timestamp(value._seconds, value._nanoseconds);
}

/**
 * Stores a copy of what a released format's commit stored. Resolves to `{ company, ada, max, eve, joe }`,
 * with its `documents` as `[path, fields]`, and what `migrate` and `putOnDevice` need.
 */
export async function loadFixture(format = 1) {
  const token = uniqueSuffix();
  const text = readFileSync(fixtureFile(format), 'utf8').replaceAll(FIXTURE_TOKEN, token);
  const lines = text
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line, revive));
  const linesOf = (type) => lines.filter(([first]) => first === type).map(([, ...rest]) => rest);

  const documents = linesOf('document');
  await withoutTriggers(ports, () =>
    storeAll(documents.map(([path, fields]) => [database().doc(path), fields])),
  );
  const ref = companyRef(`acme-${token}`);
  const members = await fetchRows(ref.collection('members'));
  for (const { id: memberId, userId: uid, role } of members.filter(({ userId }) => userId)) {
    await getAuth().createUser({ uid });
    await getAuth().setCustomUserClaims(uid, { companyId: ref.id, memberId, role });
  }

  const people = Object.fromEntries(members.map((member) => [member.id.split('-')[0], member]));
  const device = { madeAt: linesOf('madeAt')[0][0], keys: linesOf('key'), files: linesOf('file') };
  return { token, documents, device, company: { id: ref.id, ref, people }, ...people };
}

/** The real migrations, under names of their own and for this copy alone. */
export const migrationsFor = ({ token }) =>
  MIGRATIONS.map(({ name, change, ...migration }) => ({
    ...migration,
    name: `${name}-${token}`,
    change: (row, context) =>
      JSON.stringify([context.ref.path, row]).includes(token) ? change(row, context) : null,
  }));

export const migrate = (fixture) => runMigrations(migrationsFor(fixture));

/** Runs in the page. */
async function replaceStorage({ keys, files }) {
  for (const key of Object.keys(localStorage))
    if (key.startsWith('muster.')) localStorage.removeItem(key);
  for (const [key, text] of keys) localStorage.setItem(key, text);

  const opening = indexedDB.open('muster.1');
  await new Promise((resolve) => (opening.onsuccess = resolve));
  const transaction = opening.result.transaction('files', 'readwrite');
  for (const [key, { type, base64 }] of files) {
    const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
    transaction.objectStore('files').put(new File([bytes], key, { type }), key);
  }
  await new Promise((resolve) => (transaction.oncomplete = resolve));
}

/** Gives a signed-in page what the released app left there, as if that had been a moment ago. */
export async function putOnDevice(page, { device: { madeAt, keys, files } }) {
  const age = Date.now() - madeAt;
  const renew = (text) => text.replace(/(?<![\d.a-f-])1\d{12}\b/g, (time) => Number(time) + age);
  await page.goto('/settings.json');
  await page.evaluate(replaceStorage, { keys: keys.map((pair) => pair.map(renew)), files });
}
