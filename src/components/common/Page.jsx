import { StyleSheet } from 'react-native';
import { sizes, space } from '../../theme';
import { useRoomForFloatingButton } from './floatingButton';
import { KeyboardAwareScrollView } from './keyboard';

/** Scrolling content with the page gutter, which keeps the focused field above the keyboard. */
export default function Page({ style, children }) {
  const room = useRoomForFloatingButton();
  return (
    <KeyboardAwareScrollView
      bottomOffset={96}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, room, style]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: sizes.page,
    alignSelf: 'center',
    padding: space.lg,
    gap: space.lg,
  },
});
