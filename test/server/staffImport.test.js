import { randomUUID } from 'node:crypto';
import { createPeopleSearch } from '@muster/domain/directory/search';
import { expect, test } from '@playwright/test';
import { staffSheetOf } from '../../dev/data/admin.js';
import { callAsStranger, callerByCode, catchCode } from '../../dev/drive/backend.js';
import { finishImport, storeSteps } from '../../functions/admin/staff/importSteps.js';
import { importRef } from '../../functions/directory/importState.js';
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
    { kind: 'department', name: 'Operations' },
    { kind: 'department', name: 'Operations > Warehouse' },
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
      skipped: 0,
      departments: 0,
    });
    if (format === 'csv')
      expect(Buffer.from(base64, 'base64').toString()).toMatch(/\n"'=1\+1",.*\nFrançois,/s);
  }
});

test('people are known again by staff number and by an earlier contact, and keep their reports', async () => {
  const { company, ann, asAnn } = await addAnnsCompany();
  const [typo, mended, cats, contact] = [newEmail(), newEmail(), newEmail(), newEmail()];
  const sheetWith = (ben) =>
    staffSheetOf(['ID,Name,Email,Manager', `,${ann.name},${ann.email},`, ben, `8,Cat,${cats},7`]);
  await asAnn('admin.importStaff', sheetWith(`007,Ben,${typo},`));
  const code = await catchCode(contact, () => callAsStranger('requestCode', { contact }));
  await asAnn('auth.addContact', { contact, code });
  const before = await storedMembers(company);

  const again = sheetWith(`7,Ben,${mended},`);
  expect((await asAnn('admin.previewImport', again)).skipped).toMatchObject([
    { row: 2, message: expect.stringContaining('changed in Muster since') },
  ]);
  await asAnn('admin.importStaff', again);
  expect(await storedMembers(company)).toMatchObject(
    before.map(({ id, managerId, staffNumber, email }) => ({
      id,
      managerId,
      staffNumber,
      email: email === typo ? mended : email,
    })),
  );
  await expect(
    asAnn('admin.addMember', {
      memberId: randomUUID(),
      name: 'Di',
      email: newEmail(),
      staffNumber: '007',
    }),
  ).rejects.toThrow('Ben already has this staff number.');
});

test('a namesake asks first, and so does a staff number whose name and contacts all differ', async () => {
  const { company, ben, cat, asAnn } = await addAnnsCompany({ ben: {}, cat: { staffNumber: '9' } });
  const sheet = staffSheetOf(['ID,Name,Email', `,Ben Tester,${newEmail()}`, `9,Dan,${newEmail()}`]);
  expect((await asAnn('admin.previewImport', sheet)).questions).toMatchObject(
    [ben, cat].map(({ id }) => ({
      answer: null,
      choices: [id, 'new', 'skip'].map((value) => ({ value })),
    })),
  );
  await expect(asAnn('admin.importStaff', sheet)).rejects.toThrow('Row 2: A member has this name');

  await asAnn('admin.importStaff', { ...sheet, answers: { 2: ben.id, 3: 'new' } });
  const numbers = (await storedMembers(company)).map(({ name, staffNumber }) => name + staffNumber);
  expect(numbers.sort()).toEqual(['Ann Tester', 'Ben Tester', 'Cat Tester', 'Dan9']);
  expect(await asAnn('admin.importStaff', sheet)).toMatchObject({ unchanged: 2 });
});

test('nobody who has left is invited unasked, and each is named', async () => {
  const { ben, cat, asAnn } = await addAnnsCompany({ ben: { active: false }, cat: {} });
  const sheet = staffSheetOf([
    'Name,Email,Status,Manager',
    `Ben,${ben.email},Active,`,
    `Cat,${cat.email},Terminated,`,
    `Dan,${newEmail()},Active,Ben`,
  ]);
  const saying = (row, part) => ({ row, message: expect.stringContaining(part) });
  expect(await asAnn('admin.previewImport', sheet)).toMatchObject({
    counts: { added: 1, updated: 0, skipped: 2 },
    questions: [{ ...saying(2, 'was removed'), answer: 'skip' }],
    skipped: [saying(3, 'still a member'), saying(4, 'the manager “Ben” is skipped')],
  });
  expect(await asAnn('admin.importStaff', { ...sheet, answers: { 2: 'new' } })).toMatchObject({
    added: 2,
  });
});

test('a move names whole paths, and a deleted department stays deleted', async () => {
  const departments = [
    { id: 'it', name: 'IT' },
    { id: 'sales', name: 'Sales' },
    ...['it', 'sales'].map((parentId) => ({
      id: `${parentId}-support`,
      name: 'Support',
      parentId,
    })),
  ];
  const { company, ben, asAnn } = await addAnnsCompany(
    { ben: { departmentId: 'it-support' } },
    { departments },
  );
  const sheet = staffSheetOf(['Name,Email,Department', `${ben.name},${ben.email},Sales > Support`]);
  expect((await asAnn('admin.previewImport', sheet)).changes).toMatchObject([
    { details: 'department: IT > Support → Sales > Support' },
  ]);
  await asAnn('admin.moveMembers', { memberIds: [ben.id], departmentId: 'sales-support' });
  expect(await auditLines(company)).toEqual(['Moved Ben Tester to Sales > Support']);

  await asAnn('admin.deleteDepartment', { departmentId: 'it-support' });
  await expect(
    asAnn('admin.saveDepartment', { departmentId: 'it-support', name: 'Help' }),
  ).rejects.toThrow('has been deleted');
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
  await finishImport(job);
  await finishImport(job);
  expect(await storedMembers(company)).toHaveLength(2);
  await addSales();
});
