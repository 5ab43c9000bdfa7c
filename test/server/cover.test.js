import { DAY } from '@muster/domain/time';
import { expect, test } from '@playwright/test';
import { callerFor } from '../../dev/drive/backend.js';
import { fetchRow, fetchRows } from '../../functions/platform/database.js';
import { runJobsOf } from '../support/jobs.js';
import { addOffice, expectNotices, MONDAY } from '../support/office.js';
import { askForLeave, grantLeave, midWorkday } from '../support/workday.js';

const approverOf = async (company, id) =>
  (await fetchRow(company.ref.collection('requests').doc(id))).approverId;

test('waiting requests go to the deputy when leave begins, but never the deputy’s own, and come back after', async () => {
  const { fields, inDays } = midWorkday();
  const { company, ada, max, eve, joe } = await addOffice({}, fields);
  await grantLeave(ada, max, inDays(2), { deputyId: joe.id });
  const ids = [await askForLeave(eve, MONDAY), await askForLeave(joe, MONDAY)];

  for (const [days, approvers] of [
    [1, [max, max]],
    [2, [joe, ada]],
    [3, [max, max]],
  ]) {
    await runJobsOf(company, Date.now() + days * DAY);
    expect(await Promise.all(ids.map((id) => approverOf(company, id))), `day ${days}`).toEqual(
      approvers.map(({ id }) => id),
    );
  }
});

test('a deputy is told, and gets the requests back after a day off of their own', async () => {
  const { fields, today, inDays } = midWorkday();
  const { company, ada, max, pat, eve } = await addOffice({}, fields);
  await grantLeave(ada, max, today, { endDate: inDays(5), deputyId: pat.id });
  await expectNotices(company, pat).toEqual(['You are deputy for Max Tester']);
  await grantLeave(ada, pat, inDays(1));
  const id = await askForLeave(eve, MONDAY);

  for (const [days, approver] of [pat, ada, pat].entries()) {
    await runJobsOf(company, Date.now() + days * DAY);
    expect(await approverOf(company, id), `day ${days}`).toBe(approver.id);
  }
});

test('colleagues can read when someone is away but not why, and nobody on leave is chased', async () => {
  const { fields, today, inDays } = midWorkday();
  const { company, max, eve, joe } = await addOffice({}, fields);
  const call = await callerFor(max);
  await grantLeave(max, eve, today, { leaveType: 'sick', reason: 'Flu' });
  await call('requests.move', {
    requestId: await grantLeave(max, joe, inDays(1)),
    status: 'cancelled',
  });

  expect(await fetchRows(company.ref.collection('away'))).toEqual([
    { id: today, people: { [eve.id]: [`leave ${today} am ${today} pm`] } },
    { id: inDays(1), people: { [joe.id]: [] } },
  ]);
  expect(await call('reports.remindMissing', { type: 'daily', periodStart: today })).toEqual({
    memberIds: [joe.id],
  });
  await expect(
    call('reports.remindMissing', { type: 'daily', periodStart: today }),
  ).rejects.toThrow(/They were last reminded \d+ seconds? ago. Try again in/);
});
