import { byRow } from '@muster/domain/sheets/rows';
import { sheetSchema } from '@muster/domain/sheets/schemas';
import { action } from '../platform/callable.js';
import { fetchRow } from '../platform/database.js';
import { readSheet } from './readSheet.js';

const countRows = (lines) => new Set(lines.map(({ row }) => row)).size;

function countOf({ allRows }, { changes, skipped, problems, questions }) {
  const open = questions.filter(({ answer }) => !answer);
  const declined = questions.filter(({ answer }) => answer === 'skip');
  const touched = new Set(
    [changes, skipped, problems, open, declined].flat().map(({ row }) => row),
  );
  const counts = {
    added: 0,
    updated: 0,
    unchanged: allRows.filter(({ row }) => !touched.has(row)).length,
    skipped: skipped.length + declined.length,
    toMend: countRows([...problems, ...open]),
  };
  for (const { kind } of changes) counts[kind] = (counts[kind] ?? 0) + 1;
  return counts;
}

/** The cells in the columns that are read, by column. A problem says whether its cell `canBeEmpty`. */
function previewOf(layout, { encoding, columns, allRows }, plan) {
  const used = columns.flatMap(({ field }, column) => (field ? column : []));
  const cellsByRow = new Map(allRows.map(({ row, cell }) => [row, cell]));
  const canBeEmpty = ({ row, field }, cell = cellsByRow.get(row)) =>
    Boolean(field && cell(field)) &&
    layout.needs.every(({ fields }) => fields.some((each) => each !== field && cell(each)));

  return {
    encoding,
    columns,
    rows: allRows.map(({ row, cells, cell }) => ({
      row,
      name: layout.needs[0].fields.map(cell).filter(Boolean).slice(0, 2).join(' '),
      cells: Object.fromEntries(used.map((column) => [column, cells[column] ?? ''])),
    })),
    changes: plan.changes.map(({ row = null, kind, name, details = '' }) => ({
      row,
      kind,
      name,
      details,
    })),
    problems: plan.problems.map((problem) => ({ ...problem, canBeEmpty: canBeEmpty(problem) })),
    questions: plan.questions,
    skipped: plan.skipped,
    notes: plan.notes,
    counts: plan.counts,
  };
}

/**
 * The two actions of an import, `{ preview, apply }`, for the app's SheetImport.
 *
 * - `plan(sheet, request)` says what `sheet.rows` would do: `{ changes, problems, skipped, notes,
 *   questions }`, of which only the first is needed. A change is `{ row, kind, name, details }` and
 *   anything else, and its kind is 'added', 'updated' or one's own. A row with a problem makes none.
 * - `apply(plan, request)` makes the changes. The plan has gained its `counts`.
 * - `around(work, request)`, if given, wraps both when they run for good.
 *
 * A request is an action's, with the company's row as `settings`.
 */
export function importActions({ who, layout, plan, apply, around = (work) => work() }) {
  const schema = sheetSchema(layout);

  async function prepare(call) {
    const { base64, text, ...choices } = call.input;
    const settings = await fetchRow(call.company);
    const bytes = text ? Buffer.from(text) : Buffer.from(base64, 'base64');
    const options = { ...choices, isPasted: Boolean(text), country: settings.country };
    const sheet = await readSheet(bytes, layout, options);

    const request = { ...call, settings };
    const { problems = [], skipped = [], ...own } = await plan(sheet, request);
    const whole = {
      questions: [],
      notes: [],
      ...own,
      problems: byRow([...sheet.problems, ...problems]),
      skipped: byRow([...sheet.skipped, ...skipped]),
    };
    return { sheet, request, planned: { ...whole, counts: countOf(sheet, whole) } };
  }

  return {
    preview: action({ who, schema }, async (call) => {
      const { sheet, planned } = await prepare(call);
      return previewOf(layout, sheet, planned);
    }),
    apply: action({ who, schema }, (call) =>
      around(async () => {
        const { request, planned } = await prepare(call);
        if (planned.changes.length > 0) await apply(planned, request);
        return planned.counts;
      }, call),
    ),
  };
}
