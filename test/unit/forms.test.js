import { answersFieldOf, formFieldsField } from '@muster/domain/forms/schemas';
import { parseNumber } from '@muster/domain/money';
import { validate } from '@muster/domain/schema';

const answer = (kind, value, isRequired = true) =>
  validate(answersFieldOf([{ id: 'f1', kind, isRequired, options: ['A', 'B'] }]), { f1: value }).f1;

test.each([
  ['-18,5', 'de', -18.5],
  ['1,234.5', 'en', 1234.5],
  ['−０', 'zh', 0],
])('%s typed in %s is %d', (text, locale, number) => {
  expect(parseNumber(text, locale)).toBe(number);
});

test.each(['2,5', '-', '1e3', '3 h', '0.1234567'])('%s is no clear number in English', (text) => {
  expect(() => parseNumber(text, 'en')).toThrow('Write it like 2.5.');
});

test.each(['text', 'number', 'amount', 'date', 'choice', 'person', 'signature'])(
  'a %s that is left empty is refused if it is required, and else null',
  (kind) => {
    for (const empty of ['', ' ', null, undefined]) {
      expect(() => answer(kind, empty)).toThrow('This answer is required.');
      expect(answer(kind, empty, false)).toBeNull();
    }
  },
);

test('0 is an answer, and an unticked box, no photo and a path with markup are none', () => {
  expect(answer('number', 0)).toBe(0);
  expect(() => answer('tick', false)).toThrow('must be ticked');
  expect(() => answer('photo', [])).toThrow('at least one');
  expect(() => answer('signature', { path: 'M1 1"/><script>' })).toThrow('not valid');
});

test('a choice needs two different options, whatever empty lines stand between them', () => {
  const optionsOf = (options) =>
    validate(formFieldsField, [
      { id: 'f1', kind: 'choice', label: '{size}', isRequired: true, options },
    ])[0].options;
  expect(optionsOf(['', ' S ', ' ', 'L'])).toEqual(['S', 'L']);
  expect(() => optionsOf(['S', ''])).toThrow('at least two choices');
  expect(() => optionsOf(['S', 'S'])).toThrow('same entry twice');
});
