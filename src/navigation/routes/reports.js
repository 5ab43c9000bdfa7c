export default [
  { name: 'Reports', path: 'reports', isList: true },
  { name: 'Report', path: 'reports/:reportId', list: 'Reports' },
  { name: 'WriteReport', path: 'write-report', list: 'Reports' },
  { name: 'MissingReports', path: 'missing-reports', list: 'Reports' },
];
