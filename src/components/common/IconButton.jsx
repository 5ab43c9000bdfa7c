import { StyleSheet } from 'react-native';
import { radius, sizes, useTheme } from '../../theme';
import Icon from './Icon';
import Touchable from './Touchable';

/** `variant` is 'plain', 'tinted' or 'filled'. The last two take a tone as their `color`. */
export default function IconButton({
  icon,
  variant = 'plain',
  color = variant === 'plain' ? 'muted' : 'brand',
  size = 24,
  disabled = false,
  ...props
}) {
  const tone = useTheme().tones[color];
  const fill = {
    tinted: { backgroundColor: tone?.tint, borderRadius: radius.field },
    filled: { backgroundColor: tone?.ink },
  };

  return (
    <Touchable
      disabled={disabled}
      style={[styles.button, fill[variant], disabled && styles.disabled]}
      {...props}
    >
      <Icon path={icon} size={size} color={variant === 'filled' ? 'onBrand' : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.target,
    height: sizes.target,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.4 },
});
