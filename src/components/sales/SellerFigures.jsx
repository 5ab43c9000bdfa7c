import { sumOf } from '@muster/domain/lists';
import { FIGURES } from '@muster/domain/sales/figures';
import { addCents, formatCents } from '@muster/domain/sales/summary';
import { formatCount } from '@muster/domain/text';
import { t } from '@muster/domain/words';
import { useMemo } from 'react';
import { useCompany, useMembersById } from '../../hooks/directory/usePeople';
import { useIsRoomy } from '../../hooks/useIsWide';
import { optionsOf } from '../../utils/options';
import BlankSlate from '../common/BlankSlate';
import FigureGrid from '../common/FigureGrid';
import LiveList from '../common/LiveList';
import PersonRow from '../common/PersonRow';
import Table from '../common/table/Table';
import { PersonCell } from '../common/table/TableCells';
import { APP_LOOKS } from './appLooks';

const SHOWN = optionsOf(FIGURES);

const EMPTY = <BlankSlate {...APP_LOOKS.orders} title={t('Nobody has a lead or a customer yet')} />;

/** Leads may have no value, and then their number tells more. */
const describe = ({ count, cents }) => formatCents(cents).join('\n') || formatCount(count);

const columnsFor = (membersById, currency, onOpen) => [
  {
    title: t('Name'),
    flex: 1.6,
    valueIn: ({ id }) => membersById.get(id).name,
    render: ({ id }) => <PersonCell member={membersById.get(id)} />,
  },
  ...SHOWN.map(({ value: figure, label }) => ({
    title: label,
    isNumeric: true,
    lines: 0,
    valueIn: (row) =>
      FIGURES[figure].isMoney ? (row[figure].cents[currency] ?? 0) : row[figure].count,
    render: (row) => describe(row[figure]),
    controlOf: (row) => ({
      label: `${label}: ${describe(row[figure])}`,
      onPress: () => onOpen(row.id, figure),
    }),
    totalOf: (rows) =>
      describe({
        count: sumOf(rows, (row) => row[figure].count),
        cents: addCents(rows.map((row) => row[figure].cents)),
      }),
  })),
];

/** Each seller's figures under a `header`, whoever has won most first. `onOpen(ownerId, figure)` must keep its identity. */
export default function SellerFigures({ live, header, onOpen }) {
  const membersById = useMembersById();
  const { currency } = useCompany();
  const isRoomy = useIsRoomy();
  const columns = useMemo(
    () => columnsFor(membersById, currency, onOpen),
    [membersById, currency, onOpen],
  );
  const wonBy = columns[1].valueIn;
  const rows = [...live.rows].sort((a, b) => wonBy(b) - wonBy(a));
  const empty = live.status === 'live' && EMPTY;

  if (isRoomy)
    return <Table rows={rows} columns={columns} live={live} overview={header} empty={empty} />;
  return (
    <LiveList
      inCard
      live={live}
      rows={rows}
      rowHeight={250}
      header={header}
      empty={empty}
      renderRow={(row) => (
        <>
          <PersonRow memberId={row.id} />
          <FigureGrid
            columns={2}
            variant="label"
            figures={SHOWN.map(({ value, label }) => ({
              key: value,
              label,
              value: describe(row[value]),
            }))}
            onPress={(figure) => onOpen(row.id, figure)}
          />
        </>
      )}
    />
  );
}
