import { mdiFileDocumentOutline, mdiImageOutline, mdiMicrophone, mdiPoll } from '@mdi/js';
import { firstNameOf } from '@muster/domain/directory/names';
import { excerpt } from '@muster/domain/text';
import { say, t } from '@muster/domain/words';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { useMe, useMember } from '../../hooks/directory/usePeople';
import { selectIsMentioned } from '../../redux/chat/unread';
import { selectDraft } from '../../redux/drafts';
import Icon from '../common/Icon';
import Text from '../common/Text';

const ICONS = {
  image: mdiImageOutline,
  voice: mdiMicrophone,
  file: mdiFileDocumentOutline,
  poll: mdiPoll,
};

const MENTIONED = { word: t('@you'), color: 'red' };

const FLAGS = {
  draft: { word: t('Draft'), color: 'amber' },
  sending: { word: t('Sending'), color: 'muted' },
  failed: { word: t('Failed'), color: 'red' },
};

/** A conversation's second line: its draft, what is still unsent, or its last message. */
export default function ConversationPreview({ conversation, isUnread, isOpen }) {
  const { id, type, unsent, lastMessage, lastMessageAt, unreadReplyAt } = conversation;
  const draft = useSelector((state) => (isOpen ? null : selectDraft(state, `chat/${id}`)?.trim()));
  const preview = unsent?.preview ?? lastMessage;
  const sender = useMember(preview?.senderId);
  const me = useMe();
  const isMentioned = useSelector((state) => selectIsMentioned(state, id));
  const ownFlag = FLAGS[draft ? 'draft' : unsent?.status];
  const flag = ownFlag ?? (isMentioned && MENTIONED);
  const isReplyLatest = !ownFlag && unreadReplyAt > lastMessageAt;
  const icon = !flag && !isReplyLatest && ICONS[preview?.kind];

  function describe() {
    if (draft) return excerpt(draft, 80);
    if (isReplyLatest) return t('New reply in a thread');
    if (!preview) return t('No messages yet');
    const text = say(preview.text);
    if (ownFlag || preview.kind === 'system') return text;
    if (sender === me) return t('You: {text}', { text });
    return type === 'direct' ? text : t('{name}: {text}', { name: firstNameOf(sender), text });
  }

  return (
    <>
      {Boolean(icon) && <Icon path={icon} size={16} color={isUnread ? 'brand' : 'muted'} />}
      <Text
        variant="small"
        color={isUnread ? 'text' : 'muted'}
        numberOfLines={1}
        style={styles.line}
      >
        {Boolean(flag) && (
          <Text variant="small" weight="semibold" color={flag.color}>
            {flag.word}{' '}
          </Text>
        )}
        {describe()}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ line: { flex: 1 } });
