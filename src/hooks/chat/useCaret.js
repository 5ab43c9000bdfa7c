import { mentionChoices } from '@muster/domain/chat/mentions';
import { useRef, useState } from 'react';

/** The caret's place in `text`, and the `mention` that is being typed there. It starts at the end. */
export function useCaret(text, mentionable) {
  const caret = useRef(Infinity);
  // Only a mention shows where the caret is, so without one a move redraws nothing.
  const [drawnCaret, setDrawnCaret] = useState(Infinity);

  function moveCaret(place) {
    caret.current = place;
    setDrawnCaret(text.includes('@') ? place : Infinity);
  }

  return {
    mention: mentionChoices(text.slice(0, drawnCaret), mentionable),
    moveCaret,
    /** The text with `piece` in place of the `replacedLength` characters before the caret. */
    withInserted(piece, replacedLength = 0) {
      const place = Math.min(caret.current, text.length);
      const head = text.slice(0, place - replacedLength) + piece;
      moveCaret(head.length);
      return head + text.slice(place);
    },
  };
}
