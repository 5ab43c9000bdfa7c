import {
  announcementsPath,
  readMarksPath,
  watchAnnouncementReaders,
  watchAnnouncements,
  watchReadMarks,
  watchUnreadBetween,
} from '../../services/announcements/announcements';
import { liveQuery } from '../liveQuery';

export const announcementsQuery = liveQuery('announcements', watchAnnouncements, {
  pageSize: 20,
  pendingIn: announcementsPath,
});

export const readMarksQuery = liveQuery('readMarks', watchReadMarks, { pendingIn: readMarksPath });

export const unreadBetweenQuery = liveQuery('unreadBetween', watchUnreadBetween);

export const readersQuery = liveQuery('announcementReaders', watchAnnouncementReaders);
