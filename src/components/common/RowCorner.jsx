import { StyleSheet } from 'react-native';
import Stack from './Stack';
import Text from './Text';

/** For a ListRow's `trailing`: a small text, such as a time, above any pill. */
export default function RowCorner({ text, children }) {
  return (
    <Stack gap="xs" style={styles.corner}>
      <Text variant="tiny" color="muted">
        {text}
      </Text>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({ corner: { alignItems: 'flex-end' } });
