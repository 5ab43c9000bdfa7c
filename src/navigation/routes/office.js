const LISTED_KINDS = 'leave|expense|trip|correction';

export default [
  { name: 'Unsent', path: 'unsent' },
  { name: 'Reports', path: 'reports' },
  { name: 'Report', path: 'reports/:reportId' },
  { name: 'WriteReport', path: 'write-report' },
  { name: 'MissingReports', path: 'missing-reports' },
  { name: 'Tasks', path: 'tasks' },
  { name: 'Task', path: 'tasks/:taskId' },
  { name: 'NewTask', path: 'new-task' },
  { name: 'EditTask', path: 'tasks/:taskId/edit' },
  { name: 'Announcements', path: 'announcements' },
  { name: 'Announcement', path: 'announcements/:announcementId' },
  { name: 'NewAnnouncement', path: 'new-announcement', role: 'admin' },
  { name: 'Requests', path: `my-requests/:kind(${LISTED_KINDS})` },
  { name: 'RequestForm', path: `my-requests/:kind(${LISTED_KINDS}|shorterLeave|shorterTrip)/new` },
  { name: 'Request', path: 'requests/:requestId' },
  { name: 'Approvals', path: 'approvals' },
  { name: 'ExportRequests', path: 'approvals/export', role: 'admin' },
].map((route) => ({ ...route, tab: 'Work' }));
