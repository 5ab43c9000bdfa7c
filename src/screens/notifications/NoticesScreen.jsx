import { mdiBellOutline, mdiCheckAll, mdiCogOutline } from '@mdi/js';
import EmptyState from '../../components/common/EmptyState';
import LiveList from '../../components/common/LiveList';
import Screen from '../../components/common/Screen';
import NoticeRow from '../../components/notifications/NoticeRow';
import NotificationPermission from '../../components/notifications/NotificationPermission';
import { useUnreadNotices } from '../../hooks/notifications/useUnreadNotices';
import { useLive } from '../../hooks/useLive';
import { useRouter } from '../../hooks/useRouter';
import { useSend } from '../../hooks/useSend';
import { noticesQuery } from '../../redux/notifications/queries';
import { noticeRead } from '../../services/notifications/notices';
import { showError } from '../../utils/toast';

export default function NoticesScreen() {
  const router = useRouter();
  const send = useSend();
  const notices = useLive(noticesQuery);
  const { rows: unread } = useUnreadNotices();

  const markRead = ({ id }) => send(noticeRead, { noticeId: id }).catch(showError);
  function openNotice(notice) {
    if (!notice.readAt) markRead(notice);
    router.openPath(notice.path);
  }

  return (
    <Screen
      title="Notifications"
      actions={[
        unread.length > 0 && {
          icon: mdiCheckAll,
          label: 'Mark all as read',
          onPress: () => unread.forEach(markRead),
        },
        {
          icon: mdiCogOutline,
          label: 'Notification settings',
          onPress: () => router.open('NotificationSettings'),
        },
      ]}
    >
      <LiveList
        inCard
        live={notices}
        header={<NotificationPermission />}
        renderRow={(notice) => <NoticeRow notice={notice} onPress={() => openNotice(notice)} />}
        empty={
          <EmptyState
            icon={mdiBellOutline}
            title="Nothing yet"
            message="Tasks, reports, decisions, announcements and important mail will show here."
          />
        }
      />
    </Screen>
  );
}
