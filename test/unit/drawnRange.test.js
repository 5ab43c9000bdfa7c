import { carriedOver, firstRange, steppedTo, widened } from '../../src/utils/drawnRange';

const range = (from, to) => ({ from, to });

test.each([
  ['at the end', [40, 9], range(31, 40)],
  ['at a row', [40, 9, 5], range(5, 14)],
  ['near the end', [40, 9, 38], range(38, 40)],
  ['in a short list', [3, 9], range(0, 3)],
])('a list opens %s', (_, input, expected) => {
  expect(firstRange(...input)).toEqual(expected);
});

test('a screen with room takes later rows first, and then earlier ones', () => {
  expect(widened(range(5, 14), 15)).toEqual(range(5, 15));
  expect(widened(range(5, 15), 15)).toEqual(range(2, 15));
  expect(widened(range(2, 15), 15)).toEqual(range(0, 15));
});

test('rows join a few at a time, until enough stand beyond each edge', () => {
  const onScreen = range(100, 110);
  expect(steppedTo(onScreen, onScreen, 111, true)).toEqual(range(97, 111));
  expect(steppedTo(onScreen, range(81, 130), 500, true)).toEqual(range(80, 130));
  expect(steppedTo(onScreen, range(80, 130), 500, true)).toEqual(range(80, 130));
});

test('far rows are let go only at rest', () => {
  const onScreen = range(100, 110);
  expect(steppedTo(onScreen, range(40, 400), 500, false)).toEqual(range(40, 400));
  expect(steppedTo(onScreen, range(40, 400), 500, true)).toEqual(range(40, 130));
});

test.each([
  ['an earlier page', range(1, 3), 'xyabc', true, range(3, 5)],
  ['an earlier page, with a few of its rows', range(0, 2), 'wxyzabc', true, range(1, 6)],
  ['an arrival that pushes the oldest out', range(0, 3), 'bcd', true, range(0, 3)],
  ['a later page', range(1, 3), 'abcde', false, range(1, 3)],
  ['an arrival far below', range(0, 2), 'abcd', true, range(0, 2)],
  ['all rows replaced', range(0, 3), 'xyz', true, null],
])('what is drawn is carried over %s', (_, drawn, ids, followsEnd, expected) => {
  expect(carriedOver(drawn, [...'abc'], [...ids], followsEnd)).toEqual(expected);
});
