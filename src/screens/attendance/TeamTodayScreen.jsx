import { mdiAccountGroupOutline } from '@mdi/js';
import { hasRole } from '@muster/domain/roles';
import { useState } from 'react';
import TeamFigures from '../../components/attendance/TeamFigures';
import TeamMemberRow from '../../components/attendance/TeamMemberRow';
import BlankSlate from '../../components/common/BlankSlate';
import LiveList from '../../components/common/LiveList';
import Screen from '../../components/common/Screen';
import Segmented from '../../components/common/Segmented';
import Stack from '../../components/common/Stack';
import { useTeamToday } from '../../hooks/attendance/useTeamToday';
import { useActiveMembers, useMe } from '../../hooks/directory/usePeople';
import { useSubordinates } from '../../hooks/directory/useSubordinates';

const SCOPES = [
  { value: false, label: 'My team' },
  { value: true, label: 'Everyone' },
];

const renderMember = (account) => <TeamMemberRow account={account} />;

export default function TeamTodayScreen({ standing = null }) {
  const isAdmin = hasRole(useMe(), 'admin');
  const [team, everyone] = [useSubordinates(), useActiveMembers()];
  const [wantsEveryone, setWantsEveryone] = useState(team.length === 0);
  const [filter, setFilter] = useState(standing);
  const isEveryone = isAdmin && wantsEveryone;
  const live = useTeamToday(isEveryone ? everyone : team, isEveryone);

  const header = (
    <Stack>
      {isAdmin && <Segmented options={SCOPES} value={isEveryone} onChange={setWantsEveryone} />}
      {live.isLoaded && (
        <TeamFigures
          rows={live.rows}
          chosenKey={filter}
          onPress={(key) => setFilter(key === filter ? null : key)}
        />
      )}
    </Stack>
  );
  return (
    <Screen title="Team today">
      <LiveList
        inCard
        live={live}
        rows={live.rows.filter((row) => !filter || row.standing === filter)}
        header={header}
        renderRow={renderMember}
        empty={<BlankSlate icon={mdiAccountGroupOutline} title="Nobody here" />}
      />
    </Screen>
  );
}
