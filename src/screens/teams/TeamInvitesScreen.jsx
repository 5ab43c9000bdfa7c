import { mdiAccountGroupOutline, mdiQrcode } from '@mdi/js';
import { mayChange } from '@muster/domain/chat/rights';
import { t } from '@muster/domain/words';
import { useState } from 'react';
import ChatAvatar from '../../components/chat/ChatAvatar';
import Button from '../../components/common/Button';
import BlankSlate from '../../components/common/BlankSlate';
import Icon from '../../components/common/Icon';
import ListRow from '../../components/common/ListRow';
import LiveList from '../../components/common/LiveList';
import Screen from '../../components/common/Screen';
import Stack from '../../components/common/Stack';
import TeamInviteSheet from '../../components/teams/TeamInviteSheet';
import { useMe } from '../../hooks/directory/usePeople';
import { useLive } from '../../hooks/useLive';
import { useRouter } from '../../hooks/useRouter';
import { myTeamsQuery } from '../../redux/teams/queries';

export default function TeamInvitesScreen() {
  const router = useRouter();
  const me = useMe();
  const teams = useLive(myTeamsQuery);
  const [openId, setOpenId] = useState(null);
  const openTeam = teams.rows.find(({ id }) => id === openId);

  return (
    <Screen title={t('Team invites')}>
      <LiveList
        inCard
        live={teams}
        rows={teams.rows.filter((team) => mayChange(team, me))}
        header={
          <Stack row>
            <Button
              grow
              variant="outlined"
              label={t('Join a team')}
              onPress={() => router.open('JoinTeam')}
            />
            <Button grow label={t('New team')} onPress={() => router.open('NewTeam')} />
          </Stack>
        }
        renderRow={(team) => (
          <ListRow
            leading={<ChatAvatar conversation={team} size={40} />}
            title={team.name}
            subtitle={t('{count, plural, one {# member} other {# members}}', {
              count: team.memberIds.length,
            })}
            trailing={<Icon path={mdiQrcode} />}
            onPress={() => setOpenId(team.id)}
          />
        )}
        empty={
          <BlankSlate
            icon={mdiAccountGroupOutline}
            tone="indigo"
            title={t('No teams yet')}
            message={t('A team has a private chat, and a code that colleagues join with.')}
          />
        }
      />
      {Boolean(openTeam) && <TeamInviteSheet team={openTeam} onClose={() => setOpenId(null)} />}
    </Screen>
  );
}
