import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import ListRow from './ListRow';
import { Meter } from './Meter';
import Text from './Text';

/** A ListRow that ends in how far something has got: in `words`, and as a `share` from 0 to 1. */
export default function ProgressRow({ words, share, ...row }) {
  const progress = (
    <View style={styles.progress}>
      <Text variant="caption" color="muted">
        {words}
      </Text>
      <View aria-hidden>
        <Meter share={share} />
      </View>
    </View>
  );
  return <ListRow {...row} trailing={words ? progress : undefined} />;
}

const styles = StyleSheet.create({ progress: { width: 150, gap: space.xs } });
