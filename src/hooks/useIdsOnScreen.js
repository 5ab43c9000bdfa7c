import { useState } from 'react';

// On screen means wholly in view or, for a long message, filling a tenth of the view.
const viewabilityConfig = { viewAreaCoveragePercentThreshold: 10 };

/** `[ids, props]`: the set of keys on screen, and the props that make a list report them. */
export function useIdsOnScreen() {
  const [ids, setIds] = useState(() => new Set());
  const [props] = useState(() => ({
    viewabilityConfig,
    onViewableItemsChanged: ({ viewableItems }) =>
      setIds(new Set(viewableItems.map(({ key }) => key))),
  }));
  return [ids, props];
}
