import { editsOf, undoOf } from '@muster/domain/rota/drafts';
import { useState } from 'react';
import { rotaEdit } from '../../services/rota/rota';
import { tellFailure } from '../../utils/feedback';
import { useSend } from '../useSend';

const MOST_UNDONE = 50;

/** Changes drafts through the outbox, and keeps what undoes each step. */
export function useRotaEdits() {
  const send = useSend();
  const [undos, setUndos] = useState([]);
  const apply = (edits) => send(rotaEdit, { edits }).catch(tellFailure);

  /** Returns whether there is anything to undo. */
  function remember(undo) {
    const isChange = Object.keys(undo).length > 0;
    if (isChange) setUndos((earlier) => [...earlier, undo].slice(-MOST_UNDONE));
    return isChange;
  }

  /** Applies `editOf(row)` to each of these lines. Returns whether anything changed. */
  function edit(lines, editOf) {
    const rows = lines.map(({ row }) => row);
    const edits = editsOf(rows, editOf);
    const isChange = remember(editsOf(rows, (row) => undoOf(edits[row.member.id] ?? {}, row)));
    if (isChange) apply(edits);
    return isChange;
  }

  function undo() {
    if (undos.length === 0) return;
    apply(undos.at(-1));
    setUndos(undos.slice(0, -1));
  }

  return { edit, undo, remember, mayUndo: undos.length > 0 };
}
