import { Children, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../theme';
import { LayoutContext } from '../layout';

/** Fields side by side where they fit. */
export default function FieldPair({ children }) {
  const isStacked = use(LayoutContext) === 'form';
  return (
    <View style={styles.pair}>
      {Children.map(children, (field) => (
        <View style={[styles.field, isStacked && styles.whole]}>{field}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.lg },
  whole: { flexBasis: '100%' },
  field: { flexGrow: 1, flexBasis: 160 },
});
