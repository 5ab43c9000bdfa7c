import { t } from '@muster/domain/words';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useRouter } from '../../hooks/useRouter';
import { radius, space } from '../../theme';
import Card from '../common/Card';
import CountBadge from '../common/CountBadge';
import IconTile from '../common/IconTile';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

const FOUR_ACROSS_FROM = 360;

export const tileLabel = ({ name, count }) =>
  count ? t('{name}, {count} waiting', { name, count }) : name;

export default function AppGrid({ tiles }) {
  const router = useRouter();
  const width = useWindowDimensions().width < FOUR_ACROSS_FROM ? '33.3%' : '25%';
  return (
    <Card padded style={styles.grid}>
      {tiles.map(({ id, name, icon, tone, target, count }) => (
        <Touchable
          key={id}
          label={tileLabel({ name, count })}
          onPress={() => router.open(...target)}
          style={[styles.tile, { width }]}
        >
          <View>
            <IconTile icon={icon} tone={tone} size={46} />
            <CountBadge count={count} tone="red" style={styles.badge} />
          </View>
          <Text
            variant="tiny"
            weight="medium"
            centered
            maxFontSizeMultiplier={1.2}
            style={styles.label}
          >
            {name}
          </Text>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: space.xs },
  tile: {
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.sm,
    borderRadius: radius.field,
  },
  badge: { position: 'absolute', top: -6, right: -10 },
  // The longest name is wider than its tile, and borrows room from its neighbours.
  label: { width: 116 },
});
