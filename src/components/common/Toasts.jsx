import { mdiCheckCircleOutline } from '@mdi/js';
import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { makeStyles, radius, space } from '../../theme';
import { keepFreshToast, noteToastDrawn } from '../../utils/feedback';
import Banner from './Banner';

function DrawnToast(props) {
  const styles = useStyles();
  useEffect(noteToastDrawn);
  return (
    <View style={styles.toast}>
      <Banner {...props} />
    </View>
  );
}

/** A modal covers the app's toasts, so each has its own. The latest to mount shows them. */
export default function Toasts() {
  const { top } = useSafeAreaInsets();
  useEffect(() => keepFreshToast, []);

  function renderToast({ text1, isVisible, props }, look) {
    return isVisible && <DrawnToast message={text1} action={props.action} {...look} />;
  }
  const config = {
    success: (toast) => renderToast(toast, { tone: 'green', icon: mdiCheckCircleOutline }),
    error: (toast) => renderToast(toast),
  };

  return <Toast config={config} topOffset={top + 64 + space.sm} />;
}

const useStyles = makeStyles(({ shadows }) => ({
  toast: { width: '92%', maxWidth: 420, borderRadius: radius.field, ...shadows.high },
}));
