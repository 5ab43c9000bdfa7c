import { STAFF_LAYOUT } from '@muster/domain/admin/staffLayout';
import { nameList } from '@muster/domain/directory/names';
import { MINUTE } from '@muster/domain/time';
import { msg } from '@muster/domain/words';
import { audit } from '../../directory/audit.js';
import { beginImport, importRef } from '../../directory/importState.js';
import { inBatch } from '../../platform/database.js';
import { scheduleJob } from '../../platform/jobs.js';
import { importActions } from '../../sheets/importActions.js';
import { finishImport, storeSteps } from './importSteps.js';
import { fetchPlan } from './plan.js';

function summarize(fileName, { counts: { added, updated }, entries }) {
  const newAdmins = entries
    .filter(({ before, after }) => after.role === 'admin' && before?.role !== 'admin')
    .map(({ after }) => after);
  const summary = msg('Imported {fileName}: {added, number} added, {updated, number} updated', {
    fileName,
    added,
    updated,
  });
  return newAdmins.length > 0
    ? msg('{summary}. Made admin: {names}', { summary, names: nameList(newAdmins) })
    : summary;
}

async function commitToPlan(plan, { input, caller, company }) {
  const total = await storeSteps(company, plan);
  await inBatch((batch) => {
    const dueAt = Date.now() + MINUTE;
    batch.update(importRef(company), { total, planningEndsAt: null });
    scheduleJob(batch, { companyId: company.id, kind: 'finishImport', key: 'staff', dueAt });
    audit(batch, company, caller, summarize(input.fileName, plan));
  });
}

async function asOnlyImport(work, { company }) {
  // An earlier import may have been cut off.
  await finishImport({ companyId: company.id });
  await beginImport(company);
  const counts = await work().finally(() => importRef(company).update({ planningEndsAt: null }));
  await finishImport({ companyId: company.id });
  return counts;
}

export const { preview: previewImport, apply: importStaff } = importActions({
  who: 'people',
  layout: STAFF_LAYOUT,
  plan: fetchPlan,
  apply: commitToPlan,
  around: asOnlyImport,
});
