import { nameOf } from '@muster/domain/directory/names';
import { t } from '@muster/domain/words';
import { Pressable, View } from 'react-native';
import { useMember } from '../../hooks/directory/usePeople';
import { isStored } from '../../services/outbox/pendingRows';
import { makeStyles, radius, space, toneFor } from '../../theme';
import { formatClock } from '../../utils/dates';
import Avatar from '../common/Avatar';
import Text from '../common/Text';
import BubbleGestures from './BubbleGestures';
import { useChatActions } from './chatContexts';
import MessageContent from './MessageContent';
import Reactions from './Reactions';

export const AVATAR_SIZE = 30;

const isOneLine = ({ kind, body, replyToId, forwarded, reactions, threadId, inChat }) =>
  kind === 'text' &&
  !body.includes('\n') &&
  !(replyToId || forwarded || reactions || (threadId && inChat));

export default function Bubble({ message, isOwn, isDense, showsSender, startsRun, endsRun }) {
  const styles = useStyles();
  const sender = useMember(message.senderId);
  const { showMenu, reply, replyInThread } = useChatActions();
  const { recalled } = message;
  const tail = isOwn ? styles.ownTail : styles.tail;
  const onMenu = recalled ? undefined : () => showMenu(message);
  const answering = (answer) =>
    answer && !recalled && isStored(message) ? () => answer(message) : undefined;

  function onContextMenu(event) {
    // A link keeps the browser's own menu, and a reaction has its own.
    if (event.target.closest('a') || event.isDefaultPrevented()) return;
    event.preventDefault();
    onMenu?.();
  }

  const content = (
    <>
      <MessageContent message={message} isDense={isDense} onLongPress={onMenu} />
      <View style={styles.foot}>
        {!recalled && <Reactions message={message} />}
        <Text variant="tiny" color="muted" style={styles.time}>
          {message.editedAt && !recalled ? `${t('Edited')} · ` : ''}
          {formatClock(message.sentAt)}
        </Text>
      </View>
    </>
  );

  return (
    <BubbleGestures
      onReply={answering(reply)}
      onThread={answering(replyInThread)}
      onMenu={onMenu}
      style={[styles.row, isOwn && styles.ownRow]}
    >
      {showsSender && (
        <View style={styles.avatar}>
          {endsRun && <Avatar key={message.senderId} member={sender} size={AVATAR_SIZE} />}
        </View>
      )}
      <Pressable
        accessible={false}
        onLongPress={onMenu}
        onContextMenu={onContextMenu}
        style={[styles.bubble, isDense && styles.dense, isOwn && styles.own, endsRun && tail]}
      >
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
        {isDense && isOneLine(message) ? <View style={styles.sideBySide}>{content}</View> : content}
      </Pressable>
    </BubbleGestures>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  ownRow: { flexDirection: 'row-reverse' },
  avatar: { width: AVATAR_SIZE, marginRight: space.sm },
  bubble: {
    maxWidth: '80%',
    gap: 2,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    backgroundColor: colors.raised,
    cursor: 'auto',
    ...shadows.low,
  },
  dense: { paddingHorizontal: 10, paddingVertical: 5, borderRadius: radius.field },
  // A short text shares its line with the time.
  sideBySide: {
    maxWidth: 620,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: 6,
  },
  own: { backgroundColor: colors.ownBubble },
  tail: { borderBottomLeftRadius: 4 },
  ownTail: { borderBottomRightRadius: 4 },
  foot: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.xs,
  },
  time: { marginLeft: 'auto', paddingLeft: space.xs },
}));
