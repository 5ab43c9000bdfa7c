import { mdiAccountSearchOutline, mdiCheckboxMultipleMarkedOutline, mdiPlus } from '@mdi/js';
import { countPeople } from '@muster/domain/directory/names';
import { t } from '@muster/domain/words';
import { useCallback, useMemo, useState } from 'react';
import MemberList from '../../components/admin/MemberList';
import SelectionBar from '../../components/admin/SelectionBar';
import Chips from '../../components/common/Chips';
import BlankSlate from '../../components/common/BlankSlate';
import Screen from '../../components/common/Screen';
import SearchField from '../../components/common/SearchField';
import { useActiveMembers } from '../../hooks/directory/usePeople';
import { usePeopleSearch } from '../../hooks/directory/usePeopleSearch';
import { useRouter } from '../../hooks/useRouter';
import { useToggledIds } from '../../hooks/useToggledIds';

const FILTERS = [
  { value: 'all', label: t('All'), test: () => true },
  { value: 'waiting', label: t('Not signed in'), test: ({ userId }) => !userId },
  { value: 'admins', label: t('Admins'), test: ({ role }) => role === 'admin' },
  { value: 'duties', label: t('Duties'), test: ({ duties }) => duties.length > 0 },
];

export default function MembersScreen() {
  const router = useRouter();
  const members = useActiveMembers();
  const { text, setText, matches } = usePeopleSearch(members);
  const [filter, setFilter] = useState('all');
  const [isSelecting, setIsSelecting] = useState(false);
  const [checkedIds, toggle, setCheckedIds] = useToggledIds();
  const rows = useMemo(
    () => matches.filter(FILTERS.find(({ value }) => value === filter).test),
    [matches, filter],
  );
  const edit = useCallback((memberId) => router.open('EditMember', { memberId }), [router]);

  function stopSelecting() {
    setIsSelecting(false);
    setCheckedIds([]);
  }

  const select = {
    icon: mdiCheckboxMultipleMarkedOutline,
    label: t('Move several'),
    onPress: () => setIsSelecting(true),
  };
  const add = { icon: mdiPlus, label: t('Add a member'), onPress: () => router.open('NewMember') };
  return (
    <Screen
      title={t('Members')}
      subtitle={countPeople(rows.length)}
      background="card"
      actions={[!isSelecting && select]}
      mainAction={isSelecting ? null : add}
    >
      <MemberList
        rows={rows}
        checkedIds={isSelecting ? checkedIds : undefined}
        onPress={isSelecting ? toggle : edit}
        empty={
          <BlankSlate
            icon={mdiAccountSearchOutline}
            tone="blue"
            title={t('Nobody here')}
            message={t('Try another search or filter.')}
          />
        }
      >
        <SearchField
          label={t('Search members')}
          placeholder={t('Name, title or phone')}
          value={text}
          onChangeText={setText}
        />
        <Chips label={t('Show')} options={FILTERS} value={filter} onChange={setFilter} />
      </MemberList>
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
