import { mdiAccountSearchOutline, mdiFileImportOutline } from '@mdi/js';
import { dateAt } from '@muster/domain/calendar';
import { payeeNameOf } from '@muster/domain/directory/names';
import { hasDuty } from '@muster/domain/duties';
import { indexById } from '@muster/domain/lists';
import { typesWithBalance } from '@muster/domain/requests/leaveTypes';
import { balanceIn, entriesIn, totalDays, yearOf } from '@muster/domain/requests/ledger';
import { formatCount } from '@muster/domain/text';
import { say, t } from '@muster/domain/words';
import { useCallback, useMemo } from 'react';
import BlankSlate from '../../components/common/BlankSlate';
import LiveList from '../../components/common/LiveList';
import PersonRow from '../../components/common/PersonRow';
import Screen from '../../components/common/Screen';
import SearchField from '../../components/common/SearchField';
import Table from '../../components/common/table/Table';
import { PersonCell } from '../../components/common/table/TableCells';
import NoBalances from '../../components/requests/NoBalances';
import {
  useActiveMembers,
  useCompany,
  useMe,
  useMembersById,
} from '../../hooks/directory/usePeople';
import { usePeopleSearch } from '../../hooks/directory/usePeopleSearch';
import { useSubordinates } from '../../hooks/directory/useSubordinates';
import { useIsRoomy } from '../../hooks/useIsWide';
import { useLive } from '../../hooks/useLive';
import { useToday } from '../../hooks/useNow';
import { useRouter } from '../../hooks/useRouter';
import { ledgersQuery } from '../../redux/requests/queries';

function columnsFor(types, year, company, open) {
  const daysColumn = (title, valueIn) => ({
    title,
    isNumeric: true,
    valueIn,
    render: (row) => formatCount(valueIn(row)),
    totalOf: (rows) => formatCount(totalDays(rows.map((row) => ({ days: valueIn(row) })))),
  });
  const takenOf = (type) => (row) =>
    0 - totalDays(entriesIn(year, type.id, row.entries).filter(({ kind }) => kind === 'taken'));
  const leftOf = (type) => (row) => balanceIn(year, type, row.entries, { member: row, company });
  return [
    {
      title: t('Name'),
      flex: 2,
      valueIn: ({ name }) => name,
      render: (member) => <PersonCell member={member} />,
      controlOf: (member) => ({ onPress: () => open(member) }),
    },
    ...types.flatMap((type) => [
      daysColumn(t('{type}: taken', { type: type.label }), takenOf(type)),
      { ...daysColumn(t('{type}: left', { type: type.label }), leftOf(type)), type },
    ]),
  ];
}

/** Today's members, and then the year's leavers, whose last pay settles what they have left. */
function useEveryoneIn(year) {
  const { timeZone } = useCompany();
  const active = useActiveMembers();
  const membersById = useMembersById();
  return useMemo(() => {
    const leavers = [...membersById.values()]
      .filter(
        ({ active: isActive, leftAt }) =>
          !isActive && leftAt && yearOf(dateAt(leftAt, timeZone)) === year,
      )
      .map((member) => ({ ...member, name: payeeNameOf(member) }));
    return [...active, ...leavers];
  }, [active, membersById, timeZone, year]);
}

export default function LeaveBalancesScreen() {
  const router = useRouter();
  const company = useCompany();
  const year = yearOf(useToday());
  const isPeople = hasDuty(useMe(), 'people');
  const [everyone, team] = [useEveryoneIn(year), useSubordinates()];
  const { text, setText, matches } = usePeopleSearch(isPeople ? everyone : team);
  const live = useLive(ledgersQuery, { memberIds: isPeople ? null : team.map(({ id }) => id) });

  const open = useCallback(({ id }) => router.open('LeaveBalance', { memberId: id }), [router]);
  const columns = useMemo(
    () => columnsFor(typesWithBalance(year, company), year, company, open),
    [year, company, open],
  );
  const rows = useMemo(() => {
    const ledgers = indexById(live.rows);
    return live.isLoaded
      ? matches.map((member) => ({ ...member, entries: ledgers.get(member.id)?.entries ?? [] }))
      : [];
  }, [live, matches]);

  const search = (
    <SearchField placeholder={t('Name, title or phone')} value={text} onChangeText={setText} />
  );
  const empty = <BlankSlate icon={mdiAccountSearchOutline} title={t('Nobody found')} />;
  const renderRow = (row) => (
    <PersonRow
      memberId={row.id}
      title={row.name}
      subtitle={columns
        .filter(({ type }) => type)
        .map(({ type, valueIn }) =>
          say([
            type.label,
            t('{left, plural, one {# day} other {# days}} left', { left: valueIn(row) }),
          ]),
        )
        .join('\n')}
      subtitleLines={0}
      onPress={() => open(row)}
    />
  );
  const list = useIsRoomy() ? (
    <Table rows={rows} columns={columns} live={live} empty={empty}>
      {search}
    </Table>
  ) : (
    <LiveList inCard live={live} rows={rows} header={search} renderRow={renderRow} empty={empty} />
  );
  const hasBalances = columns.length > 1;
  const importing = {
    icon: mdiFileImportOutline,
    label: t('Import opening balances'),
    onPress: () => router.open('ImportBalances'),
  };

  return (
    <Screen
      title={t('Leave balances')}
      subtitle={String(year)}
      actions={[isPeople && hasBalances && importing]}
    >
      {hasBalances ? list : <NoBalances />}
    </Screen>
  );
}
