import { searchableTextOf } from '@muster/domain/chat/conversation';
import { parseSearch, splitAtHit } from '@muster/domain/search/textTerms';
import { firstNameOf } from '@muster/domain/directory/names';
import { useEffect } from 'react';
import { useConversation } from '../../hooks/chat/useConversation';
import { useMessage } from '../../hooks/chat/useMessage';
import { useMember } from '../../hooks/directory/usePeople';
import { useDates } from '../../hooks/useDates';
import { makeStyles } from '../../theme';
import PersonRow from '../common/PersonRow';
import Text from '../common/Text';
import ChatRow from './ChatRow';

/**
 * A message that a search for `query` found: under its chat's name or, `inOneChat`, its sender's.
 * It is read live, and calls `onGone(id)` once a recall or an edit has taken those words away.
 */
export default function MessageHit({ found, query, inOneChat = false, onPress, onGone }) {
  const message = useMessage(found.conversationId, found.id).row ?? found;
  const { formatRecent } = useDates();
  const styles = useStyles();
  const sender = useMember(message.senderId);
  const { row: conversation } = useConversation(message.conversationId);
  const [before, hit, after] = splitAtHit(searchableTextOf(message), query);

  const isGone = !parseSearch(query).matches(searchableTextOf(message));
  useEffect(() => {
    if (isGone) onGone(found.id);
  }, [isGone, onGone, found.id]);

  const row = {
    subtitle: (
      <Text variant="caption" color="muted">
        {inOneChat ? before : `${firstNameOf(sender)}: ${before}`}
        <Text variant="caption" weight="bold" style={styles.hit}>
          {hit}
        </Text>
        {after}
      </Text>
    ),
    subtitleLines: 2,
    trailing: (
      <Text variant="tiny" color="muted">
        {formatRecent(message.sentAt)}
      </Text>
    ),
    onPress,
  };
  if (inOneChat || !conversation) return <PersonRow memberId={message.senderId} {...row} />;
  return <ChatRow conversation={conversation} {...row} />;
}

const useStyles = makeStyles(({ tones }) => ({ hit: { backgroundColor: tones.amber.tint } }));
