import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import LinkedText from './LinkedText';
import Text from './Text';

/** `value` is a text or an element. */
export function Fact({ label, value }) {
  if (!value) return null;
  const isText = typeof value === 'string';
  return (
    <View style={!isText && styles.drawn}>
      <Text variant="caption" color="muted">
        {label}
      </Text>
      {isText ? <LinkedText selectable text={value} /> : value}
    </View>
  );
}

/** Labelled values for a padded Card, as `{ Label: value }`. Empty ones are left out. */
export default function Facts({ facts }) {
  return Object.entries(facts).map(([label, value]) => (
    <Fact key={label} label={label} value={value} />
  ));
}

const styles = StyleSheet.create({ drawn: { gap: space.xs } });
