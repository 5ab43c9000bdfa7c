import { mdiArrowDown, mdiArrowUp } from '@mdi/js';
import { isValidElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, space } from '../../../theme';
import Avatar from '../Avatar';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';

/** With a `control`, which holds the props of a Touchable, the cell can be pressed. */
export function Cell({ column, control, weight, children, ...props }) {
  const Frame = control ? Touchable : View;
  return (
    <View role="cell" style={{ flex: column.flex ?? 1 }} {...props}>
      <Frame {...control} style={[styles.cell, column.isNumeric && styles.numeric]}>
        {isValidElement(children) ? (
          children
        ) : (
          <Text variant="small" weight={weight} numberOfLines={column.lines ?? 2}>
            {children}
          </Text>
        )}
      </Frame>
    </View>
  );
}

/** `direction` is 'ascending' or 'descending' for the column that the rows are sorted by. */
export const Heading = ({ column, direction, onPress }) => (
  <Cell
    role="columnheader"
    aria-sort={direction}
    column={column}
    control={{ repeatable: true, onPress }}
  >
    <>
      <Text
        variant="caption"
        weight="semibold"
        color={direction ? 'text' : 'muted'}
        style={column.isNumeric && styles.right}
      >
        {column.title}
      </Text>
      {Boolean(direction) && (
        <View style={styles.arrow}>
          <Icon path={direction === 'ascending' ? mdiArrowUp : mdiArrowDown} size={16} />
        </View>
      )}
    </>
  </Cell>
);

export const PersonCell = ({ member, leading = <Avatar member={member} size={30} /> }) => (
  <>
    {leading}
    <Text variant="label" numberOfLines={2}>
      {member.name}
    </Text>
  </>
);

const styles = StyleSheet.create({
  cell: {
    flexGrow: 1,
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
  },
  // It takes the cell's padding, so that a narrow heading does not break when it is sorted by.
  arrow: { marginLeft: -6, marginRight: -space.sm },
  right: { textAlign: 'right' },
  numeric: { justifyContent: 'flex-end' },
});
