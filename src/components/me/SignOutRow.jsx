import { mdiLogout } from '@mdi/js';
import { plural } from '@muster/domain/text';
import { useDispatch, useSelector } from 'react-redux';
import { signOut } from '../../redux/changeSession';
import { selectUnsentCount } from '../../redux/outbox';
import ConfirmRow from '../common/ConfirmRow';

export default function SignOutRow() {
  const dispatch = useDispatch();
  const unsentCount = useSelector(selectUnsentCount);
  const message =
    unsentCount > 0
      ? `You have ${plural(unsentCount, 'unsent item')}. Signing out now deletes what is unsent, and your drafts.`
      : 'Your chats stay in your account. Drafts are deleted from this device.';

  return (
    <ConfirmRow
      icon={mdiLogout}
      title="Sign out"
      question="Sign out?"
      message={message}
      onConfirm={() => dispatch(signOut())}
    />
  );
}
