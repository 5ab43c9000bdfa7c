import {
  reportsPath,
  watchMissingReports,
  watchReports,
  watchReportsFrom,
  watchTemplates,
} from '../../services/reports/reports';
import { liveQuery } from '../liveQuery';

export const reportsQuery = liveQuery('reports', watchReports, {
  pageSize: 30,
  isCounted: ({ side }) => side === 'unread',
  pendingIn: reportsPath,
  belongs: ({ merge }, { side }) => !merge && side === 'mine',
});

export const missingReportsQuery = liveQuery('missingReports', watchMissingReports, {
  onDisk: false,
  lingerSeconds: 0,
});

export const periodReportsQuery = liveQuery('reportsFrom', watchReportsFrom);

export const templatesQuery = liveQuery('templates', watchTemplates);
