import { mdiCheck, mdiCheckboxBlankCircleOutline } from '@mdi/js';
import { StyleSheet } from 'react-native';
import { useMember } from '../../hooks/directory/usePeople';
import { space } from '../../theme';
import IconTile from '../common/IconTile';
import PersonRow from '../common/PersonRow';
import Stack from '../common/Stack';
import StatusPill from '../common/StatusPill';
import Text from '../common/Text';
import { invitationPill, ROLE_PILLS } from '../directory/roles';

const COLUMNS = ['Contact', 'Department', 'Manager'];

function Cells({ texts, weight, children }) {
  return (
    <Stack row style={styles.cells}>
      {texts.map((text, column) => (
        <Text
          key={COLUMNS[column]}
          variant="small"
          weight={weight}
          color="muted"
          numberOfLines={1}
          style={column === 0 ? styles.wideCell : styles.cell}
        >
          {text}
        </Text>
      ))}
      <Stack row style={styles.status}>
        {children}
      </Stack>
    </Stack>
  );
}

export function MemberTableHead() {
  const heading = { variant: 'small', weight: 'semibold', color: 'muted' };
  return (
    <Stack row aria-hidden style={styles.head}>
      <Text {...heading} style={styles.cell}>
        Name
      </Text>
      <Cells texts={COLUMNS} weight="semibold">
        <Text {...heading}>Status</Text>
      </Cells>
    </Stack>
  );
}

/** With `isChecked` true or false, the row is a checkbox. `inTable` adds the columns. */
export default function MemberRow({ member, department, inTable, isChecked, onPress }) {
  const manager = useMember(member.managerId);
  const pill = <StatusPill {...(invitationPill(member) ?? ROLE_PILLS[member.role])} />;
  const texts = [member.email || member.phone, department?.name, manager?.name];
  const checkbox = isChecked !== undefined && {
    role: 'checkbox',
    'aria-checked': isChecked,
    leading: (
      <IconTile
        round
        solid={isChecked}
        tone={isChecked ? 'brand' : 'slate'}
        icon={isChecked ? mdiCheck : mdiCheckboxBlankCircleOutline}
      />
    ),
  };

  return (
    <PersonRow
      memberId={member.id}
      trailing={inTable ? <Cells texts={texts}>{pill}</Cells> : pill}
      onPress={onPress}
      {...checkbox}
    />
  );
}

const styles = StyleSheet.create({
  head: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  cells: { width: '70%' },
  cell: { flex: 1 },
  wideCell: { flex: 1.6 },
  status: { width: 104 },
});
