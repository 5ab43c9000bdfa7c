import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { radius, space } from '../../theme';
import Card from '../common/Card';
import Text from '../common/Text';

/** `share` runs from 0 to 1. */
export const Meter = ({ label, share }) => (
  <View style={styles.track}>
    <ProgressBar aria-label={label} progress={share} style={styles.track} />
  </View>
);

export default function ProgressCard({ title, label, share, hint }) {
  return (
    <Card padded>
      <Text variant="heading">{`${title} ${Math.round(share * 100)}%`}</Text>
      <Meter label={label} share={share} />
      <Text variant="small" color="muted">
        {hint}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ track: { height: space.sm, borderRadius: radius.round } });
