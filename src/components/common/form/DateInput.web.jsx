import { StyleSheet } from 'react-native';
import { space, typography, useTheme } from '../../../theme';
import { useInputStyles } from '../Input';

export default function DateInput({ label, mode, value, isInvalid, onChange }) {
  const { box, invalid } = useInputStyles();
  const { colors } = useTheme();
  const text = { ...typography.body, lineHeight: 'normal', color: colors.text };
  const style = StyleSheet.flatten([box, isInvalid && invalid, text, FRAME]);

  return (
    <input
      type={mode}
      aria-label={label}
      aria-invalid={isInvalid}
      value={value ?? ''}
      onChange={({ target }) => onChange(target.value)}
      style={style}
    />
  );
}

const FRAME = {
  boxSizing: 'border-box',
  width: '100%',
  paddingRight: space.md,
  borderStyle: 'solid',
};
