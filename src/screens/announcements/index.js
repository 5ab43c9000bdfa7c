export { default as AnnouncementScreen } from './AnnouncementScreen';
export { default as AnnouncementsScreen } from './AnnouncementsScreen';
export { default as NewAnnouncementScreen } from './NewAnnouncementScreen';
