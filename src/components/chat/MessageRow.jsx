import { say, t } from '@muster/domain/words';
import { memo } from 'react';
import { View } from 'react-native';
import { useDates } from '../../hooks/useDates';
import { makeStyles, radius, space } from '../../theme';
import RowBoundary from '../common/RowBoundary';
import Stack from '../common/Stack';
import Text from '../common/Text';
import Bubble from './Bubble';
import DeliveryState from './DeliveryState';
import ThreadSummary from './ThreadSummary';

// A phone's list reuses its rows. Only a plain text, which has no state of its own, may take over another's views.
const isPlain = ({ kind, replyToId, threadId }) => kind === 'text' && !replyToId && !threadId;

/** A message, with the day pill and the "New messages" line that may stand above it. One that `isRoot` heads its thread. */
function Message({ message, startsDay, isFirstUnread, isHighlighted, isRoot, ...bubble }) {
  const { formatDay } = useDates();
  const styles = useStyles();
  const pill = (words) => (
    <View style={styles.pill}>
      <Text variant="tiny" weight="semibold" color="muted" centered>
        {words}
      </Text>
    </View>
  );
  const divider = (words) => (
    <Stack row style={styles.divider}>
      <View style={styles.rule} />
      <Text variant="tiny" weight="semibold" color="brand">
        {words}
      </Text>
      <View style={styles.rule} />
    </Stack>
  );
  const count = message.thread?.count ?? 0;

  return (
    <View style={[styles.row, bubble.startsRun && styles.runStart]}>
      {startsDay && pill(formatDay(message.sentAt))}
      {isFirstUnread && divider(t('New messages'))}
      {message.kind === 'system' ? (
        pill(say(message.words))
      ) : (
        <View
          key={isPlain(message) ? 'plain' : message.id}
          role="article"
          style={isHighlighted && styles.highlighted}
        >
          <Bubble message={message} {...bubble} />
          {count > 0 && !isRoot && <ThreadSummary message={message} isOwn={bubble.isOwn} />}
          {bubble.isOwn && <DeliveryState key={message.id} message={message} />}
        </View>
      )}
      {isRoot &&
        divider(
          t('{count, plural, =0 {No replies yet} one {# reply} other {# replies}}', { count }),
        )}
    </View>
  );
}

const renderMessage = (row) => <Message {...row} />;

const MessageRow = (row) => <RowBoundary row={row} render={renderMessage} />;

export default memo(MessageRow);

const useStyles = makeStyles(({ colors, tones }) => ({
  highlighted: {
    borderRadius: radius.card,
    backgroundColor: tones.amber.tint,
    boxShadow: `0 0 0 4px ${tones.amber.tint}`,
  },
  row: { paddingHorizontal: space.md, paddingTop: 3 },
  runStart: { paddingTop: space.sm },
  pill: {
    alignSelf: 'center',
    marginTop: space.xs,
    marginBottom: space.sm,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radius.field,
    backgroundColor: colors.raised,
  },
  divider: { paddingVertical: space.sm },
  rule: { flex: 1, height: 1, backgroundColor: colors.primary, opacity: 0.4 },
}));
