import {
  CommonActions,
  findFocusedRoute,
  LinkingContext,
  NavigationContainerRefContext,
  StackActions,
  useNavigation,
} from '@react-navigation/native';
import { use, useMemo } from 'react';
import { ListRouteContext, PaneContext } from './panes';
import { isWideNow } from './useIsWide';

/** Navigation that means the same in both shells. */
export function useRouter() {
  const root = use(NavigationContainerRefContext);
  const screen = useNavigation();
  const pane = use(PaneContext);
  const listRoute = use(ListRouteContext);
  const { options: linking } = use(LinkingContext);

  return useMemo(() => {
    function showOnly(...opened) {
      const state = root.getRootState();
      const routes = [state.routes[0], ...opened];
      root.dispatch({
        ...CommonActions.reset({ ...state, index: opened.length, routes }),
        target: state.key,
      });
    }
    const switchTo = (name, params) => showOnly({ name, params });
    const openBeside = (name, params) => showOnly(listRoute, { name, params });
    const push = (name, params) => root.dispatch(StackActions.push(name, params));
    // A slow submit may finish after its screen was left, and a double tap may open a screen twice.
    const ifOnTop =
      (move) =>
      (...args) =>
        screen.isFocused() && move(...args);

    const openScreen = { list: switchTo, records: openBeside }[pane] ?? ifOnTop(push);
    const openTab = (name) => root.dispatch(StackActions.popTo('Tabs', { screen: name }));

    const stateAt = (path) => linking.getStateFromPath(path, linking.config);
    function isShowing(path) {
      const state = stateAt(path);
      const [wanted, shown] = [state && findFocusedRoute(state), root.getCurrentRoute()];
      const covering = isWideNow() ? [] : (linking.followedParamOf(shown?.name) ?? []);
      const names = Object.keys({ ...wanted?.params }).concat(covering);
      return (
        wanted?.name === shown?.name &&
        names.every((name) => wanted.params?.[name] === shown.params?.[name])
      );
    }
    // A newer server may name a path that this version of the app lacks.
    function openPath(path) {
      const state = stateAt(path);
      if (!state || isShowing(path)) return;
      const { name, params } = findFocusedRoute(state);
      if (state.routes.length === 1) openTab(name);
      else openScreen(name, params);
    }

    return {
      open: openScreen,
      /** Opens an address within the app, such as a notice's. */
      openPath,
      isShowing,
      /** Opens a screen in place of all that are open. */
      switchTo,
      replace: ifOnTop((name, params) => root.dispatch(StackActions.replace(name, params))),
      openTab,
      setParams: (params) => screen.setParams(params),
      back: ifOnTop(() => pane !== 'home' && root.goBack()),
    };
  }, [root, screen, pane, listRoute, linking]);
}
