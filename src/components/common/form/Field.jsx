import Stack from '../Stack';
import Text from '../Text';

/** A control with its label above it, and its error or hint below. */
export default function Field({ label, error, hint, children }) {
  return (
    <Stack gap="xs">
      <Text variant="small" weight="semibold">
        {label}
      </Text>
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
  );
}
