import { View } from 'react-native';
import LinkedText from './LinkedText';
import Text from './Text';

/** Labelled values for a padded Card, as `{ Label: text }`. Empty ones are left out. */
export default function Facts({ facts }) {
  return Object.entries(facts)
    .filter(([, text]) => text)
    .map(([label, text]) => (
      <View key={label}>
        <Text variant="caption" color="muted">
          {label}
        </Text>
        <LinkedText selectable text={text} />
      </View>
    ));
}
