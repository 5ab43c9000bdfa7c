import { t } from '@muster/domain/words';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import CountBadge from '../components/common/CountBadge';
import Icon from '../components/common/Icon';
import Text from '../components/common/Text';
import Touchable from '../components/common/Touchable';
import { makeStyles, radius, space, useTheme } from '../theme';

export default function TabButton({ tab, isActive, style, onPress }) {
  const styles = useStyles();
  const { tones } = useTheme();
  const count = useSelector((state) => tab.selectCount?.(state) ?? 0);
  const color = isActive ? tab.tone : 'muted';

  return (
    <Touchable
      role="tab"
      label={count > 0 ? t('{title}, {count} new', { title: tab.title, count }) : tab.title}
      aria-selected={isActive}
      onPress={onPress}
      style={[styles.button, style]}
    >
      <View style={[styles.pill, isActive && { backgroundColor: tones[tab.tone].tint }]}>
        <Icon path={isActive ? tab.activeIcon : tab.icon} color={color} />
        <CountBadge count={count} tone="red" style={styles.badge} />
      </View>
      <Text
        variant="tiny"
        weight={isActive ? 'bold' : 'medium'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {tab.title}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  button: { alignItems: 'center', gap: 2, paddingVertical: space.sm, borderRadius: radius.field },
  pill: {
    width: 56,
    height: 32,
    borderRadius: radius.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: { position: 'absolute', top: -6, left: 33, boxShadow: `0 0 0 2px ${colors.card}` },
}));
