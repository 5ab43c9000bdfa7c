import { t } from '@muster/domain/words';
import { Menu, Portal } from 'react-native-paper';
import { makeStyles, radius } from '../../theme';
import Layer from './Layer';

const AT_ONCE = { animation: { scale: 0 } };

export default function PointerMenu({ title, pointer, onClose, children }) {
  const styles = useStyles();
  return (
    <Layer label={title} onClose={onClose}>
      <Portal.Host>
        <Menu
          visible
          mode="flat"
          anchor={pointer}
          theme={AT_ONCE}
          overlayAccessibilityLabel={t('Close')}
          contentStyle={styles.menu}
          onDismiss={onClose}
        >
          {children}
        </Menu>
      </Portal.Host>
    </Layer>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  menu: {
    width: 320,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
    ...shadows.high,
  },
}));
