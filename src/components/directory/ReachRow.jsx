import { mdiChatOutline, mdiPhoneOutline } from '@mdi/js';
import { t } from '@muster/domain/words';
import { useReach } from '../../hooks/directory/useReach';
import IconButton from '../common/IconButton';
import ProfileRow from './ProfileRow';

/** A colleague, with buttons to chat and to call. */
export default function ReachRow({ member, subtitle }) {
  const { chat, call } = useReach(member);
  const look = { variant: 'tinted', size: 20 };
  const buttons = (
    <>
      <IconButton
        {...look}
        icon={mdiChatOutline}
        label={t('Chat with {name}', { name: member.name })}
        onPress={chat}
      />
      <IconButton
        {...look}
        icon={mdiPhoneOutline}
        label={t('Call {name}', { name: member.name })}
        disabled={!member.phone}
        onPress={call}
      />
    </>
  );
  return <ProfileRow memberId={member.id} subtitle={subtitle} buttons={buttons} />;
}
