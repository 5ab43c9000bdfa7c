import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { StatusBar } from 'expo-status-bar';
import { Fragment, memo, useMemo } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useHeldFor } from '../hooks/useHeldFor';
import { useIsWide } from '../hooks/useIsWide';
import { useTheme } from '../theme';
import { laterScreen } from './laterScreen';
import { linking } from './linking';
import Panes from './Panes';
import { ROUTES } from './routes';
import RouteScene from './RouteScene';
import TabNavigator from './TabNavigator';

const Stack = createStackNavigator();

const BackgroundScreen = laterScreen('Background', Fragment);

// It loads the later screens, which must not hold up the first one's paint.
const BACKGROUND_AFTER = 100;

const Background = () => useHeldFor(true, BACKGROUND_AFTER) && <BackgroundScreen />;

const renderPanes = (props) => <Panes {...props} />;

function Shell() {
  const { dark, colors } = useTheme();
  const isWide = useIsWide();
  const theme = useMemo(() => ({ ...DefaultTheme, dark, colors }), [dark, colors]);
  const screenOptions = {
    headerShown: false,
    cardStyle: styles.card,
    // These two would hide a covered screen by `display: none`, where a list finds room for every row.
    detachPreviousScreen: !isWide && Platform.OS !== 'web',
    ...(isWide && { animation: 'none' }),
  };

  return (
    <NavigationContainer linking={linking} theme={theme} documentTitle={{ enabled: false }}>
      <StatusBar style={isWide ? 'auto' : 'light'} />
      <Stack.Navigator layout={renderPanes} screenOptions={screenOptions}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {ROUTES.map(({ name }) => (
          <Stack.Screen key={name} name={name} component={RouteScene} />
        ))}
      </Stack.Navigator>
      <Background />
    </NavigationContainer>
  );
}

export default memo(Shell);

// Without this, a browser lets the card grow with its content, and a list mounts every row.
const styles = StyleSheet.create({ card: { flex: 1 } });
