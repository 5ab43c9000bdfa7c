import { searchableTextOf } from '@muster/domain/chat/conversation';
import { withoutMarks } from '@muster/domain/formatting';
import { parseSearch, splitAtHit } from '@muster/domain/search/textTerms';
import { useEffect } from 'react';
import { useMessage } from '../../hooks/chat/useMessage';
import { makeStyles } from '../../theme';
import Text from '../common/Text';
import MessageLine from './MessageLine';

/**
 * A message that a search for `query` found. It is read live, and calls `onGone(id)` once a recall or an
 * edit has taken those words away.
 */
export default function MessageHit({ found, query, onGone, ...line }) {
  const message = useMessage(found.conversationId, found.id).row ?? found;
  const styles = useStyles();
  const text = searchableTextOf(message);

  const isGone = message.recalled || !parseSearch(query).matches(text);
  useEffect(() => {
    if (isGone) onGone(found.id);
  }, [isGone, onGone, found.id]);

  const [before, hit, after] = splitAtHit(withoutMarks(text), query);
  if (hit === '') return <MessageLine message={message} {...line} />;
  return (
    <MessageLine message={message} {...line}>
      {before}
      <Text variant="caption" weight="bold" style={styles.hit}>
        {hit}
      </Text>
      {after}
    </MessageLine>
  );
}

const useStyles = makeStyles(({ tones }) => ({ hit: { backgroundColor: tones.amber.tint } }));
