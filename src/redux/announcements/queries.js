import {
  announcementsPath,
  readMarksPath,
  watchAnnouncementReaders,
  watchAnnouncements,
  watchFoundAnnouncements,
  watchMarksOf,
  watchReadMarks,
  watchRoll,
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

export const standingQuery = liveQuery('announcementsStanding', watchAnnouncements);

export const foundAnnouncementsQuery = liveQuery('foundAnnouncements', watchFoundAnnouncements, {
  pageSize: 20,
  onDisk: false,
  lingerSeconds: 5,
});

export const marksQuery = liveQuery('marksOf', watchMarksOf, { pendingIn: readMarksPath });

export const rollQuery = liveQuery('roll', watchRoll);
