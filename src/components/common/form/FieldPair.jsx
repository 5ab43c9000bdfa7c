import { Children, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../theme';
import { LayoutContext } from '../layout';

const NARROWEST = 160;

/** Fields side by side where they fit. `atOwnWidth` keeps each on one line, as a row of chips. */
export default function FieldPair({ atOwnWidth = false, children }) {
  const isStacked = use(LayoutContext) === 'form';
  return (
    <View style={styles.pair}>
      {Children.map(children, (field) => (
        <View style={[styles.field, atOwnWidth && styles.own, isStacked && styles.whole]}>
          {field}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.lg },
  own: { flexBasis: 'auto', minWidth: NARROWEST, maxWidth: '100%' },
  whole: { flexBasis: '100%' },
  field: { flexGrow: 1, flexBasis: NARROWEST },
});
