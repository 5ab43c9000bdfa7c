import { accountOn } from '@muster/domain/attendance/account';
import { correctionOf } from '@muster/domain/attendance/corrections';
import { describeMonth, FIGURES } from '@muster/domain/attendance/days';
import { distanceBetween, METERS_PER_DEGREE } from '@muster/domain/attendance/geo';
import { isInRange } from '@muster/domain/attendance/punches';
import { currentAccount, recordPunch } from '@muster/domain/attendance/today';
import { addDays, instantOf, isWorkingDay } from '@muster/domain/calendar';
import { newCompany, newMember } from '@muster/domain/directory/records';
import { MINUTE } from '@muster/domain/time';
import fc from 'fast-check';

const HERE = { lat: 0, lng: 0 };
const placeIn = (timeZone, fields) =>
  newCompany({ timeZone, officeLat: 0, officeLng: 0, ...fields });
const DAYS = placeIn('America/Los_Angeles');
const NIGHTS = placeIn('America/New_York', {
  workStart: '22:00',
  workEnd: '06:00',
  workdays: [1, 2, 3, 4, 5, 6, 7],
});
const north = (meters, at) => ({ at, lat: meters / METERS_PER_DEGREE, lng: 0 });

/** Each of `made` is 'kind date clock', by the workplace's clock. `corrections` are requests' fields. */
function factsOf(company, made, { member, corrections = [], absences = [], now } = {}) {
  const whose = { member: newMember({ joinedAt: 0, ...member }), company };
  const facts = {
    ...whose,
    punches: [],
    corrections: corrections.map((fields) => correctionOf(fields, whose)),
    absences,
    now: now ?? Date.UTC(2030, 0),
  };
  for (const [kind, date, clock] of made.map((text) => text.split(' '))) {
    const at = instantOf(date, clock, company.timeZone);
    facts.punches.push(recordPunch({ ...HERE, kind, at, receivedAt: at }, facts));
  }
  return facts;
}

function monthOf(month, ...what) {
  const facts = factsOf(...what);
  return { ...facts, ...describeMonth(month, facts), on: (date) => accountOn(date, facts) };
}

const MONDAY = '2027-01-11';
const mondayAt = (clock) => instantOf(MONDAY, clock, DAYS.timeZone);
const onMonday = (made) => made.map((text) => text.replace(' ', ` ${MONDAY} `));
const mondayOf = (made, more) => accountOn(MONDAY, factsOf(DAYS, onMonday(made), more));
const leave = (halves) => ({ kind: 'leave', startDate: MONDAY, endDate: MONDAY, ...halves });

test.each([
  ['2027-01-11T16:55:00Z', false],
  ['2027-01-11T17:00:59Z', false],
  ['2027-01-11T17:01:00Z', true],
])('in Los Angeles, a clock-in at %s has late: %s', (time, late) => {
  expect(
    recordPunch({ ...HERE, kind: 'in', at: Date.parse(time) }, factsOf(DAYS, [])),
  ).toMatchObject({
    shiftDate: '2027-01-11',
    inRange: true,
    late,
  });
});

test('the circle ends at its radius, and field staff have none', () => {
  expect([
    isInRange(north(299.9, 0), DAYS),
    isInRange(north(300.1, 0), DAYS),
    isInRange(north(9e5, 0), { ...DAYS, radiusM: null }),
  ]).toEqual([true, false, true]);
  expect(
    distanceBetween({ lat: 51.5007, lng: -0.1246 }, { lat: 40.6892, lng: -74.0445 }) / 1000,
  ).toBeCloseTo(5574.8, 0);
});

test('clocking in again after lunch, or on a day off, is not late', () => {
  const { punches, on } = monthOf('2027-01-01', DAYS, [
    'in 2027-01-11 08:55',
    'out 2027-01-11 12:00',
    'in 2027-01-11 13:00',
    'out 2027-01-11 17:30',
    'in 2027-01-16 11:00',
  ]);
  expect(punches.filter(({ late }) => late)).toEqual([]);
  expect(on('2027-01-11')).toMatchObject({ worked: 455, late: 0, early: 0 });
});

test('a night shift belongs to the date and month in which it starts', () => {
  const made = ['in 2027-01-31 21:55', 'out 2027-02-01 06:05'];
  expect(monthOf('2027-01-01', NIGHTS, made).on('2027-01-31').worked).toBe(8 * 60 + 10);
  expect(monthOf('2027-02-01', NIGHTS, made).totals.worked).toBe(0);
});

test.each([
  ['2027-03-13', 7],
  ['2027-11-06', 9],
])('as the clocks change, the night of %s has %d hours', (date, hours) => {
  const { on } = monthOf(`${date.slice(0, 7)}-01`, NIGHTS, [
    `in ${date} 22:00`,
    `out ${addDays(date, 1)} 06:00`,
  ]);
  expect(on(date)).toMatchObject({ scheduled: hours * 60, worked: hours * 60, late: 0, early: 0 });
});

test('a correction completes a night', () => {
  const forgotten = [`in ${MONDAY} 22:00`];
  const corrections = [{ date: MONDAY, punchKind: 'out', clock: '06:00' }];
  expect(accountOn(MONDAY, factsOf(NIGHTS, forgotten))).toMatchObject({ worked: 0, flagged: 1 });
  expect(accountOn(MONDAY, factsOf(NIGHTS, forgotten, { corrections }))).toMatchObject({
    worked: 480,
    flagged: 0,
  });
});

test('a correction replaces or strikes a punch, also one that a correction added', () => {
  const change = (wrong, punchKind, clock) => {
    const [kind, at] = wrong.split(' ');
    return { date: MONDAY, struck: { kind, at: mondayAt(at) }, punchKind, clock };
  };
  const after = (made, ...corrections) => mondayOf(made, { corrections });
  const long = ['in 09:00', 'out 22:00'];
  const right = { worked: 510, doubts: [] };

  expect(after(long, change('out 22:00', 'out', '17:30'))).toMatchObject({
    ...right,
    struck: [{ at: mondayAt('22:00') }],
  });
  expect(
    after(long, change('out 22:00', 'out', '15:30'), change('out 15:30', 'out', '17:30')),
  ).toMatchObject(right);
  expect(after(['in 09:00', 'in 15:00', 'out 17:30'], change('in 15:00', null))).toMatchObject(
    right,
  );
  expect(after(['in 09:00', 'in 17:30'], change('in 17:30', 'out', '17:30'))).toMatchObject(right);
});

test.each([
  [['in 09:00', 'in 15:00', 'out 17:30'], 150, 'twoClockIns'],
  [['in 09:00', 'out 12:00', 'out 17:30'], 180, 'twoClockOuts'],
  [['out 17:30'], 0, 'noClockIn'],
  [['out 12:00', 'in 13:00', 'out 17:30'], 270, 'noClockIn'],
  [['in 09:00', 'out 12:00', 'in 13:00'], 180, 'noClockOut'],
])('%j counts only %d sure minutes, and is to check for %s', (made, worked, doubt) => {
  expect(mondayOf(made)).toMatchObject({ worked, doubts: [doubt], flagged: 1, late: 0 });
});

test('20 hours count once an approver has seen them, or where the shift is that long', () => {
  const made = [`in ${MONDAY} 09:00`, 'out 2027-01-12 05:00'];
  const struck = { kind: 'out', at: instantOf('2027-01-12', '05:00', DAYS.timeZone) };
  const corrections = [{ date: MONDAY, struck, punchKind: 'out', clock: '05:00' }];
  expect(
    [
      factsOf(DAYS, made),
      factsOf(DAYS, made, { corrections }),
      factsOf({ ...DAYS, workEnd: '05:00' }, made),
    ].map((facts) => accountOn(MONDAY, facts)),
  ).toMatchObject([
    { worked: 0, doubts: ['tooLong'] },
    { worked: 1200, doubts: [] },
    { worked: 1200, doubts: [] },
  ]);
});

test('only the first clock-in is an arrival, on time or late', () => {
  expect(mondayOf(['in 09:30', 'in 10:00']).punches).toMatchObject([
    { isArrival: true, late: true },
    { isArrival: false, late: false },
  ]);
});

test.each([
  ['12:00', false],
  ['13:15', false],
  ['13:16', true],
])('after a morning off, a clock-in at %s has late: %s, in its record too', (clock, late) => {
  const absences = [leave({ endHalf: 'am' })];
  const facts = factsOf(DAYS, onMonday([`in ${clock}`, 'out 17:30']), { absences });
  expect(facts.punches[0].late).toBe(late);
  expect(accountOn(MONDAY, facts)).toMatchObject({ late: Number(late), leave: 0.5, doubts: [] });
});

test('work during leave is to check, and work on a trip is not', () => {
  const doubtsOf = (made, absence) => mondayOf(made, { absences: [absence] }).doubts;
  const day = ['in 09:00', 'out 17:30'];
  expect(doubtsOf(['in 16:00', 'out 17:00'], leave())).toEqual(['workedOnLeave']);
  expect(doubtsOf(day, leave({ startHalf: 'pm' }))).toEqual(['workedOnLeave']);
  expect(doubtsOf(day, { ...leave(), kind: 'trip' })).toEqual([]);
});

test.each([
  ['joinedAt', '08:00', [], { scheduled: 510, absent: 1 }],
  ['joinedAt', '11:00', [], { scheduled: 0, absent: 0 }],
  ['joinedAt', '18:00', [], { scheduled: 0, absent: 0 }],
  ['leftAt', '08:00', [], { scheduled: 0, absent: 0 }],
  ['leftAt', '11:00', [], { scheduled: 0, absent: 0 }],
  ['leftAt', '18:00', [], { scheduled: 510, absent: 1 }],
  ['leftAt', '18:00', ['in 09:00', 'out 17:30'], { scheduled: 510, worked: 510 }],
])('with %s %s and the punches %j, the day has %j', (field, clock, made, figures) => {
  const member = { [field]: mondayAt(clock) };
  const { days } = monthOf('2027-01-01', DAYS, onMonday(made), { member });
  expect(days.at(field === 'joinedAt' ? 0 : -1)).toMatchObject({ date: MONDAY, ...figures });
});

test.each([
  ['08:00', [], {}, 'off'],
  ['10:00', [], {}, 'missing'],
  ['19:00', [], {}, 'off'],
  ['10:00', ['in 08:55'], {}, 'here'],
  ['19:00', ['in 08:55'], {}, 'here'],
  ['10:00', ['in 09:05'], {}, 'late'],
  ['18:00', ['in 09:05', 'out 17:30'], {}, 'left'],
  ['10:00', [], { corrections: [{ date: MONDAY, punchKind: 'in', clock: '09:00' }] }, 'here'],
  ['10:00', [], { absences: [leave({ endHalf: 'am' })] }, 'away'],
  ['14:00', [], { absences: [leave({ endHalf: 'am' })] }, 'missing'],
  ['14:00', ['in 09:00', 'out 13:15'], { absences: [leave({ startHalf: 'pm' })] }, 'away'],
])('at %s, with the punches %j and %j, someone is %s', (clock, made, more, standing) => {
  const facts = factsOf(DAYS, onMonday(made), { ...more, now: mondayAt(clock) });
  expect(currentAccount(facts)).toMatchObject({ date: MONDAY, standing });
});

test('a month’s totals equal the sum of its days, and what was really done on them', () => {
  const plan = fc.record({
    what: fc.constantFrom('work', 'leave', 'trip', 'absent'),
    inAt: fc.integer({ min: 480, max: 600 }),
    outAt: fc.integer({ min: 960, max: 1200 }),
  });
  const clockOf = (minutes) => new Date(minutes * MINUTE).toISOString().slice(11, 16);

  const property = fc.property(fc.array(plan, { minLength: 31, maxLength: 31 }), (plans) => {
    const working = plans
      .map((one, index) => ({ ...one, date: addDays('2027-03-01', index) }))
      .filter(({ date }) => isWorkingDay(date, DAYS));
    const doing = (...whats) => working.filter(({ what }) => whats.includes(what));
    const made = doing('work').flatMap(({ date, inAt, outAt }) => [
      `in ${date} ${clockOf(inAt)}`,
      `out ${date} ${clockOf(outAt)}`,
    ]);
    const absences = doing('leave', 'trip').map(({ what, date }) => ({
      kind: what,
      startDate: date,
      endDate: date,
    }));
    const { days, totals } = monthOf('2027-03-01', DAYS, made, { absences });

    for (const figure of Object.keys(FIGURES))
      expect(totals[figure]).toBe(days.reduce((sum, day) => sum + day[figure], 0));
    expect(totals).toEqual({
      scheduled: 23 * 510,
      worked: doing('work').reduce((sum, { inAt, outAt }) => sum + outAt - inAt, 0),
      late: doing('work').filter(({ inAt }) => inAt > 540).length,
      early: doing('work').filter(({ outAt }) => outAt < 1050).length,
      ...Object.fromEntries(['absent', 'leave', 'trip'].map((what) => [what, doing(what).length])),
      flagged: 0,
    });
  });
  fc.assert(property, { seed: 1, numRuns: 40 });
});
