import { mentionChoices } from '@muster/domain/chat/mentions';
import { useRef, useState } from 'react';
import { useSelector } from 'react-redux';

const ifMentioning = (text) => (text.includes('@') ? text : '');

/**
 * The caret's place in a composer's text, and the `mention` that is being typed there. In a text
 * with no `@`, neither a key nor a move redraws anything.
 */
export function useCaret({ selectText, readText, setText, mentionable }) {
  const caret = useRef(Infinity);
  const [mentionCaret, setMentionCaret] = useState(Infinity);
  const mentionText = useSelector((state) => ifMentioning(selectText(state)));

  function move(place) {
    caret.current = place;
    setMentionCaret(ifMentioning(readText()) ? place : Infinity);
  }

  function insert(piece, replacedLength = 0) {
    const text = readText();
    const place = Math.min(caret.current, text.length);
    const head = text.slice(0, place - replacedLength) + piece;
    setText(head + text.slice(place));
    move(head.length);
  }

  return { mention: mentionChoices(mentionText.slice(0, mentionCaret), mentionable), move, insert };
}
