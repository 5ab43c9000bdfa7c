import { createContext } from 'react';

/**
 * Where a screen is shown: 'tab', 'list' (beside the detail), 'records' (a mini app's list, beside
 * its record), 'home' (the detail while nothing is open), 'detail' (first in it) or 'stacked'.
 */
export const PaneContext = createContext('tab');

/** The route that the list pane has open beside it. */
export const OpenRouteContext = createContext(null);

/** The route of the list in the 'records' pane. */
export const ListRouteContext = createContext(null);

/** True in a screen that a browser hides behind another. */
export const CoveredContext = createContext(false);
