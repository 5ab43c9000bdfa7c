import { DAY, HOUR, MINUTE } from '@muster/domain/time';
import { expect, test } from '@playwright/test';
import { uniqueSuffix } from '../../dev/data/company.js';
import { database, fetchRow } from '../../functions/platform/database.js';
import { runDueJobs, runJob, scheduleJob } from '../../functions/platform/jobs.js';
import { keepRhythm } from '../../functions/platform/schedule.js';
import { expectLogs } from '../support/logs.js';

// Far enough ahead that no other test's sweep takes these jobs.
const DUE = Date.now() + 400 * DAY;

async function addJob(dueAt, companyId = uniqueSuffix(), kind = 'work') {
  const batch = database().batch();
  scheduleJob(batch, { companyId, kind, key: 'one', dueAt, data: { size: 3 } });
  await batch.commit();
  return database().doc(`jobs/${companyId}_${kind}_one`);
}

test('a job runs when it is due, and once when two sweeps overlap', async () => {
  const ref = await addJob(DUE);
  const runs = [];
  const handlers = { work: async (job) => runs.push(job) && runJob(ref, handlers, DUE + MINUTE) };
  for (const now of [DUE - 1, DUE, DUE]) await runJob(ref, handlers, now);
  expect([runs, await fetchRow(ref)]).toMatchObject([[{ size: 3, now: DUE }], null]);
});

test('a failed job is tried again, and one that plans its next round is kept', async () => {
  expectLogs(/A job failed/);
  const ref = await addJob(DUE);
  await runJob(ref, { work: () => Promise.reject(new Error('Expected by this test.')) }, DUE);
  expect(await fetchRow(ref)).toMatchObject({ dueAt: DUE + MINUTE, tries: 1 });

  await runJob(ref, { work: ({ companyId }) => addJob(DUE + HOUR, companyId) }, DUE + MINUTE);
  expect(await fetchRow(ref)).toMatchObject({ dueAt: DUE + HOUR, tries: 0 });
});

test('a sweep that outlasts its turn starts the next', async () => {
  const events = [];
  let endSlowSweep;
  const sweeps = [
    () => new Promise((resolve) => (endSlowSweep = resolve)).then(() => events.push('slow')),
    async () => events.push('next') && endSlowSweep(),
  ];
  await keepRhythm(0, () => sweeps.shift()());
  expect(events).toEqual(['next', 'slow']);
});

test('a sweep of urgent kinds waits for no other job', async () => {
  const [slow, urgent] = [uniqueSuffix(), uniqueSuffix()];
  const refs = [await addJob(1, 'acme', slow), await addJob(2, 'acme', urgent)];
  const handlers = { [slow]: () => new Promise(() => {}), [urgent]: async () => {} };
  await runDueJobs(handlers, { onlyKinds: [urgent] });
  expect([await fetchRow(refs[0]), await fetchRow(refs[1])]).toMatchObject([{ tries: 0 }, null]);
  await refs[0].delete();
});
