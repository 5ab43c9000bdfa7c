import { StyleSheet } from 'react-native';
import { useIsWide } from '../../hooks/useIsWide';
import Stack from './Stack';

/** Parts of a Page in two columns where they fit. Elsewhere, the `second` follows the first. */
export default function Columns({ second, children }) {
  const isWide = useIsWide();
  return (
    <Stack gap="lg" style={isWide && styles.columns}>
      <Stack gap="lg" style={isWide && styles.column}>
        {children}
      </Stack>
      <Stack gap="lg" style={isWide && styles.column}>
        {second}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start' },
  column: { flexGrow: 1, flexShrink: 1, flexBasis: 330 },
});
