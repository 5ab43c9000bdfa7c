import { staffSheetSchema } from '@muster/domain/admin/schemas';
import { byRow } from '@muster/domain/admin/staffRows';
import { nameList } from '@muster/domain/directory/names';
import { Refusal } from '@muster/domain/refusal';
import { MINUTE } from '@muster/domain/time';
import { msg, t } from '@muster/domain/words';
import { action } from '../../platform/callable.js';
import { inBatch } from '../../platform/database.js';
import { scheduleJob } from '../../platform/jobs.js';
import { audit } from '../../directory/audit.js';
import { beginImport, importRef } from '../../directory/importState.js';
import { finishImport, storeSteps } from './importSteps.js';
import { countChanges, describeChanges, fetchPlan } from './plan.js';

export const previewImport = action(
  { who: 'admin', schema: staffSheetSchema },
  async ({ input, company }) => {
    const plan = await fetchPlan(company, input);
    const { columns, problems, questions } = plan;
    return {
      columns,
      problems,
      questions,
      skipped: byRow([...plan.skipped, ...plan.skippedCells]),
      counts: countChanges(plan),
      changes: describeChanges(plan),
    };
  },
);

function summarize(fileName, plan) {
  const { added, updated } = countChanges(plan);
  const newAdmins = plan.changes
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

async function commitToPlan({ input, caller, company }) {
  const plan = await fetchPlan(company, input);
  const problem = plan.problems[0] ?? plan.questions.find(({ answer }) => !answer);
  if (problem)
    throw new Refusal(
      t('Nothing was imported. Row {row}: {message}', {
        row: problem.row,
        message: problem.message,
      }),
    );

  const total = await storeSteps(company, plan);
  if (total > 0) {
    await inBatch((batch) => {
      const dueAt = Date.now() + MINUTE;
      batch.update(importRef(company), { total, planningEndsAt: null });
      scheduleJob(batch, { companyId: company.id, kind: 'finishImport', key: 'staff', dueAt });
      audit(batch, company, caller, summarize(input.fileName, plan));
    });
  }
  return countChanges(plan);
}

export const importStaff = action({ who: 'admin', schema: staffSheetSchema }, async (request) => {
  const { company } = request;
  // An earlier import may have been cut off.
  await finishImport({ companyId: company.id });
  await beginImport(company);
  const counts = await commitToPlan(request).finally(() =>
    importRef(company).update({ planningEndsAt: null }),
  );
  await finishImport({ companyId: company.id });
  return counts;
});
