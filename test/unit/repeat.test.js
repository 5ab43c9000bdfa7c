import { datesBetween } from '@muster/domain/calendar';
import { fallsOn, formatRepeat, hourBefore, nextStrike } from '@muster/domain/repeat';

const WORKPLACE = { workdays: [1, 2, 3, 4, 5], holidays: ['2027-01-06'] };

const datesOf = (repeat, first, last) =>
  datesBetween(first, last).filter((date) => fallsOn(date, repeat, WORKPLACE));

test('monthly on the 31st is each month’s last day', () => {
  expect(datesOf({ every: 'month', day: 31 }, '2028-01-01', '2028-04-30')).toEqual([
    '2028-01-31',
    '2028-02-29',
    '2028-03-31',
    '2028-04-30',
  ]);
});

test('working days leave out the weekend and holidays, and a week has its chosen days', () => {
  const week = ['2027-01-04', '2027-01-10'];
  expect(datesOf({ every: 'workday' }, ...week)).toEqual([
    '2027-01-04',
    '2027-01-05',
    '2027-01-07',
    '2027-01-08',
  ]);
  expect(datesOf({ every: 'week', weekdays: [7, 3] }, ...week)).toEqual([
    '2027-01-06',
    '2027-01-10',
  ]);
  expect(formatRepeat({ every: 'week', weekdays: [7, 3] })).toBe('Every Wednesday and Sunday');
});

test('06:30 stays 06:30 across a change of clocks, and the earliest zone strikes first', () => {
  const next = (now, zones) =>
    new Date(nextStrike(Date.parse(now), ['06:30'], zones)).toISOString();
  expect(next('2027-03-13T11:30Z', ['America/New_York'])).toBe('2027-03-14T10:30:00.000Z');
  expect(next('2027-03-13T11:30Z', ['America/New_York', 'Asia/Tokyo'])).toBe(
    '2027-03-13T21:30:00.000Z',
  );
  expect(['10:15', '00:40'].map(hourBefore)).toEqual(['09:15', '00:00']);
});
