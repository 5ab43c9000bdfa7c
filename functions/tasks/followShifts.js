import { placementsOf } from '../directory/placements.js';
import { fetchRow, fetchRows, inBatch } from '../platform/database.js';
import { scheduleJob } from '../platform/jobs.js';
import { issuingJob, seriesOf } from './occurrences.js';

/** After a change at short notice, a member's repeating tasks cannot wait for their next round. */
export async function followShifts(company, memberId) {
  const { keys } = await fetchRow(placementsOf(company).doc(memberId));
  const series = await fetchRows(
    seriesOf(company).where('audience', 'array-contains-any', keys).select('isOn'),
  );
  await inBatch((batch) => {
    for (const one of series.filter(({ isOn }) => isOn))
      scheduleJob(batch, issuingJob(company, one, Date.now()));
  });
}
