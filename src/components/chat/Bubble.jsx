import { nameOf } from '@muster/domain/directory/names';
import { View } from 'react-native';
import { useMember } from '../../hooks/directory/usePeople';
import { makeStyles, radius, space, toneFor } from '../../theme';
import { formatClock } from '../../utils/dates';
import Avatar from '../common/Avatar';
import LinkedText from '../common/LinkedText';
import Text from '../common/Text';

const AVATAR_SIZE = 30;

export default function Bubble({ message, isOwn, showsSender, startsRun, endsRun }) {
  const styles = useStyles();
  const sender = useMember(message.senderId);
  const tail = isOwn ? styles.ownTail : styles.tail;

  return (
    <View style={[styles.row, isOwn && styles.ownRow]}>
      {showsSender && (
        <View style={styles.avatar}>
          {endsRun && <Avatar member={sender} size={AVATAR_SIZE} />}
        </View>
      )}
      <View style={[styles.bubble, isOwn && styles.own, endsRun && tail]}>
        {showsSender && startsRun && (
          <Text
            variant="caption"
            weight="semibold"
            color={toneFor(message.senderId)}
            numberOfLines={1}
          >
            {nameOf(sender)}
          </Text>
        )}
        <LinkedText testID="message-body" text={message.body} />
        <Text variant="tiny" color="muted" style={styles.time}>
          {formatClock(message.sentAt)}
        </Text>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  ownRow: { justifyContent: 'flex-end' },
  avatar: { width: AVATAR_SIZE },
  bubble: {
    maxWidth: '80%',
    gap: 2,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    backgroundColor: colors.raised,
    ...shadows.low,
  },
  own: { backgroundColor: colors.ownBubble },
  tail: { borderBottomLeftRadius: 4 },
  ownTail: { borderBottomRightRadius: 4 },
  time: { alignSelf: 'flex-end' },
}));
