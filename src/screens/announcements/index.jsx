import { t } from '@muster/domain/words';
import AnnouncementRow from '../../components/announcements/AnnouncementRow';
import { APP_LOOK } from '../../components/announcements/appLooks';
import { useAnnouncementNeeds } from '../../hooks/announcements/useAnnouncementNeeds';
import { announcementsQuery } from '../../redux/announcements/queries';
import AnnouncementScreen from './AnnouncementScreen';
import AnnouncementsScreen from './AnnouncementsScreen';
import NewAnnouncementScreen from './NewAnnouncementScreen';

export default {
  order: 40,
  screens: {
    Announcement: AnnouncementScreen,
    Announcements: AnnouncementsScreen,
    NewAnnouncement: NewAnnouncementScreen,
  },
  tiles: {
    id: 'announcements',
    name: t('Announcements'),
    ...APP_LOOK,
    route: ['Announcements'],
    order: 100,
  },
  useNeeds: useAnnouncementNeeds,
  todayList: {
    title: t('Latest announcements'),
    collection: 'announcements',
    query: announcementsQuery,
    whenEmpty: t('No announcements yet'),
  },
  records: {
    announcements: {
      label: t('Announcements'),
      render: (announcement) => <AnnouncementRow announcement={announcement} />,
      useSources: () => ({
        asked: [{}],
        kept: [{ query: announcementsQuery, isAlwaysLive: true }],
      }),
    },
  },
  unsent: {
    announcements: ({ fields }) => ({
      ...APP_LOOK,
      title: t('Announcement'),
      texts: [fields.title, fields.body],
    }),
  },
  noticeKinds: { announcements: { ...APP_LOOK, title: t('Announcements') } },
};
