import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { radius, space } from '../../theme';

/** `share` runs from 0 to 1. */
export const Meter = ({ label, share }) => (
  <View style={styles.track}>
    <ProgressBar aria-label={label} progress={share} style={styles.track} />
  </View>
);

const styles = StyleSheet.create({ track: { height: space.sm, borderRadius: radius.round } });
