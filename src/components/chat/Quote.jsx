import { previewOf } from '@muster/domain/chat/preview';
import { nameOf } from '@muster/domain/directory/names';
import { say, t } from '@muster/domain/words';
import { useMessage } from '../../hooks/chat/useMessage';
import { useMember } from '../../hooks/directory/usePeople';
import { makeStyles, sizes, space, toneFor, useTheme } from '../../theme';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import { useChatActions } from './chatContexts';

/** Another message, as a link to it. It is read live and never copied, so a recall reaches it too. */
export default function Quote({ conversationId, messageId, title, onPress, onLongPress }) {
  const styles = useStyles();
  const { tones } = useTheme();
  const { room, showMessage } = useChatActions();
  const { row: message } = useMessage(conversationId, messageId, room.threadId);
  const sender = useMember(message?.senderId);
  const tone = message ? toneFor(message.senderId) : 'slate';

  return (
    <Touchable
      onPress={onPress ?? (() => message && showMessage(message))}
      onLongPress={onLongPress}
      style={[styles.quote, { borderLeftColor: tones[tone].ink }]}
    >
      <Text variant="caption" weight="semibold" color={tone} numberOfLines={1}>
        {title ?? (message ? nameOf(sender) : t('In reply to'))}
      </Text>
      <Text variant="caption" color="slate" numberOfLines={1}>
        {message ? say(previewOf(message).text) : t('An earlier message')}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  quote: {
    minHeight: sizes.target,
    marginVertical: 2,
    paddingHorizontal: space.sm,
    paddingVertical: 6,
    borderLeftWidth: 3,
    borderRadius: 8,
    backgroundColor: colors.page,
  },
}));
