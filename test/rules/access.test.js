import { expect, test } from '@playwright/test';
import * as sdk from 'firebase/firestore/lite';
import { unprotectedFieldsOf, wrongAccessTo } from './support/attempts.js';
import { TABLE } from './support/table.js';
import { clientWith, createWorld, isAllowed } from './support/world.js';

for (const row of TABLE) {
  test(`${row.name}: each operation, as each kind of person`, async () => {
    expect(await wrongAccessTo(row)).toEqual([]);
  });

  if (!row.create && !row.update) continue;

  test(`${row.name}: each protected field, changed alone`, async () => {
    expect(await unprotectedFieldsOf(row)).toEqual([]);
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

test('a device that was signed out reads neither its company nor its account', async () => {
  const signOut = { upTo: 3, except: 2 };
  const { companyId, uidOf, resolve, store } = await createWorld({ owner: { signOut } });
  await store({ '/accounts/{uid}': { signOut } });
  const claims = { sub: uidOf('owner'), companyId, memberId: 'owner', role: 'employee' };

  for (const path of ['members/admin', '/accounts/{uid}']) {
    const readWith = (more) =>
      isAllowed(sdk.getDoc(sdk.doc(clientWith({ ...claims, ...more }), resolve(path))));
    const tokens = [{}, ...[1, 2, 3, 4].map((signIn) => ({ signIn }))];
    expect(await Promise.all(tokens.map(readWith)), path).toEqual([
      false,
      false,
      true,
      false,
      true,
    ]);
  }
});
