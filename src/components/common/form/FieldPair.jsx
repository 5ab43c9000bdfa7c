import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../theme';

/** Fields side by side where they fit. */
export default function FieldPair({ children }) {
  return (
    <View style={styles.pair}>
      {Children.map(children, (field) => (
        <View style={styles.field}>{field}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.lg },
  field: { flexGrow: 1, flexBasis: 160 },
});
