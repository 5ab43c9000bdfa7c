import { useState } from 'react';

const STEPS = { ArrowUp: [-1, 0], ArrowDown: [1, 0], ArrowLeft: [0, -1], ArrowRight: [0, 1] };

const within = (index, length) => Math.max(Math.min(index, length - 1), 0);

const inOrder = (a, b) => [Math.min(a, b), Math.max(a, b)];

/** These never change, so a row is drawn again only when its own part of the selection does. */
function createCells(setState) {
  const nodes = new Map();
  let hasDragged = false;
  const select = (active, isExtending) =>
    setState(({ anchor }) => ({ anchor: isExtending ? anchor : active, active }));
  const open = () => setState((state) => ({ ...state, isOpen: true }));

  return {
    close: () => setState((state) => ({ ...state, isOpen: false })),

    moveTo(cell, isExtending) {
      select(cell, isExtending);
      nodes.get(cell.join())?.focus();
    },

    endDrag() {
      if (hasDragged) open();
      hasDragged = false;
    },

    propsAt: (...cell) => ({
      ref(node) {
        nodes.set(cell.join(), node);
      },
      onPointerDown({ shiftKey }) {
        hasDragged = false;
        select(cell, shiftKey);
      },
      onPointerEnter({ buttons, pointerType }) {
        if (buttons !== 1 || pointerType !== 'mouse') return;
        hasDragged = true;
        select(cell, true);
      },
      // A screen reader presses with no pointer.
      onPress: () =>
        setState((state) => ({
          ...(state.active?.join() === cell.join() ? state : { anchor: cell, active: cell }),
          isOpen: true,
        })),
    }),
  };
}

/**
 * A rectangle of cells, each `[row, column]`, chosen by a click, a drag or the arrow keys, and extended with
 * Shift. `rows` and `columns` are its first and last. It `isOpen` from a press until `cells.close()`.
 */
export function useCellSelection(rowCount, columnCount) {
  const [{ anchor, active, isOpen = false }, setState] = useState({});
  const [cells] = useState(() => createCells(setState));
  const inGrid = ([row, column]) => [within(row, rowCount), within(column, columnCount)];
  const to = inGrid(active ?? [0, 0]);
  const from = inGrid(anchor ?? to);

  /** Returns whether the key was an arrow. */
  function step({ key, shiftKey }) {
    if (!STEPS[key]) return false;
    cells.moveTo(inGrid(to.map((index, axis) => index + STEPS[key][axis])), shiftKey);
    return true;
  }

  return {
    cells,
    step,
    isOpen,
    isShown: Boolean(active),
    active: to,
    rows: inOrder(from[0], to[0]),
    columns: inOrder(from[1], to[1]),
  };
}
