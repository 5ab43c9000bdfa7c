import { LIMITS } from '@muster/domain/limits';
import { planImport } from '@muster/domain/sales/importPlan';
import { BLANK_RECORDS } from '@muster/domain/sales/kinds';
import { mergedFields } from '@muster/domain/sales/merge';
import { lineTotal } from '@muster/domain/sales/orders';
import { createRecordReader } from '@muster/domain/sales/sheetRecords';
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

function readColumn(field, texts) {
  const rows = texts.map((text) => ({
    cell: (name) => ({ name: 'Ida', [field]: text })[name] ?? '',
  }));
  const read = createRecordReader('leads', rows, { country: 'US', currency: 'USD' });
  return rows.map(({ cell }) => read(cell)[field]);
}

test.each([
  ['new', ['Uncontacted', 'Not yet contacted', 'Sin contactar', 'No contactado', '未联系']],
  ['contacted', ['Working - Contacted', 'Contactado', '已联系']],
  ['qualified', ['Qualified', 'Calificado', '有意向']],
  ['lost', ['Unqualified', 'Not qualified', 'No cualificado', 'Descalificado', '不合格', '无意向']],
])('a sheet’s lead is %s if it says %j', (stage, texts) =>
  expect(readColumn('stage', texts)).toEqual(texts.map(() => stage)),
);

test('three digits after a mark are thousands, but not where the column has decimals after it', () => {
  expect(readColumn('amount', ['412.125', '99,50', '0'])).toEqual([412_125, 99.5, undefined]);
  expect(readColumn('amount', ['1.200', '1,300'])).toEqual([1200, 1300]);
  expect(() => readColumn('amount', ['412.125', '99.50'])).toThrow('2 decimals at most');
  expect(() => readColumn('amount', ['412,125', '99,50'])).toThrow('2 decimals at most');
});

test('an import makes no note longer than its owner could save', () => {
  const known = { id: 'ida', name: 'Ida', note: 'x'.repeat(LIMITS.textLength) };
  const lines = [{ row: 2, fields: { name: 'Ida', note: 'More' } }];
  expect(planImport('customers', lines, [known])).toMatchObject({
    changes: [],
    problems: [{ row: 2, field: 'note' }],
  });
});
