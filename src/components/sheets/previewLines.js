import { groupBy } from '@muster/domain/groupBy';
import { say, t } from '@muster/domain/words';

/** What can become of a row. An import adds its own kinds of change in the same shape. */
export const ROW_KINDS = {
  added: {
    label: t('New'),
    tone: 'green',
    countOf: (added) => t('{added, number} new', { added }),
  },
  updated: {
    label: t('Changed'),
    tone: 'blue',
    countOf: (updated) => t('{updated, number} changed', { updated }),
  },
  unchanged: {
    label: t('Unchanged'),
    tone: 'slate',
    countOf: (unchanged) => t('{unchanged, number} unchanged', { unchanged }),
  },
  skipped: {
    label: t('Skipped'),
    tone: 'slate',
    countOf: (skipped) => t('{skipped, number} skipped', { skipped }),
  },
  toMend: { label: t('To mend'), tone: 'red' },
};

/** "12 new, 3 changed, 2 new departments". */
export const describeCounts = (counts, kinds) =>
  say(
    Object.entries(kinds)
      .filter(([kind, { countOf }]) => countOf && counts[kind] > 0)
      .map(([kind, { countOf }]) => countOf(counts[kind])),
  );

const PARTS = ['rows', 'changes', 'problems', 'questions', 'skipped', 'notes'];

function kindOf({ changes: [change], problems, questions: [question], skipped }) {
  if (problems.length > 0 || question?.answer === null) return 'toMend';
  if (skipped.length > 0 || question?.answer === 'skip') return 'skipped';
  return change?.kind ?? 'unchanged';
}

function lineOf(id, entries) {
  const byPart = groupBy(entries, ({ part }) => part);
  const parts = Object.fromEntries(PARTS.map((part) => [part, byPart.get(part) ?? []]));
  const messages = entries.map(({ message }) => message).filter(Boolean);
  return {
    id,
    row: entries[0].row,
    name: entries.findLast(({ name }) => name)?.name ?? '',
    cells: parts.rows[0]?.cells,
    kind: kindOf(parts),
    problems: parts.problems,
    question: parts.questions[0],
    message: messages.join(' '),
    details: parts.changes[0]?.details ?? '',
  };
}

/** One line for each row of a preview, and for each change that has no row. Those to mend come first, and then each kind that `isFirst`. */
export function linesOf(preview, kinds) {
  const entries = PARTS.flatMap((part) =>
    preview[part].map((entry, index) => ({
      ...entry,
      part,
      id: String(entry.row ?? part + index),
    })),
  );
  const rank = ({ kind }) => (kind === 'toMend' ? -1 : Number(!kinds[kind].isFirst));
  return [...groupBy(entries, ({ id }) => id)]
    .map(([id, group]) => lineOf(id, group))
    .sort((a, b) => rank(a) - rank(b) || a.row - b.row);
}

export const titleOfLine = ({ row, name }) =>
  [row && t('Row {row}', { row }), name].filter(Boolean).join(': ');
