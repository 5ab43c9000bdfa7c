import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';

/** Children in a column, or a `row`, with a gap from the spacing scale. */
export default function Stack({
  gap = 'md',
  row = false,
  wrap = false,
  grow = false,
  style,
  ...props
}) {
  const layout = [{ gap: space[gap] }, row && styles.row, wrap && styles.wrap, grow && styles.grow];
  return <View style={[layout, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1 },
});
