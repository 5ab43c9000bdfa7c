import { use } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../../theme';
import { LayoutContext } from '../layout';
import Stack from '../Stack';
import Text from '../Text';

/** A control with its label above or, on a computer, beside it, and its error or hint below. */
export default function Field({ label, error, hint, children }) {
  const isBeside = use(LayoutContext) === 'form';
  return (
    <Stack gap="xs" style={isBeside && styles.row}>
      {(isBeside || label !== undefined) && (
        <Text variant="small" weight="semibold" style={isBeside && styles.label}>
          {label}
        </Text>
      )}
      <Stack gap="xs" grow={isBeside}>
        {children}
        {Boolean(error) && (
          <Text role="alert" variant="caption" color="red">
            {error.message}
          </Text>
        )}
        {!error && Boolean(hint) && (
          <Text variant="caption" color="muted">
            {hint}
          </Text>
        )}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.lg },
  label: { width: 150, paddingTop: space.md },
});
