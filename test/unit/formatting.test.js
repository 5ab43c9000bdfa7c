import { parseFormatting, withoutMarks } from '@muster/domain/formatting';
import { splitAtLinks } from '../../src/utils/links';

const TAGS = { isBold: 'b', isItalic: 'i', isStruck: 's', isCode: 'c' };

const drawSpan = ({ text, ...style }) => {
  const tags = Object.keys(TAGS)
    .filter((name) => style[name])
    .map((name) => TAGS[name])
    .join('');
  return tags ? `${tags}(${text})` : text;
};

const draw = (text) =>
  parseFormatting(text).map(({ type, bullet, isNested, spans }) =>
    [isNested && '>', bullet ?? type, spans.map(drawSpan).join('')].filter(Boolean).join(' '),
  );

test.each([
  '2*3*4',
  '2 * 3 * 4',
  '2**3**4',
  '长*宽*高',
  'snake_case_name',
  '__init__.py',
  'C:\\temp\\*.csv',
  'C:\\a\\*.csv and *.txt, or *.*',
  '<b>x</b>',
  '[a](javascript:x)',
  '# 5 &amp; \\n',
  '~5 to ~10 minutes',
  '>5 pallets',
  '-3 degrees',
  'https://example.com/_a_/~b~/c',
  '*never closed\nhere*',
  '¯\\_(ツ)_/¯',
])('%s is shown as typed', (text) => {
  expect(parseFormatting(text)).toEqual([{ type: 'text', spans: [{ text }] }]);
});

test.each([
  ['*Slack* and **Markdown**', ['text b(Slack) and b(Markdown)']],
  ['_lean_, __strong__, ***both***.', ['text i(lean), b(strong), bi(both).']],
  ['(~old~ ~~older~~)', ['text (s(old) s(older))']],
  ['*bold _and lean_*', ['text b(bold )bi(and lean)']],
  ['run `a *b* c`', ['text run c(a *b* c)']],
  ['请**今天**完成', ['text 请b(今天)完成']],
  [
    'Bring:\n- *gloves*\n  * two\n3. boots\nThanks',
    ['text Bring:', '• b(gloves)', '> • two', '3. boots', 'text Thanks'],
  ],
  ['> one\n>two\nthree', ['quote one\ntwo', 'text three']],
  [
    'See\n```sql\nSELECT *\n  FROM _a_\n```\nok',
    ['text See', 'code c(SELECT *\n  FROM _a_)', 'text ok'],
  ],
  ['```first\nsecond```', ['code c(first\nsecond)']],
])('%j is formatted', (text, blocks) => {
  expect(draw(text)).toEqual(blocks);
});

test.each(['`', '*', '*a ', '*a* ', '> ', '- a\n', '``` '])(
  '10,000 characters of %j are drawn as one text',
  (piece) => {
    const blocks = parseFormatting(piece.repeat(10_000 / piece.length));
    expect(blocks.map(({ spans }) => spans.length)).toEqual([1]);
  },
);

test('a preview has the words without their marks', () => {
  expect(withoutMarks('**Dock 2**\n- `PO 7`')).toBe('Dock 2\n• PO 7');
});

test('phone numbers and web and mail addresses are links, and other figures and schemes are not', () => {
  const text =
    'Call (201) 555-0123 or +44 20 7946 0958, ann@example.com, example.com/2015550123. PO 48213 on 2027-01-08, [a](javascript:x)';
  const parts = splitAtLinks(text, 'US');
  expect(parts.map((part) => part.text).join('')).toBe(text);
  expect(parts.flatMap(({ address }) => address ?? [])).toEqual([
    'tel:+12015550123',
    'tel:+442079460958',
    'mailto:ann@example.com',
    'https://example.com/2015550123',
  ]);
});

test.each([
  ['Take 18 pallets to 12 Old Quay Street, Tom', ['12 Old Quay Street']],
  ['Es en Calle de Alcalá, 42 a las 9', ['Calle de Alcalá, 42']],
  ['送到南京西路88号', ['南京西路88号']],
  ['4 trucks on the Road', []],
])('the street addresses in %s', (text, streets) => {
  const links = splitAtLinks(text, 'US').filter(({ address }) => address?.startsWith('geo:'));
  expect(links.map((link) => link.text)).toEqual(streets);
});
