import { useState } from 'react';
import { makeStyles, radius, space, typography, useTheme } from '../../theme';
import BoundedTextInput from './BoundedTextInput';
import Icon from './Icon';
import Stack from './Stack';

export default function Input({
  label,
  icon,
  trailing,
  isInvalid = false,
  quiet = false,
  short = false,
  onBlur,
  ...props
}) {
  const styles = useInputStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Stack
      row
      gap="sm"
      style={[
        styles.box,
        quiet && styles.quiet,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
      ]}
    >
      {Boolean(icon) && <Icon path={icon} size={20} />}
      <BoundedTextInput
        aria-label={label}
        aria-invalid={isInvalid}
        placeholderTextColor={colors.muted}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        style={[styles.input, props.multiline && styles.multiline, short && styles.short]}
        {...props}
      />
      {trailing}
    </Stack>
  );
}

/** Also for controls that should look like an input. */
export const useInputStyles = makeStyles(({ colors }) => ({
  box: {
    minHeight: 48,
    paddingLeft: space.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.field,
    backgroundColor: colors.card,
  },
  quiet: { borderColor: colors.line },
  focused: { borderColor: colors.primary, boxShadow: `inset 0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.error, boxShadow: `inset 0 0 0 1px ${colors.error}` },
  input: {
    ...typography.body,
    flex: 1,
    minWidth: 0,
    paddingVertical: space.md,
    paddingRight: space.md,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 112, textAlignVertical: 'top' },
  short: { minHeight: 0 },
}));
