import { View } from 'react-native';
import { makeStyles, radius, sizes, space } from '../../../theme';
import List from '../List';
import Text from '../Text';
import Touchable from '../Touchable';

/** People by days: a ruled list between the cells of its `head` and its `foot`. */
export default function Grid({ label, head, foot, rows, rowHeight, renderRow, empty, ...props }) {
  const styles = useStyles();
  // A short grid ends with its rows.
  const fitted = rows.length > 0 && { flexGrow: 0, flexBasis: rows.length * rowHeight };
  return (
    <View role="grid" aria-label={label} style={[styles.grid, !fitted && styles.body]} {...props}>
      <GridRow>{head}</GridRow>
      <View style={[styles.body, fitted]}>
        <List rows={rows} rowHeight={rowHeight} renderRow={renderRow} empty={empty} />
      </View>
      <GridRow style={styles.foot}>{foot}</GridRow>
    </View>
  );
}

export function GridRow({ style, ...props }) {
  const styles = useStyles();
  return <View role="row" style={[styles.row, style]} {...props} />;
}

/** With no `width` it shares the row with the others. It can be pressed if it has `onPress`. */
export function GridCell({ width, role = 'gridcell', isFirst = false, style, ...props }) {
  const styles = useStyles();
  const Frame = props.onPress ? Touchable : View;
  const size = width ? { width } : styles.shared;
  return (
    <Frame role={role} style={[size, styles.cell, isFirst && styles.first, style]} {...props} />
  );
}

/** A cell of the head or the foot. */
export const GridLabel = ({ children, ...cell }) => (
  <GridCell {...cell}>
    <Text
      variant="caption"
      weight="semibold"
      color="muted"
      centered={!cell.isFirst}
      numberOfLines={2}
    >
      {children}
    </Text>
  </GridCell>
);

const useStyles = makeStyles(({ colors }) => ({
  grid: {
    flexShrink: 1,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    overflow: 'hidden',
    userSelect: 'none',
  },
  body: { flexGrow: 1, flexShrink: 1 },
  row: { flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.line },
  foot: { borderBottomWidth: 0, borderTopWidth: 1, marginTop: -1 },
  shared: { flex: 1 },
  cell: {
    minHeight: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderLeftWidth: 1,
    borderColor: colors.line,
  },
  first: {
    flexDirection: 'row',
    justifyContent: 'flex-start',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderLeftWidth: 0,
  },
}));
