import { loadJobHandlers } from '../../functions/platform/sweep.js';
import { database } from '../../functions/platform/database.js';
import { runJob } from '../../functions/platform/jobs.js';

/** Runs one company's jobs that are due at `now`, as the sweeper would, and leaves other tests' alone. */
export async function runJobsOf(company, now = Date.now()) {
  const jobs = await database().collection('jobs').where('companyId', '==', company.id).get();
  for (const { ref } of jobs.docs) await runJob(ref, await loadJobHandlers(), now);
}
