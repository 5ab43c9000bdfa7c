import { Component } from 'react';

const NEAR_END = 60;

const topOf = (element) => element.getBoundingClientRect().top;

/**
 * Keeps the row that `findRow()` gives in place while `rows` change, or stays at the end if it
 * `followsEnd`. A browser's own anchoring is off at that end. No hook runs just before a commit.
 */
export default class ScrollAnchor extends Component {
  getSnapshotBeforeUpdate(before) {
    const { scroller, rows, followsEnd, findRow } = this.props;
    if (rows === before.rows) return null;
    const { current: view } = scroller;
    if (followsEnd && before.hasLastRow && view.scrollTop > -NEAR_END)
      return () => view.scrollTop !== 0 && view.scrollTo({ top: 0 });

    const row = findRow();
    const top = row && topOf(row);
    return () => {
      const shift = row?.isConnected ? topOf(row) - top : 0;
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
