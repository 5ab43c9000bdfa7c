import { useIsFocused } from '@react-navigation/native';
import { CoveredContext } from '../hooks/panes';

const FILL = { display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0 };

/** Takes a covered screen out of the tab order, and keeps its scroll position. index.html has the style. */
export default function WhileFocused({ children }) {
  const isCovered = !useIsFocused();
  return (
    <div data-covered={isCovered} style={FILL}>
      <CoveredContext value={isCovered}>{children}</CoveredContext>
    </div>
  );
}
