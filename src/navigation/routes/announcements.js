export default [
  { name: 'Announcements', path: 'announcements' },
  { name: 'Announcement', path: 'announcements/:announcementId' },
  { name: 'NewAnnouncement', path: 'new-announcement', role: 'admin' },
];
