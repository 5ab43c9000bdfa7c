import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../theme';

const HEIGHT = 28;
const STEP = 5;

function barAt(digit, index) {
  const length = 1 + Number(digit) * 2.6;
  return `M${(index + 0.5) * STEP} ${(HEIGHT - length) / 2}v${length}`;
}

/** A bar for each digit of `waveform`, coloured up to `progress`. Two paths draw them all. */
export default function Waveform({ waveform, progress }) {
  const { colors } = useTheme();
  const bars = Array.from(waveform, barAt);
  const played = Math.round(progress * bars.length);
  const line = { strokeWidth: 3, strokeLinecap: 'round' };

  return (
    <Svg
      aria-hidden
      width="100%"
      height={HEIGHT}
      viewBox={`0 0 ${bars.length * STEP} ${HEIGHT}`}
      preserveAspectRatio="none"
      style={styles.drawing}
    >
      <Path d={bars.slice(0, played).join('')} stroke={colors.primary} {...line} />
      <Path d={bars.slice(played).join('')} stroke={colors.border} {...line} />
    </Svg>
  );
}

const styles = StyleSheet.create({ drawing: { pointerEvents: 'none' } });
