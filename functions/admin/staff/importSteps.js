// A large import does not fit in one transaction. So its writes are stored as numbered steps first,
// and once they all are, a job sees to it that each is applied exactly once.
import { memberUpdate } from '@muster/domain/admin/memberUpdate';
import { isDeepStrictEqual } from 'node:util';
import { changedFields } from '@muster/domain/directory/memberChanges';
import { chainsOf } from '@muster/domain/directory/chain';
import { invitesAnotherContact, keptOnReissue } from '@muster/domain/directory/contactChanges';
import { newMember } from '@muster/domain/directory/records';
import { DAY } from '@muster/domain/time';
import { chainRef } from '../../directory/chains.js';
import { writeDepartment } from '../../directory/departments.js';
import { writeMember } from '../../directory/members.js';
import { followMovesNow } from '../../directory/placements.js';
import { companyRef, fetchRow, fetchRows, inTransaction, stored } from '../../platform/database.js';
import { retireReissued } from '../../directory/reissue.js';
import { importRef } from '../../directory/importState.js';

const STEP_LENGTH = 100_000;

const WRITERS = {
  workplace: (writer, company, id, fields) =>
    writer.update(company, `workplaces.${id}`, stored(fields)),
  department: writeDepartment,
  member: writeMember,
  reissued: retireReissued,
  chain: (writer, company, id, memberIds) => writer.set(chainRef(company, id), { memberIds }),
};

const stepRef = (company, index) => importRef(company).collection('importSteps').doc(String(index));

function memberWrites(company, { before, after, contactFields }) {
  if (before?.id === after.id) {
    const reinvited = invitesAnotherContact(before, after) && { declined: false };
    return [
      ['member', after.id, { ...memberUpdate(before, after), ...contactFields, ...reinvited }],
    ];
  }
  const record = newMember({
    companyId: company.id,
    ...(before && keptOnReissue(before, after)),
    ...changedFields(null, after),
  });
  return [['member', after.id, record], ...(before ? [['reissued', before.id, after.id]] : [])];
}

async function chainWrites(company, members) {
  const rows = await fetchRows(company.collection('chains'));
  const before = new Map(rows.map(({ id, memberIds }) => [id, memberIds.sort()]));
  const after = chainsOf(members);
  return [...new Set([...before.keys(), ...after.keys()])]
    .map((id) => ['chain', id, after.get(id) ?? []])
    .filter(([, id, memberIds]) => !isDeepStrictEqual(memberIds, before.get(id)));
}

function packSteps(writes) {
  const steps = [];
  let room = 0;
  for (const write of writes) {
    if (room <= 0) {
      steps.push([]);
      room = STEP_LENGTH;
    }
    steps.at(-1).push(write);
    room -= JSON.stringify(write).length;
  }
  return steps;
}

/** Resolves to the number of steps. */
export async function storeSteps(
  company,
  { newWorkplaces, newDepartments, entries, membersAfter },
) {
  const steps = packSteps([
    ...newWorkplaces.map(({ id, ...fields }) => ['workplace', id, fields]),
    ...newDepartments.map(({ id, ...fields }) => ['department', id, fields]),
    ...entries.flatMap((entry) => memberWrites(company, entry)),
    ...(await chainWrites(company, membersAfter)),
  ]);
  const expiresAt = Date.now() + 30 * DAY;
  await Promise.all(
    steps.map((writes, index) =>
      stepRef(company, index).set(stored({ writes: JSON.stringify(writes), expiresAt })),
    ),
  );
  return steps.length;
}

const applyNextStep = (company) =>
  inTransaction(async (transaction) => {
    const state = await fetchRow(importRef(company), transaction);
    if (!state || state.done === state.total) return false;

    const { writes } = await fetchRow(stepRef(company, state.done), transaction);
    for (const [kind, id, value] of JSON.parse(writes))
      WRITERS[kind](transaction, company, id, value);
    transaction.delete(stepRef(company, state.done));
    transaction.update(importRef(company), { done: state.done + 1 });
    return true;
  });

export async function finishImport({ companyId }) {
  const company = companyRef(companyId);
  await ((await applyNextStep(company)) ? finishImport({ companyId }) : followMovesNow(company));
}
