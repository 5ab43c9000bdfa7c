import {
  startTransition,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { flushSync } from 'react-dom';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { carriedOver, firstRange, steppedTo, widened } from '../../utils/drawnRange';
import MessageRow from './MessageRow';
import ScrollAnchor from './ScrollAnchor';
import { findTabStop, measureOnScreen, scrollToEnd, scrollToTop } from './scrollerView';

/**
 * The rows stand in the browser's own flow, in a reversed column. So a chat opens at its end with
 * nothing to measure, and earlier rows join without moving any. They are drawn ahead, between frames.
 */
export default function MessageScroller({
  ref,
  rows,
  rowHeight,
  startIndex,
  fillsFromTop,
  followsEnd,
  isScrolling,
  idsOnScreen,
  onIdsOnScreen,
}) {
  const view = useRef(null);
  const content = useRef(null);
  const ids = useMemo(() => rows.map((row) => row.message.id), [rows]);
  const screenful = (index) => firstRange(ids.length, Math.ceil(innerHeight / rowHeight), index);

  const [drawn, setDrawn] = useState(() => ({ ids, ...screenful(startIndex) }));
  const draw = (range) => setDrawn({ ids, ...range });
  if (drawn.ids !== ids) draw(carriedOver(drawn, drawn.ids, ids, followsEnd) ?? screenful());
  const { from, to } = drawn;

  const elements = useMemo(
    () => rows.slice(from, to).map((row) => <MessageRow key={row.message.id} {...row} />),
    [rows, from, to],
  );

  const isPlaced = useRef(false);
  const fillScreen = useEffectEvent(() => {
    const hasRoom = content.current.offsetHeight < view.current.clientHeight;
    if (hasRoom && to - from < ids.length) return draw(widened(drawn, ids.length));
    if (!isPlaced.current && from === startIndex) scrollToTop(view.current);
    isPlaced.current = true;
  });
  useLayoutEffect(() => {
    fillScreen();
  }, [elements]);

  const look = useEffectEvent(() => {
    const seen = measureOnScreen(view.current);
    const onScreen = { from: from + seen.from, to: from + seen.to };
    const seenIds = ids.slice(onScreen.from, onScreen.to);
    const next = steppedTo(onScreen, drawn, ids.length, !isScrolling);
    startTransition(() => {
      if (seenIds.length !== idsOnScreen.size || !seenIds.every((id) => idsOnScreen.has(id)))
        onIdsOnScreen(new Set(seenIds));
      if (next.from !== from || next.to !== to) draw(next);
    });
  });
  useEffect(() => look(), [elements, idsOnScreen, isScrolling]);
  useEffect(() => {
    const { current: scroller } = view;
    const onMove = () => view.current && look();
    const observer = new ResizeObserver(onMove);
    [scroller, content.current].forEach((element) => observer.observe(element));
    scroller.addEventListener('scroll', onMove);
    return () => {
      observer.disconnect();
      scroller.removeEventListener('scroll', onMove);
    };
  }, []);

  function showStart() {
    if (from > 0) flushSync(() => draw(screenful(0)));
    scrollToTop(view.current);
  }
  function showEnd() {
    if (to < ids.length) flushSync(() => draw(screenful()));
    scrollToEnd(view.current);
  }
  useImperativeHandle(ref, () => ({ showEnd }));

  // The browser would take these keys to the edge of what is drawn.
  function onKeyDown(event) {
    const { key, shiftKey, target } = event;
    const jump = { Home: showStart, End: showEnd }[key];
    const entersRows = key === 'Tab' && !shiftKey && target === view.current;
    // A jump may let go of the row that has the focus.
    const nextFocus = jump ? view.current : entersRows && findTabStop(view.current);
    if (!nextFocus) return;
    event.preventDefault();
    nextFocus.focus();
    jump?.();
  }

  return (
    <ScrollAnchor
      scroller={view}
      rows={elements}
      hasLastRow={to === ids.length}
      followsEnd={followsEnd}
    >
      <View ref={view} tabIndex={0} onKeyDown={onKeyDown} style={styles.view}>
        <View ref={content} style={[styles.content, fillsFromTop && styles.fromTop]}>
          {elements}
        </View>
      </View>
    </ScrollAnchor>
  );
}

const styles = StyleSheet.create({
  view: {
    flex: 1,
    // A window that narrows may squeeze it flat for a moment, and with no row on screen the place is lost.
    minHeight: 1,
    flexDirection: 'column-reverse',
    overflowX: 'hidden',
    overflowY: 'auto',
  },
  content: { display: 'block', paddingBottom: space.sm },
  fromTop: { marginBottom: 'auto' },
});
