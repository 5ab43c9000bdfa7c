import { mdiBellOutline, mdiCheckAll, mdiCogOutline } from '@mdi/js';
import { t } from '@muster/domain/words';
import BlankSlate from '../../components/common/BlankSlate';
import LiveList from '../../components/common/LiveList';
import Screen from '../../components/common/Screen';
import NoticeRow from '../../components/notifications/NoticeRow';
import NotificationPermission from '../../components/notifications/NotificationPermission';
import { useUnreadNotices } from '../../hooks/notifications/useUnreadNotices';
import { useLive } from '../../hooks/useLive';
import { useRouter } from '../../hooks/useRouter';
import { useSend } from '../../hooks/useSend';
import { noticesQuery } from '../../redux/notifications/queries';
import { noticeRead, olderNoticesRead } from '../../services/notifications/notices';
import { tellFailure } from '../../utils/feedback';

export default function NoticesScreen() {
  const router = useRouter();
  const send = useSend();
  const notices = useLive(noticesQuery);
  const unread = useUnreadNotices();

  const markRead = ({ id }) => send(noticeRead, { noticeId: id }).catch(tellFailure);

  function markAllRead() {
    unread.rows.forEach(markRead);
    if (unread.hasMore)
      send(olderNoticesRead, { until: unread.storedRows.at(-1).createdAt }).catch(tellFailure);
  }

  function openNotice(notice) {
    if (!notice.readAt) markRead(notice);
    router.openPath(notice.path);
  }

  return (
    <Screen
      title={t('Notifications')}
      actions={[
        unread.count > 0 && {
          icon: mdiCheckAll,
          label: t('Mark all as read'),
          onPress: markAllRead,
        },
        {
          icon: mdiCogOutline,
          label: t('Notification settings'),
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
          <BlankSlate
            icon={mdiBellOutline}
            title={t('Nothing yet')}
            message={t('New work, decisions, announcements and important mail will show here.')}
          />
        }
      />
    </Screen>
  );
}
