import { t } from '@muster/domain/words';
import AnnouncementRow from '../../components/announcements/AnnouncementRow';
import { APP_LOOK } from '../../components/announcements/appLooks';
import NoticeFollowUp from '../../components/announcements/NoticeFollowUp';
import { useAnnouncementNeeds } from '../../hooks/announcements/useAnnouncementNeeds';
import { useAnnouncements } from '../../hooks/announcements/useAnnouncements';
import { useFollowedNotices } from '../../hooks/announcements/useFollowedNotices';
import { useShiftNotices } from '../../hooks/announcements/useShiftNotices';
import { useMyAudienceKeys } from '../../hooks/directory/useAudience';
import { announcementsQuery, foundAnnouncementsQuery } from '../../redux/announcements/queries';
import AnnouncementFormScreen from './AnnouncementFormScreen';
import AnnouncementScreen from './AnnouncementScreen';
import AnnouncementsScreen from './AnnouncementsScreen';

export default {
  order: 40,
  screens: {
    Announcement: AnnouncementScreen,
    Announcements: AnnouncementsScreen,
    NewAnnouncement: AnnouncementFormScreen,
    EditAnnouncement: AnnouncementFormScreen,
  },
  tiles: {
    id: 'announcements',
    name: t('Announcements'),
    ...APP_LOOK,
    route: ['Announcements'],
    order: 100,
  },
  useNeeds: useAnnouncementNeeds,
  useShiftWork: useShiftNotices,
  todayList: {
    title: t('Latest announcements'),
    collection: 'announcements',
    useRows: () => useAnnouncements().latest,
    whenEmpty: t('No announcements yet'),
  },
  followUps: {
    useRows: useFollowedNotices,
    render: (announcement) => <NoticeFollowUp announcement={announcement} />,
  },
  records: {
    announcements: {
      label: t('Announcements'),
      render: (announcement) => <AnnouncementRow announcement={announcement} />,
      useSources: () => ({
        asked: [{ query: foundAnnouncementsQuery }],
        kept: [{ query: announcementsQuery, keys: useMyAudienceKeys(), isAlwaysLive: true }],
      }),
    },
  },
  unsent: {
    announcements: ({ fields }, announcementId) => ({
      ...APP_LOOK,
      title: t('Announcement'),
      texts: [fields.title, fields.body],
      form: ['EditAnnouncement', { announcementId }],
    }),
    announcementsRead: () => ({ ...APP_LOOK, title: t('Confirmation of a notice') }),
  },
  noticeKinds: { announcements: { ...APP_LOOK, title: t('Announcements') } },
};
