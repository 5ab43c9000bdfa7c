export { default as MissingReportsScreen } from './MissingReportsScreen';
export { default as ReportScreen } from './ReportScreen';
export { default as ReportsScreen } from './ReportsScreen';
export { default as WriteReportScreen } from './WriteReportScreen';
