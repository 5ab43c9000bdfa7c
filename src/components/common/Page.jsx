import { use } from 'react';
import { StyleSheet } from 'react-native';
import { useIsWide } from '../../hooks/useIsWide';
import { PaneContext } from '../../hooks/panes';
import { sizes, space } from '../../theme';
import { useRoomForFloatingButton } from './floatingButton';
import { KeyboardAwareScrollView } from './keyboard';
import { LayoutContext } from './layout';

/** Scrolling content with the page gutter, which keeps the focused field above the keyboard. */
export default function Page({ style, children }) {
  const room = useRoomForFloatingButton();
  const pane = use(PaneContext);
  const fillsPane = useIsWide() && pane !== 'tab' && pane !== 'list';
  return (
    <KeyboardAwareScrollView
      bottomOffset={96}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, !fillsPane && styles.column, room, style]}
    >
      <LayoutContext value={fillsPane ? 'page' : 'narrow'}>{children}</LayoutContext>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  column: { maxWidth: sizes.page },
  content: {
    flexGrow: 1,
    width: '100%',
    alignSelf: 'center',
    padding: space.lg,
    gap: space.lg,
  },
});
