import { mdiChatOutline, mdiPhoneOutline } from '@mdi/js';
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
        label={`Chat with ${member.name}`}
        onPress={chat}
      />
      <IconButton
        {...look}
        icon={mdiPhoneOutline}
        label={`Call ${member.name}`}
        disabled={!member.phone}
        onPress={call}
      />
    </>
  );
  return <ProfileRow memberId={member.id} subtitle={subtitle} buttons={buttons} />;
}
