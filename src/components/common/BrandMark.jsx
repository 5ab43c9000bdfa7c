import { useTheme } from '../../theme';
import { G, Path, Rect, Svg } from './svg';

export default function BrandMark({ size = 72 }) {
  const { colors, tones } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 72 72" aria-hidden>
      <Rect width={72} height={72} rx={20} fill={tones.brand.solid} />
      <G
        fill="none"
        stroke={colors.onSolid}
        strokeWidth={7}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d="M17 25v26M55 30v21" opacity={0.5} />
        <Path d="M17 25l17 18 21-24" />
      </G>
    </Svg>
  );
}
