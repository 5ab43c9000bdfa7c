import { clockAt, dateAt, endOfMonth, instantOf } from '@muster/domain/calendar';
import { newCompany } from '@muster/domain/directory/records';
import { parseAmount, toCents } from '@muster/domain/money';
import { periodStartOf } from '@muster/domain/reports/periods';
import { workingDaysIn } from '@muster/domain/requests/absence';
import { recordTerms } from '@muster/domain/search/records';
import { isOverdue, nextStatuses } from '@muster/domain/tasks/task';
import fc from 'fast-check';

fc.configureGlobal({ seed: 1 });

describe('amounts', () => {
  test.each([
    ['400,000', 'en-US', 400000],
    ['$19.99', 'en-US', 19.99],
    [' USD 7 ', 'en-US', 7],
    ['.5', 'en-US', 0.5],
    ['12,50', 'de-DE', 12.5],
    ['1.234,50 €', 'de-DE', 1234.5],
    ['1\u202f234,5', 'fr-FR', 1234.5],
    ['1’234.50', 'de-CH', 1234.5],
    ['12,34,567', 'en-IN', 1234567],
    ['١٢٫٥', 'ar-EG', 12.5],
  ])('%j in %s is %d', (text, locale, amount) => expect(parseAmount(text, locale)).toBe(amount));

  test.each([
    ['1.005', 'en-US', /2 decimals at most/],
    ['0', 'en-US', /greater than 0/],
    ['-3', 'en-US', /greater than 0/],
    ['1,2,3', 'en-US', /not a clear amount/],
    ['12,50', 'en-US', /like 1234.50/],
    ['12.50', 'de-DE', /like 1234,50/],
    ['0,500', 'en-US', /not a clear amount/],
    ['1e3', 'en-US', /not a clear amount/],
    ['9'.repeat(13), 'en-US', /too large/],
  ])('%j in %s is refused', (text, locale, cause) =>
    expect(() => parseAmount(text, locale)).toThrow(cause),
  );

  test('any amount, written as its locale writes it, is read back to the cent', () => {
    const locales = fc.constantFrom(
      'en-US',
      'de-DE',
      'fr-FR',
      'de-CH',
      'en-IN',
      'pt-BR',
      'ar-EG',
      'fa-IR',
    );
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 1e14 - 1 }), locales, (cents, locale) => {
        expect(
          toCents(parseAmount(new Intl.NumberFormat(locale).format(cents / 100), locale)),
        ).toBe(cents);
      }),
    );
  });
});

test('a date and clock time lead to an instant and back, in any zone', () => {
  const zones = fc.constantFrom(
    'America/New_York',
    'Asia/Kathmandu',
    'Pacific/Kiritimati',
    'Australia/Lord_Howe',
  );
  fc.assert(
    fc.property(fc.integer({ min: 1.6e12, max: 2e12 }), zones, (time, zone) => {
      const read = (instant) => [dateAt(instant, zone), clockAt(instant, zone)];
      expect(read(instantOf(...read(time), zone))).toEqual(read(time));
    }),
  );
  expect(dateAt(Date.parse('2027-01-01T03:00Z'), 'America/New_York')).toBe('2026-12-31');
  expect(endOfMonth('2028-02-01')).toBe('2028-02-29');
});

test('a weekly report written on 2027-01-01 starts on Monday 2026-12-28', () => {
  expect(periodStartOf('weekly', '2027-01-01')).toBe('2026-12-28');
  expect(periodStartOf('weekly', '2027-01-03')).toBe('2026-12-28');
  expect(periodStartOf('monthly', '2027-01-31')).toBe('2027-01-01');
});

test('only an unfinished task is overdue, and only its creator cancels one', () => {
  const statuses = ['open', 'in_progress', 'done', 'cancelled'];
  expect(statuses.map((status) => isOverdue({ status, dueAt: 1 }, 2))).toEqual([
    true,
    true,
    false,
    false,
  ]);
  expect(nextStatuses({ status: 'open', creatorId: 'ann', assigneeIds: ['ben'] }, 'ben')).toEqual([
    'in_progress',
    'done',
  ]);
});

test('leave counts half days, and no weekend or holiday', () => {
  const span = { startDate: '2027-01-07', startHalf: 'pm', endDate: '2027-01-12', endHalf: 'am' };
  expect(workingDaysIn(span, () => newCompany({ holidays: ['2027-01-11'] }))).toBe(2);
});

test('the longest report’s terms fit in both of its indexes', () => {
  const text = String.fromCodePoint(
    ...Array.from({ length: 10_000 }, (_, index) => 0x4e00 + index),
  );
  const bytesPerEntry = 290;
  expect(recordTerms('reports', { text }).length * 2 * bytesPerEntry).toBeLessThan(8 * 1024 * 1024);
});
