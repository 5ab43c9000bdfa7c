import { previewOf } from '@muster/domain/chat/preview';
import { firstNameOf } from '@muster/domain/directory/names';
import { say } from '@muster/domain/words';
import { useConversation } from '../../hooks/chat/useConversation';
import { useMember } from '../../hooks/directory/usePeople';
import { useDates } from '../../hooks/useDates';
import PersonRow from '../common/PersonRow';
import Text from '../common/Text';
import ChatRow from './ChatRow';

/** A message in a list: under its chat's name or, `inOneChat`, its sender's. `children` replace its preview. */
export default function MessageLine({ message, inOneChat = false, children, ...props }) {
  const { formatRecent } = useDates();
  const sender = useMember(message.senderId);
  const { row: conversation } = useConversation(message.conversationId);

  const row = {
    subtitle: (
      <Text variant="caption" color="muted">
        {inOneChat ? '' : `${firstNameOf(sender)}: `}
        {children ?? say(previewOf(message).text)}
      </Text>
    ),
    subtitleLines: 2,
    trailing: (
      <Text variant="tiny" color="muted">
        {formatRecent(message.sentAt)}
      </Text>
    ),
    ...props,
  };
  if (inOneChat || !conversation) return <PersonRow memberId={message.senderId} {...row} />;
  return <ChatRow conversation={conversation} {...row} />;
}
