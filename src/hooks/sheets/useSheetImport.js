import { toggled } from '@muster/domain/lists';
import { useState } from 'react';
import { importSheet, pasteSheet, pickSheet, previewSheet } from '../../services/sheets/sheets';
import { explain } from '../../utils/feedback';
import { useAction } from '../useAction';
import { useDraft } from '../useDraft';

/**
 * The steps of an import. `preview` is the server's reading of `sheet`, and `result` its last word.
 * A sheet that has been worked on is `kept` on the device until all of it has gone in.
 */
export function useSheetImport(actions) {
  const [state, setState] = useState({});
  const [kept, keep] = useDraft(`import/${actions.apply}`);
  const { sheet, preview } = state;
  const onError = (error) => setState((current) => ({ ...current, failure: explain(error) }));

  const [read, isReading] = useAction(
    async (next) => setState({ sheet: next, preview: await previewSheet(actions.preview, next) }),
    { onError },
  );
  const [start, isImporting] = useAction(
    async () => {
      const result = await importSheet(actions.apply, sheet);
      setState({ sheet, result });
      await keep(result.toMend > 0 ? sheet : null);
    },
    { onError },
  );

  function change(choices) {
    const next = { ...sheet, ...choices };
    keep(next);
    read(next);
  }

  function open(picked) {
    if (!picked) return;
    setState({});
    read(picked);
  }

  /** A field belongs to one column, so the column that had it loses it. */
  function remap(column, chosen) {
    const mapping = preview.columns.map(({ field }) => (field === chosen ? null : field));
    mapping[column] = chosen;
    change({ mapping });
  }

  /** Each of `cells` is `{ row, column, text }`. */
  function mend(cells) {
    const edits = { ...sheet.edits };
    for (const { row, column, text } of cells) edits[row] = { ...edits[row], [column]: text };
    change({ edits });
  }

  function undo(row) {
    const { [row]: undone, ...edits } = sheet.edits;
    change({ edits });
  }

  return {
    ...state,
    isReading,
    isImporting,
    kept,
    resume: () => open(kept),
    discard: () => keep(null),
    choose: () => pickSheet().then(open, onError),
    paste: () => pasteSheet().then(open, onError),
    answer: (byRow) => change({ answers: { ...sheet.answers, ...byRow } }),
    toggleSkip: (row) => change({ skippedRows: toggled(sheet.skippedRows ?? [], row) }),
    change,
    remap,
    mend,
    undo,
    start,
  };
}
