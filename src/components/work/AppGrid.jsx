import { StyleSheet, View } from 'react-native';
import { useRouter } from '../../hooks/useRouter';
import { radius, space } from '../../theme';
import Card from '../common/Card';
import CountBadge from '../common/CountBadge';
import IconTile from '../common/IconTile';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import { APP_LOOKS } from './appLooks';

const APPS = [
  { key: 'reports', label: 'Reports', route: ['Reports'] },
  { key: 'tasks', label: 'Tasks', route: ['Tasks'] },
  { key: 'checkIn', label: 'Check-in', route: ['CheckIn'] },
  { key: 'mail', label: 'Mail', route: ['Mail'] },
  { key: 'leave', label: 'Leave', route: ['Requests', { kind: 'leave' }] },
  { key: 'expense', label: 'Expenses', route: ['Requests', { kind: 'expense' }] },
  { key: 'trip', label: 'Trips', route: ['Requests', { kind: 'trip' }] },
  { key: 'leads', label: 'Leads', route: ['Leads'] },
  { key: 'customers', label: 'Customers', route: ['Customers'] },
  { key: 'announcements', label: 'Announcements', route: ['Announcements'] },
  { key: 'orders', label: 'Sales', route: ['Sales'] },
  { key: 'approvals', label: 'Approvals', route: ['Approvals'] },
];

/** `counts` holds the badges, by app. */
export default function AppGrid({ counts }) {
  const router = useRouter();
  return (
    <Card padded style={styles.grid}>
      {APPS.map(({ key, label, route }) => (
        <Touchable
          key={key}
          label={counts[key] ? `${label}, ${counts[key]} waiting` : label}
          onPress={() => router.open(...route)}
          style={styles.tile}
        >
          <View>
            <IconTile {...APP_LOOKS[key]} size={46} />
            <CountBadge count={counts[key]} tone="red" style={styles.badge} />
          </View>
          <Text
            variant="tiny"
            weight="medium"
            centered
            maxFontSizeMultiplier={1.2}
            style={styles.label}
          >
            {label}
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
