import { say, t } from '@muster/domain/words';
import { memo } from 'react';
import { View } from 'react-native';
import { useDates } from '../../hooks/useDates';
import { makeStyles, radius, space } from '../../theme';
import Stack from '../common/Stack';
import Text from '../common/Text';
import Bubble from './Bubble';
import DeliveryState from './DeliveryState';

/** A message, with the day pill and the "New messages" line that may stand above it. */
function MessageRow({ message, startsDay, isFirstUnread, isHighlighted, ...bubble }) {
  const { formatDay } = useDates();
  const styles = useStyles();
  const pill = (words) => (
    <View style={styles.pill}>
      <Text variant="tiny" weight="semibold" color="muted" centered>
        {words}
      </Text>
    </View>
  );

  return (
    <View style={[styles.row, bubble.startsRun && styles.runStart]}>
      {startsDay && pill(formatDay(message.sentAt))}
      {isFirstUnread && (
        <Stack row style={styles.divider}>
          <View style={styles.rule} />
          <Text variant="tiny" weight="semibold" color="brand">
            {t('New messages')}
          </Text>
          <View style={styles.rule} />
        </Stack>
      )}
      {message.kind === 'system' ? (
        pill(say(message.words))
      ) : (
        <View role="article" style={isHighlighted && styles.highlighted}>
          <Bubble message={message} {...bubble} />
          {bubble.isOwn && <DeliveryState message={message} />}
        </View>
      )}
    </View>
  );
}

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
  divider: { paddingBottom: space.sm },
  rule: { flex: 1, height: 1, backgroundColor: colors.primary, opacity: 0.4 },
}));
