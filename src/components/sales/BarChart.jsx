import { View } from 'react-native';
import { makeStyles, radius, useTheme } from '../../theme';
import Stack from '../common/Stack';
import Text from '../common/Text';

/** Each bar is `{ label, value, figure, tone }`. They lie flat, so that exact figures fit on a phone. */
export default function BarChart({ label, bars }) {
  const styles = useStyles();
  const { tones } = useTheme();
  const largest = Math.max(...bars.map(({ value }) => value)) || 1;
  const figureWidth = 8 * Math.max(...bars.map(({ figure }) => figure.length)) + 4;

  return (
    <Stack gap="sm" role="list" aria-label={label}>
      {bars.map((bar) => (
        <Stack key={bar.label} row gap="sm" role="listitem" accessible>
          <Text variant="caption" color="muted" style={styles.label}>
            {bar.label}
          </Text>
          <View style={styles.track}>
            <View
              style={[
                styles.bar,
                { width: `${(100 * bar.value) / largest}%`, backgroundColor: tones[bar.tone].ink },
              ]}
            />
          </View>
          <Text
            variant="caption"
            weight="semibold"
            style={[styles.figure, { minWidth: figureWidth }]}
          >
            {bar.figure}
          </Text>
        </Stack>
      ))}
    </Stack>
  );
}

const useStyles = makeStyles(({ tones }) => ({
  label: { minWidth: 68 },
  track: {
    flex: 1,
    borderRadius: radius.round,
    backgroundColor: tones.slate.tint,
    overflow: 'hidden',
  },
  bar: { height: 12, borderRadius: radius.round },
  figure: { textAlign: 'right' },
}));
