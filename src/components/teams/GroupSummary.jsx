import { mdiAccountPlusOutline, mdiExitRun, mdiPencilOutline, mdiQrcode } from '@mdi/js';
import { t } from '@muster/domain/words';
import { useState } from 'react';
import { useRouter } from '../../hooks/useRouter';
import { leaveGroup } from '../../services/teams/teams';
import ChatAvatar from '../chat/ChatAvatar';
import Card from '../common/Card';
import ConfirmRow from '../common/ConfirmRow';
import IconButton from '../common/IconButton';
import ListRow from '../common/ListRow';
import Section from '../common/Section';
import Stack from '../common/Stack';
import Text from '../common/Text';
import AddPeopleSheet from './AddPeopleSheet';
import RenameGroupSheet from './RenameGroupSheet';
import TeamInviteSheet from './TeamInviteSheet';

/** A group's name, and what its members can do to it. */
export default function GroupSummary({ group }) {
  const router = useRouter();
  const [sheet, setSheet] = useState(null);
  const onClose = () => setSheet(null);
  const isTeam = group.type === 'team';

  async function leave() {
    await leaveGroup({ conversationId: group.id });
    router.openTab('Messages');
  }

  return (
    <Stack gap="lg">
      <Card padded>
        <Stack row gap="lg">
          <ChatAvatar conversation={group} size={52} />
          <Stack grow gap="xs">
            <Text variant="heading">{group.name}</Text>
            <Text variant="small" color="muted">
              {t('{count, plural, one {# member} other {# members}}', {
                count: group.memberIds.length,
              })}
            </Text>
          </Stack>
          <IconButton
            variant="tinted"
            size={20}
            icon={mdiPencilOutline}
            label={t('Rename')}
            onPress={() => setSheet('rename')}
          />
        </Stack>
      </Card>
      <Card>
        <ListRow
          icon={mdiAccountPlusOutline}
          title={t('Add people')}
          onPress={() => setSheet('add')}
        />
        {isTeam && (
          <ListRow
            icon={mdiQrcode}
            tone="indigo"
            title={t('Invite code')}
            onPress={() => setSheet('invite')}
          />
        )}
        <ConfirmRow
          icon={mdiExitRun}
          title={isTeam ? t('Leave team') : t('Leave group')}
          question={t('Leave {name}?', { name: group.name })}
          message={t('You will no longer see its messages. Any member can add you again.')}
          onConfirm={leave}
        />
      </Card>
      <Section title={t('Members')} />
      {sheet === 'rename' && <RenameGroupSheet group={group} onClose={onClose} />}
      {sheet === 'add' && <AddPeopleSheet group={group} onClose={onClose} />}
      {sheet === 'invite' && <TeamInviteSheet team={group} onClose={onClose} />}
    </Stack>
  );
}
