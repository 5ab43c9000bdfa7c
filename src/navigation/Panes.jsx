import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useEscape } from '../hooks/useEscape';
import { useIsWide } from '../hooks/useIsWide';
import { OpenRouteContext, PaneContext, useRouter } from '../hooks/useRouter';
import { watchSearchKey } from '../services/device/page';
import { makeStyles, sizes } from '../theme';
import SideRail from './SideRail';
import { tabNamed, TABS } from './tabs';

/** The stack alone on a phone. On a wide screen, the rail and the tab's list stand beside it. */
export default function Panes({ state, children }) {
  const styles = useStyles();
  const { left, right } = useSafeAreaInsets();
  const router = useRouter();
  const isWide = useIsWide();
  const [tabsRoute, openRoute = null] = state.routes;
  const tab = tabNamed(getFocusedRouteNameFromRoute(tabsRoute)) ?? TABS[0];

  useEscape(() => openRoute && router.back());
  useEffect(() => watchSearchKey(() => router.openPath('/search')), [router]);

  return (
    <View style={[styles.panes, { paddingLeft: left, paddingRight: right }]}>
      {isWide && <SideRail activeTab={tab} />}
      {isWide && (
        <View role="region" aria-label={tab.name} style={styles.list}>
          <PaneContext value="list">
            <OpenRouteContext value={openRoute}>
              <tab.Screen />
            </OpenRouteContext>
          </PaneContext>
        </View>
      )}
      <View role="main" style={styles.detail}>
        {children}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  panes: { flex: 1, flexDirection: 'row', gap: 1, backgroundColor: colors.line },
  list: { width: sizes.pane, backgroundColor: colors.card },
  detail: { flex: 1 },
}));
