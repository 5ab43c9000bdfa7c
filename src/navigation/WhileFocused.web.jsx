import { useIsFocused } from '@react-navigation/native';

const FILL = { display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0 };

/**
 * Takes a covered screen out of the tab order, and keeps its scroll position. With `visibility`, which
 * is inherited, the browser would style each of its elements anew.
 */
export default function WhileFocused({ children }) {
  const contentVisibility = useIsFocused() ? 'visible' : 'hidden';
  return <div style={{ ...FILL, contentVisibility }}>{children}</div>;
}
