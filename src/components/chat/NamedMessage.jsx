import { t } from '@muster/domain/words';
import { useMessage } from '../../hooks/chat/useMessage';
import MessageLine from './MessageLine';
import MissingRow from './MissingRow';

/** The line of a message that a pin or a bookmark names. It is read live, under its chat's rules. */
export default function NamedMessage({ conversationId, messageId, buttons, onPress, ...line }) {
  const { row, status } = useMessage(conversationId, messageId);
  if (!row) return <MissingRow status={status} title={t('Message')} buttons={buttons} />;
  return <MessageLine message={row} buttons={buttons} onPress={() => onPress(row)} {...line} />;
}
