import { useEffect, useState } from 'react';
import { Animated, Platform, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWide } from '../../hooks/useIsWide';
import { readPointer } from '../../services/device/page';
import { makeStyles, radius, space } from '../../theme';
import { noteTap } from '../../utils/lastTap';
import { KeyboardAvoidingView } from './keyboard';
import Layer from './Layer';
import PanelHeader from './PanelHeader';
import PointerMenu from './PointerMenu';

const RISE = { toValue: 0, duration: 160, useNativeDriver: Platform.OS !== 'web' };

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

  if (menu && isWide && pointer !== null) {
    return (
      <PointerMenu title={title} pointer={pointer} onClose={onClose}>
        {children}
      </PointerMenu>
    );
  }
  const shape = isWide ? styles.dialog : [styles.sheet, { paddingBottom: bottom + space.sm }];
  return (
    <Layer label={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, isWide && styles.centered]}>
        {/* With any tabIndex, the scrim would take the focus as the dialog opens. */}
        <Pressable
          aria-hidden
          tabIndex={null}
          onPress={onScrimPress}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View
          style={[styles.surface, shape, tall && styles.tall, { transform: [{ translateY }] }]}
        >
          {!isWide && <View style={styles.handle} />}
          <PanelHeader title={title} onClose={onClose} />
          <View style={[styles.content, padded && styles.padded]}>{children}</View>
        </Animated.View>
      </KeyboardAvoidingView>
    </Layer>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  centered: { justifyContent: 'center', alignItems: 'center' },
  surface: { maxHeight: '85%', backgroundColor: colors.card, overflow: 'hidden' },
  sheet: { borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  dialog: { width: 440, borderRadius: radius.sheet, paddingVertical: space.sm },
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
