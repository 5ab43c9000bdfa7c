import { PLAIN_CHOICES } from '@muster/domain/announcements/announcement';
import { readBy } from '@muster/domain/reports/templates';
import { randomUUID } from 'node:crypto';
import { addDays } from '@muster/domain/calendar';
import { DAY } from '@muster/domain/time';
import { expect, test } from '@playwright/test';
import { storeAll } from '../../dev/data/company.js';
import { reportOf } from '../../dev/data/office.js';
import { callerFor } from '../../dev/drive/backend.js';
import { noticesOf } from '../support/notices.js';
import { addOffice, MONDAY } from '../support/office.js';
import { askForLeave } from '../support/workday.js';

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
  await asMax('tasks.save', {
    taskId,
    writeId: randomUUID(),
    ...details,
    assigneeIds,
    mode: 'any',
  });
  await expectList(company, kim).toEqual(['New: Max Tester assigned you a task']);

  const edit = { assigneeIds: [eve.id, joe.id], seen: { assigneeIds } };
  await asMax('tasks.save', { taskId, writeId: randomUUID(), ...edit });
  await asEve('tasks.setStatus', { taskId, writeId: randomUUID(), status: 'done' });

  const settled = ['Max Tester assigned you a task', 'Max Tester changed a task'];
  await expectList(company, joe).toEqual([...settled, 'New: Eve Tester finished a task']);
  await expectList(company, eve).toEqual(settled);
  await expectList(company, kim).toEqual([]);
});

test('a request’s notice is settled by a decision or a withdrawal, and goes when the request moves on', async () => {
  const { company, max, pat, eve } = await addOffice();
  const asked = 'Eve Tester needs your approval';
  const move = async (member, days, status) => {
    const requestId = await askForLeave(eve, addDays(MONDAY, days));
    await (
      await callerFor(member)
    )('requests.move', { requestId, status });
  };
  await move(max, 0, 'approved');
  await move(eve, 1, 'withdrawn');
  await askForLeave(eve, addDays(MONDAY, 2));
  const earlier = [asked, asked, 'New: Eve Tester withdrew a request'];
  await expectList(company, max).toEqual([...earlier, `New: ${asked}`]);
  await expectList(company, eve).toEqual(['New: Max Tester approved your request']);

  await company.ref.collection('members').doc(eve.id).update({ managerId: pat.id });
  await expectList(company, pat).toEqual([`New: ${asked}`]);
  await expectList(company, max).toEqual(earlier);
});

test('a deleted announcement, and a report that goes to someone else, leave no notice behind', async () => {
  const { company, ada, max, pat, eve } = await addOffice();
  const [asAda, announcementId] = [await callerFor(ada), randomUUID()];
  await asAda('announcements.save', {
    ...PLAIN_CHOICES,
    announcementId,
    writeId: randomUUID(),
    title: 'News',
    body: 'Details.',
  });
  const report = reportOf(company, { from: eve, to: max, periodStart: MONDAY });
  await storeAll([report]);
  await expectList(company, max).toHaveLength(2);

  await asAda('announcements.remove', { announcementId });
  await report[0].update({ ...readBy({ recipientId: pat.id }), revision: 2 });
  await expectList(company, pat).toEqual([expect.stringContaining('report')]);
  await expectList(company, max).toEqual([]);
});
