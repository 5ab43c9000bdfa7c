import { qualifies } from '@muster/domain/duties';
import { t } from '@muster/domain/words';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import Avatar from '../components/common/Avatar';
import BrandMark from '../components/common/BrandMark';
import { useMe } from '../hooks/directory/usePeople';
import { useRouter } from '../hooks/useRouter';
import { makeStyles, sizes, space } from '../theme';
import TabButton from './TabButton';
import { TABS } from './tabs';

export default function SideRail({ activeTab }) {
  const styles = useStyles();
  const router = useRouter();
  const me = useMe();

  return (
    <SafeAreaView role="navigation" edges={['top', 'bottom']} style={styles.rail}>
      <BrandMark size={40} />
      <View
        role="tablist"
        aria-label={t('Sections')}
        aria-orientation="vertical"
        style={styles.tabs}
      >
        {TABS.filter(({ role = 'employee' }) => qualifies(me, role)).map((tab) => (
          <TabButton
            key={tab.name}
            tab={tab}
            isActive={tab === activeTab}
            onPress={() => router.openTab(tab.name)}
          />
        ))}
      </View>
      <Avatar member={me} />
    </SafeAreaView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  rail: {
    width: sizes.rail,
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
    backgroundColor: colors.card,
  },
  tabs: { flex: 1, alignSelf: 'stretch', gap: space.xs, paddingHorizontal: space.xs },
}));
