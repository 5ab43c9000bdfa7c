import { randomUUID } from 'node:crypto';
import { say } from '@muster/domain/words';
import { expect, test } from '@playwright/test';
import { unsignedStaff } from '../../dev/data/company.js';
import { countServerWork } from '../../dev/drive/serverWork.js';
import { deleteDepartment, saveDepartment } from '../../functions/admin/departments.js';
import { moveMembers } from '../../functions/admin/members.js';
import { startManagedChats } from '../../functions/chat/managedChats.js';
import { checkAudience, fetchAudienceIds } from '../../functions/directory/audiences.js';
import { endMembership } from '../../functions/directory/removal.js';
import { declareArea } from '../../functions/platform/areas.js';
import { runJobsOf } from '../support/jobs.js';
import { logsOf } from '../support/logs.js';
import { addAnnsCompany } from '../support/organisation.js';

const followers = new Map();
declareArea({ onAudienceChange: (company, moves) => followers.get(company.id)?.(moves) });

const DEPARTMENTS = [
  { id: 'ops', name: 'Operations' },
  { id: 'yard', name: 'Yard', parentId: 'ops' },
  { id: 'sales', name: 'Sales' },
];

/** `run` performs an action in this process, where `told` collects what the areas hear of it. */
async function addPlacedCompany(more) {
  const people = {
    ben: { departmentId: 'ops', userId: null },
    cat: { departmentId: 'yard', workplaceId: 'north', userId: null },
    dan: { departmentId: 'sales', userId: null },
    ...more,
  };
  const fields = { departments: DEPARTMENTS, workplaces: { north: { officeName: 'North depot' } } };
  const added = await addAnnsCompany(people, fields);
  const told = [];
  followers.set(added.company.id, (moves) =>
    told.push(moves.map(({ member, entered, left }) => [member.name, entered, left]).sort()),
  );
  const run = (action, input) =>
    action.run({ input, caller: added.ann, company: added.company.ref });
  return { ...added, told, run };
}

test('an audience is everyone, or departments with all below them, workplaces and people', async () => {
  const { company, ann, ben, cat, dan } = await addPlacedCompany();
  const idsIn = async (...audience) => (await fetchAudienceIds(company.ref, audience)).sort();

  expect(await idsIn('everyone')).toEqual([ann.id, ben.id, cat.id, dan.id]);
  expect(await idsIn('department:ops')).toEqual([ben.id, cat.id]);
  expect(await idsIn('workplace:main')).toEqual([ann.id, ben.id, dan.id]);
  expect(await idsIn('workplace:north', 'department:yard', `member:${dan.id}`)).toEqual([
    cat.id,
    dan.id,
  ]);
  expect(await fetchAudienceIds(company.ref, ['everyone'], { most: 2 })).toHaveLength(3);

  const check = (...audience) => checkAudience(company.ref, audience);
  expect(say(await check('department:sales', 'workplace:north'))).toBe('Sales and North depot');
  await expect(check('department:gone')).rejects.toThrow('no longer exists');
  await expect(check('workplace:gone')).rejects.toThrow('has been deleted');
  await expect(check(`member:${randomUUID()}`)).rejects.toThrow('no longer in the company');
});

test('areas hear once of just those who moved, whether they or their department did', async () => {
  const { company, ann, ben, dan, told, run } = await addPlacedCompany(unsignedStaff(40));

  await run(moveMembers, { memberIds: [ben.id, dan.id], departmentId: 'yard' });
  await run(moveMembers, { memberIds: [ben.id], managerId: ann.id });
  expect(told.splice(0)).toEqual([
    [
      ['Ben Tester', ['department:yard'], []],
      ['Dan Tester', ['department:yard', 'department:ops'], ['department:sales']],
    ],
  ]);

  const inYard = ['Ben Tester', 'Cat Tester', 'Dan Tester'];
  await run(saveDepartment, { departmentId: 'yard', name: 'Yard', parentId: 'sales' });
  await run(deleteDepartment, { departmentId: 'sales' });
  expect(told.splice(0)).toEqual([
    inYard.map((name) => [name, ['department:sales'], ['department:ops']]),
    inYard.map((name) => [name, [], ['department:sales']]),
  ]);

  await endMembership(company.ref, dan.id, { remover: ann });
  expect(told).toEqual([
    [['Dan Tester', [], ['everyone', `member:${dan.id}`, 'workplace:main', 'department:yard']]],
  ]);
});

test('an area that fails hears of the move again, also if it has been undone meanwhile', async () => {
  const { company, dan, told, run } = await addPlacedCompany();
  const follow = followers.get(company.id);
  followers.set(company.id, () => Promise.reject(new Error('Cut off')));
  await logsOf(async () => {
    await run(moveMembers, { memberIds: [dan.id], departmentId: 'ops' });
    await run(moveMembers, { memberIds: [dan.id], departmentId: 'sales' });
  });

  followers.set(company.id, follow);
  await runJobsOf(company, Date.now() + 3_600_000);
  expect(told).toEqual([[['Dan Tester', ['department:sales'], ['department:ops']]]]);
});

test('a move reads and writes nothing for each of 150 colleagues', async () => {
  const { dan, run } = await addPlacedCompany(unsignedStaff(150, () => ({ departmentId: 'ops' })));
  await run(startManagedChats, { audience: ['everyone', 'department:ops', 'department:sales'] });

  const { reads, writes } = await countServerWork(() =>
    run(moveMembers, { memberIds: [dan.id], departmentId: 'ops' }),
  );
  // It takes 20 and 11, and a few more when a transaction meets a trigger's and runs again.
  expect(reads).toBeLessThan(50);
  expect(writes).toBeLessThan(30);
});
