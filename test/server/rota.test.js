import { latestHourRules } from '@muster/domain/attendance/hourRules';
import { randomUUID } from 'node:crypto';
import { workingDaysIn } from '@muster/domain/attendance/schedule';
import { addDays, instantOf } from '@muster/domain/calendar';
import { openRowOf } from '@muster/domain/rota/rows';
import { HOUR, MINUTE } from '@muster/domain/time';
import { expect, test } from '@playwright/test';
import { punchInput, workplaceWith } from '../../dev/data/attendance.js';
import { addCompany, storeAll } from '../../dev/data/company.js';
import { daysFrom, EARLY, LATE, NIGHT, rotaOf } from '../../dev/data/rota.js';
import { callerFor } from '../../dev/drive/backend.js';
import { fetchClockedIn } from '../../functions/alerts/clockedIn.js';
import { fetchAvailability } from '../../functions/attendance/availability.js';
import { fetchSchedule } from '../../functions/attendance/schedules.js';
import { fetchCount, fetchRow } from '../../functions/platform/database.js';
import { addDepot, draft, lettersOf } from '../support/depot.js';
import { jobKindsOf, runJobsOf } from '../support/jobs.js';
import { noticesOf } from '../support/notices.js';
import { askForLeave, grantLeave, midWorkday } from '../support/workday.js';

const publish = async (planner, weekStart, members, more) =>
  (await callerFor(planner))('rota.publish', {
    weekStart,
    rowIds: members.map(({ id }) => id),
    ...more,
  });

const toldOf = async (company, member, kind) =>
  (await noticesOf(company, member)).filter((notice) => notice.kind === kind);

test('a draft holds nothing until it is published, and then each person is told once, of their own changes', async () => {
  const { company, max, eve, joe, monday } = await addDepot();
  await draft(max, { [eve.id]: daysFrom(monday, 'EE'), [joe.id]: daysFrom(monday, 'N') });
  expect(await lettersOf(company, eve, monday)).toBe('???????');

  await publish(max, monday, [eve, joe]);
  await publish(max, monday, [eve, joe]);
  expect(await lettersOf(company, eve, monday)).toBe('EE-----');
  await draft(max, { [eve.id]: daysFrom(monday, '-') });
  await publish(max, monday, [eve, joe]);

  await expect
    .poll(() => toldOf(company, eve, 'shifts'))
    .toMatchObject([
      {
        title: 'Your shifts are published',
        body: expect.stringMatching(/^Mon.*06:00 to 14:00, Tue.*14:00$/),
      },
      { title: 'Your shifts have changed', body: expect.stringMatching(/^Mon[^:]*: Day off$/) },
    ]);
  await expect.poll(() => toldOf(company, joe, 'shifts')).toHaveLength(1);
  expect(await fetchCount(company.ref.collection('rotaDrafts'))).toBe(0);
});

test('where weeks start on Sunday, publishing one leaves the next Sunday in draft', async () => {
  const hourRules = [{ ...latestHourRules({}), since: '2000-01-01', weekStartsOn: 7 }];
  const { company, max, eve, monday } = await addDepot({}, { hourRules });
  const sunday = addDays(monday, 6);
  await draft(max, { [eve.id]: daysFrom(sunday, 'EL-----N') });
  await publish(max, sunday, [eve]);
  expect(await lettersOf(company, eve, addDays(sunday, -1), 9)).toBe('?EL-----?');
  await publish(max, addDays(sunday, 7), [eve]);
  expect(await lettersOf(company, eve, sunday, 9)).toBe('EL-----N-');
});

test('a manager plans their own people and the open shifts where they work, and the Rota duty its workplaces', async () => {
  const { max, eve, joe, ria, kim, lou, monday } = await addDepot(
    {
      ria: { duties: ['rota'], rotaWorkplaceIds: ['depot'] },
      kim: { workplaceId: 'depot' },
      lou: { manager: 'max', workplaceId: 'depot' },
    },
    { workplaces: { depot: workplaceWith() } },
  );
  const rows = [eve, lou, kim, max, openRowOf('main'), openRowOf('depot')];
  const mayPlan = (planner) =>
    Promise.all(
      rows.map(({ id }) =>
        draft(planner, { [id]: daysFrom(monday, 'E') }).then(
          () => true,
          ({ message }) => (message.includes('only your own people') ? false : message),
        ),
      ),
    );
  expect(await mayPlan(max)).toEqual([true, true, false, false, true, false]);
  expect(await mayPlan(ria)).toEqual([false, true, true, false, false, true]);
  expect(await mayPlan(joe)).toEqual(rows.map(() => false));
  await expect(publish(joe, monday, [eve])).rejects.toThrow('only your own people');
});

test('publishing changes no settled day, and no approved leave’s count', async () => {
  const { company, max, eve, monday, inDays } = await addDepot();
  const leave = { startDate: addDays(monday, 3), endDate: addDays(monday, 6) };
  await grantLeave(max, eve, leave.startDate, leave);
  await draft(max, { [eve.id]: { ...daysFrom(monday, 'E--L-EE'), [inDays(-1)]: [EARLY] } });
  await publish(max, inDays(-1), [eve], { withLater: true });

  expect(await lettersOf(company, eve, inDays(-1), 1)).toBe('?');
  expect(await lettersOf(company, eve, monday)).toBe('E--L?--');
  expect(workingDaysIn(leave, await fetchSchedule(company.ref, eve, leave))).toBe(2);
  await expect(askForLeave(eve, addDays(monday, 1))).rejects.toThrow('no working day');
});

test('a rotation repeats around weeks that are planned already, and can be undone', async () => {
  const { company, max, eve, monday } = await addDepot();
  const week = (index) => addDays(monday, 7 * index);
  const planned = { ...daysFrom(monday, 'EEEEE--LLLLL--'), ...daysFrom(week(3), 'N------') };
  await storeAll(rotaOf(company, [[eve, planned]]));
  const asMax = await callerFor(max);
  const repeat = () =>
    asMax('rota.repeat', { rowIds: [eve.id], weekStart: week(1), cycleWeeks: 2, weeks: 4 });
  async function publishAll() {
    await publish(max, monday, [eve], { withLater: true });
    return lettersOf(company, eve, week(2), 29);
  }

  await draft(max, (await repeat()).undo);
  expect(await publishAll()).toBe(`???????N------${'?'.repeat(15)}`);
  await repeat();
  expect(await publishAll()).toBe('EEEEE--N------EEEEE--LLLLL--?');
});

test('of two who take one open shift at once, one gets it, and no draft brings it back', async () => {
  const { company, max, eve, joe, monday } = await addDepot();
  const open = openRowOf('main');
  await storeAll(
    rotaOf(company, [
      [open, daysFrom(monday, 'N')],
      ...[eve, joe].map((member) => [member, daysFrom(monday, '--')]),
    ]),
  );
  await draft(max, { [open.id]: { [monday]: [NIGHT, LATE] } });

  const callers = await Promise.all([eve, joe].map(callerFor));
  const outcomes = await Promise.allSettled(
    callers.map((call) => call('rota.takeShift', { date: monday, slot: NIGHT })),
  );
  expect(outcomes.flatMap(({ reason }) => reason?.message ?? [])).toEqual([
    expect.stringContaining('has been taken'),
  ]);
  const days = await Promise.all([eve, joe].map((member) => lettersOf(company, member, monday, 1)));
  expect(days.sort()).toEqual(['-', 'N']);
  await publish(max, monday, [open]);
  expect(await lettersOf(company, open, monday, 1)).toBe('L');
});

async function addSwappers() {
  const depot = await addDepot({ kim: { manager: 'max' } });
  const { company, max, eve, joe, kim, monday } = depot;
  const weeks = [
    [eve, 'EE-'],
    [joe, 'L--'],
    [kim, '---'],
  ];
  await storeAll(
    rotaOf(
      company,
      weeks.map(([member, letters]) => [member, daysFrom(monday, letters)]),
    ),
  );
  const callers = new Map(
    await Promise.all(
      [max, eve, joe, kim].map(async (member) => [member, await callerFor(member)]),
    ),
  );
  const swapId = randomUUID();
  return {
    ...depot,
    swapId,
    ask: (input) =>
      callers.get(eve)('rota.askSwap', { swapId, give: { date: monday, slot: EARLY }, ...input }),
    move: (member, status) => callers.get(member)('rota.moveSwap', { swapId, status }),
  };
}

test('a swap is asked, accepted and approved, each by its own person, and warns of short rest', async () => {
  const { company, max, eve, joe, kim, monday, swapId, ask, move } = await addSwappers();
  await ask({ takerId: joe.id, take: { date: monday, slot: LATE } });
  const stored = () => fetchRow(company.ref.collection('swaps').doc(swapId));
  const warnings = [{ memberId: eve.id, warning: { values: { hours: 8 } } }];
  expect(await stored()).toMatchObject({ warnings });
  await expect(move(max, 'approved')).rejects.toThrow('Nobody has accepted');
  await expect(move(kim, 'accepted')).rejects.toThrow('not yours');
  await move(joe, 'accepted');
  for (const member of [eve, joe, kim])
    await expect(move(member, 'approved')).rejects.toThrow('not yours');
  expect(await stored()).toMatchObject({ approverId: max.id, warnings });

  await move(max, 'approved');
  await move(max, 'approved');
  expect(await lettersOf(company, eve, monday, 2)).toBe('LE');
  expect(await lettersOf(company, joe, monday, 2)).toBe('E-');
});

test('a swap is refused, with the cause, once one of its shifts has changed', async () => {
  const { company, max, eve, joe, monday, ask, move } = await addSwappers();
  await ask({ takerId: joe.id, take: { date: monday, slot: LATE } });
  await move(joe, 'accepted');
  await draft(max, { [joe.id]: daysFrom(monday, 'N') });
  await publish(max, monday, [joe]);
  await expect(move(max, 'approved')).rejects.toThrow(/Joe Tester’s shift on Mon.* has changed/);
  expect(await lettersOf(company, eve, monday, 1)).toBe('E');
});

test('a shift that is offered to all stays its owner’s until the first taker is approved', async () => {
  const { company, max, eve, joe, kim, monday, ask, move } = await addSwappers();
  await ask({ takerId: null });
  await move(kim, 'accepted');
  await expect(move(joe, 'accepted')).rejects.toThrow('accepted this already');
  expect(await lettersOf(company, eve, monday, 1)).toBe('E');
  await move(max, 'approved');
  expect(await lettersOf(company, eve, monday, 1)).toBe('-');
  expect(await lettersOf(company, kim, monday, 1)).toBe('E');
});

test('a weekly pattern holds from its date, with a reminder before each shift and a calendar file', async () => {
  const { company, max, eve, monday, inDays, timeZone } = await addDepot(
    {},
    { name: 'Acme; Sons' },
  );
  const days = { 1: [EARLY], 2: [], 3: [NIGHT], 4: [], 5: [], 6: [], 7: [] };
  const save = async (since) =>
    (await callerFor(max))('rota.savePattern', { memberId: eve.id, since, days });
  await expect(save(inDays(-1))).rejects.toThrow('Choose a later day');
  await save(monday);

  const starts = [
    instantOf(monday, '06:00', timeZone),
    instantOf(addDays(monday, 2), '22:00', timeZone),
  ];
  await runJobsOf(company);
  for (const startAt of starts)
    for (const before of [2 * HOUR, HOUR, MINUTE]) await runJobsOf(company, startAt - before);
  await expect
    .poll(() => toldOf(company, eve, 'shiftReminders'))
    .toMatchObject([
      { title: 'Your shift starts at 06:00', body: 'Early, Head office' },
      { title: 'Your shift starts at 22:00' },
    ]);

  const { base64 } = await (await callerFor(eve))('rota.calendarFile');
  const text = String(Buffer.from(base64, 'base64'));
  expect(text).toContain(`DTSTART:${new Date(starts[1]).toISOString().replace(/[-:]|\.000/g, '')}`);
  expect(text).toContain('SUMMARY:Night\\, Acme\\; Sons');
});

test('availability, missing reports and roll-call follow the rota, and an open shift gets a reminder', async () => {
  const { company, max, eve, joe, kim, today, inDays, timeZone } = await addDepot(
    { kim: { workplaceId: 'far' } },
    { workplaces: { far: workplaceWith({ officeLat: 0 }) } },
  );
  await company.ref.update({ 'workplaces.far.timeZone': timeZone });
  const visit = { [today]: [{ ...LATE, workplaceId: 'main' }] };
  await storeAll(
    rotaOf(company, [
      [eve, daysFrom(today, 'E')],
      [joe, daysFrom(today, 'N')],
      [kim, visit],
    ]),
  );

  const availabilityOf = await fetchAvailability(company.ref, Date.now());
  expect([eve, joe].map((member) => availabilityOf(member).kind)).toEqual(['working', 'off']);
  const missing = await (
    await callerFor(max)
  )('reports.listMissing', { type: 'daily', periodStart: today });
  expect(missing.memberIds).toEqual([eve.id]);

  const [asEve, asKim] = await Promise.all([eve, kim].map(callerFor));
  await asKim('attendance.punch', punchInput());
  await asEve('attendance.punch', punchInput());
  await asEve('attendance.punch', punchInput({ kind: 'out', isBreak: true }));
  const present = await fetchClockedIn(
    company.ref,
    await fetchRow(company.ref),
    'main',
    Date.now(),
  );
  expect(present.map(({ id }) => id).sort()).toEqual([eve.id, kim.id]);

  await runJobsOf(company, instantOf(inDays(1), '00:00', timeZone));
  await expect
    .poll(() => toldOf(company, kim, 'shiftReminders'))
    .toMatchObject([{ title: 'You are still clocked in' }]);
  expect(await toldOf(company, eve, 'shiftReminders')).toEqual([]);
});

test('a company with no rota reminds nobody to clock out', async () => {
  const company = await addCompany({ eve: {} }, midWorkday().fields);
  const { eve } = company.people;
  const asEve = await callerFor(eve);
  await asEve('attendance.punch', punchInput());
  expect(await jobKindsOf(company)).not.toContain('remindToClockOut');
});
