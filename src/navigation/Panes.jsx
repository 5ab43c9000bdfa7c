import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useEscape } from '../hooks/useEscape';
import { useIsWide } from '../hooks/useIsWide';
import { ListRouteContext, OpenRouteContext, PaneContext } from '../hooks/panes';
import { useRouter } from '../hooks/useRouter';
import { watchSearchKey } from '../services/device/page';
import { makeStyles, sizes } from '../theme';
import GuardedScreen from './GuardedScreen';
import SideRail from './SideRail';
import { tabNamed, TABS } from './tabs';
import { useListRoute } from './useListRoute';

/** The stack alone on a phone. On a wide screen, the rail and the tab's list stand beside it. */
export default function Panes({ state, children }) {
  const styles = useStyles();
  const { left, right } = useSafeAreaInsets();
  const router = useRouter();
  const isWide = useIsWide();
  const [tabsRoute, ...opened] = state.routes;
  const [openRoute = null] = opened;
  const tab = tabNamed(getFocusedRouteNameFromRoute(tabsRoute)) ?? TABS[0];
  const listRoute = useListRoute(tab.Column ? opened : []);
  const isListAlone = listRoute !== null && listRoute.name === opened.at(-1).name;
  const { Column = tab.Screen } = tab;

  useEscape(() => openRoute && router.back());
  useEffect(() => watchSearchKey(() => router.openPath('/search')), [router]);

  return (
    <View style={[styles.panes, { paddingLeft: left, paddingRight: right }]}>
      {isWide && <SideRail activeTab={tab} />}
      {isWide && (
        <View
          role="region"
          aria-label={tab.title}
          style={[styles.list, tab.Column && styles.column]}
        >
          <PaneContext value="list">
            <OpenRouteContext value={listRoute ?? openRoute}>
              <Column />
            </OpenRouteContext>
          </PaneContext>
        </View>
      )}
      <View role="main" style={styles.panes}>
        <ListRouteContext value={listRoute}>
          {listRoute !== null && (
            <View testID="records" style={isListAlone ? styles.detail : styles.list}>
              <PaneContext value="records">
                <OpenRouteContext value={isListAlone ? null : opened.at(-1)}>
                  <GuardedScreen route={listRoute} />
                </OpenRouteContext>
              </PaneContext>
            </View>
          )}
          <View testID="detail" style={isListAlone ? styles.closed : styles.detail}>
            {children}
          </View>
        </ListRouteContext>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  panes: { flex: 1, flexDirection: 'row', gap: 1, backgroundColor: colors.line },
  list: { width: sizes.pane, backgroundColor: colors.card },
  column: { width: sizes.column },
  detail: { flex: 1 },
  closed: { width: 0, overflow: 'hidden' },
}));
