import { createPeopleSearch } from '@muster/domain/directory/search';
import { expect, test } from '@playwright/test';
import { staffSheetOf } from '../../dev/data/admin.js';
import { callerByCode } from '../../dev/drive/backend.js';
import jobs from '../../functions/admin/jobs.js';
import { importRef } from '../../functions/admin/staff/importState.js';
import { storeSteps } from '../../functions/admin/staff/importSteps.js';
import { fetchPlan } from '../../functions/admin/staff/plan.js';
import {
  addAnnsCompany,
  auditLines,
  expectChainsInStep,
  newEmail,
  storedMembers,
} from '../support/organisation.js';
import { newPhone } from '../support/server.js';

test('an import adds people, departments and managers, updates when repeated, and reads its own export', async () => {
  const { company, ann, asAnn } = await addAnnsCompany();
  const phone = newPhone();
  const typedPhone = `(201) ${phone.slice(5, 8)}-${phone.slice(8)}`;
  const sheet = staffSheetOf([
    'Name,Email,Phone,Title,Department,Manager',
    `=1+1,${newEmail()},,Packer,warehouse,François`,
    `François,,${typedPhone},Shift lead,Operations > Warehouse,${ann.name}`,
  ]);
  expect((await asAnn('admin.previewImport', sheet)).changes).toMatchObject([
    { kind: 'added' },
    { name: 'François' },
  ]);
  expect(await storedMembers(company)).toHaveLength(1);

  expect(await asAnn('admin.importStaff', sheet)).toMatchObject({ added: 2, departments: 2 });
  expect(await asAnn('admin.importStaff', sheet)).toMatchObject({ added: 0, unchanged: 2 });
  await asAnn(
    'admin.importStaff',
    staffSheetOf(['Name,Mobile,Title', `François,${phone},Foreman`]),
  );
  await expectChainsInStep(company);
  expect(await auditLines(company)).toEqual([
    'Imported staff.csv: 2 added, 0 updated',
    'Imported staff.csv: 0 added, 1 updated',
  ]);

  const found = createPeopleSearch(await storedMembers(company))(phone.slice(5));
  expect(found).toMatchObject([
    { name: 'François', title: 'Foreman', role: 'manager', managerId: ann.id },
  ]);
  const asFrancois = await callerByCode(phone);
  expect(await asFrancois('auth.listInvitations')).toMatchObject([{ memberId: found[0].id }]);

  for (const format of ['csv', 'xlsx']) {
    const { name: fileName, base64 } = await asAnn('admin.exportStaff', { format });
    expect(await asAnn('admin.importStaff', { fileName, base64 })).toEqual({
      added: 0,
      updated: 0,
      unchanged: 3,
      departments: 0,
    });
    if (format === 'csv')
      expect(Buffer.from(base64, 'base64').toString()).toMatch(/\n"'=1\+1",.*\nFrançois,/s);
  }
});

test('a sheet that clashes with the company changes nothing', async () => {
  const { company, ann, ben, cat, asAnn } = await addAnnsCompany({
    ben: { manager: 'ann' },
    cat: { phone: newPhone() },
  });
  const before = await storedMembers(company);
  const clashes = {
    'form a loop': `Ann,${ann.email},,${ben.email},`,
    'neither in this sheet nor in the company': `Ann,${ann.email},,Nobody,`,
    'but the phone is Cat Tester’s': `Ben,${ben.email},${cat.phone},,`,
    'must stay an admin': `Ann,${ann.email},,,employee`,
  };
  for (const [cause, line] of Object.entries(clashes)) {
    const sheet = staffSheetOf(['Name,Email,Phone,Manager,Role', `Fine,${newEmail()},,,`, line]);
    await expect(asAnn('admin.importStaff', sheet)).rejects.toThrow(
      new RegExp(`Row 3: .*${cause}`),
    );
  }
  expect(await storedMembers(company)).toEqual(before);
});

test('an import that was cut off holds other changes back until its job has finished it', async () => {
  const { company, asAnn } = await addAnnsCompany();
  const plan = await fetchPlan(company.ref, staffSheetOf(['Name,Email', `Al,${newEmail()}`]));
  await importRef(company.ref).set({ done: 0, total: await storeSteps(company.ref, plan) });
  const addSales = () => asAnn('admin.saveDepartment', { departmentId: 'sales', name: 'Sales' });
  await expect(addSales()).rejects.toThrow('import is running');

  const job = { companyId: company.id };
  await jobs.finishImport(job);
  await jobs.finishImport(job);
  expect(await storedMembers(company)).toHaveLength(2);
  await addSales();
});
