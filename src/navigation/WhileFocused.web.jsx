import { useIsFocused } from '@react-navigation/native';

const FILL = { display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0 };

/** Takes a covered screen out of the tab order, and keeps its scroll position. index.html has the style. */
export default function WhileFocused({ children }) {
  return (
    <div data-covered={!useIsFocused()} style={FILL}>
      {children}
    </div>
  );
}
