import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ThemeContext } from '../../theme';
import { themes } from '../../theme/themes';
import PanelHeader from '../common/PanelHeader';
import TapShield from '../common/TapShield';
import Toasts from '../common/Toasts';

/** Fills the screen, dark in either theme, for looking at a picture. */
export default function DarkModal({ title, onClose, children }) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <ThemeContext value={themes.dark}>
        <View style={[styles.page, { paddingTop: top, paddingBottom: bottom }]}>
          <PanelHeader title={title} onClose={onClose} />
          {children}
        </View>
      </ThemeContext>
      <Toasts />
      <TapShield />
    </Modal>
  );
}

const styles = StyleSheet.create({ page: { flex: 1, backgroundColor: themes.dark.colors.chat } });
