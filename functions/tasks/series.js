import { resolveEdit } from '@muster/domain/edits';
import { withStep } from '@muster/domain/history';
import { Refusal } from '@muster/domain/refusal';
import { saveSeriesSchema } from '@muster/domain/tasks/schemas';
import { MOST_ASSIGNEES } from '@muster/domain/tasks/task';
import { msg, t } from '@muster/domain/words';
import { fetchAudienceIdsUnder } from '../directory/audiences.js';
import { fetchHeir } from '../directory/heirs.js';
import { notify } from '../notifications/notify.js';
import { action } from '../platform/callable.js';
import { fetchRow, fetchRows, inBatch, inTransaction, stored } from '../platform/database.js';
import { wholeOrEdit } from '../platform/edits.js';
import { runJobNow, scheduleJob } from '../platform/jobs.js';
import { issueTasks, issuingJob, seriesOf } from './occurrences.js';
import { isSavedAlready } from './save.js';

async function checkReach(company, series) {
  const { length } = await fetchAudienceIdsUnder(company, series.audience, series.creatorId);
  if (length === 0)
    throw new Refusal(t('None of these people reports to you.'), { field: 'audience' });
  if (length > MOST_ASSIGNEES)
    throw new Refusal(
      t('A task can go to {most} people, and these are {count, number}.', {
        most: MOST_ASSIGNEES,
        count: length,
      }),
      { field: 'audience' },
    );
}

async function applySave(
  transaction,
  { input: { seriesId, writeId, seen, ...changes }, caller, company },
) {
  const ref = seriesOf(company).doc(seriesId);
  const before = await fetchRow(ref, transaction);
  if (isSavedAlready(before, { writeId, seen }, caller)) return;

  const now = Date.now();
  const { id, ...series } = {
    creatorId: caller.id,
    createdAt: now,
    ...before,
    // Nothing is made up for the time in which it was off, or was set otherwise.
    ranAt: now,
    ...resolveEdit(before ?? {}, { changes, seen }),
    history: withStep(before, {
      event: before ? 'edited' : 'created',
      memberId: caller.id,
      writeId,
    }),
  };
  if (series.isOn) await checkReach(company, series);
  transaction.set(ref, stored(series));
  scheduleJob(transaction, issuingJob(company, ref, now));
}

/** Creates a repeating task, or edits, stops or resumes the caller's own. A change holds from its next date. */
export const saveSeries = action(
  { schema: wholeOrEdit(saveSeriesSchema, ['seriesId', 'writeId']) },
  async (call) => {
    await inTransaction((transaction) => applySave(transaction, call));
    await runJobNow(issuingJob(call.company, { id: call.input.seriesId }), issueTasks);
  },
);

/** Under its heir, a series would reach other people. So it waits for them to resume it. */
export async function handOverSeries(company, member) {
  const all = await fetchRows(seriesOf(company).where('creatorId', '==', member.id));
  const heir = all.length > 0 && (await fetchHeir(company, member, 'tasks'));
  if (!heir) return;
  await inBatch((batch) => {
    for (const { id, title, isOn } of all) {
      batch.update(seriesOf(company).doc(id), { creatorId: heir.id, isOn: false });
      if (!isOn) continue;
      notify(batch, {
        companyId: company.id,
        key: `series-passed-${id}-${heir.id}`,
        memberIds: [heir.id],
        kind: 'tasks',
        title: msg('A repeating task waits for you to resume it'),
        body: title,
        path: `/repeating-tasks/${id}`,
      });
    }
  });
}
