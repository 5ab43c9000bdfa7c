import { mdiAccountSearchOutline } from '@mdi/js';
import { FIGURES } from '@muster/domain/attendance/days';
import { sumOf } from '@muster/domain/lists';
import { say, t } from '@muster/domain/words';
import { useMemo } from 'react';
import { useMembersById } from '../../hooks/directory/usePeople';
import { useRouter } from '../../hooks/useRouter';
import BlankSlate from '../common/BlankSlate';
import Table from '../common/table/Table';
import { PersonCell } from '../common/table/TableCells';
import Text from '../common/Text';
import { figureOf } from './MonthFigures';

function columnsFor(membersById, open) {
  const figureColumn = ([key, { label, isMinutes }]) => ({
    title: say(label),
    flex: isMinutes ? 1.4 : 1,
    isNumeric: true,
    valueIn: (row) => row[key],
    render(row) {
      const { value, tone } = figureOf(key, row[key]);
      return (
        <Text variant="small" color={tone}>
          {value}
        </Text>
      );
    },
    controlOf: (row) => ({
      label: `${say(label)}: ${figureOf(key, row[key]).value}`,
      onPress: () => open(row, key),
    }),
    totalOf: (rows) =>
      figureOf(
        key,
        sumOf(rows, (row) => row[key]),
      ).value,
  });
  return [
    {
      title: t('Name'),
      flex: 2.2,
      valueIn: ({ id }) => membersById.get(id).name,
      render: ({ id }) => <PersonCell member={membersById.get(id)} />,
      controlOf: (row) => ({ onPress: () => open(row) }),
    },
    { title: t('Staff number'), valueIn: ({ id }) => membersById.get(id).staffNumber },
    ...Object.entries(FIGURES).map(figureColumn),
  ];
}

/** Each figure opens the days behind it. */
export default function TimesheetTable({ live, month, children }) {
  const router = useRouter();
  const membersById = useMembersById();
  const columns = useMemo(
    () =>
      columnsFor(membersById, ({ id }, figure) =>
        router.open('Month', { memberId: id, month, figure }),
      ),
    [membersById, month, router],
  );

  return (
    <Table
      rows={live.rows}
      columns={columns}
      live={live}
      filterLabel={t('Name or staff number')}
      empty={<BlankSlate icon={mdiAccountSearchOutline} title={t('Nobody here')} />}
    >
      {children}
    </Table>
  );
}
