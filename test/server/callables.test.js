import { expect, test } from '@playwright/test';
import { addCompany } from '../../dev/data/company.js';
import { callAsStranger, callerFor } from '../../dev/drive/backend.js';
import * as functions from '../../functions/index.js';

const KINDS = ['signedOut', 'stranger', 'removed', 'employee', 'demoted', 'manager', 'admin'];

// The first kind of person whom each level lets in. All later kinds are let in too.
const FIRST_ALLOWED = {
  anyone: 'signedOut',
  account: 'stranger',
  employee: 'employee',
  manager: 'manager',
  admin: 'admin',
};

// None of them has a duty.
const firstAllowedBy = (who) =>
  [who]
    .flat()
    .map((level) => FIRST_ALLOWED[level])
    .find(Boolean) ?? 'admin';

async function callersByKind() {
  const admin = { role: 'admin' };
  const { ref, people } = await addCompany({
    employee: {},
    manager: { role: 'manager' },
    admin,
    removed: admin,
    demoted: admin,
  });
  const callers = {
    signedOut: callAsStranger,
    stranger: await callerFor({ userId: `stranger-${ref.id}` }),
  };
  for (const [kind, member] of Object.entries(people)) callers[kind] = await callerFor(member);

  await ref.collection('members').doc(people.removed.id).update({ active: false });
  await ref.collection('members').doc(people.demoted.id).update({ role: 'employee' });
  return callers;
}

for (const [area, { actions }] of Object.entries(functions).filter(([, { actions }]) => actions)) {
  test(`${area}: every action checks its caller first, then its input`, async () => {
    const callers = await callersByKind();

    for (const [name, { who }] of Object.entries(actions)) {
      for (const [index, kind] of KINDS.entries()) {
        const refusal = kind === 'signedOut' ? 'UNAUTHENTICATED' : 'PERMISSION_DENIED';
        const status = index >= KINDS.indexOf(firstAllowedBy(who)) ? 'INVALID_ARGUMENT' : refusal;
        await expect(
          callers[kind](`${area}.${name}`, { unlisted: true }),
          `${name} as ${kind}`,
        ).rejects.toMatchObject({ status });
      }
    }
    await expect(callers.admin(`${area}.constructor`)).rejects.toMatchObject({
      status: 'UNIMPLEMENTED',
    });
  });
}
