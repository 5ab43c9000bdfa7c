import { useState } from 'react';

/** On screen means wholly in view or, for a long row, filling this share of the view. */
export const ON_SCREEN_SHARE = 0.1;

/** The props that make a list tell `onIds` the set of keys on screen. A list takes them only once. */
export function useViewability(onIds) {
  const [props] = useState(() => ({
    viewabilityConfig: { viewAreaCoveragePercentThreshold: 100 * ON_SCREEN_SHARE },
    onViewableItemsChanged: ({ viewableItems }) =>
      onIds(new Set(viewableItems.map(({ key }) => key))),
  }));
  return props;
}

/** `[ids, props]`: the set of keys on screen, and the props that make a list report them. */
export function useIdsOnScreen() {
  const [ids, setIds] = useState(() => new Set());
  return [ids, useViewability(setIds)];
}
