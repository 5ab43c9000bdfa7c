import { mdiLogout } from '@mdi/js';
import { plural } from '@muster/domain/text';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { signOut } from '../../redux/changeSession';
import { selectUnsentCount } from '../../redux/outbox';
import ConfirmSheet from '../common/ConfirmSheet';
import ListRow from '../common/ListRow';

export default function SignOutRow() {
  const dispatch = useDispatch();
  const unsentCount = useSelector(selectUnsentCount);
  const [isConfirming, setIsConfirming] = useState(false);
  const message =
    unsentCount > 0
      ? `You have ${plural(unsentCount, 'unsent item')}. Signing out now deletes what is unsent, and your drafts.`
      : 'Your chats stay in your account. Drafts are deleted from this device.';

  return (
    <>
      <ListRow
        icon={mdiLogout}
        tone="red"
        title="Sign out"
        trailing={null}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Sign out?"
          message={message}
          confirmLabel="Sign out"
          onConfirm={() => dispatch(signOut())}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
