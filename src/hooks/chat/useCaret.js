import { mentionChoices } from '@muster/domain/chat/mentions';
import { useRef, useState } from 'react';
import { useSelector } from 'react-redux';

const ifMentioning = (text) => (text.includes('@') ? text : '');

/**
 * The caret's place in a composer's text, and the `choices` for a mention being typed there. In a
 * text with no `@`, neither a key nor a move redraws anything.
 */
export function useCaret({ selectText, readText, setText, mentionable, pick }, input) {
  const caret = useRef(Infinity);
  const [mentionCaret, setMentionCaret] = useState(Infinity);
  const mentionText = useSelector((state) => ifMentioning(selectText(state)));

  function move(place) {
    caret.current = place;
    setMentionCaret(ifMentioning(readText()) ? place : Infinity);
  }

  function insertAt(end, piece, replacedLength = 0) {
    const text = readText();
    const place = Math.min(end, text.length);
    const head = text.slice(0, place - replacedLength) + piece;
    setText(head + text.slice(place));
    move(head.length);
    input.current.focus();
  }

  const { choices, length } = mentionChoices(mentionText.slice(0, mentionCaret), mentionable);
  return {
    move,
    insert: (piece) => insertAt(caret.current, piece),
    choices,
    completeMention({ id, name }) {
      insertAt(mentionCaret, `${name} `, length);
      pick({ id, name });
    },
  };
}
