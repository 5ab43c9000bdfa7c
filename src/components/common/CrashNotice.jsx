import { mdiAlertOutline } from '@mdi/js';
import { t } from '@muster/domain/words';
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
        title={t('Something went wrong')}
        message={t('Your drafts and unsent messages are safe on this device.')}
        action={{ label: t('Try again'), onPress: resetErrorBoundary }}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({ page: { flex: 1, backgroundColor: colors.page } }));
