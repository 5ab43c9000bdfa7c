import { randomUUID } from 'node:crypto';
import { dateAt } from '@muster/domain/calendar';
import { DAY, HOUR } from '@muster/domain/time';
import { expect, test } from '@playwright/test';
import { judged, punchesOf, workplaceWith } from '../../dev/data/attendance.js';
import { storeAll } from '../../dev/data/company.js';
import { leaveOn, reportOf, requestOf } from '../../dev/data/office.js';
import { callerFor } from '../../dev/drive/backend.js';
import { fetchRow } from '../../functions/platform/database.js';
import { runJobsOf } from '../support/jobs.js';
import { addOffice, expectNotices } from '../support/office.js';

const taskFor = (...people) => ({
  taskId: randomUUID(),
  writeId: randomUUID(),
  title: 'Count',
  description: '',
  priority: 'normal',
  dueAt: Date.now() + DAY,
  assigneeIds: people.map(({ id }) => id),
});

test('a task goes to anyone below its creator, and to no peer, superior or self', async () => {
  const { company, ada, max, pat, eve } = await addOffice();
  const asMax = await callerFor(max);
  for (const other of [pat, ada, max])
    await expect(asMax('tasks.save', taskFor(eve, other))).rejects.toThrow(
      'only to people who report to you',
    );

  const input = taskFor(eve);
  await (
    await callerFor(ada)
  )('tasks.save', input);
  await expect(asMax('tasks.save', { ...input, writeId: randomUUID() })).rejects.toThrow(
    'Only its creator',
  );
  await runJobsOf(company, input.dueAt - 2 * HOUR);
  await expectNotices(company, eve).toEqual(['Ada Tester assigned you a task']);
  await runJobsOf(company, input.dueAt - HOUR);
  await expectNotices(company, eve).toContain('A task is due soon');
});

test('only a task’s people change its status, and a late retry undoes nothing', async () => {
  const { company, max, eve, joe } = await addOffice();
  const [asMax, asEve, asJoe] = await Promise.all([max, eve, joe].map(callerFor));
  const input = taskFor(eve);
  const change = (status) => ({ taskId: input.taskId, writeId: randomUUID(), status });
  await asMax('tasks.save', input);
  await expect(asJoe('tasks.setStatus', change('done'))).rejects.toThrow('not yours');
  await expect(asEve('tasks.setStatus', change('cancelled'))).rejects.toThrow(
    'you cannot mark it cancelled',
  );

  const finish = change('done');
  await asEve('tasks.setStatus', finish);
  await asMax('tasks.setStatus', change('open'));
  const edit = (title) =>
    asMax('tasks.save', {
      taskId: input.taskId,
      writeId: randomUUID(),
      title,
      seen: { title: 'Count' },
    });
  await edit('Count again');
  await expect(edit('An earlier try, landing late')).rejects.toThrow(
    'changed elsewhere to “Count again”',
  );
  await asEve('tasks.setStatus', finish);
  await asMax('tasks.save', input);
  expect(await fetchRow(company.ref.collection('tasks').doc(input.taskId))).toMatchObject({
    status: 'open',
    title: 'Count again',
  });
});

test('a report is read only by its recipient and in the version seen, and counts wherever it was sent', async () => {
  const { company, max, pat, eve, joe } = await addOffice();
  const period = { type: 'daily', periodStart: '2027-01-04' };
  const [ref, fields] = reportOf(company, { from: eve, recipientId: pat.id, ...period });
  await storeAll([[ref, fields]]);
  const [asMax, asPat] = await Promise.all([max, pat].map(callerFor));

  await expect(asMax('reports.markRead', { reportId: ref.id, revision: 1 })).rejects.toThrow(
    'not sent to you',
  );
  await expect(asPat('reports.markRead', { reportId: ref.id, revision: 0 })).rejects.toThrow(
    'updated since',
  );
  expect((await fetchRow(ref)).readAt).toBe(null);
  await asPat('reports.markRead', { reportId: ref.id, revision: 1 });
  const { readAt } = await fetchRow(ref);
  await asPat('reports.markRead', { reportId: ref.id, revision: 1 });
  expect([readAt, (await fetchRow(ref)).readAt]).toEqual([expect.any(Number), readAt]);
  expect(await asMax('reports.listMissing', period)).toEqual({ memberIds: [joe.id] });
});

test('a report is missing only from those who worked in its period', async () => {
  const { company, max, eve, joe, kim } = await addOffice({
    kim: { manager: 'max' },
    lee: { manager: 'max', joinedAt: Date.now() },
  });
  const today = dateAt(Date.now(), 'America/New_York');
  const grant = (from, ...leave) =>
    requestOf(company, { from, status: 'approved', ...leaveOn(...leave) });
  await storeAll([
    grant(eve, today),
    grant(eve, '2026-06-01', { endHalf: 'am' }),
    grant(joe, '2026-06-01', { endDate: '2026-06-05' }),
    ...punchesOf(
      company,
      kim,
      judged([{ kind: 'in', at: Date.parse('2026-06-07T14:00Z') }], workplaceWith()),
    ),
  ]);
  const call = await callerFor(max);
  const missing = async (type, periodStart) =>
    (await call('reports.listMissing', { type, periodStart })).memberIds;

  expect(await missing('weekly', '2026-06-01')).toEqual([eve.id, kim.id]);
  expect(await missing('monthly', '2026-06-01')).toEqual([eve.id, joe.id, kim.id]);
  expect(await missing('daily', '2026-06-01')).toEqual([eve.id, kim.id]);
  expect(await missing('daily', '2026-06-07')).toEqual([kim.id]);
  await expect(
    call('reports.remindMissing', { type: 'daily', periodStart: '2026-06-06' }),
  ).rejects.toThrow('Nobody is left to remind');
  await company.ref.update({ expectsReports: false });
  expect(await missing('daily', '2026-06-01')).toEqual([]);
});
