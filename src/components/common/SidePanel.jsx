import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useEscape } from '../../hooks/useEscape';
import { useIsWide } from '../../hooks/useIsWide';
import { makeStyles } from '../../theme';
import PanelHeader from './PanelHeader';
import Sheet from './Sheet';

/** For a Screen's `aside`: a sheet on a phone, and a column beside the screen on a computer. */
export default function SidePanel({ title, roomy = false, onClose, children }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const isWide = useIsWide();
  useEscape(onClose);

  if (!isWide)
    return (
      <Sheet tall title={title} onClose={onClose}>
        {children}
      </Sheet>
    );
  return (
    <View
      role="dialog"
      aria-label={title}
      style={[styles.panel, roomy && styles.roomy, { paddingTop: top }]}
    >
      <PanelHeader title={title} onClose={onClose} />
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  panel: {
    width: 340,
    maxWidth: '50%',
    backgroundColor: colors.card,
    borderLeftWidth: 1,
    borderLeftColor: colors.line,
  },
  roomy: { width: 420 },
}));
