import {
  mdiAccountPlusOutline,
  mdiAccountSearchOutline,
  mdiChevronDown,
  mdiChevronRight,
} from '@mdi/js';
import { unfoldDirectory } from '@muster/domain/directory/departments';
import { countPeople } from '@muster/domain/directory/names';
import { hasDuty } from '@muster/domain/duties';
import { hasRole } from '@muster/domain/roles';
import { t } from '@muster/domain/words';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import BlankSlate from '../../components/common/BlankSlate';
import List from '../../components/common/List';
import Screen from '../../components/common/Screen';
import SearchField from '../../components/common/SearchField';
import Section from '../../components/common/Section';
import SkeletonRows from '../../components/common/SkeletonRows';
import StatusPill from '../../components/common/StatusPill';
import CloseToYou from '../../components/directory/CloseToYou';
import DepartmentRow from '../../components/directory/DepartmentRow';
import Indent from '../../components/directory/Indent';
import ProfileRow from '../../components/directory/ProfileRow';
import { useDepartments } from '../../hooks/directory/useDepartments';
import { useActiveMembers, useCompany, useMe } from '../../hooks/directory/usePeople';
import { usePeopleSearch } from '../../hooks/directory/usePeopleSearch';
import { useDeclared } from '../../hooks/useDeclared';
import { useRouter } from '../../hooks/useRouter';
import { useToggledIds } from '../../hooks/useToggledIds';
import { sizes, space } from '../../theme';

// Every row that is drawn is drawn again at each keystroke.
const DRAWN_BEYOND_SCREEN = 100;

export default function DirectoryScreen() {
  const [BringColleagues] = useDeclared('BringColleagues');
  const router = useRouter();
  const me = useMe();
  const company = useCompany();
  const members = useActiveMembers();
  const departments = useDepartments();
  const [openIds, toggle] = useToggledIds();
  const { text, setText, matches } = usePeopleSearch(members);
  const tree = useMemo(
    () => unfoldDirectory(departments.rows, members, openIds),
    [departments, members, openIds],
  );
  const isSearching = text.trim() !== '';

  function renderRow({ id, depth = 0, department }) {
    if (!department)
      return (
        <Indent depth={depth}>
          <ProfileRow memberId={id} trailing={null} />
        </Indent>
      );
    const isOpen = openIds.includes(id);
    return (
      <DepartmentRow
        department={department}
        mark={isOpen ? mdiChevronDown : mdiChevronRight}
        aria-expanded={isOpen}
        onPress={() => toggle(id)}
      />
    );
  }

  function renderFooter() {
    if (hasRole(me, 'admin') && members.length === 1) return <BringColleagues />;
    return departments.rows.length > 0 ? <CloseToYou /> : null;
  }

  const add = {
    icon: mdiAccountPlusOutline,
    label: t('Add a member'),
    onPress: () => router.open('NewMember'),
  };
  return (
    <Screen title={t('Directory')} actions={[hasDuty(me, 'people') && add]}>
      <View style={styles.search}>
        <SearchField
          label={t('Search people')}
          placeholder={t('Name, title or phone')}
          value={text}
          onChangeText={setText}
        />
      </View>
      {departments.status === 'loading' && !isSearching ? (
        <SkeletonRows />
      ) : (
        <List
          inCard
          recycleItems
          drawDistance={DRAWN_BEYOND_SCREEN}
          rows={isSearching ? matches : tree}
          renderRow={renderRow}
          header={
            <Section
              title={isSearching ? t('Results') : company.name}
              trailing={<StatusPill label={countPeople(matches.length)} />}
            />
          }
          ListFooterComponent={isSearching ? null : renderFooter()}
          empty={
            <BlankSlate
              icon={mdiAccountSearchOutline}
              tone="amber"
              title={t('Nobody found')}
              message={t('Try another name, title or number.')}
            />
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: {
    width: '100%',
    maxWidth: sizes.page,
    alignSelf: 'center',
    padding: space.lg,
    paddingBottom: 0,
  },
});
