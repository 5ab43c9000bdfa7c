import { Pressable } from 'react-native';
import { makeStyles } from '../../theme';

/** Anything that can be pressed. On a computer, a right-click does what a long press does. */
export default function Touchable({ role = 'button', label, onLongPress, style, ...props }) {
  const styles = useStyles();

  function onContextMenu(event) {
    event.preventDefault();
    onLongPress();
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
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
