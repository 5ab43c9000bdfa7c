import { mdiLogout } from '@mdi/js';
import { t } from '@muster/domain/words';
import { useDispatch, useSelector } from 'react-redux';
import { MOST_WRITES, useEndTrack } from '../../hooks/attendance/useEndTrack';
import { useTrack } from '../../hooks/attendance/useTrack';
import { signOut } from '../../redux/changeSession';
import { selectIsConnected } from '../../redux/connection';
import { selectUnsentCount } from '../../redux/outbox';
import { forgetDevice } from '../../services/auth/devices';
import { logWarning } from '../../utils/log';
import ConfirmRow from '../common/ConfirmRow';

export default function SignOutRow() {
  const dispatch = useDispatch();
  const endTrack = useEndTrack();
  const unsentCount = useSelector(selectUnsentCount);
  const { recording, waiting } = useTrack();
  const isConnected = useSelector(selectIsConnected);
  const isRouteUnsent = isConnected
    ? waiting.length > MOST_WRITES
    : recording !== null || waiting.length > 0;
  const message =
    unsentCount > 0
      ? t(
          'You have {count, plural, one {# unsent item} other {# unsent items}}. Signing out now deletes what is unsent, and your drafts.',
          { count: unsentCount },
        )
      : t('Your chats stay in your account. Drafts are deleted from this device.');

  async function leave() {
    await Promise.all([
      endTrack().catch(logWarning),
      isConnected && forgetDevice().catch(logWarning),
    ]);
    await dispatch(signOut());
  }

  return (
    <ConfirmRow
      icon={mdiLogout}
      title={t('Sign out')}
      question={t('Sign out?')}
      message={
        isRouteUnsent
          ? t('{message} What is not yet sent of your route is lost.', { message })
          : message
      }
      onConfirm={leave}
    />
  );
}
