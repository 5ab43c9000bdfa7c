import { latestHourRules } from '@muster/domain/attendance/hourRules';
import { addDays, instantOf } from '@muster/domain/calendar';
import { judged, punchesOf, workplaceWith } from '../../dev/data/attendance.js';
import { storeAll } from '../../dev/data/company.js';
import { addDepot } from './depot.js';

/**
 * A depot with overtime after 40 hours, whose weekly pay periods run from Thursday. Fay has the Finance
 * duty. `day(0)` is the Monday three weeks before this week's, and `work` punches someone's days from then on.
 */
export async function addPayroll(people) {
  const depot = await addDepot({ fay: { duties: ['finance'] }, ...people });
  const { company, monday, timeZone } = depot;
  const day = (index) => addDays(monday, index - 28);
  await company.ref.update({
    payCycles: [{ since: day(-4), cycle: 'weekly' }],
    hourRules: [
      { ...latestHourRules({}), since: day(-4), weeklyAfter: 2400, hasBreakButton: true },
    ],
  });
  const at = (index, clock) => instantOf(day(index), clock, timeZone);

  /** From 09:00 to each of `ends`. Null is no work, and '' no clock-out. */
  function work(member, ends) {
    const punches = ends.flatMap((end, index) => [
      ...(end === null ? [] : [{ kind: 'in', at: at(index, '09:00') }]),
      ...(end ? [{ kind: 'out', at: at(index, end) }] : []),
    ]);
    return storeAll(punchesOf(company, member, judged(punches, workplaceWith({ timeZone }))));
  }
  return { ...depot, day, at, work, date: day(3) };
}
