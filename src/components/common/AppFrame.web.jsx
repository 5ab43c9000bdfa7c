// Without a first guess, nothing would be drawn until the safe area has been measured.
export const initialMetrics = {
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
  frame: { x: 0, y: 0, width: window.innerWidth, height: window.innerHeight },
};

/** A browser needs neither the gesture nor the keyboard library, and is spared their size. */
export default function AppFrame({ children }) {
  return children;
}
