import { t } from '@muster/domain/words';
import { View } from 'react-native';
import { makeStyles, space } from '../theme';
import TabButton from './TabButton';
import { tabNamed, TABS } from './tabs';

export default function TabBar({ state, navigation, insets }) {
  const styles = useStyles();
  const openTab = tabNamed(state.routes[state.index].name);
  const activeName = openTab.under ?? openTab.name;

  return (
    <View
      role="tablist"
      aria-label={t('Sections')}
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, space.xs) }]}
    >
      {TABS.filter((tab) => !tab.under).map((tab) => (
        <TabButton
          key={tab.name}
          tab={tab}
          isActive={tab.name === activeName}
          style={styles.button}
          onPress={() => navigation.navigate(tab.name)}
        />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
  button: { flex: 1 },
}));
