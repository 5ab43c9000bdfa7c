import { useEffect, useState } from 'react';
import { Animated, Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWide } from '../../hooks/useIsWide';
import { makeStyles, radius, space } from '../../theme';
import { noteTap } from '../../utils/lastTap';
import { FloatingButtonContext } from './floatingButton';
import { KeyboardAvoidingView } from './keyboard';
import PanelHeader from './PanelHeader';
import TapShield from './TapShield';
import Toasts from './Toasts';

const RISE = { toValue: 0, duration: 160, useNativeDriver: Platform.OS !== 'web' };

/**
 * A bottom sheet on a phone and a dialog on a computer. Render it only while it is open.
 * `tall` gives a list its room, and `padded` gives other content the gutter.
 */
export default function Sheet({ title, tall = false, padded = false, onClose, children }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const isWide = useIsWide();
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
          <View style={[styles.content, padded && styles.padded]}>
            <FloatingButtonContext value={false}>{children}</FloatingButtonContext>
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
      <Toasts />
      <TapShield />
    </Modal>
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
