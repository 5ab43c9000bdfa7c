import { mdiBellOffOutline, mdiCircle, mdiPin } from '@mdi/js';
import { t } from '@muster/domain/words';
import { memo } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { useChatName } from '../../hooks/chat/useConversation';
import { useDates } from '../../hooks/useDates';
import { activityTimeOf, selectChatStates } from '../../redux/chat/inbox';
import { selectBadge, selectIsUnread } from '../../redux/chat/unread';
import { makeStyles, space } from '../../theme';
import CountBadge from '../common/CountBadge';
import Icon from '../common/Icon';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import ChatAvatar from './ChatAvatar';
import ConversationPreview from './ConversationPreview';

export const CONVERSATION_ROW_HEIGHT = 72;

const mark = (label, icon, color) => (
  <View role="img" aria-label={label}>
    <Icon path={icon} size={16} color={color} />
  </View>
);

function ConversationRow({ conversation, isOpen, onOpen, onMenu }) {
  const { formatRecent } = useDates();
  const styles = useStyles();
  const { id } = conversation;
  const { title, partner } = useChatName(conversation);
  const unreadCount = useSelector((state) => selectBadge(state, id));
  const isPinned = useSelector((state) => selectChatStates(state).get(id)?.pinned === true);
  const isMuted = useSelector((state) => selectChatStates(state).get(id)?.muted === true);
  const isUnread = useSelector((state) => selectIsUnread(state, id));

  return (
    <Touchable
      aria-current={isOpen}
      onPress={() => onOpen(id)}
      onLongPress={() => onMenu(conversation)}
      style={[styles.row, isOpen && styles.open]}
    >
      <ChatAvatar conversation={conversation} partner={partner} size={52} />
      <View style={styles.words}>
        <View style={styles.line}>
          <Text weight={isUnread ? 'bold' : 'medium'} numberOfLines={1} style={styles.title}>
            {title}
          </Text>
          <Text
            variant="tiny"
            weight={isUnread ? 'bold' : 'regular'}
            color={isUnread ? 'brand' : 'muted'}
          >
            {formatRecent(activityTimeOf(conversation))}
          </Text>
        </View>
        <View style={styles.line}>
          <ConversationPreview conversation={conversation} isUnread={isUnread} isOpen={isOpen} />
          {isMuted && mark(t('Muted'), mdiBellOffOutline)}
          {isPinned && mark(t('Pinned'), mdiPin)}
          {isUnread &&
            unreadCount === 0 &&
            mark(t('Marked as unread'), mdiCircle, isMuted ? 'slate' : 'brand')}
          {unreadCount > 0 && (
            <View role="img" aria-label={t('{count, number} new', { count: unreadCount })}>
              <CountBadge count={unreadCount} tone={isMuted ? 'slate' : 'brand'} />
            </View>
          )}
        </View>
      </View>
    </Touchable>
  );
}

export default memo(ConversationRow);

const useStyles = makeStyles(({ colors, tones }) => ({
  row: {
    minHeight: CONVERSATION_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.lg,
  },
  open: { backgroundColor: tones.brand.tint },
  words: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingRight: space.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
  },
  line: { minHeight: 22, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  title: { flex: 1 },
}));
