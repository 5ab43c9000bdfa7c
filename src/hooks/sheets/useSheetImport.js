import { toggled } from '@muster/domain/lists';
import { useState } from 'react';
import { importSheet, pasteSheet, pickSheet, previewSheet } from '../../services/sheets/sheets';
import { explain } from '../../utils/feedback';
import { useAction } from '../useAction';

/** The steps of an import. `preview` is the server's reading of `sheet`, and `result` its last word. */
export function useSheetImport(actions) {
  const [state, setState] = useState({});
  const { sheet, preview } = state;
  const onError = (error) => setState((current) => ({ ...current, failure: explain(error) }));

  const [read, isReading] = useAction(
    async (next) => setState({ sheet: next, preview: await previewSheet(actions.preview, next) }),
    { onError },
  );
  const [start, isImporting] = useAction(
    async () => setState({ sheet, result: await importSheet(actions.apply, sheet) }),
    { onError },
  );
  const change = (choices) => read({ ...sheet, ...choices });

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
