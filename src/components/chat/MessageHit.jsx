import { searchableTextOf } from '@muster/domain/chat/conversation';
import { splitAtHit } from '@muster/domain/search/textTerms';
import { firstNameOf } from '@muster/domain/directory/names';
import { useConversation } from '../../hooks/chat/useConversation';
import { useMember } from '../../hooks/directory/usePeople';
import { useDates } from '../../hooks/useDates';
import { makeStyles } from '../../theme';
import PersonRow from '../common/PersonRow';
import Text from '../common/Text';
import ChatRow from './ChatRow';

/** A message that a search for `query` found: under its chat's name or, `inOneChat`, its sender's. */
export default function MessageHit({ message, query, inOneChat = false, onPress }) {
  const { formatRecent } = useDates();
  const styles = useStyles();
  const sender = useMember(message.senderId);
  const { row: conversation } = useConversation(message.conversationId);
  const [before, hit, after] = splitAtHit(searchableTextOf(message), query);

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
