import { editsOf, undoOf } from '@muster/domain/rota/drafts';
import { startTransition, useRef, useState } from 'react';
import { rotaEdit } from '../../services/rota/rota';
import { tellFailure } from '../../utils/feedback';
import { useSend } from '../useSend';

const MOST_UNDONE = 50;

/** Changes drafts through the outbox, and keeps what undoes each step. */
export function useRotaEdits() {
  const send = useSend();
  const undos = useRef([]);
  const [mayUndo, setMayUndo] = useState(false);
  const apply = (edits) => send(rotaEdit, { edits }).catch(tellFailure);

  // The edit itself draws the rota again a moment later, and should not wait for the Undo button.
  function keep(steps) {
    undos.current = steps;
    startTransition(() => setMayUndo(steps.length > 0));
  }

  /** Returns whether there is anything to undo. */
  function remember(undo) {
    const isChange = Object.keys(undo).length > 0;
    if (isChange) keep([...undos.current, undo].slice(-MOST_UNDONE));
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
    if (undos.current.length === 0) return;
    apply(undos.current.at(-1));
    keep(undos.current.slice(0, -1));
  }

  return { edit, undo, remember, mayUndo };
}
