import { mdiEmailOpenOutline, mdiEmailOutline, mdiFlag } from '@mdi/js';
import { excerpt } from '@muster/domain/text';
import { t } from '@muster/domain/words';
import { useDates } from '../../hooks/useDates';
import ListRow from '../common/ListRow';
import RowCorner from '../common/RowCorner';
import StatusPill from '../common/StatusPill';

export default function MailRow({ item, onPress }) {
  const { formatRecent } = useDates();
  const { subject, from, fromName, flagged, isFromManager, isSeen, receivedAt } = item;
  // A name can claim to be anyone, so the address always shows beside it.
  const sender = [excerpt(fromName, 30), from, isFromManager && t('your manager')]
    .filter(Boolean)
    .join(' · ');
  const envelope = isSeen ? mdiEmailOpenOutline : mdiEmailOutline;
  return (
    <ListRow
      testID="mail-item"
      icon={flagged ? mdiFlag : envelope}
      onPress={onPress}
      tone={flagged ? 'red' : 'slate'}
      title={subject || t('No subject')}
      subtitle={sender}
      subtitleLines={4}
      trailing={
        <RowCorner text={formatRecent(receivedAt)}>
          {flagged && <StatusPill label={t('Flagged')} tone="red" />}
          {isSeen === false && <StatusPill label={t('Unread')} tone="amber" />}
        </RowCorner>
      }
    />
  );
}
