// A range is `{ from, to }`: the part of a long list that is drawn, with `to` just past its last row.

/** Rows that are drawn beyond each edge of the screen, and how many join them at a time. */
const AHEAD = 20;
const STEP = 3;

/** Rows further from the screen than this are let go once it rests. */
const KEPT = 80;

/** So many rows from `startIndex` on or, with -1, at the end. */
export function firstRange(length, count, startIndex = -1) {
  const from = startIndex < 0 ? Math.max(length - count, 0) : startIndex;
  return { from, to: Math.min(from + count, length) };
}

/** With later rows or, when there are none, earlier ones. */
export const widened = ({ from, to }, length) =>
  to < length ? { from, to: Math.min(to + STEP, length) } : { from: Math.max(from - STEP, 0), to };

/** One step nearer to what should be drawn around the range that is `onScreen`. */
export function steppedTo(onScreen, { from, to }, length, mayShrink) {
  function next(beyond, available) {
    const wanted = Math.min(AHEAD, available);
    if (beyond < wanted) return Math.min(beyond + STEP, wanted);
    return mayShrink && beyond > KEPT ? wanted : beyond;
  }
  return {
    from: onScreen.from - next(onScreen.from - from, onScreen.from),
    to: onScreen.to + next(to - onScreen.to, length - onScreen.to),
  };
}

/** Where the rows of a range over `oldIds` are among `ids`, or null if all are gone. */
export function carriedOver({ from, to }, oldIds, ids, followsEnd) {
  const drawn = new Set(oldIds.slice(from, to));
  const isDrawn = (id) => drawn.has(id);
  if (!ids.some(isDrawn)) return null;
  return {
    // The first row shrinks when earlier ones come. With none drawn above, all would move up.
    from: Math.max(ids.findIndex(isDrawn) - (from === 0 ? STEP : 0), 0),
    to: followsEnd && to === oldIds.length ? ids.length : ids.findLastIndex(isDrawn) + 1,
  };
}
