import { LegendList } from '@legendapp/list/react-native';
import { memo, use } from 'react';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { CoveredContext, OpenRouteContext, PaneContext } from '../../hooks/panes';
import { makeStyles, radius, space } from '../../theme';
import { useRoomForFloatingButton } from './floatingButton';
import RowBoundary from './RowBoundary';

const idOf = (row) => row.id;

function Rows({
  isCovered,
  rows,
  renderRow,
  header,
  empty,
  inCard = false,
  rowHeight = 60,
  ...props
}) {
  const styles = useStyles();
  const room = useRoomForFloatingButton();
  const openRoute = use(OpenRouteContext);
  const openIds = use(PaneContext) === 'records' ? Object.values(openRoute?.params ?? {}) : [];

  function renderItem({ item, index }) {
    const row = <RowBoundary row={item} render={renderRow} />;
    if (!inCard) return row;
    const ends = [index === 0 && styles.first, index === rows.length - 1 && styles.last];
    const isOpen = openIds.includes(item.id);
    return (
      <View
        aria-current={isOpen}
        dataSet={{ row: index }}
        style={[styles.cardRow, ends, isOpen && styles.open]}
      >
        {row}
      </View>
    );
  }

  // A header stays mounted as rows come and go, since it may hold the focus.
  if (rows.length === 0 && !header) return <View style={styles.fill}>{empty}</View>;
  return (
    <LegendList
      data={rows}
      extraData={renderItem}
      keyExtractor={idOf}
      renderItem={renderItem}
      recycleItems={false}
      estimatedItemSize={rowHeight}
      ListEmptyComponent={<View style={styles.empty}>{empty}</View>}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={inCard ? styles.header : undefined}
      keyboardShouldPersistTaps="handled"
      style={styles.fill}
      contentContainerStyle={{ ...(inCard && styles.page), ...room }}
      {...props}
    />
  );
}

// Measuring rows in a covered screen is slow, and holds up the one that covers it.
const RowsWhileShown = memo(Rows, (before, now) => now.isCovered || shallowEqual(before, now));

/** A list of any length. With `inCard`, its rows form one card on the page. */
export default function List(props) {
  return <RowsWhileShown {...props} isCovered={use(CoveredContext)} />;
}

const useStyles = makeStyles(({ colors, tones }) => ({
  fill: { flex: 1 },
  page: { boxSizing: 'border-box', padding: space.lg },
  empty: { paddingVertical: space.xl },
  header: { paddingBottom: space.md },
  cardRow: {
    backgroundColor: colors.card,
    borderColor: colors.line,
    borderWidth: 1,
    borderTopWidth: 0,
    overflow: 'hidden',
  },
  open: { backgroundColor: tones.brand.tint },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}));
