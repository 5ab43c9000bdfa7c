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
