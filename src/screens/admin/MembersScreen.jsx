import { mdiAccountSearchOutline, mdiCheckboxMultipleMarkedOutline, mdiPlus } from '@mdi/js';
import { countPeople } from '@muster/domain/directory/names';
import { useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import MemberRow, { MemberTableHead } from '../../components/admin/MemberRow';
import SelectionBar from '../../components/admin/SelectionBar';
import Chips from '../../components/common/Chips';
import BlankSlate from '../../components/common/BlankSlate';
import List from '../../components/common/List';
import Screen from '../../components/common/Screen';
import SearchField from '../../components/common/SearchField';
import Stack from '../../components/common/Stack';
import { useDepartments } from '../../hooks/directory/useDepartments';
import { useActiveMembers } from '../../hooks/directory/usePeople';
import { usePeopleSearch } from '../../hooks/directory/usePeopleSearch';
import { useRouter } from '../../hooks/useRouter';
import { useToggledIds } from '../../hooks/useToggledIds';
import { space } from '../../theme';

const TABLE_FROM_WIDTH = 1200;

const FILTERS = [
  { value: 'all', label: 'All', test: () => true },
  { value: 'waiting', label: 'Not signed in', test: ({ userId }) => !userId },
  { value: 'admins', label: 'Admins', test: ({ role }) => role === 'admin' },
];

export default function MembersScreen() {
  const router = useRouter();
  const members = useActiveMembers();
  const departments = useDepartments();
  const inTable = useWindowDimensions().width >= TABLE_FROM_WIDTH;
  const { text, setText, matches } = usePeopleSearch(members);
  const [filter, setFilter] = useState('all');
  const [isSelecting, setIsSelecting] = useState(false);
  const [checkedIds, toggle, setCheckedIds] = useToggledIds();
  const rows = useMemo(
    () => matches.filter(FILTERS.find(({ value }) => value === filter).test),
    [matches, filter],
  );

  function stopSelecting() {
    setIsSelecting(false);
    setCheckedIds([]);
  }

  const select = {
    icon: mdiCheckboxMultipleMarkedOutline,
    label: 'Move several',
    onPress: () => setIsSelecting(true),
  };
  const add = { icon: mdiPlus, label: 'Add a member', onPress: () => router.open('NewMember') };
  return (
    <Screen
      title="Members"
      subtitle={countPeople(rows.length)}
      background="card"
      actions={[!isSelecting && select]}
      mainAction={isSelecting ? null : add}
    >
      <Stack gap="xs" style={styles.filters}>
        <SearchField
          label="Search members"
          placeholder="Name, title or phone"
          value={text}
          onChangeText={setText}
        />
        <Chips label="Show" options={FILTERS} value={filter} onChange={setFilter} />
      </Stack>
      {inTable && <MemberTableHead />}
      <List
        rows={rows}
        renderRow={(member) => (
          <MemberRow
            member={member}
            department={departments.byId.get(member.departmentId)}
            inTable={inTable}
            isChecked={isSelecting ? checkedIds.includes(member.id) : undefined}
            onPress={() =>
              isSelecting ? toggle(member.id) : router.open('EditMember', { memberId: member.id })
            }
          />
        )}
        empty={
          <BlankSlate
            icon={mdiAccountSearchOutline}
            tone="blue"
            title="Nobody here"
            message="Try another search or filter."
          />
        }
      />
      {isSelecting && (
        <SelectionBar
          memberIds={checkedIds}
          onSelectAll={() => setCheckedIds(rows.map(({ id }) => id))}
          onDone={stopSelecting}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: space.lg, paddingTop: space.md },
});
