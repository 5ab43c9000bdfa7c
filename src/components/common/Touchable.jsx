import { Pressable } from 'react-native';
import { makeStyles } from '../../theme';
import { withPressHandlers } from './pressHandlers';

/** Anything that can be pressed. */
export default function Touchable({ role = 'button', label, style, ...props }) {
  const styles = useStyles();
  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({ hovered, pressed }) => [
        styles.base,
        hovered && styles.hovered,
        pressed && styles.pressed,
        style,
      ]}
      {...withPressHandlers(props)}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  base: { outlineOffset: -2 },
  hovered: { backgroundColor: colors.hover },
  pressed: { backgroundColor: colors.pressed, opacity: 0.85 },
}));
