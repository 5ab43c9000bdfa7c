import { mdiUpdate } from '@mdi/js';
import { SECOND } from '@muster/domain/time';
import { say, t } from '@muster/domain/words';
import { useCallback, useEffect } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useDispatch } from 'react-redux';
import BlankSlate from '../components/common/BlankSlate';
import { useAction } from '../hooks/useAction';
import { compareFormats } from '../redux/connection';
import { HOW_TO_UPDATE, loadNewerBuild } from '../services/device/update';
import { makeStyles } from '../theme';
import { logWarning } from '../utils/log';

const CHECK_EVERY = 20 * SECOND;

const WORDS = {
  app: { title: t('Update Muster'), advice: say(HOW_TO_UPDATE) },
  server: {
    title: t('Waiting for your company’s server'),
    advice: t('It has yet to be updated for this version of Muster.'),
  },
};

/** Stands in for the whole app while its format is not the server's, as it would misread records. */
export default function UpdateScreen({ outdatedSide }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const check = useCallback(
    () => Promise.all([loadNewerBuild(), dispatch(compareFormats())]),
    [dispatch],
  );
  const [checkNow, isBusy] = useAction(check);

  useEffect(() => {
    const checkQuietly = () => check().catch(logWarning);
    checkQuietly();
    const timer = setInterval(checkQuietly, CHECK_EVERY);
    return () => clearInterval(timer);
  }, [check]);

  const { title, advice } = WORDS[outdatedSide];
  return (
    <SafeAreaView style={styles.page}>
      <BlankSlate
        icon={mdiUpdate}
        title={title}
        message={t('{advice} Your drafts are safe, and what is unsent goes out afterwards.', {
          advice,
        })}
        action={{ label: t('Check again'), isBusy, onPress: checkNow }}
      />
    </SafeAreaView>
  );
}

const useStyles = makeStyles(({ colors }) => ({ page: { flex: 1, backgroundColor: colors.card } }));
