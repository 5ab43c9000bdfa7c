import { exportStaffSchema, staffSheetSchema } from '@muster/domain/admin/schemas';
import { outlineDepartments } from '@muster/domain/directory/departments';
import { countPeople, listNames } from '@muster/domain/directory/names';
import { indexById } from '@muster/domain/lists';
import { Refusal } from '@muster/domain/refusal';
import { formatCount } from '@muster/domain/text';
import { MINUTE } from '@muster/domain/time';
import { fetchDepartments } from '../../directory/departments.js';
import { activeMembersOf } from '../../directory/members.js';
import { action } from '../../platform/callable.js';
import { fetchRows, inBatch } from '../../platform/database.js';
import { scheduleJob } from '../../platform/jobs.js';
import { tableFile } from '../../platform/tableFile.js';
import { audit, auditNow } from '../audit.js';
import { beginImport, importRef } from './importState.js';
import { finishImport, storeSteps } from './importSteps.js';
import { countChanges, describeChanges, fetchPlan } from './plan.js';

export const previewImport = action(
  { who: 'admin', schema: staffSheetSchema },
  async ({ input, company }) => {
    const plan = await fetchPlan(company, input);
    const { columns, problems } = plan;
    return { columns, problems, counts: countChanges(plan), changes: describeChanges(plan) };
  },
);

function summarize(fileName, plan) {
  const { added, updated } = countChanges(plan);
  const newAdmins = plan.changes
    .filter(({ before, after }) => after.role === 'admin' && before?.role !== 'admin')
    .map(({ after }) => after);
  const admins = newAdmins.length > 0 ? `. Made admin: ${listNames(newAdmins)}` : '';
  return `Imported ${fileName}: ${formatCount(added)} added, ${formatCount(updated)} updated${admins}`;
}

async function commitToPlan({ input, caller, company }) {
  const plan = await fetchPlan(company, input);
  const [problem] = plan.problems;
  if (problem) throw new Refusal(`Nothing was imported. Row ${problem.row}: ${problem.message}`);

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

export const exportStaff = action(
  { who: 'admin', schema: exportStaffSchema },
  async ({ input, caller, company }) => {
    const [members, departments] = await Promise.all([
      fetchRows(activeMembersOf(company)),
      fetchDepartments(company),
    ]);
    const membersById = indexById(members);
    const departmentsById = indexById(outlineDepartments(departments));
    const { compare } = new Intl.Collator('en');
    const rows = members
      .sort((a, b) => compare(a.name, b.name))
      .map(({ name, email, phone, title, departmentId, managerId, role, userId }) => {
        const manager = membersById.get(managerId);
        const department = departmentsById.get(departmentId)?.path ?? '';
        // A contact, since two managers can share a name.
        const reportsTo = manager ? manager.email || manager.phone : '';
        return [name, email, phone, title, department, reportsTo, role, userId ? 'yes' : 'no'];
      });

    await auditNow(company, caller, `Exported the staff list of ${countPeople(rows.length)}`);
    return tableFile({
      name: 'staff',
      format: input.format,
      columns: [
        'Name',
        'Email',
        'Phone',
        'Job title',
        'Department',
        'Manager',
        'Muster role',
        'Signed in',
      ],
      rows,
    });
  },
);
