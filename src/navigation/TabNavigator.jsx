import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import BlankSlate from '../components/common/BlankSlate';
import { useIsWide } from '../hooks/useIsWide';
import TabBar from './TabBar';
import { tabNamed, TABS } from './tabs';
import WhileFocused from './WhileFocused';

const Tab = createBottomTabNavigator();

/** On a wide screen the tab's own screen is in the list pane, and this is the empty detail pane. */
function TabScene({ route }) {
  const { name, icon, tone, hint, Screen } = tabNamed(route.name);
  const isWide = useIsWide();
  return (
    <WhileFocused>
      {isWide ? <BlankSlate icon={icon} tone={tone} title={name} message={hint} /> : <Screen />}
    </WhileFocused>
  );
}

export default function TabNavigator() {
  const isWide = useIsWide();
  return (
    <Tab.Navigator
      backBehavior="fullHistory"
      screenOptions={{ headerShown: false }}
      tabBar={(props) =>
        !isWide && (
          <WhileFocused>
            <TabBar {...props} />
          </WhileFocused>
        )
      }
    >
      {TABS.map(({ name }) => (
        <Tab.Screen key={name} name={name} component={TabScene} />
      ))}
    </Tab.Navigator>
  );
}
