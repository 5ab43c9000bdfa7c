import { accountOn } from '@muster/domain/attendance/account';
import { correctionOf } from '@muster/domain/attendance/corrections';
import { splitHours } from '@muster/domain/attendance/overtime';
import { shiftsOn, spanAhead, workingDaysIn } from '@muster/domain/attendance/schedule';
import { currentAccount, dutiesLeftIn } from '@muster/domain/attendance/today';
import { addDays, datesBetween } from '@muster/domain/calendar';
import { sumOf } from '@muster/domain/lists';
import { sheetOf } from '@muster/domain/payroll/sheets';
import fc from 'fast-check';
import { factsWith, slot, timeOf } from './support/shifts';

const [MONDAY, TUESDAY] = ['2027-01-11', '2027-01-12'];
const [EARLY, NIGHT] = [slot('06:00', '14:00'), slot('22:00', '06:00')];
const SPLIT = { [MONDAY]: [slot('06:00', '10:00'), slot('17:00', '21:00')] };
const PART_TIME = { 1: [EARLY], 2: [EARLY], 3: [EARLY], 4: [], 5: [], 6: [], 7: [] };
const partTimer = { patterns: [{ since: MONDAY, days: PART_TIME }] };

const onMonday = (...made) => made.map((text) => text.replace(' ', ` ${MONDAY} `));
const mondayOf = (given) => accountOn(MONDAY, factsWith(given));

test('the rota comes before a pattern, and a pattern before the usual hours, from its date on', () => {
  const facts = factsWith({
    member: partTimer,
    rota: { [TUESDAY]: [] },
    company: { holidays: ['2027-01-13'] },
  });
  const starts = ['2027-01-08', MONDAY, TUESDAY, '2027-01-13', '2027-01-14'].map((date) =>
    shiftsOn(date, facts).map(({ startAt }) => startAt),
  );
  expect(starts).toEqual([[timeOf('2027-01-08 09:00')], [timeOf(`${MONDAY} 06:00`)], [], [], []]);
});

test('someone who works Monday to Wednesday takes 3 days for a week', () => {
  const week = { startDate: MONDAY, endDate: '2027-01-17' };
  expect(workingDaysIn(week, factsWith({ member: partTimer }))).toBe(3);
});

test('each half of a split shift has its own lateness', () => {
  const made = onMonday('in 05:55', 'out 10:00', 'in 17:10', 'out 21:00');
  const day = mondayOf({ rota: SPLIT, made });
  expect(day.punches.map(({ late }) => late)).toEqual([false, false, true, false]);
  expect(day).toMatchObject({ scheduled: 480, worked: 475, early: 0, doubts: [] });
});

test('someone who stays away from the second half is missing, and then to check', () => {
  const given = { rota: SPLIT, made: onMonday('in 06:00', 'out 10:00') };
  const standingAt = (clock) =>
    currentAccount(factsWith({ ...given, now: `${MONDAY} ${clock}` })).standing;
  expect(['12:00', '17:05'].map(standingAt)).toEqual(['left', 'missing']);
  expect(mondayOf(given).doubts).toEqual(['missedShift']);
});

test('a double shift is one stay, with both its breaks', () => {
  const slots = [EARLY, slot('14:00', '22:00')].map((each) => ({ ...each, breakMinutes: 30 }));
  const day = mondayOf({ rota: { [MONDAY]: slots }, made: onMonday('in 05:55', 'out 22:05') });
  expect(day).toMatchObject({ scheduled: 900, worked: 910, late: 0, doubts: [] });
});

test('nobody has a shift before their start date', () => {
  const facts = factsWith({ member: { startDate: TUESDAY } });
  expect([MONDAY, TUESDAY].map((date) => accountOn(date, facts).absent)).toEqual([0, 1]);
});

test('a punch goes to the planned shift, whatever the usual hours are', () => {
  const facts = factsWith({
    company: { workStart: '22:00', workEnd: '06:00' },
    rota: { [MONDAY]: [], [TUESDAY]: [EARLY] },
    made: [`in ${TUESDAY} 05:50`, `out ${TUESDAY} 14:00`],
  });
  expect(accountOn(TUESDAY, facts)).toMatchObject({ worked: 490, late: 0, absent: 0 });
});

test('a shift at another workplace goes by that place and its clocks', () => {
  const { punches } = factsWith({
    rota: { [MONDAY]: [{ ...EARLY, workplaceId: 'west' }] },
    made: onMonday('in 06:55'),
  });
  expect(punches).toMatchObject([{ workplaceId: 'west', late: false, inRange: false }]);
});

test('a corrected clock-out after a planned night is on the next morning', () => {
  const facts = factsWith({ rota: { [MONDAY]: [NIGHT] } });
  const { added } = correctionOf({ date: MONDAY, punchKind: 'out', clock: '06:05' }, facts);
  expect(added.at).toBe(timeOf(`${TUESDAY} 06:05`));
});

test.each([
  ['09:05', 0],
  ['09:06', 1],
])('with 5 minutes of grace, %s is late %d times', (clock, late) => {
  expect(mondayOf({ rules: { graceMinutes: 5 }, made: onMonday(`in ${clock}`) }).late).toBe(late);
});

test.each([
  [['in 09:00', 'out 17:00'], 450],
  [['in 09:00', 'break 12:00', 'in 12:20', 'out 17:00'], 450],
  [['in 09:00', 'break 12:00', 'in 12:45', 'out 17:00'], 435],
  [['in 09:00', 'out 15:00'], 360],
])('with 30 minutes unpaid after 6 h, %j is %d minutes', (made, worked) => {
  const rules = { breakAfter: 360, breakMinutes: 30 };
  expect(mondayOf({ rules, made: onMonday(...made) }).worked).toBe(worked);
});

test('a shift’s own break is not added to the automatic one, nor taken from an hour’s work', () => {
  const given = {
    rota: { [MONDAY]: [{ ...EARLY, breakMinutes: 45 }] },
    rules: { breakAfter: 360, breakMinutes: 30 },
  };
  expect(mondayOf({ ...given, made: onMonday('in 06:00', 'out 14:00') })).toMatchObject({
    scheduled: 435,
    worked: 435,
  });
  expect(mondayOf({ ...given, made: onMonday('in 06:00', 'out 07:00') }).worked).toBe(60);
});

test.each([
  ['09:55', 245],
  ['06:00', 450],
])(
  'with the morning on leave, a shift with a break that is worked from %s is %d minutes',
  (clock, worked) => {
    const day = mondayOf({
      rota: { [MONDAY]: [{ ...EARLY, breakMinutes: 30 }] },
      absences: [{ kind: 'leave', startDate: MONDAY, endDate: MONDAY, endHalf: 'am' }],
      made: onMonday(`in ${clock}`, 'out 14:00'),
    });
    expect(day.worked).toBe(worked);
  },
);

test.each([
  ['2027-03-13', 390],
  ['2027-11-06', 510],
])('the night of %s, in which the clocks change, is %d minutes', (date, minutes) => {
  const facts = factsWith({
    rota: { [date]: [{ ...NIGHT, breakMinutes: 30 }] },
    made: [`in ${date} 22:00`, `out ${addDays(date, 1)} 06:00`],
  });
  expect(accountOn(date, facts)).toMatchObject({ scheduled: minutes, worked: minutes, early: 0 });
});

test('someone whose last shift of a period is elsewhere is still paid with their own workplace', () => {
  const facts = factsWith({ rota: { [TUESDAY]: [{ ...EARLY, workplaceId: 'west' }] } });
  expect(sheetOf({ startDate: MONDAY, endDate: TUESDAY }, facts).workplace.id).toBe('main');
});

test('someone on a break is still here, until it has lasted for hours', () => {
  const made = onMonday('in 09:00', 'break 12:00');
  const at = (clock) => currentAccount(factsWith({ made, now: `${MONDAY} ${clock}` }));
  expect(at('12:30')).toMatchObject({ standing: 'here', doubts: [] });
  expect(at('16:00')).toMatchObject({ standing: 'left', doubts: ['endlessBreak'] });
});

test('the next shift passes over days off and leave', () => {
  const facts = factsWith({
    member: partTimer,
    absences: [{ kind: 'leave', startDate: '2027-01-18', endDate: '2027-01-18' }],
    now: '2027-01-13 15:00',
  });
  expect(dutiesLeftIn(spanAhead(facts.now, facts), facts)[0].startAt).toBe(
    timeOf('2027-01-19 06:00'),
  );
});

describe('overtime', () => {
  const WEEKLY = { dailyAfter: null, weeklyAfter: 2400, weekStartsOn: 1 };
  const daysOf = (hours) =>
    hours.map((each, index) => ({ date: addDays(MONDAY, index), minutes: each * 60 }));
  const overtimeOf = (hours, rules) =>
    splitHours(daysOf(hours), { ...WEEKLY, ...rules }).map(({ overtime }) => overtime / 60);

  test('is never counted twice', () => {
    expect(overtimeOf([10, 10, 10, 10, 10], { dailyAfter: 480 })).toEqual([2, 2, 2, 2, 2]);
  });

  test('falls on the days that pass the threshold, and weeks are never averaged', () => {
    const hours = [10, 10, 10, 12, 8, 0, 0, 10, 10, 10];
    expect(overtimeOf(hours)).toEqual([0, 0, 0, 2, 8, 0, 0, 0, 0, 0]);
    expect(overtimeOf(hours, { weekStartsOn: 4 })).toEqual([0, 0, 0, 0, 0, 0, 0, 0, 0, 10]);
  });

  test.each([
    [null, 480, [0, 0, 0, 2, 8]],
    [480, null, [2, 2, 2, 0, 4]],
  ])(
    'leaves 40 regular hours in a week whose daily threshold goes from %s to %s',
    (before, after, hours) => {
      const dates = datesBetween(MONDAY, '2027-01-15');
      const hourRules = [
        { ...WEEKLY, since: MONDAY, dailyAfter: before },
        { ...WEEKLY, since: dates[3], dailyAfter: after },
      ];
      const made = dates.flatMap((date) => [`in ${date} 09:00`, `out ${date} 19:00`]);
      const { days } = sheetOf(
        { startDate: MONDAY, endDate: dates[4] },
        factsWith({ company: { hourRules }, made }),
      );
      expect(days.map(({ overtime }) => overtime / 60)).toEqual(hours);
    },
  );

  test('in any week is the larger of what the two thresholds give', () => {
    const week = fc.array(fc.nat(16), { minLength: 7, maxLength: 7 });
    const isLarger = fc.property(week, (hours) => {
      const daily = sumOf(hours, (each) => Math.max(each - 8, 0));
      const overtime = sumOf(overtimeOf(hours, { dailyAfter: 480 }), Number);
      expect(overtime).toBe(Math.max(daily, sumOf(hours, Number) - 40));
    });
    fc.assert(isLarger, { seed: 1 });
  });
});
