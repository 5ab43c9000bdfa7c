import { StyleSheet, View } from 'react-native';
import { useRouter } from '../../hooks/useRouter';
import { radius, space } from '../../theme';
import Card from '../common/Card';
import CountBadge from '../common/CountBadge';
import IconTile from '../common/IconTile';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import { APP_LOOKS } from './appLooks';
import { APPS } from './apps';

/** `counts` holds the badges, by app. */
export default function AppGrid({ counts }) {
  const router = useRouter();
  return (
    <Card padded style={styles.grid}>
      {APPS.map(({ id, name, route }) => (
        <Touchable
          key={id}
          label={counts[id] ? `${name}, ${counts[id]} waiting` : name}
          onPress={() => router.open(...route)}
          style={styles.tile}
        >
          <View>
            <IconTile {...APP_LOOKS[id]} size={46} />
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
    flexGrow: 1,
    width: '25%',
    minWidth: 78,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.sm,
    borderRadius: radius.field,
  },
  badge: { position: 'absolute', top: -6, right: -10 },
  // The longest name is wider than its tile, and borrows room from its neighbours.
  label: { width: 116 },
});
