import { Modal } from 'react-native';
import { FloatingButtonContext } from './floatingButton';
import { LayoutContext } from './layout';
import TapShield from './TapShield';
import Toasts from './Toasts';

/** What a sheet or menu stands on: it covers the app, and keeps the keyboard's focus within. */
export default function Layer({ label, onClose, children }) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <FloatingButtonContext value={false}>
        <LayoutContext value="narrow">{children}</LayoutContext>
      </FloatingButtonContext>
      <Toasts />
      <TapShield />
    </Modal>
  );
}
