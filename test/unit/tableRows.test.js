import { filterRows, indexRows, sortRows } from '../../src/utils/tableRows';

const ROWS = ['Dock 10', '', 'Élodie', 'dock 9', null].map((name) => ({ name }));
const NAME = { valueIn: ({ name }) => name };

const namesOf = (rows) => rows.map(NAME.valueIn);

test('a table sorts as people would, with empty cells last either way', () => {
  expect(namesOf(sortRows(ROWS, NAME, false))).toEqual(['dock 9', 'Dock 10', 'Élodie', '', null]);
  expect(namesOf(sortRows(ROWS, NAME, true))).toEqual(['Élodie', 'Dock 10', 'dock 9', '', null]);
});

test('a table filters by every word, whatever its case or accents', () => {
  const indexed = indexRows(ROWS, [NAME]);
  expect(namesOf(filterRows(indexed, 'ELO'))).toEqual(['Élodie']);
  expect(namesOf(filterRows(indexed, '9 dock'))).toEqual(['dock 9']);
});
