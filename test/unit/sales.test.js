import { BLANK_RECORDS } from '@muster/domain/sales/kinds';
import { mergedFields } from '@muster/domain/sales/merge';
import { lineTotal } from '@muster/domain/sales/orders';
import { centsByCurrency, wonByCurrency } from '@muster/domain/sales/summary';
import { parseRecordSearch, recordTerms } from '@muster/domain/search/records';

const LEAD = { name: 'Élodie O’Marchand', company: '上海仓库公司', phone: '+442079460958' };

function isFound(text) {
  const { term, matches } = parseRecordSearch('leads', text);
  return recordTerms('leads', LEAD).includes(term) && matches(LEAD);
}

test.each(['elo', "O'MARCHAND élodie", '仓库', '020 7946 0958', '0958'])(
  'a lead is found by %j',
  (text) => expect(isFound(text)).toBe(true),
);

test.each(['omarchant', 'elodie smith', '7946 0000'])('a lead is not found by %j', (text) =>
  expect(isFound(text)).toBe(false),
);

test('sums are exact to the cent, and currencies stay apart', () => {
  const won = (...orders) => ({
    won: { jan: centsByCurrency(orders.map(([amount, currency]) => ({ amount, currency }))) },
  });
  expect(
    wonByCurrency([won([0.1, 'USD'], [5, 'EUR']), won([0.2, 'USD']), {}], ['dec', 'jan']),
  ).toEqual([
    { currency: 'EUR', amounts: [0, 5], total: 5 },
    { currency: 'USD', amounts: [0, 0.3], total: 0.3 },
  ]);
});

test.each([
  [3, 1.005, 'USD', 3.02],
  [1, 1.005, 'USD', 1.01],
  [1, -1.005, 'USD', -1.01],
  [2.5, 99, 'JPY', 248],
])('%d at %d %s make %d', (quantity, price, currency, total) =>
  expect(lineTotal({ quantity, price }, currency)).toBe(total),
);

test('a merge fills in blanks, and keeps what differs', () => {
  const lead = (fields) => ({ ...BLANK_RECORDS.leads, name: 'Ida', ...fields });
  const other = lead({
    phone: '+12015550123',
    amount: 5,
    currency: 'EUR',
    source: 'Web',
    note: 'Two',
  });
  expect(mergedFields('leads', lead({ source: 'Fair', note: 'One' }), other)).toMatchObject({
    phone: '+12015550123',
    amount: 5,
    currency: 'EUR',
    note: 'One\nWeb\nTwo',
  });
});
