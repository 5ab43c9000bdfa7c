import { firstNameOf } from '@muster/domain/directory/names';
import { excerpt } from '@muster/domain/text';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { useMe, useMember } from '../../hooks/directory/usePeople';
import { selectDraft } from '../../redux/drafts';
import Text from '../common/Text';

const FLAGS = {
  draft: { word: 'Draft', color: 'amber' },
  sending: { word: 'Sending', color: 'muted' },
  failed: { word: 'Failed', color: 'red' },
};

/** A conversation's second line: its draft, what is still unsent, or its last message. */
export default function ConversationPreview({ conversation, isUnread, isOpen }) {
  const { id, type, unsent, lastMessage } = conversation;
  const draft = useSelector((state) => (isOpen ? null : selectDraft(state, `chat/${id}`)?.trim()));
  const preview = unsent?.preview ?? lastMessage;
  const sender = useMember(preview?.senderId);
  const me = useMe();
  const flag = FLAGS[draft ? 'draft' : unsent?.status];

  function describe() {
    if (draft) return excerpt(draft, 80);
    if (!preview) return 'No messages yet';
    if (flag || preview.kind === 'system') return preview.text;
    if (sender === me) return `You: ${preview.text}`;
    return type === 'direct' ? preview.text : `${firstNameOf(sender)}: ${preview.text}`;
  }

  return (
    <Text variant="small" color={isUnread ? 'text' : 'muted'} numberOfLines={1} style={styles.line}>
      {Boolean(flag) && (
        <Text variant="small" weight="semibold" color={flag.color}>
          {flag.word}{' '}
        </Text>
      )}
      {describe()}
    </Text>
  );
}

const styles = StyleSheet.create({ line: { flex: 1 } });
