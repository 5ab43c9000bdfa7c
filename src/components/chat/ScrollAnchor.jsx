import { Component } from 'react';
import { distanceFromEnd, findSteadyRow, scrollToEnd, topOf } from './scrollerView';

/** A reader who is this near the end is taken along by a new row, and by no other change. */
const NEAR_END = 60;

/**
 * Keeps what is on screen in place while the drawn `rows` change, or stays at the end if it `followsEnd`.
 * A browser's own anchoring is off at that end. It is a class, as no hook runs just before a commit.
 */
export default class ScrollAnchor extends Component {
  getSnapshotBeforeUpdate(before) {
    const { scroller, rows, followsEnd } = this.props;
    if (rows === before.rows) return null;
    const { current: view } = scroller;
    const hasNewRow = rows.at(-1).key !== before.rows.at(-1).key;
    if (followsEnd && before.hasLastRow && distanceFromEnd(view) < (hasNewRow ? NEAR_END : 1))
      return () => distanceFromEnd(view) > 0 && scrollToEnd(view);

    const row = findSteadyRow(view);
    const top = topOf(row);
    return () => {
      const shift = row.isConnected ? topOf(row) - top : 0;
      // Any scroll by script would stop a finger's fling.
      if (Math.abs(shift) >= 1) view.scrollBy({ top: shift });
    };
  }

  componentDidUpdate(_props, _state, restore) {
    restore?.();
  }

  render() {
    return this.props.children;
  }
}
