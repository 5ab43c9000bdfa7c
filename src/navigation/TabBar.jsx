import { View } from 'react-native';
import { makeStyles, space } from '../theme';
import TabButton from './TabButton';
import { TABS } from './tabs';

export default function TabBar({ state, navigation, insets }) {
  const styles = useStyles();
  const activeName = state.routes[state.index].name;

  return (
    <View
      role="tablist"
      aria-label="Sections"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, space.xs) }]}
    >
      {TABS.map((tab) => (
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
