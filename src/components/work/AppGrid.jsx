import { StyleSheet, View } from 'react-native';
import { useRouter } from '../../hooks/useRouter';
import { useTiles } from '../../hooks/useTiles';
import { radius, space } from '../../theme';
import Card from '../common/Card';
import CountBadge from '../common/CountBadge';
import IconTile from '../common/IconTile';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

/** `counts` holds the badges, by app. */
export default function AppGrid({ counts }) {
  const router = useRouter();
  const tiles = useTiles();
  return (
    <Card padded style={styles.grid}>
      {tiles.map(({ id, name, icon, tone, route }) => (
        <Touchable
          key={id}
          label={counts[id] ? `${name}, ${counts[id]} waiting` : name}
          onPress={() => router.open(...route)}
          style={styles.tile}
        >
          <View>
            <IconTile icon={icon} tone={tone} size={46} />
            <CountBadge count={counts[id]} tone="red" style={styles.badge} />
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
    width: '25%',
    minWidth: 78,
    flexGrow: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.sm,
    borderRadius: radius.field,
  },
  badge: { position: 'absolute', top: -6, right: -10 },
  // The longest name is wider than its tile, and borrows room from its neighbours.
  label: { width: 116 },
});
