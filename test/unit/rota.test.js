import { hourRulesFormSchema } from '@muster/domain/attendance/schemas';
import { addDays, clockAt } from '@muster/domain/calendar';
import { periodAtHand, periodOn } from '@muster/domain/payroll/periods';
import { editOfCells, editOfCopy, publishable, undoOf } from '@muster/domain/rota/drafts';
import { datesOfWeek } from '@muster/domain/rota/rows';
import { returnsFor } from '@muster/domain/rota/trades';
import { describeWeek } from '@muster/domain/rota/week';
import { say } from '@muster/domain/words';
import fc from 'fast-check';
import { daysFrom, EARLY, LATE, NIGHT } from '../../dev/data/rota';
import { factsWith, slot } from './support/shifts';

// New York's clocks go forward on the day before.
const MONDAY = '2027-03-15';
const WEEK = datesOfWeek(MONDAY);

const rowWith = ({ draft = {}, ...given } = {}) => ({
  ...factsWith({ rota: {}, now: '2027-03-10 12:00', ...given }),
  draft,
});

const warningsOf = (row) => describeWeek(WEEK, row).cells.map(({ warning }) => say(warning));

test('a week that is copied across a change of clocks keeps its clock times, and is flagged on leave', () => {
  const row = rowWith({
    rota: daysFrom('2027-03-08', 'EEEEE--'),
    absences: [{ kind: 'leave', startDate: WEEK[2], endDate: WEEK[2] }],
  });
  const copied = { ...row, draft: editOfCopy(WEEK, 7, row) };
  const { cells, minutes, changeCount } = describeWeek(WEEK, copied);
  expect(clockAt(cells[0].shifts[0].startAt, 'America/New_York')).toBe('06:00');
  expect(warningsOf(copied)).toEqual([null, null, 'On leave', null, null, null, null]);
  expect([minutes / 60, changeCount]).toEqual([30, 5]);
  expect(editOfCopy(WEEK, 7, copied)).toEqual({});
});

test('the rota warns of overlaps and short rest, also after the week before, and of overtime', () => {
  const row = rowWith({
    rota: { '2027-03-14': [slot('23:00', '07:00')], ...daysFrom(MONDAY, 'ELEEEE-') },
    rules: { weeklyAfter: 2400, leastRest: 660 },
  });
  expect(warningsOf(row)).toEqual([
    'Shifts overlap',
    null,
    'Only 8 h rest',
    null,
    null,
    '5 h overtime',
    null,
  ]);
});

test('a draft for the last day warns of what is published for the day after', () => {
  const lastWarningBefore = (letters) =>
    warningsOf(
      rowWith({ rota: daysFrom(MONDAY, `-------${letters}`), draft: daysFrom(WEEK[6], 'N') }),
    ).at(-1);
  expect(['L', 'N', ''].map(lastWarningBefore)).toEqual(['Only 8 h rest', null, null]);
});

test('a named shift makes the other days free, and other hours leave them as usual', () => {
  const row = rowWith();
  const hoursWith = (slots) =>
    describeWeek(WEEK, { ...row, draft: editOfCells([MONDAY], () => slots, WEEK, row) }).minutes /
    60;
  expect([[EARLY], [], [slot('09:00', '12:00')]].map(hoursWith)).toEqual([7.5, 34, 37]);
});

test('putting back what is published leaves no draft, and an undo restores the draft before', () => {
  const row = rowWith({ rota: daysFrom(MONDAY, 'EE-----'), draft: daysFrom(MONDAY, 'L') });
  const edit = editOfCells(WEEK.slice(0, 3), () => [EARLY], WEEK, row);
  expect(edit).toEqual({ [MONDAY]: null, [WEEK[2]]: [EARLY] });
  expect(undoOf(edit, row)).toEqual({ [MONDAY]: [LATE], [WEEK[2]]: null });
});

test('today can gain a shift after one has ended, and cannot lose that one', () => {
  const publishedWith = (slots) =>
    publishable(
      WEEK,
      rowWith({
        rota: daysFrom(MONDAY, 'E------'),
        draft: { [MONDAY]: slots },
        now: `${MONDAY} 15:00`,
      }),
    );
  expect(publishedWith([NIGHT])).toEqual({});
  expect(publishedWith([EARLY, NIGHT])).toEqual({ [MONDAY]: [EARLY, NIGHT] });
});

test.each([
  ['L--', ['2027-03-15']],
  ['-LL', ['2027-03-17', 'nothing']],
  ['E--', []],
])('for Monday’s Early, a colleague on %s could give %j', (letters, returns) => {
  const [own, colleague] = ['EE-', letters].map((week) =>
    rowWith({ rota: daysFrom(MONDAY, week) }),
  );
  const found = returnsFor({ date: MONDAY, slot: EARLY }, WEEK.slice(0, 3), own, colleague);
  expect(found.map((take) => take?.date ?? 'nothing')).toEqual(returns);
});

test.each([
  ['weekly', '2027-01-04', '2027-02-15', '2027-02-21'],
  ['fortnightly', '2027-01-11', '2027-02-08', '2027-02-21'],
  ['halfMonthly', '2027-01-01', '2027-02-16', '2027-02-28'],
  ['monthly', '2026-12-26', '2027-01-26', '2027-02-25'],
  ['weekly', '2027-02-22', '2027-02-01', '2027-02-21'],
])('paid %s since %s, 20 February is in %s to %s', (cycle, since, startDate, endDate) => {
  expect(periodOn('2027-02-20', { payCycles: [{ since, cycle }] })).toMatchObject({
    startDate,
    endDate,
  });
});

test('through any changes of cycle, each period starts on the day after the one before', () => {
  const cycle = fc.constantFrom('weekly', 'fortnightly', 'halfMonthly', 'monthly', null);
  const follow = fc.property(fc.tuple(cycle, cycle, cycle), fc.nat(150), (cycles, days) => {
    const payCycles = ['2027-01-16', '2027-03-01', '2027-04-16'].map((since, at) => ({
      since,
      cycle: cycles[at],
    }));
    const period = periodOn(addDays('2027-01-01', days), { payCycles });
    const after = addDays(period.endDate, 1);
    expect(periodOn(period.startDate, { payCycles })).toEqual(period);
    expect(periodOn(after, { payCycles }).startDate).toBe(after);
  });
  fc.assert(follow, { seed: 1 });
});

test.each([
  ['7.5', 450],
  ['7,5', 450],
  [' 7:30 ', 450],
  ['8 h', 480],
  ['', null],
  ['25', 'refused'],
  ['eight', 'refused'],
])('a threshold typed as “%s” is %s', (typed, minutes) => {
  const { value, error } = hourRulesFormSchema.extract('dailyAfter').validate(typed);
  expect(error ? 'refused' : value).toBe(minutes);
});

test.each([
  ['2026-12-27', '2026-12-28'],
  ['2027-01-10', '2027-01-11'],
  ['2026-12-13', '2027-01-11'],
  [undefined, '2027-01-11'],
])('closed until %s, the timesheet opens on the period from %s', (closedUntil, startDate) => {
  const payCycles = [{ since: '2026-11-30', cycle: 'fortnightly' }];
  expect(periodAtHand('2027-01-12', { payCycles, closedUntil })).toMatchObject({ startDate });
});
