import {
  CommonActions,
  NavigationContainerRefContext,
  StackActions,
  useNavigation,
} from '@react-navigation/native';
import { createContext, use, useMemo } from 'react';

/** Where a screen is shown: 'tab', 'list' (beside the detail), 'detail' (first in it) or 'stacked'. */
export const PaneContext = createContext('tab');

/** The route that the list pane has open beside it. */
export const OpenRouteContext = createContext(null);

/** Navigation that means the same in both shells. */
export function useRouter() {
  const root = use(NavigationContainerRefContext);
  const screen = useNavigation();
  const pane = use(PaneContext);

  return useMemo(() => {
    function switchTo(name, params) {
      const state = root.getRootState();
      const routes = [state.routes[0], { name, params }];
      root.dispatch({ ...CommonActions.reset({ ...state, index: 1, routes }), target: state.key });
    }
    const push = (name, params) => root.dispatch(StackActions.push(name, params));
    // A slow submit may finish after its screen was left, and a double tap may open a screen twice.
    const ifOnTop =
      (move) =>
      (...args) =>
        screen.isFocused() && move(...args);

    return {
      open: pane === 'list' ? switchTo : ifOnTop(push),
      /** Opens a screen in place of all that are open. */
      switchTo,
      replace: ifOnTop((name, params) => root.dispatch(StackActions.replace(name, params))),
      openTab: (name) => root.dispatch(StackActions.popTo('Tabs', { screen: name })),
      back: ifOnTop(() => root.goBack()),
    };
  }, [root, screen, pane]);
}
