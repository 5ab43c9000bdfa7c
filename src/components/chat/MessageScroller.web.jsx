import {
  startTransition,
  use,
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
import { ON_SCREEN_SHARE } from '../../hooks/useIdsOnScreen';
import { carriedOver, firstRange, steppedTo, widened } from '../../utils/drawnRange';
import { ScrollingContext } from './chatContexts';
import MessageRow from './MessageRow';
import ScrollAnchor from './ScrollAnchor';

/** The range of `content`'s children that count as on screen. */
function measureOnScreen(view, content) {
  const { top, bottom, height } = view.getBoundingClientRect();
  const elements = [...content.children];
  function isOnScreen(element) {
    const row = element.getBoundingClientRect();
    const shown = Math.min(row.bottom, bottom) - Math.max(row.top, top);
    return shown > 0 && shown >= Math.min(row.height - 1, height * ON_SCREEN_SHARE);
  }
  const from = Math.max(elements.findIndex(isOnScreen), 0);
  let to = from;
  while (to < elements.length && isOnScreen(elements[to])) to += 1;
  return { from, to };
}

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
  idsOnScreen,
  onIdsOnScreen,
}) {
  const view = useRef(null);
  const content = useRef(null);
  const isScrolling = use(ScrollingContext);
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
    if (!isPlaced.current && from === startIndex)
      view.current.scrollTo({ top: -view.current.scrollHeight });
    isPlaced.current = true;
  });
  useLayoutEffect(() => {
    fillScreen();
  }, [elements]);

  const look = useEffectEvent(() => {
    const seen = measureOnScreen(view.current, content.current);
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

  useImperativeHandle(ref, () => ({
    showEnd() {
      if (to < ids.length) flushSync(() => draw(screenful()));
      view.current.scrollTo({ top: 0 });
    },
  }));

  return (
    <ScrollAnchor
      scroller={view}
      rows={elements}
      hasLastRow={to === ids.length}
      followsEnd={followsEnd}
      findRow={() => content.current.children[measureOnScreen(view.current, content.current).from]}
    >
      <View ref={view} tabIndex={0} style={styles.view}>
        <View ref={content} style={[styles.content, fillsFromTop && styles.fromTop]}>
          {elements}
        </View>
      </View>
    </ScrollAnchor>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1, flexDirection: 'column-reverse', overflowX: 'hidden', overflowY: 'auto' },
  content: { display: 'block', paddingBottom: space.sm },
  fromTop: { marginBottom: 'auto' },
});
