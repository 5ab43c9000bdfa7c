import { use } from 'react';
import { ActivityIndicator } from 'react-native';
import { colorOf, makeStyles, radius, sizes, space, useTheme } from '../../theme';
import Icon from './Icon';
import { LayoutContext } from './layout';
import Text from './Text';
import Touchable from './Touchable';

/** `variant` is 'filled', 'outlined' or 'text'. `grow` shares a row with its neighbours, and `fullWidth` is a row of a Card. */
export default function Button({
  label,
  icon,
  variant = 'filled',
  tone = 'brand',
  isBusy = false,
  disabled = false,
  grow = false,
  fullWidth = false,
  onPress,
}) {
  const styles = useStyles();
  const theme = useTheme();
  const isOnWidePage = use(LayoutContext) === 'page';
  const isFilled = variant === 'filled';
  const color = isFilled ? 'onBrand' : tone;
  const fill = isFilled && { backgroundColor: theme.tones[tone].ink };

  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[variant],
        fill,
        isOnWidePage && !fullWidth && styles.capped,
        grow && styles.grow,
        disabled && styles.disabled,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colorOf(theme, color)} />}
      {!isBusy && Boolean(icon) && <Icon path={icon} size={20} color={color} />}
      <Text
        variant={variant === 'text' ? 'label' : 'body'}
        weight="semibold"
        color={color}
        centered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.field,
    outlineOffset: 2,
  },
  outlined: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  text: { minHeight: sizes.target, paddingHorizontal: space.md },
  label: { flexShrink: 1 },
  capped: { maxWidth: 400 },
  grow: { flex: 1 },
  disabled: { opacity: 0.4 },
}));
