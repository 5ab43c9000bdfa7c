import { useEffect, useState } from 'react';
import { Animated, Dimensions, Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWide } from '../../hooks/useIsWide';
import { readPointer } from '../../services/device/page';
import { makeStyles, radius, space } from '../../theme';
import { noteTap } from '../../utils/lastTap';
import { FloatingButtonContext } from './floatingButton';
import { KeyboardAvoidingView } from './keyboard';
import { LayoutContext } from './layout';
import PanelHeader from './PanelHeader';
import TapShield from './TapShield';
import Toasts from './Toasts';

const RISE = { toValue: 0, duration: 160, useNativeDriver: Platform.OS !== 'web' };

const MENU_WIDTH = 320;

/** Beside a point, on the side that has more room. */
function placeAt({ x, y }) {
  const { width, height } = Dimensions.get('window');
  return {
    left: x + MENU_WIDTH > width ? x - MENU_WIDTH : x,
    ...(y > height / 2 ? { bottom: height - y } : { top: y }),
    maxHeight: Math.max(y, height - y) - space.sm,
  };
}

/**
 * A bottom sheet on a phone and a dialog on a computer. Render it only while it is open.
 * `tall` gives a list its room, and `padded` gives other content the gutter. On a computer, a `menu`
 * opens at the pointer.
 */
export default function Sheet({
  title,
  tall = false,
  padded = false,
  menu = false,
  onClose,
  children,
}) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const isWide = useIsWide();
  const [pointer] = useState(readPointer);
  const isAtPointer = menu && isWide && pointer !== null;
  const [translateY] = useState(() => new Animated.Value(isWide ? 0 : 48));

  useEffect(() => {
    const rise = Animated.timing(translateY, RISE);
    rise.start();
    return () => rise.stop();
  }, [translateY]);

  function onScrimPress(event) {
    noteTap(event);
    onClose();
  }

  const shape = isWide ? styles.dialog : [styles.sheet, { paddingBottom: bottom + space.sm }];
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, isWide && styles.centered, isAtPointer && styles.clear]}
      >
        {/* With any tabIndex, the scrim would take the focus as the dialog opens. */}
        <Pressable
          aria-hidden
          tabIndex={null}
          onPress={onScrimPress}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View
          style={[
            styles.surface,
            shape,
            isAtPointer && [styles.menu, placeAt(pointer)],
            tall && styles.tall,
            { transform: [{ translateY }] },
          ]}
        >
          {!isWide && <View style={styles.handle} />}
          {!isAtPointer && <PanelHeader title={title} onClose={onClose} />}
          <View style={[styles.content, padded && styles.padded]}>
            <FloatingButtonContext value={false}>
              <LayoutContext value="narrow">{children}</LayoutContext>
            </FloatingButtonContext>
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
      <Toasts />
      <TapShield />
    </Modal>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  centered: { justifyContent: 'center', alignItems: 'center' },
  surface: { maxHeight: '85%', backgroundColor: colors.card, overflow: 'hidden' },
  sheet: { borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  dialog: { width: 440, borderRadius: radius.sheet, paddingVertical: space.sm },
  clear: { backgroundColor: 'transparent' },
  menu: {
    position: 'absolute',
    width: MENU_WIDTH,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.line,
    ...shadows.high,
  },
  tall: { height: 560 },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginTop: 10,
    borderRadius: radius.round,
    backgroundColor: colors.pressed,
  },
  content: { flexGrow: 1, flexShrink: 1 },
  padded: { paddingHorizontal: space.lg, paddingBottom: space.sm, gap: space.lg },
}));
