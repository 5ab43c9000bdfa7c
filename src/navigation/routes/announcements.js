export default [
  { name: 'Announcements', path: 'announcements', isList: true },
  { name: 'Announcement', path: 'announcements/:announcementId', list: 'Announcements' },
  { name: 'NewAnnouncement', path: 'new-announcement', role: 'admin', list: 'Announcements' },
];
