import { Pressable } from 'react-native';
import { makeStyles } from '../../theme';
import { noteTap } from '../../utils/lastTap';

/**
 * Anything that can be pressed. On a computer, a right-click does what a long press does. A double
 * tap counts once, unless the control is `repeatable`: it stays in place, and is meant for quick taps.
 */
export default function Touchable({
  role = 'button',
  label,
  repeatable = false,
  onPress,
  onLongPress,
  style,
  ...props
}) {
  const styles = useStyles();

  function press(event) {
    if (!repeatable) noteTap(event);
    onPress?.(event);
  }

  function onContextMenu(event) {
    event.preventDefault();
    onLongPress();
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={press}
      onLongPress={onLongPress}
      onContextMenu={onLongPress && onContextMenu}
      style={({ hovered, pressed }) => [
        styles.base,
        hovered && styles.hovered,
        pressed && styles.pressed,
        style,
      ]}
      {...props}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  base: { outlineOffset: -2 },
  hovered: { backgroundColor: colors.hover },
  pressed: { backgroundColor: colors.pressed, opacity: 0.85 },
}));
