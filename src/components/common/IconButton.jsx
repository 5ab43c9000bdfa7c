import { StyleSheet } from 'react-native';
import { IconButton as PaperIconButton } from 'react-native-paper';
import { setTooltip } from '../../services/device/page';
import { radius, sizes, useTheme } from '../../theme';
import Icon from './Icon';
import { withPressHandlers } from './pressHandlers';

/** `variant` is 'plain', 'tinted' or 'filled'. The last two take a tone as their `color`. */
export default function IconButton({
  icon,
  label,
  variant = 'plain',
  color = variant === 'plain' ? 'muted' : 'brand',
  size = 24,
  ...props
}) {
  const { tones, colors } = useTheme();
  const fills = { tinted: tones[color]?.tint, filled: tones[color]?.ink };
  const shape = { borderRadius: variant === 'tinted' ? radius.field : radius.round };

  return (
    <PaperIconButton
      ref={(node) => setTooltip(node, label)}
      accessibilityLabel={label}
      icon={() => <Icon path={icon} size={size} color={variant === 'filled' ? 'onBrand' : color} />}
      rippleColor={colors.pressed}
      hitSlop={0}
      style={[styles.button, shape, { backgroundColor: fills[variant] ?? 'transparent' }]}
      contentStyle={[styles.content, shape]}
      {...withPressHandlers(props)}
    />
  );
}

const styles = StyleSheet.create({
  button: { width: sizes.target, height: sizes.target, margin: 0 },
  content: { outlineOffset: -2 },
});
