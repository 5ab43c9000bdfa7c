import { mdiMapMarkerOutline, mdiSitemapOutline } from '@mdi/js';
import { countPeople } from '@muster/domain/directory/names';
import { t } from '@muster/domain/words';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useGroups } from '../../hooks/directory/useGroups';
import { space } from '../../theme';
import { checkRow } from './checkRow';
import Chips from './Chips';
import List from './List';
import ListRow from './ListRow';
import PeopleList from './PeopleList';

const KINDS = {
  member: { label: t('People') },
  department: { label: t('Departments'), icon: mdiSitemapOutline, tone: 'amber', fewest: 1 },
  workplace: { label: t('Workplaces'), icon: mdiMapMarkerOutline, tone: 'green', fewest: 2 },
};

/** A PeopleList and, where the company has them, its departments and workplaces to check as a whole. */
export default function PeopleOrGroups({
  startsWith = 'member',
  isGroupChecked,
  onPickGroup,
  ...list
}) {
  const groups = useGroups(list.people);
  const [wanted, setWanted] = useState(startsWith);
  const options = Object.entries(KINDS)
    .filter(([kind, { fewest }]) => !fewest || groups[kind].length >= fewest)
    .map(([value, { label }]) => ({ value, label }));
  const kind = options.some(({ value }) => value === wanted) ? wanted : options.at(-1).value;

  const renderGroup = (group) => (
    <ListRow
      icon={KINDS[kind].icon}
      tone={KINDS[kind].tone}
      title={group.name}
      subtitle={countPeople(group.memberIds.length)}
      onPress={() => onPickGroup(group)}
      {...checkRow(isGroupChecked(group))}
    />
  );

  return (
    <>
      {options.length > 1 && (
        <Chips
          label={t('Choose from')}
          options={options}
          value={kind}
          onChange={setWanted}
          style={styles.kinds}
        />
      )}
      {kind === 'member' ? (
        <PeopleList {...list} />
      ) : (
        <List key={kind} rows={groups[kind]} renderRow={renderGroup} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ kinds: { paddingHorizontal: space.lg } });
