import { loadJobHandlers } from '../../functions/platform/sweep.js';
import { database } from '../../functions/platform/database.js';
import { runJob } from '../../functions/platform/jobs.js';

const jobsOf = async (company) =>
  (await database().collection('jobs').where('companyId', '==', company.id).get()).docs;

export const jobKindsOf = async (company) => (await jobsOf(company)).map((job) => job.get('kind'));

/** Runs one company's jobs that are due at `now`, as the sweeper would, and leaves other tests' alone. */
export async function runJobsOf(company, now = Date.now()) {
  for (const { ref } of await jobsOf(company)) await runJob(ref, await loadJobHandlers(), now);
}
