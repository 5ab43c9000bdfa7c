import { useIsFocused } from '@react-navigation/native';

/** Takes a covered screen out of the tab order, and keeps its scroll position. */
export default function WhileFocused({ children }) {
  const visibility = useIsFocused() ? 'inherit' : 'hidden';
  return <div style={{ display: 'contents', visibility }}>{children}</div>;
}
