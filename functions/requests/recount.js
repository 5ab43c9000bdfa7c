// Ledgers follow what changes a balance without a decision: holidays, hours, allowances, and the calendar.
import { isDeepStrictEqual } from 'node:util';
import { addDays, dateAt, endOfMonth, instantOf } from '@muster/domain/calendar';
import { pick } from '@muster/domain/edits';
import { keepsBalances, policyIn, typesWithBalance } from '@muster/domain/requests/leaveTypes';
import { yearOf } from '@muster/domain/requests/ledger';
import { toRow } from '@muster/domain/storedTimes';
import { FieldPath } from 'firebase-admin/firestore';
import { activeMembersOf } from '../directory/members.js';
import { companyRef, fetchIds, fetchRow, fetchRowsById, inBatch } from '../platform/database.js';
import { runJobNow, scheduleJob } from '../platform/jobs.js';
import { onDocumentUpdated } from '../platform/triggers.js';
import { inLedgerGroups, openLedgers } from './ledgers.js';

const PEOPLE_PER_JOB = 400;
const COUNTED_FROM = ['leaveTypes', 'holidays', 'workdays', 'workplaces'];

export async function recountMembers(company, memberIds, { now = Date.now(), areMost } = {}) {
  if (!keepsBalances(await fetchRow(company))) return;
  await inLedgerGroups(memberIds, { areMost }, async (ids, transaction) => {
    const [settings, members] = await Promise.all([
      fetchRow(company, transaction),
      fetchRowsById(company.collection('members'), ids, transaction),
    ]);
    const ledgers = await openLedgers(company, members, { settings, transaction, now });
    for (const ledger of ledgers) ledger.write();
  });
}

/** The next midnight at which a year ends or carried days lapse. */
function nextTurn(now, settings) {
  const today = dateAt(now, settings.timeZone);
  const year = yearOf(today);
  const [lastDate] = typesWithBalance(year, settings)
    .flatMap((type) => policyIn(year, type).lapsesOn?.slice(0, 2) ?? [])
    .concat('12')
    .map((month) => endOfMonth(`${year}-${month}-01`))
    .filter((date) => date >= today)
    .sort();
  return instantOf(addDays(lastDate, 1), '00:00', settings.timeZone);
}

// Each round has a job of its own, so that none skips the people whom another has passed.
const roundOf = (companyId, since) => ({ companyId, kind: 'recountLeave', key: String(since) });

const planRound = (companyId, since, afterId = null) =>
  inBatch((batch) =>
    scheduleJob(batch, { ...roundOf(companyId, since), dueAt: since, data: { since, afterId } }),
  );

/** Counts a page of people, and plans the next page or the next round. */
export async function recountLeave({ companyId, since, afterId, now }) {
  const company = companyRef(companyId);
  const settings = await fetchRow(company);
  if (!settings) return;
  const everyone = activeMembersOf(company).orderBy(FieldPath.documentId());
  const ids = await fetchIds(
    (afterId ? everyone.startAfter(afterId) : everyone).limit(PEOPLE_PER_JOB),
  );
  await recountMembers(company, ids, { now, areMost: true });
  if (ids.length === PEOPLE_PER_JOB) await planRound(companyId, since, ids.at(-1));
  else await planRound(companyId, nextTurn(now, settings));
}

export const onLeaveRulesChanged = onDocumentUpdated(
  { document: 'companies/{companyId}', timeoutSeconds: 300 },
  async ({ params: { companyId }, data }) => {
    const [before, after] = [data.before, data.after].map(toRow);
    if (
      !keepsBalances(after) ||
      isDeepStrictEqual(pick(before, COUNTED_FROM), pick(after, COUNTED_FROM))
    )
      return;
    const since = Date.now();
    await planRound(companyId, since);
    await runJobNow(roundOf(companyId, since), recountLeave);
  },
);
