import { mdiAlertOutline } from '@mdi/js';
import { View } from 'react-native';
import { makeStyles } from '../../theme';
import BlankSlate from './BlankSlate';

export default function CrashNotice({ resetErrorBoundary }) {
  const styles = useStyles();
  return (
    <View style={styles.page}>
      <BlankSlate
        icon={mdiAlertOutline}
        tone="red"
        title="Something went wrong"
        message="Your drafts and unsent messages are safe on this device."
        action={{ label: 'Try again', onPress: resetErrorBoundary }}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({ page: { flex: 1, backgroundColor: colors.page } }));
