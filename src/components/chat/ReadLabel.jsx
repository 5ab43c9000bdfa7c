import { mdiCheck, mdiCheckAll, mdiChevronRight } from '@mdi/js';
import { t } from '@muster/domain/words';
import { useUnreadCount } from '../../hooks/chat/useReadState';
import Icon from '../common/Icon';
import Text from '../common/Text';
import StatusLine from './StatusLine';

/** Under the user's own stored message: how many have yet to read it. */
export default function ReadLabel({ message, conversation, onPress }) {
  const unreadCount = useUnreadCount(message, conversation);

  if (unreadCount === null) return <StatusLine icon={mdiCheck} label={t('Sent')} />;
  if (unreadCount === 0) {
    const label = conversation.type === 'direct' ? t('Read') : t('All read');
    return <StatusLine icon={mdiCheckAll} iconColor="blue" label={label} onPress={onPress} />;
  }
  return (
    <StatusLine onPress={onPress}>
      <Text variant="tiny" weight="semibold" color="brand">
        {t('{count, number} unread', { count: unreadCount })}
      </Text>
      <Icon path={mdiChevronRight} size={14} color="brand" />
    </StatusLine>
  );
}
