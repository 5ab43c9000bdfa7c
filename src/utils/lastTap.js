// Longer than a double tap or click, and shorter than it takes to read a new control and choose it.
const SHIELDED_FOR = 450;

const watchers = new Set();
let lastTap = null;
let timer;

function report(tap) {
  lastTap = tap;
  watchers.forEach((watcher) => watcher());
}

/** Takes a press's event. One by a key or a screen reader has no place. */
export function noteTap(event) {
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  if (!x && !y) return;
  clearTimeout(timer);
  timer = setTimeout(() => report(null), SHIELDED_FOR);
  report({ x, y });
}

export const readLastTap = () => lastTap;

export function watchLastTap(watcher) {
  watchers.add(watcher);
  return () => watchers.delete(watcher);
}
