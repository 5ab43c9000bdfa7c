import { randomUUID } from 'node:crypto';
import { HANDOVER_KINDS } from '@muster/domain/recordKinds';
import { editableFields } from '@muster/domain/directory/memberChanges';
import { expect, test } from '@playwright/test';
import { storeAll } from '../../dev/data/company.js';
import { taskOf } from '../../dev/data/office.js';
import { leadOf } from '../../dev/data/sales.js';
import { callerFor } from '../../dev/drive/backend.js';
import { fetchIdsWithPrivateItems } from '../../functions/directory/reissue.js';
import { retire } from '../../functions/directory/removal.js';
import { fetchRow, fetchRows, inTransaction } from '../../functions/platform/database.js';
import { rerouteRequests } from '../../functions/requests/reroute.js';
import { summaryRef } from '../../functions/sales/summaries.js';
import { handOverTasks } from '../../functions/tasks/handover.js';
import { addLeaver, DEFAULT_HOLDERS } from '../support/handover.js';
import { runJobsOf } from '../support/jobs.js';
import { addOffice, expectNotices } from '../support/office.js';
import { expectChainsInStep, newEmail, storedMember } from '../support/organisation.js';

const allTo = ({ id }) => Object.fromEntries(Object.keys(HANDOVER_KINDS).map((kind) => [kind, id]));

test('a handover that is cut off half way finishes when run again, even if the heir has left', async () => {
  const { company, ada, max, pat, eve, sam, holders } = await addLeaver({ sam: {} });
  const asAda = await callerFor(ada);
  await inTransaction(async (writer) =>
    retire(writer, company.ref, max.id, { heirIds: allTo(sam) }),
  );
  await handOverTasks(company.ref, await storedMember(company, max));
  expect(await holders()).toMatchObject({ taskTaken: 'sam', team: 'max', order: 'max' });

  await asAda('admin.removeMember', { memberId: sam.id, ...allTo(pat) });
  await runJobsOf(company);
  const finished = await holders();
  const { directReport, ...passed } = finished;
  expect(new Set(Object.values(passed))).toEqual(new Set(['pat']));
  expect(await fetchRow(summaryRef(company.ref, pat.id))).toMatchObject({
    stages: { new: 1 },
    won: { '2026-06-01': { USD: 1250 } },
  });

  await asAda('admin.removeMember', { memberId: max.id, ...allTo(ada) });
  await rerouteRequests(company.ref, eve.id);
  expect(await holders()).toEqual(finished);
});

test('someone who deletes their account hands over to the default heirs', async () => {
  const { company, max, joe, holders } = await addLeaver();
  await (
    await callerFor(max)
  )('auth.deleteAccount', {});
  expect(await holders()).toEqual(DEFAULT_HOLDERS);
  await expectNotices(company, joe).toContain('Your report needs another recipient');
});

test('an heir may come from below or beside, but cannot be the leaver or someone who left', async () => {
  const { company, ada, max, pat, eve, kim } = await addOffice({
    kim: { manager: 'eve' },
    lou: { manager: 'kim' },
  });
  const asAda = await callerFor(ada);
  const remove = ({ id }, heir) =>
    asAda('admin.removeMember', { memberId: id, directReports: heir.id });

  await expect(remove(max, max)).rejects.toThrow('someone who is staying');
  await remove(max, kim);
  expect(await storedMember(company, kim)).toMatchObject({ managerId: ada.id });
  expect(await storedMember(company, eve)).toMatchObject({ managerId: kim.id });
  await expectChainsInStep(company);

  await expect(remove(kim, max)).rejects.toMatchObject({ field: 'directReports' });
  await remove(kim, pat);
  expect(await storedMember(company, eve)).toMatchObject({ managerId: pat.id });
  await expectChainsInStep(company);
});

test('a reissued record keeps its place and leads but no task, not even a reopened one', async () => {
  const kept = { workplaceId: 'depot', joinedAt: 5000 };
  const { company, ada, max, kim } = await addOffice({
    kim: { manager: 'max', userId: null, ...kept },
  });
  const lead = leadOf(company, { owner: kim });
  const done = taskOf(company, { id: randomUUID(), from: max, to: [kim], status: 'done' });
  await storeAll([lead, done, taskOf(company, { from: max, to: [kim] })]);

  const edit = { memberId: kim.id, ...editableFields(kim), email: newEmail() };
  const { memberId } = await (await callerFor(ada))('admin.updateMember', edit);
  await runJobsOf(company);
  const reopening = { taskId: done[0].id, writeId: randomUUID(), status: 'open' };
  await (
    await callerFor(max)
  )('tasks.setStatus', reopening);

  expect(await storedMember(company, { id: memberId })).toMatchObject(kept);
  expect(await fetchRow(lead[0])).toMatchObject({ ownerId: memberId });
  const tasks = await fetchRows(company.ref.collection('tasks'));
  expect(tasks.map(({ assigneeIds }) => assigneeIds)).toEqual([[max.id], [max.id]]);
});

test('an alert, an inherited task or a notice that quotes one makes a record private', async () => {
  const { company } = await addOffice();
  const doc = (collection, id = 'one') => company.ref.collection(collection).doc(id);
  await storeAll([
    [doc('alerts'), { recipientId: 'a' }],
    [doc('tasks'), { creatorId: 'b', assigneeIds: [] }],
    [doc('members/c/notices'), { kind: 'tasks' }],
    [doc('members/d/notices'), { kind: 'announcements' }],
  ]);
  expect(await fetchIdsWithPrivateItems(company.ref, [...'abcd'])).toEqual([...'abc']);
});
