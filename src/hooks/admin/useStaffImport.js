import { useState } from 'react';
import { importStaff, pickStaffSheet, previewImport } from '../../services/admin/staff';
import { explain } from '../../utils/feedback';
import { useAction } from '../useAction';

/** The steps of an import. `preview` is the server's reading of `sheet`, and `result` its last word. */
export function useStaffImport() {
  const [state, setState] = useState({});
  const { sheet, preview } = state;
  const onError = (error) => setState((current) => ({ ...current, failure: explain(error) }));

  const [read, isReading] = useAction(
    async (next) => setState({ sheet: next, preview: await previewImport(next) }),
    { onError },
  );
  const [start, isImporting] = useAction(
    async () => setState({ result: await importStaff(sheet) }),
    { onError },
  );

  function open(picked) {
    if (!picked) return;
    setState({});
    read(picked);
  }

  /** A field belongs to one column, so the column that had it loses it. */
  function remap(column, chosen) {
    const mapping = preview.columns.map(({ field }) => (field === chosen ? null : field));
    mapping[column] = chosen;
    read({ ...sheet, mapping });
  }

  const answer = (byRow) => read({ ...sheet, answers: { ...sheet.answers, ...byRow } });
  const choose = () => pickStaffSheet().then(open, onError);
  return { ...state, isReading, isImporting, choose, remap, answer, start };
}
