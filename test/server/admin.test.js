import { randomUUID } from 'node:crypto';
import { editableFields } from '@muster/domain/directory/memberChanges';
import { outlineDepartments } from '@muster/domain/directory/departments';
import { expect, test } from '@playwright/test';
import { getAuth } from 'firebase-admin/auth';
import { addTeam } from '../../dev/data/teams.js';
import { retire } from '../../functions/directory/removal.js';
import { fetchDepartments } from '../../functions/directory/departments.js';
import { fetchRow, inTransaction } from '../../functions/platform/database.js';
import { runJobsOf } from '../support/jobs.js';
import {
  addAnnsCompany,
  auditLines,
  expectChainsInStep,
  newEmail,
  storedCode,
  storedMember,
  storedMembers,
} from '../support/organisation.js';

test('members are added, edited and moved with their chains, and loops are refused', async () => {
  const { company, ann, ben, cat, dan, asAnn } = await addAnnsCompany({
    ben: { manager: 'ann', userId: null },
    cat: { manager: 'ben', userId: null },
    dan: { userId: null },
  });
  const eve = { memberId: randomUUID(), name: 'Eve', email: newEmail(), managerId: cat.id };
  const move = (members, manager) =>
    asAnn('admin.moveMembers', { memberIds: members.map(({ id }) => id), managerId: manager.id });

  await expect(
    asAnn('admin.addMember', { ...eve, email: ben.email.toUpperCase() }),
  ).rejects.toMatchObject({ field: 'email' });
  await asAnn('admin.addMember', eve);
  await asAnn('admin.addMember', eve);
  await expectChainsInStep(company);

  await expect(move([ann], cat)).rejects.toThrow('form a loop');
  await expect(move([dan], dan)).rejects.toThrow('form a loop');
  await move([ben, cat], dan);
  await expectChainsInStep(company);
  await asAnn('admin.updateMember', { ...eve, managerId: ben.id });
  await expectChainsInStep(company);
  expect(await auditLines(company)).toEqual([
    `Added Eve (manager: Cat Tester, email: ${eve.email})`,
    'Set the manager of Ben Tester and Cat Tester to Dan Tester',
    'Changed Eve (manager: Ben Tester)',
  ]);
});

test('the last admin who has signed in cannot be demoted, removed, leave or vanish', async () => {
  const { ann, asAnn } = await addAnnsCompany({ ben: {}, cat: { role: 'admin', userId: null } });
  const attempts = {
    'admin.updateMember': { memberId: ann.id, ...editableFields(ann), role: 'manager' },
    'admin.removeMember': { memberId: ann.id },
    'auth.leaveCompany': {},
    'auth.deleteAccount': {},
  };
  for (const [name, input] of Object.entries(attempts)) {
    await expect(asAnn(name, input), name).rejects.toThrow('needs an admin');
  }
});

test('departments are added, moved, ordered and deleted, and stay a tree', async () => {
  const { company, asAnn } = await addAnnsCompany(
    { ben: { departmentId: 'depot', userId: null } },
    {
      departments: [
        { id: 'ops', name: 'Ops' },
        { id: 'depot', name: 'Depot' },
      ],
    },
  );
  const save = (departmentId, name, parentId) =>
    asAnn('admin.saveDepartment', { departmentId, name, parentId });
  const outline = async () =>
    outlineDepartments(await fetchDepartments(company.ref), await storedMembers(company)).map(
      ({ path, count }) => `${path} ${count}`,
    );

  await save('depot', 'Stores', 'ops');
  await save('night', 'Night', 'depot');
  await save('sales', 'Sales', null);
  await asAnn('admin.placeDepartment', { departmentId: 'sales', position: 0 });
  await expect(save('ops', 'Ops', 'night')).rejects.toThrow('inside itself');
  await expect(save('other', 'SALES', null)).rejects.toThrow('two departments');
  expect(await outline()).toEqual(['Sales 0', 'Ops 1', 'Ops > Stores 1', 'Ops > Stores > Night 0']);

  await asAnn('admin.deleteDepartment', { departmentId: 'depot' });
  expect(await outline()).toEqual(['Sales 0', 'Ops 1', 'Ops > Night 0']);
});

test('removal clears the claims, moves reports up, passes teams on and replaces the codes', async () => {
  const { company, ann, ben, cat, asAnn } = await addAnnsCompany({
    ben: { manager: 'ann' },
    cat: { manager: 'ben' },
  });
  const team = await addTeam(company, { name: 'Crew', members: [ben, cat] });
  await asAnn('admin.removeMember', { memberId: ben.id });
  await asAnn('admin.removeMember', { memberId: ben.id });

  expect((await getAuth().getUser(ben.userId)).customClaims).toEqual({});
  expect(await storedMember(company, cat)).toMatchObject({ managerId: ann.id });
  expect(await fetchRow(team.ref)).toMatchObject({
    memberIds: [cat.id],
    ownerIds: [cat.id],
    leftAt: { [ben.id]: expect.any(Number) },
  });
  expect(await storedCode(company, 'company')).not.toBe(company.inviteCode);
  expect(await storedCode(company, team.id)).not.toBe(team.inviteCode);
  expect(await auditLines(company)).toEqual(['Removed Ben Tester']);
  await expectChainsInStep(company);
});

test('a removal that was cut off is finished by its job', async () => {
  const { company, ann, ben } = await addAnnsCompany({ ben: {} });
  const team = await addTeam(company, { name: 'Crew', members: [ann, ben] });
  await inTransaction(async (transaction) => retire(transaction, company.ref, ben.id));
  await runJobsOf(company);
  expect((await fetchRow(team.ref)).memberIds).toEqual([ann.id]);
  expect((await getAuth().getUser(ben.userId)).customClaims).toEqual({});
});

test('public holidays are suggested for the year ahead, by country and region', async () => {
  const { asAnn } = await addAnnsCompany({}, { country: 'DE' });
  const daysIn = async (region) =>
    (await asAnn('admin.suggestHolidays', { region })).holidays.map(({ date }) => date.slice(5));
  expect(await daysIn(null)).toEqual(expect.arrayContaining(['01-01', '10-03', '12-25']));
  expect(await daysIn(null)).not.toContain('01-06');
  expect(await daysIn('BY')).toContain('01-06');
});
