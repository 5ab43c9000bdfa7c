import { parseCoordinates } from '@muster/domain/attendance/coordinates';
import { describeMonth, FIGURES } from '@muster/domain/attendance/days';
import { distanceBetween, METERS_PER_DEGREE } from '@muster/domain/attendance/geo';
import { judgePunch, recordPunch } from '@muster/domain/attendance/punches';
import { sampleTrack, segmentsOf, trackDistance } from '@muster/domain/attendance/track';
import { addDays, instantOf, isWorkingDay } from '@muster/domain/calendar';
import { newCompany, newMember } from '@muster/domain/directory/records';
import { MINUTE, SECOND } from '@muster/domain/time';
import fc from 'fast-check';
import { fitView, pathThrough, tilesOf } from '../../src/utils/mapView';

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

/** Each of `made` is 'kind date clock', by the workplace's clock. */
function monthOf(month, workplace, made, { requests = [], member = { joinedAt: 0 } } = {}) {
  const punches = [];
  for (const [kind, date, clock] of made.map((text) => text.split(' '))) {
    punches.push(
      recordPunch(
        { ...HERE, kind, at: instantOf(date, clock, workplace.timeZone) },
        punches,
        workplace,
      ),
    );
  }
  const { days, totals } = describeMonth(month, {
    member: newMember(member),
    company: workplace,
    punches,
    requests,
    now: Date.UTC(2030, 0),
  });
  return { punches, days, totals, on: (date) => days.find((day) => day.date === date) };
}

test.each([
  ['2027-01-11T16:55:00Z', false],
  ['2027-01-11T17:00:59Z', false],
  ['2027-01-11T17:01:00Z', true],
])('in Los Angeles, a clock-in at %s has late: %s', (time, late) => {
  expect(judgePunch({ ...HERE, kind: 'in', at: Date.parse(time) }, DAYS)).toEqual({
    shiftDate: '2027-01-11',
    inRange: true,
    late,
  });
});

test('the circle ends at its radius, and field staff have none', () => {
  const isInRange = (meters, workplace) =>
    judgePunch({ kind: 'in', ...north(meters, 0) }, workplace).inRange;
  expect([
    isInRange(299.9, DAYS),
    isInRange(300.1, DAYS),
    isInRange(9e5, { ...DAYS, radiusM: null }),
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

test('a correction completes a night, a morning off excuses a later start, and nobody is absent before joining', () => {
  const forgotten = ['in 2027-01-11 22:00'];
  const correction = {
    kind: 'correction',
    fields: { date: '2027-01-11', punchKind: 'out', clock: '06:00' },
  };
  expect(monthOf('2027-01-01', NIGHTS, forgotten).on('2027-01-11')).toMatchObject({
    worked: 0,
    flagged: 1,
  });
  expect(
    monthOf('2027-01-01', NIGHTS, forgotten, { requests: [correction] }).on('2027-01-11'),
  ).toMatchObject({ worked: 480, flagged: 0 });

  const morning = {
    kind: 'leave',
    fields: { startDate: '2027-01-28', endDate: '2027-01-28', endHalf: 'am' },
  };
  const facts = { requests: [morning], member: { joinedAt: Date.parse('2027-01-28T20:00Z') } };
  expect(
    monthOf('2027-01-01', DAYS, ['in 2027-01-28 13:00', 'out 2027-01-28 17:00'], facts).totals,
  ).toMatchObject({ late: 0, early: 1, leave: 0.5, absent: 1 });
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
    const requests = doing('leave', 'trip').map(({ what, date }) => ({
      kind: what,
      fields: { startDate: date, endDate: date },
    }));
    const { days, totals } = monthOf('2027-03-01', DAYS, made, { requests });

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

test('a track keeps a point every 60 s or 50 m', () => {
  const fixes = (speed) =>
    Array.from({ length: 601 }, (_, second) => north(second * speed, second * SECOND));
  expect(sampleTrack(fixes(0))).toHaveLength(11);
  expect(sampleTrack(fixes(11))).toHaveLength(121);
});

test('a 40-minute gap is drawn as a gap, and is no distance', () => {
  const points = [
    north(0, 0),
    north(100, MINUTE),
    north(5000, 41 * MINUTE),
    north(5200, 42 * MINUTE),
  ];
  expect(trackDistance(points)).toBeCloseTo(300);
  expect(pathThrough(segmentsOf(points), fitView(points, { width: 300, height: 300 }))).toMatch(
    /^M[\d ]+L[\d ]+M[\d ]+L[\d ]+$/,
  );
});

test('street tiles are asked for by the usual numbering', () => {
  const view = fitView([{ lat: 51.5007, lng: -0.1246, radiusM: 300 }], { width: 300, height: 300 });
  expect(tilesOf(view, '{z}/{x}/{y}').map(({ href }) => href)).toContain('15/16372/10897');
});

test.each([
  '40.5, -74.25',
  ' (40.5 −74.25) ',
  '40,5; -74,25',
  '40°30\'00.0"N 74°15\'00.0"W',
  '74.25° W, 40.5° N',
  'https://maps.example/place/@40.5,-74.25,17z',
])('the position %j is read', (text) =>
  expect(parseCoordinates(text)).toEqual({ lat: 40.5, lng: -74.25 }),
);

test.each(['', '40.5', '40,5', '140.5, 20', '12 Wharf Road', '1,2,3'])(
  '%j is no position',
  (text) => expect(parseCoordinates(text)).toBeNull(),
);
