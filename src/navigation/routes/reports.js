export default [
  { name: 'Reports', path: 'reports' },
  { name: 'Report', path: 'reports/:reportId' },
  { name: 'WriteReport', path: 'write-report' },
  { name: 'MissingReports', path: 'missing-reports' },
];
