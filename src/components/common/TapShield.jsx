import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes } from '../../theme';
import { readLastTap, watchLastTap } from '../../utils/lastTap';

const keepFocus = (event) => event.preventDefault();

/**
 * Covers the spot of a tap for a moment, so that a second tap cannot reach whatever has taken the
 * first one's place. A modal covers the app's shield, so each has its own.
 */
export default function TapShield() {
  const tap = useSyncExternalStore(watchLastTap, readLastTap);
  if (!tap) return null;
  return (
    <View style={styles.frame}>
      <View
        testID="tap-shield"
        onStartShouldSetResponder={() => true}
        onMouseDown={keepFocus}
        style={[styles.shield, { left: tap.x, top: tap.y }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'box-none' },
  shield: {
    position: 'absolute',
    width: sizes.target,
    height: sizes.target,
    margin: -sizes.target / 2,
    cursor: 'pointer',
  },
});
