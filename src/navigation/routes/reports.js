const received = () => ({ name: 'Reports', params: { show: 'received' } });

export default [
  { name: 'Reports', path: 'reports', isList: true },
  { name: 'Report', path: 'reports/:reportId', list: 'Reports' },
  { name: 'WriteReport', path: 'write-report', list: 'Reports' },
  { name: 'MissingReports', path: 'missing-reports', list: 'Reports' },
  { name: 'ReportFeed', path: 'received-reports', list: received },
  { name: 'ReportTotals', path: 'report-totals', list: received },
  { name: 'ReportTemplates', path: 'admin/report-templates', tab: 'Admin', role: 'admin' },
  {
    name: 'ReportTemplate',
    path: 'admin/report-template/:templateId?',
    tab: 'Admin',
    role: 'admin',
  },
];
