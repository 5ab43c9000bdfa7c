import { StyleSheet } from 'react-native';
import { useIsWide } from '../../hooks/useIsWide';
import BoundedTextInput from '../common/BoundedTextInput';

// Safari ends the composition before this key's event, and only the code tells that it was the IME's.
const IME_KEY_CODE = 229;

/** Enter sends, unless it confirms an IME word. Shift-Enter makes a new line. With no text, Up edits. */
export default function ComposerInput({ onSend, onEditLast, style, ...props }) {
  const isWide = useIsWide();

  function onKeyPress(event) {
    const { key, shiftKey, altKey, isComposing, keyCode } = event.nativeEvent;
    const act = { Enter: onSend, ArrowUp: props.value === '' && !altKey && onEditLast }[key];
    if (!act || shiftKey || isComposing || keyCode === IME_KEY_CODE) return;
    event.preventDefault();
    act();
  }

  return (
    <BoundedTextInput
      multiline
      rows={1}
      autoFocus={isWide}
      onKeyPress={onKeyPress}
      style={[style, styles.input]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ input: { fieldSizing: 'content', outlineStyle: 'none' } });
