import { mdiBellOutline } from '@mdi/js';
import { say, t } from '@muster/domain/words';
import { useDates } from '../../hooks/useDates';
import { useDeclaredMap } from '../../hooks/useDeclared';
import ListRow from '../common/ListRow';
import RowCorner from '../common/RowCorner';
import StatusPill from '../common/StatusPill';

export default function NoticeRow({ notice, onPress }) {
  const { formatRecent } = useDates();
  const { icon = mdiBellOutline, tone } = useDeclaredMap('noticeKinds')[notice.kind] ?? {};
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={say(notice.title)}
      subtitle={say(notice.body)}
      subtitleLines={0}
      trailing={
        <RowCorner text={formatRecent(notice.createdAt)}>
          {!notice.readAt && <StatusPill label={t('New')} tone="brand" />}
        </RowCorner>
      }
      onPress={onPress}
    />
  );
}
