import { workingDaysIn } from '@muster/domain/attendance/schedule';
import { shiftAt, shiftOn } from '@muster/domain/attendance/shifts';
import { addDays, datesBetween, endOfMonth, weekdayOf } from '@muster/domain/calendar';
import { newCompany, newMember } from '@muster/domain/directory/records';
import { wordingFor } from '@muster/domain/notifications/settings';
import { periodStartOf, REPORT_TYPES, shiftPeriod } from '@muster/domain/reports/periods';
import { instantsOf, obstacleToShortening, overlaps, shortenedBy } from '@muster/domain/spans';
import { DAY } from '@muster/domain/time';
import fc from 'fast-check';
import { between, clock, date, instant, property, timeZone } from '../support/properties';

const HALVES = ['am', 'pm'];

/** From one half day to another, both counted from a Monday shortly before the clocks change. */
const spanOf = (first, last) => ({
  startDate: addDays('2027-03-08', Math.floor(first / 2)),
  startHalf: HALVES[first % 2],
  endDate: addDays('2027-03-08', Math.floor(last / 2)),
  endHalf: HALVES[last % 2],
});

const span = fc.tuple(between(0, 60), between(0, 20)).map(([at, more]) => spanOf(at, at + more));

property('dates count as they do in UTC', date, between(0, 60), (first, days) => {
  const last = new Date(Date.parse(first) + days * DAY);
  expect(addDays(first, days)).toBe(last.toISOString().slice(0, 10));
  expect(weekdayOf(addDays(first, days))).toBe(last.getUTCDay() || 7);
  expect(datesBetween(first, addDays(first, days))).toHaveLength(days + 1);
  expect(endOfMonth(first).slice(0, 7)).toBe(first.slice(0, 7));
  expect(addDays(endOfMonth(first), 1)).toMatch(/-01$/);
});

property(
  'each date lies in exactly one report period',
  date,
  fc.constantFrom(...Object.keys(REPORT_TYPES)),
  (day, type) => {
    const periodStart = periodStartOf(type, day);
    const next = shiftPeriod({ type, periodStart }, 1);
    expect(periodStart <= day && day < next).toBe(true);
    expect(periodStartOf(type, addDays(next, -1))).toBe(periodStart);
    expect(periodStartOf(type, next)).toBe(next);
  },
);

property(
  'a moment in a shift belongs to it, at any hours and in any zone',
  date,
  fc.record({ workStart: clock, workEnd: clock, timeZone }),
  between(1, 99),
  fc.constantFrom('in', 'out'),
  (day, workplace, percent, kind) => {
    const { startAt, endAt } = shiftOn(day, workplace);
    const at = startAt + ((endAt - startAt) * percent) / 100;
    expect(shiftAt({ at, kind }, workplace).date).toBe(day);
  },
);

property('two absences overlap exactly if their times do', span, span, timeZone, (a, b, zone) => {
  const [first, second] = [instantsOf(a, zone), instantsOf(b, zone)];
  expect(overlaps(a, b)).toBe(first.startAt < second.endAt && second.startAt < first.endAt);
});

property(
  'any two weeks of leave, split anywhere, cost two weeks of working days',
  between(0, 60),
  between(0, 26),
  fc.subarray([1, 2, 3, 4, 5, 6, 7]),
  (first, cut, workdays) => {
    const whose = {
      member: newMember({ joinedAt: 0 }),
      company: newCompany({ timeZone: 'UTC', workdays }),
    };
    const cost = (from, to) => workingDaysIn(spanOf(first + from, first + to), whose);
    expect(cost(0, cut) + cost(cut + 1, 27)).toBe(2 * workdays.length);
  },
);

property(
  'leave loses exactly the halves that are given back, from either end and never from between',
  between(0, 5),
  between(0, 6),
  between(0, 8),
  between(0, 6),
  (first, length, from, more) => {
    const [last, to] = [first + length, from + more];
    const [whole, part] = [spanOf(first, last), spanOf(from, to)];
    const isAnEnd = from >= first && to <= last && (from === first || to === last);
    expect(obstacleToShortening(whole, part) === null).toBe(isAnEnd);
    if (!isAnEnd) return;
    const rest = from > first ? spanOf(first, from - 1) : spanOf(to + 1, last);
    expect(shortenedBy(part, whole)).toEqual(more === length ? null : rest);
  },
);

property(
  'a moment is in quiet hours or in their opposite, and an alert passes both',
  fc.uniqueArray(clock, { minLength: 2, maxLength: 2 }),
  timeZone,
  instant,
  ([a, b], zone, now) => {
    const passes = (kind, quietFrom, quietUntil) =>
      wordingFor({ kind }, { hasQuietHours: true, quietFrom, quietUntil, timeZone: zone }, now) !==
      null;
    expect(passes('messages', a, b)).toBe(!passes('messages', b, a));
    expect(passes('alerts', a, b)).toBe(true);
  },
);
