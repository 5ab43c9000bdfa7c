import { t } from '@muster/domain/words';
import { memo, useMemo, useState } from 'react';
import { View } from 'react-native';
import { DataTable } from 'react-native-paper';
import { useLoadAll } from '../../../hooks/useLoadAll';
import { makeStyles, radius, sizes, space } from '../../../theme';
import { filterRows, indexRows, sortRows } from '../../../utils/tableRows';
import Button from '../Button';
import List from '../List';
import NotLoaded from '../NotLoaded';
import { withPressHandlers } from '../pressHandlers';
import Stack from '../Stack';
import Text from '../Text';
import { Cell, Heading } from './TableCells';
import TableSearchField from './TableSearchField';
import ToolRow from './ToolRow';

const WHOLE = { isLoaded: true, hasMore: false };

const RowCells = memo(function RowCells({ row, columns }) {
  return columns.map((column) => (
    <Cell key={column.title} column={column} control={column.controlOf?.(row)}>
      {(column.render ?? column.valueIn)(row)}
    </Cell>
  ));
});

/**
 * Many rows with figures, for a computer. `columns` must keep their identity. Each is
 * `{ title, valueIn(row), render(row), totalOf(rows), controlOf(row), flex, lines, isNumeric }`, and needs only
 * the first two. The first column's `controlOf` also says what a press on the row does.
 *
 * `children` are tools between it and any `overview`, and `filterLabel` adds a field that filters by any text. If the rows are a
 * page of a `live` list, it loads the rest before it sorts, filters or totals. A screen that
 * shows the table only at times keeps its order in `orderState`, a `useState({})`.
 */
export default function Table({
  rows,
  columns,
  live = WHOLE,
  overview,
  filterLabel,
  empty,
  orderState,
  children,
}) {
  const styles = useStyles();
  const [filter, setFilter] = useState('');
  const ownOrderState = useState({});
  const [order, setOrder] = orderState ?? ownOrderState;
  const [wantsTotals, setWantsTotals] = useState(false);

  const { hasMore, loadMore } = live;
  const needsAll = wantsTotals || filter !== '' || 'index' in order;
  useLoadAll({ ...live, rows }, needsAll);

  const sorted = useMemo(
    () =>
      'index' in order
        ? sortRows(rows, columns[order.index], order.direction === 'descending')
        : rows,
    [rows, columns, order],
  );
  const isFiltered = filter !== '';
  const indexed = useMemo(
    () => isFiltered && indexRows(sorted, columns),
    [isFiltered, sorted, columns],
  );
  const shown = useMemo(
    () => (indexed ? filterRows(indexed, filter) : sorted),
    [indexed, filter, sorted],
  );
  const totals = useMemo(() => columns.map(({ totalOf }) => totalOf?.(shown)), [columns, shown]);

  function sortBy(index) {
    const isReversal = order.index === index && order.direction === 'ascending';
    setOrder({ index, direction: isReversal ? 'descending' : 'ascending' });
  }

  const renderRow = (row) => (
    <DataTable.Row
      role="row"
      tabIndex={-1}
      dataSet={{ row: shown.indexOf(row) }}
      style={styles.row}
      {...withPressHandlers({ onPress: columns[0].controlOf?.(row).onPress })}
    >
      <RowCells row={row} columns={columns} />
    </DataTable.Row>
  );

  return (
    <Stack style={styles.page}>
      {overview}
      <ToolRow
        last={
          Boolean(filterLabel) && (
            <TableSearchField
              placeholder={filterLabel}
              label={filterLabel}
              value={filter}
              onChangeText={setFilter}
            />
          )
        }
      >
        {children}
      </ToolRow>
      {shown.length === 0 ? (
        <View style={styles.table}>{live.isLoaded ? empty : <NotLoaded live={live} />}</View>
      ) : (
        <DataTable role="table" style={styles.table}>
          <DataTable.Header role="row" style={styles.row}>
            {columns.map((column, index) => (
              <Heading
                key={column.title}
                column={column}
                direction={order.index === index ? order.direction : undefined}
                onPress={() => sortBy(index)}
              />
            ))}
          </DataTable.Header>
          <List
            rows={shown}
            rowHeight={sizes.target}
            renderRow={renderRow}
            onEndReached={loadMore}
          />
          {!hasMore && (
            <DataTable.Header
              role="row"
              aria-label={t('Totals')}
              style={[styles.row, styles.totals]}
            >
              {columns.map((column, index) => (
                <Cell key={column.title} column={{ ...column, lines: 0 }} weight="semibold">
                  {index === 0
                    ? t('{count, plural, one {# row} other {# rows}}', { count: shown.length })
                    : totals[index]}
                </Cell>
              ))}
            </DataTable.Header>
          )}
        </DataTable>
      )}
      {hasMore && (
        <Stack row>
          <Text variant="small" color="muted">
            {t('There are more rows than these.')}
          </Text>
          <Button
            variant="text"
            label={t('Load all, with totals')}
            isBusy={needsAll}
            onPress={() => setWantsTotals(true)}
          />
        </Stack>
      )}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  page: { flex: 1, padding: space.lg },
  table: {
    flex: 1,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  row: {
    minHeight: sizes.target,
    paddingHorizontal: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
  },
  totals: { borderBottomWidth: 0, borderTopWidth: 1, borderTopColor: colors.line },
}));
