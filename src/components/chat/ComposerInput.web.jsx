import { StyleSheet } from 'react-native';
import { useIsWide } from '../../hooks/useIsWide';
import BoundedTextInput from '../common/BoundedTextInput';

// Safari ends the composition before this key's event, and only the code tells that it was the IME's.
const IME_KEY_CODE = 229;

/** Enter sends, unless it confirms an IME word. Shift-Enter makes a new line. */
export default function ComposerInput({ onSend, style, ...props }) {
  const isWide = useIsWide();

  function onKeyPress(event) {
    const { key, shiftKey, isComposing, keyCode } = event.nativeEvent;
    if (key !== 'Enter' || shiftKey || isComposing || keyCode === IME_KEY_CODE) return;
    event.preventDefault();
    onSend();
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
