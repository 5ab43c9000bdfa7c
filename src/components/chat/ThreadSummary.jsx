import { t } from '@muster/domain/words';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { useMembersById } from '../../hooks/directory/usePeople';
import { useDates } from '../../hooks/useDates';
import { selectUnreadIn } from '../../redux/chat/marker';
import { makeStyles, radius, space } from '../../theme';
import Avatar from '../common/Avatar';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import { AVATAR_SIZE } from './Bubble';
import { useChatActions } from './chatContexts';

/** Under a message that has replies: who wrote last, how many there are, and what is new. */
export default function ThreadSummary({ message: { id, conversationId, thread }, isOwn }) {
  const styles = useStyles();
  const { formatRecent } = useDates();
  const { openThread } = useChatActions();
  const membersById = useMembersById();
  const newCount = useSelector((state) => selectUnreadIn(state, { conversationId, threadId: id }));

  return (
    <Touchable
      hitSlop={6}
      onPress={() => openThread(id)}
      style={[styles.pill, isOwn && styles.own]}
    >
      <View style={styles.faces}>
        {thread.faceIds.map((memberId) => (
          <Avatar key={memberId} member={membersById.get(memberId)} size={26} />
        ))}
      </View>
      <Text variant="caption" weight="semibold" color="brand">
        {t('{count, plural, one {# reply} other {# replies}}', { count: thread.count })}
      </Text>
      <Text
        variant="tiny"
        weight={newCount > 0 ? 'bold' : 'regular'}
        color={newCount > 0 ? 'red' : 'muted'}
      >
        {newCount > 0
          ? t('{count, number} new', { count: newCount })
          : formatRecent(thread.lastReplyAt)}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  pill: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    marginTop: 3,
    marginLeft: AVATAR_SIZE + space.sm,
    padding: 3,
    paddingRight: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.raised,
    ...shadows.low,
  },
  own: { alignSelf: 'flex-end' },
  faces: { flexDirection: 'row', gap: 2 },
}));
