import { plainReport } from '@muster/domain/reports/templates';

export const addReportReaders = {
  name: 'reports-readers',
  collection: 'reports',
  change: (report) => (report.readerIds ? null : plainReport(report)),
};
