import { t } from '@muster/domain/words';
import { useSelector } from 'react-redux';
import { useMe } from '../../hooks/directory/usePeople';
import { useSend } from '../../hooks/useSend';
import { selectOutbox } from '../../redux/outbox';
import { avatarChange } from '../../services/media/avatar';
import Avatar from '../common/Avatar';
import SendFailure from '../common/SendFailure';
import Stack from '../common/Stack';
import PhotoButton from './PhotoButton';

/** The user's own avatar, as a button that changes or removes its photo. */
export default function AvatarPicker() {
  const me = useMe();
  const send = useSend();
  const pending = useSelector((state) =>
    selectOutbox(state).findLast(({ slot }) => slot === 'avatar'),
  );
  const shown = { ...me, ...pending?.fields };

  return (
    <Stack gap="sm">
      <PhotoButton
        label={t('Change your photo')}
        title={t('Your photo')}
        facing="front"
        hasPhoto={Boolean(shown.avatarUrl)}
        onChange={(avatarUrl) => send(avatarChange, { avatarUrl })}
      >
        <Avatar member={shown} size={80} />
      </PhotoButton>
      <SendFailure outbox={pending} />
    </Stack>
  );
}
