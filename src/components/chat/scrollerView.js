// A `view` is the browser's scrolling element. Its one child holds the rows.
import { ON_SCREEN_SHARE } from '../../hooks/useIdsOnScreen';

export const topOf = (element) => element.getBoundingClientRect().top;

// A reversed column's scroll position is 0 at its end, and negative above that.
export const scrollToTop = (view) => view.scrollTo({ top: -view.scrollHeight });
export const scrollToEnd = (view) => view.scrollTo({ top: 0 });
export const distanceFromEnd = (view) => -view.scrollTop;

/** The range of the drawn rows that count as on screen. */
export function measureOnScreen(view) {
  const { top, bottom, height } = view.getBoundingClientRect();
  const elements = [...view.firstChild.children];
  function isOnScreen(element) {
    const row = element.getBoundingClientRect();
    const shown = Math.min(row.bottom, bottom) - Math.max(row.top, top);
    return shown > 0 && shown >= Math.min(row.height - 1, height * ON_SCREEN_SHARE);
  }
  const from = Math.max(elements.findIndex(isOnScreen), 0);
  let to = from;
  while (to < elements.length && isOnScreen(elements[to])) to += 1;
  return { from, to };
}

/** The second row on screen, since an earlier page may take the first one's day and sender away. */
export function findSteadyRow(view) {
  const { from, to } = measureOnScreen(view);
  return view.firstChild.children[to - from > 1 ? from + 1 : from];
}

/** The first tab stop that is not above the screen. */
export const findTabStop = (view) =>
  [...view.querySelectorAll('[tabindex="0"]')].find((stop) => topOf(stop) >= topOf(view));
