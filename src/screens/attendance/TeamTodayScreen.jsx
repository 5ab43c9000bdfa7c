import { mdiAccountGroupOutline } from '@mdi/js';
import { indexById } from '@muster/domain/lists';
import { hasRole } from '@muster/domain/roles';
import { t } from '@muster/domain/words';
import { useMemo, useState } from 'react';
import TeamFigures from '../../components/attendance/TeamFigures';
import TeamMemberRow, { teamColumns } from '../../components/attendance/TeamMemberRow';
import WorkplaceChoice from '../../components/attendance/WorkplaceChoice';
import BlankSlate from '../../components/common/BlankSlate';
import LiveList from '../../components/common/LiveList';
import Screen from '../../components/common/Screen';
import Segmented from '../../components/common/Segmented';
import Stack from '../../components/common/Stack';
import Table from '../../components/common/table/Table';
import { useTeamToday } from '../../hooks/attendance/useTeamToday';
import { useActiveMembers, useMe, useMembersById } from '../../hooks/directory/usePeople';
import { useSubordinates } from '../../hooks/directory/useSubordinates';
import { useIsRoomy } from '../../hooks/useIsWide';

const SCOPES = [
  { value: false, label: t('My team') },
  { value: true, label: t('Everyone') },
];

const renderMember = (account) => <TeamMemberRow account={account} />;

export default function TeamTodayScreen({ standing = null }) {
  const isAdmin = hasRole(useMe(), 'admin');
  const [team, everyone] = [useSubordinates(), useActiveMembers()];
  const [wantsEveryone, setWantsEveryone] = useState(team.length === 0);
  const [filter, setFilter] = useState(standing);
  const isEveryone = isAdmin && wantsEveryone;
  const live = useTeamToday(isEveryone ? everyone : team, isEveryone);
  const [workplaceId, setWorkplaceId] = useState(null);
  const workplaces = useMemo(
    () => [...indexById(live.rows.map(({ workplace }) => workplace)).values()],
    [live.rows],
  );
  const placeId = workplaces.find(({ id }) => id === workplaceId)?.id ?? null;
  const present = useMemo(
    () => live.rows.filter(({ workplace }) => !placeId || workplace.id === placeId),
    [live.rows, placeId],
  );
  const rows = useMemo(
    () => present.filter((row) => !filter || row.standing === filter),
    [present, filter],
  );
  const membersById = useMembersById();
  const columns = useMemo(() => teamColumns(membersById), [membersById]);
  const isRoomy = useIsRoomy();

  const scopes = isAdmin && (
    <Segmented options={SCOPES} value={isEveryone} onChange={setWantsEveryone} />
  );
  const places = (
    <WorkplaceChoice offersAll workplaces={workplaces} value={placeId} onChange={setWorkplaceId} />
  );
  const figures = live.isLoaded && (
    <TeamFigures
      rows={present}
      chosenKey={filter}
      onPress={(key) => setFilter(key === filter ? null : key)}
    />
  );
  const list = {
    live,
    rows,
    empty: <BlankSlate icon={mdiAccountGroupOutline} title={t('Nobody here')} />,
  };
  return (
    <Screen title={t('Team today')}>
      {isRoomy ? (
        <Table
          {...list}
          columns={columns}
          overview={figures}
          filterLabel={t('Name, title or workplace')}
        >
          {scopes}
          {places}
        </Table>
      ) : (
        <LiveList
          inCard
          {...list}
          header={
            <Stack>
              {scopes}
              {places}
              {figures}
            </Stack>
          }
          renderRow={renderMember}
        />
      )}
    </Screen>
  );
}
