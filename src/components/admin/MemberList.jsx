import { mdiCheck, mdiCheckboxBlankCircleOutline } from '@mdi/js';
import { workplaceOf, workplacesOf } from '@muster/domain/directory/workplaces';
import { t } from '@muster/domain/words';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useDepartments } from '../../hooks/directory/useDepartments';
import { useCompany, useMembersById } from '../../hooks/directory/usePeople';
import { useIsRoomy } from '../../hooks/useIsWide';
import { space } from '../../theme';
import IconTile from '../common/IconTile';
import List from '../common/List';
import PersonRow from '../common/PersonRow';
import Stack from '../common/Stack';
import StatusPill from '../common/StatusPill';
import Table from '../common/table/Table';
import { PersonCell } from '../common/table/TableCells';
import { invitationPill, ROLE_PILLS } from '../directory/roles';

const pillOf = (member) => invitationPill(member) ?? ROLE_PILLS[member.role];

const renderPill = (member) => <StatusPill {...pillOf(member)} />;

const renderTick = (isChecked, size) => (
  <IconTile
    round
    size={size}
    solid={isChecked}
    tone={isChecked ? 'brand' : 'slate'}
    icon={isChecked ? mdiCheck : mdiCheckboxBlankCircleOutline}
  />
);

const controlOf = (member, checkedIds, onPress) => ({
  onPress: () => onPress(member.id),
  ...(checkedIds && { role: 'checkbox', 'aria-checked': checkedIds.includes(member.id) }),
});

/** A table where there is room, below its tools. With `checkedIds`, each row is a checkbox. */
export default function MemberList({ rows, checkedIds, empty, onPress, children }) {
  const company = useCompany();
  const membersById = useMembersById();
  const { byId: departmentsById } = useDepartments();
  const columns = useMemo(
    () => [
      {
        title: t('Name'),
        flex: 1.5,
        valueIn: ({ name }) => name,
        render: (member) => (
          <PersonCell
            member={member}
            leading={checkedIds && renderTick(checkedIds.includes(member.id), 30)}
          />
        ),
        controlOf: (member) => controlOf(member, checkedIds, onPress),
      },
      { title: t('Job title'), valueIn: ({ title }) => title },
      { title: t('Contact'), flex: 1.5, lines: 1, valueIn: ({ email, phone }) => email || phone },
      {
        title: t('Department'),
        valueIn: ({ departmentId }) => departmentsById.get(departmentId)?.name,
      },
      ...(workplacesOf(company).length > 1
        ? [{ title: t('Workplace'), valueIn: (member) => workplaceOf(member, company).officeName }]
        : []),
      { title: t('Manager'), valueIn: ({ managerId }) => membersById.get(managerId)?.name },
      {
        title: t('Status'),
        flex: 1.15,
        valueIn: (member) => pillOf(member).label,
        render: renderPill,
      },
    ],
    [company, membersById, departmentsById, checkedIds, onPress],
  );
  if (useIsRoomy())
    return (
      <Table rows={rows} columns={columns} empty={empty}>
        {children}
      </Table>
    );

  return (
    <>
      <Stack gap="xs" style={styles.tools}>
        {children}
      </Stack>
      <List
        rows={rows}
        empty={empty}
        renderRow={(member) => (
          <PersonRow
            memberId={member.id}
            trailing={renderPill(member)}
            {...controlOf(member, checkedIds, onPress)}
            {...(checkedIds && { leading: renderTick(checkedIds.includes(member.id)) })}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({ tools: { paddingHorizontal: space.lg, paddingTop: space.md } });
