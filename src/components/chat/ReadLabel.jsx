import { mdiCheck, mdiCheckAll, mdiChevronRight } from '@mdi/js';
import { t } from '@muster/domain/words';
import { use, useEffect, useState } from 'react';
import { useUnreadCount } from '../../hooks/chat/useReadState';
import Icon from '../common/Icon';
import Text from '../common/Text';
import { RestingIdsContext } from './chatContexts';
import StatusLine from './StatusLine';

// A message that only scrolls past, or is drawn ahead of the screen, starts no listener.
const WATCH_AFTER = 100;

const SENT = <StatusLine icon={mdiCheck} label={t('Sent')} />;

function UnreadCount({ message, conversation, onPress }) {
  const unreadCount = useUnreadCount(message, conversation);

  if (unreadCount === null) return SENT;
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

function SentUntilRest({ id, onRest }) {
  const isAtRest = use(RestingIdsContext).has(id);
  useEffect(() => {
    if (!isAtRest) return;
    const timer = setTimeout(() => onRest(true), WATCH_AFTER);
    return () => clearTimeout(timer);
  }, [isAtRest, onRest]);
  return SENT;
}

/** Under the user's own stored message: how many have yet to read it. */
export default function ReadLabel(props) {
  const [isWatched, setIsWatched] = useState(false);
  return isWatched ? (
    <UnreadCount {...props} />
  ) : (
    <SentUntilRest id={props.message.id} onRest={setIsWatched} />
  );
}
