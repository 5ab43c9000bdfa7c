import { Platform, StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useTheme } from '../../theme';
import { withPressHandlers } from './pressHandlers';

// A phone keeps the ripple within round corners only by clipping the whole control.
const needsClipping = (style) =>
  Platform.OS !== 'web' && StyleSheet.flatten(style)?.borderRadius > 0;

/** Anything that can be pressed. */
export default function Touchable({ role = 'button', label, style, children, ...props }) {
  const { colors } = useTheme();
  return (
    <TouchableRipple
      role={role}
      aria-label={label}
      rippleColor={colors.pressed}
      borderless={needsClipping(style)}
      style={[styles.base, style]}
      {...withPressHandlers(props)}
    >
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({ base: { outlineOffset: -2 } });
