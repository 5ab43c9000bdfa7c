import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { space, typography, useTheme } from '../../../theme';
import { useInputStyles } from '../Input';

// On the way to 2027 a browser reports the years 2, 20 and 202.
const UNFINISHED_YEAR = /^0\d{3}-/;

// Without it, a year takes six digits.
const LAST_DATE = '9999-12-31';

export default function DateInput({ label, mode, value, isInvalid, onChange }) {
  const { box, invalid } = useInputStyles();
  const { colors } = useTheme();
  const text = { ...typography.body, lineHeight: 'normal', color: colors.text };
  const style = StyleSheet.flatten([box, isInvalid && invalid, text, FRAME]);

  // Setting the value makes a browser forget the digits typed so far, and `value` may lag behind them.
  const [typed, setTyped] = useState(null);

  function type({ target }) {
    setTyped(target.value);
    onChange(UNFINISHED_YEAR.test(target.value) ? '' : target.value);
  }

  return (
    <input
      type={mode}
      aria-label={label}
      aria-invalid={isInvalid}
      max={mode === 'date' ? LAST_DATE : undefined}
      value={typed ?? value ?? ''}
      onChange={type}
      onBlur={() => setTyped(null)}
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
