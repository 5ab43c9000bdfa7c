import { workingDaysIn } from '@muster/domain/attendance/schedule';
import { clockAt, dateAt, endOfMonth, instantOf } from '@muster/domain/calendar';
import { newCompany, newMember } from '@muster/domain/directory/records';
import { parseAmount, toCents } from '@muster/domain/money';
import { periodStartOf } from '@muster/domain/reports/periods';
import { orderSchema } from '@muster/domain/sales/schemas';
import { recordTerms } from '@muster/domain/search/records';
import { isOverdue, nextStatuses } from '@muster/domain/tasks/task';
import { VALIDATION_OPTIONS } from '@muster/domain/validationOptions';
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

  test.each([
    ['8000 JPY', 'USD', 'JPY'],
    ['8000jpy', 'USD', 'jpy'],
    ['€50', 'USD', '€'],
    ['50 euros', 'USD', 'euros'],
    ['£50', 'EUR', '£'],
    ['$50', 'EUR', '$'],
    ['CA$50', 'USD', 'CA$'],
    ['A$ 50', 'USD', 'A$'],
    ['R$50', 'USD', 'R$'],
    ['US$50', 'CAD', 'US$'],
    ['$50 MXN', 'USD', 'MXN'],
    ['￥8000', 'USD', '¥'],
    ['8000円', 'CNY', '円'],
    ['Rs.500', 'USD', 'Rs.'],
    ['50 kr.', 'EUR', 'kr.'],
    ['50 zł', 'CZK', 'zł'],
  ])('%j is no amount in %s', (text, currency, mark) =>
    expect(() => parseAmount(text, 'en-US', currency)).toThrow(
      `“${mark}” is another currency. This amount must be in ${currency}.`,
    ),
  );

  test.each([
    ['$50 usd', 'USD'],
    ['US $50', 'USD'],
    ['C$50', 'CAD'],
    ['$50', 'SGD'],
    ['50元', 'CNY'],
    ['¥50.00', 'JPY'],
    ['Rs. 50', 'INR'],
    ['Fr. 50', 'CHF'],
    ['S/ 50', 'PEN'],
  ])('%j is 50 %s', (text, currency) => expect(parseAmount(text, 'en-US', currency)).toBe(50));

  test.each([
    'en-US USD',
    'fr-CA USD',
    'de-DE EUR',
    'pt-BR BRL',
    'da-DK DKK',
    'pl-PL PLN',
    'ja-JP JPY',
    'en-GB CNY',
    'ko-KR KRW',
    'he-IL ILS',
    'en-IN INR',
    'de-CH CHF',
  ])('money as it is printed in %s is read back', (pair) => {
    const [locale, currency] = pair.split(' ');
    const text = new Intl.NumberFormat(locale, { style: 'currency', currency }).format(12_345);
    expect(parseAmount(text, locale, currency)).toBe(12_345);
  });

  test.each([
    [{ currency: 'UDS' }, 'That is no currency’s code. Use one such as USD or EUR.'],
    [{ amount: '€450' }, '“€” is another currency. This amount must be in USD.'],
    [{ amount: '¥1,000.55', currency: 'jpy' }, 'An amount in JPY has no decimals.'],
    [{ amount: '5k' }, 'That is not a clear amount. Write it like 1234.50.'],
    [{ closedOn: '2027-12-01' }, 'That date is still to come.'],
    [{ amount: '€450', currency: 'eur' }, undefined],
  ])('an order with %j has the error %j', (typed, message) => {
    const order = {
      customer: { id: 'one', name: 'Ames' },
      date: '2027-01-08',
      lines: [],
      amount: '450',
      currency: 'USD',
      status: 'won',
      closedOn: '2027-01-08',
      ...typed,
    };
    const options = { ...VALIDATION_OPTIONS, context: { locale: 'en', today: '2027-01-08' } };
    expect(orderSchema.validate(order, options).error?.message).toBe(message);
  });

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
  const company = newCompany({ timeZone: 'UTC', holidays: ['2027-01-11'] });
  expect(workingDaysIn(span, { member: newMember({ joinedAt: 0 }), company })).toBe(2);
});

test('the longest report’s terms fit in both of its indexes', () => {
  const text = String.fromCodePoint(
    ...Array.from({ length: 10_000 }, (_, index) => 0x4e00 + index),
  );
  const bytesPerEntry = 290;
  expect(recordTerms('reports', { text }).length * 2 * bytesPerEntry).toBeLessThan(8 * 1024 * 1024);
});
