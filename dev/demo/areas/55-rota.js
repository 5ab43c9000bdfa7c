import { randomUUID } from 'node:crypto';
import { openRowOf } from '@muster/domain/rota/rows';
import { validate } from '@muster/domain/schema';
import { saveHourRules } from '../../../functions/attendance/hourRules.js';
import { fetchMember, writeMember } from '../../../functions/directory/members.js';
import { close } from '../../../functions/payroll/closing.js';
import { savePayCycle } from '../../../functions/payroll/cycles.js';
import { signOff, timesheet } from '../../../functions/payroll/timesheet.js';
import { inBatch } from '../../../functions/platform/database.js';
import { edit } from '../../../functions/rota/drafts.js';
import { planReminder } from '../../../functions/rota/reminders.js';
import { askSwap, moveSwap } from '../../../functions/rota/swaps.js';
import { storeAll } from '../../data/company.js';
import { daysFrom, EARLY, LATE, ROTA, rotaOf } from '../../data/rota.js';
import { weekday } from '../calendar.js';
import { DEPOT_ROTAS } from '../depot.js';

const HOUR_RULES = {
  graceMinutes: 3,
  hasBreakButton: true,
  breakAfter: 6 * 60,
  breakMinutes: 30,
  dailyAfter: 9 * 60,
  weeklyAfter: 42 * 60,
  weekStartsOn: 1,
  leastRest: 11 * 60,
};

/** Next week is published, with a few changes in draft, two open shifts and a swap for Tom to approve. */
async function seedRota(company, as) {
  const { people, ref } = company;
  const rows = Object.entries(DEPOT_ROTAS).map(([key, days]) => [
    { ...people[key], workplaceId: 'depot' },
    days,
  ]);
  await storeAll(rotaOf(company, [...rows, [openRowOf('depot'), daysFrom(weekday(11), 'N-L')]]));
  await inBatch((batch) => {
    batch.update(ref, ROTA);
    writeMember(batch, ref, people.tom.id, { duties: ['rota'], rotaWorkplaceIds: ['depot'] });
    for (const [{ id }] of rows) planReminder(batch, ref, id);
  });

  const edits = {
    [people.kofi.id]: { [weekday(9)]: [EARLY], [weekday(12)]: [LATE] },
    [people.hana.id]: { [weekday(10)]: [EARLY] },
  };
  await as('tom', edit, { clientId: randomUUID(), edits });
  const [swapId, date] = [randomUUID(), weekday(11)];
  const shifts = { give: { date, slot: EARLY }, take: { date, slot: LATE } };
  await as('zoe', askSwap, { swapId, takerId: people.kofi.id, ...shifts });
  await as('kofi', moveSwap, { swapId, status: 'accepted' });
}

/** One fortnight is closed. The last one is mostly signed off, and waits for Sofia. */
async function seedPayroll({ people, ref }, as) {
  await inBatch((batch) => writeMember(batch, ref, people.sofia.id, { duties: ['finance'] }));
  const [closed, last] = [weekday(-28), weekday(-14)];
  await as('dana', saveHourRules, { ...HOUR_RULES, since: closed });
  await as('dana', savePayCycle, { cycle: 'fortnightly', since: closed });
  for (const date of [closed, last]) {
    const { lines } = await as('grace', timesheet, { date });
    const signed = lines.filter(({ maySign, flagged }) => maySign && (date === closed || !flagged));
    const digests = Object.fromEntries(signed.map(({ id, digest }) => [id, digest]));
    await as('grace', signOff, { date, digests });
  }
  await as('sofia', close, { date: closed });
}

export default async function seedShifts(company) {
  const as = async (key, { run, schema }, input) =>
    run({
      company: company.ref,
      caller: await fetchMember(company.ref, company.people[key].id),
      input: validate(schema, input),
    });
  await seedRota(company, as);
  await seedPayroll(company, as);
}
