import { mdiSendOutline } from '@mdi/js';
import { canBeInvited, invitedContactOf } from '@muster/domain/auth/invitations';
import { say, t } from '@muster/domain/words';
import { useSendInvitations } from '../../hooks/admin/useInvitations';
import { useDates } from '../../hooks/useDates';
import { useRouter } from '../../hooks/useRouter';
import IconButton from '../common/IconButton';
import PersonRow from '../common/PersonRow';

function describe({ status, invitation }, formatDay) {
  if (status === 'uninvited') return t('Not invited yet');
  if (status === 'declined') return t('Declined');
  if (status === 'failed') return t('Not sent. {problem}', { problem: say(invitation.problem) });
  return t('Invited: {day}', { day: formatDay(invitation.sentAt) });
}

export default function InviteeRow({ person }) {
  const router = useRouter();
  const { formatDay } = useDates();
  const { send, isSending } = useSendInvitations();

  return (
    <PersonRow
      memberId={person.id}
      subtitle={`${invitedContactOf(person)}\n${describe(person, formatDay)}`}
      subtitleLines={0}
      trailing={null}
      buttons={
        canBeInvited(person.status) && (
          <IconButton
            variant="tinted"
            color={person.status === 'failed' ? 'red' : 'brand'}
            size={20}
            icon={mdiSendOutline}
            label={t('Invite {name}', { name: person.name })}
            disabled={isSending}
            onPress={() => send([person])}
          />
        )
      }
      onPress={() => router.open('EditMember', { memberId: person.id })}
    />
  );
}
