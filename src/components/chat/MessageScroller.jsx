import { LegendList } from '@legendapp/list/react-native';
import { useImperativeHandle, useReducer, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';
import { useViewability } from '../../hooks/useIdsOnScreen';
import { space } from '../../theme';
import MessageRow from './MessageRow';

const keyOf = (row) => row.message.id;
const sideOf = (row) => (row.isOwn ? 'own' : 'other');
const renderRow = ({ item }) => <MessageRow {...item} />;

/**
 * Scrolls through `rows`, from the one at `startIndex` or, with -1, from the end. It keeps what is on
 * screen in place as rows come and go, unless it `followsEnd` and is there. The ref has `showEnd()`.
 */
export default function MessageScroller({
  ref,
  rows,
  rowHeight,
  startIndex,
  fillsFromTop,
  followsEnd,
  idsOnScreen,
  onIdsOnScreen,
}) {
  const list = useRef(null);
  const viewability = useViewability(onIdsOnScreen);

  useImperativeHandle(ref, () => ({
    showEnd() {
      if (!list.current.getState().isAtEnd) list.current.scrollToEnd({ animated: false });
    },
  }));

  // Rows beyond the screen wait for a scroll, so that opening at the end and sending draw none.
  const [wasDragged, noteDrag] = useReducer(() => true, false);
  const showsEnd =
    idsOnScreen.size === 0 || rows.slice(-2).some((row) => idsOnScreen.has(keyOf(row)));

  return (
    <LegendList
      ref={list}
      data={rows}
      keyExtractor={keyOf}
      renderItem={renderRow}
      itemsAreEqual={shallowEqual}
      recycleItems
      getItemType={sideOf}
      estimatedItemSize={rowHeight}
      drawDistance={startIndex < 0 && !wasDragged && showsEnd ? 0 : 250}
      onScrollBeginDrag={noteDrag}
      alignItemsAtEnd={!fillsFromTop}
      maintainVisibleContentPosition
      maintainScrollAtEnd={followsEnd}
      {...(startIndex >= 0 ? { initialScrollIndex: startIndex } : { initialScrollAtEnd: true })}
      {...viewability}
      keyboardShouldPersistTaps="handled"
      style={styles.fill}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, content: { paddingBottom: space.sm } });
