import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useIsWide } from '../hooks/useIsWide';
import { PaneContext } from '../hooks/panes';
import TabBar from './TabBar';
import { tabNamed, TABS } from './tabs';
import WhileFocused from './WhileFocused';

const Tab = createBottomTabNavigator();

const HomePane = ({ children }) =>
  useIsFocused() && (
    <PaneContext value="home">
      <View testID="home" style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </PaneContext>
  );

/** On a wide screen the tab's own screen is in the list pane, and this is the detail pane. */
function TabScene({ route }) {
  const { Home, Screen } = tabNamed(route.name);
  return useIsWide() ? (
    <HomePane>
      <Home />
    </HomePane>
  ) : (
    <WhileFocused>
      <Screen />
    </WhileFocused>
  );
}

export default function TabNavigator() {
  const isWide = useIsWide();
  return (
    <WhileFocused>
      <Tab.Navigator
        backBehavior="fullHistory"
        screenOptions={{ headerShown: false }}
        tabBar={(props) => !isWide && <TabBar {...props} />}
      >
        {TABS.map(({ name }) => (
          <Tab.Screen key={name} name={name} component={TabScene} />
        ))}
      </Tab.Navigator>
    </WhileFocused>
  );
}
