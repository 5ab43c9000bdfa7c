import { randomUUID } from 'node:crypto';
import { expect, test } from '@playwright/test';
import { staffSheetOf } from '../../dev/data/admin.js';
import { storeAll } from '../../dev/data/company.js';
import { leadOf } from '../../dev/data/sales.js';
import { callerFor } from '../../dev/drive/backend.js';
import { fetchRow } from '../../functions/platform/database.js';
import {
  addAnnsCompany,
  auditLines,
  newEmail,
  storedMember,
  storedMembers,
} from '../support/organisation.js';

const edit = ({ id }, changes) => ['admin.updateMember', { memberId: id, ...changes, seen: {} }];

const WORK_OF = {
  people: ['admin.saveDepartment', { departmentId: 'yard', name: 'Yard' }],
  finance: ['requests.exportMonth', { month: '2027-01-01', format: 'csv' }],
};

test('a duty opens its own work as soon as it is given, and no longer once it is taken away', async () => {
  const { company, ben, asAnn } = await addAnnsCompany({ ben: {} });
  const asBen = await callerFor(ben);
  async function dutiesOpen() {
    const outcomes = await Promise.allSettled(Object.values(WORK_OF).map((work) => asBen(...work)));
    return Object.keys(WORK_OF).filter((_, index) => outcomes[index].status === 'fulfilled');
  }

  for (const duties of [['people'], ['finance'], []]) {
    await asAnn(...edit(ben, { duties }));
    expect(await dutiesOpen()).toEqual(duties);
    await expect(asBen(...edit(ben, { duties: ['people', 'finance'] }))).rejects.toThrow(
      /Only (an )?admin/,
    );
  }
  expect(await auditLines(company)).toContain('Changed Ben Tester (duties: Finance)');
});

test('the Rota duty names workplaces, loses them with it, and cannot add to them', async () => {
  const workplaces = { north: { officeName: 'North depot' } };
  const { company, ben, asAnn } = await addAnnsCompany({ ben: {} }, { workplaces });
  const planning = (...rotaWorkplaceIds) => edit(ben, { duties: ['rota'], rotaWorkplaceIds });

  await expect(asAnn(...planning('gone'))).rejects.toThrow('Choose the workplaces');
  await asAnn(...planning('north'));
  await expect((await callerFor(ben))(...planning('north', 'main'))).rejects.toThrow('Only admins');
  expect((await storedMember(company, ben)).rotaWorkplaceIds).toEqual(['north']);
  await asAnn(...edit(ben, { duties: [] }));
  expect((await storedMember(company, ben)).rotaWorkplaceIds).toEqual([]);
});

async function addPiasCompany() {
  const added = await addAnnsCompany(
    {
      max: { role: 'manager', userId: null },
      pia: { duties: ['people'], manager: 'max', departmentId: 'hr' },
      una: { manager: 'pia', userId: null },
      fay: { duties: ['finance'], userId: null },
      eve: { manager: 'fay', userId: null },
    },
    { departments: ['hr', 'board'].map((id) => ({ id, name: id })) },
  );
  return { ...added, asPia: await callerFor(added.pia) };
}

test('People edits, moves and removes members, and cannot widen itself', async () => {
  const { company, ann, max, pia, una, fay, eve, asPia } = await addPiasCompany();
  const add = (fields) => [
    'admin.addMember',
    { memberId: randomUUID(), name: 'New', email: newEmail(), ...fields },
  ];
  const move = ({ id }, to) => ['admin.moveMembers', { memberIds: [id], ...to }];
  const remove = ({ id }, heirs) => ['admin.removeMember', { memberId: id, ...heirs }];
  const before = await storedMembers(company);

  const refused = {
    'your own record': [
      edit(pia, { startDate: '2001-01-01' }),
      move(pia, { managerId: null }),
      remove(pia),
      remove(max, { directReports: eve.id }),
    ],
    'is an admin': [edit(ann, { title: 'Intern' }), move(ann, { departmentId: 'hr' }), remove(ann)],
    'roles and duties': [
      edit(eve, { role: 'admin' }),
      edit(fay, { duties: [] }),
      add({ duties: ['finance'] }),
    ],
    'with a role or duty': [edit(max, { email: newEmail() }), edit(fay, { email: newEmail() })],
    'under you': [
      edit(eve, { managerId: pia.id }),
      move(eve, { managerId: una.id }),
      add({ managerId: pia.id }),
      remove(fay, { directReports: una.id }),
    ],
    'over to you': [remove(eve, { leads: pia.id })],
    'that you are in': [
      ['admin.saveDepartment', { departmentId: 'hr', name: 'hr', parentId: 'board' }],
    ],
    'Only admins can': [
      ['admin.exportRecords'],
      ['admin.replaceCompanyCode', { code: 'ABCDEFGH' }],
    ],
  };
  for (const [cause, calls] of Object.entries(refused))
    for (const call of calls)
      await expect(asPia(...call), JSON.stringify(call)).rejects.toThrow(cause);
  expect(await storedMembers(company)).toEqual(before);

  await asPia(...add({ managerId: max.id }));
  await asPia(...edit(eve, { email: newEmail() }));
  await asPia(...edit(una, { title: 'Clerk' }));
  await asPia(...move(max, { departmentId: 'board' }));
  await asPia(...remove(eve, { leads: max.id }));
  expect(await auditLines(company)).toHaveLength(5);
});

test('People cannot inherit from someone under them by naming no heir', async () => {
  const { company, max, una, asPia } = await addPiasCompany();
  const lead = leadOf(company, { owner: una });
  await storeAll([lead]);

  await expect(asPia('admin.removeMember', { memberId: una.id })).rejects.toThrow(
    'Choose who takes this over',
  );
  await asPia('admin.removeMember', { memberId: una.id, leads: max.id });
  expect(await fetchRow(lead[0])).toMatchObject({ ownerId: max.id });
});

test('an import by People changes no role, and leaves out what they could not do by hand', async () => {
  const { company, ann, max, pia, una, fay, eve, asPia } = await addPiasCompany();
  const sheet = staffSheetOf([
    'Name,Email,Phone,Job title,Manager,Muster role,Workplace',
    `${ann.name},${ann.email},,Intern,,,`,
    `${pia.name},${pia.email},,Chief,,,`,
    `${max.name},${max.email},+12015550123,,,,`,
    `${fay.name},${fay.email},,,${una.email},,`,
    `Moe,${newEmail()},,,,,Moon`,
    `Ned,${newEmail()},,,${eve.email},admin,`,
  ]);
  const { problems, notes } = await asPia('admin.previewImport', sheet);
  expect(problems.map(({ row }) => row)).toEqual([2, 3, 4, 5, 6]);
  expect(notes).toMatchObject([{ row: 7, message: expect.stringContaining('role is skipped') }]);

  const before = await storedMembers(company);
  await asPia('admin.importStaff', sheet);
  const after = await storedMembers(company);
  expect(after).toEqual(expect.arrayContaining(before));
  expect(after.find(({ name }) => name === 'Ned')).toMatchObject({
    role: 'employee',
    managerId: eve.id,
  });
});
