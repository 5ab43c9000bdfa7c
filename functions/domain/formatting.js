// The marks that people know from Slack and Markdown. Whatever is not clearly one stays as it was
// typed, and no text is read more than a few times over.

const STYLES = {
  '*': { isBold: true },
  '**': { isBold: true },
  '***': { isBold: true, isItalic: true },
  _: { isItalic: true },
  __: { isBold: true },
  '~': { isStruck: true },
  '~~': { isStruck: true },
};

// Each is drawn by itself, and nobody marks up a text this much by hand.
const MOST_SPANS = 500;

const MAY_HAVE_MARKS = /[*_~`]|^ *(?:[-•>]|\d+[.)] )/m;
const FENCED = /(?<!`)```(?!`)([^]+?)(?<!`)```(?!`)/;
const LANGUAGE = /^(?:bash|css|csv|html|java(?:script)?|js|json|python|sh|sql|text|ts|xml|yaml)?\n/;
const QUOTED = /^>(?: |(?=\p{L}))/u;
const LISTED = /^( *)(?:[-*•]|(\d{1,3}[.)])) +(?=\S)/;
const CODE_OR_MARK = /((?<!`)`[^`]+`(?!`)|\*+|_+|~+)/;

// A mark stands at the edge of a word. Chinese and Japanese have none, and so take a doubled one.
const EDGE_BEFORE = /^$|[\s([{"'“‘«¿¡*_~`（“，。：；！？、]$/;
const EDGE_AFTER = /^(?:$|[\s)\]}"'”’»,;:!?…*_~`），。：；！？、]|\.(?!\w))/;
const UNSPACED = /[\u3040-\u30ff\u3400-\u9fff]/;

const isEdge = (pattern, mark, neighbour) =>
  pattern.test(neighbour) || (mark.length > 1 && UNSPACED.test(neighbour));

/** The places in `pieces` of each mark that opens and the one that closes it. */
function pairMarks(pieces) {
  const line = pieces.join('');
  const opened = new Map();
  const pairs = [];
  let end = 0;

  pieces.forEach((mark, index) => {
    const before = line.charAt(end - 1);
    end += mark.length;
    if (index % 2 === 0 || !STYLES[mark]) return;

    const after = line.slice(end, end + 2);
    if (opened.has(mark) && /[^\s\\]/.test(before) && isEdge(EDGE_AFTER, mark, after)) {
      pairs.push([opened.get(mark), index]);
      opened.delete(mark);
    } else if (/^[^\s.,/\\]/.test(after) && isEdge(EDGE_BEFORE, mark, before)) {
      opened.set(mark, index);
    }
  });
  return pairs;
}

function spansOf(line) {
  const pieces = line.split(CODE_OR_MARK);
  const spans = pieces.map((text, index) =>
    index % 2 === 1 && text.startsWith('`') ? { text: text.slice(1, -1), isCode: true } : { text },
  );
  for (const [first, last] of pairMarks(pieces)) {
    for (const span of spans.slice(first + 1, last)) Object.assign(span, STYLES[pieces[first]]);
    spans[first].text = '';
    spans[last].text = '';
  }
  return spans;
}

const styleOf = ({ text, ...style }) => Object.keys(style).sort().join();

/** Adds spans to a block's, joining neighbours that look alike. */
function extend({ spans }, more) {
  for (const span of more.filter(({ text }) => text !== '')) {
    const last = spans.at(-1);
    if (last && styleOf(last) === styleOf(span)) last.text += span.text;
    else spans.push(span);
  }
}

function describeLine(line) {
  const [start, indent, number] = LISTED.exec(line) ?? [];
  if (!start) return { type: QUOTED.test(line) ? 'quote' : 'text', rest: line.replace(QUOTED, '') };
  const rest = line.slice(start.length);
  return { type: 'item', bullet: number ?? '•', isNested: indent.length > 1, rest };
}

function blocksOfLines(text) {
  const blocks = [];
  for (const { rest, ...block } of text.split('\n').map(describeLine)) {
    const goesOn = block.type !== 'item' && block.type === blocks.at(-1)?.type;
    if (!goesOn) blocks.push({ ...block, spans: [] });
    extend(blocks.at(-1), [{ text: goesOn ? '\n' : '' }, ...spansOf(rest)]);
  }
  return blocks;
}

const codeBlock = (code) => ({
  type: 'code',
  spans: [{ text: code.replace(LANGUAGE, '').trimEnd(), isCode: true }],
});

/**
 * A text as blocks, each `{ type, spans }` of the type 'text', 'quote', 'code' or 'item'. An item also
 * has its `bullet` and `isNested`. A span is `{ text, isBold, isItalic, isStruck, isCode }`.
 */
export function parseFormatting(text) {
  const asTyped = [{ type: 'text', spans: [{ text }] }];
  if (!MAY_HAVE_MARKS.test(text)) return asTyped;

  const blocks = text.split(FENCED).flatMap((part, index) => {
    if (index % 2 === 1) return codeBlock(part);
    return part.trim() === '' ? [] : blocksOfLines(part.trim());
  });
  return blocks.flatMap(({ spans }) => spans).length > MOST_SPANS ? asTyped : blocks;
}

/** For where nothing can be styled: a preview, a push or an SMS. */
export const withoutMarks = (text) =>
  parseFormatting(text)
    .map(
      ({ bullet, spans }) => (bullet ? `${bullet} ` : '') + spans.map((span) => span.text).join(''),
    )
    .join('\n');
