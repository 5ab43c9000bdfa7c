import { randomUUID } from 'node:crypto';
import { addDays, dateAt, instantOf, startOfMonth, startOfWeek } from '@muster/domain/calendar';
import { DAY, MINUTE } from '@muster/domain/time';
import { expect, test } from '@playwright/test';
import { fromOffice, OFFICE, punchInput, routeOf } from '../../dev/data/attendance.js';
import { addCompany, storeAll } from '../../dev/data/company.js';
import { callerFor } from '../../dev/drive/backend.js';
import { punch } from '../../functions/attendance/punch.js';
import { timesheet } from '../../functions/attendance/timesheet.js';
import { fetchRows } from '../../functions/platform/database.js';

const storedPunches = (company) => fetchRows(company.ref.collection('attendance').orderBy('at'));

for (const serverZone of ['Pacific/Kiritimati', 'America/Adak']) {
  test(`with the server in ${serverZone}, punches are judged by the workplace’s clock`, async () => {
    const timeZone = 'America/Los_Angeles';
    const company = await addCompany({ eve: {} }, { ...OFFICE, timeZone });
    const { eve } = company.people;
    const monday = addDays(startOfWeek(dateAt(Date.now(), timeZone)), -7);
    const tuesday = addDays(monday, 1);
    const made = [
      ['in', monday, '09:00:59'],
      ['out', monday, '12:00'],
      ['in', monday, '13:00'],
      ['out', tuesday, '02:00'],
      ['in', tuesday, '09:01'],
    ];

    // The server's own code runs in this process, whose zone can be set.
    const ownZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
    process.env.TZ = serverZone;
    try {
      expect(Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(serverZone);
      for (const [kind, date, clock] of made) {
        await punch.run({
          input: punchInput({ kind, at: instantOf(date, clock, timeZone) }),
          caller: eve,
          company: company.ref,
        });
      }
      const sheet = await timesheet.run({
        input: { month: startOfMonth(monday), memberIds: [eve.id] },
        company: company.ref,
      });
      expect(sheet).toMatchObject([{ worked: 16 * 60 }]);
    } finally {
      process.env.TZ = ownZone;
    }
    const verdicts = (await storedPunches(company)).map(({ shiftDate, late }) => [shiftDate, late]);
    expect(verdicts).toEqual([...Array(4).fill([monday, false]), [tuesday, true]]);
  });
}

test('a repeat and a double tap make one record, which a fast clock cannot put in the future', async () => {
  const company = await addCompany({ eve: {} }, OFFICE);
  const call = await callerFor(company.people.eve);
  const first = punchInput({ at: Date.now() + 30 * MINUTE });
  for (const input of [first, first, punchInput()]) await call('attendance.punch', input);

  const [record, ...others] = await storedPunches(company);
  expect([record.at, others]).toEqual([record.receivedAt, []]);
});

test('the server judges a punch itself, and refuses one that proves nothing', async () => {
  const company = await addCompany({ eve: {} }, OFFICE);
  const call = await callerFor(company.people.eve);
  for (const [fields, cause] of [
    [{ ...fromOffice(1000), inRange: true }, 'inRange is not allowed'],
    [fromOffice(1000), 'needs a note'],
    [{ accuracyM: 201 }, 'too vague'],
    [{ at: Date.now() - 32 * DAY }, 'over a month old'],
  ]) {
    await expect(call('attendance.punch', punchInput(fields))).rejects.toThrow(cause);
  }
  expect(await storedPunches(company)).toEqual([]);
});

test('a route keeps nothing from after a clock-out, though its phone had sent more', async () => {
  const company = await addCompany({ eve: {}, joe: {} }, OFFICE);
  const [asEve, asJoe] = await Promise.all(Object.values(company.people).map(callerFor));
  const [sessionId, startAt] = [randomUUID(), Date.now() - 10 * MINUTE];
  const points = [0, 1, 2, 3, 4].map((step) => ({
    at: startAt + step * MINUTE,
    ...fromOffice(100 * step),
  }));
  await storeAll(routeOf(company, company.people.eve, points, sessionId));
  const endedAt = startAt + 2.5 * MINUTE;

  for (const [call, kept] of [
    [asJoe, 5],
    [asEve, 3],
  ]) {
    await call('attendance.punch', punchInput({ kind: 'out', at: endedAt }));
    await call('attendance.endRoute', { sessionId });
    expect(await fetchRows(company.ref.collection('trackPoints'))).toHaveLength(kept);
  }
  expect(await fetchRows(company.ref.collection('routes'))).toMatchObject([
    { endedAt, distanceM: expect.closeTo(200) },
  ]);
});
