import { mdiBellOutline } from '@mdi/js';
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
      title={notice.title}
      subtitle={notice.body}
      subtitleLines={0}
      trailing={
        <RowCorner text={formatRecent(notice.createdAt)}>
          {!notice.readAt && <StatusPill label="New" tone="brand" />}
        </RowCorner>
      }
      onPress={onPress}
    />
  );
}
