import { randomUUID } from 'node:crypto';
import { DAY } from '@muster/domain/time';
import { expect, test } from '@playwright/test';
import { callerFor } from '../../dev/drive/backend.js';
import { noticesOf } from '../support/notices.js';
import { addOffice } from '../support/office.js';

/** Waits for a member's notices, each as its title with "New: " before it until it is read. */
const expectList = (company, member) =>
  expect.poll(async () =>
    (await noticesOf(company, member)).map(({ title, readAt }) =>
      readAt ? title : `New: ${title}`,
    ),
  );

test('a finished task’s notices are settled for all its assignees, and one who is taken off loses theirs', async () => {
  const { company, max, eve, joe, kim } = await addOffice({ kim: { manager: 'max' } });
  const [asMax, asEve] = await Promise.all([max, eve].map(callerFor));
  const [taskId, assigneeIds] = [randomUUID(), [eve.id, joe.id, kim.id]];
  const details = { title: 'Count', description: '', priority: 'normal', dueAt: Date.now() + DAY };
  await asMax('tasks.save', { taskId, writeId: randomUUID(), ...details, assigneeIds });
  await expectList(company, kim).toEqual(['New: Max Tester assigned you a task']);

  const edit = { assigneeIds: [eve.id, joe.id], seen: { assigneeIds } };
  await asMax('tasks.save', { taskId, writeId: randomUUID(), ...edit });
  await asEve('tasks.setStatus', { taskId, writeId: randomUUID(), status: 'done' });

  const settled = ['Max Tester assigned you a task', 'Max Tester changed a task'];
  await expectList(company, joe).toEqual([...settled, 'New: Eve Tester finished a task']);
  await expectList(company, eve).toEqual(settled);
  await expectList(company, kim).toEqual([]);
});
