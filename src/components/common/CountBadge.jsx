import { StyleSheet, View } from 'react-native';
import { radius, useTheme } from '../../theme';
import Text from './Text';

const MOST_SHOWN = 999;

export default function CountBadge({ count, tone = 'brand', style }) {
  const { tones } = useTheme();
  if (!count) return null;

  return (
    <View style={[styles.badge, { backgroundColor: tones[tone].ink }, style]}>
      <Text variant="tiny" weight="bold" color="onBrand" maxFontSizeMultiplier={1.3}>
        {count > MOST_SHOWN ? `${MOST_SHOWN}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 22,
    minHeight: 22,
    paddingHorizontal: 5,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
