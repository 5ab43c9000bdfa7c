import { StyleSheet } from 'react-native';
import { Badge } from 'react-native-paper';
import { typography, useTheme } from '../../theme';

const MOST_SHOWN = 999;

export default function CountBadge({ count, tone = 'brand', style }) {
  const { colors, tones } = useTheme();
  if (!count) return null;

  return (
    <Badge
      size={22}
      maxFontSizeMultiplier={1.3}
      style={[styles.badge, { backgroundColor: tones[tone].ink, color: colors.onBrand }, style]}
    >
      {count > MOST_SHOWN ? `${MOST_SHOWN}+` : count}
    </Badge>
  );
}

const styles = StyleSheet.create({
  badge: {
    ...typography.badge,
    alignSelf: 'auto',
    flexShrink: 0,
    paddingHorizontal: 5,
  },
});
