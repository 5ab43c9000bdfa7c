import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import AppFrame, { initialMetrics } from './src/components/common/AppFrame';
import CrashNotice from './src/components/common/CrashNotice';
import TapShield from './src/components/common/TapShield';
import ThemeProvider from './src/components/common/ThemeProvider';
import Toasts from './src/components/common/Toasts';
import Root from './src/navigation/Root';
import { FIRST_LISTS } from './src/redux/firstLists';
import { followSession } from './src/redux/followSession';
import { createStore } from './src/redux/store';

export default function App() {
  const [store] = useState(createStore);

  useEffect(() => store.dispatch(followSession(FIRST_LISTS)), [store]);

  return (
    <Provider store={store}>
      <SafeAreaProvider initialMetrics={initialMetrics}>
        <AppFrame>
          <ThemeProvider>
            <ErrorBoundary FallbackComponent={CrashNotice}>
              <Root />
            </ErrorBoundary>
            <Toasts />
            <TapShield />
          </ThemeProvider>
        </AppFrame>
      </SafeAreaProvider>
    </Provider>
  );
}
