import { newMember } from '@muster/domain/directory/records';
import { randomUUID } from 'node:crypto';
import { createPeopleSearch } from '@muster/domain/directory/search';
import { expect, test } from '@playwright/test';
import { staffSheetOf } from '../../dev/data/admin.js';
import { callAsStranger, callerByCode, catchCode } from '../../dev/drive/backend.js';
import { finishImport, storeSteps } from '../../functions/admin/staff/importSteps.js';
import { importRef } from '../../functions/directory/importState.js';
import { fetchRow } from '../../functions/platform/database.js';
import {
  addAnnsCompany,
  auditLines,
  expectChainsInStep,
  newEmail,
  storedMember,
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

  expect(await asAnn('admin.importStaff', sheet)).toMatchObject({ added: 2, department: 2 });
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
      toMend: 0,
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
  expect((await asAnn('admin.previewImport', again)).notes).toMatchObject([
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
  expect(await asAnn('admin.importStaff', sheet)).toMatchObject({
    added: 0,
    updated: 0,
    toMend: 2,
  });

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
    skipped: [saying(3, 'still a member')],
    notes: [saying(4, 'the manager “Ben” is skipped')],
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

test('a row that clashes with the company is left out, and blocks nobody', async () => {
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
    const sheet = staffSheetOf([
      'Name,Email,Phone,Manager,Role',
      `Not ${cause},${newEmail()},,,`,
      line,
    ]);
    expect((await asAnn('admin.previewImport', sheet)).problems).toMatchObject([
      { row: 3, message: expect.stringContaining(cause) },
    ]);
    expect(await asAnn('admin.importStaff', sheet)).toMatchObject({ added: 1, toMend: 1 });
  }
  expect(await storedMembers(company)).toEqual(expect.arrayContaining(before));
});

test('an import that was cut off holds other changes back until its job has finished it', async () => {
  const { company, asAnn } = await addAnnsCompany();
  const after = newMember({ id: 'al', name: 'Al', email: newEmail() });
  const plan = { newWorkplaces: [], newDepartments: [], entries: [{ after }], membersAfter: [] };
  await importRef(company.ref).set({ done: 0, total: await storeSteps(company.ref, plan) });
  const addSales = () => asAnn('admin.saveDepartment', { departmentId: 'sales', name: 'Sales' });
  await expect(addSales()).rejects.toThrow('import is running');

  const job = { companyId: company.id };
  await finishImport(job);
  await finishImport(job);
  expect(await storedMembers(company)).toHaveLength(2);
  await addSales();
});

test('of 107 people, 35 with a bad number and two on one desk phone, the good rows go in and the rest can follow', async () => {
  const { company, asAnn } = await addAnnsCompany();
  const desk = newPhone();
  const phoneOf = (index) =>
    index < 35 ? `44.1632.9600${10 + index}` : (index < 37 && desk) || '';
  const lines = Array.from(
    { length: 107 },
    (_, index) => `Person ${index},${newEmail()},${phoneOf(index)}`,
  );
  const sheet = staffSheetOf(['Name,Email,Phone', ...lines]);

  const { problems } = await asAnn('admin.previewImport', sheet);
  expect(problems).toMatchObject(Array(37).fill({ field: 'phone', canBeEmpty: true }));
  expect(await asAnn('admin.importStaff', sheet)).toMatchObject({ added: 70, toMend: 37 });

  const emptied = Object.fromEntries(problems.slice(0, -1).map(({ row }) => [row, { 2: '' }]));
  const choices = { edits: { ...emptied, 2: { 2: '+44 1632 960010' } }, skippedRows: [3] };
  expect(await asAnn('admin.importStaff', { ...sheet, ...choices })).toEqual({
    added: 36,
    updated: 0,
    unchanged: 70,
    skipped: 1,
    toMend: 0,
  });
  const withPhone = (await storedMembers(company)).filter(({ phone }) => phone);
  expect(withPhone.map(({ name, phone }) => `${name} ${phone}`).sort()).toEqual([
    'Person 0 +441632960010',
    `Person 36 ${desk}`,
  ]);
});

test('pasted cells carry workplace, start date and language, and a move keeps the past', async () => {
  const { company, ben, asAnn } = await addAnnsCompany({ ben: {} }, { workStart: '07:00' });
  const text = [
    'Name\tEmail\tSite\tStart date\tLanguage',
    `${ben.name}\t${ben.email}\tNorth depot\t2020-05-01\tEspañol`,
    `Cat\t${newEmail()}\tnorth DEPOT\t\tzh_CN`,
    `Dan\t${newEmail()}\tHead office\t\tPolish`,
  ].join('\r\n');
  const sheet = { fileName: 'Pasted cells', text };
  expect((await asAnn('admin.previewImport', sheet)).notes).toMatchObject([{ row: 4 }]);
  expect(await asAnn('admin.importStaff', sheet)).toMatchObject({ added: 2, workplace: 1 });

  const [[northId, north]] = Object.entries((await fetchRow(company.ref)).workplaces);
  expect(north).toMatchObject({ officeName: 'North depot', workStart: '07:00', officeLat: null });
  const members = (await storedMembers(company)).sort((a, b) => a.name.localeCompare(b.name));
  expect(members.slice(1)).toMatchObject([
    {
      workplaceId: northId,
      pastStays: [{ workplaceId: null }],
      startDate: '2020-05-01',
      language: 'es',
    },
    { workplaceId: northId, pastStays: [], startDate: '', language: 'zh' },
    { workplaceId: null, language: null },
  ]);

  await asAnn('admin.moveMembers', { memberIds: members.map(({ id }) => id), workplaceId: null });
  expect((await auditLines(company)).at(-1)).toBe(
    'Moved Ben Tester and Cat to the workplace Head office',
  );
  expect((await storedMember(company, ben)).pastStays).toHaveLength(2);
});
