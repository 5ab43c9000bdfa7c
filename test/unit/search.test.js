import { createPeopleSearch } from '@muster/domain/directory/search';
import { parseRecordSearch } from '@muster/domain/search/records';
import { parseSearch, splitAtHit, termsOf } from '@muster/domain/search/textTerms';
import fc from 'fast-check';

function isFound(query, text) {
  const { terms, matches } = parseSearch(query);
  return matches(text) && terms.every((term) => termsOf(text).includes(term));
}

test.each([
  ['仓库', '明天去仓库盘点', true],
  ['库', '明天去仓库盘点', true],
  ['仓盘', '明天去仓库盘点', false],
  ['a3', '去A3仓库', true],
  ['cafe', 'Café', true],
  ['PALLET 18', '18 pallets, none damaged', true],
  ['inv-2027', 'See INV/2027/0042', true],
  ['fire', '⚠️Fire drill', true],
  ['склад', 'На складе', true],
  ['창고', '내일 창고에서', true],
  ['docker', 'dock', false],
  ['dock 4', 'dock 42', false],
  ['4512', 'INV004512', true],
  ['004512', 'INV114512', false],
  ['inv 004512', 'INV004512', true],
  ['po-48', 'PO-48213', true],
  ['PO48213', 'our PO #48213', true],
  ['18', 'since 2018', false],
  ['4512 2027', 'In 2027, see INV004512', true],
  ['1000.50', 'for $1,000.50', true],
  ['obrien', "Mr O'Brien", true],
  ['O’Brien', 'OBrien', true],
  ['brien', 'Oʼbrien', true],
  ['JP Morgan', 'J.P. Morgan', true],
  ['J. P. Morgan', 'JPMorgan', true],
  ['jpmorgan', 'J. P. Morgan', true],
  ['att', 'AT&T', true],
  ['follow-up', 'Follow up today', true],
  ['e-mail', 'by email', true],
  ['email', 'by e‑mail', true],
  ['march', 'InvoiceMarch_v2.pdf', true],
  ['there', 'the report', false],
  ['201.555.0123', 'Call (201) 555-0123', true],
  ['+1 201 555 0123', 'Call 201-555-0123', true],
  ['(201) 555-0123', '+12015550123', true],
  ['1-201-555-0123', '(201) 555 0123', true],
  ['301 555 0123', '+12015550123', false],
  ['+44 (0)20 7946 0958', '020 7946 0958', true],
  ['01 99 00 12 34', '+33199001234', true],
  ['ann.lee@acme.test', 'Write to Ann.Lee@acme.test.', true],
  ['ann.lee@acme.test', 'Ann Lee left Acme', false],
  ['ＩＮＶ４５１', 'inv-4512', true],
  ['4512', 'فاتورة ٤٥١٢', true],
  ['४५१२', 'INV004512', true],
  ['احمد', 'أَحْمَد', true],
  ['שלום', 'שָׁלוֹם', true],
  ['गोदाम', 'कल गोदाम में', true],
  ['คลัง', 'ไปที่คลังสินค้า', true],
  ['istanbul', 'İSTANBUL’da', true],
  ['οδος', 'ΟΔΌΣ 5', true],
])('a search for %s in %s: %s', (query, text, expected) => {
  expect(isFound(query, text)).toBe(expected);
});

test('any text is found by each of its own words', () => {
  const words = fc.array(fc.string({ unit: 'grapheme' }));
  fc.assert(
    fc.property(words, (some) => some.every((word) => isFound(word, some.join(' ')))),
    { seed: 1 },
  );
});

test('a hit is shown in its own spelling, with what surrounds it', () => {
  expect(splitAtHit('Große Straße 5', 'strasse')).toEqual(['Große ', 'Straße', ' 5']);
  expect(splitAtHit(`${'x'.repeat(99)} dock`, 'dock')).toEqual([`…${'x'.repeat(29)} `, 'dock', '']);
  expect(splitAtHit("Ask O'Brien now", 'obrien')).toEqual(['Ask ', "O'Brien", ' now']);
  expect(splitAtHit('INV004512', '4512')).toEqual(['INV00', '4512', '']);
});

test('a text that matches has every term that the server is asked for', () => {
  const textOf = (maxLength) => fc.string({ unit: fc.constantFrom(..."aAb012 -.'仓"), maxLength });
  const holds = (query, text) => !parseSearch(query).matches(text) || isFound(query, text);
  fc.assert(fc.property(textOf(5), textOf(12), holds), { seed: 1, numRuns: 20_000 });
});

test('a colleague is found by their email, and not by the part that all share', () => {
  const people = [
    { name: 'Ann Lee', email: 'a.lee7@harbor.test' },
    { name: 'Hal Harbor', email: 'hal@harbor.test' },
  ];
  const search = createPeopleSearch(people);
  expect(['A.Lee7@harbor.test', 'alee', 'harbor'].map(search)).toEqual([
    [people[0]],
    [people[0]],
    [people[1]],
  ]);
});

test('a request of an unknown kind is searched by what words it has', () => {
  const { matches } = parseRecordSearch('requests', 'van');
  expect([{ kind: 'loan' }, { kind: 'loan', fields: { note: 'A van' } }].map(matches)).toEqual([
    false,
    true,
  ]);
});
