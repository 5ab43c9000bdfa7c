import { sumOf } from '@muster/domain/lists';
import { useState } from 'react';
import { View } from 'react-native';
import { makeStyles, radius, sizes, space } from '../../../theme';
import List from '../List';
import Text from '../Text';
import Touchable from '../Touchable';

// No screen has room for more.
const MOST_FITTED = 40;

/** People by days: a ruled list between the cells of its `head` and its `foot`. A short one ends with its rows. */
export default function Grid({ label, head, foot, rows, heightOf, renderRow, empty, ...props }) {
  const styles = useStyles();
  // The rows' own width, which a scroll bar takes from.
  const [width, setWidth] = useState();
  const hasRows = rows.length > 0;
  const fitted = hasRows && { flexGrow: 0, flexBasis: sumOf(rows.slice(0, MOST_FITTED), heightOf) };
  const ruler = <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)} />;
  const aligned = hasRows && width > 0 && { width };

  return (
    <View role="grid" aria-label={label} style={[styles.grid, !hasRows && styles.body]} {...props}>
      <GridRow style={aligned}>{head}</GridRow>
      <View style={[styles.body, fitted]}>
        {hasRows ? (
          <List
            rows={rows}
            rowHeight={heightOf(rows.at(-1))}
            renderRow={renderRow}
            header={ruler}
          />
        ) : (
          empty
        )}
      </View>
      {Boolean(foot) && <GridRow style={[styles.foot, aligned]}>{foot}</GridRow>}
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
