import { SKIP, SOMEONE_ELSE } from '../admin/memberMatches.js';
import { editOf } from '../edits.js';
import { LIMITS } from '../limits.js';
import { say, t } from '../words.js';
import { createDuplicateFinder } from './duplicates.js';
import { SHEET_LAYOUTS } from './sheetLayouts.js';

const MOST_OFFERED = 3;

const describe = ({ name, company, email, phone }) =>
  [name, company, email || phone].filter(Boolean).join(', ');

/** An old sheet must not undo the work since: it renames nobody, moves no lead, and adds to a note. */
function changesTo(record, { name, stage, lostReason, nextStep, nextDate, note = '', ...fields }) {
  if (record.stage === 'converted') return {};
  const notes = record.note?.includes(note) ? [record.note] : [record.note, note];
  return editOf(
    { note: '', ...record },
    {
      ...fields,
      ...(nextDate > (record.nextDate ?? '') && { nextStep, nextDate }),
      note: notes.filter(Boolean).join('\n'),
    },
  ).changes;
}

function questionFor({ row, fields }, alike, answers) {
  const sameAs = alike.map((record) => ({
    value: record.id,
    label: t('The same as {record}', { record: describe(record) }),
  }));
  const choices = [...sameAs, SOMEONE_ELSE, SKIP].map(({ value, label }) => ({
    value,
    label: say(label),
  }));
  return {
    row,
    name: fields.name,
    message: t('This may be a duplicate of {record}.', { record: describe(alike[0]) }),
    choices,
    answer: choices.find(({ value }) => value === answers[row])?.value ?? null,
  };
}

/**
 * What one owner's `lines` of a sheet, each `{ row, fields }`, do to the `records` that they have. A
 * change holds the whole `record` as it will be and, if it is an update, the `fields` that change.
 */
export function planImport(collection, lines, records, answers = {}) {
  const finder = createDuplicateFinder(records);
  const [changes, skipped, questions, problems] = [[], [], [], []];
  const labelOf = (field) => SHEET_LAYOUTS[collection].fields[field].label;

  function join({ row, fields: given }, record) {
    const { name } = given;
    const fields = changesTo(record, given);
    if (fields.note?.length > LIMITS.textLength) {
      const message = t('Their notes are too long for one record. Shorten one first.');
      problems.push({ row, field: 'note', message });
      return;
    }
    Object.assign(record, fields);
    if (record.row)
      skipped.push({ row, name, message: t('It is joined with row {row}.', { row: record.row }) });
    else if (Object.keys(fields).length === 0)
      skipped.push({ row, name, message: t('It is in Muster already.') });
    else
      changes.push({
        row,
        kind: 'updated',
        name,
        details: say(Object.keys(fields).map(labelOf)),
        record,
        fields,
      });
  }

  for (const line of lines) {
    const { row, fields } = line;
    const { same, alike } = finder.find(fields, MOST_OFFERED);
    const question = !same && alike.length > 0 && questionFor(line, alike, answers);
    const known = same ?? alike.find(({ id }) => id === question.answer);

    if (question) questions.push(question);
    if (known) join(line, known);
    else if (!question || question.answer === SOMEONE_ELSE.value) {
      const record = { ...fields, id: `row-${row}`, row };
      finder.add(record);
      changes.push({ row, kind: 'added', name: fields.name, record });
    }
  }
  return { changes, skipped, questions, problems };
}
