import { backoff, DAY, HOUR, MINUTE } from '@muster/domain/time';
import pLimit from 'p-limit';
import { database, fetchRow, inTransaction, stored, timestamp } from './database.js';
import { logFailure } from './log.js';

const LEASE = 10 * MINUTE;
const MOST_TRIES = 10;
const JOBS_PER_PAGE = 200;
const JOBS_AT_ONCE = 10;

const jobRef = (companyId, kind, key) =>
  database().collection('jobs').doc(`${companyId}_${kind}_${key}`);

/**
 * Plans work for later, through a transaction or batch. A job with the same kind and key is
 * replaced. Its handler gets `{ companyId, now, ...data }`, and may run more than once.
 */
export function scheduleJob(writer, { companyId, kind, key, dueAt, data = {} }) {
  writer.set(jobRef(companyId, kind, key), stored({ companyId, kind, dueAt, data, tries: 0 }));
}

export const cancelJob = ({ companyId, kind, key }) => jobRef(companyId, kind, key).delete();

// Moving `dueAt` is the lease: if this instance dies, the job simply falls due again.
const lease = (ref, now) =>
  inTransaction(async (transaction) => {
    const job = await fetchRow(ref, transaction);
    if (!job?.dueAt || job.dueAt > now) return null;
    const held = { dueAt: now + LEASE, tries: job.tries + 1 };
    transaction.update(ref, stored(held));
    return { ...job, ...held };
  });

// A job that was scheduled anew while it ran is left as it now stands.
const settle = (ref, job, write) =>
  inTransaction(async (transaction) => {
    const current = await fetchRow(ref, transaction);
    if (current?.tries === job.tries) write(transaction);
  });

const afterFailure = (job, now) =>
  job.tries < MOST_TRIES
    ? { dueAt: now + backoff(job.tries, { first: MINUTE, longest: HOUR }) }
    : { dueAt: null, expiresAt: now + 30 * DAY };

export async function runJob(ref, handlers, now) {
  const job = await lease(ref, now);
  if (!job) return;

  try {
    await handlers[job.kind]({ ...job.data, companyId: job.companyId, now });
    await settle(ref, job, (transaction) => transaction.delete(ref));
  } catch (error) {
    logFailure('A job failed', { error, job: ref.id, tries: job.tries });
    await settle(ref, job, (transaction) =>
      transaction.update(ref, stored(afterFailure(job, now))),
    );
  }
}

/** Runs a job that was just planned, with no wait for a sweep. */
export const runJobNow = ({ companyId, kind, key }, handler) =>
  runJob(jobRef(companyId, kind, key), { [kind]: handler }, Date.now());

/** With `onlyKinds`, other jobs are left alone, however many there are. */
export async function runDueJobs(handlers, { onlyKinds } = {}) {
  const limit = pLimit(JOBS_AT_ONCE);
  const all = database().collection('jobs');
  const jobs = onlyKinds ? all.where('kind', 'in', onlyKinds) : all;
  const due = jobs.where('dueAt', '<=', timestamp(Date.now()));
  let page;
  do {
    page = await due.orderBy('dueAt').limit(JOBS_PER_PAGE).select().get();
    await limit.map(page.docs, ({ ref }) => runJob(ref, handlers, Date.now()));
  } while (page.size === JOBS_PER_PAGE);
}
