export default [
  { name: 'Announcements', path: 'announcements', isList: true },
  { name: 'Announcement', path: 'announcements/:announcementId', list: 'Announcements' },
  { name: 'NewAnnouncement', path: 'new-announcement', role: 'manager', list: 'Announcements' },
  {
    name: 'EditAnnouncement',
    path: 'announcements/:announcementId/edit',
    role: 'manager',
    list: 'Announcements',
  },
];
